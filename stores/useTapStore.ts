import { create } from 'zustand';

import type { Destination } from '@/services/alertEventService';

interface TapState {
    /** Where a tapped notification leads, held until navigation is ready. */
    destination: Destination | null;
    openThreadId: string | null;
}

export const useTapStore = create<TapState>(() => ({ destination: null, openThreadId: null }));

/** The thread that the user is in, or on the way to. */
export function findThreadInView(): string | null {
    const { destination, openThreadId } = useTapStore.getState();
    return destination?.screen === 'thread' ? destination.threadId : openThreadId;
}
