import * as fc from 'fast-check';

import { BACKUP_BATCH } from '@/constants/backup';
import { scheduleMessage } from '@/services/composeService';
import { importBackup } from '@/services/importService';
import { backupOf, exportFrom, importInto, messagesOf, pending, read, routine, routinesOf, rowsOf, settingsOf, VERSION_1_FILE } from '@/test/core/backup/support';
import { messageForm } from '@/test/support/forms';
import { createHarness } from '@/test/support/harness';
import { BackupError } from '@/types/backup';

const manyNotes = (count: number) => Array.from({ length: count }, (_, index) => pending({ id: `m${index}` }));

async function phoneInUse() {
    const phone = await createHarness();
    await scheduleMessage(phone.core, 'mine', messageForm());
    return phone;
}

test('the version 1 file opens: overdue notes land unread, routines backfill and alerts are armed', async () => {
    const phone = await createHarness();
    expect((await importInto(phone, VERSION_1_FILE)).alertFailed).toBe(false);

    expect(await messagesOf(phone)).toMatchObject([
        { body: 'I <3 you & a<b\n\n"Café" at 100% 👩‍👩‍👧', deliveredAt: '2026-05-28T12:00:00.000Z', read: true },
        { body: 'Stretch', deliveredAt: '2026-05-29T07:30:00.000Z', read: false },
        { body: 'مرحبا بالعالم שלום', deliveredAt: '2026-05-29T18:30:00.000Z', read: false },
        { body: 'Return the library books', deliveredAt: '2026-05-31T10:00:00.000Z', read: false },
        { body: 'Stretch', deliveredAt: '2026-06-01T07:30:00.000Z', read: false },
        { body: 'Did you ever learn to sail?', deliverAt: '2036-05-01T09:00:00.000Z', status: 'pending', sealed: true }
    ]);
    expect(await routinesOf(phone)).toMatchObject([
        { senderName: 'Coach', weekdays: [1, 3, 5], active: true },
        { senderName: 'Gardener', timeOfDay: '18:00', active: false, onHoliday: true }
    ]);
    expect(await settingsOf(phone)).toMatchObject({ theme: 'dark', hidePendingText: true, tutorialSeen: true });
    expect(phone.scheduler.armed.map(({ title, fireAt }) => `${title} ${fireAt.slice(0, 16)}`)).toEqual([
        'Coach 2026-06-03T07:30',
        'Coach 2026-06-05T07:30',
        'Coach 2026-06-08T07:30',
        'Me at 30 2036-05-01T09:00'
    ]);
});

test('importing twice changes no row and no alert', async () => {
    const phone = await createHarness();
    await importInto(phone, VERSION_1_FILE);
    const before = await rowsOf(phone);
    phone.scheduler.calls = [];

    const { result } = await importInto(phone, VERSION_1_FILE);
    expect(result).toMatchObject({ delivered: { added: 0 }, pending: { added: 0 }, routines: { added: 0 }, threads: { added: 0 }, updated: 0 });
    expect(await rowsOf(phone)).toEqual(before);
    expect(phone.scheduler.calls).toEqual([]);
});

test('what falls due during a long import lands, and is never scheduled', async () => {
    const phone = await createHarness({ now: '2026-06-01T08:59:58' });
    const backup = await read(backupOf({ messages: [pending({ deliverAt: '2026-06-01T09:00:00Z' })], routines: [routine({ weekdays: [1] })] }));
    await importBackup(phone.core, backup, () => phone.clock.set('2026-06-01T09:00:05Z'));

    expect(await messagesOf(phone)).toMatchObject([{ status: 'delivered' }, { status: 'delivered' }]);
    expect(phone.scheduler.calls.filter((call) => call.startsWith('schedule'))).toEqual(['schedule routine:r:1']);
});

