import type { Core } from '@/services/reconcileService';

/** Waits for every queued write, drafts included, and does no wall-clock work in the old zone. */
export function restartInNewZone(core: Core, findOpenThread: () => string | null, restart: () => Promise<void>): Promise<void> {
    return core.enqueue(async (repository) => {
        await repository.transaction((store) => store.updateSettings({ resume: { threadId: findOpenThread() } }));
        await restart();
    });
}
