import { type ReactNode, useDeferredValue } from 'react';

/** Builds its children in slices, between which touches and the database's answers are handled. */
export function AfterFirstFrame({ children }: { children: ReactNode }): ReactNode {
    return useDeferredValue(true, false) && children;
}
