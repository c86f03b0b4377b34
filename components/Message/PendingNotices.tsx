import type { ReactNode } from 'react';

import { Spaced } from '@/components/ui/CardList';
import { Strip } from '@/components/ui/Strip';
import { useDevice } from '@/hooks/useDevice';
import { useFixAlerts } from '@/hooks/useFixAlerts';
import { changeSettings } from '@/services/settingsService';
import { useAlertStatusStore } from '@/stores/useAlertStatusStore';
import { startBackup } from '@/stores/useBackupStore';
import { setOffer, useOfferStore } from '@/stores/useOfferStore';
import { ignore } from '@/utils/queue';

/** Either answer closes the offer. */
function answers(label: string, accept: () => void, close: () => void): { label: string; onPress: () => void }[] {
    const closeAndAccept = (): void => {
        close();
        accept();
    };
    return [
        { label: 'Not now', onPress: close },
        { label, onPress: closeAndAccept }
    ];
}

/** What stands between the notes and ringing, and what the last save made worth offering. */
export function PendingNotices(): ReactNode {
    const { core } = useDevice();
    const { openSettings, allowNotifications } = useFixAlerts();
    const isSilent = useAlertStatusStore(({ status }) => status?.permission === 'denied');
    const isInexact = useAlertStatusStore(({ status }) => status?.exactAlarms === 'denied');
    const offers = useOfferStore();

    const closeUnusedApps = (): void => {
        setOffer('unusedApps', false);
        changeSettings(core, { unusedAppSwitchOffered: true }).catch(ignore);
    };

    return (
        <>
            <Spaced>
                {isSilent && (
                    <Strip
                        icon="bell-off"
                        tone="warning"
                        text="Notifications are off. Notes will reach your Inbox without ringing."
                        actions={[allowNotifications]}
                    />
                )}
            </Spaced>
            <Spaced>
                {isInexact && (
                    <Strip
                        icon="watch"
                        tone="warning"
                        text="Delivery may be a few minutes late."
                        actions={[{ label: 'Allow exact alarms', onPress: () => openSettings('exactAlarms') }]}
                    />
                )}
            </Spaced>
            <Spaced>
                {offers.unusedApps && (
                    <Strip
                        icon="moon"
                        text="Android silences apps left unused for months. Turn off “Pause app activity if unused” so that this note still rings."
                        actions={answers('Open the switch', () => openSettings('unusedApps'), closeUnusedApps)}
                    />
                )}
            </Spaced>
            <Spaced>
                {offers.backup && (
                    <Strip
                        icon="archive"
                        text="That note may outlast this phone. A backup carries it to the next one."
                        actions={answers(
                            'Export backup',
                            () => startBackup('export'),
                            () => setOffer('backup', false)
                        )}
                    />
                )}
            </Spaced>
        </>
    );
}
