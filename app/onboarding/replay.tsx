import type { ReactNode } from 'react';

import { Tutorial } from '@/components/Onboarding/Tutorial';
import type { ScreenProps } from '@/hooks/useAppNavigation';

export default function ReplayScreen({ navigation }: ScreenProps<'Tutorial'>): ReactNode {
    return (
        <Tutorial
            onSkip={() => navigation.goBack()}
            onDone={() => navigation.popTo('Tabs', { screen: 'Inbox' })}
        />
    );
}
