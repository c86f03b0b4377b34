import config from '@/app.config';
import { DAY_MS, MINUTE_MS } from '@/constants/limits';
import { EVENT, FakeSystem, FOREGROUND_EVENT, type Shown } from '@/test/phone/support/fakeSystem';

const INEXACT_DELAY_MS = 10 * MINUTE_MS;
const DOZE_DELAY_MS = 180 * MINUTE_MS;
/** How late a dozing phone rings, by Notifee's AlarmType. */
const LATENESS = [DOZE_DELAY_MS, INEXACT_DELAY_MS, DOZE_DELAY_MS, 0, 0];
const FIRST_EXACT_TYPE = 2;
const PERIODS = { 1: DAY_MS, 2: 7 * DAY_MS };
const CANCEL = { DISPLAYED: 1, TRIGGER: 2 };
const BIGTEXT = 1;
const HIGH_IMPORTANCE = 4;
const WRITE_DELAY_MS = 50;
const AFTER_DELIVERY_MS = 500;

const DRAWABLES = ['ic_launcher', config.plugins.find((plugin) => plugin[0].includes('NotificationIcon'))[1].name];
const ENTITIES = { amp: '&', lt: '<', gt: '>', nbsp: ' ', copy: '©' };

function parseHtml(html: string) {
    return html
        .replace(/[ \r\n]+/g, ' ')
        .replace(/<br>/g, '\n')
        .replace(/^ /gm, '')
        .replace(/<\S[^>]*(>|$)/g, '')
        .replace(/&(amp|lt|gt|nbsp|copy);?/g, (_, name) => ENTITIES[name]);
}

/** Android with Notifee 9.1.8's core. The rows are Notifee's database and the alarms are the system's, and the two can disagree. */
export class FakeAndroid extends FakeSystem {
    exactAlarms = true;
    channelBlocked = false;
    batteryOptimized = true;
    openedPages: string[] = [];
    /** Background tasks that have not settled. */
    runningTasks = 0;
    private rows = new Map();
    private alarms = new Map<string, { at: number; exact: boolean }>();
    private channels = new Map();
    private unwritten: (() => unknown)[] = [];
    private tasks = new Map();
    private unreadPress = null;
    private launchIntent = null;

    native = {
        ANDROID_API_LEVEL: 35,
        createChannel: async (channel) => void this.channels.set(channel.id, this.channels.get(channel.id) ?? channel),
        isChannelBlocked: async (id) => this.channels.has(id) && this.channelBlocked,
        isBatteryOptimizationEnabled: async () => this.batteryOptimized,
        getNotificationSettings: async () => ({ authorizationStatus: Number(this.allowed), android: { alarm: Number(this.exactAlarms) } }),
        requestPermission: () =>
            new Promise((resolve, reject) => {
                const answer = (allowed) => {
                    if (allowed instanceof Error) return reject(allowed);
                    this.allowed = allowed;
                    resolve(this.native.getNotificationSettings());
                };
                // Only the newest request is ever answered.
                this.permissionDialogs = [answer];
            }),
        openNotificationSettings: async (channelId) => void this.openedPages.push(channelId ? `channel ${this.channels.get(channelId)?.name}` : 'notifications'),
        openAlarmPermissionSettings: async () => void this.openedPages.push('alarms'),
        openBatteryOptimizationSettings: async () => void this.openedPages.push('battery'),

        createTriggerNotification: async (notification, trigger) => {
            this.write(() => this.rows.set(notification.id, { notification, trigger }));
            this.setAlarm(notification.id, trigger);
            this.emit(EVENT.CREATED, { notification });
        },
        getTriggerNotifications: async () => [...this.rows.values()],
        getDisplayedNotifications: this.listTray,
        cancelAllNotificationsWithIds: async (ids, type) => {
            if (type !== CANCEL.TRIGGER) this.dismiss(ids);
            if (type === CANCEL.DISPLAYED) return;
            ids.forEach((id) => this.alarms.delete(id));
            this.write(() => ids.forEach((id) => this.rows.delete(id)));
        },
        cancelAllNotifications: async () => {
            this.tray = [];
            // It finds the alarms through their rows.
            for (const id of this.rows.keys()) this.alarms.delete(id);
            this.write(() => this.rows.clear());
        },
        getInitialNotification: async () => {
            const answer = this.unreadPress ?? this.launchIntent;
            this.unreadPress = null;
            return answer;
        }
    };

