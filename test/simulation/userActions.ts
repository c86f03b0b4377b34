import * as fc from 'fast-check';

import { editMessage, scheduleMessage, storeDraft } from '@/services/composeService';
import { deleteMessage, sendAgain } from '@/services/messageService';
import type { Core } from '@/services/reconcileService';
import { deleteRoutine, pauseAllRoutines, resumeRoutines, saveRoutine, setRoutineActive } from '@/services/routineService';
import { renameSender } from '@/services/senderService';
import { deleteAllData } from '@/services/settingsService';
import { deleteReceived, deleteThread, markThreadRead, markThreadUnread } from '@/services/threadService';
import { type Choices, delay, index, pick } from '@/test/simulation/choices';
import type { Thread } from '@/test/simulation/model';
import type { Phone } from '@/test/simulation/phone';
import { ALL_WEEK, DAY, instantAt, MINUTE, offsetAt, wallAt } from '@/test/simulation/wallClock';
import { exactly, inMinutes, messageForm } from '@/test/support/forms';

/** A call of the real services, and what it does to the model if it succeeds. */
export type Call = [run: (core: Core) => Promise<unknown>, record?: () => unknown];

const timeText = (minute: number) => new Date(minute * MINUTE).toISOString().slice(11, 16);

function exactTime(zone: string, wall: { day: number; minute: number }) {
    return { wall, timing: exactly(new Date(wall.day * DAY).toISOString().slice(0, 10), timeText(wall.minute)), at: instantAt(zone, wall.day, wall.minute) };
}

/** The form's fields, and the moment that they should come to. */
function chooseTime({ world: { now, zone } }: Phone, { exact, minutes }) {
    if (!exact && minutes > 0) return { timing: inMinutes(minutes), at: now + minutes * MINUTE };
    return exactTime(zone, wallAt('UTC', now + offsetAt(zone, now) + minutes * MINUTE));
}

function compose(phone: Phone, when, thread?: Thread, sealed = false): Call {
    const id = phone.newId();
    const { timing, at } = chooseTime(phone, when);
    const form = messageForm({ body: `Note ${id}`, threadId: thread?.id ?? null, timing, sealed });
    return [(core) => scheduleMessage(core, id, form), () => phone.model.compose(id, thread, at, form.body, sealed)];
}

function putRoutine({ model }: Phone, id: string, fields, senderName: string, besideId?: string): Call {
    return [(core) => saveRoutine(core, id, { ...fields, senderName, timeOfDay: timeText(fields.minute) }, besideId), () => model.saveRoutine(id, fields, senderName, besideId)];
}

function newRoutine(phone: Phone, rule, besideId?: string): Call {
    const id = phone.newId();
    return putRoutine(phone, id, { body: `Routine ${id}`, active: true, ...rule }, 'Coach', besideId);
}

const minuteOf = ({ world }: Phone, time) => time.fixed ?? (wallAt(world.zone, world.now).minute + time.fromNow + 1440) % 1440;

/** No call if the list is empty. */
const onOne = <Item>(items: Item[], position: number, call: (item: Item) => Call) => (items.length > 0 ? [call(pick(items, position))] : []);

const onThread = (weight: number, service, record: (model: Phone['model'], thread: Thread) => unknown) => ({
    weight,
    fields: { thread: index },
    make: ({ model }: Phone, step) => onOne(model.threads, step.thread, (thread) => [(core) => service(core, thread.id), () => record(model, thread)])
});

const minutes = fc.oneof(fc.constantFrom(1, 2, 5, 30), fc.integer({ min: -5, max: 180 }), fc.integer({ min: 1, max: 3 * 1440 }), fc.integer({ min: 1, max: 3650 * 1440 }));
const when = fc.record({ exact: fc.boolean(), minutes });
const weekdays = fc.oneof(fc.constant(ALL_WEEK), fc.subarray(ALL_WEEK, { minLength: 1 }));
// The fixed times are those that a clock change skips or repeats somewhere, and a plain one.
const time = fc.oneof(fc.record({ fixed: fc.constantFrom(0, 90, 135, 150, 540, 1410) }), fc.record({ fromNow: fc.integer({ min: -30, max: 90 }) }));
const maybe = <Value>(value: fc.Arbitrary<Value>) => fc.option(value, { freq: 2 });

