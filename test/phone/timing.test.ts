import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/limits';
import { isAndroid, startPhone } from '@/test/phone/support/phone';

const numbered = (word: string, count: number) => Array.from({ length: count }, (_, index) => `${word} ${index + 1}`);

async function writeHourly(phone, bodies: string[]) {
    for (const [index, body] of bodies.entries()) await phone.write(body, (index + 1) * 60);
}

test('a note rings once with the app closed, and never before it is due', async () => {
    const phone = await startPhone('2026-06-01T08:00:00.400');
    await phone.write('Drink water', 2);
    await phone.leave();
    await phone.wait(8 * DAY_MS);
    expect(phone.rung('at')).toEqual(['2026-06-01T06:02:01.000Z']);
});

describe.each(['closed', 'background'] as const)('with the app %s and never opened', (appState) => {
    test.each([
        ['autumn', '2026-10-19T08:00', ['2026-10-19 09:00', '2026-10-26 09:00', '2026-11-02 09:00']],
        ['spring', '2027-03-22T08:00', ['2027-03-22 09:00', '2027-03-29 09:00', '2027-04-05 09:00']]
    ])('09:00 stays 09:00 across the %s clock change', async (_, start, expected) => {
        const phone = await startPhone(start);
        await phone.addRoutine({ weekdays: [1] });
        await phone.leave(appState);
        await phone.wait(15 * DAY_MS);
        expect(phone.rung('localTime')).toEqual(expected);
    });
});

test('a routine that starts in the spring gap goes back to its own time', async () => {
    const phone = await startPhone('2027-03-27T12:00');
    await phone.addRoutine({ weekdays: [7], timeOfDay: '02:30' });
    await phone.leave();
    await phone.wait(15 * DAY_MS);
    expect(phone.rung('localTime')).toEqual(['2027-03-28 03:30', '2027-04-04 02:30', '2027-04-11 02:30']);
});

test('so does one that was folded into a daily repeat', async () => {
    const phone = await startPhone('2027-03-27T12:00');
    for (const body of numbered('Routine', 6)) await phone.addRoutine({ body, timeOfDay: '02:30' });
    await phone.leave();
    await phone.wait(2 * DAY_MS);
    expect(phone.rung('localTime')).toEqual([...Array(6).fill('2027-03-28 03:30'), ...Array(6).fill('2027-03-29 02:30')]);
});

test('ten daily routines and fifteen one-offs all ring', async () => {
    const phone = await startPhone('2026-10-23T08:00');
    const [routines, notes] = [numbered('Routine', 10), numbered('Note', 15)];
    for (const body of routines) await phone.addRoutine({ body });
    await writeHourly(phone, notes);
    await phone.leave();
    await phone.wait(4 * DAY_MS);

    const timesOf = (body) => phone.system.rung.filter(({ text }) => text === body).map(({ localTime }) => localTime);
    for (const body of routines) expect(timesOf(body)).toEqual([23, 24, 25, 26].map((day) => `2026-10-${day} 09:00`));
    notes.forEach((body, index) => expect(timesOf(body)).toEqual([`2026-10-23 ${String(9 + index).padStart(2, '0')}:00`]));
    expect(phone.system.mostArmed).toBeLessThanOrEqual(60);
});

test('a nearer note takes the place of the farthest, with never more than 60 armed', async () => {
    const phone = await startPhone();
    await writeHourly(phone, numbered('Note', 66));
    await phone.write('Nearest', 5);
    await phone.leave();
    await phone.wait(90 * MINUTE_MS);
    expect(phone.rung('text')).toEqual(['Nearest', 'Note 1']);
    expect(phone.system.mostArmed).toBe(60);
});

if (isAndroid) {
    test('the 61st note rings with the app never opened', async () => {
        const phone = await startPhone();
        await writeHourly(phone, numbered('Note', 61));
        await phone.leave();
        await phone.wait(3 * DAY_MS);
        expect(phone.rung('text')).toEqual(numbered('Note', 61));
    });
} else {
    test('the user is asked to open the app before the armed notes run out, and then the 61st rings', async () => {
        const phone = await startPhone();
        await writeHourly(phone, numbered('Note', 61));
        await phone.leave();
        await phone.wait(56 * HOUR_MS);
        const reminder = phone.system.tray.find(({ text }) => text.includes('Open Morrowpost'));
        await phone.press(reminder);
        await phone.leave();
        await phone.wait(DAY_MS);
        expect(phone.rung('text').filter((text) => text !== reminder.text)).toEqual(numbered('Note', 61));
    });
}

test('alerts survive a reboot', async () => {
    const phone = await startPhone();
    await phone.write('Note', 30);
    await phone.addRoutine({ weekdays: [1] });
    await phone.leave();
    phone.system.reboot();
    await phone.wait(8 * DAY_MS);
    expect(phone.rung('localTime')).toEqual(['2026-06-01 08:30', '2026-06-01 09:00', '2026-06-08 09:00']);
});

test('a start that is invalid or has just gone by is refused, and the armed alert still rings', async () => {
    const phone = await startPhone();
    const { id } = await phone.write('Note', 2);
    for (const start of [new Date(NaN), new Date()]) await expect(phone.finish(phone.core.scheduler.scheduleOnce(`message:${id}`, start, 'Me', 'Late', {}))).rejects.toThrow();
    await phone.wait(HOUR_MS);
    expect(phone.rung('text')).toEqual(['Note']);
});

describe('after travel', () => {
    test.each([
        ['America/New_York', '2026-06-02 02:00'],
        ['Asia/Tokyo', '2026-06-02 15:00']
    ])('to %s, a note keeps its moment and a routine its wall-clock time', async (zone, noteTime) => {
        const phone = await startPhone();
        await phone.write('Note', 24 * 60);
        await phone.addRoutine({ weekdays: [3] });
        await phone.leave();
        phone.system.travelTo(zone);
        await phone.open();
        await phone.leave();
        await phone.wait(4 * DAY_MS);
        expect(phone.rung('localTime')).toEqual([noteTime, '2026-06-03 09:00']);
    });

    test('a running app knows that its zone is stale, and keeps a note at its moment meanwhile', async () => {
        const phone = await startPhone();
        const note = await phone.write('Note', 24 * 60);
        expect(phone.core.clock.isZoneStale()).toBe(false);
        phone.system.travelTo('Asia/Tokyo');
        expect(phone.core.clock.isZoneStale()).toBe(true);
        await phone.finish(phone.core.reconcile());
        await phone.leave();
        await phone.wait(2 * DAY_MS);
        expect(phone.rung('at')).toEqual([note.deliverAt]);
        await phone.open();
        expect(phone.core.clock.isZoneStale()).toBe(false);
    });

    test('a routine finds the new zone with the app never opened', async () => {
        const phone = await startPhone();
        await phone.addRoutine({ weekdays: [2, 3] });
        await phone.leave();
        phone.system.travelTo('Asia/Tokyo');
        await phone.wait(4 * DAY_MS);
        // Android tells nobody of the change, so the first one rings at Berlin's 09:00.
        expect(phone.rung('localTime')).toEqual([isAndroid ? '2026-06-02 16:00' : '2026-06-02 09:00', '2026-06-03 09:00']);
    });
});
