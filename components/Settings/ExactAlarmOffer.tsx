import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/Dialog';
import { useDevice } from '@/hooks/useDevice';
import { useFixAlerts } from '@/hooks/useFixAlerts';
import { changeSettings } from '@/services/settingsService';
import { setOffer } from '@/stores/useOfferStore';
import { ignore } from '@/utils/queue';

/** Android has no prompt for this permission, only a page in its settings. */
export function ExactAlarmOffer(): ReactNode {
    const { core } = useDevice();
    const { openSettings } = useFixAlerts();
    const close = (): void => {
        setOffer('exactAlarms', false);
        changeSettings(core, { exactAlarmsOffered: true }).catch(ignore);
    };
    return (
        <ConfirmDialog
            title="Ring on the minute?"
            message="Allow “Alarms & reminders” for Morrowpost, or Android may hold a note back for up to an hour."
            cancelLabel="Not now"
            actions={[{ label: 'Allow', onPress: () => openSettings('exactAlarms') }]}
            onClose={close}
        />
    );
}