    attach(reactNative) {
        super.attach(reactNative);
        jest.spyOn(reactNative.Platform, 'Version', 'get').mockImplementation(() => this.native.ANDROID_API_LEVEL);
        jest.spyOn(reactNative, 'AppRegistry', 'get').mockReturnValue({ registerHeadlessTask: (name, provider) => this.tasks.set(name, provider), registerComponent: jest.fn() });
    }

    armed() {
        return [...this.alarms].map(([id, { at }]) => ({ id, at }));
    }

    fire(id: string) {
        this.alarms.delete(id);
        const row = this.rows.get(id);
        if (!row || !DRAWABLES.includes(row.notification.android.smallIcon)) return;
        this.post(row.notification);
        this.emit(EVENT.DELIVERED, { notification: row.notification });
        setTimeout(() => {
            if (!PERIODS[row.trigger.repeatFrequency]) return this.write(() => this.rows.delete(id));
            this.setAlarm(id, row.trigger);
            this.write(() => this.rows.has(id) && this.rows.set(id, row));
        }, AFTER_DELIVERY_MS);
    }

    press({ id, notification }: Shown, action?: Shown['actions'][number]) {
        const { android } = notification;
        const pressAction = action ? android.actions.find((other) => other.pressAction.id === action.id).pressAction : android.pressAction;
        const opensApp = Boolean(pressAction?.launchActivity);
        if (android.autoCancel) this.dismiss([id]);
        this.unreadPress = { notification, pressAction };
        // The event for a tap that starts the process can be lost, and here it always is.
        if (opensApp && this.appState === 'closed') this.launchIntent = { notification };
        else this.emit(action ? EVENT.ACTION_PRESS : EVENT.PRESS, { notification, pressAction });
        return opensApp;
    }

    forceStop() {
        this.appState = 'closed';
        this.alarms.clear();
        this.tray = [];
    }

    reboot() {
        this.forceStop();
        this.rearmRows();
    }

    setExactAlarms(granted: boolean) {
        this.exactAlarms = granted;
        if (granted) return this.rearmRows();
        this.appState = 'closed';
        for (const [id, { exact }] of this.alarms) if (exact) this.alarms.delete(id);
    }

    protected emitInBackground(event) {
        this.runningTasks++;
        const task = this.tasks.get(FOREGROUND_EVENT)();
        task(event).finally(() => this.runningTasks--);
    }

    private rearmRows() {
        for (const [id, { trigger }] of this.rows) this.setAlarm(id, trigger);
    }

    /** Writes made close together land late, and in the worst order. */
    private write(change: () => unknown) {
        if (this.unwritten.unshift(change) === 1) setTimeout(() => this.unwritten.splice(0).forEach((apply) => apply()), WRITE_DELAY_MS);
    }

    private setAlarm(id: string, { timestamp, repeatFrequency, alarmManager }) {
        const exact = alarmManager?.type >= FIRST_EXACT_TYPE;
        if (exact && !this.exactAlarms) return;
        let at = timestamp;
        while (PERIODS[repeatFrequency] && at < Date.now()) at += PERIODS[repeatFrequency];
        this.alarms.set(id, { at: at + (LATENESS[alarmManager?.type] ?? DOZE_DELAY_MS), exact });
        this.mostArmed = Math.max(this.mostArmed, this.alarms.size);
    }

    private post(notification) {
        const { channelId, style, actions = [] } = notification.android;
        const channel = this.channels.get(channelId);
        if (!this.allowed || !channel || this.channelBlocked) return;
        this.show(notification, {
            title: parseHtml(notification.title),
            text: parseHtml(notification.body),
            expandedText: style?.type === BIGTEXT ? parseHtml(style.text) : null,
            audible: channel.sound === 'default' && channel.importance === HIGH_IMPORTANCE,
            actions: actions.map(({ title, pressAction }) => ({ title, id: pressAction.id, opensApp: Boolean(pressAction.launchActivity) }))
        });
    }
}
