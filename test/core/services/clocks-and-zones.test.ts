import { saveRoutine } from '@/services/routineService';
import { markThreadRead } from '@/services/threadService';
import { startApp } from '@/test/support/app';
import { inMinutes, routineForm } from '@/test/support/forms';
import { setZone } from '@/test/support/zone';

describe('daylight saving', () => {
    test.each([
        ['does not exist moves forward by the gap, that day only', '2026-03-28', ['2026-03-28T01:30', '2026-03-29T01:30', '2026-03-30T00:30']],
        ['happens twice fires the first time', '2026-10-24', ['2026-10-24T00:30', '2026-10-25T00:30', '2026-10-26T01:30']]
    ])('a routine time that %s', async (_, start, times) => {
        const app = await startApp({ zone: 'Europe/Berlin', now: `${start}T00:00` });
        await app.addRoutine({ timeOfDay: '02:30' });
        await app.scheduler.advanceTo(`${times[2]}Z`);
        const instants = times.map((time) => `${time}:00.000Z`);
        expect((await app.delivered()).map(({ deliverAt }) => deliverAt)).toEqual(instants);
        expect(app.scheduler.rung.map(({ fireAt }) => fireAt)).toEqual(instants);
    });
});

describe('travel', () => {
    test('going west does not double a day', async () => {
        const app = await startApp({ zone: 'Asia/Tokyo' });
        await app.addRoutine();
        await app.scheduler.advanceTo('2026-06-01T12:00');
        setZone('America/Los_Angeles');
        await app.reopen();
        await app.scheduler.advanceTo('2026-06-02T12:00');
        // The first is Tokyo's 1 June.
        expect(await app.deliveryTimes()).toEqual(['2026-05-31 17:00', '2026-06-02 09:00']);
        expect(app.ringTimes()).toEqual(await app.deliveryTimes());
    });

    test('going east does not skip a day', async () => {
        const app = await startApp({ zone: 'America/Los_Angeles' });
        await app.addRoutine();
        await app.reconcileAt('2026-06-01T08:30');
        setZone('Europe/London');
        await app.reconcileAt('2026-06-02T12:00');
        expect(await app.deliveryTimes()).toEqual(['2026-06-01 09:00', '2026-06-02 09:00']);
    });

    test('a one-off keeps its instant while a routine keeps its wall-clock time', async () => {
        const app = await startApp({ zone: 'Europe/Berlin' });
        await app.write({ timing: inMinutes(60) });
        await app.addRoutine();
        setZone('America/New_York');
        await app.core.reconcile();
        await app.scheduler.advanceTo('2026-06-01T12:00');
        expect(app.ringTimes()).toEqual(['2026-06-01 03:00', '2026-06-01 09:00']);
    });
});

describe('a wrong clock', () => {
    test('set back makes no duplicates, and the routine goes on', async () => {
        const app = await startApp();
        await app.addRoutine();
        await app.write();
        for (const moment of ['06-02T12:00', '06-01T08:00', '06-01T12:00', '06-02T10:00', '06-03T12:00']) await app.reconcileAt(`2026-${moment}`);
        expect(await app.deliveryTimes()).toEqual(['2026-06-01 08:02', '2026-06-01 09:00', '2026-06-02 09:00', '2026-06-03 09:00']);
    });

    test('set far ahead and back leaves the routine to resume at its next real occurrence', async () => {
        const app = await startApp();
        await app.addRoutine();
        await app.reconcileAt('2036-01-01T12:00');
        await app.reconcileAt('2026-06-01T08:05');
        await app.scheduler.advanceTo('2026-06-02T12:00');
        expect(app.ringTimes()).toEqual(['2026-06-01 09:00', '2026-06-02 09:00']);
        expect((await app.deliveryTimes()).filter((time) => time < '2035')).toEqual(app.ringTimes());
    });

    test('set years back and then put right backfills the real days missed, and none of those years', async () => {
        const app = await startApp();
        await app.addRoutine();
        await app.reconcileAt('2001-01-01T00:00');
        await app.reconcileAt('2026-06-02T12:00');
        expect(await app.deliveryTimes()).toEqual(['2026-06-01 09:00', '2026-06-02 09:00']);
    });
});

describe('while Date is still in the zone that the device has left', () => {
    async function flyWest() {
        const app = await startApp({ zone: 'Europe/Berlin' });
        const [routine, note] = [await app.addRoutine(), await app.write({ timing: inMinutes(30) })];
        app.clock.unfollowedZone = 'America/New_York';
        app.scheduler.calls = [];
        return Object.assign(app, { routine, note });
    }

    test('one-offs are delivered, and routines wait for the restart and then keep the new time', async () => {
        const app = await flyWest();
        await app.reconcileAt('2026-06-01T12:00');
        expect(await app.delivered()).toMatchObject([{ id: app.note.id }]);

        app.clock.unfollowedZone = null;
        setZone('America/New_York');
        await app.reopen();
        await app.scheduler.advanceTo('2026-06-01T12:00');
        expect(await app.deliveryTimes()).toEqual(['2026-06-01 02:30', '2026-06-01 09:00']);
    });

    test('reading a thread does not deliver a routine at the old time', async () => {
        const app = await flyWest();
        app.clock.set('2026-06-01T12:00');
        await markThreadRead(app.core, app.note.threadId);
        expect(await app.delivered()).toMatchObject([{ id: app.note.id }]);
    });

    test('on iOS one-offs are armed afresh, and repeats are left to follow the wall clock', async () => {
        const app = await flyWest();
        app.scheduler.wakesAppOnDelivery = false;
        await app.core.reconcile();
        await app.reconcileAt('2026-06-02T12:00');
        expect(app.scheduler.calls).toEqual([`schedule message:${app.note.id}`, `cancel message:${app.note.id}`]);
        expect(app.scheduler.armed).toHaveLength(7);
    });

    test('editing a routine still writes what it owed first', async () => {
        const app = await flyWest();
        app.clock.set('2026-06-01T23:00');
        await saveRoutine(app.core, app.routine.id, routineForm({ timeOfDay: '07:00' }));
        expect(await app.delivered()).toMatchObject([{ id: app.note.id }, { routineId: app.routine.id }]);
    });

    test('a routine that rings can still be sent again', async () => {
        const app = await flyWest();
        await app.scheduler.advanceTo('2026-06-01T09:01');
        await app.scheduler.emit({ ...app.scheduler.rung[1], kind: 'resend', delay: 'hour' });
        expect(await app.pending()).toMatchObject([{ body: 'Stretch' }]);
    });
});
