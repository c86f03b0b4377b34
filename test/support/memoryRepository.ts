import { DEFAULT_SETTINGS } from '@/constants/defaults';
import { SNIPPET_LENGTH } from '@/constants/limits';
import type { Message, MessageForm, Routine, Thread } from '@/types/entities';
import type { MessageCursor, Page, Reader, Repository, Writer } from '@/types/repository';
import { createQueue } from '@/utils/queue';
import { foldForSearch } from '@/utils/search-text';

const emptyState = () => ({
    settings: DEFAULT_SETTINGS,
    draft: null as MessageForm | null,
    threads: [] as Omit<Thread, 'lastDeliveredAt'>[],
    messages: [] as Message[],
    routines: [] as Routine[],
    spentOrigins: [] as string[]
});
type State = ReturnType<typeof emptyState>;

function by<Item>(key: (item: Item) => (string | null)[]) {
    return (first: Item, second: Item) => {
        const [left, right] = [first, second].map((item) => key(item).join('\0'));
        return Number(left > right) - Number(left < right);
    };
}

const oldestFirst = by<MessageCursor>(({ deliverAt, createdAt, id }) => [deliverAt, createdAt, id]);
const pageOf = <Item>(items: Item[], { offset, limit }: Page) => items.slice(offset, offset + limit);
const upsert = <Item extends { id: string }>(items: Item[], item: Item) => [...items.filter(({ id }) => id !== item.id), item];
const withoutSender = <Item>({ senderName, ...item }: Item & { senderName?: string }) => item as Item;

function createReader(state: State): Reader {
    const inOrder = (status: Message['status'], threadId?: string) =>
        state.messages.filter((message) => message.status === status && (threadId === undefined || message.threadId === threadId)).sort(oldestFirst);
    const withSender = <Item extends { threadId: string }>(item: Item) => ({ ...item, senderName: state.threads.find(({ id }) => id === item.threadId).senderName });
    const dated = (thread: State['threads'][number]) => ({ ...thread, lastDeliveredAt: inOrder('delivered', thread.id).at(-1)?.deliverAt ?? null });

    const summaries = () =>
        state.threads
            .map((thread) => {
                const delivered = inOrder('delivered', thread.id);
                const snippet = delivered.length > 0 ? [...delivered.at(-1).body].slice(0, SNIPPET_LENGTH).join('') : null;
                return { ...dated(thread), snippet, unreadCount: delivered.filter(({ read }) => !read).length };
            })
            .sort(by(({ lastDeliveredAt, createdAt, id }) => [lastDeliveredAt ?? createdAt, id]))
            .reverse();

    return {
        getSettings: async () => state.settings,
        getDraft: async () => state.draft,
        getTotals: async () => ({ threads: state.threads.length, unread: inOrder('delivered').filter(({ read }) => !read).length, pending: inOrder('pending').length }),

        getThread: async (id) => state.threads.filter((thread) => thread.id === id).map(dated)[0] ?? null,
        listThreads: async () => summaries(),
        listInbox: async (page) => {
            const received = summaries().filter(({ lastDeliveredAt }) => lastDeliveredAt);
            return pageOf(received, page);
        },

        getMessages: async (ids) => state.messages.filter(({ id }) => ids.includes(id)),
        listMessages: async (afterId, limit) => {
            const rest = state.messages.filter(({ id }) => id > (afterId ?? ''));
            return rest.sort(by(({ id }) => [id])).slice(0, limit);
        },
        listPending: async (page) => pageOf(inOrder('pending'), page).map(withSender),
        summarizePending: async (threadId) => {
            const pending = inOrder('pending', threadId);
            return { count: pending.length, latest: pending.at(-1)?.deliverAt ?? null };
        },
        listDelivered: async (threadId, { direction, from, limit }) => {
            const side = direction === 'older' ? -1 : 1;
            const beyond = inOrder('delivered', threadId).filter((message) => !from || oldestFirst(message, from) === side);
            return direction === 'older' ? beyond.slice(-limit) : beyond.slice(0, limit);
        },
        findLatestOccurrence: async (threadId, routineId, until) =>
            inOrder('delivered', threadId).findLast((message) => message.routineId === routineId && message.deliverAt <= until) ?? null,
        searchDelivered: async (text, page) => {
            const found = inOrder('delivered').filter(({ body }) => foldForSearch(body).includes(foldForSearch(text)));
            return pageOf(found.reverse(), page).map(withSender);
        },

        listRoutines: async () => state.routines.map(withSender).sort(by(({ timeOfDay, createdAt, id }) => [timeOfDay, createdAt, id]))
    };
}

