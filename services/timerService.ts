import { MINUTE_MS } from '@/constants/limits';
import type { Core } from '@/services/reconcileService';
import { ignore } from '@/utils/queue';

// Long timeouts overflow, and the clock can be changed under a sleeping one.
const LONGEST_SLEEP_MS = MINUTE_MS;

/** Reconciles at each due moment, so notes land with the app open even when alerts are refused. Returns the way to stop. */
export function reconcileWhenDue(core: Core): () => void {
    let timer: ReturnType<typeof setTimeout> | undefined;

    const sleep = (milliseconds: number): void => {
        clearTimeout(timer);
        timer = setTimeout(wake, Math.min(Math.max(milliseconds, 0), LONGEST_SLEEP_MS));
    };
    const wake = (): void => {
        // Set first, so that a failed run is followed by another.
        sleep(LONGEST_SLEEP_MS);
        core.reconcile().catch(ignore);
    };

    sleep(LONGEST_SLEEP_MS);
    const unsubscribe = core.subscribe((event) => {
        if (event.kind !== 'armed') return;
        const { nextDueAt } = event.report;
        sleep(nextDueAt ? Date.parse(nextDueAt) - core.clock.now().getTime() : LONGEST_SLEEP_MS);
    });

    return () => {
        unsubscribe();
        clearTimeout(timer);
    };
}
