import { casual, GB, type ParsedResult } from 'chrono-node/en';

import { MORNING } from '@/constants/defaults';
import type { Timing } from '@/types/entities';
import { exactTiming, isFarEnoughAhead, resolveTiming } from '@/utils/delivery-time';

const PART_OF_DAY = /morning|noon|evening|night/i;
/** "At 5" is seldom before dawn. */
const BARE_EARLY_HOUR = /\bat [1-6](:[0-5]\d)?(?![\w-]|[:./]\d|\s*[ap]\.?m\b)/gi;
/** "For 10 minutes" says how long, not when. */
const DURATION = /^for\s/i;

function toTiming({ start, text }: ParsedResult): Timing {
    const timing = exactTiming(start.date());
    return start.isCertain('hour') || PART_OF_DAY.test(text) ? timing : { ...timing, time: MORNING };
}

/** The first moment named in the text that is still ahead. A day with no time means the morning. */
export function findTimeInText(text: string, now: Date, dayBeforeMonth: boolean): Timing | null {
    const clarified = PART_OF_DAY.test(text) ? text : text.replace(BARE_EARLY_HOUR, '$&pm');
    const found = (dayBeforeMonth ? GB : casual).parse(clarified, now, { forwardDate: true }).filter((result) => !DURATION.test(result.text));
    return found.map(toTiming).find((timing) => isFarEnoughAhead(resolveTiming(timing, now), now)) ?? null;
}
