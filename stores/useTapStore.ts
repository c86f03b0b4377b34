import { create } from 'zustand';

import type { Destination } from '@/services/alertEventService';
import type { Settings } from '@/types/entities';

interface TapState {
    /** Where a tapped notification leads, held until navigation is ready. */
    destination: Destination | null;
    inView: Settings['resume'];
}

export const useTapStore = create<TapState>(() => ({ destination: null, inView: { threadId: null } }));

/** Where the user is, or is on the way to. */
export function findPlace(): Settings['resume'] {
    const { destination, inView } = useTapStore.getState();
    return destination?.screen === 'thread' ? { threadId: destination.threadId } : inView;
}
