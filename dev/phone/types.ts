import type { SettingsPage } from '@/types/device';
import type { Instant, Message, Routine, Settings, Thread } from '@/types/entities';
import type { Alert, ResendDelay } from '@/types/scheduler';

export type Fault = 'scheduling' | 'writes';

type AtLeast<Entity, Field extends keyof Entity> = Pick<Entity, Field> & Partial<Entity>;

/** Records to store. A message is pending until its `deliverAt`, and then unread, unless its fields say otherwise. */
export interface Seed {
    threads?: AtLeast<Thread, 'id'>[];
    messages?: AtLeast<Message, 'threadId' | 'body' | 'deliverAt'>[];
    routines?: AtLeast<Routine, 'threadId' | 'body' | 'weekdays' | 'timeOfDay'>[];
    /** With `permissionAsked`, the phone is asked too. */
    settings?: Partial<Settings>;
}

export interface PhoneReadings {
    now(): Instant;
    /** The armed notifications, soonest first. A repeat's `fireAt` is its next firing. */
    scheduled(): Alert[];
    /** The shown notifications, oldest first. */
    tray(): Alert[];
}

export interface PhoneControls {
    tap(id: string): Promise<void>;
    /** Presses one of a notification's actions. */
    sendAgain(id: string, delay: ResendDelay): Promise<void>;
    clearTray(): Promise<void>;
    /** Moves the clock, back if negative. Jumps add up, and survive a reload. */
    jump(milliseconds: number): Promise<void>;
    closeApp(): Promise<void>;
    openApp(): Promise<void>;
    setAllowed(setting: SettingsPage, allowed: boolean): Promise<void>;
    setFailing(fault: Fault, failing: boolean): Promise<void>;
    /** Adds to what is stored, replacing by id. */
    load(seed: Seed): Promise<void>;
    loadSample(): Promise<void>;
}

/** The phone that the preview pretends to be. The panel and the tests both drive it through this. */
export type Phone = PhoneReadings & PhoneControls;

declare global {
    interface Window {
        phone: Phone;
    }
}
