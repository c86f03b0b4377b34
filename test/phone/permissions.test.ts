import { HOUR_MS } from '@/constants/limits';
import { isAndroid, startPhone } from '@/test/phone/support/phone';

const mockOpenSettings = jest.fn();
const mockStartActivity = jest.fn();
jest.mock('expo-linking', () => ({ openSettings: mockOpenSettings }));
jest.mock('expo-intent-launcher', () => ({ ActivityAction: { APPLICATION_DETAILS_SETTINGS: 'app info' }, startActivityAsync: mockStartActivity }));
jest.mock('expo-constants', () => ({ expoConfig: jest.requireActual('@/app.config').default }));

const loadSystemSettings = () => jest.requireActual('@/lib/systemSettings').systemSettings;

test('requests that overlap share one dialog, and a later one asks again', async () => {
    const { core, system, finish } = await startPhone(undefined, { allowed: false });
    const answers = [];
    for (let count = 0; count < 2; count++) core.scheduler.requestPermission().then((answer) => answers.push(answer));
    system.permissionDialogs.pop()(false);
    await jest.advanceTimersByTimeAsync(0);
    expect(answers).toEqual(['denied', 'denied']);

    const later = core.scheduler.requestPermission();
    system.permissionDialogs.pop()(true);
    expect(await finish(later)).toBe('granted');
});

test('a request that fails is answered from the settings', async () => {
    const { core, system } = await startPhone();
    const request = core.scheduler.requestPermission();
    system.permissionDialogs.pop()(new Error('No activity'));
    expect(await request).toBe('granted');
});

test('a note saved without permission rings once it is granted', async () => {
    const phone = await startPhone(undefined, { allowed: false });
    await phone.write('Note', 30);
    phone.system.allowed = true;
    await phone.finish(phone.core.reconcile());
    await phone.leave();
    await phone.wait(HOUR_MS);
    expect(phone.rung('localTime')).toEqual(['2026-06-01 08:30']);
});

test('a failed set-up is tried again', async () => {
    const phone = await startPhone();
    jest.spyOn(phone.system.native, isAndroid ? 'createChannel' : 'setNotificationCategories').mockRejectedValueOnce(new Error('Busy'));
    await phone.write('Note', 30);
    await phone.finish(phone.core.reconcile());
    await phone.wait(HOUR_MS);
    expect(phone.system.rung).toMatchObject([{ actions: [{ title: 'In 1 hour' }, { title: 'Tomorrow' }] }]);
});

if (isAndroid) {
    test('a blocked channel counts as denied, and each check is read on its own', async () => {
        const phone = await startPhone();
        await phone.write('Note', 30);
        expect(await loadSystemSettings().readRingChecks()).toEqual({ notifications: true, channel: true, exactAlarms: true, battery: false });
        Object.assign(phone.system, { channelBlocked: true, exactAlarms: false, batteryOptimized: false });
        expect(await loadSystemSettings().readRingChecks()).toEqual({ notifications: true, channel: false, exactAlarms: false, battery: true });
        expect(await phone.core.scheduler.getPermission()).toBe('denied');
    });

    test('each check opens its own page', async () => {
        const { system } = await startPhone();
        for (const page of ['notifications', 'channel', 'exactAlarms', 'battery', 'unusedApps']) await loadSystemSettings().open(page);
        expect(system.openedPages).toEqual(['notifications', 'channel Notes and routines', 'alarms', 'battery']);
        expect(loadSystemSettings().silencesUnusedApps).toBe(true);
        expect(mockStartActivity.mock.calls).toEqual([['app info', { data: 'package:app.morrowpost' }]]);
    });

    test('Android 7 is not asked about settings that it lacks', async () => {
        const { system } = await startPhone();
        system.native.ANDROID_API_LEVEL = 24;
        expect(await loadSystemSettings().readRingChecks()).toEqual({ notifications: true, channel: null, exactAlarms: null, battery: false });
        expect(loadSystemSettings().silencesUnusedApps).toBe(false);
    });
} else {
    test('notifications are the only check, and they open the Settings app', async () => {
        const { core } = await startPhone(undefined, { allowed: false });
        const systemSettings = loadSystemSettings();
        expect(await systemSettings.readRingChecks()).toEqual({ notifications: false, channel: null, exactAlarms: null, battery: null });
        expect(systemSettings.silencesUnusedApps).toBe(false);
        expect(await core.scheduler.getExactAlarmPermission()).toBe('granted');
        await systemSettings.open('notifications');
        expect(mockOpenSettings).toHaveBeenCalledTimes(1);
    });

    test('provisional permission counts as granted', async () => {
        const { core, system } = await startPhone();
        jest.spyOn(system.native, 'getNotificationSettings').mockResolvedValue({ authorizationStatus: 2 });
        expect(await core.scheduler.getPermission()).toBe('granted');
    });
}
