import { deleteMessage } from '@/services/messageService';
import { saveRoutine, setRoutineActive } from '@/services/routineService';
import { backupOf, exportFrom, importInto, messagesOf, occurrence, routine, routinesOf, rowsOf } from '@/test/core/backup/support';
import { routineForm } from '@/test/support/forms';
import { createHarness, type Harness } from '@/test/support/harness';
import { atLocalTime } from '@/utils/local-time';

/** The daily 09:00 routine, owed from Monday 1 June. It moves the process to the phone's zone. */
async function phoneWithRoutine(idPrefix: string, zone = 'UTC') {
    const phone = await createHarness({ idPrefix, zone });
    await importInto(phone, backupOf({ routines: [routine({ lastMaterializedAt: phone.clock.now().toISOString() })] }));
    return phone;
}

async function openOn(phone: Harness, day: number, time = '12:00') {
    phone.clock.set(atLocalTime(`2026-06-${day}`, time));
    await phone.core.reconcile();
}

const arrivals = async (phone: Harness) => (await messagesOf(phone)).map(({ deliverAt }) => deliverAt.slice(8, 16));
const keysOf = async (phone: Harness) => (await messagesOf(phone)).map(({ originKey }) => originKey);

const OPTIONAL_FIELDS = ['originKey', 'sealed', 'nextOwedDate', 'rewoundFrom', 'onHoliday'];
const basicFieldsOf = (file: string) => JSON.parse(file, (key, value) => (OPTIONAL_FIELDS.includes(key) ? undefined : value));

describe.each([
    ['UTC', 'UTC'],
    ['Asia/Tokyo', 'America/Los_Angeles'],
    ['America/Los_Angeles', 'Asia/Tokyo'],
    ['Asia/Kathmandu', 'Europe/London'],
    ['Pacific/Auckland', 'Australia/Sydney']
])('occurrences delivered in %s and in %s appear once', (fileZone, phoneZone) => {
    test.each(['both sides', 'the phone', 'the file', 'neither side'])('with keys on %s', async (keysOn) => {
        const other = await phoneWithRoutine('other', fileZone);
        await openOn(other, 3);
        const file = await exportFrom(other);

        const phone = await phoneWithRoutine('this', phoneZone);
        await openOn(phone, 5);
        if (['the file', 'neither side'].includes(keysOn)) await phone.db.execAsync('UPDATE messages SET originKey = NULL');
        const before = await messagesOf(phone);
        await importInto(phone, ['the phone', 'neither side'].includes(keysOn) ? basicFieldsOf(file) : file);

        expect(before).toHaveLength(5);
        expect(await messagesOf(phone)).toEqual(before);
    });
});

test('a day delivered in the east is not backfilled again in the west', async () => {
    const other = await phoneWithRoutine('other', 'Asia/Tokyo');
    await openOn(other, 2);
    const file = basicFieldsOf(await exportFrom(other));

    const phone = await createHarness({ zone: 'America/Los_Angeles', now: '2026-06-03T12:00' });
    await importInto(phone, file);
    expect(await keysOf(phone)).toEqual(['r@2026-06-01T09:00', 'r@2026-06-02T09:00', 'r@2026-06-03T09:00']);
});

test('a routine moved to later that day keeps both of its notes', async () => {
    const file = backupOf({ messages: [occurrence('2026-05-31T07:00:00.000Z'), occurrence('2026-05-31T09:00:00.000Z')], routines: [routine()] });
    const phone = await createHarness();
    await importInto(phone, file);
    expect(await keysOf(phone)).toEqual(['r@2026-05-31T07:00', 'r@2026-05-31T09:00']);

    const inTwoSteps = await createHarness();
    await importInto(inTwoSteps, { ...file, messages: file.messages.slice(0, 1) });
    await importInto(inTwoSteps, file);
    expect(await arrivals(inTwoSteps)).toEqual(['31T07:00', '31T09:00']);
});

