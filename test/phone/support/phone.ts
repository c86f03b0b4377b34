import { randomUUID } from 'node:crypto';

import { Platform } from 'react-native';

import { createSqlRepository } from '@/lib/sqlite/repository';
import { answerAlerts, type Destination } from '@/services/alertEventService';
import { scheduleMessage } from '@/services/composeService';
import { type Core, createCore } from '@/services/reconcileService';
import { saveRoutine } from '@/services/routineService';
import { FakeAndroid } from '@/test/phone/support/fakeAndroid';
import { FakeIos } from '@/test/phone/support/fakeIos';
import type { Shown } from '@/test/phone/support/fakeSystem';
import { inMinutes, messageForm, routineForm } from '@/test/support/forms';
import { openSqlJs } from '@/test/support/sqlite';
import { setZone } from '@/test/support/zone';
import type { Message, MessageForm, RoutineForm } from '@/types/entities';
import type { Repository } from '@/types/repository';

export const isAndroid = Platform.OS === 'android';

/** Long enough for anything that the system or the adapter puts off. */
const SETTLING_MS = 2000;

export const createSystem = () => (isAndroid ? new FakeAndroid() : new FakeIos()) as FakeAndroid & FakeIos;

/** The real core, SQL, adapter and Notifee JavaScript, over a fake system. */
class Phone {
    system = createSystem();
    /** Where each tap has led. */
    destinations: Destination[] = [];
    core: Core;
    private followLaunch: () => Promise<void>;
    private startedWithoutScreens = false;

    constructor(private repository: Repository) {
        this.system.startProcess = () => {
            this.startedWithoutScreens = true;
            // As in Hermes, `Date` takes the zone when the runtime starts, and keeps it.
            setZone(this.system.zone);
            jest.resetModules();
            jest.doMock('expo-localization', () => ({ getCalendars: () => [{ timeZone: this.system.zone }] }));
            this.system.attach(jest.requireActual('react-native'));
            const { scheduler } = jest.requireActual('@/lib/notifee/adapter');
            const clock = jest.requireActual('@/lib/clock').createClock();
            this.core = createCore({ openRepository: async () => repository, scheduler, clock, newId: randomUUID });
            this.followLaunch = answerAlerts(this.core, (destination) => this.destinations.push(destination));
        };
    }

    /** Lets time pass, but only for as long as the work is waiting. */
    async finish<Result>(work: Promise<Result>): Promise<Result> {
        let settled = false;
        void Promise.allSettled([work]).then(() => (settled = true));
        await jest.advanceTimersByTimeAsync(0);
        while (!settled) await jest.advanceTimersByTimeAsync(50);
        return work;
    }

    /** What the root component does when it mounts. */
    async open() {
        const wasClosed = this.system.appState === 'closed';
        this.system.appState = 'foreground';
        if (wasClosed) this.system.startProcess();
        this.startedWithoutScreens = false;
        await this.finish(this.core.reconcile({ launched: true }));
        await this.finish(this.followLaunch());
    }

    async leave(appState: 'foreground' | 'background' | 'closed' = 'closed') {
        await jest.advanceTimersByTimeAsync(SETTLING_MS);
        this.system.appState = appState;
    }

    async wait(milliseconds: number) {
        const end = Date.now() + milliseconds;
        const nextAt = () => Math.min(...this.system.armed().map(({ at }) => at));
        while (nextAt() <= end) {
            await jest.advanceTimersByTimeAsync(Math.max(0, nextAt() - Date.now()));
            for (const { id, at } of this.system.armed()) if (at <= Date.now()) this.system.fire(id);
            await this.settle();
        }
        await jest.advanceTimersByTimeAsync(Math.max(0, end - Date.now()));
    }

    /** Stops at the instant when the next alert fires, before the app has answered it. */
    async fireNext() {
        const [{ id, at }] = this.system.armed().sort((first, second) => first.at - second.at);
        await jest.advanceTimersByTimeAsync(at - Date.now());
        this.system.fire(id);
        return at;
    }

    /** Taps the notification, or the action with this title. */
    async press(shown: Shown, actionTitle?: string) {
        const action = shown.actions.find(({ title }) => title === actionTitle);
        if (actionTitle && !action) throw new Error(`The notification has no "${actionTitle}" action`);
        if (this.system.press(shown, action)) {
            if (this.system.appState === 'closed') await this.open();
            this.system.appState = 'foreground';
        }
        await this.settle();
    }

    async write(body: string, minutes: number, fields: Partial<MessageForm> = {}) {
        const { result } = await this.finish(scheduleMessage(this.core, randomUUID(), messageForm({ body, timing: inMinutes(minutes), ...fields })));
        return (result as { saved: Message }).saved;
    }

    async addRoutine(fields: Partial<RoutineForm> = {}) {
        return (await this.finish(saveRoutine(this.core, randomUUID(), routineForm(fields)))).result;
    }

    pending() {
        return this.repository.read((reader) => reader.listPending({ offset: 0, limit: 100 }));
    }

    rung<Key extends keyof Shown>(key: Key) {
        return this.system.rung.map((shown) => shown[key]);
    }

    /** A process that was started for an event is ended soon after, so each event meets a cold start. */
    private async settle() {
        await jest.advanceTimersByTimeAsync(SETTLING_MS);
        if (this.startedWithoutScreens) this.system.appState = 'closed';
    }
}

/** The app is open, in Berlin, and by default it is 08:00 on Monday 1 June 2026. */
export async function startPhone(localTime = '2026-06-01T08:00', systemState: Partial<FakeAndroid> = {}) {
    jest.useRealTimers();
    const repository = await createSqlRepository(await openSqlJs());
    await repository.transaction((store) => store.updateSettings({ permissionAsked: true }));

    const phone = new Phone(repository);
    Object.assign(phone.system, { zone: 'Europe/Berlin' }, systemState);
    setZone(phone.system.zone);
    jest.useFakeTimers({ now: new Date(localTime) });
    await phone.open();
    return phone;
}
