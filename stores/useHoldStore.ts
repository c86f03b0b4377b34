import { create } from 'zustand';

/** An overlay holds the screens out of reach. Unsaved typing holds off a restart. */
type Hold = 'overlays' | 'unsavedEditors';

export const useHoldStore = create<Record<Hold, number>>(() => ({ overlays: 0, unsavedEditors: 0 }));

/** Returns the way to let go. */
export function hold(kind: Hold): () => void {
    const add = (amount: number): void => useHoldStore.setState((holds) => ({ [kind]: holds[kind] + amount }));
    add(1);
    return () => add(-1);
}
