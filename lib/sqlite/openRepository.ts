import { openDatabaseAsync } from 'expo-sqlite';

import { createSqlRepository } from '@/lib/sqlite/repository';
import { type Repository, StorageError } from '@/types/repository';

export const DATABASE_NAME = 'morrowpost.db';

export async function openRepository(): Promise<Repository> {
    try {
        return await createSqlRepository(await openDatabaseAsync(DATABASE_NAME));
    } catch (cause) {
        throw cause instanceof StorageError ? cause : new StorageError('unreadable', { cause });
    }
}
