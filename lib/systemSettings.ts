import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import { ringSettings } from '@/lib/notifee/adapter';
import type { RingChecks, SystemSettings } from '@/types/device';

/** The Android API level that brought each setting. iOS has none of them. */
const SINCE_API_LEVEL = { battery: 23, channel: 26, exactAlarms: 31, unusedApps: 31 };

const hasSetting = (setting: keyof typeof SINCE_API_LEVEL): boolean => Platform.OS === 'android' && Platform.Version >= SINCE_API_LEVEL[setting];

const readIfPresent = async (check: Exclude<keyof RingChecks, 'notifications'>): Promise<boolean | null> => (hasSetting(check) ? ringSettings[check].isGood() : null);

export const systemSettings: SystemSettings = {
    silencesUnusedApps: hasSetting('unusedApps'),

    readRingChecks: async () => ({
        notifications: await ringSettings.notifications.isGood(),
        channel: await readIfPresent('channel'),
        exactAlarms: await readIfPresent('exactAlarms'),
        battery: await readIfPresent('battery')
    }),

    open: async (page) => {
        if (Platform.OS === 'ios') await openSettings();
        // The switch has no page of its own. It is on the app's info page.
        else if (page === 'unusedApps') await startActivityAsync(ActivityAction.APPLICATION_DETAILS_SETTINGS, { data: `package:${Constants.expoConfig?.android?.package}` });
        else await ringSettings[page].open();
    }
};
