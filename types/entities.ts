/** A UTC moment as `Date.toISOString()` writes it, so text order is time order. */
export type Instant = string;
/** A calendar date in the device's zone: `yyyy-MM-dd`. */
export type LocalDate = string;
/** A wall-clock time: `HH:mm`. */
export type TimeOfDay = string;
/** 1 is Monday and 7 is Sunday. */
export type Weekday = number;

export interface Thread {
    id: string;
    senderName: string;
    createdAt: Instant;
    lastDeliveredAt: Instant | null;
}

export interface Message {
    id: string;
    threadId: string;
    body: string;
    deliverAt: Instant;
    status: 'pending' | 'delivered';
    deliveredAt: Instant | null;
    read: boolean;
    /** A hint that an alert was armed, never proof. */
    notificationId: string | null;
    /** Stays set after the routine is deleted. */
    routineId: string | null;
    createdAt: Instant;
    updatedAt: Instant;
    sealed: boolean;
    /** Names the routine occurrence or notification action that made this note, so that it makes only one. */
    originKey: string | null;
}

export interface RoutineRule {
    weekdays: readonly Weekday[];
    timeOfDay: TimeOfDay;
}

export interface Routine extends RoutineRule {
    id: string;
    threadId: string;
    body: string;
    active: boolean;
    /** Hints that alerts were armed, never proof. */
    notificationIds: string[];
    lastMaterializedAt: Instant;
    createdAt: Instant;
    updatedAt: Instant;
    /** The first local date still owed. A date, unlike an instant, neither doubles nor skips a day in travel. */
    nextOwedDate: LocalDate;
    /** Where `lastMaterializedAt` stood before the clock went back, until the clock gets there again. */
    rewoundFrom: Instant | null;
    /** Paused by "Pause all", so "Resume" turns it back on. */
    onHoliday: boolean;
}

export type ThemeChoice = 'system' | 'light' | 'dark';

export interface Settings {
    theme: ThemeChoice;
    hidePendingText: boolean;
    tutorialSeen: boolean;
    /** Android reports "never asked" as denied, so the app remembers asking. */
    permissionAsked: boolean;
    exactAlarmsOffered: boolean;
    unusedAppSwitchOffered: boolean;
    /** The thread last written to. It may have been deleted since. */
    lastThreadId: string | null;
    lastBackupAt: Instant | null;
    /** Set only across the restart that follows a change of time zone: where the user was. */
    resume: { threadId: string | null; composing?: boolean } | null;
}

/** Compose's timing fields, as typed. */
export interface Timing {
    mode: 'exact' | 'relative';
    date: LocalDate;
    time: TimeOfDay;
    days: string;
    hours: string;
    minutes: string;
}

/** Compose's fields, as typed. An unsaved one is the draft. */
export interface MessageForm {
    body: string;
    /** Null stands for "New thread", which takes `senderName`. */
    threadId: string | null;
    senderName: string;
    timing: Timing;
    sealed: boolean;
}

export interface RoutineForm {
    body: string;
    weekdays: Weekday[];
    timeOfDay: TimeOfDay;
    senderName: string;
    active: boolean;
}

export type WithSender<Entity> = Entity & { senderName: string };
