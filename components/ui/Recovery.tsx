import { Component, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { CardStack, Screen } from '@/components/ui/Screen';
import type { StorageProblem } from '@/types/repository';

const TROUBLES: Record<StorageProblem | 'crash', { title: string; hint: string }> = {
    'newer-version': { title: 'Update Morrowpost', hint: 'Your notes were saved by a newer version. They are untouched, and will open once the app is updated.' },
    'in-use': { title: 'Already open elsewhere', hint: 'Morrowpost is open in another tab or window. Close that one, then try again.' },
    unreadable: { title: "Couldn't open your notes", hint: 'Nothing has been deleted. Check that your phone has free space, or restart it, then try again.' },
    crash: { title: 'Something went wrong', hint: 'Your saved notes are safe, and will still arrive.' }
};

interface RecoveryScreenProps {
    trouble: keyof typeof TROUBLES;
    onRetry: () => void;
}

export function RecoveryScreen({ trouble, onRetry }: RecoveryScreenProps): ReactNode {
    return (
        <Screen>
            <CardStack>
                <EmptyState
                    icon="life-buoy"
                    tone="warning"
                    headingLevel={1}
                    {...TROUBLES[trouble]}
                >
                    <Button
                        label="Try again"
                        onPress={onRetry}
                    />
                </EmptyState>
            </CardStack>
        </Screen>
    );
}

export class CrashBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
    state = { hasCrashed: false };

    static getDerivedStateFromError(): { hasCrashed: boolean } {
        return { hasCrashed: true };
    }

    render(): ReactNode {
        return this.state.hasCrashed ? (
            <RecoveryScreen
                trouble="crash"
                onRetry={() => this.setState({ hasCrashed: false })}
            />
        ) : (
            this.props.children
        );
    }
}
