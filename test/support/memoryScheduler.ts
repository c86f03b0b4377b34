import type { FakeClock, Moment } from '@/test/support/fakeClock';
import type { Alert, AlertData, AlertEvent, AlertRef, AlertRepeat, Permission, Scheduler } from '@/types/scheduler';

function nextFiring({ weekday, hour, minute }: AlertRepeat, after: Date): number {
    for (let days = 0; ; days++) {
        const date = [after.getFullYear(), after.getMonth(), after.getDate() + days] as const;
        const at = new Date(...date, hour, minute);
        if (at > after && (weekday === null || new Date(...date, 12).getDay() === weekday % 7)) return at.getTime();
    }
}

/** A notification system with no faults of its own: a list whose items fire as the fake clock advances. */
export class MemoryScheduler implements Scheduler {
    wakesAppOnDelivery = true;
    permission: Permission = 'granted';
    /** What the user says when asked. Null leaves the permission as it is. */
    answer: Permission | null = null;
    exactAlarms: Permission = 'granted';
    launchTap: AlertRef | null = null;
    /** Makes the matching calls throw. */
    failWhen: (call: 'schedule' | 'cancel' | 'cancelAll' | 'requestPermission', id?: string) => boolean = () => false;

    /** Each of those calls so far, such as `schedule message:1`. */
    calls: string[] = [];
    /** Every alert ever shown. `fireAt` is the moment it was shown. */
    rung: Alert[] = [];
    tray: Alert[] = [];
    /** The most that were ever armed at once. */
    mostArmed = 0;

    private readonly clock: FakeClock;
    private readonly items = new Map<string, { alert: Alert; nextAt: number }>();
    private handler: ((event: AlertEvent) => Promise<void>) | null = null;

    constructor(clock: FakeClock) {
        this.clock = clock;
    }

    /** Soonest first. */
    get armed(): Alert[] {
        return this.soonestFirst().map(({ alert }) => alert);
    }

    /** Moves the clock forward, firing each item on the way. Those that the clock was set past fire first, late. */
    async advanceTo(moment: Moment) {
        const end = new Date(moment).getTime();
        for (let [item] = this.soonestFirst(); item && item.nextAt <= end; [item] = this.soonestFirst()) {
            const { alert } = item;
            this.clock.set(Math.max(item.nextAt, this.clock.now().getTime()));
            if (alert.repeat) item.nextAt = nextFiring(alert.repeat, this.clock.now());
            else this.items.delete(alert.id);

            if (this.permission === 'granted') {
                const shown = { ...alert, fireAt: this.clock.now().toISOString() };
                this.rung.push(shown);
                this.tray = [...this.tray.filter(({ id }) => id !== alert.id), shown];
            }
            if (this.wakesAppOnDelivery) await this.emit({ kind: 'shown', id: alert.id, data: alert.data });
        }
        this.clock.set(end);
    }

    advanceBy(milliseconds: number) {
        return this.advanceTo(this.clock.now().getTime() + milliseconds);
    }

    async emit(event: AlertEvent) {
        await this.handler?.(event);
    }

    /** Null stands for an app that is closed, and hears nothing. */
    listen(handler: ((event: AlertEvent) => Promise<void>) | null) {
        this.handler = handler;
    }

    async requestPermission() {
        this.record('requestPermission');
        return (this.permission = this.answer ?? this.permission);
    }

    getPermission = async () => this.permission;
    getExactAlarmPermission = async () => this.exactAlarms;
    getLaunchTap = async () => this.launchTap;
    listScheduled = async () => this.armed;

    async scheduleOnce(id: string, fireAt: Date, title: string, body: string, data: AlertData) {
        this.arm({ id, title, body, data, repeat: null }, fireAt);
    }

    async scheduleWeekly(id: string, weekday: number, hour: number, minute: number, title: string, body: string, data: AlertData, firstAt: Date) {
        this.arm({ id, title, body, data, repeat: { weekday, hour, minute } }, firstAt);
    }

    async scheduleDaily(id: string, hour: number, minute: number, title: string, body: string, data: AlertData, firstAt: Date) {
        this.arm({ id, title, body, data, repeat: { weekday: null, hour, minute } }, firstAt);
    }

    async cancel(id: string) {
        this.record('cancel', id);
        this.items.delete(id);
    }

    async cancelAll() {
        this.record('cancelAll');
        this.items.clear();
        this.tray = [];
    }

    async dismissThread(threadId: string) {
        this.tray = this.tray.filter(({ data }) => data.threadId !== threadId);
    }

    private soonestFirst() {
        return [...this.items.values()].sort((first, second) => first.nextAt - second.nextAt);
    }

    private record(call: Parameters<MemoryScheduler['failWhen']>[0], id?: string) {
        this.calls.push(id ? `${call} ${id}` : call);
        if (this.failWhen(call, id)) throw new Error(`The system refused to ${call}`);
    }

    private arm(content: Omit<Alert, 'fireAt'>, at: Date) {
        this.record('schedule', content.id);
        if (!(at > this.clock.now())) throw new Error('An alert must be in the future');
        this.items.set(content.id, { alert: { ...content, fireAt: at.toISOString() }, nextAt: at.getTime() });
        this.mostArmed = Math.max(this.mostArmed, this.items.size);
    }
}
