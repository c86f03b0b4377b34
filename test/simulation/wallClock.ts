// Zone arithmetic from Intl alone, so that the judge shares nothing with the app's use of local `Date`s.

export const MINUTE = 60_000;
export const DAY = 1440 * MINUTE;

const formats = new Map<string, Intl.DateTimeFormat>();
const midnightOffsets = new Map<string, Map<number, number>>();

function askOffset(zone: string, instant: number): number {
    if (!formats.has(zone)) formats.set(zone, new Intl.DateTimeFormat('en', { timeZone: zone, timeZoneName: 'longOffset' }));
    const [, sign, hours = 0, minutes = 0] = /GMT(?:([+-])(\d\d):(\d\d))?/.exec(formats.get(zone).format(instant));
    return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) * MINUTE;
}

function midnightOffset(zone: string, day: number): number {
    if (!midnightOffsets.has(zone)) midnightOffsets.set(zone, new Map());
    const known = midnightOffsets.get(zone);
    if (!known.has(day)) known.set(day, askOffset(zone, day * DAY));
    return known.get(day);
}

export function offsetAt(zone: string, instant: number): number {
    const day = Math.floor(instant / DAY);
    const offset = midnightOffset(zone, day);
    return offset === midnightOffset(zone, day + 1) ? offset : askOffset(zone, instant);
}

/** Days are counted from 1 January 1970, and minutes from midnight. */
export function wallAt(zone: string, instant: number) {
    const wall = instant + offsetAt(zone, instant);
    return { day: Math.floor(wall / DAY), minute: Math.floor((wall % DAY) / MINUTE) };
}

/** The offset before a clock change wins unless only the later one fits: a repeated time is its first pass, and a gap moves forward. */
export function instantAt(zone: string, day: number, minute: number): number {
    const wall = day * DAY + minute * MINUTE;
    const offsets = [offsetAt(zone, wall - DAY), offsetAt(zone, wall + DAY)];
    return wall - (offsets.find((offset) => offsetAt(zone, wall - offset) === offset) ?? offsets[0]);
}

/** Day 0 was a Thursday. */
export const weekdayOf = (day: number) => ((day + 3) % 7) + 1;

export interface Rule {
    weekdays: number[];
    minute: number;
}

export const ALL_WEEK = [1, 2, 3, 4, 5, 6, 7];

/** The rule's first occurrence strictly after an instant, on or after a day. */
export function firstAfter(zone: string, { weekdays, minute }: Rule, instant: number, fromDay = 0) {
    for (let day = Math.max(fromDay, wallAt(zone, instant).day - 1); ; day++) {
        const at = weekdays.includes(weekdayOf(day)) ? instantAt(zone, day, minute) : 0;
        if (at > instant) return { day, at };
    }
}
