import { DEFAULT_SENDER, EVERY_DAY } from '@/constants/defaults';
import { HOUR_MS, MINUTE_MS } from '@/constants/limits';
import type { Seed } from '@/dev/phone/types';
import type { Instant, TimeOfDay } from '@/types/entities';
import { atLocalTime, noonAfterDays, toLocalDate } from '@/utils/local-time';

const QUARTER_HOUR_MS = 15 * MINUTE_MS;

// Fixed ids, so that loading the sample twice replaces it.
const sampleId = (kind: number, index: number): string => `5a3b1e00-0000-4000-800${kind}-${String(index).padStart(12, '0')}`;
const withIds = <Fields>(kind: number, records: Fields[]): (Fields & { id: string })[] => records.map((fields, index) => ({ ...fields, id: sampleId(kind, index) }));

const PAST = sampleId(0, 0);
const MONDAY = sampleId(0, 1);
const LETTERS = sampleId(0, 2);
const RUNNING = sampleId(0, 3);
const PRACTICAL = sampleId(0, 4);
const EVENING = sampleId(0, 5);

const OLD_LETTER = `First night in the new flat. There is a mattress, a kettle and one fork, and I have never been happier.

Do you still leave the window open when it rains? Did you ever learn to make bread? Whatever you are worried about today, remember that I was worried about this, and look how it went.`;

/** A few years of use, dated around `now`. */
export function sampleData(now: Date): Seed {
    const day = (days: number, time: TimeOfDay): Instant => atLocalTime(toLocalDate(noonAfterDays(now, days)), time).toISOString();
    const hours = (count: number): Instant => new Date(Math.floor((now.getTime() + count * HOUR_MS) / QUARTER_HOUR_MS) * QUARTER_HOUR_MS).toISOString();
    const lastMonday = -((now.getDay() + 6) % 7 || 7);

    const read = [
        {
            threadId: PAST,
            body: 'You said yes to the thing that scared you. However it goes today, that part is already done.',
            createdAt: day(-27, '22:10'),
            deliverAt: day(-6, '08:30')
        },
        { threadId: PAST, body: 'Ring home. No reason needed.', createdAt: day(-3, '09:05'), deliverAt: day(-3, '18:00') },
        { threadId: PAST, body: 'Still want those headphones? I thought not. You are welcome.', createdAt: day(-32, '23:40'), deliverAt: day(-1, '12:30') },
        { threadId: MONDAY, body: 'Start with the email you keep not opening.', createdAt: day(lastMonday - 10, '17:20'), deliverAt: day(lastMonday - 7, '09:00') },
        {
            threadId: MONDAY,
            body: 'I left the desk tidy and the hard part done. Have a coffee first.',
            createdAt: day(lastMonday - 3, '17:45'),
            deliverAt: day(lastMonday, '09:00')
        },
        { threadId: RUNNING, body: 'You have never once come back wishing you had stayed in.', createdAt: day(-4, '08:10'), deliverAt: day(-2, '07:00') },
        { threadId: PRACTICAL, body: 'The free trial ends tomorrow. Cancel it now.', createdAt: day(-38, '20:15'), deliverAt: day(-9, '10:00') },
        { threadId: EVENING, body: 'Phone down, book up. Today was enough.', createdAt: day(-1, '22:00'), deliverAt: day(-1, '22:00') }
    ];
    const unread = [
        { threadId: LETTERS, body: OLD_LETTER, createdAt: day(-1100, '23:15'), deliverAt: hours(-2) },
        { threadId: PAST, body: 'There is soup in the freezer for exactly this kind of day.', createdAt: day(-15, '19:30'), deliverAt: hours(-1.5) },
        { threadId: PAST, body: 'Look up from the screen. Drink some water. You are doing fine.', createdAt: hours(-3), deliverAt: hours(-0.25) }
    ];
    const pending = [
        { threadId: PAST, body: 'Take the long way home, past the river.', createdAt: hours(-1), deliverAt: hours(4) },
        { threadId: PRACTICAL, body: 'Book the dentist. It takes two minutes.', createdAt: day(-1, '21:00'), deliverAt: day(1, '09:00') },
        { threadId: RUNNING, body: 'Race day. Start slower than you want to, and enjoy the last mile.', createdAt: day(-20, '09:30'), deliverAt: day(23, '07:00') },
        { threadId: PRACTICAL, body: 'The passport runs out in six months. It is in the blue folder.', createdAt: day(-60, '14:00'), deliverAt: day(140, '10:00') },
        {
            threadId: LETTERS,
            body: 'I made a wish for you this year. I hope that by now it seems a small one.',
            createdAt: day(-7, '23:55'),
            deliverAt: day(358, '09:00'),
            sealed: true
        },
        { threadId: LETTERS, body: 'Five years on. Is the lemon tree taller than you yet?', createdAt: day(-2, '16:20'), deliverAt: day(1827, '09:00') }
    ];

    return {
        threads: [
            { id: PAST, senderName: DEFAULT_SENDER, createdAt: day(-32, '23:40') },
            { id: MONDAY, senderName: 'Monday Me', createdAt: day(lastMonday - 10, '17:20') },
            { id: LETTERS, senderName: 'Younger Me', createdAt: day(-1100, '23:15') },
            { id: RUNNING, senderName: 'Running Me', createdAt: day(-20, '09:30') },
            { id: PRACTICAL, senderName: 'Practical Me', createdAt: day(-60, '14:00') },
            { id: EVENING, senderName: 'Evening Me', createdAt: day(-1, '20:00') }
        ],
        messages: withIds(1, [...read.map((message) => ({ ...message, read: true })), ...unread, ...pending]),
        routines: withIds(2, [
            { threadId: RUNNING, body: 'Shoes on. Just as far as the corner, then decide.', weekdays: [2, 4, 6], timeOfDay: '07:00' },
            { threadId: MONDAY, body: 'Pick one thing that would make this a good week.', weekdays: [1], timeOfDay: '08:30' },
            { threadId: PRACTICAL, body: 'Water the lemon tree.', weekdays: [7], timeOfDay: '10:00', active: false },
            { threadId: EVENING, body: 'Phone down, book up. Today was enough.', weekdays: EVERY_DAY, timeOfDay: '22:00' }
        ]),
        settings: { tutorialSeen: true, permissionAsked: true, lastThreadId: PAST }
    };
}