test('occurrences from before a change of time appear once, without keys in the file', async () => {
    const other = await phoneWithRoutine('other');
    await openOn(other, 2);
    await saveRoutine(other.core, 'r', routineForm({ timeOfDay: '07:00' }));
    const phone = await phoneWithRoutine('this');
    await openOn(phone, 2);

    await importInto(phone, basicFieldsOf(await exportFrom(other)));
    await openOn(phone, 3);
    expect(await arrivals(phone)).toEqual(['01T09:00', '02T09:00', '03T07:00']);
});

test('an occurrence twice in one file appears once, unless the words differ', async () => {
    const at = '2026-05-31T09:00:00.000Z';
    const originKey = 'r@2026-05-31T09:00';
    const messages = [occurrence(at, { id: 'a' }), occurrence(at, { id: 'b', originKey }), occurrence(at, { id: 'c', originKey }), occurrence(at, { id: 'd', body: 'Breathe' })];
    const phone = await createHarness();
    await importInto(phone, backupOf({ messages }));
    await importInto(phone, backupOf({ messages }));
    expect((await messagesOf(phone)).map(({ body }) => body)).toEqual(['Stretch', 'Breathe']);
});

test('the notes of a deleted routine import, once', async () => {
    const phone = await createHarness();
    for (const id of ['a', 'b']) await importInto(phone, backupOf({ messages: [occurrence('2026-05-31T09:00:00.000Z', { id })] }));
    expect(await messagesOf(phone)).toMatchObject([{ id: 'a', routineId: 'r' }]);
    expect(await routinesOf(phone)).toEqual([]);
});

test('an old backup backfills the newest 60, unread', async () => {
    const phone = await createHarness();
    await importInto(phone, backupOf({ routines: [routine({ lastMaterializedAt: '2020-01-01T00:00:00Z' })] }));
    const messages = await messagesOf(phone);
    expect(messages.map(({ read }) => read)).toEqual(Array(60).fill(false));
    expect(messages.at(-1).deliverAt).toBe('2026-05-31T09:00:00.000Z');
});

test('a later edit in the file wins, and replays no day that this phone delivered', async () => {
    const other = await phoneWithRoutine('other');
    await saveRoutine(other.core, 'r', routineForm({ body: 'Breathe', timeOfDay: '18:00' }));
    const phone = await phoneWithRoutine('this');
    await openOn(phone, 3, '20:00');

    await importInto(phone, await exportFrom(other));
    await openOn(phone, 4, '20:00');
    expect(await arrivals(phone)).toEqual(['01T09:00', '02T09:00', '03T09:00', '04T18:00']);
    expect(phone.scheduler.armed.map(({ body, repeat }) => `${body} ${repeat.hour}`)).toEqual(Array(7).fill('Breathe 18'));
});

test('a later pause here wins, and the notes delivered elsewhere still come in', async () => {
    const other = await phoneWithRoutine('other');
    await openOn(other, 2);
    const phone = await phoneWithRoutine('this');
    await setRoutineActive(phone.core, 'r', false);
    await openOn(phone, 5);

    await importInto(phone, await exportFrom(other));
    expect(await arrivals(phone)).toEqual(['01T09:00', '02T09:00']);
    expect(await routinesOf(phone)).toMatchObject([{ active: false, nextOwedDate: '2026-06-03' }]);
    expect(phone.scheduler.armed).toEqual([]);
});

test('an older backup does not move progress back', async () => {
    const phone = await phoneWithRoutine('this');
    const file = await exportFrom(phone);
    await openOn(phone, 3);
    await deleteMessage(phone.core, (await messagesOf(phone))[1].id);

    const before = await rowsOf(phone);
    await importInto(phone, file);
    expect(await rowsOf(phone)).toEqual(before);
});

test.each([
    ['a clock that ran ahead', { lastMaterializedAt: '2031-01-01T00:00:00Z' }],
    ['a date owed that no zone explains', { nextOwedDate: '9000-01-01' }]
])('a file with %s does not silence the routine', async (_name, fields) => {
    const file = backupOf({ routines: [routine(fields)] });
    const phone = await createHarness();
    await importInto(phone, file);
    await openOn(phone, 2);
    expect(await arrivals(phone)).toEqual(['01T09:00', '02T09:00']);

    await openOn(phone, 2, '13:00');
    const before = await rowsOf(phone);
    await importInto(phone, file);
    expect(await rowsOf(phone)).toEqual(before);
});
