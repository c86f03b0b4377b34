import type { ReactNode } from 'react';

import { PushedHeader } from '@/components/ui/PushedHeader';
import { Screen } from '@/components/ui/Screen';
import { Waiting } from '@/components/ui/Waiting';
import type { Loadable } from '@/hooks/useStored';

interface WaitingScreenProps {
    title: string;
    on: Loadable<unknown>;
}

export function WaitingScreen({ title, on }: WaitingScreenProps): ReactNode {
    return (
        <Screen>
            <PushedHeader title={title} />
            <Waiting on={on} />
        </Screen>
    );
}
