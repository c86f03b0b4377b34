import * as fc from 'fast-check';

import { BACKUP_BATCH } from '@/constants/backup';
import { HOUR_MS } from '@/constants/limits';
import { bodySchema, senderNameSchema } from '@/schemas/fieldSchema';
import { scheduleMessage, storeDraft } from '@/services/composeService';
import { exportBackup } from '@/services/exportService';
import { deleteMessage, sendAgainFromAlert } from '@/services/messageService';
import { deleteRoutine, pauseAllRoutines, saveRoutine } from '@/services/routineService';
import { changeSettings } from '@/services/settingsService';
import { deleteThread, markThreadRead } from '@/services/threadService';
import { backupOf, exportFrom, importInto, messagesOf, pending, routinesOf, rowsOf, settingsOf, threadsOf } from '@/test/core/backup/support';
import { inMinutes, messageForm, routineForm } from '@/test/support/forms';
import { createHarness, type Harness } from '@/test/support/harness';

const AWKWARD = [
    '👩‍👩‍👧‍👦',
    '🇹🇭',
    'مرحبا',
    'שלום',
    '\u202e',
    '<b>&amp;</b>',
    'I <3 you',
    '"\\n"',
    '\\u0041',
    '\r\n',
    '\n\n',
    '\t',
    ' ',
    '\ufeff',
    '\ufffd',
    '\u2028',
    'e\u0301',
    '\x01',
    "'); --",
    '007',
    ']}'
];

const text = fc.array(fc.oneof(fc.constantFrom(...AWKWARD), fc.string({ unit: 'binary', maxLength: 4 })), { minLength: 1, maxLength: 6 }).map((parts) => parts.join(''));
const body = fc.oneof({ weight: 9, arbitrary: text }, fc.constant('👩‍👩‍👧‍👦'.repeat(2000))).filter((typed) => bodySchema.safeParse(typed).success);
const senderName = text.filter((typed) => senderNameSchema.safeParse(typed).success);

const onOne = (list, act) =>
    fc.nat().map((index) => async (phone: Harness) => {
        const all = await list(phone);
        if (all.length > 0) await act(phone.core, all[index % all.length].id);
    });

const step = fc.oneof(
    fc.record({ body, senderName, sealed: fc.boolean(), timing: fc.constantFrom(1, 90, 5_000_000).map(inMinutes), thread: fc.nat(3) }).map(
        ({ thread, ...fields }) =>
            async (phone) =>
                scheduleMessage(phone.core, phone.core.newId(), messageForm({ ...fields, threadId: (await threadsOf(phone))[thread]?.id ?? null }))
    ),
    fc
        .record({
            id: fc.constantFrom('a', 'b'),
            body,
            senderName,
            active: fc.boolean(),
            timeOfDay: fc.constantFrom('00:00', '02:30', '23:59'),
            weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 })
        })
        .map(
            ({ id, ...fields }) =>
                (phone) =>
                    saveRoutine(phone.core, id, routineForm(fields))
        ),
    // The clock goes back as well as forward.
    fc.integer({ min: -50, max: 300 }).map((hours) => (phone) => {
        phone.clock.set(phone.clock.now().getTime() + hours * HOUR_MS);
        return phone.core.reconcile();
    }),
    fc
        .record({ theme: fc.constantFrom('system', 'light', 'dark'), hidePendingText: fc.boolean(), tutorialSeen: fc.boolean() })
        .map((changes) => (phone) => changeSettings(phone.core, changes)),
    fc.oneof(
        fc.constant((phone) => pauseAllRoutines(phone.core)),
        onOne(threadsOf, markThreadRead),
        onOne(threadsOf, deleteThread),
        onOne(routinesOf, deleteRoutine),
        onOne(messagesOf, deleteMessage),
        onOne(messagesOf, (core, messageId) => sendAgainFromAlert(core, { id: `message:${messageId}`, data: { messageId } }, 'hour'))
    )
);

async function stateOf(phone: Harness) {
    const { threads, messages, routines } = await rowsOf(phone);
    const { theme, hidePendingText, tutorialSeen } = await settingsOf(phone);
    return { threads, messages, routines, theme, hidePendingText, tutorialSeen };
}

