import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'app.morrowpost';
const EMERALD = '#2ecc71';
const EMERALD_INK = '#1a7641';

const permissions = (...names: string[]): string[] => names.map((name) => `android.permission.${name}`);

const config: ExpoConfig = {
    name: 'Morrowpost',
    slug: 'morrowpost',
    version,
    platforms: ['ios', 'android'],
    // On its side, a phone's keyboard leaves no room to write. iPads still turn.
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    primaryColor: EMERALD,
    ios: { bundleIdentifier: APP_ID, supportsTablet: true, config: { usesNonExemptEncryption: false } },
    android: {
        package: APP_ID,
        allowBackup: false,
        adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', monochromeImage: './assets/monochrome-icon.png', backgroundColor: EMERALD },
        permissions: permissions('POST_NOTIFICATIONS', 'SCHEDULE_EXACT_ALARM', 'RECEIVE_BOOT_COMPLETED', 'VIBRATE'),
        // Expo's template and the libraries ask for these, for features that the app does not use.
        blockedPermissions: permissions('READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'FOREGROUND_SERVICE', 'BROADCAST_CLOSE_SYSTEM_DIALOGS')
    },
    plugins: [
        'expo-dev-client',
        // One colour for both themes: the splash follows the system's theme, and the user may have chosen the other.
        ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 200, backgroundColor: EMERALD }],
        './plugins/withNotifeeRepository.ts',
        './plugins/withUpdateReceiver.ts',
        ['./plugins/withNotificationIcon.ts', { name: 'notification_icon', image: './assets/notification-icon.png' }],
        ['./plugins/withDebugOnlyPermissions.ts', permissions('INTERNET', 'ACCESS_NETWORK_STATE', 'SYSTEM_ALERT_WINDOW')],
        ['./plugins/withAccentColor.ts', { light: EMERALD_INK, dark: EMERALD }]
    ]
};

export default config;
