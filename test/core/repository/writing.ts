import { DEFAULT_SETTINGS } from '@/constants/defaults';
import { messageForm } from '@/test/support/forms';
import { aDelivered, aPending, aRoutine, aThread, june } from '@/test/support/records';
import type { Repository, Writer } from '@/types/repository';

/** The store starts with the empty threads `a` and `b`. */
export function describeWriting(store: Writer, repository: () => Repository) {
    const messages = () => store.listMessages(null, 10_000);
    const messageIds = async () => (await messages()).map(({ id }) => id);
    const lastDelivery = async (threadId: string) => (await store.getThread(threadId)).lastDeliveredAt;

    test('changes only the settings it is given', async () => {
        await store.updateSettings({ theme: 'dark', resume: { threadId: 'a' }, lastThreadId: 'a' });
        await store.updateSettings({ resume: { threadId: null }, lastThreadId: null });
        expect(await store.getSettings()).toEqual({ ...DEFAULT_SETTINGS, theme: 'dark', resume: { threadId: null } });
    });

    test('keeps the messages of a thread that is put again', async () => {
        await store.putMessages([aDelivered('1', 2)]);
        await store.putThreads([aThread('a', 'Renamed')]);
        expect(await store.getThread('a')).toMatchObject({ senderName: 'Renamed', lastDeliveredAt: june(2) });
        expect(await messageIds()).toEqual(['1']);
    });

    test("deletes a thread's messages with it", async () => {
        await store.putMessages([aDelivered('1', 2), aPending('2', 9), aPending('3', 9, { threadId: 'b' })]);
        await store.deleteThread('a');
        expect(await messageIds()).toEqual(['3']);
    });

    test('refuses to orphan a message or a routine', async () => {
        await expect(store.putMessages([aPending('1', 2, { threadId: 'x' })])).rejects.toThrow();
        await expect(store.addMessagesOnce([aPending('1', 2, { threadId: 'x' })])).rejects.toThrow();
        await expect(store.putRoutines([aRoutine('r', { threadId: 'x' })])).rejects.toThrow();
        await store.putRoutines([aRoutine('r')]);
        await expect(store.deleteThread('a')).rejects.toThrow();
    });

    test('deletes a thread as unused only when no message or routine is in it', async () => {
        await store.putThreads([aThread('c')]);
        await store.putMessages([aPending('1', 9)]);
        await store.putRoutines([aRoutine('r', { threadId: 'b' })]);
        for (const id of ['a', 'b', 'c']) await store.deleteThreadIfUnused(id);
        expect(await store.listThreads()).toMatchObject([{ id: 'b' }, { id: 'a' }]);
    });

    test('delivers what is due, unread and dated at its own time', async () => {
        await store.putMessages([aPending('1', 2, { read: true, notificationId: 'n' }), aPending('2', 3), aPending('3', 4)]);
        expect(await store.deliverDue(june(3))).toBe(2);
        expect(await store.deliverDue(june(3))).toBe(0);
        expect(await messages()).toEqual([aDelivered('1', 2), aDelivered('2', 3), aPending('3', 4)]);
        expect(await lastDelivery('a')).toBe(june(3));
    });

    test("keeps a thread's last delivery true through every kind of write", async () => {
        await store.putMessages([aDelivered('1', 2), aDelivered('2', 3), aPending('3', 9)]);
        await store.addMessagesOnce([aDelivered('4', 5, { originKey: 'k' })]);
        expect(await lastDelivery('a')).toBe(june(5));
        await store.deleteMessage('4');
        expect(await lastDelivery('a')).toBe(june(3));
        await store.putMessages([aDelivered('2', 3, { threadId: 'b' })]);
        expect([await lastDelivery('a'), await lastDelivery('b')]).toEqual([june(2), june(3)]);
        const dated = await store.getThread('a');
        await store.deleteDelivered('a', '1999-01-01T00:00:00.000Z');
        expect(await store.getThread('a')).toEqual(dated);
        await store.deleteDelivered('a');
        expect(await lastDelivery('a')).toBeNull();
        expect(await messageIds()).toEqual(['2', '3']);
    });

    test('adds one message per origin, and any number with none', async () => {
        expect(await store.addMessagesOnce([aDelivered('1', 2, { originKey: 'k' }), aDelivered('2', 2, { originKey: 'k' })])).toBe(1);
        expect(await store.addMessagesOnce([aDelivered('3', 2, { originKey: 'k' }), aDelivered('4', 2), aDelivered('5', 2)])).toBe(2);
        await expect(store.putMessages([aDelivered('6', 2, { originKey: 'k' })])).rejects.toThrow();
        expect(await messageIds()).toEqual(['1', '4', '5']);
    });

    test.each([
        ['deleteMessage', '1'],
        ['deleteDelivered', 'a'],
        ['deleteThread', 'a']
    ])('never adds an origin again after %s', async (method, id) => {
        await store.addMessagesOnce([aDelivered('1', 2, { originKey: 'k' })]);
        await store[method](id);
        expect(await store.addMessagesOnce([aDelivered('2', 2, { originKey: 'k', threadId: 'b' })])).toBe(0);
    });

    test('lets a deleted message be put back, and deleted again', async () => {
        for (let round = 0; round < 2; round++) {
            await store.putMessages([aDelivered('1', 2, { originKey: 'k' })]);
            expect(await messageIds()).toEqual(['1']);
            await store.deleteMessage('1');
        }
    });

    test("marks one thread's delivered notes read", async () => {
        await store.putMessages([aDelivered('1', 2), aPending('2', 9), aDelivered('3', 2, { threadId: 'b' })]);
        await store.markThreadRead('a');
        expect((await messages()).map(({ read }) => read)).toEqual([true, false, false]);
    });

    test('sets the given notification ids and clears the others', async () => {
        await store.putMessages([aPending('1', 9, { notificationId: 'old' }), aPending('2', 9, { notificationId: 'old' }), aPending('3', 9)]);
        await store.setNotificationIds({ 2: 'two', 3: 'three', gone: 'four' });
        expect((await messages()).map(({ notificationId }) => notificationId)).toEqual([null, 'two', 'three']);
    });

    test('updates a routine in place, and leaves its notes when it is deleted', async () => {
        await store.putRoutines([aRoutine('r')]);
        await store.putMessages([aDelivered('1', 2, { routineId: 'r' })]);
        await store.putRoutines([{ ...(await store.listRoutines())[0], threadId: 'b' }]);
        expect(await store.listRoutines()).toMatchObject([{ id: 'r', senderName: 'Sender b' }]);
        await store.deleteRoutine('r');
        expect(await store.listRoutines()).toEqual([]);
        expect(await messages()).toMatchObject([{ id: '1', routineId: 'r' }]);
    });

    test('takes thousands of messages in one call', async () => {
        const many = Array.from({ length: 2001 }, (_, index) => aDelivered(`m${index}`, 2, { originKey: `k${index}` }));
        expect(await store.addMessagesOnce(many)).toBe(2001);
        expect(await store.getMessages(many.map(({ id }) => id))).toHaveLength(2001);
    });

    test('undoes all of a failed transaction, which no read ever sees', async () => {
        const failing = repository().transaction(async (writer) => {
            await writer.putMessages([aDelivered('1', 2)]);
            await writer.deleteThread('b');
            expect(await writer.getTotals()).toEqual({ threads: 1, unread: 1, pending: 0 });
            throw new Error('midway');
        });
        const meanwhile = repository().read((reader) => reader.getTotals());
        await expect(failing).rejects.toThrow('midway');
        expect(await meanwhile).toEqual({ threads: 2, unread: 0, pending: 0 });
    });

    test('is like a new install after a wipe', async () => {
        await store.putMessages([aDelivered('1', 2, { originKey: 'k' }), aDelivered('2', 2, { originKey: 'l' }), aPending('3', 9)]);
        await store.deleteMessage('1');
        await store.putRoutines([aRoutine('r')]);
        await store.updateSettings({ tutorialSeen: true });
        await store.setDraft(messageForm());
        await repository().wipe();

        expect(await store.getTotals()).toEqual({ threads: 0, unread: 0, pending: 0 });
        expect([await store.getSettings(), await store.getDraft(), await store.listRoutines()]).toEqual([DEFAULT_SETTINGS, null, []]);
        await expect(store.putMessages([aPending('1', 2)])).rejects.toThrow();
        await store.putThreads([aThread('a')]);
        expect(await store.addMessagesOnce([aDelivered('1', 2, { originKey: 'k' }), aDelivered('2', 2, { originKey: 'l' })])).toBe(2);
    });
}
