import type { LocalDate, TimeOfDay } from '@/types/entities';

const pad = (value: number, width = 2): string => String(value).padStart(width, '0');

export function toLocalDate(moment: Date): LocalDate {
    return `${pad(moment.getFullYear(), 4)}-${pad(moment.getMonth() + 1)}-${pad(moment.getDate())}`;
}

export function toTimeOfDay(moment: Date): TimeOfDay {
    return `${pad(moment.getHours())}:${pad(moment.getMinutes())}`;
}

export function splitTimeOfDay(time: TimeOfDay): { hour: number; minute: number } {
    const [hour = NaN, minute = NaN] = time.split(':').map(Number);
    return { hour, minute };
}

/** Built in one step, so a time in a daylight-saving gap moves forward by the gap, and a repeated one is its first pass. */
export function atLocalTime(date: LocalDate, time: TimeOfDay): Date {
    const [year = NaN, month = NaN, day = NaN] = date.split('-').map(Number);
    const { hour, minute } = splitTimeOfDay(time);
    return new Date(year, month - 1, day, hour, minute);
}

/** Noon, some calendar days from a moment's date. Clocks never change at noon, so stepping there cannot drift. */
export function noonAfterDays(moment: Date, days: number): Date {
    return new Date(moment.getFullYear(), moment.getMonth(), moment.getDate() + days, 12);
}