export const USER_ACTIONS: Choices<Call[]> = {
    compose: {
        weight: 30,
        fields: { when, thread: maybe(index), sealed: fc.boolean(), taps: fc.constantFrom(1, 1, 2) },
        make: (phone, step) => Array(step.taps).fill(compose(phone, step.when, pick(phone.model.threads, step.thread), step.sealed))
    },
    edit: {
        weight: 12,
        fields: { note: index, when: maybe(when), thread: maybe(index), sealed: fc.boolean() },
        make: (phone, step) =>
            onOne(phone.model.pending, step.note, (note) => {
                const { zone } = phone.world;
                const { timing, ...time } = step.when ? chooseTime(phone, step.when) : exactTime(zone, wallAt(zone, note.at));
                const thread = step.thread === null ? note.thread : pick([undefined, ...phone.model.threads], step.thread);
                const form = messageForm({ body: `Edit ${phone.newId()}`, threadId: thread?.id ?? null, timing, sealed: step.sealed });
                return [(core) => editMessage(core, note.id, form), () => phone.model.edit(note.id, thread, time, form.body, form.sealed)];
            })
    },
    deleteNote: {
        weight: 12,
        fields: { note: index, from: fc.constantFrom('pending', 'delivered') },
        make: ({ model }, step) => onOne(model[step.from], step.note, ({ id }) => [(core) => deleteMessage(core, id), () => model.deleteNotes((note) => note.id === id)])
    },
    sendAgain: {
        weight: 5,
        fields: { note: index, delay },
        make: ({ model }, step) => onOne(model.delivered, step.note, ({ id }) => [(core) => sendAgain(core, id, step.delay), () => model.sendAgain(model.note(id), step.delay)])
    },
    draft: {
        weight: 4,
        fields: { body: fc.constantFrom(null, 'Dear', 'Dear me') },
        make: ({ model }, { body }) => [[(core) => storeDraft(core, body && messageForm({ body })), () => (model.draft = body)]]
    },
    burstOfNotes: {
        weight: 1,
        fields: { count: fc.integer({ min: 45, max: 70 }), apart: fc.constantFrom(0, 1, 45, 1440) },
        make: (phone, { count, apart }) => Array.from({ length: count }, (_, nth) => compose(phone, { exact: false, minutes: 5 + ((nth * 37) % count) * apart }))
    },

    rename: {
        weight: 6,
        fields: { thread: index, name: fc.constantFrom('Monday Me', 'Coach', '') },
        make: ({ model }, { name, ...step }) =>
            onOne(model.threads, step.thread, (thread) => [(core) => renameSender(core, thread.id, name), () => (thread.name = name || 'Your Past')])
    },
    markRead: onThread(8, markThreadRead, (model, thread) => model.markRead(thread)),
    markUnread: onThread(4, markThreadUnread, (model, thread) => model.markUnread(thread)),
    deleteThread: onThread(4, deleteThread, (model, thread) => model.deleteThread(thread)),
    deleteReceived: onThread(4, deleteReceived, (model, thread) => model.deleteNotes((note) => note.delivered && note.thread === thread)),
    deleteAll: { weight: 1, make: ({ model }) => [[(core) => deleteAllData(core, { removeCopies: async () => {} }), () => model.deleteAll()]] },

    addRoutine: {
        weight: 20,
        fields: { weekdays, time, beside: maybe(index) },
        make: (phone, step) => [newRoutine(phone, { weekdays: step.weekdays, minute: minuteOf(phone, step.time) }, pick(phone.model.routines, step.beside)?.id)]
    },
    editRoutine: {
        weight: 10,
        fields: { routine: index, weekdays: maybe(weekdays), time: maybe(time), active: maybe(fc.boolean()), reword: fc.boolean(), name: maybe(fc.constant('Trainer')) },
        make: (phone, step) =>
            onOne(phone.model.routines, step.routine, (old) => {
                const rule = { weekdays: step.weekdays ?? old.weekdays, minute: step.time ? minuteOf(phone, step.time) : old.minute };
                const body = step.reword ? `Edit ${phone.newId()}` : old.body;
                return putRoutine(phone, old.id, { ...rule, body, active: step.active ?? old.active }, step.name ?? old.thread.name);
            })
    },
    switchRoutine: {
        weight: 7,
        fields: { routine: index },
        make: ({ model }, step) =>
            onOne(model.routines, step.routine, (routine) => {
                const active = !routine.active;
                return [(core) => setRoutineActive(core, routine.id, active), () => model.revise(routine, { active })];
            })
    },
    deleteRoutine: {
        weight: 3,
        fields: { routine: index },
        make: ({ model }, step) => onOne(model.routines, step.routine, ({ id }) => [(core) => deleteRoutine(core, id), () => model.deleteRoutine(id)])
    },
    pauseAll: { weight: 3, make: ({ model }) => [[pauseAllRoutines, () => model.pauseAll()]] },
    resume: { weight: 6, make: ({ model }) => [[resumeRoutines, () => model.resume()]] },
    burstOfRoutines: {
        weight: 1,
        fields: { count: fc.integer({ min: 5, max: 11 }), days: fc.constantFrom(6, 7), time, apart: fc.constantFrom(0, 20) },
        make: (phone, { count, days, apart, ...step }) =>
            Array.from({ length: count }, (_, nth) => newRoutine(phone, { weekdays: ALL_WEEK.slice(0, days), minute: (minuteOf(phone, step.time) + nth * apart) % 1440 }))
    },

    testAlert: { weight: 3, make: () => [[(core) => core.reconcile({ sendTest: true })]] },
    timer: { weight: 12, make: () => [[(core) => core.reconcile()]] }
};
