import { BACKUP_BATCH, BACKUP_VERSION, MAX_BACKUP_BYTES, MEGABYTE } from '@/constants/backup';
import {
    backupMarkSchema,
    backupMessageSchema,
    backupOutlineSchema,
    backupRoutineSchema,
    backupSettingsSchema,
    backupThreadSchema,
    backupVersionSchema,
    type RecordSchema
} from '@/schemas/backupSchema';
import { type Backup, BackupError, type PickedFile } from '@/types/backup';
import { foreignFile, parseBackupJson, unreadableFile } from '@/utils/backup-json';
import { yieldToScreen } from '@/utils/sleep';
import { formatCount } from '@/utils/text';

const fieldOf = (record: unknown, field: string | number): unknown => (record as Record<string, unknown> | null)?.[field];

/** `subject` names the record, and is only worked out for a refusal. */
function readFields<Output>(schema: RecordSchema<Output>, record: unknown, subject: () => string): Output {
    const parsed = schema.safeParse(record);
    if (parsed.success) return parsed.data;

    const field = parsed.error.issues[0]?.path[0];
    if (field === undefined) throw new BackupError('bad-record', `${subject()} is not an object with fields.`);
    const fault = fieldOf(record, field) === undefined ? 'is missing' : `must be ${schema.innerType().shape[field].description}`;
    throw new BackupError('bad-record', `${subject()}: “${field}” ${fault}.`);
}

function nameRecord(kind: string, index: number, record: unknown): string {
    const id = fieldOf(record, 'id');
    // Anything with spaces in it could be a note in the wrong field.
    return `${kind} ${formatCount(index + 1)}${typeof id === 'string' && /^[!-~]{1,64}$/.test(id) ? ` (id ${id})` : ''}`;
}

async function readRecords<Entity extends { id: string; threadId?: string }>(
    kind: string,
    schema: RecordSchema<Entity>,
    records: unknown[],
    threadIds?: ReadonlySet<string | undefined>
): Promise<Entity[]> {
    const byId = new Map<string, Entity>();
    for (let index = 0; index < records.length; index++) {
        if (index > 0 && index % BACKUP_BATCH === 0) await yieldToScreen();
        const subject = (): string => nameRecord(kind, index, records[index]);
        const entity = readFields(schema, records[index], subject);
        if (threadIds && !threadIds.has(entity.threadId)) throw new BackupError('bad-record', `${subject()}: “threadId” names a thread that is not in the file.`);

        // An exact repeat counts once. Choosing between two that differ could lose a note.
        const earlier = byId.get(entity.id);
        if (earlier && JSON.stringify(earlier) !== JSON.stringify(entity)) {
            const position = records.findIndex((record) => fieldOf(record, 'id') === entity.id) + 1;
            throw new BackupError('bad-record', `${subject()}: “id” is already used by ${kind.toLowerCase()} ${formatCount(position)}.`);
        }
        byId.set(entity.id, entity);
    }
    return [...byId.values()];
}

async function readJson(file: PickedFile): Promise<unknown> {
    if (file.size > MAX_BACKUP_BYTES) {
        const size = formatCount(Math.ceil(file.size / MEGABYTE));
        throw new BackupError('too-large', `This file is too large: it is ${size} MB, and the limit is ${MAX_BACKUP_BYTES / MEGABYTE} MB.`);
    }
    return parseBackupJson(await file.readText().catch(() => Promise.reject(unreadableFile())));
}

/** Checks the whole file and touches nothing. Refuses with a `BackupError`. */
export async function readBackup(file: PickedFile): Promise<Backup> {
    const json = await readJson(file);
    if (!backupMarkSchema.safeParse(json).success) throw foreignFile();

    // A newer file may be laid out differently, so its version is read before anything else.
    const version = readFields(backupVersionSchema, json, () => 'The backup');
    if (version > BACKUP_VERSION) throw new BackupError('newer-version', 'This backup was made by a newer version of Morrowpost. Update the app, then import it again.');

    const outline = readFields(backupOutlineSchema, json, () => 'The backup');
    const settings = readFields(backupSettingsSchema, outline.settings, () => 'Settings');
    const threads = await readRecords('Thread', backupThreadSchema, outline.threads);
    const threadIds = new Set(threads.map(({ id }) => id));
    const routines = await readRecords('Routine', backupRoutineSchema, outline.routines, threadIds);
    const messages = await readRecords('Message', backupMessageSchema, outline.messages, threadIds);
    return { exportedAt: outline.exportedAt, threads, messages, routines, settings };
}
