import notifee, {
    AlarmType,
    AndroidImportance,
    AndroidNotificationSetting,
    AndroidStyle,
    AuthorizationStatus,
    type Event,
    EventType,
    type Notification,
    RepeatFrequency,
    type TimestampTrigger,
    TriggerType
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { PALETTES } from '@/constants/palette';
import { toHtml } from '@/lib/notifee/html';
import { type TriggerStore, withOrderedWrites } from '@/lib/notifee/orderedWrites';
import { readAlert, readRef, toPayload } from '@/lib/notifee/payload';
import { startOutsideGap, toWholeSecond } from '@/lib/notifee/triggerTime';
import type { RingChecks } from '@/types/device';
import type { Alert, AlertEvent, Permission, ResendDelay, Scheduler } from '@/types/scheduler';

const IS_ANDROID = Platform.OS === 'android';

const CHANNEL_ID = 'notes';
/** The drawable that app.config.ts installs. With any other name the alert fails when it is due. */
const SMALL_ICON = 'notification_icon';
const NOTE_CATEGORY = 'note';
/** The one press action that Notifee takes to mean "open the app". */
const OPEN_APP = 'default';
const RESEND_ACTIONS: { id: ResendDelay; title: string }[] = [
    { id: 'hour', title: 'In 1 hour' },
    { id: 'tomorrow', title: 'Tomorrow' }
];

let isPrepared = false;

async function prepare(): Promise<void> {
    if (isPrepared) return;
    // A channel's sound and importance cannot be changed once a phone has it.
    if (IS_ANDROID) await notifee.createChannel({ id: CHANNEL_ID, name: 'Notes and routines', importance: AndroidImportance.HIGH, sound: 'default' });
    else await notifee.setNotificationCategories([{ id: NOTE_CATEGORY, actions: RESEND_ACTIONS }]);
    isPrepared = true;
}

interface RingSetting {
    isGood(): Promise<boolean>;
    /** Does nothing on iOS. */
    open(): Promise<void>;
}

export const ringSettings: Record<keyof RingChecks, RingSetting> = {
    notifications: {
        isGood: async () => (await notifee.getNotificationSettings()).authorizationStatus >= AuthorizationStatus.AUTHORIZED,
        open: () => notifee.openNotificationSettings()
    },
    channel: {
        isGood: async () => !(await notifee.isChannelBlocked(CHANNEL_ID)),
        open: () => prepare().then(() => notifee.openNotificationSettings(CHANNEL_ID))
    },
    exactAlarms: {
        isGood: async () => (await notifee.getNotificationSettings()).android.alarm === AndroidNotificationSetting.ENABLED,
        open: () => notifee.openAlarmPermissionSettings()
    },
    battery: {
        isGood: async () => !(await notifee.isBatteryOptimizationEnabled()),
        open: () => notifee.openBatteryOptimizationSettings()
    }
};

function androidContent({ title, body, data }: Alert): Notification {
    const html = toHtml(body);
    return {
        title: toHtml(title),
        body: html,
        android: {
            channelId: CHANNEL_ID,
            smallIcon: SMALL_ICON,
            color: PALETTES.light.brandInk,
            // Android 7 has no channel to take these two from.
            importance: AndroidImportance.HIGH,
            sound: 'default',
            showTimestamp: true,
            style: { type: AndroidStyle.BIGTEXT, text: html },
            pressAction: { id: OPEN_APP },
            actions: data.threadId ? RESEND_ACTIONS.map(({ id, title }) => ({ title, pressAction: { id } })) : []
        }
    };
}

function iosContent({ title, body, data: { threadId } }: Alert): Notification {
    return { title, body, ios: { sound: 'default', ...(threadId ? { threadId, categoryId: NOTE_CATEGORY } : {}) } };
}

function triggerFrom(start: Date, { repeat }: Alert): TimestampTrigger {
    const period = repeat?.weekday ? RepeatFrequency.WEEKLY : RepeatFrequency.DAILY;
    return { type: TriggerType.TIMESTAMP, timestamp: toWholeSecond(start), repeatFrequency: repeat ? period : RepeatFrequency.NONE };
}

async function androidTrigger(alert: Alert): Promise<TimestampTrigger> {
    // Without the permission Notifee drops an exact alarm, says nothing, and still lists it.
    const type = (await ringSettings.exactAlarms.isGood()) ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
    return { ...triggerFrom(new Date(alert.fireAt), alert), alarmManager: { type } };
}

const notifeeTriggers: TriggerStore = {
    put: async (alert) => {
        await prepare();
        const content = IS_ANDROID ? androidContent(alert) : iosContent(alert);
        const trigger = IS_ANDROID ? await androidTrigger(alert) : triggerFrom(startOutsideGap(alert), alert);
        await notifee.createTriggerNotification({ ...content, id: alert.id, data: toPayload(alert) }, trigger);
    },
    remove: (id) => notifee.cancelTriggerNotification(id),
    removeAll: () => notifee.cancelAllNotifications(),
    list: async () => (await notifee.getTriggerNotifications()).map(({ notification }) => readAlert(notification))
};

const triggers = IS_ANDROID ? withOrderedWrites(notifeeTriggers) : notifeeTriggers;

/** Rejects an invalid date, and one that has just gone by. What was armed under the id is then left to ring. */
async function schedule(start: Date, alert: Omit<Alert, 'fireAt'>): Promise<void> {
    await triggers.put({ ...alert, fireAt: start.toISOString() });
}

async function getPermission(): Promise<Permission> {
    const checks = await Promise.all([ringSettings.notifications.isGood(), ringSettings.channel.isGood()]);
    return checks.every(Boolean) ? 'granted' : 'denied';
}

function toAlertEvent({ type, detail: { notification, pressAction } }: Event): AlertEvent | null {
    if (!notification) return null;
    const ref = readRef(notification);
    if (type === EventType.DELIVERED) return { ...ref, kind: 'shown' };
    if (type === EventType.PRESS) return { ...ref, kind: 'tapped' };
    const action = RESEND_ACTIONS.find(({ id }) => id === pressAction?.id);
    return action ? { ...ref, kind: 'resend', delay: action.id } : null;
}

let openRequest: Promise<Permission> | null = null;
let lastTappedId: string | null = null;

export const scheduler: Scheduler = {
    wakesAppOnDelivery: IS_ANDROID,

    // Android keeps one callback, so a second request would strand the first. A request can also fail after it was answered.
    requestPermission: () =>
        (openRequest ??= notifee
            .requestPermission({ badge: false, carPlay: false })
            .then(getPermission, getPermission)
            .finally(() => (openRequest = null))),
    getPermission,
    getExactAlarmPermission: async () => ((await ringSettings.exactAlarms.isGood()) ? 'granted' : 'denied'),

    scheduleOnce: (id, fireAt, title, body, data) => schedule(fireAt, { id, title, body, data, repeat: null }),
    scheduleWeekly: (id, weekday, hour, minute, title, body, data, firstAt) => schedule(firstAt, { id, title, body, data, repeat: { weekday, hour, minute } }),
    scheduleDaily: (id, hour, minute, title, body, data, firstAt) => schedule(firstAt, { id, title, body, data, repeat: { weekday: null, hour, minute } }),
    cancel: triggers.remove,
    cancelAll: triggers.removeAll,
    listScheduled: triggers.list,

    dismissThread: async (threadId) => {
        const shown = (await notifee.getDisplayedNotifications()).map(({ notification }) => readRef(notification));
        await notifee.cancelDisplayedNotifications(shown.filter(({ data }) => data.threadId === threadId).map(({ id }) => id));
    },

    listen: (handler) => {
        const answer = async (raw: Event): Promise<void> => {
            const event = toAlertEvent(raw);
            if (event?.kind === 'shown') triggers.noteDelivery?.(event.id);
            if (event?.kind === 'tapped') lastTappedId = event.id;
            if (event) await handler(event);
        };
        notifee.onForegroundEvent(answer);
        notifee.onBackgroundEvent(answer);
    },

    // Android also answers with a tap already handled, with a pressed action and, from Recents, with an old launch that has no press action.
    getLaunchTap: async () => {
        const initial = await notifee.getInitialNotification();
        return initial?.pressAction?.id === OPEN_APP && initial.notification.id !== lastTappedId ? readRef(initial.notification) : null;
    }
};
