import type { Settings } from '@/types/entities';

export const DEFAULT_SENDER = 'Your Past';

export const MORNING = '09:00';
export const EVENING = '18:00';

export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

export const DEFAULT_SETTINGS: Settings = {
    theme: 'system',
    hidePendingText: false,
    tutorialSeen: false,
    permissionAsked: false,
    exactAlarmsOffered: false,
    unusedAppSwitchOffered: false,
    lastThreadId: null,
    lastBackupAt: null,
    resume: null
};
