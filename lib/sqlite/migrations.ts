import type { SqlConnection } from '@/lib/sqlite/connection';
import { selectObjects } from '@/lib/sqlite/tables';
import { foldForSearch } from '@/utils/search-text';

function createTables(db: SqlConnection): Promise<void> {
    return db.execAsync(`
        CREATE TABLE threads (
            id TEXT PRIMARY KEY NOT NULL,
            senderName TEXT NOT NULL,
            createdAt TEXT NOT NULL,
            lastDeliveredAt TEXT
        );
        CREATE INDEX threads_inbox ON threads (lastDeliveredAt, id);

        CREATE TABLE messages (
            id TEXT PRIMARY KEY NOT NULL,
            threadId TEXT NOT NULL REFERENCES threads (id) ON DELETE CASCADE,
            body TEXT NOT NULL,
            deliverAt TEXT NOT NULL,
            status TEXT NOT NULL CHECK (status IN ('pending', 'delivered')),
            deliveredAt TEXT,
            read INTEGER NOT NULL,
            notificationId TEXT,
            routineId TEXT,
            createdAt TEXT NOT NULL,
            updatedAt TEXT NOT NULL,
            originKey TEXT
        );
        CREATE INDEX messages_in_thread ON messages (threadId, status, deliverAt, createdAt, id);
        CREATE INDEX messages_pending ON messages (deliverAt, createdAt, id) WHERE status = 'pending';
        CREATE INDEX messages_unread ON messages (threadId) WHERE status = 'delivered' AND read = 0;
        CREATE INDEX messages_armed ON messages (notificationId) WHERE notificationId IS NOT NULL;
        CREATE UNIQUE INDEX messages_origin ON messages (originKey) WHERE originKey IS NOT NULL;

        -- The keys of deleted messages, so that a clock set back cannot bring them back.
        CREATE TABLE spent_origins (originKey TEXT PRIMARY KEY NOT NULL) WITHOUT ROWID;
        CREATE TRIGGER messages_spend_origin AFTER DELETE ON messages WHEN old.originKey IS NOT NULL BEGIN
            INSERT INTO spent_origins VALUES (old.originKey) ON CONFLICT DO NOTHING;
        END;

        CREATE TABLE routines (
            id TEXT PRIMARY KEY NOT NULL,
            threadId TEXT NOT NULL REFERENCES threads (id),
            body TEXT NOT NULL,
            weekdays TEXT NOT NULL,
            timeOfDay TEXT NOT NULL,
            active INTEGER NOT NULL,
            notificationIds TEXT NOT NULL,
            lastMaterializedAt TEXT NOT NULL,
            createdAt TEXT NOT NULL,
            updatedAt TEXT NOT NULL,
            nextOwedDate TEXT NOT NULL,
            rewoundFrom TEXT
        );
        CREATE INDEX routines_in_thread ON routines (threadId);

        -- A JSON object. A setting that it lacks has its default.
        CREATE TABLE settings (id INTEGER PRIMARY KEY CHECK (id = 1), choices TEXT NOT NULL);
        INSERT INTO settings VALUES (1, '{}');
    `);
}

async function addSealsSearchAndDrafts(db: SqlConnection): Promise<void> {
    await db.execAsync(`
        ALTER TABLE messages ADD COLUMN sealed INTEGER NOT NULL DEFAULT 0;
        ALTER TABLE messages ADD COLUMN searchText TEXT NOT NULL DEFAULT '';
        ALTER TABLE routines ADD COLUMN onHoliday INTEGER NOT NULL DEFAULT 0;
        ALTER TABLE settings ADD COLUMN draft TEXT NOT NULL DEFAULT 'null';
    `);
    const messages = await selectObjects<{ id: string; body: string }>(db, `'id', id, 'body', body`, 'FROM messages');
    const folded = JSON.stringify(messages.map(({ id, body }) => [id, foldForSearch(body)]));
    await db.runAsync('UPDATE messages SET searchText = pair.value ->> 1 FROM json_each(?) AS pair WHERE messages.id = pair.value ->> 0', [folded]);
    // A search reads this index alone, newest first, and stops at a full page.
    await db.execAsync(`CREATE INDEX messages_search ON messages (deliverAt, searchText) WHERE status = 'delivered'`);
}

/** A database's `user_version` is how many of these it has had. Once released, a migration never changes. */
export const MIGRATIONS = [createTables, addSealsSearchAndDrafts];

/** Call inside a transaction. */
export async function migrate(db: SqlConnection, fromVersion: number): Promise<void> {
    for (const migration of MIGRATIONS.slice(fromVersion)) await migration(db);
    await db.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
}
