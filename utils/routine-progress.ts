import { MAX_BACKFILL } from '@/constants/limits';
import type { LocalDate, Routine, RoutineRule, TimeOfDay } from '@/types/entities';
import { firstOccurrence, type Occurrence, walkOccurrences } from '@/utils/routine-occurrences';

/** Instants and local dates both sort as text. */
export const laterOf = (first: string, second: string): string => (first > second ? first : second);

/** The time is part of the key, so a routine moved to later today fires again today. */
export function occurrenceKey(routineId: string, date: LocalDate, time: TimeOfDay): string {
    return `${routineId}@${date}T${time}`;
}

/** Progress that owes nothing up to `now`. */
export function progressFrom(rule: RoutineRule, now: Date): Pick<Routine, 'lastMaterializedAt' | 'nextOwedDate'> {
    return { lastMaterializedAt: now.toISOString(), nextOwedDate: firstOccurrence(rule, now).date };
}

/** A new schedule, or the end of a pause, starts from now. What was owed before must already be written. */
export function reviseRoutine(routine: Routine, changes: Partial<Routine>, now: Date): Routine {
    const revised = { ...routine, ...changes, updatedAt: now.toISOString() };
    if (revised.active) revised.onHoliday = false;

    const retimed = revised.timeOfDay !== routine.timeOfDay;
    const resumed = revised.active && !routine.active;
    if (!retimed && !resumed && revised.weekdays.join() === routine.weekdays.join()) return revised;
    return { ...revised, ...progressFrom(revised, now) };
}

function followClock(routine: Routine, now: Date): Routine {
    const { lastMaterializedAt, rewoundFrom } = routine;
    if (now.toISOString() < lastMaterializedAt) return { ...routine, ...progressFrom(routine, now), rewoundFrom: laterOf(lastMaterializedAt, rewoundFrom ?? '') };
    if (rewoundFrom === null || now.toISOString() < rewoundFrom) return routine;
    // The clock is back where it was, and the time it crossed to get here was settled before.
    return { ...routine, nextOwedDate: laterOf(routine.nextOwedDate, firstOccurrence(routine, new Date(rewoundFrom)).date), lastMaterializedAt: rewoundFrom, rewoundFrom: null };
}

/** The newest occurrences owed at `now`, and the routine once they are written. With nothing to record it is the same object. */
export function settleRoutine(stored: Routine, now: Date): { routine: Routine; owed: Occurrence[] } {
    const routine = followClock(stored, now);
    const owed: Occurrence[] = [];
    if (!routine.active) return { routine, owed };

    for (const occurrence of walkOccurrences(routine, now, -1)) {
        if (occurrence.date < routine.nextOwedDate || owed.length === MAX_BACKFILL) break;
        if (occurrence.at <= now) owed.unshift(occurrence);
    }
    return { routine: owed.length > 0 ? { ...routine, ...progressFrom(routine, now) } : routine, owed };
}
