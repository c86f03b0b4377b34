import { addYears } from 'date-fns/addYears';
import { roundToNearestHours } from 'date-fns/roundToNearestHours';

import { EVENING, MORNING } from '@/constants/defaults';
import { HOUR_MS } from '@/constants/limits';
import type { TimeOfDay, Timing } from '@/types/entities';
import { exactTiming, isFarEnoughAhead, resolveTiming } from '@/utils/delivery-time';
import { noonAfterDays } from '@/utils/local-time';

/** On the hour, about an hour away. */
export function defaultTiming(now: Date): Timing {
    return exactTiming(roundToNearestHours(now.getTime() + HOUR_MS));
}

/** Those that are still ahead. */
export function quickTimes(now: Date): { label: string; timing: Timing }[] {
    const after = (offset: Partial<Timing>): Timing => ({ ...defaultTiming(now), mode: 'relative', ...offset });
    const onDay = (days: number, time: TimeOfDay): Timing => ({ ...exactTiming(noonAfterDays(now, days)), time });
    return [
        { label: 'In 10 min', timing: after({ minutes: '10' }) },
        { label: 'In 1 hour', timing: after({ hours: '1' }) },
        { label: 'This evening', timing: onDay(0, EVENING) },
        { label: 'Tomorrow morning', timing: onDay(1, MORNING) },
        { label: 'Next week', timing: onDay(7, MORNING) },
        { label: 'In 1 year', timing: exactTiming(addYears(now, 1)) }
    ].filter(({ timing }) => isFarEnoughAhead(resolveTiming(timing, now), now));
}
