import type { ComponentType } from 'react';

import { startApp } from '@/app/start';
import { createControls, returnToApp } from '@/dev/phone/controls';
import { readings } from '@/dev/phone/readings';
import { changePhone } from '@/dev/phone/state';
import type { Phone } from '@/dev/phone/types';
import { PhoneScreen } from '@/dev/screen/PhoneScreen';
import { BrowserPicker } from '@/dev/stand-ins/BrowserPicker';
import { clock } from '@/dev/stand-ins/clock';
import { claimDatabase, hasDatabase, openDatabase } from '@/dev/stand-ins/database';
import { files } from '@/dev/stand-ins/files';
import { readHabits } from '@/dev/stand-ins/habits';
import { keepFiringAlerts, scheduler } from '@/dev/stand-ins/notifications';
import { systemSettings } from '@/dev/stand-ins/system-settings';

/** Starts the app in this window, with stand-ins for what a browser lacks. */
export function startPhone(): { phone: Phone; Screen: ComponentType } {
    changePhone({ isAppOpen: true });

    const { core, Root } = startApp({
        openRepository: async () => {
            await claimDatabase();
            // Only the tab that has the database rings, and what it missed rings before the app can cancel it.
            keepFiringAlerts();
            return openDatabase();
        },
        hasDatabase,
        scheduler,
        clock,
        newId: () => crypto.randomUUID(),
        systemSettings,
        files,
        readHabits,
        DateTimePicker: BrowserPicker,
        setSystemTheme: (theme) => changePhone({ colorScheme: theme === 'system' ? '' : theme }),
        restart: async () => location.reload()
    });

    return {
        phone: { ...readings, ...createControls(core) },
        Screen: () => (
            <PhoneScreen onLeaveSettings={() => void returnToApp(core)}>
                <Root />
            </PhoneScreen>
        )
    };
}
