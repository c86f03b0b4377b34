import { LATE_ALERT_GRACE_MS, MAX_ARMED_ALERTS } from '@/constants/limits';
import { armAlerts } from '@/services/armingService';
import { findUnshown } from '@/services/lateAlertService';
import type { Clock } from '@/types/device';
import type { Instant, Message, Routine, WithSender } from '@/types/entities';
import type { Reader, Repository } from '@/types/repository';
import type { Alert, AlertStatus, Scheduler } from '@/types/scheduler';
import { isSameAlert, planAlerts, TEST_ALERT_ID, testAlert } from '@/utils/alert-plan';
import { ignore } from '@/utils/queue';
import { nextOccurrence } from '@/utils/routine-occurrences';

/** What set a reconcile off, where that changes which alerts it touches. */
export interface AlertCue {
    /** The system has just shown this alert. */
    shownId?: string;
    /** The user opened the app, which may have been force-stopped. */
    launched?: boolean;
    sendTest?: boolean;
}

export interface AlertReport extends AlertStatus {
    failed: boolean;
    nextDueAt: Instant | null;
}

interface Upcoming {
    pending: WithSender<Message>[];
    pendingCount: number;
    routines: WithSender<Routine>[];
}

async function readUpcoming(reader: Reader): Promise<Upcoming> {
    const pending = await reader.listPending({ offset: 0, limit: MAX_ARMED_ALERTS });
    const pendingCount = pending.length < MAX_ARMED_ALERTS ? pending.length : (await reader.getTotals()).pending;
    return { pending, pendingCount, routines: await reader.listRoutines() };
}

async function storeHints(repository: Repository, { pending, routines }: Upcoming, armed: Alert[]): Promise<void> {
    const byMessageId: Record<string, string> = {};
    for (const { id, data } of armed) if (data.messageId && pending.some((message) => message.id === data.messageId)) byMessageId[data.messageId] = id;
    const messagesDiffer = pending.some((message) => message.notificationId !== (byMessageId[message.id] ?? null));

    const changedRoutines = routines.flatMap((routine) => {
        const notificationIds = armed.flatMap(({ id, data }) => (data.routineId === routine.id ? [id] : [])).sort();
        return notificationIds.join() === routine.notificationIds.join() ? [] : [{ ...routine, notificationIds }];
    });
    if (!messagesDiffer && changedRoutines.length === 0) return;

    await repository.transaction(async (store) => {
        if (messagesDiffer) await store.setNotificationIds(byMessageId);
        await store.putRoutines(changedRoutines);
    });
}

function findNextDue({ pending, routines }: Upcoming, now: Date): Instant | null {
    const occurrences = routines.filter((routine) => routine.active).map((routine) => nextOccurrence(routine, now, routine.nextOwedDate).toISOString());
    return [...occurrences, ...pending.slice(0, 1).map((message) => message.deliverAt)].sort()[0] ?? null;
}

interface AlertSync {
    /** Takes in what a cue says about the armed alerts, which holds even if its job then fails. */
    heed(cue: AlertCue): void;
    /** The second half of a reconcile: makes the armed alerts match the database. */
    sync(repository: Repository, now: Date, cue: AlertCue): Promise<AlertReport>;
}

export function createAlertSync(scheduler: Scheduler, clock: Clock): AlertSync {
    let known: { permissions: string; zone: string } | null = null;
    // Android lists alerts that the system has dropped, so a listing counts only for what this process armed under today's conditions.
    const trusted = new Set<string>();
    // A dropped repeat that was left alone would never ring again, which is worse than missing one late ring.
    let repeatsMayBeDead = false;

    const heed: AlertSync['heed'] = ({ shownId, launched }) => {
        // A repeat that has rung is still listed under its first firing.
        if (shownId) trusted.delete(shownId);
        if (launched) repeatsMayBeDead = true;
    };

    const sync: AlertSync['sync'] = async (repository, now, cue) => {
        const [permission, exactAlarms, listed] = await Promise.all([scheduler.getPermission(), scheduler.getExactAlarmPermission(), scheduler.listScheduled()]);
        const conditions = { permissions: `${permission} ${exactAlarms}`, zone: clock.zone() };
        const permissionsChanged = known !== null && known.permissions !== conditions.permissions;
        if (permissionsChanged || known?.zone !== conditions.zone) trusted.clear();
        repeatsMayBeDead ||= permissionsChanged;
        known = conditions;

        const candidates = listed.filter(({ id, repeat }) => id !== cue.shownId && !(repeat && repeatsMayBeDead && !trusted.has(id)));
        const { upcoming, unshown } = await repository.read(async (reader) => {
            const upcoming = await readUpcoming(reader);
            return { upcoming, unshown: await findUnshown(reader, candidates, upcoming.routines, now, clock.isZoneStale()) };
        });

        const newTest = cue.sendTest ? [testAlert(now)] : [];
        const runningTest = candidates.filter(({ id, fireAt }) => id === TEST_ALERT_ID && !cue.sendTest && Math.abs(now.getTime() - Date.parse(fireAt)) < LATE_ALERT_GRACE_MS);
        const kept = [...unshown, ...runningTest];
        const plan = planAlerts({ ...upcoming, now, kept: [...kept, ...newTest], refillsItself: scheduler.wakesAppOnDelivery });

        // iOS takes a repeat's wall-clock time from its start. One worked out in a stale zone would move it, with nothing running later to put it back.
        const onHold = clock.isZoneStale() && !scheduler.wakesAppOnDelivery ? plan.alerts.filter((alert) => alert.repeat) : [];
        const frozen = onHold.filter((alert) => listed.some((other) => isSameAlert(alert, other)));
        const wanted = [...newTest, ...plan.alerts.filter((alert) => !onHold.includes(alert))];

        const { armed, failed } = await armAlerts(scheduler, { listed, wanted, kept: [...kept, ...frozen], trusted });
        if (!failed) repeatsMayBeDead = false;
        await storeHints(repository, upcoming, armed).catch(ignore);

        return {
            permission,
            exactAlarms,
            armed: armed.filter(({ data }) => data.threadId).length,
            waiting: plan.waiting,
            // Without permission the banner is the better explanation.
            failed: failed && permission === 'granted',
            nextDueAt: findNextDue(upcoming, now)
        };
    };

    return { heed, sync };
}
