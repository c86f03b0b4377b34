import { casual, GB, type ParsedResult } from 'chrono-node/en';

import { MORNING } from '@/constants/defaults';
import type { Timing } from '@/types/entities';
import { exactTiming, isFarEnoughAhead, resolveTiming } from '@/utils/delivery-time';

const PART_OF_DAY = /morning|noon|evening|night/i;

function toTiming({ start, text }: ParsedResult): Timing {
    const timing = exactTiming(start.date());
    return start.isCertain('hour') || PART_OF_DAY.test(text) ? timing : { ...timing, time: MORNING };
}

/** The first moment named in the text that is still ahead. A day with no time means the morning. */
export function findTimeInText(text: string, now: Date, dayBeforeMonth: boolean): Timing | null {
    const found = (dayBeforeMonth ? GB : casual).parse(text, now, { forwardDate: true });
    return found.map(toTiming).find((timing) => isFarEnoughAhead(resolveTiming(timing, now), now)) ?? null;
}
