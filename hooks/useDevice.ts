import { type ComponentType, createContext, useContext } from 'react';

import type { Core, CoreParts } from '@/services/reconcileService';
import type { BackupFiles } from '@/types/backup';
import type { LocalHabits, PickerProps, SystemSettings } from '@/types/device';
import type { ThemeChoice } from '@/types/entities';

/** Everything that an entry point hands in. */
export interface Device extends CoreParts {
    /** Known without opening it. */
    hasDatabase(): boolean;
    systemSettings: SystemSettings;
    files: BackupFiles;
    readHabits(): LocalHabits;
    DateTimePicker: ComponentType<PickerProps>;
    /** Makes what the system draws for the app (pickers, the keyboard) follow the theme. */
    setSystemTheme(theme: ThemeChoice): void;
    /** Starts the JavaScript runtime again. */
    restart(): Promise<void>;
}

export interface RunningDevice extends Device {
    core: Core;
}

export const DeviceContext = createContext<RunningDevice | null>(null);

export function useDevice(): RunningDevice {
    const device = useContext(DeviceContext);
    if (!device) throw new Error('useDevice needs a DeviceContext above it');
    return device;
}
