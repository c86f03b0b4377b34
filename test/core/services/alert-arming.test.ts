import { editMessage, scheduleMessage } from '@/services/composeService';
import { deleteMessage } from '@/services/messageService';
import { saveRoutine, setRoutineActive } from '@/services/routineService';
import { renameSender } from '@/services/senderService';
import { markThreadRead } from '@/services/threadService';
import { type App, onTheWall, startApp } from '@/test/support/app';
import { inMinutes, messageForm, routineForm } from '@/test/support/forms';
import { setZone } from '@/test/support/zone';

let app: App;
beforeEach(async () => void (app = await startApp()));

describe.each([
    ['a note', () => app.write({ timing: inMinutes(60) })],
    ['a routine', () => app.addRoutine({ weekdays: [1] })]
])('the alert of %s that is due but not yet shown', (_, create) => {
    const ringsLate = async () => {
        await app.scheduler.advanceBy(0);
        return app.scheduler.rung.length;
    };

    test('is left alone for an hour', async () => {
        await create();
        app.scheduler.calls = [];
        await app.reconcileAt('2026-06-01T10:00');
        expect(app.scheduler.calls).toEqual([]);
        expect(await ringsLate()).toBe(1);
    });

    test('is not swallowed by another of the same minute', async () => {
        await Promise.all([create(), create()]);
        app.clock.set('2026-06-01T09:00');
        expect(await ringsLate()).toBe(2);
    });

    test.each([
        ['well over an hour has gone by', () => app.reconcileAt('2026-06-01T10:30')],
        ['its note is read', ({ threadId }) => markThreadRead(app.core, threadId)],
        ['its note is deleted', ({ id }) => deleteMessage(app.core, id)]
    ])('is dropped once %s', async (_, change) => {
        await create();
        await app.reconcileAt('2026-06-01T09:05');
        expect(await change((await app.delivered())[0])).toMatchObject({ alertFailed: false });
        expect(await ringsLate()).toBe(0);
    });
});

describe('a repeat that is due but not yet shown', () => {
    let routine;
    beforeEach(async () => {
        routine = await app.addRoutine({ weekdays: [1] });
        app.clock.set('2026-06-01T09:05');
    });
    const armedFor = () => app.scheduler.armed.map(({ fireAt }) => onTheWall(fireAt));

    test('moves on to next week when its routine is reworded, and goes when it is paused', async () => {
        await saveRoutine(app.core, routine.id, routineForm({ weekdays: [1], body: 'New words' }));
        expect(armedFor()).toEqual(['2026-06-08 09:00']);
        app.clock.set('2026-06-08T09:05');
        await setRoutineActive(app.core, routine.id, false);
        expect(armedFor()).toEqual([]);
    });

    test('is armed afresh at launch, since a force-stop would have ended it for good', async () => {
        await app.reopen();
        expect(armedFor()).toEqual(['2026-06-08 09:00']);
    });

    test.each([
        ['scheduler', 'scheduleWeekly'],
        ['repository', 'transaction']
    ])('is armed by the next run if the %s failed at launch', async (part, method) => {
        jest.spyOn(app[part], method).mockRejectedValueOnce(new Error('failed'));
        await Promise.allSettled([app.reopen()]);
        await app.core.reconcile();
        expect(armedFor()).toEqual(['2026-06-08 09:00']);
    });
});

test('a repeat that rang under a wrong clock rings at its real time too, even if the run that followed failed', async () => {
    await app.addRoutine({ weekdays: [2] });
    jest.spyOn(app.repository, 'transaction').mockRejectedValueOnce(new Error('disk I/O error'));
    await app.scheduler.advanceTo('2026-06-02T10:00');
    await app.reconcileAt('2026-06-01T08:05');
    await app.scheduler.advanceTo('2026-06-02T10:00');
    expect([app.scheduler.rung.length, await app.deliveryTimes()]).toEqual([2, ['2026-06-02 09:00']]);
});

test.each([
    ['the thread', ({ threadId }) => renameSender(app.core, threadId, '  Monday Me ')],
    ['the routine editor', ({ id }) => saveRoutine(app.core, id, routineForm({ senderName: 'Monday Me' }))]
])("a rename from %s retitles that thread's alerts and no others", async (_, rename) => {
    const routine = await app.addRoutine();
    await app.write({ senderName: 'Other' });
    await app.write({ threadId: routine.threadId, timing: inMinutes(5) });
    await rename(routine);
    await app.scheduler.advanceTo('2026-06-01T12:00');
    expect(app.scheduler.rung.map(({ title }) => title)).toEqual(['Other', 'Monday Me', 'Monday Me']);
    expect(await app.inbox()).toMatchObject([{ senderName: 'Monday Me' }, { senderName: 'Other' }]);
});

