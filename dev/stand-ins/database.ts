import { usePhoneState } from '@/dev/phone/state';
import { openRepository } from '@/lib/sqlite/openRepository';
import { type Repository, StorageError } from '@/types/repository';
import { ignore } from '@/utils/queue';
import { sleep } from '@/utils/sleep';

const LOCK_NAME = 'morrowpost-database';
// Counted, not timed, so that neither a slow start nor a test's clock can use up the wait.
const LOCK_ATTEMPTS = 15;
const LOCK_PAUSE_MS = 100;
const RELOADED_KEY = 'morrowpost-reloaded-for-files';
const CREATED_KEY = 'morrowpost-database-created';
// Chromium gives the busy worker of a closed page two seconds to stop.
const WORKER_EXIT_MS = 2500;

let holdsLock = false;

const untilPageCloses = (): Promise<never> => new Promise(ignore);

function tryLock(): Promise<boolean> {
    return new Promise((resolve, reject) => {
        navigator.locks
            .request(LOCK_NAME, { ifAvailable: true }, async (lock) => {
                resolve(lock !== null);
                if (lock) await untilPageCloses();
            })
            .catch(reject);
    });
}

/** One tab at a time can have SQLite's files, and expo-sqlite's worker never recovers from finding them taken. So ask first. */
export async function claimDatabase(): Promise<void> {
    for (let attempt = 0; attempt < LOCK_ATTEMPTS; attempt++) {
        holdsLock ||= await tryLock();
        if (holdsLock) return;
        // After a reload, the old page may hold on for a moment.
        await sleep(LOCK_PAUSE_MS);
    }
    throw new StorageError('in-use');
}

/** The last page's worker can outlive its lock. Only a new page gets a new worker, so wait it out and reload, once. */
async function recoverFromTakenFiles(error: unknown): Promise<never> {
    const filesTaken = error instanceof StorageError && String(error.cause).includes('NoModificationAllowedError');
    if (!filesTaken) throw error;
    if (sessionStorage.getItem(RELOADED_KEY)) throw new StorageError('in-use', { cause: error });
    sessionStorage.setItem(RELOADED_KEY, 'yes');
    await sleep(WORKER_EXIT_MS);
    location.reload();
    return untilPageCloses();
}

async function unlessFailing<Result>(write: () => Promise<Result>): Promise<Result> {
    if (usePhoneState.getState().failing.writes) throw new Error('Writes are set to fail');
    return write();
}

/** A page cannot look for a file without waiting. */
export const hasDatabase = (): boolean => localStorage.getItem(CREATED_KEY) !== null;

/** The real repository, with writes that can be made to fail. */
export async function openDatabase(): Promise<Repository> {
    const repository = await openRepository().catch(recoverFromTakenFiles);
    sessionStorage.removeItem(RELOADED_KEY);
    localStorage.setItem(CREATED_KEY, 'yes');
    return {
        ...repository,
        transaction: (work) => unlessFailing(() => repository.transaction(work)),
        wipe: () => unlessFailing(() => repository.wipe())
    };
}
