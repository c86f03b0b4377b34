import { createContext, type RefCallback, useCallback, useContext } from 'react';
import type { HostInstance } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

/** The errors that a form is showing, so that it can scroll to the first. */
export const FormErrorsContext = createContext<Set<HostInstance> | null>(null);

/** Announces the text, and gives the ref for the view that shows it. */
export function useErrorRef(text: string | null | undefined): RefCallback<HostInstance> {
    const errors = useContext(FormErrorsContext);
    useAnnouncement(text);
    return useCallback(
        (view) => {
            if (!view || !text) return;
            errors?.add(view);
            return () => void errors?.delete(view);
        },
        [errors, text]
    );
}
