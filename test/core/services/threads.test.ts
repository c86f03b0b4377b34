import { DEFAULT_SETTINGS } from '@/constants/defaults';
import { editMessage, storeDraft } from '@/services/composeService';
import { deleteMessage } from '@/services/messageService';
import { renameSender } from '@/services/senderService';
import { changeSettings, deleteAllData } from '@/services/settingsService';
import { deleteReceived, deleteThread, markThreadRead, markThreadUnread } from '@/services/threadService';
import { type App, startApp } from '@/test/support/app';
import { inMinutes, messageForm } from '@/test/support/forms';

let app: App;
beforeEach(async () => void (app = await startApp()));

/** Two notes have rung, and two are pending. */
async function busyThread() {
    const notes = [await app.write({ body: 'After 1', timing: inMinutes(1) })];
    const { threadId } = notes[0];
    for (const minutes of [2, 600, 700]) notes.push(await app.write({ threadId, body: `After ${minutes}`, timing: inMinutes(minutes) }));
    await app.scheduler.advanceTo('2026-06-01T12:00');
    return { threadId, notes };
}

describe('deleting a thread', () => {
    test('can first say how many notes are pending and until when, without their text', async () => {
        const { threadId, notes } = await busyThread();
        expect(await app.core.read((reader) => reader.summarizePending(threadId))).toEqual({ count: 2, latest: notes[3].deliverAt });
    });

    test('takes its notes, their alerts and its part of the tray', async () => {
        await app.write({ body: 'Elsewhere' });
        await deleteThread(app.core, (await busyThread()).threadId);
        expect([await app.pending(), app.scheduler.armed]).toEqual([[], []]);
        expect([await app.delivered(), app.scheduler.tray]).toMatchObject([[{ body: 'Elsewhere' }], [{ body: 'Elsewhere' }]]);
    });

    test('with "received only" keeps the pending notes, which bring it back', async () => {
        const { threadId } = await busyThread();
        await deleteReceived(app.core, threadId);
        expect([await app.inbox(), app.scheduler.tray]).toEqual([[], []]);
        await app.scheduler.advanceTo('2026-06-02T00:00');
        expect(await app.inbox()).toMatchObject([{ id: threadId, unreadCount: 2 }]);
    });

    test('with "received only" keeps a note that fell due while the user was deciding', async () => {
        const { threadId } = await busyThread();
        const [{ lastDeliveredAt }] = await app.inbox();
        app.clock.set('2026-06-02T00:00');
        await deleteReceived(app.core, threadId, lastDeliveredAt);
        expect(await app.inbox()).toMatchObject([{ id: threadId, unreadCount: 2 }]);
    });

    test('gives its routines one fresh thread of the same name, seen from the next delivery', async () => {
        const { id, threadId } = await app.addRoutine({ senderName: 'Coach' });
        await app.addRoutine({ senderName: 'Coach', timeOfDay: '21:00' }, id);
        app.clock.set('2026-06-01T12:00');
        await deleteThread(app.core, threadId);
        const [fresh, ...others] = await app.threads();
        expect([fresh.senderName, fresh.id === threadId, others, await app.inbox()]).toEqual(['Coach', false, [], []]);

        await app.scheduler.advanceTo('2026-06-02T12:00');
        expect(await app.inbox()).toMatchObject([{ id: fresh.id, unreadCount: 2 }]);
        expect(app.scheduler.rung.map(({ data }) => data.threadId)).toEqual([fresh.id, fresh.id]);
    });
});

test.each([
    ['deleted', (id) => deleteMessage(app.core, id)],
    ['moved', (id) => editMessage(app.core, id, messageForm())]
])('a thread with nothing delivered is not in the Inbox, and goes when its last note is %s', async (_, remove) => {
    const { id, threadId } = await app.write();
    expect([await app.inbox(), await app.threads()]).toMatchObject([[], [{ id: threadId, snippet: null }]]);
    await remove(id);
    expect(await app.core.read((reader) => reader.getThread(threadId))).toBeNull();
});

test('deleting the newest bubble dates the thread by the one before', async () => {
    const { notes } = await busyThread();
    await deleteMessage(app.core, notes[1].id);
    expect(await app.inbox()).toMatchObject([{ lastDeliveredAt: notes[0].deliverAt, snippet: 'After 1' }]);
});

test('an emptied name goes back to the default', async () => {
    const { threadId } = await app.write({ senderName: 'Coach' });
    await renameSender(app.core, threadId, '   ');
    expect(await app.threads()).toMatchObject([{ senderName: 'Your Past' }]);
});

test('reading a thread clears it from the tray without ending its routine', async () => {
    const { threadId } = await app.addRoutine({ weekdays: [1] });
    await app.scheduler.advanceTo('2026-06-01T09:01');
    await markThreadRead(app.core, threadId);
    expect([await app.inbox(), app.scheduler.tray]).toMatchObject([[{ unreadCount: 0 }], []]);
    await app.scheduler.advanceTo('2026-06-08T12:00');
    expect(app.ringTimes()).toEqual(['2026-06-01 09:00', '2026-06-08 09:00']);
});

test('marking a thread unread marks its newest note, and rings nothing', async () => {
    const { threadId } = await busyThread();
    await markThreadRead(app.core, threadId);
    app.scheduler.calls = [];
    await markThreadUnread(app.core, threadId);
    await markThreadUnread(app.core, threadId);
    expect([await app.delivered(), app.scheduler.calls]).toMatchObject([[{ read: true }, { read: false }], []]);
});

describe('Delete all data', () => {
    const files = { removeCopies: jest.fn(async () => {}) };

    beforeEach(async () => {
        await app.addRoutine();
        await busyThread();
        await changeSettings(app.core, { theme: 'dark', tutorialSeen: true });
    });

    test('clears notes, alerts, the tray, the draft, settings and backup copies, with writes queued before it', async () => {
        await Promise.all([storeDraft(app.core, messageForm()), app.core.reconcile(), deleteAllData(app.core, files)]);
        expect([await app.threads(), await app.routines(), app.scheduler.armed, app.scheduler.tray]).toEqual([[], [], [], []]);
        expect([await app.settings(), await app.draft()]).toEqual([DEFAULT_SETTINGS, null]);
        expect(files.removeCopies).toHaveBeenCalled();
        expect(Buffer.from(app.db.export()).toString('latin1')).not.toMatch(/after \d|stretch|drink water/i);
    });

    test('cancels the alerts one by one if cancelling them all fails', async () => {
        app.scheduler.failWhen = (call) => call === 'cancelAll';
        await deleteAllData(app.core, files);
        expect(app.scheduler.armed).toEqual([]);
    });

    test('says so if the wipe fails, and arms everything again', async () => {
        const { armed } = app.scheduler;
        jest.spyOn(app.repository, 'wipe').mockRejectedValue(new Error('disk I/O error'));
        await expect(deleteAllData(app.core, files)).rejects.toThrow('disk I/O error');
        expect(app.scheduler.armed).toEqual(armed);
    });
});
