import { deleteMessage } from '@/services/messageService';
import { deleteRoutine, pauseAllRoutines, resumeRoutines, saveRoutine, setRoutineActive } from '@/services/routineService';
import { onTheWall, startApp } from '@/test/support/app';
import { routineForm } from '@/test/support/forms';

test('a routine arms one weekly repeat per weekday, and each ring leaves one note', async () => {
    const app = await startApp();
    const { id, threadId } = await app.addRoutine({ weekdays: [7, 3, 3], senderName: 'Coach' });
    expect(app.scheduler.armed).toMatchObject([3, 7].map((weekday) => ({ title: 'Coach', data: { threadId, routineId: id }, repeat: { weekday, hour: 9, minute: 0 } })));
    await app.scheduler.advanceTo('2026-06-11T00:00');
    expect(app.ringTimes()).toEqual(['2026-06-03 09:00', '2026-06-07 09:00', '2026-06-10 09:00']);
    expect(await app.deliveryTimes()).toEqual(app.ringTimes());
});

test('a new routine gets its own thread whatever its name, and is never pending', async () => {
    const app = await startApp();
    await app.addRoutines(2, { senderName: 'Coach' });
    expect(await app.threads()).toMatchObject([{ senderName: 'Coach' }, { senderName: 'Coach' }]);
    expect(await app.pending()).toEqual([]);
});

test('a double tap on Save makes one routine', async () => {
    const app = await startApp();
    await Promise.all([1, 2].map(() => saveRoutine(app.core, 'r', routineForm())));
    expect([(await app.routines()).length, (await app.threads()).length]).toEqual([1, 1]);
});

describe('backfill', () => {
    test('writes the newest 60 of each routine, unread and dated at their occurrences, and the rest never follow', async () => {
        const app = await startApp();
        const routines = [await app.addRoutine(), await app.addRoutine()];
        await app.reconcileAt('2026-12-31T12:00');
        await app.reconcileAt('2026-12-31T13:00');
        await app.reopen();
        for (const { id } of routines) {
            const notes = (await app.delivered()).filter(({ routineId }) => routineId === id);
            expect([notes.length, onTheWall(notes[0].deliveredAt), onTheWall(notes[59].deliveredAt)]).toEqual([60, '2026-11-02 09:00', '2026-12-31 09:00']);
            expect(notes.filter(({ read }) => read)).toEqual([]);
        }
    });

    test('never caps one-offs', async () => {
        const app = await startApp();
        await app.writeMany(75);
        await app.reconcileAt('2027-01-01T00:00');
        expect(await app.delivered()).toHaveLength(75);
    });

    test('leaves out the moment of creation and takes in the present one, and "next" is strictly later', async () => {
        const app = await startApp({ now: '2026-06-01T09:00' });
        await app.addRoutine();
        expect(onTheWall(app.scheduler.armed[0].fireAt)).toBe('2026-06-02 09:00');
        await app.reconcileAt('2026-06-02T09:00');
        expect(await app.deliveryTimes()).toEqual(['2026-06-02 09:00']);
    });

    test('never brings back a deleted bubble, even when the clock goes over it again', async () => {
        const app = await startApp();
        await app.addRoutine();
        await app.reconcileAt('2026-06-01T10:00');
        await deleteMessage(app.core, (await app.delivered())[0].id);
        await app.reconcileAt('2026-06-01T08:30');
        await app.reconcileAt('2026-06-01T09:30');
        expect(await app.delivered()).toEqual([]);
    });
});

