import type { Instant, Message, MessageForm, Routine, Settings, Thread, WithSender } from '@/types/entities';

export interface Page {
    offset: number;
    limit: number;
}

export interface ThreadSummary extends Thread {
    /** The first `SNIPPET_LENGTH` code points of the newest delivered message. */
    snippet: string | null;
    unreadCount: number;
}

export interface Totals {
    threads: number;
    unread: number;
    pending: number;
}

/** A place in a thread. Messages are ordered by `deliverAt`, then `createdAt`, then `id`. */
export type MessageCursor = Pick<Message, 'deliverAt' | 'createdAt' | 'id'>;

interface ThreadSlice {
    direction: 'older' | 'newer';
    /** Left out of the result. Null starts from the thread's far end: the newest message when going older. */
    from: MessageCursor | null;
    limit: number;
}

export interface Reader {
    getSettings(): Promise<Settings>;
    getDraft(): Promise<MessageForm | null>;
    getTotals(): Promise<Totals>;

    getThread(id: string): Promise<Thread | null>;
    /** Every thread, most recently delivered to (or, failing that, created) first. */
    listThreads(): Promise<ThreadSummary[]>;
    /** Threads that hold a delivered message, newest delivery first. */
    listInbox(page: Page): Promise<ThreadSummary[]>;

    /** Those of the ids that exist, in no set order. */
    getMessages(ids: readonly string[]): Promise<Message[]>;
    /** Every message, a page at a time, in whatever order is quickest. `afterId` ended the page before, in this same turn. */
    listMessages(afterId: string | null, limit: number): Promise<Message[]>;
    /** Soonest first. */
    listPending(page: Page): Promise<WithSender<Message>[]>;
    summarizePending(threadId: string): Promise<{ count: number; latest: Instant | null }>;
    /** The delivered messages next to the cursor, oldest first. */
    listDelivered(threadId: string, slice: ThreadSlice): Promise<Message[]>;
    /** The routine's newest delivered message in the thread that is not after `until`. */
    findLatestOccurrence(threadId: string, routineId: string, until: Instant): Promise<Message | null>;
    /** Delivered messages that contain the text once both are folded for search, newest first. */
    searchDelivered(text: string, page: Page): Promise<WithSender<Message>[]>;

    /** By time of day, then age. */
    listRoutines(): Promise<WithSender<Routine>[]>;
}

/** Every write that adds, delivers or removes a message keeps its thread's `lastDeliveredAt` true. */
export interface Writer extends Reader {
    updateSettings(changes: Partial<Settings>): Promise<void>;
    setDraft(draft: MessageForm | null): Promise<void>;

    /** Inserts or updates by id. `lastDeliveredAt` is derived, so it is not taken. */
    putThreads(threads: readonly Omit<Thread, 'lastDeliveredAt'>[]): Promise<void>;
    /** Deletes its messages too. Fails while a routine uses the thread. */
    deleteThread(id: string): Promise<void>;
    deleteThreadIfUnused(id: string): Promise<void>;

    /** Inserts or updates by id. Fails on a missing thread, or an `originKey` that another message carries. */
    putMessages(messages: readonly Message[]): Promise<void>;
    /** Inserts those whose `originKey` no message carries or ever carried, and counts them. */
    addMessagesOnce(messages: readonly Message[]): Promise<number>;
    /** Delivers the pending messages due by `now`, unread and dated at their `deliverAt`, and counts them. */
    deliverDue(now: Instant): Promise<number>;
    markThreadRead(threadId: string): Promise<void>;
    deleteMessage(id: string): Promise<void>;
    /** All of them, or those delivered up to `until`. */
    deleteDelivered(threadId: string, until?: Instant | null): Promise<void>;
    /** Sets these hints, by message id, and clears every other message's. */
    setNotificationIds(byMessageId: Readonly<Record<string, string>>): Promise<void>;

    /** Inserts or updates by id. */
    putRoutines(routines: readonly Routine[]): Promise<void>;
    deleteRoutine(id: string): Promise<void>;
}

/** Calls take turns, so a read never sees half of a transaction. */
export interface Repository {
    read<Result>(work: (reader: Reader) => Promise<Result>): Promise<Result>;
    /** All or nothing. */
    transaction<Result>(work: (writer: Writer) => Promise<Result>): Promise<Result>;
    /** Back to a new install, with no trace of the old text in the file. */
    wipe(): Promise<void>;
}

export type StorageProblem = 'newer-version' | 'in-use' | 'unreadable';

/** The database would not open. It has been left as it was. */
export class StorageError extends Error {
    readonly problem: StorageProblem;

    constructor(problem: StorageProblem, options?: ErrorOptions) {
        super(`The database did not open: ${problem}`, options);
        this.problem = problem;
    }
}
