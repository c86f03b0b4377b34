import { useEffect, useState } from 'react';

import { useDevice } from '@/hooks/useDevice';
import { useLocalHabits } from '@/hooks/useLocalHabits';
import type { Timing } from '@/types/entities';
import { putsDayBeforeMonth } from '@/utils/date-order';
import { ignore } from '@/utils/queue';

const TYPING_PAUSE_MS = 250;

/** The parser is large, so it is loaded at the first pause in typing. */
export function useTimeInText(text: string): Timing | null {
    const { clock } = useDevice();
    const { locale } = useLocalHabits();
    const [timing, setTiming] = useState<Timing | null>(null);

    useEffect(() => {
        if (text === '') return;
        const look = async (): Promise<void> => setTiming((await import('@/utils/time-in-text')).findTimeInText(text, clock.now(), putsDayBeforeMonth(locale)));
        const timer = setTimeout(() => look().catch(ignore), TYPING_PAUSE_MS);
        return () => clearTimeout(timer);
    }, [text, clock, locale]);

    return text === '' ? null : timing;
}
