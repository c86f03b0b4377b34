import { DEFAULT_SETTINGS } from '@/constants/defaults';
import { SNIPPET_LENGTH } from '@/constants/limits';
import type { SqlConnection, SqlValue } from '@/lib/sqlite/connection';
import { IN_LIST, MESSAGES, ROUTINES, selectObjects, THREADS } from '@/lib/sqlite/tables';
import type { Message, MessageForm, Settings } from '@/types/entities';
import type { Reader } from '@/types/repository';
import { foldForSearch } from '@/utils/search-text';

const OLDEST_FIRST = 'ORDER BY deliverAt, messages.createdAt, messages.id';
const NEWEST_FIRST = 'ORDER BY deliverAt DESC, messages.createdAt DESC, messages.id DESC';

// With no statistics SQLite prefers the thread index, which would visit every read message too.
const UNREAD = `messages INDEXED BY messages_unread WHERE status = 'delivered' AND read = 0`;

const THREAD = `${THREADS.fields}, 'lastDeliveredAt', lastDeliveredAt`;
const THREAD_SUMMARY = `${THREAD},
    'snippet', (SELECT substr(body, 1, ${SNIPPET_LENGTH}) FROM messages WHERE threadId = threads.id AND status = 'delivered' ${NEWEST_FIRST} LIMIT 1),
    'unreadCount', (SELECT count(*) FROM ${UNREAD} AND threadId = threads.id)`;
const SENDER = `'senderName', (SELECT senderName FROM threads WHERE threads.id = threadId)`;
const TOTALS = `'threads', (SELECT count(*) FROM threads), 'unread', (SELECT count(*) FROM ${UNREAD}), 'pending', (SELECT count(*) FROM messages WHERE status = 'pending')`;

export function createReader(db: SqlConnection): Reader {
    const all = <Row>(fields: string, rest: string, ...params: SqlValue[]): Promise<Row[]> => selectObjects(db, fields, rest, params);
    const first = async <Row>(fields: string, rest: string, ...params: SqlValue[]): Promise<Row | null> => (await all<Row>(fields, rest, ...params))[0] ?? null;
    const only = async <Row>(fields: string, rest: string, ...params: SqlValue[]): Promise<Row> => {
        const row = await first<Row>(fields, rest, ...params);
        if (!row) throw new Error('The database lacks a row that it always has');
        return row;
    };

    return {
        getSettings: async () => ({ ...DEFAULT_SETTINGS, ...(await only<{ choices: Partial<Settings> }>(`'choices', json(choices)`, 'FROM settings')).choices }),
        getDraft: async () => (await only<{ draft: MessageForm | null }>(`'draft', json(draft)`, 'FROM settings')).draft,
        getTotals: () => only(TOTALS, ''),

        getThread: (id) => first(THREAD, 'FROM threads WHERE id = ?', id),
        listThreads: () => all(THREAD_SUMMARY, 'FROM threads ORDER BY coalesce(lastDeliveredAt, createdAt) DESC, id DESC'),
        listInbox: ({ limit, offset }) =>
            all(THREAD_SUMMARY, 'FROM threads WHERE lastDeliveredAt IS NOT NULL ORDER BY lastDeliveredAt DESC, id DESC LIMIT ? OFFSET ?', limit, offset),

        getMessages: (ids) => all(MESSAGES.fields, `FROM messages WHERE id ${IN_LIST}`, JSON.stringify(ids)),
        listMessages: (afterId, limit) =>
            all(MESSAGES.fields, 'FROM messages WHERE rowid > coalesce((SELECT rowid FROM messages WHERE id = ?), 0) ORDER BY rowid LIMIT ?', afterId, limit),
        listPending: ({ limit, offset }) => all(`${MESSAGES.fields}, ${SENDER}`, `FROM messages WHERE status = 'pending' ${OLDEST_FIRST} LIMIT ? OFFSET ?`, limit, offset),
        summarizePending: (threadId) => only(`'count', count(*), 'latest', max(deliverAt)`, `FROM messages WHERE threadId = ? AND status = 'pending'`, threadId),

        listDelivered: async (threadId, { direction, from, limit }) => {
            const older = direction === 'older';
            const beyondCursor = from ? `AND (deliverAt, createdAt, id) ${older ? '<' : '>'} (?, ?, ?)` : '';
            const cursor = from ? [from.deliverAt, from.createdAt, from.id] : [];
            const rest = `FROM messages WHERE threadId = ? AND status = 'delivered' ${beyondCursor} ${older ? NEWEST_FIRST : OLDEST_FIRST} LIMIT ?`;
            const messages = await all<Message>(MESSAGES.fields, rest, threadId, ...cursor, limit);
            return older ? messages.reverse() : messages;
        },
        findLatestOccurrence: (threadId, routineId, until) =>
            first(
                MESSAGES.fields,
                `FROM messages WHERE threadId = ? AND status = 'delivered' AND routineId = ? AND deliverAt <= ? ${NEWEST_FIRST} LIMIT 1`,
                threadId,
                routineId,
                until
            ),
        searchDelivered: (text, { limit, offset }) => {
            const rest = `FROM messages INDEXED BY messages_search WHERE status = 'delivered' AND instr(searchText, ?) ORDER BY deliverAt DESC LIMIT ? OFFSET ?`;
            return all(`${MESSAGES.fields}, ${SENDER}`, rest, foldForSearch(text), limit, offset);
        },

        listRoutines: () => all(`${ROUTINES.fields}, ${SENDER}`, 'FROM routines ORDER BY timeOfDay, createdAt, id')
    };
}
