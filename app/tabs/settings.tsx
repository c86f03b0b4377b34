import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackupCard } from '@/components/Backup/BackupCard';
import { DeleteAllCard } from '@/components/Settings/DeleteAllCard';
import { Segments } from '@/components/ui/Choice';
import { CardStack, Screen } from '@/components/ui/Screen';
import { SettingsCard } from '@/components/ui/SettingsCard';
import { SettingsRow, ToggleRow } from '@/components/ui/SettingsRow';
import { Strip } from '@/components/ui/Strip';
import { TabHeader } from '@/components/ui/TabHeader';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDevice } from '@/hooks/useDevice';
import { useFixAlerts } from '@/hooks/useFixAlerts';
import { useSettings } from '@/hooks/useSettings';
import { useTotals } from '@/hooks/useStored';
import { useWrite } from '@/hooks/useWrite';
import { changeSettings } from '@/services/settingsService';
import { useAlertStatusStore } from '@/stores/useAlertStatusStore';
import type { Settings } from '@/types/entities';

const THEMES = [
    { value: 'system', label: 'System', icon: 'smartphone' },
    { value: 'light', label: 'Light', icon: 'sun' },
    { value: 'dark', label: 'Dark', icon: 'moon' }
] as const;

export default function SettingsScreen(): ReactNode {
    const { core } = useDevice();
    const { navigate } = useAppNavigation();
    const settings = useSettings();
    const totals = useTotals();
    const permission = useAlertStatusStore(({ status }) => status?.permission);
    const { allowNotifications } = useFixAlerts();
    const { write, error } = useWrite();

    const change = (changes: Partial<Settings>): void => void write(() => changeSettings(core, changes));
    const isSilent = permission === 'denied';

    return (
        <Screen>
            <TabHeader
                title="Settings"
                summary="No account, no server"
                icon="settings"
                error={error}
            />
            <CardStack>
                {totals?.threads === 0 && (
                    <Strip
                        icon="feather"
                        text="Nothing stored yet"
                        actions={[{ label: 'Write a message', onPress: () => navigate('Compose') }]}
                    />
                )}
                <SettingsCard heading={{ title: 'Theme', icon: 'droplet' }}>
                    <View style={styles.themes}>
                        <Segments
                            label="Theme"
                            options={THEMES}
                            value={settings.theme}
                            onChange={(theme) => change({ theme })}
                        />
                    </View>
                </SettingsCard>
                <SettingsCard heading={{ title: 'General', icon: 'sliders' }}>
                    <ToggleRow
                        icon="eye-off"
                        label="Hide pending text"
                        detail="Pending shows when, but not what"
                        value={settings.hidePendingText}
                        onChange={(hidePendingText) => change({ hidePendingText })}
                    />
                    <SettingsRow
                        icon={isSilent ? 'bell-off' : 'bell'}
                        tone={isSilent ? 'warning' : 'neutral'}
                        label="Will my notes ring?"
                        detail={permission && `Notifications are ${isSilent ? 'off' : 'on'}`}
                        onPress={() => navigate('RingCheck')}
                    />
                    {isSilent && (
                        <SettingsRow
                            icon="external-link"
                            {...allowNotifications}
                        />
                    )}
                    <SettingsRow
                        icon="play-circle"
                        label="Replay tutorial"
                        onPress={() => navigate('Tutorial')}
                    />
                </SettingsCard>
                <BackupCard />
                <DeleteAllCard />
            </CardStack>
        </Screen>
    );
}

const styles = StyleSheet.create({
    themes: { paddingVertical: 12 }
});
