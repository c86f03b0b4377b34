import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useDevice } from '@/hooks/useDevice';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { SYSTEM_QUERY } from '@/hooks/useLocalHabits';
import { restartInNewZone } from '@/services/restartService';
import { reconcileWhenDue } from '@/services/timerService';
import { useBackupStore } from '@/stores/useBackupStore';
import { useHoldStore } from '@/stores/useHoldStore';
import { findPlace } from '@/stores/useTapStore';
import { showToast } from '@/stores/useToastStore';
import { ignore } from '@/utils/queue';

// iOS reports the tap that opened the app a second late, and a restart before then would lose it.
const RESTART_DELAY_MS = 1500;

/** While the app is in front: reconciles on arrival and at each due moment, and follows the device into a new time zone. */
export function useForeground(): void {
    const { core, clock, restart } = useDevice();
    const queryClient = useQueryClient();
    const isActive = useIsAppActive();
    const launched = useRef(true);

    useEffect(() => {
        if (!isActive) return;

        let restartTimer: ReturnType<typeof setTimeout> | undefined;
        const restartUnlessBusy = (): void => {
            const isBusy = useHoldStore.getState().unsavedEditors > 0 || useBackupStore.getState().flow !== null;
            if (isBusy) restartTimer = setTimeout(restartUnlessBusy, RESTART_DELAY_MS);
            else restartInNewZone(core, findPlace, restart).catch(ignore);
        };
        const unsubscribe = core.subscribe(() => {
            if (clock.isZoneStale()) restartTimer ??= setTimeout(restartUnlessBusy, RESTART_DELAY_MS);
        });
        const stopTimer = reconcileWhenDue(core);

        core.reconcile({ launched: launched.current }).catch(() => showToast("Couldn't check for new notes. Make sure that your phone has free space.", true));
        if (!launched.current) void queryClient.invalidateQueries({ queryKey: [SYSTEM_QUERY] });
        launched.current = false;

        return () => {
            unsubscribe();
            stopTimer();
            clearTimeout(restartTimer);
        };
    }, [core, clock, restart, queryClient, isActive]);
}
