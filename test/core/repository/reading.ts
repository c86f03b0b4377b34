import { DEFAULT_SETTINGS } from '@/constants/defaults';
import { messageForm } from '@/test/support/forms';
import { aDelivered, aPending, aRoutine, aThread, EVERYTHING, june } from '@/test/support/records';
import type { Writer } from '@/types/repository';

const idsOf = async (rows: Promise<{ id: string }[]>) => (await rows).map(({ id }) => id);

const AWKWARD_TEXTS = [
    `It's "quoted" \\ and \\n escaped \\u0041`,
    `'); DROP TABLE messages; -- ? ?1 :name $1`,
    '👩🏽‍🚀 🇹🇭 e\u0301 é',
    '\ufeffstarts with a byte-order mark',
    '  padded\r\n\n\tlines\u2028\u0001\u007f\uffff  ',
    'שלום مرحبا \u202eturned',
    '{"a": [1, 2]}',
    '[1,2]',
    '"quoted"',
    'null',
    'true',
    '007',
    '1.50',
    '1e3'
];

/** The store starts with the empty threads `a` and `b`. */
export function describeReading(store: Writer) {
    test('starts with default settings and no draft', async () => {
        expect(await store.getSettings()).toEqual(DEFAULT_SETTINGS);
        expect(await store.getDraft()).toBeNull();
    });

    test('finds nothing under an unknown id', async () => {
        expect(await store.getThread('x')).toBeNull();
        expect(await store.getMessages(['x'])).toEqual([]);
        expect(await store.findLatestOccurrence('x', 'x', june(9))).toBeNull();
        expect(await store.summarizePending('x')).toEqual({ count: 0, latest: null });
    });

    test('gives back every field as it was put', async () => {
        const messages = [aPending('1', 2), aDelivered('2', 3, { read: true, sealed: true, notificationId: 'n', routineId: 'r', originKey: 'k', updatedAt: june(2) })];
        const routine = aRoutine('r', { active: false, onHoliday: true, rewoundFrom: june(9), notificationIds: ['x', 'y'] });
        await store.putMessages(messages);
        await store.putRoutines([routine]);
        expect(await store.listMessages(null, 9)).toEqual(messages);
        expect(await store.listRoutines()).toEqual([{ ...routine, senderName: 'Sender a' }]);
        expect(await store.getThread('a')).toEqual({ ...aThread('a'), lastDeliveredAt: june(3) });
    });

    test.each(AWKWARD_TEXTS)('keeps the text %j exactly, wherever it is stored', async (text) => {
        await store.putThreads([aThread('a', text)]);
        await store.putMessages([aPending('1', 9, { body: text })]);
        await store.addMessagesOnce([aDelivered('2', 2, { body: text, originKey: text })]);
        await store.putRoutines([aRoutine('r', { body: text })]);
        await store.setDraft(messageForm({ body: text }));

        const intact = [{ body: text, senderName: text }];
        expect(await store.listPending(EVERYTHING)).toMatchObject(intact);
        expect(await store.searchDelivered(text, EVERYTHING)).toMatchObject(intact);
        expect(await store.listRoutines()).toMatchObject(intact);
        expect(await store.listInbox(EVERYTHING)).toMatchObject([{ snippet: text, senderName: text }]);
        expect(await store.getDraft()).toEqual(messageForm({ body: text }));
    });

    test('keeps a draft that could not be saved as a note', async () => {
        const draft = messageForm({ body: 'half \ud83d and \0 more' });
        await store.setDraft(draft);
        expect(await store.getDraft()).toEqual(draft);
    });

    test('counts threads, unread notes and pending notes', async () => {
        await store.putMessages([aPending('1', 8), aPending('2', 9), aPending('3', 20, { threadId: 'b' }), aDelivered('4', 2), aDelivered('5', 2, { read: true })]);
        expect(await store.getTotals()).toEqual({ threads: 2, unread: 1, pending: 3 });
        expect(await store.summarizePending('a')).toEqual({ count: 2, latest: june(9) });
    });

    test('lists the Inbox by newest delivery, with no pending text and no empty thread', async () => {
        await store.putThreads([aThread('c', 'Waiting', june(4))]);
        await store.putMessages([aDelivered('1', 2), aDelivered('2', 3), aPending('3', 9), aDelivered('4', 5, { threadId: 'b', read: true }), aPending('5', 9, { threadId: 'c' })]);
        expect(await store.listInbox(EVERYTHING)).toEqual([
            { ...aThread('b'), lastDeliveredAt: june(5), snippet: 'Note 4', unreadCount: 0 },
            { ...aThread('a'), lastDeliveredAt: june(3), snippet: 'Note 2', unreadCount: 2 }
        ]);
        expect(await idsOf(store.listInbox({ offset: 1, limit: 1 }))).toEqual(['a']);
        expect(await store.listThreads()).toMatchObject([{ id: 'b' }, { id: 'c', snippet: null, unreadCount: 0 }, { id: 'a' }]);
    });

    test('cuts a snippet between code points', async () => {
        await store.putMessages([aDelivered('1', 2, { body: `x${'😀'.repeat(300)}` })]);
        expect(await store.listInbox(EVERYTHING)).toMatchObject([{ snippet: `x${'😀'.repeat(259)}` }]);
    });

    test('pages pending notes soonest first, then in the order written', async () => {
        await store.putMessages([aPending('1', 9), aPending('2', 5, { createdAt: june(2) }), aPending('4', 5), aPending('3', 5), aDelivered('5', 2)]);
        expect(await idsOf(store.listPending(EVERYTHING))).toEqual(['3', '4', '2', '1']);
        expect(await idsOf(store.listPending({ offset: 1, limit: 2 }))).toEqual(['4', '2']);
    });

    test('pages through every message once', async () => {
        await store.putMessages([aPending('3', 2), aDelivered('1', 4), aPending('2', 3)]);
        const first = await idsOf(store.listMessages(null, 2));
        expect(first).toHaveLength(2);
        expect([...first, ...(await idsOf(store.listMessages(first[1], 2)))].sort()).toEqual(['1', '2', '3']);
    });

    test('pages a thread both ways without losing notes that share a moment', async () => {
        const notes = [aDelivered('1', 2), aDelivered('2', 3), aDelivered('3', 3), aDelivered('4', 3), aDelivered('5', 4)];
        await store.putMessages([...notes, aPending('6', 9), aDelivered('7', 3, { threadId: 'b' })]);
        const slice = (direction, from, limit) => idsOf(store.listDelivered('a', { direction, from, limit }));
        expect(await slice('older', null, 2)).toEqual(['4', '5']);
        expect(await slice('older', notes[3], 2)).toEqual(['2', '3']);
        expect(await slice('older', notes[0], 2)).toEqual([]);
        expect(await slice('newer', null, 2)).toEqual(['1', '2']);
        expect(await slice('newer', notes[1], 9)).toEqual(['3', '4', '5']);
    });

    test("finds a routine's latest occurrence up to a moment", async () => {
        await store.putMessages([2, 4, 8].map((day) => aDelivered(`on-${day}`, day, { routineId: 'r' })).concat(aDelivered('other', 5)));
        expect(await store.findLatestOccurrence('a', 'r', june(6))).toMatchObject({ id: 'on-4' });
        expect(await store.findLatestOccurrence('a', 'r', june(8))).toMatchObject({ id: 'on-8' });
        expect(await store.findLatestOccurrence('b', 'r', june(8))).toBeNull();
    });

    test('searches delivered notes only, newest first, a page at a time', async () => {
        await store.putMessages([
            aDelivered('1', 2, { body: 'Café' }),
            aDelivered('2', 4, { body: 'CAFE', threadId: 'b' }),
            aDelivered('3', 3),
            aPending('4', 9, { body: 'cafe' })
        ]);
        expect(await idsOf(store.searchDelivered('cafe', EVERYTHING))).toEqual(['2', '1']);
        expect(await idsOf(store.searchDelivered('cafe', { offset: 1, limit: 1 }))).toEqual(['1']);
    });

    test('searches the text that a note has now', async () => {
        await store.putMessages([aPending('1', 2, { body: 'before' })]);
        await store.putMessages([aPending('1', 2, { body: 'after' })]);
        await store.deliverDue(june(2));
        expect(await idsOf(store.searchDelivered('before', EVERYTHING))).toEqual([]);
        expect(await idsOf(store.searchDelivered('after', EVERYTHING))).toEqual(['1']);
    });

    test('lists routines by time of day, then age', async () => {
        await store.putRoutines([aRoutine('1', { timeOfDay: '18:00' }), aRoutine('2', { createdAt: june(2) }), aRoutine('3')]);
        expect(await idsOf(store.listRoutines())).toEqual(['3', '2', '1']);
    });
}
