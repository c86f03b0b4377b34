import type { Job } from '@/services/deliveryService';
import type { Core, Outcome } from '@/services/reconcileService';
import type { Message } from '@/types/entities';
import type { Reader } from '@/types/repository';
import type { AlertData, AlertRef, ResendDelay } from '@/types/scheduler';
import { resendMoment } from '@/utils/delivery-time';
import { newMessage } from '@/utils/new-message';

export async function findMessage(reader: Reader, id: string): Promise<Message | null> {
    return (await reader.getMessages([id]))[0] ?? null;
}

/** The stored note that an alert stands for. A routine's alerts are all alike, so theirs is the latest occurrence. */
export async function findAlertedNote(reader: Reader, { threadId, messageId, routineId }: AlertData, now: Date): Promise<Message | null> {
    if (messageId) return findMessage(reader, messageId);
    return threadId && routineId ? reader.findLatestOccurrence(threadId, routineId, now.toISOString()) : null;
}

export function deleteMessage(core: Core, id: string): Promise<Outcome> {
    return core.apply(async ({ store }) => {
        const message = await findMessage(store, id);
        if (!message) return;
        await store.deleteMessage(id);
        await store.deleteThreadIfUnused(message.threadId);
    });
}

function copyForLater({ now, newId }: Job, { threadId, body, sealed, status }: Message, delay: ResendDelay): Message {
    // After travel iOS can ring before the note is due, and its copy must not break the seal.
    return newMessage({ id: newId(), threadId, body, sealed: sealed && status === 'pending', deliverAt: resendMoment(delay, now).toISOString(), createdAt: now.toISOString() });
}

/** The result is null if the note has gone. */
export function sendAgain(core: Core, messageId: string, delay: ResendDelay): Promise<Outcome<Message | null>> {
    return core.apply(async (job) => {
        const source = await findMessage(job.store, messageId);
        const copy = source && copyForLater(job, source, delay);
        if (copy) await job.store.putMessages([copy]);
        return copy;
    });
}

/** Makes one note however often the system repeats the event. */
export function sendAgainFromAlert(core: Core, alert: AlertRef, delay: ResendDelay): Promise<Outcome> {
    const copyOnce = async (job: Job): Promise<void> => {
        const source = await findAlertedNote(job.store, alert.data, job.now);
        if (source) await job.store.addMessagesOnce([{ ...copyForLater(job, source, delay), originKey: `${source.id}>${alert.id}>${delay}` }]);
    };
    return core.apply(copyOnce, { settledRoutines: alert.data.routineId !== undefined });
}
