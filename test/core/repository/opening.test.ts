import { openDatabaseAsync } from 'expo-sqlite';
import { readFileSync } from 'node:fs';

import { DEFAULT_SETTINGS } from '@/constants/defaults';
import { MIGRATIONS } from '@/lib/sqlite/migrations';
import { openRepository } from '@/lib/sqlite/openRepository';
import { createSqlRepository } from '@/lib/sqlite/repository';
import { createHarness } from '@/test/support/harness';
import { EVERYTHING } from '@/test/support/records';
import { openSqlJs, watchStatements } from '@/test/support/sqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const VERSIONS = MIGRATIONS.map((_, index) => index + 1);
const TABLES = ['threads', 'messages', 'routines', 'spent_origins', 'settings'];

async function loadDump(version: number) {
    const db = await openSqlJs();
    if (version > 0) await db.execAsync(readFileSync(`${__dirname}/../../fixtures/database-v${version}.sql`, 'utf8'));
    return db;
}

function open(db) {
    openDatabaseAsync.mockResolvedValue(db);
    return openRepository();
}

const bytesOf = (db) => Buffer.from(db.export()).toString('base64');
const rowsOf = (db) => Promise.all(TABLES.map((table) => db.getAllAsync(`SELECT * FROM ${table}`, [])));
const schemaOf = async (db) => (await db.getAllAsync('SELECT sql FROM sqlite_master WHERE sql IS NOT NULL ORDER BY name', [])).map(({ sql }) => sql.replace(/\s+/g, ' '));

describe.each(VERSIONS)('a database written at version %i', (version) => {
    test('keeps every value, and ends with the schema of a new install', async () => {
        const [db, fresh] = [await loadDump(version), await loadDump(0)];
        const before = await rowsOf(db);
        await open(db);
        await open(fresh);
        expect(before.every((rows) => rows.length > 0)).toBe(true);
        expect(await rowsOf(db)).toMatchObject(before);
        expect(await schemaOf(db)).toEqual(await schemaOf(fresh));
        expect(await db.getAllAsync('PRAGMA user_version', [])).toEqual([{ user_version: MIGRATIONS.length }]);
        expect(await db.getAllAsync('PRAGMA integrity_check', [])).toEqual([{ integrity_check: 'ok' }]);
    });

    test('shows its threads and settings, and is searchable', async () => {
        const repository = await open(await loadDump(version));
        await repository.read(async (reader) => {
            expect((await reader.listInbox(EVERYTHING)).map(({ senderName, unreadCount }) => `${senderName} ${unreadCount}`)).toEqual(['Monday Me 🌱 1', 'Your Past 2', 'Вечер 0']);
            expect(await reader.getSettings()).toMatchObject({ theme: 'dark', hidePendingText: true, tutorialSeen: true });
            expect(Object.keys(await reader.getSettings())).toEqual(expect.arrayContaining(Object.keys(DEFAULT_SETTINGS)));
            expect(await reader.searchDelivered('cafe', EVERYTHING)).toMatchObject([{ body: 'Meet Zoë at the Café Müller', sealed: false }]);
            expect(await reader.searchDelivered('привет', EVERYTHING)).toMatchObject([{ body: 'Привет из прошлого' }]);
        });
    });

    test('goes on delivering its notes and routines', async () => {
        const { core, scheduler } = await createHarness({ zone: 'Europe/Berlin', bytes: (await loadDump(version)).export() });
        await core.reconcile({ launched: true });
        await scheduler.advanceTo('2026-06-02T12:00');
        expect(scheduler.rung.map(({ body }) => body)).toEqual(['Stand up and stretch', '007']);
        expect(await core.read((reader) => reader.getTotals())).toMatchObject({ unread: 5 });
    });
});

test.each([
    [1, { sealed: 0, onHoliday: 0, draft: undefined }],
    [2, { sealed: 1, onHoliday: 1, draft: 'Half a thought' }]
])('version %i opens with just the seals, holidays and draft that it held', async (version, expected) => {
    const repository = await open(await loadDump(version));
    const found = await repository.read(async (reader) => ({
        sealed: (await reader.listPending(EVERYTHING)).filter(({ sealed }) => sealed).length,
        onHoliday: (await reader.listRoutines()).filter(({ onHoliday }) => onHoliday).length,
        draft: (await reader.getDraft())?.body
    }));
    expect(found).toEqual(expected);
});

function failingAt(db, position: number) {
    return watchStatements(db, () => {
        if (position-- === 0) throw new Error('disk I/O error');
    });
}

test.each(VERSIONS.map((version) => version - 1))('an upgrade from version %i that fails at any statement changes nothing, and works next time', async (version) => {
    let statements = 0;
    await open(watchStatements(await loadDump(version), () => statements++));
    expect(statements).toBeGreaterThan(5);

    for (let position = 0; position < statements; position++) {
        const db = await loadDump(version);
        const before = bytesOf(db);
        await expect(open(failingAt(db, position))).rejects.toMatchObject({ problem: 'unreadable' });
        expect(await schemaOf(db)).toEqual(await schemaOf(await loadDump(version)));
        // An empty database has no bytes of its own yet.
        if (version > 0) expect(bytesOf(db)).toBe(before);
        await expect(open(db)).resolves.toBeDefined();
    }
});

test('a wipe that fails midway leaves everything', async () => {
    const db = await loadDump(MIGRATIONS.length);
    const before = await rowsOf(db);
    const repository = await createSqlRepository(
        watchStatements(db, (sql) => {
            if (sql.includes('CREATE TABLE')) throw new Error('disk I/O error');
        })
    );
    await expect(repository.wipe()).rejects.toThrow('disk I/O error');
    expect(await rowsOf(db)).toEqual(before);
});

test('opening an up-to-date database writes nothing', async () => {
    const db = await loadDump(MIGRATIONS.length);
    const before = bytesOf(db);
    await open(db);
    expect(bytesOf(db)).toBe(before);
});

test('a database from a newer version is refused, and left byte for byte', async () => {
    const db = await loadDump(MIGRATIONS.length);
    await db.execAsync(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
    const before = bytesOf(db);
    await expect(open(db)).rejects.toMatchObject({ problem: 'newer-version' });
    expect(bytesOf(db)).toBe(before);
});

test.each([
    ['is not a database', (file: Uint8Array) => file.fill(65)],
    ['is cut short', (file: Uint8Array) => file.slice(0, file.length / 2)],
    ['has lost its list of tables', (file: Uint8Array) => file.fill(255, 100, 4096)]
])('a file that %s is refused before any statement that could write to it', async (_, damage) => {
    // sql.js will not export a damaged file, so the statements stand in for its bytes.
    const statements: string[] = [];
    const db = await openSqlJs(damage((await loadDump(MIGRATIONS.length)).export()));
    await expect(open(watchStatements(db, (sql) => statements.push(...sql.split(';'))))).rejects.toMatchObject({ problem: 'unreadable' });
    expect(statements.filter((sql) => !/^\s*(PRAGMA (user_version|(page_size|temp_store|foreign_keys|secure_delete|cache_size) = \S+))?$/.test(sql))).toEqual([]);
});
