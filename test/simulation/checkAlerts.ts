import assert from 'node:assert/strict';

import type { Model, Note, Routine } from '@/test/simulation/model';
import type { Alarm, NotificationSystem, World } from '@/test/simulation/system';
import { firstAfter, MINUTE } from '@/test/simulation/wallClock';

interface Wanted {
    key: string;
    at: number;
    source: Note | Routine;
}

const LONGEST_LINGER = 90 * MINUTE;

const keyOf = ({ alert: { data, repeat } }: Alarm) => (repeat ? `${data.routineId} ${repeat.weekday}` : data.messageId);
const soonest = (wanted: Wanted[], count: number) => [...wanted].sort((first, second) => first.at - second.at).slice(0, Math.max(0, count));

function insist(holds: unknown, complaint: string, alarm: Alarm) {
    if (!holds) assert.fail(`${complaint}: ${JSON.stringify(alarm)}`);
}

function routineSlots(model: Model, { now, zone }: World): Wanted[] {
    const active = model.routines.filter((routine) => routine.active);
    const folded = active.flatMap(({ weekdays }) => weekdays).length > 40;
    return active.flatMap((source) =>
        (folded && source.weekdays.length === 7 ? [null] : source.weekdays).map((weekday) => {
            const rule = { minute: source.minute, weekdays: weekday ? [weekday] : source.weekdays };
            return { key: `${source.id} ${weekday}`, at: firstAfter(zone, rule, now, source.owedFromDay).at, source };
        })
    );
}

const unreadNotesOf = (model: Model, { alert: { data } }: Alarm) =>
    model.notes.filter((note) => note.delivered && !note.read && (data.routineId ? note.routineId === data.routineId : note.id === data.messageId));

/** Nothing deleted, paused or reworded rings. */
export function checkStillMeant(model: Model, alarm: Alarm) {
    const { data, body } = alarm.alert;
    if (data.messageId) insist(model.note(data.messageId)?.body === body, 'A deleted or reworded note rings', alarm);
    if (data.routineId) insist(model.routine(data.routineId)?.body === body && model.routine(data.routineId).active, 'A deleted, paused or reworded routine rings', alarm);
}

/** A late alert may be taken back only if its note was read, changed or deleted, or is over an hour old. */
export function checkNotSwallowed(model: Model, { now }: World, alarm: Alarm) {
    const isAwaited = now - alarm.dueAt <= 60 * MINUTE && unreadNotesOf(model, alarm).some(({ at, everRead }) => at === alarm.dueAt && !everRead);
    insist(!isAwaited, 'A due alert was taken back before it was shown', alarm);
}

/** After a clean reconcile, the armed set is the wanted set. */
export function checkArmed(model: Model, world: World, system: NotificationSystem) {
    const alarms = [...system.alarms.values()];
    for (const alarm of alarms) {
        checkStillMeant(model, alarm);
        if (alarm.rule) insist(alarm.rule.minute === model.routine(alarm.alert.data.routineId).minute, 'A repeat is at the wrong time of day', alarm);
    }
    // Routines are left as they are until the restart.
    if (world.zone !== world.deviceZone) return;

    const slots = routineSlots(model, world);
    const reminder = alarms.find(({ alert }) => alert.body.includes('Open Morrowpost'));
    const lingering = alarms.filter((alarm) => alarm !== reminder && (!alarm.alert.data.threadId || Date.parse(alarm.alert.fireAt) <= world.now));
    for (const alarm of lingering) {
        const moments = alarm.alert.data.threadId ? unreadNotesOf(model, alarm).map(({ at }) => at) : [Date.parse(alarm.alert.fireAt)];
        const isRecent = moments.some((at) => Math.abs(world.now - at) < LONGEST_LINGER);
        insist(isRecent && (!alarm.alert.repeat || slots.some(({ key }) => key === keyOf(alarm))), 'An old alert still holds a place', alarm);
    }

    const openSlots = slots.filter(({ key }) => !lingering.some((alarm) => keyOf(alarm) === key));
    const oneOffs = model.pending.map((source) => ({ key: source.id, at: source.at, source }));
    const candidates = [...openSlots, ...oneOffs];
    const needsReminder = !system.isAndroid && candidates.length + lingering.length > 60;
    const places = 60 - lingering.length - Number(needsReminder);
    const wanted = openSlots.length < places ? [...openSlots, ...soonest(oneOffs, places - openSlots.length)] : soonest(candidates, places);

    const unarmed = new Map(candidates.map((candidate) => [candidate.key, candidate]));
    const armed = alarms
        .filter((alarm) => alarm !== reminder && !lingering.includes(alarm))
        .map((alarm) => {
            const candidate = unarmed.get(keyOf(alarm));
            insist(unarmed.delete(keyOf(alarm)), 'An alert is not wanted, or is armed twice', alarm);
            checkAlarm(system, alarm, candidate);
            return candidate;
        });
    // By time, since it is open which of two alerts of one moment gets the last place.
    const timesOf = (list: Wanted[]) => soonest(list, Infinity).map(({ at }) => at);
    assert.equal(timesOf(armed).join('\n'), timesOf(wanted).join('\n'), `The ${armed.length} armed alerts are not the ${wanted.length} wanted`);

    assert.equal(Boolean(reminder), needsReminder, 'A reminder to open the app is armed when, and only when, alerts wait for it');
    if (reminder) insist(reminder.dueAt > world.now && reminder.dueAt < soonest([...unarmed.values()], 1)[0].at + MINUTE, 'The reminder comes too late', reminder);
}

function checkAlarm(system: NotificationSystem, alarm: Alarm, { at, source: { thread } }: Wanted) {
    const { title, data, fireAt } = alarm.alert;
    insist(title === thread.name && data.threadId === thread.id, 'An alert names the wrong thread', alarm);
    // iOS ignores the week in which a repeat starts.
    insist(Date.parse(fireAt) === at && (alarm.rule || alarm.dueAt === at), 'An alert is at the wrong time', alarm);
    insist(alarm.alive || system.permission === 'denied', 'An alert is listed but will not ring', alarm);
    insist(alarm.lateBy === 0 || system.exactAlarms === 'denied', 'An alert is inexact though it need not be', alarm);
}