test('any state, exported and imported into an empty app, is the same state', async () => {
    const zones = fc.constantFrom('UTC', 'Europe/Berlin', 'Pacific/Kiritimati', 'Asia/Kathmandu');
    const property = fc.asyncProperty(zones, fc.array(step, { maxLength: 25, size: 'max' }), async (zone, steps) => {
        const oldPhone = await createHarness({ zone, now: '2026-03-25T08:00' });
        for (const take of steps) await take(oldPhone);
        const file = await exportFrom(oldPhone);
        const state = await stateOf(oldPhone);

        const newPhone = await createHarness({ zone, now: oldPhone.clock.now(), idPrefix: 'new' });
        for (const phone of [newPhone, newPhone, oldPhone]) {
            await importInto(phone, file);
            expect(await stateOf(phone)).toEqual(state);
        }
        oldPhone.db.close();
        newPhone.db.close();
    });
    await fc.assert(property, { seed: 5, numRuns: 60 });
}, 60_000);

test('emoji, right-to-left text and markup come back byte for byte', async () => {
    const typed = `\ufeff ${AWKWARD.join('')}\r\n `;
    const oldPhone = await createHarness();
    await scheduleMessage(oldPhone.core, 'm', messageForm({ body: typed }));
    const newPhone = await createHarness();
    await importInto(newPhone, await exportFrom(oldPhone));

    expect(await newPhone.db.getAllAsync('SELECT lower(hex(body)) AS bytes FROM messages', [])).toEqual([{ bytes: Buffer.from(typed).toString('hex') }]);
});

test('the file has the documented fields, and nothing that belongs to the phone', async () => {
    const phone = await createHarness();
    await scheduleMessage(phone.core, 'm', messageForm({ body: 'Sealed words', sealed: true }));
    await saveRoutine(phone.core, 'r', routineForm());
    await storeDraft(phone.core, messageForm({ body: 'Half a thought' }));
    const text = await exportFrom(phone);
    const file = JSON.parse(text);
    const keys = (object) => Object.keys(object).join(' ');

    expect(file).toMatchObject({ app: 'morrowpost', version: 1, exportedAt: '2026-06-01T08:00:00.000Z', messages: [{ body: 'Sealed words', sealed: true }] });
    expect(keys(file)).toBe('app version exportedAt threads messages routines settings');
    expect(keys(file.threads[0])).toBe('id senderName createdAt lastDeliveredAt');
    expect(keys(file.messages[0])).toBe('id threadId body deliverAt status deliveredAt read routineId createdAt updatedAt sealed originKey');
    expect(keys(file.routines[0])).toBe('id threadId body weekdays timeOfDay active lastMaterializedAt createdAt updatedAt nextOwedDate rewoundFrom onHoliday');
    expect(keys(file.settings)).toBe('theme hidePendingText tutorialSeen');
    expect(text).not.toContain('Half a thought');
});

test.each([0, 1, BACKUP_BATCH + 1])('the parts of a file with %i notes join into indented JSON', async (count) => {
    const phone = await createHarness();
    await importInto(phone, backupOf({ messages: Array.from({ length: count }, (_, index) => pending({ id: `m${index}` })) }));
    const text = await exportFrom(phone);

    expect(JSON.parse(text).messages).toHaveLength(count);
    expect(text).toBe(`${JSON.stringify(JSON.parse(text), null, 2)}\n`);
});

test('the backup is dated only once it has been handed over', async () => {
    const phone = await createHarness({ zone: 'Asia/Tokyo' });
    await expect(exportBackup(phone.core, { share: () => Promise.reject(new Error('Disk full')) })).rejects.toThrow('Disk full');
    expect((await settingsOf(phone)).lastBackupAt).toBeNull();

    const share = jest.fn(async () => {});
    expect(await exportBackup(phone.core, { share })).toEqual({ tooLargeToImport: false });
    expect(share).toHaveBeenCalledWith('morrowpost-backup-2026-06-01.json', expect.any(Array));
    expect((await settingsOf(phone)).lastBackupAt).toBe('2026-05-31T23:00:00.000Z');
});
