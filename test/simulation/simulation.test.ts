import { simulate } from '@/test/simulation/simulate';

const HISTORIES = 120;

test("through a phone's random life, every note arrives once and never early, and just the wanted alerts are armed", async () => {
    expect(await simulate({ histories: HISTORIES, seed: 1 })).toMatchObject({ histories: HISTORIES });
});
