import { DAY_MS } from '@/constants/limits';
import { EVENT, FakeSystem, type Shown } from '@/test/phone/support/fakeSystem';

const BACKGROUND_EVENT = 'app.notifee.notification-event-background';
const MOST_REQUESTS = 64;
const EVENT_DELAY_MS = 1000;
const PERIODS = { 1: DAY_MS, 2: 7 * DAY_MS };

/** iOS with Notifee 9.1.8's core. A request holds wall-clock fields and no zone. */
export class FakeIos extends FakeSystem {
    private requests = new Map();
    private categories = [];

    native = {
        setNotificationCategories: async (categories) => void (this.categories = categories),
        getNotificationSettings: async () => ({ authorizationStatus: this.allowed ? 1 : -1, ios: {} }),
        requestPermission: () =>
            new Promise((resolve, reject) =>
                this.permissionDialogs.push((allowed) => {
                    if (allowed instanceof Error) return reject(allowed);
                    this.allowed = allowed;
                    resolve(this.native.getNotificationSettings());
                })
            ),

        createTriggerNotification: async (notification, trigger) => {
            if (!this.allowed) throw new Error('Notifications are not allowed for this application');
            const request = { notification, trigger, wall: this.wallClock(trigger.timestamp) };
            this.requests.delete(notification.id);
            this.requests.set(notification.id, { ...request, at: this.nextMatch(request) });
            this.mostArmed = Math.max(this.mostArmed, this.requests.size);
            if (this.requests.size > MOST_REQUESTS) this.requests.delete(this.requests.keys().next().value);
        },
        getTriggerNotifications: async () => [...this.requests.values()].map(({ notification, trigger }) => ({ notification, trigger })),
        getDisplayedNotifications: this.listTray,
        cancelTriggerNotification: async (id) => void this.requests.delete(id),
        cancelDisplayedNotificationsWithIds: async (ids) => this.dismiss(ids),
        cancelAllNotifications: async () => {
            this.requests.clear();
            this.tray = [];
        },
        // With scenes there is no launch key for it to go by.
        getInitialNotification: async () => null
    };

    armed() {
        return [...this.requests].map(([id, { at }]) => ({ id, at }));
    }

    fire(id: string) {
        const request = this.requests.get(id);
        const { notification, trigger } = request;
        if (PERIODS[trigger.repeatFrequency]) request.at = this.nextMatch(request);
        else this.requests.delete(id);
        if (!this.allowed) return;

        const { title, body, ios } = notification;
        const actions = this.categories.find((category) => category.id === ios.categoryId)?.actions ?? [];
        this.show(notification, {
            title,
            text: body,
            expandedText: body,
            audible: ios.sound === 'default',
            group: ios.threadId,
            actions: actions.map((action) => ({ id: action.id, title: action.title, opensApp: action.foreground === true }))
        });
        if (this.appState === 'foreground') this.emitLater(EVENT.DELIVERED, { notification });
    }

    press({ id, notification }: Shown, action?: Shown['actions'][number]) {
        this.dismiss([id]);
        this.emitLater(action ? EVENT.ACTION_PRESS : EVENT.PRESS, { notification, pressAction: { id: action?.id ?? 'default' } });
        return action?.opensApp ?? true;
    }

    reboot() {
        this.appState = 'closed';
    }

    travelTo(zone: string) {
        super.travelTo(zone);
        for (const request of this.requests.values()) request.at = this.nextMatch(request);
    }

    protected emitInBackground(event) {
        this.reactNative.DeviceEventEmitter.emit(BACKGROUND_EVENT, event);
    }

    private emitLater(type: number, detail) {
        setTimeout(() => this.emit(type, detail), EVENT_DELAY_MS);
    }

    /** The first moment at which the wall clock reads this. One that it skips moves forward by the gap. */
    private momentOf(wall: number) {
        const [before, after] = [wall - DAY_MS, wall + DAY_MS].map((near) => wall - (this.wallClock(near) - near));
        return [before, after].find((moment) => this.wallClock(moment) === wall) ?? before;
    }

    /** A repeat matches weekday and time alone, so the date it starts on means nothing. */
    private nextMatch({ wall, trigger }) {
        const period = PERIODS[trigger.repeatFrequency];
        const periodsAhead = period ? Math.floor((this.wallClock(Date.now()) - wall) / period) + 1 : 0;
        const walls = period ? [periodsAhead, periodsAhead + 1].map((count) => wall + count * period) : [wall];
        return walls.map((reading) => this.momentOf(reading)).find((moment) => moment > Date.now()) ?? Infinity;
    }
}
