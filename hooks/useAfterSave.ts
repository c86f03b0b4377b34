import { addYears } from 'date-fns/addYears';

import { DAY_MS, UNUSED_APP_OFFER_DAYS } from '@/constants/limits';
import { useDevice } from '@/hooks/useDevice';
import { useLocalHabits } from '@/hooks/useLocalHabits';
import { useSettings } from '@/hooks/useSettings';
import type { Outcome } from '@/services/reconcileService';
import { useAlertStatusStore } from '@/stores/useAlertStatusStore';
import { setOffer } from '@/stores/useOfferStore';
import { showOutcome } from '@/stores/useToastStore';
import { formatMoment } from '@/utils/time-labels';

/** Says when a saved note or routine next arrives, if it does, and offers whatever would help it to. */
export function useAfterSave(): (outcome: Outcome<unknown>, arrival: Date | null) => void {
    const { clock, systemSettings } = useDevice();
    const settings = useSettings();
    const habits = useLocalHabits();

    return (outcome, arrival) => {
        if (!arrival) return showOutcome(outcome, 'Saved');
        const now = clock.now();
        showOutcome(outcome, `Arrives ${formatMoment(arrival, now, habits)}`);

        const { status } = useAlertStatusStore.getState();
        if (status?.permission === 'granted' && status.exactAlarms === 'denied' && !settings.exactAlarmsOffered) setOffer('exactAlarms', true);
        const isFarOff = arrival.getTime() - now.getTime() > UNUSED_APP_OFFER_DAYS * DAY_MS;
        if (isFarOff && systemSettings.silencesUnusedApps && !settings.unusedAppSwitchOffered) setOffer('unusedApps', true);
        // The day's slack covers the time between choosing "In 1 year" and saving.
        if (arrival.getTime() + DAY_MS >= addYears(now, 1).getTime()) setOffer('backup', true);
    };
}
