import { MAX_BACKUP_BYTES } from '@/constants/backup';
import { readBackup } from '@/services/backupReadService';
import { backupOf, pending, read, routine, thread, VERSION_1_FILE } from '@/test/core/backup/support';
import { setZone } from '@/test/support/zone';

beforeEach(() => setZone('UTC'));

const isObject = (value) => value !== null && typeof value === 'object' && !Array.isArray(value);
const withEachObject = (change) => JSON.stringify(JSON.parse(VERSION_1_FILE, (_key, value) => (isObject(value) ? Object.fromEntries(change(Object.entries(value))) : value)));
const withEachDate = (change: (date: string) => string) => VERSION_1_FILE.replace(/\d{4}-[\d-]+T[\d:.]+Z/g, change);
const shifted = (date: string, hours: number) => new Date(Date.parse(date) + hours * 3_600_000).toISOString().slice(0, 19);

test.each([
    ['a byte-order mark', `\ufeff${VERSION_1_FILE}`],
    ['CRLF', VERSION_1_FILE.replaceAll('\n', '\r\n')],
    ['tabs', JSON.stringify(JSON.parse(VERSION_1_FILE), null, '\t')],
    ['one line', JSON.stringify(JSON.parse(VERSION_1_FILE))],
    ['escaped letters', VERSION_1_FILE.replace(/[^\0-~]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`)],
    ['keys reordered', withEachObject((entries) => entries.reverse())],
    ['unknown keys', withEachObject((entries) => [...entries, ['colour', { deep: [1] }], ['__proto__', { sealed: true }]])],
    ['notification ids', withEachObject((entries) => [...entries, ['notificationId', 'n1'], ['notificationIds', ['n2']]])],
    ['nulls left out', withEachObject((entries) => entries.filter(([, value]) => value !== null))],
    ['dates without milliseconds', withEachDate((date) => date.replace('.000', ''))],
    ['dates without seconds', withEachDate((date) => date.replace(':00.000', ''))],
    ['dates with a space for the T', withEachDate((date) => date.replace('T', ' '))],
    ['dates with microseconds', withEachDate((date) => date.replace('Z', '000+00:00'))],
    ['dates with an offset', withEachDate((date) => `${shifted(date, 5.5)}+05:30`)],
    ['dates with a compact offset', withEachDate((date) => `${shifted(date, -10)}.000-1000`)]
])('a file with %s reads the same as a clean one', async (_name, text) => {
    expect(text).not.toBe(VERSION_1_FILE);
    expect(await read(text)).toEqual(await read(VERSION_1_FILE));
});

test.each([
    ['empty', '', 'is empty'],
    ['empty', '\ufeff \r\n', 'is empty'],
    ['foreign', '%PDF-1.7', 'not a Morrowpost backup'],
    ['foreign', '<!doctype html><title>Sign in</title>', 'not a Morrowpost backup'],
    ['foreign', '[1, 2]', 'not a Morrowpost backup'],
    ['foreign', '{"name": "some-package", "version": 2}', 'not a Morrowpost backup'],
    ['foreign', backupOf({ app: 'another' }), 'not a Morrowpost backup'],
    ['newer-version', { app: 'morrowpost', version: 2, letters: [] }, 'newer version'],
    ['damaged', VERSION_1_FILE.replace('to sail?"', 'to sail?'), 'not valid JSON'],
    ['damaged', VERSION_1_FILE + VERSION_1_FILE, 'not valid JSON']
])('refuses a file as %s (%#)', async (problem, file, words) => {
    await expect(read(file)).rejects.toMatchObject({ problem, message: expect.stringContaining(words) });
});

test('a file cut off at any point is refused as cut off', async () => {
    for (let length = 1; length < VERSION_1_FILE.trimEnd().length; length++) await expect(read(VERSION_1_FILE.slice(0, length))).rejects.toMatchObject({ problem: 'cut-off' });
});

test('a file over the limit is refused without being read', async () => {
    const readText = jest.fn(async () => VERSION_1_FILE);
    await expect(readBackup({ size: MAX_BACKUP_BYTES + 1, readText })).rejects.toThrow('it is 201 MB, and the limit is 200 MB');
    expect(readText).not.toHaveBeenCalled();
    expect((await readBackup({ size: MAX_BACKUP_BYTES, readText })).messages).toHaveLength(5);
});

test('a file that cannot be read says so', async () => {
    await expect(readBackup({ size: 9, readText: () => Promise.reject(new Error('Gone')) })).rejects.toMatchObject({ problem: 'unreadable' });
});

const DATE = 'a date and time with its zone, like 2030-01-31T09:00:00Z';
const BODY = 'text of 1 to 2,000 characters, none of them broken';
const second = (fields) => ({ messages: [pending({ id: 'first' }), pending(fields)] });

test.each([
    [`Message 2 (id m): “deliverAt” must be ${DATE}.`, second({ deliverAt: '2036-01-01T09:00:00' })],
    [`Message 2 (id m): “deliverAt” must be ${DATE}.`, second({ deliverAt: '2036-02-30T09:00:00.000Z' })],
    [`Message 2 (id m): “deliverAt” must be ${DATE}.`, second({ deliverAt: '9999-12-31T23:00:00-05:00' })],
    [`Message 2 (id m): “deliverAt” must be ${DATE}.`, second({ deliverAt: '2036-01-01T09:00:00+01:99' })],
    ['Message 2 (id m): “body” is missing.', second({ body: undefined })],
    [`Message 2 (id m): “body” must be ${BODY}.`, second({ body: 'x'.repeat(2001) })],
    [`Message 2 (id m): “body” must be ${BODY}.`, second({ body: 'half \ud83d' })],
    [`Message 2 (id m): “body” must be ${BODY}.`, second({ body: ' ' })],
    [`Message 2 (id m): “body” must be ${BODY}.`, second({ body: 'nul \0' })],
    [`Message 2 (id m): “body” must be ${BODY}.`, second({ body: `👩${'a'.repeat(10_000_000)}` })],
    ['Message 2 (id m): “status” must be pending or delivered.', second({ status: 'The secret plan' })],
    ['Message 2: “read” must be true or false.', second({ id: 'The secret plan', read: 1 })],
    ['Message 2: “id” must be text of 1 to 200 characters.', second({ id: '' })],
    ['Message 2 (id m): “threadId” names a thread that is not in the file.', second({ threadId: 'gone' })],
    ['Message 2 (id first): “id” is already used by message 1.', second({ id: 'first', body: 'Other words' })],
    ['Message 1 is not an object with fields.', { messages: [null] }],
    ['Thread 1 (id t): “senderName” must be text of up to 40 characters, none of them broken.', { threads: [thread({ senderName: 'n'.repeat(41) })] }],
    ['Routine 1 (id r): “weekdays” must be a list of days, from 1 (Monday) to 7 (Sunday).', { routines: [routine({ weekdays: [0] })] }],
    ['Routine 1 (id r): “weekdays” must be a list of days, from 1 (Monday) to 7 (Sunday).', { routines: [routine({ weekdays: [] })] }],
    ['Routine 1 (id r): “timeOfDay” must be a 24-hour time, like 09:00.', { routines: [routine({ timeOfDay: '24:00' })] }],
    ['Settings: “theme” must be system, light or dark.', { settings: { theme: 'sepia' } }],
    ['The backup: “messages” is missing.', { messages: undefined }],
    ['The backup: “routines” must be a list.', { routines: {} }],
    ['The backup: “version” must be a whole number from 1.', { version: '1' }]
])('%s (%#)', async (message, fields) => {
    await expect(read(backupOf(fields))).rejects.toMatchObject({ problem: 'bad-record', message });
});

test('a record repeated word for word counts once', async () => {
    const { threads, messages } = await read(backupOf({ threads: [thread(), thread()], messages: [pending(), pending()] }));
    expect([threads.length, messages.length]).toEqual([1, 1]);
});
