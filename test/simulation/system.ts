import { ALL_WEEK, DAY, firstAfter, MINUTE, offsetAt, type Rule, wallAt, weekdayOf } from '@/test/simulation/wallClock';
import type { Alert, Permission, Scheduler } from '@/types/scheduler';

export interface World {
    /** What the device's clock reads, right or wrong. */
    now: number;
    deviceZone: string;
    /** The zone that the app's `Date` is in. */
    zone: string;
}

export interface Alarm {
    alert: Alert;
    /** When the system will really fire it, which is not always what it lists. */
    dueAt: number;
    lateBy: number;
    /** A dead alarm is still listed. */
    alive: boolean;
    /** The wall-clock fields by which iOS repeats it. */
    rule?: Rule;
}

/**
 * A phone's notification system, bad habits included. Android repeats at fixed intervals, is late without exact alarms, and lists alarms that it has
 * dropped. iOS keeps wall-clock fields with no zone, and ignores what is scheduled without permission.
 */
export class NotificationSystem {
    permission: Permission = 'granted';
    exactAlarms: Permission = 'granted';
    readonly alarms = new Map<string, Alarm>();
    tray: Alert[] = [];
    /** Live alarms that were due, and were cancelled or replaced before they were shown. */
    swallowed: Alarm[] = [];
    /** Noted rather than thrown, since the app catches what a scheduler throws. */
    readonly misuses: string[] = [];
    readonly isAndroid: boolean;
    private readonly world: World;
    private inexactAlarms = 0;

    constructor(world: World, isAndroid: boolean) {
        this.world = world;
        this.isAndroid = isAndroid;
    }

    nextAlarm(): Alarm | undefined {
        let next: Alarm | undefined;
        for (const alarm of this.alarms.values()) if (alarm.alive && !(next && next.dueAt + next.lateBy <= alarm.dueAt + alarm.lateBy)) next = alarm;
        return next;
    }

    fire(alarm: Alarm) {
        const { alert } = alarm;
        if (this.permission === 'granted') this.tray = [alert, ...this.tray.filter(({ id }) => id !== alert.id)];
        if (!alert.repeat) this.alarms.delete(alert.id);
        else if (alarm.rule) this.aimByWallClock(alarm);
        else while (alarm.dueAt <= this.world.now) alarm.dueAt += (alert.repeat.weekday ? 7 : 1) * DAY;
    }

    dropAlarms() {
        for (const alarm of this.alarms.values()) alarm.alive = false;
    }

    /** Call once the clock or the zone has changed. */
    followDevice(previousZone = this.world.deviceZone) {
        for (const alarm of this.isAndroid ? [] : this.alarms.values()) {
            const at = Date.parse(alarm.alert.fireAt);
            if (alarm.rule) this.aimByWallClock(alarm);
            else alarm.dueAt += offsetAt(previousZone, at) - offsetAt(this.world.deviceZone, at);
        }
    }

    /** The system as one process sees it. `gate` runs before each call, and may throw. */
    connect(gate: (call: string) => void, listen: Scheduler['listen']): Scheduler {
        const calls = {
            requestPermission: () => this.permission,
            getPermission: () => this.permission,
            getExactAlarmPermission: () => this.exactAlarms,
            getLaunchTap: () => null,
            listScheduled: () => Array.from(this.alarms.values(), ({ alert }) => alert),
            scheduleOnce: (id, at, title, body, data) => this.arm({ id, title, body, data, repeat: null }, at),
            scheduleWeekly: (id, weekday, hour, minute, title, body, data, at) => this.arm({ id, title, body, data, repeat: { weekday, hour, minute } }, at),
            scheduleDaily: (id, hour, minute, title, body, data, at) => this.arm({ id, title, body, data, repeat: { weekday: null, hour, minute } }, at),
            cancel: (id) => this.disarm(id),
            cancelAll: () => {
                this.alarms.clear();
                this.tray = [];
            },
            dismissThread: (threadId) => void (this.tray = this.tray.filter(({ data }) => data.threadId !== threadId))
        };
        const scheduler = { wakesAppOnDelivery: this.isAndroid, listen } as Scheduler;
        for (const [name, call] of Object.entries(calls)) {
            scheduler[name] = async (...args) => {
                gate(name);
                return call(...args);
            };
        }
        return scheduler;
    }

    private aimByWallClock(alarm: Alarm) {
        alarm.dueAt = firstAfter(this.world.deviceZone, alarm.rule, this.world.now).at;
    }

    /** iOS reads the fields off the start in the device's zone, so they are the ones asked for only if the app's zone is the same. */
    private wallClockRule({ weekday, hour, minute }: Alert['repeat'], start: number): Rule {
        const { zone, deviceZone } = this.world;
        if (zone === deviceZone) return { weekdays: weekday ? [weekday] : ALL_WEEK, minute: hour * 60 + minute };
        const wall = wallAt(deviceZone, start);
        return { weekdays: weekday ? [weekdayOf(wall.day)] : ALL_WEEK, minute: wall.minute };
    }

    private disarm(id: string) {
        const alarm = this.alarms.get(id);
        if (alarm?.alive && alarm.dueAt <= this.world.now) this.swallowed.push(alarm);
        this.alarms.delete(id);
    }

    private arm(content: Omit<Alert, 'fireAt'>, at: Date) {
        const lateBy = this.exactAlarms === 'granted' ? 0 : (1 + ((this.inexactAlarms++ * 23) % 60)) * MINUTE;
        const alarm: Alarm = { alert: { ...content, fireAt: at.toISOString() }, dueAt: at.getTime(), lateBy, alive: this.isAndroid || this.permission === 'granted' };
        if (alarm.dueAt <= this.world.now) this.misuses.push(`${content.id} was scheduled in the past`);
        if (content.repeat && !this.isAndroid) this.aimByWallClock(Object.assign(alarm, { rule: this.wallClockRule(content.repeat, alarm.dueAt) }));

        this.disarm(content.id);
        this.alarms.set(content.id, alarm);
        if (this.alarms.size > 60) this.misuses.push(`${content.id} made ${this.alarms.size} alerts`);
    }
}
