import { fork } from 'node:child_process';
import { once } from 'node:events';
import { parseArgs } from 'node:util';

import { simulate } from '@/test/simulation/simulate';

const options = { histories: { type: 'string', default: '10000' }, seed: { type: 'string', default: '1' }, half: { type: 'string' } } as const;

async function main() {
    const { values } = parseArgs({ options });
    const [histories, seed, half] = [values.histories, values.seed, values.half].map(Number);
    if (!Number.isInteger(histories) || histories < 2 || !Number.isInteger(seed)) throw new Error('Usage: npm run simulate -- [--histories 10000] [--seed 1]');

    if (values.half) {
        const lived = await simulate({ histories: Math.floor((histories + half) / 2), seed: 2 * seed + half });
        console.log(`Half ${half + 1}: ${lived.histories} histories, ${lived.steps} steps.`);
        return;
    }

    // Processes rather than threads, since each needs a time zone of its own.
    console.log(`Simulating ${histories} histories from seed ${seed}, in two halves.`);
    const exits = await Promise.all(['0', '1'].map((each) => once(fork(__filename, [...process.argv.slice(2), '--half', each]), 'exit')));
    if (exits.some(([code]) => code !== 0)) throw new Error('The simulation failed.');
    console.log(`None broken, in ${Math.round(process.uptime())} s.`);
}

main().catch((error) => {
    console.error(error.message);
    process.exitCode = 1;
});
