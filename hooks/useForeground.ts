import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useDevice } from '@/hooks/useDevice';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { SYSTEM_QUERY } from '@/hooks/useLocalHabits';
import { restartInNewZone } from '@/services/restartService';
import { reconcileWhenDue } from '@/services/timerService';
import { useBackupStore } from '@/stores/useBackupStore';
import { useHoldStore } from '@/stores/useHoldStore';
import { findThreadInView } from '@/stores/useTapStore';
import { showToast } from '@/stores/useToastStore';
import { ignore } from '@/utils/queue';

/** While the app is in front: reconciles on arrival and at each due moment, and follows the device into a new time zone. */
export function useForeground(): void {
    const { core, clock, restart } = useDevice();
    const queryClient = useQueryClient();
    const isActive = useIsAppActive();
    const launched = useRef(true);

    useEffect(() => {
        if (!isActive) return;

        const unsubscribe = core.subscribe(({ kind }) => {
            const isBusy = useHoldStore.getState().unsavedEditors > 0 || useBackupStore.getState().flow !== null;
            if (kind !== 'armed' || isBusy || !clock.isZoneStale()) return;
            unsubscribe();
            restartInNewZone(core, findThreadInView, restart).catch(ignore);
        });
        const stopTimer = reconcileWhenDue(core);

        core.reconcile({ launched: launched.current }).catch(() => showToast("Couldn't check for new notes. Make sure that your phone has free space.", true));
        if (!launched.current) void queryClient.invalidateQueries({ queryKey: [SYSTEM_QUERY] });
        launched.current = false;

        return () => {
            unsubscribe();
            stopTimer();
        };
    }, [core, clock, restart, queryClient, isActive]);
}
