import { setZone } from '@/test/support/zone';
import { putsDayBeforeMonth } from '@/utils/date-order';
import { isRightToLeft, needsSystemFont } from '@/utils/script';
import { labelThreads } from '@/utils/thread-labels';
import { formatCountdown, formatDaySeparator, formatMoment, formatTimeOfDay, formatWrittenAgo } from '@/utils/time-labels';

const now = new Date('2025-10-13T10:00Z');
const CLOCK_24 = { uses24HourClock: true };

beforeEach(() => setZone('UTC'));

test('a moment shows its year only when it is not this one', () => {
    expect(formatMoment(new Date('2025-10-14T09:00'), now, CLOCK_24)).toBe('Tue 14 Oct, 09:00');
    expect(formatMoment(new Date('2026-01-01T00:05'), now, { uses24HourClock: false })).toBe('Thu 1 Jan 2026, 12:05 AM');
    expect(formatTimeOfDay('14:30', { uses24HourClock: false })).toBe('2:30 PM');
});

test.each([
    ['2025-10-13T00:00', 'Today'],
    ['2025-10-12T23:59', 'Yesterday'],
    ['2025-10-11T23:59', 'Sat 11 Oct'],
    ['2025-10-14T00:00', 'Tue 14 Oct']
])('the separator for %s is %s', (moment, label) => {
    expect(formatDaySeparator(new Date(moment), now)).toBe(label);
});

test.each([
    [-5, 'now', 'now'],
    [0.1, 'in 1 m', 'in 1 minute'],
    [59.5, 'in 1 h', 'in 1 hour'],
    [125, 'in 2 h 5 m', 'in 2 hours 5 minutes'],
    [76 * 60 + 30, 'in 3 d 4 h', 'in 3 days 4 hours'],
    [400 * 1440, 'in 400 d', 'in 400 days']
])('%s minutes away counts down as "%s"', (minutes, short, spoken) => {
    expect(formatCountdown(new Date(now.getTime() + minutes * 60_000), now)).toEqual({ short, spoken });
});

test.each([
    ['2025-10-12T10:00:00.001Z', null],
    ['2025-10-12T10:00:00.000Z', 'Written 1 day ago'],
    ['2022-10-01T10:00:00.000Z', 'Written 3 years ago']
])('a note written at %s that has just arrived says %s', (createdAt, label) => {
    expect(formatWrittenAgo({ createdAt, deliverAt: now.toISOString() }, now)).toBe(label);
});

test('no two threads have the same label', () => {
    const thread = (senderName, snippet) => ({ id: '', senderName, snippet, createdAt: now.toISOString() });
    const labels = labelThreads([thread('Coach', 'Run'), thread('Me', 'Hi\nthere'), thread('Me', null), thread('Me', null)], now, CLOCK_24).map(({ label }) => label);
    expect(labels).toEqual(['Coach', 'Me · Hi there', 'Me · Mon 13 Oct, 10:00', 'Me · Mon 13 Oct, 10:00 (2)']);
});

test.each([
    ['en-US', false],
    ['ja-JP', false],
    ['en-GB', true],
    ['de-DE', true],
    ['ar-EG', true]
])('in %s the day comes first: %s', (locale, expected) => {
    expect(putsDayBeforeMonth(locale)).toBe(expected);
});

test.each([
    ['Tiếng Việt 🎉', false, false],
    ['สวัสดี', false, false],
    ['Привет', false, true],
    ['你好', false, true],
    ['🎉 3. שלום world', true, true],
    ['Say مرحبا', false, true]
])('"%s" runs right to left: %s, and needs the system font: %s', (text, rightToLeft, systemFont) => {
    expect([isRightToLeft(text), needsSystemFont(text)]).toEqual([rightToLeft, systemFont]);
});
