import { DAY_MS } from '@/constants/limits';
import type { Instant, LocalDate, Routine, RoutineRule } from '@/types/entities';
import { firstOccurrence } from '@/utils/routine-occurrences';
import { laterOf } from '@/utils/routine-progress';

/** No two zones are further apart than this. */
const ZONE_SPREAD_MS = 2 * DAY_MS;

/** The first date owed after a moment. A claimed date stands if it is right in some zone; any other would silence or replay the routine. */
export function owedDateAfter(rule: RoutineRule, moment: Instant, claimed?: LocalDate | null): LocalDate {
    const shiftedBy = (milliseconds: number): LocalDate => firstOccurrence(rule, new Date(Date.parse(moment) + milliseconds)).date;
    return claimed && claimed >= shiftedBy(-ZONE_SPREAD_MS) && claimed <= shiftedBy(ZONE_SPREAD_MS) ? claimed : shiftedBy(0);
}

const isSameRule = (first: RoutineRule, second: RoutineRule): boolean => first.timeOfDay === second.timeOfDay && first.weekdays.join() === second.weekdays.join();

/** The later edit, with the further progress, so that nothing is backfilled twice. With nothing to change it is `stored` itself. */
export function mergeRoutine(stored: Routine, incoming: Routine): Routine {
    const [winner, loser] = incoming.updatedAt > stored.updatedAt ? [incoming, stored] : [stored, incoming];
    // Progress ahead of this phone's clock has been noted already, and taking it again would only be undone again.
    if (winner === stored && stored.rewoundFrom !== null && incoming.lastMaterializedAt <= stored.rewoundFrom) return stored;

    const lastMaterializedAt = laterOf(winner.lastMaterializedAt, loser.lastMaterializedAt);
    const loserIsAhead = lastMaterializedAt !== winner.lastMaterializedAt;
    // The date owed under one schedule says nothing about another.
    const loserOwes = isSameRule(winner, loser) ? loser.nextOwedDate : loserIsAhead ? owedDateAfter(winner, lastMaterializedAt) : '';
    if (!loserIsAhead && loserOwes <= winner.nextOwedDate) return winner;

    const rewoundFrom = winner.rewoundFrom !== null && winner.rewoundFrom > lastMaterializedAt ? winner.rewoundFrom : null;
    return { ...winner, lastMaterializedAt, nextOwedDate: laterOf(winner.nextOwedDate, loserOwes), rewoundFrom };
}
