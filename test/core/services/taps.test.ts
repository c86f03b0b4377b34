import { deleteMessage } from '@/services/messageService';
import { changeSettings } from '@/services/settingsService';
import { deleteThread } from '@/services/threadService';
import { type App, startApp } from '@/test/support/app';

let app: App;
beforeEach(async () => void (app = await startApp()));

const tap = ({ id, data }) => app.scheduler.emit({ kind: 'tapped', id, data });

test('a tap delivers its note and opens the thread', async () => {
    const { threadId, deliverAt } = await app.write();
    app.clock.set(deliverAt);
    await tap(app.scheduler.armed[0]);
    expect(await app.delivered()).toHaveLength(1);
    expect(app.destinations).toEqual([{ screen: 'thread', threadId }]);
});

test('a tap on an alert that rang early opens Pending, and delivers nothing', async () => {
    await app.write();
    await tap(app.scheduler.armed[0]);
    expect([app.destinations, await app.delivered()]).toEqual([[{ screen: 'pending' }], []]);
});

test('a tap on a deleted note opens its thread', async () => {
    const { id, threadId } = await app.write();
    await app.write({ threadId });
    await app.scheduler.advanceTo('2026-06-01T12:00');
    await deleteMessage(app.core, id);
    await tap(app.scheduler.rung[0]);
    expect(app.destinations).toEqual([{ screen: 'thread', threadId }]);
});

test('a tap on a routine whose thread was deleted opens the thread it has now', async () => {
    const { threadId } = await app.addRoutine();
    await app.scheduler.advanceTo('2026-06-01T12:00');
    await deleteThread(app.core, threadId);
    app.clock.set('2026-06-02T12:00');
    await tap(app.scheduler.rung[0]);
    expect(app.destinations).toEqual([{ screen: 'thread', threadId: (await app.routines())[0].threadId }]);
});

test('a tap on something wholly deleted opens the Inbox, and rebuilds nothing from the alert', async () => {
    const { threadId } = await app.write();
    await app.scheduler.advanceTo('2026-06-01T12:00');
    await deleteThread(app.core, threadId);
    await tap(app.scheduler.rung[0]);
    expect([app.destinations, await app.threads()]).toEqual([[{ screen: 'inbox' }], []]);
});

test("a launch tap that also comes as an event is followed once, and next week's tap on the same alert counts again", async () => {
    await app.addRoutine({ weekdays: [1] });
    await app.scheduler.advanceTo('2026-06-01T12:00');
    app.scheduler.launchTap = app.scheduler.rung[0];
    await Promise.all([tap(app.scheduler.rung[0]), app.followLaunch()]);
    expect(app.destinations).toHaveLength(1);
    await app.scheduler.advanceTo('2026-06-08T12:00');
    await tap(app.scheduler.rung[1]);
    expect(app.destinations).toHaveLength(2);
});

test("after the app's own restart the open thread comes back, in place of an old launch tap", async () => {
    const [, { threadId }] = await app.writeMany(2);
    await app.scheduler.advanceTo('2026-06-01T12:00');
    await changeSettings(app.core, { resume: { threadId } });
    app.scheduler.launchTap = app.scheduler.rung[0];
    await app.reopen();
    await app.followLaunch();
    expect(app.destinations).toEqual([{ screen: 'thread', threadId }]);
    expect(await app.settings()).toMatchObject({ resume: null });
});
