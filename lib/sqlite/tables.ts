import type { SqlConnection, SqlValue } from '@/lib/sqlite/connection';
import type { Message, Routine, Thread } from '@/types/entities';

// Rows cross between JavaScript and SQLite as JSON: one value a row instead of one a column, and any number of rows in one bound parameter.

type ColumnKind = 'text' | 'boolean' | 'json';

export interface Table {
    name: string;
    columns: string[];
    /** The arguments of a `json_object` that makes the entity. */
    fields: string;
}

function defineTable<Entity>(name: string, kinds: Record<keyof Entity, ColumnKind>): Table {
    const fields = Object.entries<ColumnKind>(kinds).map(([column, kind]) => {
        const value = `${name}.${column}`;
        return `'${column}', ${{ text: value, boolean: `json(iif(${value}, 'true', 'false'))`, json: `json(${value})` }[kind]}`;
    });
    return { name, columns: Object.keys(kinds), fields: fields.join(', ') };
}

export const THREADS = defineTable<Omit<Thread, 'lastDeliveredAt'>>('threads', { id: 'text', senderName: 'text', createdAt: 'text' });

export const MESSAGES = defineTable<Message>('messages', {
    id: 'text',
    threadId: 'text',
    body: 'text',
    deliverAt: 'text',
    status: 'text',
    deliveredAt: 'text',
    read: 'boolean',
    notificationId: 'text',
    routineId: 'text',
    createdAt: 'text',
    updatedAt: 'text',
    sealed: 'boolean',
    originKey: 'text'
});

export const ROUTINES = defineTable<Routine>('routines', {
    id: 'text',
    threadId: 'text',
    body: 'text',
    weekdays: 'json',
    timeOfDay: 'text',
    active: 'boolean',
    notificationIds: 'json',
    lastMaterializedAt: 'text',
    createdAt: 'text',
    updatedAt: 'text',
    nextOwedDate: 'text',
    rewoundFrom: 'text',
    onHoliday: 'boolean'
});

/** Matches the values of a bound JSON array. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

export async function selectObjects<Row>(db: SqlConnection, fields: string, rest: string, params: SqlValue[] = []): Promise<Row[]> {
    const rows = await db.getAllAsync<{ object: string }>(`SELECT json_object(${fields}) AS object ${rest}`, params);
    return rows.map(({ object }) => JSON.parse(object) as Row);
}

const ROWS_PER_STATEMENT = 2000;
// The OFFSET keeps SQLite from flattening the subquery, which would print and parse each row again for every column.
const BOUND_ROWS = '(SELECT jsonb(value) AS value FROM json_each(?) LIMIT -1 OFFSET 0)';

/** `rest` starts with the WHERE clause, in which `value` is the row. Counts the rows written. */
export async function insertObjects(db: SqlConnection, { name, columns }: Table, rows: readonly object[], rest: string): Promise<number> {
    const sql = `INSERT INTO ${name} (${columns.join(', ')}) SELECT ${columns.map((column) => `value ->> '${column}'`).join(', ')} FROM ${BOUND_ROWS} ${rest}`;
    let written = 0;
    for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
        written += (await db.runAsync(sql, [JSON.stringify(rows.slice(start, start + ROWS_PER_STATEMENT))])).changes;
    }
    return written;
}

/** Updates in place. `INSERT OR REPLACE` would delete the row first, and a thread's messages with it. */
export async function upsertObjects(db: SqlConnection, table: Table, rows: readonly object[]): Promise<void> {
    const assignments = table.columns.filter((column) => column !== 'id').map((column) => `${column} = excluded.${column}`);
    await insertObjects(db, table, rows, `WHERE true ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`);
}
