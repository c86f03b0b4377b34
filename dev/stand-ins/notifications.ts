import { useOverlays } from '@/dev/phone/overlays';
import { type ArmedAlert, changePhone, usePhoneState } from '@/dev/phone/state';
import { clock } from '@/dev/stand-ins/clock';
import { readRingChecks } from '@/dev/stand-ins/system-settings';
import type { Instant } from '@/types/entities';
import type { Alert, AlertEvent, AlertRef, Permission, ResendDelay, Scheduler } from '@/types/scheduler';
import { nextFiring } from '@/utils/routine-occurrences';

// The clock can be moved at any moment, so no sleep is long.
const LONGEST_SLEEP_MS = 1000;

const lastFiredAt = new Map<string, Instant>();
let tellApp: ((event: AlertEvent) => Promise<void>) | undefined;
let launchTap: AlertRef | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;

const toPermission = (isGranted: boolean): Permission => (isGranted ? 'granted' : 'denied');
const soonestFirst = (armed: ArmedAlert[]): ArmedAlert[] => armed.sort((first, second) => Date.parse(first.nextAt) - Date.parse(second.nextAt));
const armedWithout = (id: string): ArmedAlert[] => usePhoneState.getState().armed.filter(({ alert }) => alert.id !== id);
const trayWithout = (leaves: (alert: Alert) => boolean): Alert[] => usePhoneState.getState().tray.filter((alert) => !leaves(alert));

function mayShowAlerts(): boolean {
    const { notifications, channel } = readRingChecks();
    return notifications && channel;
}

async function arm(at: Date, alert: Omit<Alert, 'fireAt'>): Promise<void> {
    if (usePhoneState.getState().failing.scheduling) throw new Error('Scheduling is set to fail');
    const fireAt = at.toISOString();
    // A reconcile that read the clock before a jump asks again for what the jump has fired.
    if (at <= clock.now() && lastFiredAt.get(alert.id) === fireAt) return;
    changePhone({ armed: soonestFirst([...armedWithout(alert.id), { alert: { ...alert, fireAt }, nextAt: fireAt }]) });
}

function nextRound(alert: Alert, now: Date): ArmedAlert[] {
    if (!alert.repeat) return [];
    return [{ alert, nextAt: nextFiring(alert.repeat, now).toISOString() }];
}

/** A repeat that was missed several times rings once. A refused alert is used up unseen. */
export async function fireDueAlerts(): Promise<void> {
    const now = clock.now();
    const { armed } = usePhoneState.getState();
    const due = armed.filter(({ nextAt }) => Date.parse(nextAt) <= now.getTime());
    if (due.length === 0) return;

    for (const { alert, nextAt } of due) lastFiredAt.set(alert.id, nextAt);
    changePhone({ armed: soonestFirst(armed.flatMap((entry) => (due.includes(entry) ? nextRound(entry.alert, now) : [entry]))) });
    if (!mayShowAlerts()) return;

    const shown = due.map(({ alert, nextAt }) => ({ ...alert, fireAt: nextAt }));
    changePhone({ tray: [...trayWithout((old) => shown.some(({ id }) => id === old.id)), ...shown] });
    if (usePhoneState.getState().isAppOpen) useOverlays.setState({ banner: shown.at(-1) });
    await Promise.all(shown.map(({ id, data }) => tellApp?.({ kind: 'shown', id, data })));
}

export function keepFiringAlerts(): void {
    void fireDueAlerts();
    const [next] = usePhoneState.getState().armed;
    const untilNext = next ? Date.parse(next.nextAt) - clock.now().getTime() : Infinity;
    clearTimeout(timer);
    timer = setTimeout(keepFiringAlerts, Math.min(untilNext, LONGEST_SLEEP_MS));
}

function takeFromTray(id: string): AlertRef {
    const alert = usePhoneState.getState().tray.find((shown) => shown.id === id);
    if (!alert) throw new Error(`The tray holds no notification with the id ${id}`);
    changePhone({ tray: trayWithout((shown) => shown === alert) });
    return { id, data: alert.data };
}

export async function tapAlert(id: string): Promise<void> {
    const tapped = takeFromTray(id);
    useOverlays.setState({ banner: null, sheet: null });
    if (usePhoneState.getState().isAppOpen) return tellApp?.({ kind: 'tapped', ...tapped });
    launchTap = tapped;
    changePhone({ isAppOpen: true });
}

export async function pressAction(id: string, delay: ResendDelay): Promise<void> {
    await tellApp?.({ kind: 'resend', delay, ...takeFromTray(id) });
}

export const scheduler: Scheduler = {
    wakesAppOnDelivery: true,

    requestPermission: async () => {
        changePhone({ permissionAsked: true });
        return toPermission(mayShowAlerts());
    },
    getPermission: async () => toPermission(mayShowAlerts()),
    getExactAlarmPermission: async () => toPermission(readRingChecks().exactAlarms),

    scheduleOnce: (id, fireAt, title, body, data) => arm(fireAt, { id, title, body, data, repeat: null }),
    scheduleWeekly: (id, weekday, hour, minute, title, body, data, firstAt) => arm(firstAt, { id, title, body, data, repeat: { weekday, hour, minute } }),
    scheduleDaily: (id, hour, minute, title, body, data, firstAt) => arm(firstAt, { id, title, body, data, repeat: { weekday: null, hour, minute } }),
    cancel: async (id) => changePhone({ armed: armedWithout(id) }),
    cancelAll: async () => changePhone({ armed: [], tray: [] }),
    listScheduled: async () => usePhoneState.getState().armed.map(({ alert }) => alert),
    dismissThread: async (threadId) => changePhone({ tray: trayWithout(({ data }) => data.threadId === threadId) }),

    listen: (handler) => {
        tellApp = handler;
    },
    getLaunchTap: async () => {
        const tap = launchTap;
        launchTap = null;
        return tap;
    }
};
