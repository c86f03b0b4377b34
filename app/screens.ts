import { onDemand } from '@/components/ui/onDemand';

/** Every screen but the Inbox stays out of the start. */
export const SCREENS = {
    MessageEditor: onDemand(() => import('@/app/message/editor')),
    Thread: onDemand(() => import('@/app/thread/view')),
    Pending: onDemand(() => import('@/app/tabs/pending')),
    Routines: onDemand(() => import('@/app/tabs/routines')),
    Settings: onDemand(() => import('@/app/tabs/settings')),
    Search: onDemand(() => import('@/app/thread/search')),
    RoutineEditor: onDemand(() => import('@/app/routine/editor')),
    RingCheck: onDemand(() => import('@/app/settings/ring-check')),
    Tutorial: onDemand(() => import('@/app/onboarding/replay'))
};

const PRELOAD_DELAY_MS = 400;
const PRELOAD_GAP_MS = 60;

/** Loads them one by one once the Inbox is up, so that no tap waits for code. Returns the way to stop. */
export function preloadScreens(): () => void {
    const timers = Object.values(SCREENS).map((screen, index) => setTimeout(() => screen.preload().catch(() => {}), PRELOAD_DELAY_MS + index * PRELOAD_GAP_MS));
    return () => timers.forEach(clearTimeout);
}
