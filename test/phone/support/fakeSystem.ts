export const EVENT = { DISMISSED: 0, PRESS: 1, ACTION_PRESS: 2, DELIVERED: 3, CREATED: 7 };
export const FOREGROUND_EVENT = 'app.notifee.notification-event';

/** A notification as its reader meets it. */
export interface Shown {
    id: string;
    at: string;
    /** `yyyy-MM-dd HH:mm` on the phone's own clock. */
    localTime: string;
    title: string;
    text: string;
    expandedText: string | null;
    audible: boolean;
    group?: string;
    actions: { id: string; title: string; opensApp: boolean }[];
    notification: any;
}

/** What the two systems have in common below Notifee's JavaScript. It outlives the app's process, and runs on Jest's fake timers. */
export abstract class FakeSystem {
    zone = 'UTC';
    allowed = true;
    appState: 'foreground' | 'background' | 'closed' = 'closed';
    /** Starts the app's JavaScript, with no screens. */
    startProcess = () => {};
    tray: Shown[] = [];
    /** Everything that was ever shown. */
    rung: Shown[] = [];
    mostArmed = 0;
    permissionDialogs: ((allowed: boolean | Error) => void)[] = [];
    protected reactNative;

    /** Stands in for `NativeModules.NotifeeApiModule`. */
    abstract native: Record<string, any>;
    /** When each alert that the system really holds will fire. */
    abstract armed(): { id: string; at: number }[];
    abstract fire(id: string): void;
    abstract reboot(): void;
    protected abstract emitInBackground(event): void;
    /** Reports a press, and says whether it brings the app to the front. */
    abstract press(shown: Shown, action?: Shown['actions'][number]): boolean;

    /** Call before Notifee's JavaScript is loaded. */
    attach(reactNative) {
        this.reactNative = reactNative;
        reactNative.NativeModules.NotifeeApiModule = Object.assign(this.native, { addListener() {}, removeListeners() {} });
    }

    travelTo(zone: string) {
        this.zone = zone;
    }

    emit(type: number, detail) {
        if (this.appState === 'closed') {
            this.appState = 'background';
            this.startProcess();
        }
        if (this.appState === 'foreground') this.reactNative.DeviceEventEmitter.emit(FOREGROUND_EVENT, { type, detail });
        else this.emitInBackground({ type, detail });
    }

    /** The wall clock's reading, as if it were UTC. It owes nothing to `Date`'s zone, which may be stale. */
    protected wallClock(at: number) {
        return Date.parse(`${new Date(at).toLocaleString('sv-SE', { timeZone: this.zone }).replace(' ', 'T')}Z`);
    }

    protected show(notification, look: Omit<Shown, 'id' | 'at' | 'localTime' | 'notification'>) {
        const localTime = new Date(this.wallClock(Date.now())).toISOString().slice(0, 16).replace('T', ' ');
        const shown = { ...look, id: notification.id, at: new Date().toISOString(), localTime, notification };
        this.dismiss([shown.id]);
        this.tray.push(shown);
        this.rung.push(shown);
    }

    protected dismiss(ids: string[]) {
        this.tray = this.tray.filter(({ id }) => !ids.includes(id));
    }

    protected listTray = async () => this.tray.map(({ id, notification }) => ({ id, notification }));
}