test.each([
    ['the permission changes', () => (app.scheduler.permission = 'denied')],
    ['the exact-alarm state changes', () => (app.scheduler.exactAlarms = 'denied')],
    ['the time zone changes', () => setZone('Atlantic/Reykjavik')],
    ['the app starts cold', () => app.reopen()]
])('every future alert is armed again, once, when %s', async (_, change) => {
    await app.write();
    await app.addRoutine();
    app.scheduler.calls = [];
    await change();
    await app.core.reconcile();
    await app.core.reconcile();
    expect(app.scheduler.calls).toEqual(app.scheduler.armed.map(({ id }) => `schedule ${id}`));
    expect(app.scheduler.armed).toHaveLength(8);
});

test("an alert's text is cut between characters, and the note keeps all of it", async () => {
    const body = '👩🏽‍🚀'.repeat(500);
    await app.write({ body });
    expect(app.scheduler.armed).toMatchObject([{ body: `${'👩🏽‍🚀'.repeat(142)}…` }]);
    expect(await app.pending()).toMatchObject([{ body }]);
});

describe('permission', () => {
    const timesAsked = () => app.scheduler.calls.filter((call) => call === 'requestPermission').length;

    test.each(['write', 'addRoutine'])('is asked for at the first Save (%s), and never again', async (save) => {
        Object.assign(app.scheduler, { permission: 'denied', answer: 'granted' });
        await app.reopen();
        expect(timesAsked()).toBe(0);
        await app[save]();
        await app.reopen();
        await app[save]();
        await app.scheduler.advanceTo('2026-06-01T12:00');
        expect([timesAsked(), app.scheduler.rung.length]).toEqual([1, 2]);
    });

    test('that is denied still lets a note be saved and land, with no scheduling error', async () => {
        Object.assign(app.scheduler, { permission: 'denied', failWhen: () => true });
        expect(await scheduleMessage(app.core, 'n', messageForm())).toMatchObject({ result: { saved: { id: 'n' } }, alertFailed: false });
        await app.reconcileAt('2026-06-01T12:00');
        expect(await app.inbox()).toMatchObject([{ unreadCount: 1 }]);
    });

    test('and the exact-alarm state are reported after each run', async () => {
        const listener = jest.fn();
        app.core.subscribe(listener);
        Object.assign(app.scheduler, { permission: 'denied', exactAlarms: 'denied' });
        await app.core.reconcile();
        expect(listener).toHaveBeenCalledWith({ kind: 'armed', report: expect.objectContaining({ permission: 'denied', exactAlarms: 'denied' }) });
    });
});

describe('when the scheduler throws', () => {
    test('the note is still saved, the failure is reported, and the next run retries', async () => {
        app.scheduler.failWhen = (call) => call === 'schedule';
        expect(await scheduleMessage(app.core, 'n', messageForm())).toMatchObject({ alertFailed: true });
        expect(await app.pending()).toMatchObject([{ id: 'n', notificationId: null }]);
        app.scheduler.failWhen = () => false;
        expect(await app.core.reconcile()).toMatchObject({ alertFailed: false });
        expect(app.scheduler.armed).toHaveLength(1);
    });

    test('midway, the other alerts are still cancelled and armed', async () => {
        const notes = await app.writeMany(3);
        await app.scheduler.cancelAll();
        for (const id of ['stuck', 'stray']) await app.scheduler.scheduleOnce(id, new Date('2027-01-01'), id, id, {});
        app.scheduler.failWhen = (_, id) => id === 'stuck' || id === `message:${notes[1].id}`;
        expect(await app.core.reconcile()).toMatchObject({ alertFailed: true });
        expect(app.scheduler.armed.map(({ body }) => body)).toEqual(['Note 1', 'Note 3', 'stuck']);
    });

    test('an unchanged alert is left to ring, and one with the old words or time is not', async () => {
        const [, edited] = await app.writeMany(2);
        app.scheduler.failWhen = (call) => call === 'schedule';
        await app.reopen();
        await editMessage(app.core, edited.id, messageForm({ timing: inMinutes(90) }));
        expect(app.scheduler.armed).toMatchObject([{ body: 'Note 1' }]);
    });
});
