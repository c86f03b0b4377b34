import { editMessage, scheduleMessage } from '@/services/composeService';
import { deleteMessage } from '@/services/messageService';
import { createCore } from '@/services/reconcileService';
import { startApp } from '@/test/support/app';
import { inMinutes, messageForm } from '@/test/support/forms';

test('a note is delivered at its moment and not before: unread, dated at that moment, and dating its thread', async () => {
    const app = await startApp();
    const { id, deliverAt } = await app.write();
    await app.reconcileAt('2026-06-01T08:01:59.999');
    expect(await app.delivered()).toEqual([]);
    await app.reconcileAt('2026-06-01T08:02');
    expect(await app.delivered()).toMatchObject([{ id, deliveredAt: deliverAt, read: false }]);
    expect(await app.inbox()).toMatchObject([{ lastDeliveredAt: deliverAt, unreadCount: 1, snippet: 'Drink water' }]);
});

test('a note rings with the app closed, and is in the Inbox under its own time when the app opens', async () => {
    const app = await startApp();
    const { id, threadId, deliverAt } = await app.write();
    app.close();
    await app.scheduler.advanceTo('2026-07-01T00:00');
    expect(app.scheduler.rung).toMatchObject([{ title: 'Your Past', body: 'Drink water', data: { messageId: id, threadId }, fireAt: deliverAt }]);
    await app.reopen();
    expect(await app.delivered()).toMatchObject([{ id, deliveredAt: deliverAt }]);
});

test('triggers that arrive together deliver once and arm once', async () => {
    const app = await startApp();
    await app.write();
    await app.addRoutine({ weekdays: [1] });
    app.clock.set('2026-06-01T12:00');
    app.scheduler.calls = [];
    await Promise.all([1, 2, 3, 4].map(() => app.core.reconcile()));
    expect(await app.deliveryTimes()).toEqual(['2026-06-01 08:02', '2026-06-01 09:00']);
    expect(app.scheduler.calls).toEqual([expect.stringMatching(/^cancel message:/), expect.stringMatching(/^schedule routine:/)]);
});

test('writes take effect in the order they were asked for', async () => {
    const { core, scheduler, pending } = await startApp();
    await Promise.all([scheduleMessage(core, 'n', messageForm()), editMessage(core, 'n', messageForm({ timing: inMinutes(9) })), core.reconcile(), deleteMessage(core, 'n')]);
    expect(await pending()).toEqual([]);
    expect(scheduler.calls.filter((call) => call.endsWith(':n'))).toEqual(['schedule message:n', 'schedule message:n', 'cancel message:n']);
});

test('a job reads the clock once', async () => {
    const app = await startApp();
    await app.addRoutine();
    const { id } = await app.write();
    const now = jest.spyOn(app.clock, 'now');
    await deleteMessage(app.core, id);
    expect(now).toHaveBeenCalledTimes(1);
});

test('a failed write stores and arms nothing, and holds up no later job', async () => {
    const app = await startApp();
    await app.db.execAsync(`CREATE TRIGGER full BEFORE INSERT ON messages BEGIN SELECT RAISE(ROLLBACK, 'disk is full'); END`);
    await expect(app.write()).rejects.toThrow('disk is full');
    expect([await app.threads(), app.scheduler.armed]).toEqual([[], []]);
    await app.db.execAsync('DROP TRIGGER full');
    await app.write();
    expect(app.scheduler.armed).toHaveLength(1);
});

test('a stored change is not reported as failed when the alerts cannot even be listed', async () => {
    const app = await startApp();
    const { id } = await app.write();
    jest.spyOn(app.scheduler, 'listScheduled').mockRejectedValueOnce(new Error('no answer'));
    expect(await deleteMessage(app.core, id)).toMatchObject({ alertFailed: true });
    await app.core.reconcile();
    expect([await app.pending(), app.scheduler.armed]).toEqual([[], []]);
});

test('a database that would not open is tried again', async () => {
    const { core, repository } = await startApp();
    const retrying = createCore({ ...core, openRepository: jest.fn().mockRejectedValueOnce(new Error('locked')).mockResolvedValue(repository) });
    await expect(retrying.reconcile()).rejects.toThrow('locked');
    await expect(retrying.reconcile()).resolves.toMatchObject({ alertFailed: false });
});

test('stored notification ids are hints: an alert that has gone is armed again, and a stray one cancelled', async () => {
    const app = await startApp();
    await app.write();
    await app.addRoutine({ weekdays: [2] });
    const armed = app.scheduler.armed;
    expect(await app.pending()).toMatchObject([{ notificationId: armed[0].id }]);
    expect(await app.routines()).toMatchObject([{ notificationIds: [armed[1].id] }]);

    await app.scheduler.cancelAll();
    await app.scheduler.scheduleOnce('stray', new Date('2027-01-01'), 'Gone', 'Gone', { threadId: 'x', messageId: 'x' });
    await app.core.reconcile();
    expect(app.scheduler.armed).toEqual(armed);
});

test.each([{ title: 'Other' }, { body: 'Other' }, { fireAt: '2027-01-01' }])('an armed alert that differs by %j is put right', async (difference) => {
    const app = await startApp();
    await app.write();
    const [right] = app.scheduler.armed;
    const { id, fireAt, title, body, data } = { ...right, ...difference };
    await app.scheduler.scheduleOnce(id, new Date(fireAt), title, body, data);
    await app.core.reconcile();
    expect(app.scheduler.armed).toEqual([right]);
});

test.each([
    ['a few alerts', 3, 1, true],
    ['notes waiting for a place', 70, 3, true],
    ['a reminder to open the app', 70, 3, false],
    ['routines that fill every place', 5, 12, true]
])('a warm reconcile with nothing due and %s rewrites no row and touches no alert', async (_, notes, routines, wakesApp) => {
    const app = await startApp();
    app.scheduler.wakesAppOnDelivery = wakesApp;
    await app.writeMany(notes);
    await app.addRoutines(routines, { weekdays: [1, 2, 3, 4, 5, 6] });
    await app.scheduler.advanceTo('2026-06-01T08:11');
    await app.reopen();

    const totalChanges = () => app.db.getAllAsync('SELECT total_changes()', []);
    const before = await totalChanges();
    const events = [];
    app.core.subscribe(({ kind }) => events.push(kind));
    app.scheduler.calls = [];
    await app.reconcileAt('2026-06-01T08:15');
    expect([await totalChanges(), app.scheduler.calls, events]).toEqual([before, [], ['armed']]);
});
