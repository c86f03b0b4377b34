import { DEFAULT_SENDER } from '@/constants/defaults';
import { sampleData } from '@/dev/data/sample';
import type { Seed } from '@/dev/phone/types';
import { deliverEverythingDue, type Job } from '@/services/deliveryService';
import type { Core } from '@/services/reconcileService';
import type { Message, Routine } from '@/types/entities';
import { newMessage } from '@/utils/new-message';
import { progressFrom } from '@/utils/routine-progress';

function completeMessages({ messages = [] }: Seed, { now, newId }: Job): Message[] {
    return messages.map((fields) => {
        const due = new Date(fields.deliverAt);
        const deliverAt = due.toISOString();
        const status = fields.status ?? (due <= now ? 'delivered' : 'pending');
        const createdAt = due <= now ? deliverAt : now.toISOString();
        return newMessage({ id: newId(), createdAt, status, deliveredAt: status === 'delivered' ? deliverAt : null, ...fields, deliverAt });
    });
}

function completeRoutines({ routines = [] }: Seed, { now, newId }: Job): Routine[] {
    const createdAt = now.toISOString();
    return routines.map((fields) => {
        const progress = progressFrom(fields, new Date(fields.lastMaterializedAt ?? now));
        return { id: newId(), active: true, notificationIds: [], createdAt, updatedAt: createdAt, rewoundFrom: null, onHoliday: false, ...progress, ...fields };
    });
}

export async function loadSeed(core: Core, seed: Seed): Promise<void> {
    const { threads = [], settings } = seed;
    if (settings?.permissionAsked) await core.scheduler.requestPermission();

    await core.apply(async (job) => {
        await job.store.putThreads(threads.map((fields) => ({ senderName: DEFAULT_SENDER, createdAt: job.now.toISOString(), ...fields })));
        await job.store.putMessages(completeMessages(seed, job));
        await job.store.putRoutines(completeRoutines(seed, job));
        if (settings) await job.store.updateSettings(settings);
        // Alerts are armed next, and none may be for a time that has passed.
        await deliverEverythingDue(job, true);
    });
}

export function loadSample(core: Core): Promise<void> {
    return loadSeed(core, sampleData(core.clock.now()));
}
