import { openDatabaseAsync } from 'expo-sqlite';

import { createSqlRepository } from '@/lib/sqlite/repository';
import { type Repository, StorageError } from '@/types/repository';

export async function openRepository(): Promise<Repository> {
    try {
        return await createSqlRepository(await openDatabaseAsync('morrowpost.db'));
    } catch (cause) {
        throw cause instanceof StorageError ? cause : new StorageError('unreadable', { cause });
    }
}
