import { createSqlRepository } from '@/lib/sqlite/repository';
import { describeReading } from '@/test/core/repository/reading';
import { describeWriting } from '@/test/core/repository/writing';
import { createMemoryRepository } from '@/test/support/memoryRepository';
import { aThread } from '@/test/support/records';
import { openSqlJs } from '@/test/support/sqlite';
import type { Repository, Writer } from '@/types/repository';

describe.each([
    ['in memory', async () => createMemoryRepository()],
    ['on SQLite', async () => createSqlRepository(await openSqlJs())]
])('the repository %s', (_, open) => {
    let repository: Repository;

    beforeEach(async () => {
        repository = await open();
        await repository.transaction((writer) => writer.putThreads([aThread('a'), aThread('b')]));
    });

    // Each call is a transaction of its own.
    const call =
        (method) =>
        (...args) =>
            repository.transaction((writer) => writer[method](...args));
    const store = new Proxy({} as Writer, { get: (_, method) => call(method) });

    describeReading(store);
    describeWriting(store, () => repository);
});
