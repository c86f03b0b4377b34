import { createSqlRepository } from '@/lib/sqlite/repository';
import { messageForm } from '@/test/support/forms';
import { aDelivered, aPending, aRoutine, aThread, june } from '@/test/support/records';
import { openSqlJs } from '@/test/support/sqlite';
import type { Writer } from '@/types/repository';

// In lower case, so that the copy kept for search is the same bytes.
const SECRET = 'xyzzy';
const LONGER_THAN_A_PAGE = `${SECRET} `.repeat(1500);

async function openFile() {
    const db = await openSqlJs();
    return { ...(await createSqlRepository(db)), holds: (text: string) => Buffer.from(db.export()).includes(text) };
}

type Write = (store: Writer) => Promise<unknown>;

describe.each([
    ['short', SECRET],
    ['long', LONGER_THAN_A_PAGE]
])('%s text leaves no trace in the file', (_, body) => {
    test.each<[string, Write, Write]>([
        ['its note is deleted', (store) => store.putMessages([aDelivered('1', 2, { body })]), (store) => store.deleteMessage('1')],
        ['its note is reworded', (store) => store.putMessages([aPending('1', 2, { body })]), (store) => store.putMessages([aPending('1', 2)])],
        ['received notes are deleted', (store) => store.putMessages([aDelivered('1', 2, { body })]), (store) => store.deleteDelivered('a')],
        ['its thread is deleted', (store) => store.putMessages([aDelivered('1', 2, { body }), aPending('2', 9, { body })]), (store) => store.deleteThread('a')],
        ['its routine is deleted', (store) => store.putRoutines([aRoutine('r', { body })]), (store) => store.deleteRoutine('r')],
        ['its draft is discarded', (store) => store.setDraft(messageForm({ body })), (store) => store.setDraft(null)]
    ])('once %s', async (_, write, erase) => {
        const file = await openFile();
        await file.transaction((store) => store.putThreads([aThread('a')]));
        await file.transaction(write);
        expect(file.holds(SECRET)).toBe(true);
        await file.transaction(erase);
        expect(file.holds(SECRET)).toBe(false);
    });
});

test('a wipe leaves no trace of notes, names, routines or the draft, even where rows have moved between pages', async () => {
    const file = await openFile();
    await file.transaction(async (store) => {
        await store.putThreads([aThread('a', SECRET)]);
        await store.putRoutines([aRoutine('r', { body: LONGER_THAN_A_PAGE })]);
        await store.setDraft(messageForm({ body: SECRET }));
        for (let index = 0; index < 600; index++) {
            await store.putMessages([aPending(`m${index}`, (index * 37) % 200, { body: `${SECRET} `.repeat(1 + ((index * 13) % 60)) })]);
            await store.deliverDue(june(index / 3));
        }
    });
    expect(file.holds(SECRET)).toBe(true);
    await file.wipe();
    expect(file.holds(SECRET)).toBe(false);
});
