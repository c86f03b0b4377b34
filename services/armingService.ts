import { MAX_ARMED_ALERTS } from '@/constants/limits';
import type { Alert, Scheduler } from '@/types/scheduler';
import { isSameAlert, saysTheSame } from '@/utils/alert-plan';

interface ArmingOrder {
    listed: readonly Alert[];
    wanted: readonly Alert[];
    /** Listed alerts to leave alone. */
    kept: readonly Alert[];
    /** Ids known to be armed when they are listed. Each one armed here is added. */
    trusted: Set<string>;
}

function schedule(scheduler: Scheduler, { id, title, body, data, fireAt, repeat }: Alert): Promise<void> {
    const at = new Date(fireAt);
    if (!repeat) return scheduler.scheduleOnce(id, at, title, body, data);
    if (repeat.weekday === null) return scheduler.scheduleDaily(id, repeat.hour, repeat.minute, title, body, data, at);
    return scheduler.scheduleWeekly(id, repeat.weekday, repeat.hour, repeat.minute, title, body, data, at);
}

/** Cancels the surplus, then schedules what is missing or different. One failure stops nothing else. */
export async function armAlerts(scheduler: Scheduler, { listed, wanted, kept, trusted }: ArmingOrder): Promise<{ armed: Alert[]; failed: boolean }> {
    const armed = new Map(listed.map((alert) => [alert.id, alert]));
    let failed = false;

    const cancel = async (id: string): Promise<void> => {
        try {
            await scheduler.cancel(id);
            armed.delete(id);
        } catch {
            failed = true;
        }
        trusted.delete(id);
    };

    const staying = new Set([...wanted, ...kept].map(({ id }) => id));
    for (const { id } of listed) if (!staying.has(id)) await cancel(id);

    for (const alert of wanted) {
        const current = armed.get(alert.id);
        if (current && trusted.has(alert.id) && isSameAlert(current, alert) && current.fireAt === alert.fireAt) continue;
        // A failed cancel still holds its place.
        if (!current && armed.size >= MAX_ARMED_ALERTS) continue;
        try {
            await schedule(scheduler, alert);
            armed.set(alert.id, alert);
            trusted.add(alert.id);
        } catch {
            failed = true;
            trusted.delete(alert.id);
            // Silence is better than the old words, or the old time.
            if (current && !saysTheSame(current, alert)) await cancel(alert.id);
        }
    }
    return { armed: [...armed.values()], failed };
}
