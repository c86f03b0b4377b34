import { EVERY_DAY } from '@/constants/defaults';
import type { Weekday } from '@/types/entities';

const NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

export const WEEKDAY_PRESETS = [
    { label: 'Every day', weekdays: EVERY_DAY },
    { label: 'Weekdays', weekdays: [1, 2, 3, 4, 5] },
    { label: 'Weekends', weekdays: [6, 7] }
];

export function weekdayName(weekday: Weekday): string {
    return NAMES[weekday - 1] ?? '';
}

export function weekFrom(firstWeekday: Weekday): Weekday[] {
    return [...EVERY_DAY.slice(firstWeekday - 1), ...EVERY_DAY.slice(0, firstWeekday - 1)];
}

export function toggleWeekday(weekdays: readonly Weekday[], toggled: Weekday): Weekday[] {
    return EVERY_DAY.filter((weekday) => weekdays.includes(weekday) !== (weekday === toggled));
}
