import type { Core, Outcome } from '@/services/reconcileService';
import type { BackupFiles } from '@/types/backup';
import type { Settings } from '@/types/entities';
import { ignore } from '@/utils/queue';

export function changeSettings(core: Core, changes: Partial<Settings>): Promise<Outcome> {
    return core.apply(({ store }) => store.updateSettings(changes));
}

/** Outside the queue, which must not wait on a system dialog. The reconcile that follows reads the answer. */
export async function askForPermission(core: Core): Promise<Outcome> {
    await core.scheduler.requestPermission().catch(ignore);
    return changeSettings(core, { permissionAsked: true });
}

/** Follows a save, so the note is safe whatever happens while the system asks. */
export async function askAfterFirstSave<Result>(core: Core, saved: Outcome<Result>): Promise<Outcome<Result>> {
    try {
        const { permissionAsked } = await core.read((reader) => reader.getSettings());
        return permissionAsked ? saved : { ...saved, alertFailed: (await askForPermission(core)).alertFailed };
    } catch {
        return saved;
    }
}

export async function deleteAllData(core: Core, files: Pick<BackupFiles, 'removeCopies'>): Promise<void> {
    await core.enqueue(async (repository) => {
        await files.removeCopies();
        // First, so that a wipe that fails leaves every alert armed.
        await repository.wipe();
        await core.scheduler.cancelAll().catch(ignore);
    });
    // Tells the screens, and cancels whatever was missed.
    await changeSettings(core, {}).catch(ignore);
}
