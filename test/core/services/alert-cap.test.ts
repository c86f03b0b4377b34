import { deleteMessage } from '@/services/messageService';
import { deleteRoutine } from '@/services/routineService';
import { type App, startApp } from '@/test/support/app';
import { inMinutes } from '@/test/support/forms';

const SIX_DAYS = [1, 2, 3, 4, 5, 6];
const numbered = (noun: string, count: number) => Array.from({ length: count }, (_, index) => `${noun} ${index + 1}`);

let app: App;
const armedBodies = () => app.scheduler.armed.map(({ body }) => body);
const ownAlerts = () => app.scheduler.armed.filter(({ data }) => !data.threadId);

async function reportOf(cue = {}) {
    let report;
    const unsubscribe = app.core.subscribe((event) => (report = event.kind === 'armed' && event.report));
    await app.core.reconcile(cue).finally(unsubscribe);
    return report;
}

beforeEach(async () => void (app = await startApp()));
afterEach(() => expect(app.scheduler.mostArmed).toBeLessThanOrEqual(60));

test('routine slots come first and the nearest one-offs take the rest, which is no error', async () => {
    await app.addRoutine();
    await app.writeMany(70);
    expect(armedBodies().filter((body) => body !== 'Stretch')).toEqual(numbered('Note', 53));
    expect(await reportOf()).toMatchObject({ armed: 60, waiting: 17, failed: false });
});

test('notes beyond the cap are armed as earlier ones fire', async () => {
    await app.writeMany(70);
    await app.scheduler.advanceTo('2026-06-02T00:00');
    expect(app.rungBodies()).toEqual(numbered('Note', 70));
});

test("a nearer note takes the farthest one's place, and gives it back when deleted", async () => {
    await app.writeMany(60);
    const { id } = await app.write();
    expect(armedBodies()).toEqual(['Drink water', ...numbered('Note', 59)]);
    await deleteMessage(app.core, id);
    expect(armedBodies()).toEqual(numbered('Note', 60));
});

test('a place whose alert could not be cancelled is not given away', async () => {
    await app.writeMany(60);
    app.scheduler.failWhen = (call) => call === 'cancel';
    await app.write();
    expect(armedBodies()).toEqual(numbered('Note', 60));
    expect(await reportOf()).toMatchObject({ failed: true });
});

test('up to 40 slots are weekly, and above 40 each seven-day routine is one daily repeat', async () => {
    const countRepeats = () => [false, true].map((daily) => app.scheduler.armed.filter(({ repeat }) => (repeat.weekday === null) === daily).length);
    await app.addRoutines(5);
    await app.addRoutine({ weekdays: [1, 2, 3, 4, 5] });
    await app.addRoutine({ active: false });
    expect(countRepeats()).toEqual([40, 0]);
    const { id } = await app.addRoutine({ weekdays: [6] });
    expect(countRepeats()).toEqual([6, 5]);
    await deleteRoutine(app.core, id);
    expect(countRepeats()).toEqual([40, 0]);
});

test.each([true, false])('ten daily routines and fifteen one-offs all ring (the system wakes the app: %s)', async (wakesApp) => {
    app.scheduler.wakesAppOnDelivery = wakesApp;
    await app.addRoutines(10);
    await app.writeMany(15);
    await app.scheduler.advanceTo('2026-06-10T00:00');
    expect(app.rungBodies().sort()).toEqual([...numbered('Note', 15), ...Array(9).fill(numbered('Routine', 10)).flat()].sort());
    await app.reopen();
    expect(await app.deliveryTimes()).toEqual(app.ringTimes());
});

test('when routines still fill every place, the 60 soonest of either kind are armed, and everything rings in turn', async () => {
    await app.addRoutines(11, { weekdays: SIX_DAYS });
    await app.write({ body: 'Near' });
    await app.write({ body: 'Far', timing: inMinutes(9 * 1440) });
    expect([armedBodies().length, armedBodies().includes('Near'), armedBodies().includes('Far')]).toEqual([60, true, false]);
    await app.scheduler.advanceTo('2026-06-15T00:00');
    expect(app.scheduler.rung).toHaveLength(2 * 66 + 2);
    expect(await app.deliveryTimes()).toEqual(app.ringTimes());
});

describe('where no code runs on a background delivery', () => {
    beforeEach(() => void (app.scheduler.wakesAppOnDelivery = false));

    test('there is a reminder to open the app only while something waits', async () => {
        await app.writeMany(60);
        expect(ownAlerts()).toEqual([]);
        const { id } = await app.write();
        expect(ownAlerts()).toMatchObject([{ body: expect.stringContaining('Open Morrowpost') }]);
        expect(await reportOf()).toMatchObject({ armed: 59, waiting: 2 });
        await deleteMessage(app.core, id);
        expect(ownAlerts()).toEqual([]);
    });

    test('the reminder rings before the armed notes run out, and tapping it lets the rest ring', async () => {
        await app.writeMany(70);
        const [reminder] = ownAlerts();
        await app.scheduler.advanceTo(reminder.fireAt);
        expect(app.scheduler.armed).toHaveLength(5);
        await app.scheduler.emit({ ...reminder, kind: 'tapped' });
        await app.scheduler.advanceTo('2026-06-02T00:00');
        expect(app.destinations).toEqual([{ screen: 'inbox' }]);
        expect(app.rungBodies().filter((body) => body !== reminder.body)).toEqual(numbered('Note', 70));
    });

    test('routines that overflow get the reminder too', async () => {
        await app.addRoutines(11, { weekdays: SIX_DAYS });
        expect(ownAlerts()).toHaveLength(1);
    });
});

describe('the test alert', () => {
    test('rings once within seconds, outlives other reconciles, and leaves no note', async () => {
        await app.core.reconcile({ sendTest: true });
        await app.core.reconcile({ sendTest: true });
        await app.core.reconcile();
        await app.scheduler.advanceBy(10_000);
        expect(app.scheduler.rung).toMatchObject([{ title: 'Morrowpost' }]);
        expect([app.scheduler.armed, await app.threads()]).toEqual([[], []]);
    });

    test.each([true, false])('borrows a place rather than making 61 (the system wakes the app: %s)', async (wakesApp) => {
        app.scheduler.wakesAppOnDelivery = wakesApp;
        await app.writeMany(60);
        await app.core.reconcile({ sendTest: true });
        await app.scheduler.advanceBy(10_000);
        await app.core.reconcile();
        expect(app.scheduler.rung).toHaveLength(1);
        expect(armedBodies()).toEqual(numbered('Note', 60));
    });
});
