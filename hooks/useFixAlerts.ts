import { useDevice } from '@/hooks/useDevice';
import { useSettings } from '@/hooks/useSettings';
import { askForPermission } from '@/services/settingsService';
import { showToast } from '@/stores/useToastStore';
import type { SettingsPage } from '@/types/device';

interface AlertFixes {
    openSettings(page: SettingsPage): void;
    allowNotifications: { label: string; onPress: () => void };
}

const sayItFailed = (): void => showToast("Couldn't open that. Look for Morrowpost in your phone's settings.", true);

export function useFixAlerts(): AlertFixes {
    const { core, systemSettings } = useDevice();
    const { permissionAsked } = useSettings();
    const openSettings = (page: SettingsPage): void => void systemSettings.open(page).catch(sayItFailed);
    return {
        openSettings,
        // iOS lists no notification switch for an app that has never asked.
        allowNotifications: permissionAsked
            ? { label: 'Open system settings', onPress: () => openSettings('notifications') }
            : { label: 'Allow notifications', onPress: () => void askForPermission(core).catch(sayItFailed) }
    };
}
