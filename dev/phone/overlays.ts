import { create } from 'zustand';

import type { Alert } from '@/types/scheduler';

/** What the system is drawing over the app. */
interface Overlays {
    banner: Alert | null;
    sheet: 'settings' | 'tray' | null;
}

export const useOverlays = create<Overlays>(() => ({ banner: null, sheet: null }));
