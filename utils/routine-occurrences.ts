import { getISODay } from 'date-fns/getISODay';

import { EVERY_DAY } from '@/constants/defaults';
import type { LocalDate, RoutineRule } from '@/types/entities';
import type { AlertRepeat } from '@/types/scheduler';
import { atLocalTime, noonAfterDays, toLocalDate } from '@/utils/local-time';

export interface Occurrence {
    date: LocalDate;
    at: Date;
}

/** Endless. It starts a day short of `from`, because a gap can push an occurrence over midnight. */
export function* walkOccurrences(rule: RoutineRule, from: Date, step: 1 | -1): Generator<Occurrence, never> {
    if (Number.isNaN(from.getTime()) || !EVERY_DAY.some((weekday) => rule.weekdays.includes(weekday))) throw new RangeError('A routine needs a weekday and a real date');
    let previous = '';
    for (let days = -step; ; days += step) {
        const noon = noonAfterDays(from, days);
        const date = toLocalDate(noon);
        // A date that the zone skipped resolves to its neighbour.
        if (date !== previous && rule.weekdays.includes(getISODay(noon))) yield { date, at: atLocalTime(date, rule.timeOfDay) };
        previous = date;
    }
}

/** The first occurrence strictly after a moment, and not before a date. */
export function firstOccurrence(rule: RoutineRule, after: Date, notBefore: LocalDate = ''): Occurrence {
    const walk = walkOccurrences(rule, after, 1);
    let occurrence = walk.next().value;
    while (occurrence.at <= after || occurrence.date < notBefore) occurrence = walk.next().value;
    return occurrence;
}

export function nextOccurrence(rule: RoutineRule, after: Date, notBefore?: LocalDate): Date {
    return firstOccurrence(rule, after, notBefore).at;
}

export function nextFiring({ weekday, hour, minute }: AlertRepeat, after: Date): Date {
    return nextOccurrence({ weekdays: weekday ? [weekday] : EVERY_DAY, timeOfDay: `${hour}:${minute}` }, after);
}

/** Every occurrence in (after, until], in the device's zone. */
export function occurrencesBetween(rule: RoutineRule, after: Date, until: Date): Date[] {
    const moments: Date[] = [];
    for (let at = nextOccurrence(rule, after); at <= until; at = nextOccurrence(rule, at)) moments.push(at);
    return moments;
}
