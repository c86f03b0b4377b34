import { createSqlRepository } from '@/lib/sqlite/repository';
import { answerAlerts, type Destination } from '@/services/alertEventService';
import { createCore } from '@/services/reconcileService';
import { FakeClock, type Moment } from '@/test/support/fakeClock';
import { MemoryScheduler } from '@/test/support/memoryScheduler';
import { openSqlJs } from '@/test/support/sqlite';
import { setZone } from '@/test/support/zone';

interface HarnessOptions {
    /** Without an offset, it is read in `zone`. */
    now?: Moment;
    zone?: string;
    /** A database file to start from. */
    bytes?: Uint8Array;
    /** Keeps the ids of two phones apart. */
    idPrefix?: string;
}

/** The real services on real SQLite, with a fake clock, scheduler and ids. By default it is 08:00 on Monday 1 June 2026, in UTC. */
export async function createHarness({ now = '2026-06-01T08:00', zone = 'UTC', bytes, idPrefix = 'id' }: HarnessOptions = {}) {
    setZone(zone);
    const clock = new FakeClock(now);
    const scheduler = new MemoryScheduler(clock);
    const db = await openSqlJs(bytes);
    const repository = await createSqlRepository(db);
    /** Where each tap has led. */
    const destinations: Destination[] = [];

    let ids = 0;
    const newId = () => `${idPrefix}-${String(++ids).padStart(6, '0')}`;

    const startProcess = () => {
        const core = createCore({ openRepository: async () => repository, scheduler, clock, newId });
        return { core, followLaunch: answerAlerts(core, (destination) => destinations.push(destination)) };
    };

    const harness = {
        ...startProcess(),
        clock,
        scheduler,
        db,
        repository,
        destinations,
        /** Alerts go on firing, and no code runs. */
        close: () => scheduler.listen(null),
        /** A cold start: `core` is replaced by a new one, which reconciles. */
        reopen: () => Object.assign(harness, startProcess()).core.reconcile({ launched: true })
    };
    return harness;
}

export type Harness = Awaited<ReturnType<typeof createHarness>>;
