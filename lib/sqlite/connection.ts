import { ignore } from '@/utils/queue';

export type SqlValue = string | number | null;

/** The part of expo-sqlite's database that the repository uses. */
export interface SqlConnection {
    execAsync(sql: string): Promise<void>;
    runAsync(sql: string, params: SqlValue[]): Promise<{ changes: number }>;
    getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
}

/** Takes in every statement on the connection, so callers must take turns. */
export async function inTransaction<Result>(db: SqlConnection, work: () => Promise<Result>): Promise<Result> {
    try {
        await db.execAsync('BEGIN');
        const result = await work();
        await db.execAsync('COMMIT');
        return result;
    } catch (error) {
        // SQLite rolls back by itself on a full disk, and then refuses to do it again.
        await db.execAsync('ROLLBACK').catch(ignore);
        throw error;
    }
}
