import { create } from 'zustand';

import type { Fault } from '@/dev/phone/types';
import type { SettingsPage } from '@/types/device';
import type { Instant } from '@/types/entities';
import type { Alert } from '@/types/scheduler';

// index.html reads the colour scheme from here too.
const STORAGE_KEY = 'morrowpost-phone';

export interface ArmedAlert {
    alert: Alert;
    nextAt: Instant;
}

/** What a phone's system remembers, whether or not the app is running. */
interface PhoneState {
    armed: ArmedAlert[];
    tray: Alert[];
    clockJump: number;
    permissionAsked: boolean;
    allowed: Record<SettingsPage, boolean>;
    failing: Record<Fault, boolean>;
    colorScheme: string;
    isAppOpen: boolean;
}

const NEW_PHONE: PhoneState = {
    armed: [],
    tray: [],
    clockJump: 0,
    permissionAsked: false,
    allowed: { notifications: true, channel: true, exactAlarms: true, battery: true, unusedApps: false },
    failing: { scheduling: false, writes: false },
    colorScheme: '',
    isAppOpen: true
};

export function readSavedState(): PhoneState {
    return { ...NEW_PHONE, ...(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') as Partial<PhoneState>) };
}

export const usePhoneState = create<PhoneState>(readSavedState);

export function changePhone(changes: Partial<PhoneState>): void {
    usePhoneState.setState(changes);
    localStorage.setItem(STORAGE_KEY, JSON.stringify(usePhoneState.getState()));
}

// This is how the panel hears from the framed phone.
addEventListener('storage', () => usePhoneState.setState(readSavedState()));
