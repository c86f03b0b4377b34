import { inTransaction, type SqlConnection } from '@/lib/sqlite/connection';
import { migrate, MIGRATIONS } from '@/lib/sqlite/migrations';
import { createWriter } from '@/lib/sqlite/writer';
import { type Repository, StorageError } from '@/types/repository';
import { createQueue, ignore } from '@/utils/queue';

// secure_delete zeroes a deleted row. A copy left behind when a row moved between pages goes only with the page, so only a wipe is sure to leave nothing.
// The cache, in KiB, is sized to hold the search index of 100,000 notes.
// Large pages, which a new database takes on, mean far fewer reads and writes for a backup or a search.
const CONNECTION_SETUP = 'PRAGMA page_size = 32768; PRAGMA temp_store = MEMORY; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; PRAGMA cache_size = -32768;';

async function recreateTables(db: SqlConnection): Promise<void> {
    await inTransaction(db, async () => {
        // Newest first, so no table outlives one that it refers to.
        const tables = await db.getAllAsync<{ name: string }>(`SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite%' ORDER BY rowid DESC`, []);
        await db.execAsync(tables.map(({ name }) => `DROP TABLE "${name}";`).join(''));
        await migrate(db, 0);
    });
    // The text is already zeroed. This only gives the space back.
    await db.execAsync('VACUUM').catch(ignore);
}

/** Brings the database up to date, all or nothing. One from a newer version is left untouched. */
export async function createSqlRepository(db: SqlConnection): Promise<Repository> {
    await db.execAsync(CONNECTION_SETUP);
    const [row] = await db.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
    const version = row?.user_version ?? 0;
    if (version > MIGRATIONS.length) throw new StorageError('newer-version');
    if (version < MIGRATIONS.length) await inTransaction(db, () => migrate(db, version));

    const queue = createQueue();
    const store = createWriter(db);
    return {
        read: (work) => queue(() => work(store)),
        transaction: (work) => queue(() => inTransaction(db, () => work(store))),
        wipe: () => queue(() => recreateTables(db))
    };
}
