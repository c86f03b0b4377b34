import { addMilliseconds } from 'date-fns/addMilliseconds';

import { DAY_MS, HOUR_MS, MAX_OFFSET, MIN_LEAD_MS, MINUTE_MS } from '@/constants/limits';
import type { Timing } from '@/types/entities';
import type { ResendDelay } from '@/types/scheduler';
import { atLocalTime, noonAfterDays, toLocalDate, toTimeOfDay } from '@/utils/local-time';

export type OffsetUnit = keyof typeof MAX_OFFSET;

export const OFFSET_UNITS = ['days', 'hours', 'minutes'] as const;
const UNIT_MS = { days: DAY_MS, hours: HOUR_MS, minutes: MINUTE_MS };

/** Blank is 0. Anything but a whole number in range is NaN. */
export function readOffset(typed: string, unit: OffsetUnit): number {
    // Arabic, Persian and full-width number pads have digits of their own.
    const text = typed.replace(/[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g, (digit) => String(digit.charCodeAt(0) % 16));
    return /^\s*\d*\s*$/.test(text) && Number(text) <= MAX_OFFSET[unit] ? Number(text) : NaN;
}

export function offsetMs(timing: Timing): number {
    return OFFSET_UNITS.reduce((total, unit) => total + readOffset(timing[unit], unit) * UNIT_MS[unit], 0);
}

export function exactTiming(moment: Date): Timing {
    return { mode: 'exact', date: toLocalDate(moment), time: toTimeOfDay(moment), days: '', hours: '', minutes: '' };
}

export function isSameTiming(first: Timing, second: Timing): boolean {
    if (first.mode !== second.mode) return false;
    return first.mode === 'exact' ? first.date === second.date && first.time === second.time : offsetMs(first) === offsetMs(second);
}

/** An invalid date while the fields are. */
export function resolveTiming(timing: Timing, now: Date): Date {
    return timing.mode === 'exact' ? atLocalTime(timing.date, timing.time) : addMilliseconds(now, offsetMs(timing));
}

export function isFarEnoughAhead(moment: Date, now: Date): boolean {
    return moment.getTime() - now.getTime() >= MIN_LEAD_MS;
}

/** "Tomorrow" is this time tomorrow, on the wall clock. */
export function resendMoment(delay: ResendDelay, now: Date): Date {
    return delay === 'hour' ? addMilliseconds(now, HOUR_MS) : atLocalTime(toLocalDate(noonAfterDays(now, 1)), toTimeOfDay(now));
}