describe('changing a routine', () => {
    test.each([
        ['an edit', (core, id) => saveRoutine(core, id, routineForm({ body: 'New words', timeOfDay: '07:00', weekdays: [5] }))],
        ['a pause', (core, id) => setRoutineActive(core, id, false)],
        ['"Pause all"', (core) => pauseAllRoutines(core)],
        ['deletion', (core, id) => deleteRoutine(core, id)]
    ])('first writes what it owed before %s, in the old words at the old time', async (_, change) => {
        const app = await startApp();
        const { id } = await app.addRoutine();
        app.clock.set('2026-06-02T12:00');
        await change(app.core, id);
        expect(await app.deliveryTimes()).toEqual(['2026-06-01 09:00', '2026-06-02 09:00']);
        expect(await app.inbox()).toMatchObject([{ snippet: 'Stretch', unreadCount: 2 }]);
    });

    test('to an earlier time invents nothing for today', async () => {
        const app = await startApp({ now: '2026-06-01T06:00' });
        const { id } = await app.addRoutine();
        app.clock.set('2026-06-01T08:00');
        await saveRoutine(app.core, id, routineForm({ timeOfDay: '07:00' }));
        await app.reconcileAt('2026-06-02T12:00');
        expect(await app.deliveryTimes()).toEqual(['2026-06-02 07:00']);
    });

    test('to later today fires today', async () => {
        const app = await startApp();
        const { id } = await app.addRoutine();
        await app.scheduler.advanceTo('2026-06-01T10:00');
        await saveRoutine(app.core, id, routineForm({ timeOfDay: '11:00' }));
        await app.scheduler.advanceTo('2026-06-02T12:00');
        expect(app.ringTimes()).toEqual(['2026-06-01 09:00', '2026-06-01 11:00', '2026-06-02 11:00']);
        expect(await app.deliveryTimes()).toEqual(app.ringTimes());
    });

    test('to more weekdays takes in the coming ones and none gone by', async () => {
        const app = await startApp();
        const { id } = await app.addRoutine({ weekdays: [5] });
        app.clock.set('2026-06-02T12:00');
        await saveRoutine(app.core, id, routineForm());
        await app.reconcileAt('2026-06-03T12:00');
        expect(await app.deliveryTimes()).toEqual(['2026-06-03 09:00']);
    });

    test('to inactive cancels its alerts, and the pause is not backfilled', async () => {
        const app = await startApp();
        const { id } = await app.addRoutine();
        await setRoutineActive(app.core, id, false);
        expect(app.scheduler.armed).toEqual([]);
        app.clock.set('2026-06-10T12:00');
        await setRoutineActive(app.core, id, true);
        expect(await app.routines()).toMatchObject([{ lastMaterializedAt: '2026-06-10T12:00:00.000Z' }]);
        await app.scheduler.advanceTo('2026-06-11T12:00');
        expect(await app.deliveryTimes()).toEqual(['2026-06-11 09:00']);
    });

    test('by deleting it cancels its alerts, and removes its thread only if that is empty', async () => {
        const app = await startApp();
        const routines = [await app.addRoutine(), await app.addRoutine({ weekdays: [5] })];
        await app.scheduler.advanceTo('2026-06-01T12:00');
        for (const { id } of routines) await deleteRoutine(app.core, id);
        expect(app.scheduler.armed).toEqual([]);
        expect(await app.threads()).toMatchObject([{ id: routines[0].threadId, unreadCount: 1 }]);
    });
});

describe('another time', () => {
    test('is a routine of its own in the same thread', async () => {
        const app = await startApp();
        const morning = await app.addRoutine();
        await app.addRoutine({ timeOfDay: '21:00' }, morning.id);
        await app.scheduler.advanceTo('2026-06-02T00:00');
        await deleteRoutine(app.core, morning.id);
        await app.scheduler.advanceTo('2026-06-03T00:00');
        expect(await app.deliveryTimes()).toEqual(['2026-06-01 09:00', '2026-06-01 21:00', '2026-06-02 21:00']);
        expect(await app.threads()).toMatchObject([{ id: morning.threadId, unreadCount: 3 }]);
    });

    test('gets its own thread if the original has gone', async () => {
        const app = await startApp();
        await app.addRoutine({ senderName: 'Coach' }, 'gone');
        expect(await app.threads()).toMatchObject([{ senderName: 'Coach' }]);
    });
});

describe('a holiday', () => {
    test('silences every routine, and resumes only those it paused, with no backfill', async () => {
        const app = await startApp();
        await app.addRoutine();
        await app.addRoutine({ body: 'Paused before', active: false });
        await pauseAllRoutines(app.core);
        await pauseAllRoutines(app.core);
        await app.scheduler.advanceTo('2026-06-15T12:00');
        await app.reopen();
        await resumeRoutines(app.core);
        await app.scheduler.advanceTo('2026-06-16T12:00');
        expect([app.rungBodies(), await app.deliveryTimes()]).toEqual([['Stretch'], ['2026-06-16 09:00']]);
    });

    test('holds on to a routine that is reworded, and lets go of one that is switched on and off', async () => {
        const app = await startApp();
        const [reworded, switched] = await app.addRoutines(2);
        await pauseAllRoutines(app.core);
        await saveRoutine(app.core, reworded.id, routineForm({ body: 'New words', active: false }));
        await setRoutineActive(app.core, switched.id, true);
        await setRoutineActive(app.core, switched.id, false);
        await resumeRoutines(app.core);
        expect(await app.routines()).toMatchObject([true, false].map((active) => ({ active, onHoliday: false })));
    });
});
