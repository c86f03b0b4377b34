import type { Core } from '@/services/reconcileService';
import type { Settings } from '@/types/entities';

/** Waits for every queued write, drafts included, and does no wall-clock work in the old zone. */
export function restartInNewZone(core: Core, findPlace: () => Settings['resume'], restart: () => Promise<void>): Promise<void> {
    return core.enqueue(async (repository) => {
        await repository.transaction((store) => store.updateSettings({ resume: findPlace() }));
        await restart();
    });
}
