import { randomUUID } from 'node:crypto';

import { createSystem } from '@/test/phone/support/phone';
import { openSqlJs } from '@/test/support/sqlite';
import { setZone } from '@/test/support/zone';

const STEPS = 10;

/** Runs the production entry in a fresh runtime, with only native modules replaced. It is 08:00 on Monday 1 June 2026, in New York. */
export async function startEntry(earlierDatabase?) {
    jest.useRealTimers();
    const database = earlierDatabase ?? (await openSqlJs());
    const system = Object.assign(createSystem(), { zone: 'America/New_York', appState: 'foreground' });
    const dialogs = { Date: { open: jest.fn() }, Time: { open: jest.fn() } };
    const expo = { registerRootComponent: jest.fn(), reloadAppAsync: jest.fn(async () => {}) };

    jest.resetModules();
    jest.doMock('expo', () => ({ ...jest.requireActual('expo'), ...expo }));
    jest.doMock('expo-sqlite', () => ({ openDatabaseAsync: async () => database }));
    jest.doMock('expo-crypto', () => ({ randomUUID }));
    jest.doMock('expo-font', () => ({ loadAsync: async () => {} }));
    jest.doMock('expo-intent-launcher', () => ({}));
    jest.doMock('expo-localization', () => ({
        getCalendars: () => [{ timeZone: system.zone, uses24hourClock: false, firstWeekday: 1 }],
        getLocales: () => [{ languageTag: 'en-US' }]
    }));
    jest.doMock('react-native-safe-area-context', () => jest.requireActual('react-native-safe-area-context/jest/mock').default);

    const reactNative = jest.requireActual('react-native');
    const setColorScheme = jest.spyOn(reactNative.Appearance, 'setColorScheme');
    reactNative.UIManager.getViewManagerConfig = () => ({});
    Object.assign(reactNative.NativeModules, { RNCDatePicker: dialogs.Date, RNCTimePicker: dialogs.Time, RNCMaterialDatePicker: {}, RNCMaterialTimePicker: {} });
    system.attach(reactNative);

    // It has to share the fresh runtime's React, and loading it resets fake timers.
    const { act, fireEvent, render } = jest.requireActual('@testing-library/react-native/pure');
    setZone(system.zone);
    jest.useFakeTimers({ now: new Date('2026-06-01T08:00') });
    jest.requireActual('@/index');

    const [[Root]] = expo.registerRootComponent.mock.calls;
    const screen = render(jest.requireActual('react').createElement(Root));

    /** In steps, since React holds its updates back until each step ends. */
    const settle = async (milliseconds = 2000) => {
        for (let step = 0; step < STEPS; step++) await act(() => jest.advanceTimersByTimeAsync(milliseconds / STEPS));
        // A browser draws bare text in a view. A phone does not.
        expect(screen.UNSAFE_root.findAllByType('View').flatMap(({ children }) => children.filter((child) => typeof child === 'string'))).toEqual([]);
    };
    const fire = async (element, event: string, ...data) => {
        fireEvent(element, event, ...data);
        await settle();
    };
    await settle();

    return {
        database,
        system,
        dialogs,
        expo,
        setColorScheme,
        screen,
        settle,
        fire,
        press: (name: string | RegExp, role = 'button') => fire(screen.getAllByRole(role, { name })[0], 'press')
    };
}
