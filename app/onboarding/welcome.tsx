import type { ReactNode } from 'react';

import { Tutorial } from '@/components/Onboarding/Tutorial';
import { useDevice } from '@/hooks/useDevice';
import { useWrite } from '@/hooks/useWrite';
import { askForPermission, changeSettings } from '@/services/settingsService';

export default function WelcomeScreen(): ReactNode {
    const { core } = useDevice();
    const { writeOnce, error } = useWrite();
    const finish = (): Promise<unknown> => changeSettings(core, { tutorialSeen: true });
    // Skipping leaves the question for the first Save.
    return (
        <Tutorial
            error={error}
            onSkip={() => writeOnce(finish)}
            onDone={() => writeOnce(() => askForPermission(core).then(finish))}
        />
    );
}
