import { BACKUP_APP, BACKUP_VERSION, MAX_BACKUP_BYTES } from '@/constants/backup';
import { forEachMessagePage } from '@/services/backupPageService';
import type { Core } from '@/services/reconcileService';
import { changeSettings } from '@/services/settingsService';
import type { BackupFiles, Preferences } from '@/types/backup';
import type { Instant } from '@/types/entities';
import type { Reader } from '@/types/repository';
import { toLocalDate } from '@/utils/local-time';
import { ignore } from '@/utils/queue';

const toJson = (value: unknown): string => JSON.stringify(value, null, 2);

/** An object's lines, without its braces. */
const membersOf = (object: object): string => toJson(object).slice('{\n'.length, -'\n}'.length);

/** A list's lines, indented to sit under a top-level key, without its brackets. */
const itemsOf = (items: object[]): string => toJson([items]).slice('[\n  [\n'.length, -'\n  ]\n]'.length);

/** The same text as one `JSON.stringify`, in parts, so that years of notes are never one object or one string. */
async function writeParts(reader: Reader, exportedAt: Instant, onProgress: (notes: number) => void): Promise<string[]> {
    const threads = (await reader.listThreads()).map(({ snippet, unreadCount, ...thread }) => thread);
    const routines = (await reader.listRoutines()).map(({ senderName, notificationIds, ...routine }) => routine);
    const { theme, hidePendingText, tutorialSeen } = await reader.getSettings();
    const settings: Preferences = { theme, hidePendingText, tutorialSeen };

    const parts = [`{\n${membersOf({ app: BACKUP_APP, version: BACKUP_VERSION, exportedAt, threads })},\n  "messages": [`];
    let notes = 0;
    await forEachMessagePage(reader, (page) => {
        parts.push(`${notes > 0 ? ',' : ''}\n${itemsOf(page.map((message) => ({ ...message, notificationId: undefined })))}`);
        onProgress((notes += page.length));
    });
    parts.push(`${notes > 0 ? '\n  ' : ''}],\n${membersOf({ routines, settings })}\n}\n`);
    return parts;
}

function exceedsLimit(parts: string[]): boolean {
    const total = (size: (part: string) => number): number => parts.reduce((sum, part) => sum + size(part), 0);
    // A UTF-16 unit takes three bytes at most, so most files need no measuring.
    return total((part) => part.length * 3) > MAX_BACKUP_BYTES && total((part) => new TextEncoder().encode(part).length) > MAX_BACKUP_BYTES;
}

/** A file that is too large to import is still handed over, since it is the only copy there is. */
export async function exportBackup(core: Core, files: Pick<BackupFiles, 'share'>, onProgress: (notes: number) => void = ignore): Promise<{ tooLargeToImport: boolean }> {
    const now = core.clock.now();
    // One turn of the database, so no write lands between two pages.
    const parts = await core.read((reader) => writeParts(reader, now.toISOString(), onProgress));
    await files.share(`${BACKUP_APP}-backup-${toLocalDate(now)}.json`, parts);
    // The file is out by now, so this may not make it look as if it failed.
    await changeSettings(core, { lastBackupAt: now.toISOString() }).catch(ignore);
    return { tooLargeToImport: exceedsLimit(parts) };
}
