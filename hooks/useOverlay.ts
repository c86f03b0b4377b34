import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { hold } from '@/stores/useHoldStore';
import { useTapStore } from '@/stores/useTapStore';

/** A dialog or menu keeps the screens out of reach, and gives way to Back and to a tapped notification. */
export function useOverlay(dismiss: (() => void) | undefined): void {
    useEffect(() => hold('overlays'), []);
    useEffect(() => useTapStore.subscribe(({ destination }) => destination && dismiss?.()), [dismiss]);
    useEffect(() => {
        if (Platform.OS !== 'android') return;
        // Paper's Menu lets Back through, which would also leave the screen.
        const back = BackHandler.addEventListener('hardwareBackPress', () => {
            dismiss?.();
            return true;
        });
        return () => back.remove();
    }, [dismiss]);
}
