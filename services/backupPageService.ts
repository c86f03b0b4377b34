import { BACKUP_BATCH } from '@/constants/backup';
import type { Message } from '@/types/entities';
import type { Reader } from '@/types/repository';

/** Visits every stored message without holding them all. The screen gets its turn while each page is read. */
export async function forEachMessagePage(reader: Reader, visit: (page: Message[]) => void): Promise<void> {
    for (let afterId: string | null = null; ;) {
        const page: Message[] = await reader.listMessages(afterId, BACKUP_BATCH);
        const last = page[page.length - 1];
        if (!last) return;
        visit(page);
        afterId = last.id;
    }
}
