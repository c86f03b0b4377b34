import { useSyncExternalStore } from 'react';

import { useDevice } from '@/hooks/useDevice';
import { toLocalDate } from '@/utils/local-time';

const TICK_MS = 10_000;

const watchers = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

// One timer for all. Looking more often than anything ticks lets the screens follow a clock that jumps.
function subscribe(look: () => void): () => void {
    if (watchers.size === 0) timer = setInterval(() => watchers.forEach((watcher) => watcher()), 1000);
    watchers.add(look);
    return () => {
        watchers.delete(look);
        if (watchers.size === 0) clearInterval(timer);
    };
}

function useClock(toTick: (now: Date) => unknown): Date {
    const { clock } = useDevice();
    useSyncExternalStore(subscribe, () => toTick(clock.now()));
    return clock.now();
}

/** The time of this render. The component renders again as it moves on. */
export function useNow(): Date {
    return useClock((now) => Math.floor(now.getTime() / TICK_MS));
}

/** The same, for a component that needs to render again only when the date changes. */
export function useToday(): Date {
    return useClock(toLocalDate);
}
