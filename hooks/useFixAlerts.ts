import { useDevice } from '@/hooks/useDevice';
import { useSettings } from '@/hooks/useSettings';
import { askForPermission } from '@/services/settingsService';
import { showToast } from '@/stores/useToastStore';
import type { SettingsPage } from '@/types/device';
import { ignore } from '@/utils/queue';

interface AlertFixes {
    openSettings(page: SettingsPage): void;
    allowNotifications: { label: string; onPress: () => void };
}

const sayItFailed = (): void => showToast("Couldn't open that. Look for Morrowpost in your phone's settings.", true);

export function useFixAlerts(): AlertFixes {
    const { core, systemSettings } = useDevice();
    const { permissionAsked } = useSettings();
    const openSettings = (page: SettingsPage): void => void systemSettings.open(page).catch(sayItFailed);

    // iOS lists no switch for an app that has never asked, and a database restored to a new iPhone only believes that it has.
    const allow = async (): Promise<void> => {
        await askForPermission(core).catch(ignore);
        if (permissionAsked && (await core.scheduler.getPermission()) === 'denied') openSettings('notifications');
    };
    return { openSettings, allowNotifications: { label: permissionAsked ? 'Open system settings' : 'Allow notifications', onPress: () => void allow().catch(sayItFailed) } };
}
