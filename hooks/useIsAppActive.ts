import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange: () => void): () => void {
    const subscription = AppState.addEventListener('change', onChange);
    return () => subscription.remove();
}

// The state can still be unknown at launch, and no change is reported when that turns out to be active.
const isActive = (): boolean => AppState.currentState !== 'background' && AppState.currentState !== 'inactive';

export function useIsAppActive(): boolean {
    return useSyncExternalStore(subscribe, isActive);
}
