import type { Notification } from '@notifee/react-native';

import type { Alert, AlertData, AlertRef } from '@/types/scheduler';

const DATA_KEYS = ['threadId', 'messageId', 'routineId'] as const;

/** Notifee throws on a key that is present but undefined. */
function pickIds(source: Partial<Record<keyof AlertData, unknown>>): Record<string, string> {
    return Object.fromEntries(DATA_KEYS.flatMap((key) => (typeof source[key] === 'string' ? [[key, source[key]]] : [])));
}

/** Notifee lists escaped text and a rounded time, so the alert as it was asked for rides along. */
export function toPayload(alert: Alert): Record<string, string> {
    return { ...pickIds(alert.data), alert: JSON.stringify(alert) };
}

export function readRef({ id = '', data = {} }: Notification): AlertRef {
    return { id, data: pickIds(data) };
}

/** A trigger that cannot be read matches nothing wanted, so the core replaces or cancels it. */
export function readAlert(notification: Notification): Alert {
    try {
        return JSON.parse(String(notification.data?.alert)) as Alert;
    } catch {
        return { ...readRef(notification), title: '', body: '', fireAt: new Date(0).toISOString(), repeat: null };
    }
}