/** Replaces the state's fields and never changes one in place, so a shallow copy of the state is a transaction. */
function createWriter(state: State): Writer {
    const requireThread = ({ threadId }: { threadId: string }) => {
        if (!state.threads.some(({ id }) => id === threadId)) throw new Error('No such thread');
    };
    const carrierOf = (key: string | null) => state.messages.find(({ originKey }) => key !== null && originKey === key);

    const putMessage = (message: Message) => {
        requireThread(message);
        if ((carrierOf(message.originKey) ?? message).id !== message.id) throw new Error('Another message has this origin');
        state.messages = upsert(state.messages, withoutSender(message));
    };
    const changeMessages = (matches: (message: Message) => boolean, changes: (message: Message) => Partial<Message>) => {
        const count = state.messages.filter(matches).length;
        state.messages = state.messages.map((message) => (matches(message) ? { ...message, ...changes(message) } : message));
        return count;
    };
    const removeMessages = (matches: (message: Message) => boolean) => {
        state.spentOrigins = [...state.spentOrigins, ...state.messages.filter(matches).flatMap(({ originKey }) => originKey ?? [])];
        state.messages = state.messages.filter((message) => !matches(message));
    };
    const deleteThread = async (id: string) => {
        if (state.routines.some(({ threadId }) => threadId === id)) throw new Error('A routine uses this thread');
        removeMessages(({ threadId }) => threadId === id);
        state.threads = state.threads.filter((thread) => thread.id !== id);
    };

    return {
        ...createReader(state),
        updateSettings: async (changes) => void (state.settings = { ...state.settings, ...changes }),
        setDraft: async (draft) => void (state.draft = draft),

        putThreads: async (threads) => threads.forEach(({ id, senderName, createdAt }) => (state.threads = upsert(state.threads, { id, senderName, createdAt }))),
        deleteThread,
        deleteThreadIfUnused: async (id) => {
            if (![...state.messages, ...state.routines].some(({ threadId }) => threadId === id)) await deleteThread(id);
        },

        putMessages: async (messages) => messages.forEach(putMessage),
        addMessagesOnce: async (messages) => {
            const before = state.messages.length;
            for (const message of messages) if (!carrierOf(message.originKey) && !state.spentOrigins.includes(message.originKey)) putMessage(message);
            return state.messages.length - before;
        },
        deliverDue: async (now) =>
            changeMessages(
                ({ status, deliverAt }) => status === 'pending' && deliverAt <= now,
                ({ deliverAt }) => ({ status: 'delivered', deliveredAt: deliverAt, read: false, notificationId: null })
            ),
        markThreadRead: async (id) =>
            void changeMessages(
                ({ status, threadId }) => status === 'delivered' && threadId === id,
                () => ({ read: true })
            ),
        deleteMessage: async (id) => removeMessages((message) => message.id === id),
        deleteDelivered: async (id, until) => removeMessages(({ status, threadId, deliverAt }) => status === 'delivered' && threadId === id && deliverAt <= (until ?? deliverAt)),
        setNotificationIds: async (hints) => void (state.messages = state.messages.map((message) => ({ ...message, notificationId: hints[message.id] ?? null }))),

        putRoutines: async (routines) => {
            routines.forEach(requireThread);
            for (const routine of routines) state.routines = upsert(state.routines, withoutSender(routine));
        },
        deleteRoutine: async (id) => void (state.routines = state.routines.filter((routine) => routine.id !== id))
    };
}

export function createMemoryRepository(): Repository {
    const queue = createQueue();
    let state = emptyState();
    return {
        read: (work) => queue(() => work(createReader(state))),
        transaction: (work) =>
            queue(async () => {
                const next = { ...state };
                const result = await work(createWriter(next));
                state = next;
                return result;
            }),
        wipe: () => queue(async () => void (state = emptyState()))
    };
}
