import type { ReactNode } from 'react';

import { ErrorStrip, Strip } from '@/components/ui/Strip';
import { useLocalHabits } from '@/hooks/useLocalHabits';
import { useNow } from '@/hooks/useNow';
import { useTiming } from '@/hooks/useTiming';
import { isFarEnoughAhead, resolveTiming } from '@/utils/delivery-time';
import { formatMoment } from '@/utils/time-labels';

/** It ticks by itself, so the pickers are not drawn again under the user's finger. */
export function ArrivalPreview(): ReactNode {
    const now = useNow();
    const habits = useLocalHabits();
    const { timing, errors } = useTiming();
    const moment = resolveTiming(timing, now);

    if (errors?.mode) return <ErrorStrip message={errors.mode.message} />;
    if (isFarEnoughAhead(moment, now))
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
