import { setZone } from '@/test/support/zone';
import { readOffset, resolveTiming } from '@/utils/delivery-time';
import { toLocalDate, toTimeOfDay } from '@/utils/local-time';
import { quickTimes } from '@/utils/quick-times';
import { findTimeInText } from '@/utils/time-in-text';

const wallClock = (timing, now) => timing && `${toLocalDate(resolveTiming(timing, now))} ${toTimeOfDay(resolveTiming(timing, now))}`;

beforeEach(() => setZone('Europe/London'));

test('quick times keep to the wall clock across a clock change, and leave out what is past', () => {
    const now = new Date('2025-10-25T17:59:30');
    expect(Object.fromEntries(quickTimes(now).map(({ label, timing }) => [label, wallClock(timing, now)]))).toEqual({
        'In 10 min': '2025-10-25 18:09',
        'In 1 hour': '2025-10-25 18:59',
        'Tomorrow morning': '2025-10-26 09:00',
        'Next week': '2025-11-01 09:00',
        'In 1 year': '2026-10-25 17:59'
    });
});

test.each([
    ['Call the dentist friday 3pm', '2025-10-17 15:00'],
    ['Bins tomorrow', '2025-10-14 09:00'],
    ['Bins tomorrow evening', '2025-10-14 20:00'],
    ['Tea in 20 minutes', '2025-10-13 10:20'],
    ['Chase it in two weeks', '2025-10-27 09:00'],
    ['Renew on 3 January', '2026-01-03 09:00'],
    ['Fireworks 5 November at 7pm', '2025-11-05 19:00'],
    ['Collect the parcel at 5', '2025-10-13 17:00'],
    ['Collect the parcel tomorrow at 4:30', '2025-10-14 16:30'],
    ['Taxi tomorrow at 04:30', '2025-10-14 04:30'],
    ['Taxi tomorrow at 5am', '2025-10-14 05:00'],
    ['Taxi tomorrow morning at 5', '2025-10-14 05:00'],
    ['Missed it yesterday, so go on Thursday', '2025-10-16 09:00'],
    ['It was last Friday', null],
    ['Do it now', null],
    ['Meditate for 10 minutes', null],
    ['Buy 12 eggs', null]
])('on a Monday at 10:00, "%s" suggests %s', (text, expected) => {
    const now = new Date('2025-10-13T10:00');
    expect(wallClock(findTimeInText(text, now, true), now)).toBe(expected);
});

test.each(['١٥', '۱۵', '１５'])('%s, from another number pad, is 15 minutes', (typed) => {
    expect(readOffset(typed, 'minutes')).toBe(15);
});
