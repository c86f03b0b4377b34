import { registerRootComponent, reloadAppAsync } from 'expo';
import { randomUUID } from 'expo-crypto';
import { Appearance } from 'react-native';

import { startApp } from '@/app/start';
import { backupFiles } from '@/lib/backupFiles';
import { createClock } from '@/lib/clock';
import { readHabits } from '@/lib/localHabits';
import { NativePicker } from '@/lib/NativePicker';
import { scheduler } from '@/lib/notifee/adapter';
import { hasDatabase } from '@/lib/sqlite/hasDatabase';
import { openRepository } from '@/lib/sqlite/openRepository';
import { systemSettings } from '@/lib/systemSettings';

// Android also runs this file with no screen, to report an alert. The app listens from here on.
const { Root } = startApp({
    openRepository,
    hasDatabase,
    scheduler,
    systemSettings,
    readHabits,
    clock: createClock(),
    newId: randomUUID,
    files: backupFiles,
    DateTimePicker: NativePicker,
    setSystemTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    restart: () => reloadAppAsync()
});

registerRootComponent(Root);
