import assert from 'node:assert/strict';

import type { Model, Note, Thread } from '@/test/simulation/model';
import type { TestDatabase } from '@/test/support/sqlite';

const milliseconds = (column: string) => `CAST(round(unixepoch(${column}, 'subsec') * 1000) AS INTEGER)`;

// Its own SQL, so that a fault in the app's reads cannot hide one in its writes.
const CONTENTS = `SELECT json_array(
    json((SELECT json_group_array(json_array(id, threadId, concat_ws('|', ${milliseconds('deliverAt')}, status, deliveredAt IS deliverAt, read, sealed, coalesce(routineId, '-'), body))) FROM messages)),
    json((SELECT json_group_array(json_array(id, threadId, concat_ws('|', weekdays, substr(timeOfDay, 1, 2) * 60 + substr(timeOfDay, 4), active, onHoliday, body))) FROM routines)),
    json((SELECT json_group_array(concat_ws('|', id, senderName, coalesce(${milliseconds('lastDeliveredAt')}, 0))) FROM threads)),
    (SELECT draft ->> 'body' FROM settings)
) AS contents`;

type Row = [id: string, threadId: string, fields: string];

const bit = (flag?: boolean) => (flag ? 1 : 0);

const fieldsOf = ({ at, delivered, read, sealed, routineId, body }: Note) =>
    `${at}|${delivered ? 'delivered|1' : 'pending|0'}|${bit(read)}|${bit(sealed)}|${routineId ?? '-'}|${body}`;

/** Pairs every expected record with a row of its own, and leaves no row over. */
function matchRows<Item extends { id?: string; thread: Thread }>(kind: string, expected: Item[], describe: (item: Item) => string, rows: Row[]) {
    const unclaimed = new Map(rows.map((row) => [row[0], row]));
    for (const item of [...expected.filter(({ id }) => id), ...expected.filter(({ id }) => !id)]) {
        const wanted = describe(item);
        const row = item.id ? unclaimed.get(item.id) : rows.find(([id, threadId, fields]) => fields === wanted && threadId === item.thread.id && unclaimed.has(id));
        if (!row) assert.fail(`A ${kind} is missing: ${wanted}`);
        item.id = row[0];
        item.thread.id ??= row[1];
        if (row[1] !== item.thread.id || row[2] !== wanted) assert.fail(`A ${kind} is ${row.join(' ')}, and should be ${item.thread.id} ${wanted}`);
        unclaimed.delete(item.id);
    }
    for (const row of unclaimed.values()) assert.fail(`A ${kind} should not be there: ${row.join(' ')}`);
}

/** Every due note is delivered exactly once, none early, and nothing else has changed. */
export async function checkDatabase(db: TestDatabase, model: Model) {
    const [{ contents }] = await db.getAllAsync<{ contents: string }>(CONTENTS, []);
    const [messages, routines, threads, draft] = JSON.parse(contents);

    matchRows('routine', model.routines, ({ weekdays, minute, active, onHoliday, body }) => `[${weekdays}]|${minute}|${bit(active)}|${bit(onHoliday)}|${body}`, routines);
    matchRows('note', model.notes, fieldsOf, messages);

    const newest = new Map(model.threads.map((thread) => [thread, 0]));
    for (const { thread, delivered, at } of model.notes) if (delivered && at > newest.get(thread)) newest.set(thread, at);
    const expectedThreads = Array.from(newest, ([{ id, name }, at]) => `${id}|${name}|${at}`);
    assert.equal(threads.sort().join('\n'), expectedThreads.sort().join('\n'));
    assert.equal(draft, model.draft);
}
