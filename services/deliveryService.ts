import type { Message, Routine } from '@/types/entities';
import type { Writer } from '@/types/repository';
import { newMessage } from '@/utils/new-message';
import type { Occurrence } from '@/utils/routine-occurrences';
import { occurrenceKey, settleRoutine } from '@/utils/routine-progress';

/** One turn in the queue: a transaction, and a single reading of the clock. */
export interface Job {
    store: Writer;
    now: Date;
    newId(): string;
}

function occurrenceMessage(id: string, routine: Routine, { date, at }: Occurrence): Message {
    const moment = at.toISOString();
    return newMessage({
        id,
        threadId: routine.threadId,
        body: routine.body,
        status: 'delivered',
        deliverAt: moment,
        deliveredAt: moment,
        createdAt: moment,
        routineId: routine.id,
        originKey: occurrenceKey(routine.id, date, routine.timeOfDay)
    });
}

async function deliverRoutines({ store, now, newId }: Job): Promise<boolean> {
    const moved: Routine[] = [];
    const messages: Message[] = [];
    for (const stored of await store.listRoutines()) {
        const { routine, owed } = settleRoutine(stored, now);
        if (routine !== stored) moved.push(routine);
        messages.push(...owed.map((occurrence) => occurrenceMessage(newId(), routine, occurrence)));
    }
    if (moved.length === 0) return false;

    await store.addMessagesOnce(messages);
    await store.putRoutines(moved);
    return true;
}

/** Says whether anything was written. */
export async function deliverEverythingDue(job: Job, withRoutines: boolean): Promise<boolean> {
    const oneOffs = await job.store.deliverDue(job.now.toISOString());
    const routines = withRoutines && (await deliverRoutines(job));
    return oneOffs > 0 || routines;
}
