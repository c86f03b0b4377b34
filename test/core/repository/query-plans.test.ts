import { createSqlRepository } from '@/lib/sqlite/repository';
import { aDelivered, aPending, aThread, june } from '@/test/support/records';
import { openSqlJs, watchStatements } from '@/test/support/sqlite';
import type { Writer } from '@/types/repository';

const PAGE = { offset: 0, limit: 30 };
const NOTE = aDelivered('1', 2, { originKey: 'k' });

/** The steps of SQLite's plan for every statement that the work runs. */
async function planOf(work: (store: Writer) => Promise<unknown>): Promise<string[]> {
    const db = await openSqlJs();
    const statements = [];
    const repository = await createSqlRepository(watchStatements(db, (sql, params) => statements.push({ sql, params })));
    await repository.transaction(async (store) => {
        await store.putThreads([aThread('a')]);
        await store.putMessages([NOTE, aPending('2', 3)]);
        statements.length = 0;
        await work(store);
    });
    const plans = await Promise.all(statements.map(({ sql, params }) => db.getAllAsync<{ detail: string }>(`EXPLAIN QUERY PLAN ${sql}`, params)));
    return plans.flat().map(({ detail }) => detail);
}

// These indexes hold only the rows that are asked for, so walking one is no scan of the table.
const PARTIAL_INDEX = /INDEX messages_(pending|unread|armed|search)\b/;
const BY_ID = 'sqlite_autoindex_messages_1';

test.each<[keyof Writer, unknown[], string[]]>([
    ['getTotals', [], ['messages_unread', 'messages_pending']],
    ['listInbox', [PAGE], ['threads_inbox', 'messages_in_thread', 'messages_unread']],
    ['getMessages', [['1']], [BY_ID]],
    ['listMessages', ['1', 30], [BY_ID, '(rowid>?)']],
    ['listPending', [PAGE], ['messages_pending']],
    ['summarizePending', ['a'], ['messages_in_thread']],
    ['listDelivered', ['a', { direction: 'older', from: null, limit: 30 }], ['messages_in_thread']],
    ['listDelivered', ['a', { direction: 'older', from: NOTE, limit: 30 }], ['messages_in_thread', '(deliverAt,createdAt,id)<']],
    ['listDelivered', ['a', { direction: 'newer', from: NOTE, limit: 30 }], ['messages_in_thread', '(deliverAt,createdAt,id)>']],
    ['findLatestOccurrence', ['a', 'r', june(9)], ['messages_in_thread']],
    ['searchDelivered', ['note', PAGE], ['messages_search']],
    ['putMessages', [[NOTE]], [BY_ID, 'messages_in_thread']],
    ['addMessagesOnce', [[aDelivered('3', 2, { originKey: 'l' })]], ['spent_origins USING PRIMARY KEY', 'messages_in_thread']],
    ['deliverDue', [june(9)], ['messages_pending', 'messages_in_thread']],
    ['markThreadRead', ['a'], ['messages_unread']],
    ['setNotificationIds', [{ 2: 'n' }], ['messages_armed', BY_ID]],
    ['deleteMessage', ['1'], [BY_ID, 'messages_in_thread']],
    ['deleteDelivered', ['a'], ['messages_in_thread']],
    ['deleteThread', ['a'], ['messages_in_thread']],
    ['deleteThreadIfUnused', ['a'], ['messages_in_thread']]
])('%s (case %#) reads through its own indexes, and neither scans nor sorts the messages', async (method, args, expected) => {
    const plan = await planOf((store) => store[method](...args));
    for (const index of expected) expect(plan).toContainEqual(expect.stringContaining(index));

    const onMessages = plan.filter((step) => /^(SCAN|SEARCH) messages\b/.test(step));
    expect(onMessages.filter((step) => !expected.some((index) => step.includes(index)))).toEqual([]);
    expect(onMessages.filter((step) => step.startsWith('SCAN') && !PARTIAL_INDEX.test(step))).toEqual([]);
    expect(plan.filter((step) => step.includes('TEMP B-TREE'))).toEqual([]);
});
