import '@/dev/screen/system-screens.css';

import type { ReactElement } from 'react';

import { useOverlays } from '@/dev/phone/overlays';
import { usePhoneState } from '@/dev/phone/state';
import { LockScreen } from '@/dev/screen/LockScreen';
import { PermissionSwitches } from '@/dev/screen/PermissionSwitches';
import { Sheet } from '@/dev/screen/Sheet';
import { Tray } from '@/dev/screen/Tray';
import { readRingChecks, setAllowed } from '@/dev/stand-ins/system-settings';

interface SystemScreensProps {
    onLeaveSettings: () => void;
}

const closeSheet = (): void => useOverlays.setState({ sheet: null });

/** Whichever of the phone's own screens is in front of the app. */
export function SystemScreens({ onLeaveSettings }: SystemScreensProps): ReactElement {
    const { isAppOpen, allowed } = usePhoneState();
    const sheet = useOverlays((state) => state.sheet);

    const handleLeaveSettings = (): void => {
        closeSheet();
        onLeaveSettings();
    };

    if (!isAppOpen) return <LockScreen />;
    return sheet === 'tray' ? (
        <Sheet
            title="Notification tray"
            onClose={closeSheet}
        >
            <Tray />
        </Sheet>
    ) : (
        <Sheet
            title="System settings"
            onClose={handleLeaveSettings}
        >
            <PermissionSwitches
                allowed={{ ...allowed, ...readRingChecks() }}
                onChange={setAllowed}
            />
        </Sheet>
    );
}
