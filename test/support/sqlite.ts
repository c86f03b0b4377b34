import { readFileSync } from 'node:fs';
import initSqlJs from 'sql.js/dist/sql-wasm.js';

import type { SqlConnection, SqlValue } from '@/lib/sqlite/connection';

export interface TestDatabase extends SqlConnection {
    /** The bytes of the database file. */
    export(): Uint8Array;
    close(): void;
}

let engine;

/** Real SQLite, in memory: empty, or a copy of the given file. */
export async function openSqlJs(bytes?: Uint8Array): Promise<TestDatabase> {
    engine ??= initSqlJs({ wasmBinary: readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm')) });
    const db = new (await engine).Database(bytes && Uint8Array.from(bytes));
    const prepared = new Map();

    const query = (sql: string, params: SqlValue[] = []) => {
        if (!prepared.has(sql)) prepared.set(sql, db.prepare(sql));
        const statement = prepared.get(sql);
        try {
            statement.bind(params);
            const rows = [];
            while (statement.step()) rows.push(statement.getAsObject());
            return rows;
        } finally {
            statement.reset();
            // These do their work as they are prepared, so a kept one would give the old answer.
            if (/^(PRAGMA|EXPLAIN)/.test(sql) && prepared.delete(sql)) statement.free();
        }
    };

    return {
        execAsync: async (sql) => void db.run(sql),
        runAsync: async (sql, params) => {
            query(sql, params);
            return { changes: db.getRowsModified() };
        },
        getAllAsync: async (sql, params) => query(sql, params),
        export: () => db.export(),
        close: () => db.close()
    };
}

/** The same connection, with a hook before each statement. A hook that throws fails the statement. */
export function watchStatements(db: SqlConnection, before: (sql: string, params: SqlValue[]) => unknown): SqlConnection {
    const watched =
        (method: keyof SqlConnection) =>
        async (sql: string, params: SqlValue[] = []) => {
            before(sql, params);
            return db[method](sql, params);
        };
    return { execAsync: watched('execAsync'), runAsync: watched('runAsync'), getAllAsync: watched('getAllAsync') } as SqlConnection;
}
