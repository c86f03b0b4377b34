import { QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplash } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { Navigation } from '@/app/navigation';
import { onDemand } from '@/components/ui/onDemand';
import { CrashBoundary, RecoveryScreen } from '@/components/ui/Recovery';
import { Themed } from '@/components/ui/Themed';
import { useAppFonts } from '@/hooks/useAppFonts';
import { useCoreQueryClient } from '@/hooks/useCoreQueryClient';
import { DeviceContext, type RunningDevice, useDevice } from '@/hooks/useDevice';
import { useForeground } from '@/hooks/useForeground';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useSettingsQuery } from '@/hooks/useSettings';
import { StorageError } from '@/types/repository';
import { ignore } from '@/utils/queue';

const Welcome = onDemand(() => import('@/app/onboarding/welcome'));

interface LaunchProps {
    onLaunch: () => Promise<void>;
}

function Opened({ tutorialSeen, onLaunch }: LaunchProps & { tutorialSeen: boolean }): ReactNode {
    const { files } = useDevice();
    useForeground();
    useEffect(() => {
        onLaunch().catch(ignore);
        files.removeCopies().catch(ignore);
    }, [onLaunch, files]);
    return <CrashBoundary>{tutorialSeen ? <Navigation /> : <Welcome />}</CrashBoundary>;
}

/** The splash stays up until the theme and the fonts are known. */
function Opening({ onLaunch }: LaunchProps): ReactNode {
    const { data: settings, error, isFetched, refetch } = useSettingsQuery();
    // Asked now, so that the first screen is not drawn again for the answer.
    useReducedMotion();
    const isReady = useAppFonts() && isFetched;
    useEffect(() => {
        if (isReady) hideSplash();
    }, [isReady]);

    if (!isReady) return null;
    return (
        <Themed choice={settings?.theme ?? 'system'}>
            {settings && (
                <Opened
                    tutorialSeen={settings.tutorialSeen}
                    onLaunch={onLaunch}
                />
            )}
            {!settings && error && (
                <RecoveryScreen
                    trouble={error instanceof StorageError ? error.problem : 'unreadable'}
                    onRetry={refetch}
                />
            )}
        </Themed>
    );
}

export function App({ device, onLaunch }: LaunchProps & { device: RunningDevice }): ReactNode {
    return (
        <DeviceContext value={device}>
            <QueryClientProvider client={useCoreQueryClient(device.core)}>
                <Opening onLaunch={onLaunch} />
            </QueryClientProvider>
        </DeviceContext>
    );
}
