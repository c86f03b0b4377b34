import type { Weekday } from '@/types/entities';

export interface Clock {
    now(): Date;
    /** The device's time zone at this moment. */
    zone(): string;
    /** True once the device has changed zone and `Date` has not followed. Only a restart mends it. */
    isZoneStale(): boolean;
}

export interface LocalHabits {
    uses24HourClock: boolean;
    firstWeekday: Weekday;
    /** A language tag, which decides whether 3/4 is the third of April. */
    locale: string;
}

/** True is good. Null where the system has no such setting. */
export interface RingChecks {
    notifications: boolean;
    channel: boolean | null;
    exactAlarms: boolean | null;
    battery: boolean | null;
}

export type SettingsPage = keyof RingChecks | 'unusedApps';

export interface SystemSettings {
    /** Whether the system silences an app that goes unused for months. */
    readonly silencesUnusedApps: boolean;
    readRingChecks(): Promise<RingChecks>;
    open(page: SettingsPage): Promise<void>;
}

export interface PickerProps {
    mode: 'date' | 'time';
    /** The visible and the accessible name. */
    label: string;
    /** A `LocalDate` or a `TimeOfDay`, by mode. */
    value: string;
    onChange: (value: string) => void;
}
