import type { Alert } from '@/types/scheduler';
import { nextFiring } from '@/utils/routine-occurrences';

const SECOND_MS = 1000;

/** iOS drops milliseconds, and would ring before the note is due. */
export function toWholeSecond(moment: Date): number {
    return Math.ceil(moment.getTime() / SECOND_MS) * SECOND_MS;
}

/** iOS repeats the wall-clock fields of the start. A 02:30 that the spring gap moved to 03:30 would stay there, so the next one stands in. */
export function startOutsideGap({ fireAt, repeat }: Alert): Date {
    const start = new Date(fireAt);
    if (!repeat || (start.getHours() === repeat.hour && start.getMinutes() === repeat.minute)) return start;
    return nextFiring(repeat, start);
}
