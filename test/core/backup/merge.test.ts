import { previewImport } from '@/services/importService';
import { changeSettings } from '@/services/settingsService';
import { deleteThread, markThreadUnread } from '@/services/threadService';
import { backupOf, delivered, EARLIER, importInto, LATER, messagesOf, occurrence, pending, read, routine, rowsOf, settingsOf, thread, threadsOf } from '@/test/core/backup/support';
import { createHarness } from '@/test/support/harness';

async function phoneWith(...files) {
    const phone = await createHarness();
    for (const fields of files) await importInto(phone, backupOf(fields));
    return phone;
}

describe('a message on both sides', () => {
    const here = { body: 'Here' };
    const there = { body: 'There' };

    test.each([
        ['delivered in the file beats a later pending edit', pending({ ...here, updatedAt: LATER }), delivered(LATER, there), { ...there, status: 'delivered', read: true }],
        ['delivered here beats a later pending edit', delivered(LATER, here), pending({ ...there, updatedAt: LATER }), { ...here, status: 'delivered' }],
        ['a later edit in the file wins', pending(here), pending({ ...there, updatedAt: LATER }), there],
        ['a later edit here wins', pending({ ...here, updatedAt: LATER }), pending(there), here],
        ['a tie leaves it alone', pending(here), pending(there), here],
        ['edits are compared as moments, not as written', pending(here), pending({ ...there, updatedAt: '2026-05-01T15:00:00+09:00' }), here],
        ['a seal here outlasts a later edit', pending({ ...here, sealed: true }), pending({ ...there, updatedAt: LATER }), { ...there, sealed: true }],
        ['a seal in the file outlasts a later edit', pending({ ...here, updatedAt: LATER }), pending({ ...there, sealed: true }), { ...here, sealed: true }]
    ])('%s', async (_rule, stored, incoming, expected) => {
        const phone = await phoneWith({ messages: [stored] }, { messages: [incoming] });
        const messages = await messagesOf(phone);
        expect(messages).toMatchObject([expected]);
        expect(phone.scheduler.armed.map(({ body }) => body)).toEqual(messages[0].status === 'pending' ? [expected.body] : []);

        const before = await rowsOf(phone);
        await importInto(phone, backupOf({ messages: [incoming] }));
        expect(await rowsOf(phone)).toEqual(before);
    });

    test('one marked unread here stays unread', async () => {
        const file = { messages: [delivered(LATER)] };
        const phone = await phoneWith(file);
        await markThreadUnread(phone.core, 't');
        await importInto(phone, backupOf(file));
        expect(await messagesOf(phone)).toMatchObject([{ read: false }]);
    });
});

test('nothing that the file lacks is deleted', async () => {
    const phone = await phoneWith({ messages: [pending()], routines: [routine()] }, { threads: [thread({ id: 'u' })], messages: [pending({ id: 'n', threadId: 'u' })] });
    expect(await rowsOf(phone)).toMatchObject({ threads: [{ id: 't' }, { id: 'u' }], messages: [{ id: 'm' }, { id: 'n' }], routines: [{ id: 'r' }] });
});

test('a thread deleted by mistake comes back whole', async () => {
    const file = { messages: [occurrence('2026-05-31T09:00:00.000Z'), pending()], routines: [routine()] };
    const phone = await phoneWith(file);
    const before = await messagesOf(phone);
    await deleteThread(phone.core, 't');
    await importInto(phone, backupOf(file));
    expect(await messagesOf(phone)).toEqual(before);
});

test('a note sent again on both phones keeps both copies', async () => {
    const phone = await phoneWith({ messages: [pending({ id: 'a', originKey: 'k' })] }, { messages: [pending({ id: 'b', originKey: 'k', body: 'Edited' })] });
    expect((await rowsOf(phone)).messages).toMatchObject([
        { id: 'a', originKey: 'k' },
        { id: 'b', originKey: null }
    ]);
});

describe('threads', () => {
    test.each([
        ['Mine', 'Theirs', 'Mine'],
        ['Mine', 'Your Past', 'Mine'],
        ['Your Past', 'Theirs', 'Theirs']
    ])('"%s" here and "%s" in the file gives "%s"', async (stored, incoming, expected) => {
        const phone = await phoneWith(...[stored, incoming].map((senderName) => ({ threads: [thread({ senderName })], messages: [pending()] })));
        expect(await threadsOf(phone)).toMatchObject([{ senderName: expected }]);
        expect(phone.scheduler.armed).toMatchObject([{ title: expected }]);
    });

    test.each([
        [LATER, 'u'],
        [EARLIER, 't']
    ])('a note in two threads leaves no empty one (%#)', async (updatedAt, id) => {
        const phone = await phoneWith({ messages: [pending()] }, { threads: [thread({ id: 'u' })], messages: [pending({ threadId: 'u', updatedAt })] });
        expect(await threadsOf(phone)).toMatchObject([{ id }]);
    });

    test('the latest delivery is worked out afresh', async () => {
        const phone = await phoneWith({ threads: [thread({ lastDeliveredAt: EARLIER })], messages: [delivered(LATER)] });
        expect(await threadsOf(phone)).toMatchObject([{ lastDeliveredAt: LATER }]);
    });
});

describe('settings', () => {
    const chosen = { theme: 'dark', hidePendingText: true, tutorialSeen: true };

    test('an empty app takes the preferences and nothing else', async () => {
        const phone = await phoneWith({ settings: { ...chosen, permissionAsked: true, lastBackupAt: LATER, resume: { threadId: 't' } } });
        expect(await settingsOf(phone)).toMatchObject({ ...chosen, permissionAsked: false, lastBackupAt: null, resume: null });
    });

    test('hiding is never turned off, nor the tutorial brought back', async () => {
        const phone = await phoneWith();
        await changeSettings(phone.core, { hidePendingText: true, tutorialSeen: true });
        await importInto(phone, backupOf({ messages: [pending()], settings: { hidePendingText: false, tutorialSeen: false } }));
        expect(await settingsOf(phone)).toMatchObject({ hidePendingText: true, tutorialSeen: true });
    });

    test('an app in use keeps its theme, and starts hiding only when hidden notes come in', async () => {
        const phone = await phoneWith({ messages: [pending()] }, { messages: [pending()], settings: chosen });
        expect(await settingsOf(phone)).toMatchObject({ theme: 'system', hidePendingText: false });
        await importInto(phone, backupOf({ messages: [pending({ id: 'n' })], settings: chosen }));
        expect(await settingsOf(phone)).toMatchObject({ theme: 'system', hidePendingText: true });
    });
});

test('the preview says what the import then does, and writes nothing', async () => {
    const phone = await phoneWith({ messages: [pending(), delivered(EARLIER, { id: 'old' })] });
    const messages = [pending({ updatedAt: LATER }), pending({ id: 'late', deliverAt: LATER }), delivered(EARLIER, { id: 'old' }), delivered(LATER, { id: 'new', threadId: 'u' })];
    const file = backupOf({ threads: [thread(), thread({ id: 'u' })], messages, routines: [routine()] });
    const half = { inFile: 2, added: 1 };
    const summary = { delivered: half, pending: half, threads: half, routines: { inFile: 1, added: 1 }, updated: 1, overdue: 1 };

    const before = await rowsOf(phone);
    expect(await previewImport(phone.core, await read(file))).toEqual(summary);
    expect(await rowsOf(phone)).toEqual(before);
    expect((await importInto(phone, file)).result).toEqual(summary);
});
