import * as fc from 'fast-check';

import { type Choices, delay, index, oneOf, pick } from '@/test/simulation/choices';
import type { Phone } from '@/test/simulation/phone';
import { USER_ACTIONS } from '@/test/simulation/userActions';
import { DAY, MINUTE } from '@/test/simulation/wallClock';

// Among them: both sides of the date line, a half-hour clock change, clock changes at and just before midnight, and a 45-minute offset.
export const zone = fc.constantFrom(
    'Europe/Berlin',
    'America/New_York',
    'Asia/Tokyo',
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
    'Australia/Lord_Howe',
    'America/Santiago',
    'America/Nuuk',
    'Asia/Kathmandu'
);

const fault = fc.oneof(
    { weight: 3, arbitrary: fc.constant(null) },
    { weight: 1, arbitrary: fc.record({ kind: fc.constantFrom('death', 'error', 'outage'), after: fc.oneof(fc.nat(12), fc.nat(30), fc.nat(120)) }, { noNullPrototype: true }) }
);

const flip = (permission: string) => (permission === 'granted' ? 'denied' : 'granted');

async function withFault(phone: Phone, step, work: () => Promise<void>) {
    phone.fault = step.fault && { ...step.fault };
    await work();
    phone.fault = null;
}

/** Starts every call at once. They must take effect in that order. */
async function act(phone: Phone, actions): Promise<boolean> {
    const { core } = phone;
    const calls = actions.flatMap((action) => USER_ACTIONS[action.do].make(phone, action));
    const outcomes = await phone.attempt(calls.map(([run]) => run(core)));
    calls.forEach(([, record], nth) => outcomes[nth].status === 'fulfilled' && record?.());
    return calls.length === 1 && outcomes[0].value?.alertFailed === false && phone.system.permission === 'granted';
}

async function pressSendAgain(phone: Phone, { id, data }, step) {
    await Promise.all(Array.from({ length: step.times }, () => phone.send({ kind: 'resend', id, data, delay: step.delay })));
    if (phone.changesStored > 0) phone.model.sendAgainFromAlert(id, data, step.delay);
}

function shiftClock(phone: Phone, by: number) {
    phone.world.now += by;
    phone.clockError += by;
    phone.system.followDevice();
    phone.disturb();
    return phone.waitUntil(phone.world.now);
}

function forceStop(phone: Phone) {
    phone.kill();
    if (phone.system.isAndroid) phone.system.dropAlarms();
}

const action = oneOf(USER_ACTIONS);

export const LIFE_EVENTS: Choices<unknown> = {
    use: {
        weight: 50,
        fields: { actions: fc.oneof(fc.tuple(action), fc.array(action, { minLength: 1, maxLength: 3 })), fault },
        make: async (phone, step) => {
            if (!phone.inForeground) await phone.open();
            await withFault(phone, step, () => phone.turn(() => act(phone, step.actions)));
        }
    },
    open: { weight: 6, fields: { fault }, make: (phone, step) => withFault(phone, step, () => phone.open()) },
    leave: { weight: 4, make: (phone) => (phone.inForeground = false) },
    kill: { weight: 3, make: (phone) => phone.kill() },
    forceStop: { weight: 2, make: forceStop },

    tapWithOtherTriggers: {
        weight: 3,
        fields: { alert: index, fault },
        make: async (phone, step) => {
            const alert = pick(phone.system.tray, step.alert);
            const triggers = () => [phone.send({ ...alert, kind: 'tapped' }), phone.core.reconcile(), phone.send({ ...alert, kind: 'tapped' }), phone.core.reconcile()];
            if (alert) await withFault(phone, step, () => phone.turn(async () => void (await phone.attempt(triggers()))));
        }
    },
    pressSendAgain: {
        weight: 6,
        fields: { alert: fc.nat(2), delay, times: fc.integer({ min: 1, max: 3 }), fault },
        make: async (phone, step) => {
            // It stays in the tray, so that a later step can repeat the event.
            const alert = pick(phone.system.tray, step.alert);
            if (alert?.data.threadId) await withFault(phone, step, () => phone.turn(() => pressSendAgain(phone, alert, step)));
        }
    },

    wait: {
        weight: 14,
        fields: { seconds: fc.oneof(fc.nat(600), fc.nat(3 * 3600), fc.nat(2 * 86_400)), fault },
        make: (phone, step) => withFault(phone, step, () => phone.waitUntil(phone.world.now + step.seconds * 1000))
    },
    waitForNextAlert: {
        weight: 10,
        fields: { past: fc.constantFrom(0, -1, 1, 10 * MINUTE, 60 * MINUTE), fault },
        make: async (phone, step) => {
            const dueAt = phone.system.nextAlarm()?.dueAt;
            if (dueAt < phone.world.now + 30 * DAY) await withFault(phone, step, () => phone.waitUntil(dueAt + step.past));
        }
    },
    switchOff: {
        weight: 2,
        fields: { days: fc.constantFrom(3, 8, 70, 400), hibernated: fc.boolean() },
        make: (phone, { days, hibernated }) => {
            if (hibernated) forceStop(phone);
            else phone.kill();
            return phone.waitUntil((phone.world.now += days * DAY));
        }
    },

    setClock: {
        weight: 4,
        fields: { sign: fc.constantFrom(1, -1), by: fc.constantFrom(1000, 10 * MINUTE, 60 * MINUTE, DAY, 9 * DAY, 365 * DAY) },
        make: (phone, { sign, by }) => shiftClock(phone, sign * by)
    },
    correctClock: { weight: 3, make: (phone) => shiftClock(phone, -phone.clockError) },
    goOverPastDaysAgain: {
        weight: 2,
        fields: { days: fc.constantFrom(2, 9), first: fc.constantFrom('deleteReceived', 'deleteThread', 'timer'), thread: index },
        make: async (phone, { days, first, thread }) => {
            await phone.open();
            await phone.turn(() => act(phone, [{ do: first, thread }]));
            for (const by of [-days * DAY, (days - 1) * DAY, DAY]) {
                await shiftClock(phone, by);
                await phone.open();
            }
        }
    },
    travel: {
        weight: 6,
        fields: { zone, dateFollows: fc.boolean() },
        make: (phone, step) => {
            const from = phone.world.deviceZone;
            phone.world.deviceZone = step.zone;
            if (step.dateFollows) phone.followZone();
            else phone.inForeground = false;
            phone.system.followDevice(from);
            phone.disturb();
            return phone.waitUntil(phone.world.now);
        }
    },

    switchPermission: {
        weight: 2,
        make: (phone) => {
            phone.system.permission = flip(phone.system.permission);
            phone.disturb();
        }
    },
    switchExactAlarms: {
        weight: 2,
        make: (phone) => {
            if (phone.system.isAndroid) phone.system.exactAlarms = flip(phone.system.exactAlarms);
            if (phone.system.exactAlarms === 'denied') forceStop(phone);
            phone.disturb();
        }
    }
};
