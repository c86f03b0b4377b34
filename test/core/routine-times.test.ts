import cases from '@/test/fixtures/routine-times.json';
import { setZone } from '@/test/support/zone';
import { nextOccurrence, occurrencesBetween } from '@/utils/routine-occurrences';

test.each(cases)('$name', ({ zone, after, until, occurrences, next, ...rule }) => {
    setZone(zone);
    expect(occurrencesBetween(rule, new Date(after), new Date(until)).map((at) => at.toISOString())).toEqual(occurrences);
    expect(nextOccurrence(rule, new Date(until)).toISOString()).toBe(next);
});
