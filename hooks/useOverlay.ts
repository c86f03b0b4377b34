import { useEffect } from 'react';

import { hold } from '@/stores/useHoldStore';
import { useTapStore } from '@/stores/useTapStore';

/** A dialog or menu keeps the screens out of reach, and gives way to a tapped notification. */
export function useOverlay(dismiss: (() => void) | undefined): void {
    useEffect(() => hold('overlays'), []);
    useEffect(() => useTapStore.subscribe(({ destination }) => destination && dismiss?.()), [dismiss]);
}
