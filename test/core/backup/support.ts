import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { readBackup } from '@/services/backupReadService';
import { exportBackup } from '@/services/exportService';
import { importBackup } from '@/services/importService';
import type { Harness } from '@/test/support/harness';

export const VERSION_1_FILE = readFileSync(join(__dirname, '../../fixtures/backup-v1.json'), 'utf8');

export const pickedFile = (text: string) => ({ size: Buffer.byteLength(text), readText: async () => text });

export const read = (file: string | object) => readBackup(pickedFile(typeof file === 'string' ? file : JSON.stringify(file)));

export const importInto = async (phone: Harness, file: string | object) => importBackup(phone.core, await read(file));

/** The file's text, after a trip through its bytes. */
export async function exportFrom(phone: Harness) {
    let text = '';
    await exportBackup(phone.core, { share: async (_name, parts) => void (text = Buffer.concat(parts.map((part) => Buffer.from(part))).toString()) });
    return text;
}

/** Every row of every table. */
export async function rowsOf({ db }: Harness) {
    const tables = await db.getAllAsync<{ name: string }>(`SELECT name FROM sqlite_master WHERE type = 'table'`, []);
    return Object.fromEntries(await Promise.all(tables.map(async ({ name }) => [name, await db.getAllAsync(`SELECT * FROM ${name} ORDER BY 1`, [])])));
}

export const messagesOf = async (phone: Harness) =>
    (await phone.core.read((reader) => reader.listMessages(null, 1e6))).sort((first, second) => first.deliverAt.localeCompare(second.deliverAt));
export const routinesOf = (phone: Harness) => phone.core.read((reader) => reader.listRoutines());
export const threadsOf = (phone: Harness) => phone.core.read((reader) => reader.listThreads());
export const settingsOf = (phone: Harness) => phone.core.read((reader) => reader.getSettings());

// Records with the basic fields and no optional one. The phones in these tests start at 08:00 UTC on Monday 1 June 2026.

export const EARLIER = '2026-05-01T10:00:00.000Z';
export const LATER = '2026-05-20T10:00:00.000Z';

export const thread = (fields = {}) => ({ id: 't', senderName: 'Past Me', createdAt: EARLIER, lastDeliveredAt: null, ...fields });

export const pending = (fields = {}) => ({
    id: 'm',
    threadId: 't',
    body: 'The secret plan',
    deliverAt: '2036-01-01T09:00:00.000Z',
    status: 'pending',
    deliveredAt: null,
    read: false,
    routineId: null,
    createdAt: EARLIER,
    updatedAt: EARLIER,
    ...fields
});

export const delivered = (at: string, fields = {}) => pending({ status: 'delivered', deliverAt: at, deliveredAt: at, read: true, ...fields });

export const occurrence = (at: string, fields = {}) => delivered(at, { id: `o-${at}`, routineId: 'r', body: 'Stretch', ...fields });

export const routine = (fields = {}) => ({
    id: 'r',
    threadId: 't',
    body: 'Stretch',
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    timeOfDay: '09:00',
    active: true,
    lastMaterializedAt: '2026-05-31T09:00:00.000Z',
    createdAt: EARLIER,
    ...fields
});

export const backupOf = (fields = {}) => ({ app: 'morrowpost', version: 1, exportedAt: LATER, threads: [thread()], messages: [], routines: [], settings: {}, ...fields });
