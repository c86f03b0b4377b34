import type { Job } from '@/services/deliveryService';
import type { Core, Outcome } from '@/services/reconcileService';
import type { Instant } from '@/types/entities';
import { ignore } from '@/utils/queue';

export async function startThread({ store, now, newId }: Job, senderName: string): Promise<string> {
    const id = newId();
    await store.putThreads([{ id, senderName, createdAt: now.toISOString() }]);
    return id;
}

async function applyAndClearTray(core: Core, threadId: string, change: (job: Job) => Promise<void>): Promise<Outcome> {
    const outcome = await core.apply(change);
    await core.scheduler.dismissThread(threadId).catch(ignore);
    return outcome;
}

export function markThreadRead(core: Core, threadId: string): Promise<Outcome> {
    return applyAndClearTray(core, threadId, ({ store }) => store.markThreadRead(threadId));
}

export function markThreadUnread(core: Core, threadId: string): Promise<Outcome> {
    return core.apply(async ({ store }) => {
        const newest = await store.listDelivered(threadId, { direction: 'older', from: null, limit: 1 });
        await store.putMessages(newest.map((message) => ({ ...message, read: false })));
    });
}

/** Takes the pending notes too. Its routines carry on together in a fresh thread with the same name. */
export function deleteThread(core: Core, threadId: string): Promise<Outcome> {
    return applyAndClearTray(core, threadId, async (job) => {
        const routines = (await job.store.listRoutines()).filter((routine) => routine.threadId === threadId);
        if (routines[0]) {
            const freshId = await startThread(job, routines[0].senderName);
            await job.store.putRoutines(routines.map((routine) => ({ ...routine, threadId: freshId })));
        }
        await job.store.deleteThread(threadId);
    });
}

/** `seenUntil` spares a note that was still pending when the user was asked. */
export function deleteReceived(core: Core, threadId: string, seenUntil?: Instant | null): Promise<Outcome> {
    return applyAndClearTray(core, threadId, async ({ store }) => {
        await store.deleteDelivered(threadId, seenUntil);
        await store.deleteThreadIfUnused(threadId);
    });
}
