import { QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplash } from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { Navigation } from '@/app/navigation';
import { usePreload } from '@/app/on-demand';
import WelcomeScreen from '@/app/onboarding/welcome';
import { CrashBoundary, RecoveryScreen } from '@/components/ui/Recovery';
import { Themed } from '@/components/ui/Themed';
import { useAppFonts } from '@/hooks/useAppFonts';
import { useCoreQueryClient } from '@/hooks/useCoreQueryClient';
import { DeviceContext, type RunningDevice, useDevice } from '@/hooks/useDevice';
import { useForeground } from '@/hooks/useForeground';
import { useSettingsQuery } from '@/hooks/useSettings';
import { StorageError } from '@/types/repository';
import { ignore } from '@/utils/queue';

interface LaunchProps {
    onLaunch: () => Promise<void>;
}

/** What goes on behind the screens once the database is open. */
function Running({ onLaunch }: LaunchProps): null {
    const { files } = useDevice();
    useForeground();
    usePreload();
    useEffect(() => {
        onLaunch().catch(ignore);
        files.removeCopies().catch(ignore);
    }, [onLaunch, files]);
    return null;
}

/** The Inbox is built out of sight while the database opens, and shown once the theme and the fonts are known. */
function Opening({ onLaunch }: LaunchProps): ReactNode {
    const { data: settings, error, isFetched, refetch } = useSettingsQuery();
    // With no database there are no settings to wait for.
    const [isInstalled] = useState(useDevice().hasDatabase);
    const isReady = useAppFonts() && (isFetched || !isInstalled);
    useEffect(() => {
        if (isReady) hideSplash();
    }, [isReady]);

    let content: ReactNode = (settings?.tutorialSeen ?? isInstalled) ? <Navigation /> : <WelcomeScreen />;
    if (isFetched && !settings)
        content = error && (
            <RecoveryScreen
                trouble={error instanceof StorageError ? error.problem : 'unreadable'}
                onRetry={refetch}
            />
        );

    return (
        <Themed choice={settings?.theme}>
            {settings && <Running onLaunch={onLaunch} />}
            <View
                collapsable={false}
                style={[styles.content, !isReady && styles.unseen]}
            >
                <CrashBoundary>
                    <Portal.Host>{content}</Portal.Host>
                </CrashBoundary>
            </View>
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

const styles = StyleSheet.create({
    content: { flex: 1 },
    unseen: { display: 'none' }
});
