import type { SqlConnection, SqlValue } from '@/lib/sqlite/connection';
import { createReader } from '@/lib/sqlite/reader';
import { IN_LIST, insertObjects, MESSAGES, ROUTINES, THREADS, upsertObjects } from '@/lib/sqlite/tables';
import type { Message } from '@/types/entities';
import type { Writer } from '@/types/repository';
import { foldForSearch } from '@/utils/search-text';

type InThread = Pick<Message, 'threadId'>;

const SEARCHABLE_MESSAGES = { ...MESSAGES, columns: [...MESSAGES.columns, 'searchText'] };
const searchable = (messages: readonly Message[]): object[] => messages.map((message) => ({ ...message, searchText: foldForSearch(message.body) }));

export function createWriter(db: SqlConnection): Writer {
    const reader = createReader(db);

    const run = async (sql: string, ...params: SqlValue[]): Promise<void> => {
        await db.runAsync(sql, params);
    };

    const redateThreads = async (touched: readonly InThread[]): Promise<void> => {
        if (touched.length === 0) return;
        const newest = `SELECT max(deliverAt) FROM messages WHERE threadId = threads.id AND status = 'delivered'`;
        await run(`UPDATE threads SET lastDeliveredAt = (${newest}) WHERE id ${IN_LIST}`, JSON.stringify([...new Set(touched.map(({ threadId }) => threadId))]));
    };

    const threadsWhere = (condition: string, param: SqlValue): Promise<InThread[]> => db.getAllAsync(`SELECT threadId FROM messages WHERE ${condition}`, [param]);

    return {
        ...reader,

        updateSettings: async (changes) => run('UPDATE settings SET choices = ?', JSON.stringify({ ...(await reader.getSettings()), ...changes })),
        setDraft: (draft) => run('UPDATE settings SET draft = ?', JSON.stringify(draft)),

        putThreads: (threads) => upsertObjects(db, THREADS, threads),
        deleteThread: (id) => run('DELETE FROM threads WHERE id = ?', id),
        deleteThreadIfUnused: (id) =>
            run(
                `DELETE FROM threads WHERE id = ?
                    AND NOT EXISTS (SELECT 1 FROM messages WHERE threadId = threads.id)
                    AND NOT EXISTS (SELECT 1 FROM routines WHERE threadId = threads.id)`,
                id
            ),

        putMessages: async (messages) => {
            const before = await threadsWhere(`status = 'delivered' AND id ${IN_LIST}`, JSON.stringify(messages.map(({ id }) => id)));
            await upsertObjects(db, SEARCHABLE_MESSAGES, searchable(messages));
            await redateThreads([...before, ...messages.filter(({ status }) => status === 'delivered')]);
        },
        addMessagesOnce: async (messages) => {
            const unspent = `WHERE NOT EXISTS (SELECT 1 FROM spent_origins WHERE originKey = value ->> 'originKey')`;
            const added = await insertObjects(db, SEARCHABLE_MESSAGES, searchable(messages), `${unspent} ON CONFLICT (originKey) WHERE originKey IS NOT NULL DO NOTHING`);
            await redateThreads(messages);
            return added;
        },
        deliverDue: async (now) => {
            const isDue = `status = 'pending' AND deliverAt <= ?`;
            const due = await threadsWhere(isDue, now);
            if (due.length > 0) await run(`UPDATE messages SET status = 'delivered', deliveredAt = deliverAt, read = 0, notificationId = NULL WHERE ${isDue}`, now);
            await redateThreads(due);
            return due.length;
        },
        markThreadRead: (threadId) => run(`UPDATE messages INDEXED BY messages_unread SET read = 1 WHERE threadId = ? AND status = 'delivered' AND read = 0`, threadId),
        deleteMessage: async (id) => {
            const before = await threadsWhere(`status = 'delivered' AND id = ?`, id);
            await run('DELETE FROM messages WHERE id = ?', id);
            await redateThreads(before);
        },
        deleteDelivered: async (threadId, until = null) => {
            await run(`DELETE FROM messages WHERE threadId = ? AND status = 'delivered' AND deliverAt <= coalesce(?, deliverAt)`, threadId, until);
            await redateThreads([{ threadId }]);
        },
        setNotificationIds: async (byMessageId) => {
            const hints = JSON.stringify(byMessageId);
            await run('UPDATE messages INDEXED BY messages_armed SET notificationId = NULL WHERE notificationId IS NOT NULL AND id NOT IN (SELECT key FROM json_each(?))', hints);
            await run('UPDATE messages SET notificationId = hint.value FROM json_each(?) AS hint WHERE messages.id = hint.key AND notificationId IS NOT hint.value', hints);
        },

        putRoutines: (routines) => upsertObjects(db, ROUTINES, routines),
        deleteRoutine: (id) => run('DELETE FROM routines WHERE id = ?', id)
    };
}
