import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { DAY_MS } from '@/constants/limits';
import type { LocalHabits } from '@/types/device';
import type { Message, TimeOfDay } from '@/types/entities';
import { atLocalTime } from '@/utils/local-time';
import { countOf } from '@/utils/text';

type ClockHabit = Pick<LocalHabits, 'uses24HourClock'>;

export function formatTime(moment: Date, { uses24HourClock }: ClockHabit): string {
    return format(moment, uses24HourClock ? 'HH:mm' : 'h:mm a');
}

export function formatTimeOfDay(time: TimeOfDay, habits: ClockHabit): string {
    // Any date on which no zone changed its clocks.
    return formatTime(atLocalTime('2001-01-10', time), habits);
}

/** "Tue 14 Oct", with the year when it isn't this one. */
export function formatDay(moment: Date, now: Date): string {
    return format(moment, moment.getFullYear() === now.getFullYear() ? 'EEE d MMM' : 'EEE d MMM yyyy');
}

export function formatMoment(moment: Date, now: Date, habits: ClockHabit): string {
    return `${formatDay(moment, now)}, ${formatTime(moment, habits)}`;
}

export function formatDaySeparator(moment: Date, now: Date): string {
    return ['Today', 'Yesterday'][differenceInCalendarDays(now, moment)] ?? formatDay(moment, now);
}

/** The time alone for today. */
export function formatRecentMoment(moment: Date, now: Date, habits: ClockHabit): string {
    return differenceInCalendarDays(now, moment) === 0 ? formatTime(moment, habits) : formatMoment(moment, now, habits);
}

/** "in 3 d 4 h", and the same in words for a screen reader. */
export function formatCountdown(moment: Date, now: Date): { short: string; spoken: string } {
    const minutes = differenceInMinutes(moment, now, { roundingMethod: 'ceil' });
    if (minutes <= 0) return { short: 'now', spoken: 'now' };

    const amounts = { day: Math.floor(minutes / 1440), hour: Math.floor(minutes / 60) % 24, minute: minutes < 1440 ? minutes % 60 : 0 };
    const parts = Object.entries(amounts).filter(([, amount]) => amount > 0);
    return {
        short: `in ${parts.map(([unit, amount]) => `${amount} ${unit[0]}`).join(' ')}`,
        spoken: `in ${parts.map(([unit, amount]) => countOf(amount, unit)).join(' ')}`
    };
}

/** Null for a note that arrived within a day of being written. */
export function formatWrittenAgo({ createdAt, deliverAt }: Pick<Message, 'createdAt' | 'deliverAt'>, now: Date): string | null {
    return Date.parse(deliverAt) - Date.parse(createdAt) < DAY_MS ? null : `Written ${formatDistanceStrict(createdAt, now)} ago`;
}
