import { BACKUP_BATCH } from '@/constants/backup';
import type { Message } from '@/types/entities';
import type { Reader } from '@/types/repository';
import { yieldToScreen } from '@/utils/backup-pause';

/** Visits every stored message without holding them all. */
export async function forEachMessagePage(reader: Reader, visit: (page: Message[]) => void): Promise<void> {
    let page = await reader.listMessages(null, BACKUP_BATCH);
    for (let last = page[BACKUP_BATCH - 1]; last; last = page[BACKUP_BATCH - 1]) {
        const full = page;
        // SQLite has its own thread, so it reads the next page while this one is handled. The pause lets that query get under way.
        [page] = await Promise.all([reader.listMessages(last.id, BACKUP_BATCH), yieldToScreen().then(() => visit(full))]);
    }
    if (page.length > 0) visit(page);
}
