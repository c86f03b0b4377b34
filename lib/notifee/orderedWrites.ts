import type { Alert } from '@/types/scheduler';
import { sleep } from '@/utils/sleep';

const WRITE_LANDS_WITHIN_MS = 250;
/** Notifee reports a delivery first, and then rewrites that alert's row and alarm from the old values. */
const DELIVERY_ENDS_WITHIN_MS = 1000;

/** Calls come one at a time, from the core's queue. */
export interface TriggerStore {
    put(alert: Alert): Promise<void>;
    remove(id: string): Promise<void>;
    removeAll(): Promise<void>;
    list(): Promise<Alert[]>;
    noteDelivery?(id: string): void;
}

interface OpenWrite {
    landsBy: number;
    /** What the row is about to hold. Left out when the write is Notifee's own. */
    row?: Alert | null;
}

/**
 * On Android, Notifee answers before it writes to its database, and the writes land in any order.
 * Only a second write to the same row has to wait. A listing is corrected instead, so saving a note never pauses.
 */
export function withOrderedWrites(store: TriggerStore): TriggerStore {
    const writes = new Map<string, OpenWrite>();

    const openWrites = (): [string, OpenWrite][] => {
        for (const [id, { landsBy }] of writes) if (landsBy <= performance.now()) writes.delete(id);
        return [...writes];
    };

    const landed = async (id: string): Promise<void> => {
        const remaining = (writes.get(id)?.landsBy ?? 0) - performance.now();
        if (remaining > 0) await sleep(remaining);
    };

    const write = async (id: string, row: Alert | null): Promise<void> => {
        // A delivery never brings a removed row back, and every one-off is removed as it is shown.
        if (row || writes.get(id)?.row) await landed(id);
        await (row ? store.put(row) : store.remove(id));
        writes.set(id, { row, landsBy: Math.max(performance.now() + WRITE_LANDS_WITHIN_MS, writes.get(id)?.landsBy ?? 0) });
    };

    return {
        put: (alert) => write(alert.id, alert),
        remove: (id) => write(id, null),
        removeAll: async () => {
            await Promise.all([...writes.keys()].map(landed));
            await store.removeAll();
            await sleep(WRITE_LANDS_WITHIN_MS);
        },
        list: async () => {
            const open = openWrites();
            const rows = new Map((await store.list()).map((alert) => [alert.id, alert]));
            for (const [id, { row }] of open) {
                if (row) rows.set(id, row);
                else if (row === null) rows.delete(id);
            }
            return [...rows.values()];
        },
        noteDelivery: (id) => writes.set(id, { landsBy: performance.now() + DELIVERY_ENDS_WITHIN_MS })
    };
}
