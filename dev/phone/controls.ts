import { useOverlays } from '@/dev/phone/overlays';
import { changePhone, usePhoneState } from '@/dev/phone/state';
import type { PhoneControls } from '@/dev/phone/types';
import { fireDueAlerts, pressAction, tapAlert } from '@/dev/stand-ins/notifications';
import { setAllowed } from '@/dev/stand-ins/system-settings';
import type { Core } from '@/services/reconcileService';
import { ignore } from '@/utils/queue';

/** On a phone the user would have left the app to change a setting, and it reconciles when they come back. */
export async function returnToApp(core: Core): Promise<void> {
    if (usePhoneState.getState().isAppOpen) await core.reconcile().catch(ignore);
}

async function setAppOpen(isAppOpen: boolean): Promise<void> {
    useOverlays.setState({ banner: null, sheet: null });
    changePhone({ isAppOpen });
}

export function createControls(core: Core): PhoneControls {
    return {
        tap: tapAlert,
        sendAgain: pressAction,
        clearTray: async () => changePhone({ tray: [] }),
        jump: async (milliseconds) => {
            if (!Number.isFinite(milliseconds)) throw new RangeError('A jump is a number of milliseconds');
            changePhone({ clockJump: usePhoneState.getState().clockJump + milliseconds });
            await fireDueAlerts();
            await returnToApp(core);
        },
        closeApp: () => setAppOpen(false),
        openApp: () => setAppOpen(true),
        setAllowed: async (setting, allowed) => {
            setAllowed(setting, allowed);
            await returnToApp(core);
        },
        setFailing: async (fault, failing) => changePhone({ failing: { ...usePhoneState.getState().failing, [fault]: failing } }),
        load: async (seed) => (await import('@/dev/data/load')).loadSeed(core, seed),
        loadSample: async () => (await import('@/dev/data/load')).loadSample(core)
    };
}
