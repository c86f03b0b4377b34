import { useEffect, useState } from 'react';

import { useDevice } from '@/hooks/useDevice';
import { useLocalHabits } from '@/hooks/useLocalHabits';
import type { Timing } from '@/types/entities';
import { ignore } from '@/utils/queue';

const TYPING_PAUSE_MS = 250;

/** The parser is large, so it is loaded at the first pause in typing. */
export function useTimeInText(text: string): Timing | null {
    const { clock } = useDevice();
    const { dayBeforeMonth } = useLocalHabits();
    const [timing, setTiming] = useState<Timing | null>(null);

    useEffect(() => {
        if (text === '') return;
        const look = async (): Promise<void> => setTiming((await import('@/utils/time-in-text')).findTimeInText(text, clock.now(), dayBeforeMonth));
        const timer = setTimeout(() => look().catch(ignore), TYPING_PAUSE_MS);
        return () => clearTimeout(timer);
    }, [text, clock, dayBeforeMonth]);

    return text === '' ? null : timing;
}
