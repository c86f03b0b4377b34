import * as fc from 'fast-check';

import { createSqlRepository } from '@/lib/sqlite/repository';
import { oneOf } from '@/test/simulation/choices';
import { LIFE_EVENTS, zone } from '@/test/simulation/lifeEvents';
import { Phone } from '@/test/simulation/phone';
import { MINUTE } from '@/test/simulation/wallClock';
import { openSqlJs } from '@/test/support/sqlite';

// Each is shortly before a clock change in one of the zones.
const START_DATES = ['2026-03-07', '2026-03-28', '2026-04-03', '2026-09-05', '2026-10-02', '2026-10-24', '2026-10-31'];

const history = fc.record(
    {
        system: fc.constantFrom('iOS', 'Android', 'Android without exact alarms'),
        zone,
        date: fc.constantFrom(...START_DATES),
        minute: fc.nat(1800),
        steps: fc.array(oneOf(LIFE_EVENTS), { maxLength: 40, size: 'max' })
    },
    { noNullPrototype: true }
);

async function live({ system, zone, date, minute, steps }) {
    const db = await openSqlJs();
    try {
        await createSqlRepository(db);
        const phone = new Phone(db, { start: Date.parse(date) + minute * MINUTE, zone, isAndroid: system !== 'iOS' });
        if (system === 'Android without exact alarms') phone.system.exactAlarms = 'denied';
        for (const step of steps) await LIFE_EVENTS[step.do].make(phone, step);
        await phone.open();
    } finally {
        db.close();
    }
}

/** Lives random histories of a phone, and counts them and their steps. Throws the shortest form of the first one that breaks a promise. */
export async function simulate({ histories, seed }: { histories: number; seed: number }) {
    const lived = { histories: 0, steps: 0 };
    const keepsEveryPromise = fc.asyncProperty(history, async (generated) => {
        await live(generated);
        lived.histories++;
        lived.steps += generated.steps.length;
    });
    await fc.assert(keepsEveryPromise, { numRuns: histories, seed, unbiased: true, includeErrorInReport: true });
    return lived;
}
