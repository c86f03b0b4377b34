import { useOverlays } from '@/dev/phone/overlays';
import { changePhone, usePhoneState } from '@/dev/phone/state';
import type { RingChecks, SettingsPage, SystemSettings } from '@/types/device';

export function readRingChecks(): Record<keyof RingChecks, boolean> {
    const { permissionAsked, allowed } = usePhoneState.getState();
    const { notifications, channel, exactAlarms, battery } = allowed;
    return { notifications: permissionAsked && notifications, channel, exactAlarms, battery };
}

export function setAllowed(setting: SettingsPage, isAllowed: boolean): void {
    const { permissionAsked, allowed } = usePhoneState.getState();
    // Using the switch answers the question, as it does on a phone.
    changePhone({ allowed: { ...allowed, [setting]: isAllowed }, permissionAsked: permissionAsked || setting === 'notifications' });
}

export const systemSettings: SystemSettings = {
    silencesUnusedApps: true,
    readRingChecks: async () => readRingChecks(),
    open: async () => useOverlays.setState({ sheet: 'settings' })
};
