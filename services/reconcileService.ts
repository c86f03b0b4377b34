import { type AlertCue, type AlertReport, createAlertSync } from '@/services/alertService';
import { deliverEverythingDue, type Job } from '@/services/deliveryService';
import type { Clock } from '@/types/device';
import type { Reader, Repository } from '@/types/repository';
import type { Scheduler } from '@/types/scheduler';
import { createQueue } from '@/utils/queue';

export interface CoreParts {
    openRepository(): Promise<Repository>;
    scheduler: Scheduler;
    clock: Clock;
    newId(): string;
}

export interface Outcome<Result = void> {
    result: Result;
    /** The change is stored, but an alert could not be set or cancelled. The next run tries again. */
    alertFailed: boolean;
}

interface ChangeNeeds {
    /** Routines must first write what they owe, even by a stale zone. Otherwise they wait for the restart, so as not to be early. */
    settledRoutines?: boolean;
}

type CoreEvent = { kind: 'stored' } | { kind: 'armed'; report: AlertReport };

export interface Core extends Omit<CoreParts, 'openRepository'> {
    /** Reads skip the queue, so no screen waits for alerts to be armed. */
    read<Result>(work: (reader: Reader) => Promise<Result>): Promise<Result>;
    /** Delivers what is due, then makes the armed alerts match the database. */
    reconcile(cue?: AlertCue): Promise<Outcome>;
    /** A reconcile that makes the user's change in the same transaction, after delivering. */
    apply<Result>(change: (job: Job) => Promise<Result>, needs?: ChangeNeeds): Promise<Outcome<Result>>;
    /** Takes a turn in the queue without reconciling. */
    enqueue<Result>(work: (repository: Repository) => Promise<Result>): Promise<Result>;
    subscribe(listener: (event: CoreEvent) => void): () => void;
}

/** One per process: every write and every trigger goes through its queue. */
export function createCore({ openRepository, scheduler, clock, newId }: CoreParts): Core {
    const queue = createQueue();
    const alerts = createAlertSync(scheduler, clock);
    const listeners = new Set<(event: CoreEvent) => void>();
    const emit = (event: CoreEvent): void => listeners.forEach((listener) => listener(event));

    let opening: Promise<Repository> | null = null;
    const open = (): Promise<Repository> =>
        (opening ??= openRepository().catch((error: unknown) => {
            opening = null;
            throw error;
        }));

    const enqueue: Core['enqueue'] = (work) => queue(async () => work(await open()));

    const run = <Result>(change: (job: Job) => Promise<Result>, isChange: boolean, cue: AlertCue & ChangeNeeds = {}): Promise<Outcome<Result>> =>
        enqueue(async (repository) => {
            const now = clock.now();
            const { delivered, result } = await repository.transaction(async (store) => {
                const job = { store, now, newId };
                const withRoutines = cue.settledRoutines || !clock.isZoneStale();
                return { delivered: await deliverEverythingDue(job, withRoutines), result: await change(job) };
            });
            if (delivered || isChange) emit({ kind: 'stored' });

            // The change is safe by now, so nothing here may make it look as if it failed.
            const report = await alerts.sync(repository, now, cue).catch(() => null);
            if (report) emit({ kind: 'armed', report });
            return { result, alertFailed: report?.failed ?? true };
        });

    return {
        scheduler,
        clock,
        newId,
        enqueue,
        read: async (work) => (await open()).read(work),
        reconcile: (cue = {}) => {
            alerts.heed(cue);
            return run(async () => {}, false, cue);
        },
        apply: (change, needs) => run(change, true, needs),
        subscribe: (listener) => {
            listeners.add(listener);
            return () => listeners.delete(listener);
        }
    };
}
