import { File, Paths } from 'expo-file-system';

import { DATABASE_NAME } from '@/lib/sqlite/openRepository';

/** Looks in expo-sqlite's default folder. */
export function hasDatabase(): boolean {
    return new File(Paths.document, 'SQLite', DATABASE_NAME).exists;
}
