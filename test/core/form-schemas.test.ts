import { bodySchema, senderNameSchema } from '@/schemas/fieldSchema';
import { messageSchema } from '@/schemas/messageSchema';
import { routineSchema } from '@/schemas/routineSchema';
import { exactly, inMinutes, messageForm, routineForm } from '@/test/support/forms';
import { offsetMs } from '@/utils/delivery-time';
import { countCharacters } from '@/utils/text';

const problemsOf = (schema, value) => schema.safeParse(value).error?.issues.map(({ path, message }) => [...path, message].join(' > ')) ?? [];
const timingProblems = (timing) => problemsOf(messageSchema, messageForm({ timing }));

describe('a body', () => {
    test.each(['a', '😀', '👨‍👩‍👧‍👦', '🇹🇭', 'e\u0301', 'น้ำ'])('holds 2,000 of %s, which is one character, and refuses one more', (character) => {
        expect(countCharacters(character)).toBe(1);
        expect(bodySchema.parse(character.repeat(2000))).toBe(character.repeat(2000));
        expect(problemsOf(bodySchema, character.repeat(2001))).toEqual(['Keep it to 2,000 characters or fewer.']);
    });

    test('is refused above 32,000 UTF-16 units, however few characters they make', () => {
        expect(problemsOf(bodySchema, 'e'.padEnd(32_000, '\u0301'))).toEqual([]);
        expect(problemsOf(bodySchema, 'e'.padEnd(32_001, '\u0301'))).toHaveLength(1);
    });

    test.each(['', ' \n\t', '\u00a0\u3000', '\u200b\u200c\u200d', '\ufeff\u2060 \u200e'])('is refused when it draws nothing (case %#)', (body) => {
        expect(problemsOf(bodySchema, body)).toEqual(['Write a message first.']);
    });

    test.each(['a\0b', 'half \ud83d', '\ude00 half'])('is refused when it could not be stored as typed (case %#)', (body) => {
        expect(problemsOf(bodySchema, body)).toEqual(['This holds a broken character that cannot be saved.']);
    });
});

test('a name is trimmed, then defaulted, then measured', () => {
    expect(['', '  ', '\u200b', ' Me '].map((name) => senderNameSchema.parse(name))).toEqual(['Your Past', 'Your Past', 'Your Past', 'Me']);
    expect(senderNameSchema.parse(`  ${'😀'.repeat(40)}  `)).toBe('😀'.repeat(40));
    expect(problemsOf(senderNameSchema, 'a'.repeat(41))).toEqual(['Keep it to 40 characters or fewer.']);
});

describe('"In…"', () => {
    test('reads a blank field as 0, and takes each field up to its limit', () => {
        expect(offsetMs({ ...inMinutes(5), days: '', hours: ' ' })).toBe(300_000);
        expect(timingProblems({ ...inMinutes(0), days: '3650', hours: '23', minutes: '59' })).toEqual([]);
    });

    test.each([
        ['days', '3651'],
        ['hours', '24'],
        ['minutes', '60'],
        ['minutes', '1.5'],
        ['days', '1e3'],
        ['days', '-1'],
        ['days', '0x10'],
        ['hours', '1 2'],
        ['hours', 'two']
    ])('refuses %s of %j beside that field', (unit, text) => {
        expect(timingProblems({ ...inMinutes(0), [unit]: text })).toEqual([expect.stringContaining(`timing > ${unit} > Use a whole number`)]);
    });

    test('refuses a total under a minute', () => {
        expect(timingProblems(inMinutes(0))).toEqual(['timing > mode > Make it at least 1 minute from now.']);
    });
});

test.each([
    ['', '09:00', 'date'],
    ['2026-02-30', '09:00', 'date'],
    ['9999-12-31', '23:59', 'date'],
    ['2026-06-01', '24:00', 'time'],
    ['2026-06-01', '', 'time']
])('Exact refuses %j at %j beside the %s', (date, time, field) => {
    expect(timingProblems(exactly(date, time))).toEqual([expect.stringContaining(`timing > ${field} > Pick`)]);
});

test('fields that are not showing cannot block a Save', () => {
    expect(timingProblems({ ...exactly('2026-06-01', '09:00'), days: 'many' })).toEqual([]);
    expect(problemsOf(messageSchema, messageForm({ threadId: 't', senderName: 'a'.repeat(41) }))).toEqual([]);
});

test('every wrong field of a form is named at once', () => {
    expect(problemsOf(messageSchema, messageForm({ body: '', senderName: 'a'.repeat(41), timing: inMinutes(0) }))).toHaveLength(3);
    expect(problemsOf(routineSchema, routineForm({ body: '', weekdays: [], timeOfDay: '9' }))).toEqual([
        'body > Write a message first.',
        'weekdays > Pick at least one day.',
        'timeOfDay > Pick a time.'
    ]);
});
