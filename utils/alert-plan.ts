import { EVERY_DAY } from '@/constants/defaults';
import { DAY_MS, LATE_ALERT_GRACE_MS, MAX_ALERT_UNITS, MAX_ARMED_ALERTS, MAX_UNFOLDED_SLOTS } from '@/constants/limits';
import type { Message, Routine, Weekday, WithSender } from '@/types/entities';
import type { Alert } from '@/types/scheduler';
import { splitTimeOfDay } from '@/utils/local-time';
import { nextOccurrence } from '@/utils/routine-occurrences';
import { clipText } from '@/utils/text';

export const TEST_ALERT_ID = 'morrowpost:test';
const REMINDER_ID = 'morrowpost:open-me';
const TEST_ALERT_DELAY_MS = 5000;
/** How many armed alerts are still to come when the user is asked to open the app. */
const ALERTS_LEFT_AT_REMINDER = 5;

export interface PlanInput {
    now: Date;
    /** The soonest `MAX_ARMED_ALERTS` of `pendingCount`. */
    pending: readonly WithSender<Message>[];
    pendingCount: number;
    routines: readonly WithSender<Routine>[];
    /** Armed alerts that stay as they are, and keep their places. */
    kept: readonly Alert[];
    /** Whether places are refilled in the background as alerts fire. If not, someone has to open the app. */
    refillsItself: boolean;
}

export interface AlertPlan {
    alerts: Alert[];
    waiting: number;
}

function ownAlert(id: string, fireAt: number, body: string): Alert {
    return { id, title: 'Morrowpost', body, data: {}, fireAt: new Date(fireAt).toISOString(), repeat: null };
}

export function testAlert(now: Date): Alert {
    return ownAlert(TEST_ALERT_ID, now.getTime() + TEST_ALERT_DELAY_MS, 'This is how your notes will ring.');
}

function messageAlert({ id, threadId, senderName, body, deliverAt }: WithSender<Message>): Alert {
    return { id: `message:${id}`, title: senderName, body: clipText(body, MAX_ALERT_UNITS), data: { threadId, messageId: id }, fireAt: deliverAt, repeat: null };
}

function routineAlerts(routines: readonly WithSender<Routine>[], now: Date): Alert[] {
    const active = routines.filter((routine) => routine.active);
    const crowded = active.reduce((slots, routine) => slots + routine.weekdays.length, 0) > MAX_UNFOLDED_SLOTS;

    return active.flatMap(({ id, threadId, senderName, body, weekdays, timeOfDay, nextOwedDate }) => {
        const slots: readonly (Weekday | null)[] = crowded && weekdays.length === EVERY_DAY.length ? [null] : weekdays;
        const content = { title: senderName, body: clipText(body, MAX_ALERT_UNITS), data: { threadId, routineId: id } };
        return slots.map((weekday) => ({
            ...content,
            id: `routine:${id}:${weekday ?? 'daily'}`,
            fireAt: nextOccurrence({ weekdays: weekday ? [weekday] : weekdays, timeOfDay }, now, nextOwedDate).toISOString(),
            repeat: { weekday, ...splitTimeOfDay(timeOfDay) }
        }));
    });
}

const soonestFirst = (alerts: Alert[]): Alert[] => alerts.sort((first, second) => Date.parse(first.fireAt) - Date.parse(second.fireAt));

/** `rotating` alerts give up their place once they have fired. */
function fillPlaces(slots: Alert[], oneOffs: Alert[], places: number): { fixed: Alert[]; rotating: Alert[] } {
    if (slots.length < places) return { fixed: slots, rotating: oneOffs.slice(0, places - slots.length) };
    return { fixed: [], rotating: soonestFirst([...oneOffs, ...slots]).slice(0, Math.max(0, places)) };
}

/** The alerts that should be armed beside the kept ones. */
export function planAlerts({ now, pending, pendingCount, routines, kept, refillsItself }: PlanInput): AlertPlan {
    const slots = routineAlerts(routines, now).filter((slot) => !kept.some(({ id }) => id === slot.id));
    const places = MAX_ARMED_ALERTS - kept.length;
    const needsReminder = !refillsItself && slots.length + pendingCount > places;

    const { fixed, rotating } = fillPlaces(slots, pending.map(messageAlert), needsReminder ? places - 1 : places);
    const alerts = [...fixed, ...rotating];
    const waiting = slots.length + pendingCount - alerts.length;

    const remindAfter = rotating[Math.max(0, rotating.length - 1 - ALERTS_LEFT_AT_REMINDER)];
    if (needsReminder && remindAfter)
        alerts.push(ownAlert(REMINDER_ID, Date.parse(remindAfter.fireAt) + 1000, 'More notes are on the way. Open Morrowpost so that they can ring.'));
    // Soonest first, in case the process dies while arming.
    return { alerts: soonestFirst(alerts), waiting };
}

/** Whether the alert fell due so recently that the system may still be about to show it. */
export function isJustDue({ fireAt, repeat }: Alert, now: Date): boolean {
    const elapsed = now.getTime() - Date.parse(fireAt);
    const period = repeat ? (repeat.weekday ? 7 : 1) * DAY_MS : Infinity;
    return elapsed >= 0 && elapsed % period < LATE_ALERT_GRACE_MS;
}

const timeOf = ({ fireAt, repeat }: Alert): string => (repeat ? `${repeat.weekday} ${repeat.hour}:${repeat.minute}` : fireAt);

/** The same words at the same time. For a repeat that is its weekday and time, whichever week it starts in. */
export function saysTheSame(first: Alert, second: Alert): boolean {
    return first.body === second.body && timeOf(first) === timeOf(second);
}

export function isSameAlert(first: Alert, second: Alert): boolean {
    return first.id === second.id && first.title === second.title && first.data.threadId === second.data.threadId && saysTheSame(first, second);
}

/** Those of the repeats that a routine would still arm as they are. */
export function unchangedRepeats(repeats: readonly Alert[], routines: readonly WithSender<Routine>[], now: Date): Alert[] {
    const slots = repeats.length > 0 ? routineAlerts(routines, now) : [];
    return repeats.filter((repeat) => slots.some((slot) => isSameAlert(slot, repeat)));
}