test('a restore asks for permission if nothing has yet, and is kept when alerts fail', async () => {
    const phone = await createHarness();
    Object.assign(phone.scheduler, { permission: 'denied', answer: 'granted', failWhen: (call) => call === 'schedule' });

    expect((await importInto(phone, backupOf({ messages: [pending()] }))).alertFailed).toBe(true);
    expect(phone.scheduler.permission).toBe('granted');
    expect(await messagesOf(phone)).toHaveLength(1);
});

test('a large file reports its progress', async () => {
    const { core } = await createHarness();
    const fractions = [];
    await importBackup(core, await read(backupOf({ messages: manyNotes(BACKUP_BATCH * 1.25) })), (fraction) => fractions.push(fraction));
    expect(fractions).toEqual([0.8, 1]);
});

test('a failure at any write leaves the phone as it was', async () => {
    const backup = await read(backupOf({ messages: manyNotes(BACKUP_BATCH + 1), routines: [routine({ timeOfDay: '07:00' })], settings: { hidePendingText: true } }));
    const phone = await phoneInUse();
    const before = { rows: await rowsOf(phone), armed: phone.scheduler.armed };

    const { runAsync } = phone.db;
    let writesLeft = 0;
    phone.db.runAsync = (...statement) => (writesLeft-- === 0 ? Promise.reject(new Error('Disk full')) : runAsync(...statement));

    let failures = 0;
    while (!(await importBackup(phone.core, backup).catch(() => null))) {
        expect({ rows: await rowsOf(phone), armed: phone.scheduler.armed }).toEqual(before);
        writesLeft = ++failures;
    }
    expect(failures).toBeGreaterThanOrEqual(7);
    expect(await messagesOf(phone)).toHaveLength(BACKUP_BATCH + 3);
}, 30_000);

describe('mutations of a valid file', () => {
    const position = fc.noBias(fc.nat(VERSION_1_FILE.length - 1));
    const ofText = fc
        .tuple(position, fc.nat(3), fc.string({ unit: fc.constantFrom(...'"\\{}[],:0189-TZ \n\0é'), maxLength: 3 }))
        .map(([at, cut, inserted]) => VERSION_1_FILE.slice(0, at) + inserted + VERSION_1_FILE.slice(at + cut));

    const values = [];
    JSON.parse(VERSION_1_FILE, (_key, value) => (values.push(value), value));
    const oddValue = fc.constantFrom(undefined, '', '\ud800', '__proto__', -1, 1e99, '0000-01-01T00:00:00Z', '9999-12-31T23:59:59.999Z', '9999-12-31');
    const ofValue = fc.tuple(fc.noBias(fc.nat(values.length - 2)), fc.oneof(oddValue, fc.constantFrom(...values), fc.jsonValue())).map(([place, replacement]) => {
        let seen = 0;
        return JSON.stringify(JSON.parse(VERSION_1_FILE, (_key, value) => (seen++ === place ? replacement : value)));
    });

    test.each([
        ['text', ofText],
        ['values', ofValue]
    ])(
        'of its %s are refused with a reason, or import whole',
        async (_name, mutations) => {
            const outcomes = new Set();
            const property = fc.asyncProperty(mutations, async (text) => {
                const backup = await read(text).catch((error) => error);
                outcomes.add(backup instanceof Error);
                if (backup instanceof Error) {
                    expect(backup).toBeInstanceOf(BackupError);
                    expect(backup.message).not.toMatch(/sail|library|plants|Café/);
                    return;
                }
                const phone = await phoneInUse();
                await importBackup(phone.core, backup);
                const rows = await rowsOf(phone);
                const written = [...JSON.parse(text).messages, { id: 'mine', body: 'Drink water' }].map(({ id, body }) => expect.objectContaining({ id, body }));
                expect(rows.messages).toEqual(expect.arrayContaining(written));

                await importBackup(phone.core, backup);
                expect(await rowsOf(phone)).toEqual(rows);
                expect((await read(await exportFrom(phone))).messages).toHaveLength(rows.messages.length);
                phone.db.close();
            });
            await fc.assert(property, { seed: 5, numRuns: 300 });
            expect(outcomes.size).toBe(2);
        },
        60_000
    );
});
