import { SNIPPET_LENGTH } from '@/constants/limits';
import { PAGE_SIZE } from '@/constants/metrics';
import type { Instant, Message, WithSender } from '@/types/entities';
import type { MessageCursor, Page, Reader } from '@/types/repository';
import { excerptAround, foldForSearch } from '@/utils/search-text';
import { clipText } from '@/utils/text';

/** What Pending may show of a note. Masked text never leaves this service. */
export interface PendingRow extends Pick<WithSender<Message>, 'id' | 'threadId' | 'senderName' | 'deliverAt' | 'sealed'> {
    body: string | null;
}

export async function listPendingRows(reader: Reader, page: Page): Promise<PendingRow[]> {
    const { hidePendingText } = await reader.getSettings();
    const pending = await reader.listPending(page);
    return pending.map(({ id, threadId, senderName, deliverAt, sealed, body }) => ({ id, threadId, senderName, deliverAt, sealed, body: sealed || hidePendingText ? null : body }));
}

export interface SearchHit {
    id: string;
    threadId: string;
    senderName: string;
    at: Instant;
    excerpt: ReturnType<typeof excerptAround>;
    /** Absent when it was the sender's name that matched. */
    found?: MessageCursor;
}

const WHOLE_THREAD = { before: 'The whole thread', match: '', after: '' };

/** Matching senders, then matching notes, as one paged list. */
export async function search(reader: Reader, text: string, { offset, limit }: Page): Promise<SearchHit[]> {
    const needle = foldForSearch(text);
    if (needle === '') return [];
    const excerptOf = (body: string): SearchHit['excerpt'] => {
        const excerpt = excerptAround(body, text);
        return { ...excerpt, after: clipText(excerpt.after, SNIPPET_LENGTH) };
    };

    const senders = (await reader.listThreads()).flatMap(({ id, senderName, lastDeliveredAt }) =>
        lastDeliveredAt !== null && foldForSearch(senderName).includes(needle) ? [{ id: `thread ${id}`, threadId: id, senderName, at: lastDeliveredAt, excerpt: WHOLE_THREAD }] : []
    );
    const onPage = senders.slice(offset, offset + limit);
    const notes = await reader.searchDelivered(text, { offset: Math.max(0, offset - senders.length), limit: limit - onPage.length });
    return [
        ...onPage,
        ...notes.map((note) => ({ id: note.id, threadId: note.threadId, senderName: note.senderName, at: note.deliverAt, excerpt: excerptOf(note.body), found: cursorOf(note) }))
    ];
}

/** The messages before a place (null is the end of the thread), after one, or both. */
export interface ThreadRange {
    before?: MessageCursor | null;
    after?: MessageCursor;
}

export interface ThreadPage {
    /** Oldest first. */
    messages: Message[];
    older: ThreadRange | null;
    newer: ThreadRange | null;
}

function cursorOf({ deliverAt, createdAt, id }: MessageCursor): MessageCursor {
    return { deliverAt, createdAt, id };
}

const justAfter = (cursor: MessageCursor): MessageCursor => ({ ...cursor, id: `${cursor.id} ` });

/** Where a thread opens: around a found message, or at its end. */
export function openingRange(found: MessageCursor | undefined): ThreadRange {
    return found ? { before: justAfter(found), after: found } : { before: null };
}

export async function readThreadPage(reader: Reader, threadId: string, { before, after }: ThreadRange): Promise<ThreadPage> {
    const older = before === undefined ? [] : await reader.listDelivered(threadId, { direction: 'older', from: before, limit: PAGE_SIZE });
    const newer = after === undefined ? [] : await reader.listDelivered(threadId, { direction: 'newer', from: after, limit: PAGE_SIZE });
    const oldest = before === undefined ? after && justAfter(after) : older[older.length - PAGE_SIZE];
    const newest = newer[PAGE_SIZE - 1];
    return { messages: [...older, ...newer], older: oldest ? { before: cursorOf(oldest) } : null, newer: newest ? { after: cursorOf(newest) } : null };
}
