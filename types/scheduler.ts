import type { Instant, Weekday } from '@/types/entities';

export type Permission = 'granted' | 'denied';

/** A note's alert has `threadId` and one of the other two. The app's own alerts have none. */
export interface AlertData {
    threadId?: string;
    messageId?: string;
    routineId?: string;
}

export interface AlertRepeat {
    /** Null repeats daily. */
    weekday: Weekday | null;
    hour: number;
    minute: number;
}

export interface Alert {
    id: string;
    title: string;
    body: string;
    data: AlertData;
    /** For a repeat, the first firing it was armed with, however long ago that was. */
    fireAt: Instant;
    repeat: AlertRepeat | null;
}

export type ResendDelay = 'hour' | 'tomorrow';

export interface AlertRef {
    id: string;
    data: AlertData;
}

export type AlertEvent = AlertRef & ({ kind: 'shown' } | { kind: 'tapped' } | { kind: 'resend'; delay: ResendDelay });

/** The notification system. Scheduling an id again replaces it. Text goes in, and is listed, as plain text. */
export interface Scheduler {
    /** Whether the system runs the app's code when it shows an alert in the background. */
    readonly wakesAppOnDelivery: boolean;

    requestPermission(): Promise<Permission>;
    /** Never having been asked, and a blocked channel, both read as denied. */
    getPermission(): Promise<Permission>;
    /** Granted wherever the system needs no such permission. */
    getExactAlarmPermission(): Promise<Permission>;

    scheduleOnce(id: string, fireAt: Date, title: string, body: string, data: AlertData): Promise<void>;
    scheduleWeekly(id: string, weekday: Weekday, hh: number, mm: number, title: string, body: string, data: AlertData, firstAt: Date): Promise<void>;
    scheduleDaily(id: string, hh: number, mm: number, title: string, body: string, data: AlertData, firstAt: Date): Promise<void>;
    /** Disarms the alert, and leaves the tray alone. */
    cancel(id: string): Promise<void>;
    /** Disarms everything and empties the tray. */
    cancelAll(): Promise<void>;
    /** Each alert exactly as it was asked for. A one-off leaves the list once shown. */
    listScheduled(): Promise<Alert[]>;
    /** Takes the thread's alerts out of the tray, and disarms nothing. */
    dismissThread(threadId: string): Promise<void>;

    /** Call once, outside React. In the background the process is kept alive until the handler settles. */
    listen(handler: (event: AlertEvent) => Promise<void>): void;
    /** The tap that launched the app. It may also arrive as an event. */
    getLaunchTap(): Promise<AlertRef | null>;
}

/** What the last reconcile left behind. */
export interface AlertStatus {
    permission: Permission;
    exactAlarms: Permission;
    armed: number;
    /** Alerts beyond the cap, which are armed as earlier ones fire. */
    waiting: number;
}
