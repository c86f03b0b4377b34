import type { ReactNode } from 'react';

import { ErrorStrip, Strip } from '@/components/ui/Strip';
import { useLocalHabits } from '@/hooks/useLocalHabits';
import { useNow } from '@/hooks/useNow';
import { useTiming } from '@/hooks/useTiming';
import type { Timing } from '@/types/entities';
import { isFarEnoughAhead, isSameTiming, resolveTiming } from '@/utils/delivery-time';
import { formatMoment } from '@/utils/time-labels';

interface ArrivalPreviewProps {
    /** The time that the note already has, which stays good however near it is. */
    scheduled: Timing | null;
}

/** It ticks by itself, so the pickers are not drawn again under the user's finger. */
export function ArrivalPreview({ scheduled }: ArrivalPreviewProps): ReactNode {
    const now = useNow();
    const habits = useLocalHabits();
    const { timing, errors } = useTiming();
    const moment = resolveTiming(timing, now);

    if (errors?.mode) return <ErrorStrip message={errors.mode.message} />;
    if (isFarEnoughAhead(moment, now) || (scheduled && isSameTiming(timing, scheduled)))
        return (
            <Strip
                icon="send"
                text={`Will arrive ${formatMoment(moment, now, habits)}`}
            />
        );
    if (timing.mode === 'relative' || Number.isNaN(moment.getTime()))
        return (
            <Strip
                icon="clock"
                tone="warning"
                text="Choose when it should arrive"
            />
        );
    return (
        <Strip
            icon="clock"
            tone="warning"
            text={`${formatMoment(moment, now, habits)} is too early`}
        />
    );
}
