import { type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { usePalette } from '@/hooks/usePalette';
import type { Loadable } from '@/hooks/useStored';

// Most reads end sooner, and a spinner would only flicker.
const SPINNER_DELAY_MS = 200;

interface WaitingProps {
    on: Loadable<unknown>;
}

/** Stands in for data that has not been read yet, or could not be. */
export function Waiting({ on }: WaitingProps): ReactNode {
    const palette = usePalette();
    const [isSlow, setIsSlow] = useState(false);
    useEffect(() => {
        const timer = setTimeout(() => setIsSlow(true), SPINNER_DELAY_MS);
        return () => clearTimeout(timer);
    }, []);

    if (!on.isError)
        return (
            isSlow && (
                <ActivityIndicator
                    aria-label="Loading"
                    size="large"
                    color={palette.brandInk}
                    style={styles.spinner}
                />
            )
        );
    return (
        <EmptyState
            icon="alert-circle"
            tone="danger"
            title="Couldn't load this"
            hint="Nothing has been lost."
        >
            <Button
                label="Try again"
                onPress={on.refetch}
            />
        </EmptyState>
    );
}

const styles = StyleSheet.create({
    spinner: { flexGrow: 1 }
});
