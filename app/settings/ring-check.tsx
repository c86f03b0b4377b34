import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';

import { RingCheckRow } from '@/components/Settings/RingCheckRow';
import { Button } from '@/components/ui/Button';
import { PushedHeader } from '@/components/ui/PushedHeader';
import { CardStack, Screen } from '@/components/ui/Screen';
import { SettingsCard } from '@/components/ui/SettingsCard';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Strip } from '@/components/ui/Strip';
import { WaitingScreen } from '@/components/ui/WaitingScreen';
import { MAX_ARMED_ALERTS } from '@/constants/limits';
import { useDevice } from '@/hooks/useDevice';
import { useFixAlerts } from '@/hooks/useFixAlerts';
import { useAlertStatusStore } from '@/stores/useAlertStatusStore';
import { showToast } from '@/stores/useToastStore';
import { countOf, formatCount } from '@/utils/text';

const TITLE = 'Will my notes ring?';
const CHECKS = ['notifications', 'channel', 'exactAlarms', 'battery'] as const;

const VERDICTS = {
    silent: { icon: 'bell-off', tone: 'warning', text: 'Not yet. They will reach your Inbox in silence.' },
    late: { icon: 'watch', tone: 'warning', text: 'Yes, but they may be late.' },
    ready: { icon: 'check-circle', text: 'Yes. Everything is set for them to ring on time.' }
} as const;

export default function RingCheckScreen(): ReactNode {
    const { core, scheduler, systemSettings } = useDevice();
    const { openSettings } = useFixAlerts();
    const status = useAlertStatusStore((state) => state.status);
    const query = useQuery({ queryKey: ['ringChecks'], queryFn: () => systemSettings.readRingChecks() });
    const { refetch } = query;
    // Each return from the system's settings brings a reconcile.
    useEffect(() => core.subscribe(() => void refetch()), [core, refetch]);

    const checks = query.data;
    if (!checks)
        return (
            <WaitingScreen
                title={TITLE}
                on={query}
            />
        );
    const isSilent = !checks.notifications || checks.channel === false;

    const sendTest = async (): Promise<void> => {
        if (isSilent) return showToast('Turn notifications on first.', true);
        const { alertFailed } = await core.reconcile({ sendTest: true }).catch(() => ({ alertFailed: true }));
        showToast(alertFailed ? "Couldn't set the test alert." : 'It will ring in a few seconds.', alertFailed);
    };

    return (
        <Screen>
            <PushedHeader title={TITLE} />
            <CardStack>
                <Strip {...VERDICTS[isSilent ? 'silent' : checks.exactAlarms === false ? 'late' : 'ready']} />
                <SettingsCard heading={{ title: 'On this phone', icon: 'smartphone' }}>
                    {CHECKS.map(
                        (check) =>
                            checks[check] !== null && (
                                <RingCheckRow
                                    key={check}
                                    check={check}
                                    passes={checks[check]}
                                />
                            )
                    )}
                    {systemSettings.silencesUnusedApps && (
                        <SettingsRow
                            icon="moon"
                            label="For notes months away"
                            detail="Turn off “Pause app activity if unused”"
                            onPress={() => openSettings('unusedApps')}
                        />
                    )}
                </SettingsCard>
                {status && (
                    <SettingsCard heading={{ title: 'Alerts', icon: 'bell' }}>
                        <SettingsRow
                            icon="check-circle"
                            label={`${countOf(status.armed, 'alert')} armed`}
                            detail={`Your phone holds up to ${MAX_ARMED_ALERTS} at a time.`}
                        />
                        <SettingsRow
                            icon="more-horizontal"
                            label={`${formatCount(status.waiting)} waiting for a place`}
                            detail={scheduler.wakesAppOnDelivery ? 'They are armed as earlier ones ring.' : 'They are armed when you open the app. It will remind you to.'}
                        />
                    </SettingsCard>
                )}
                <Button
                    label="Send a test alert"
                    icon="bell"
                    onPress={sendTest}
                />
            </CardStack>
        </Screen>
    );
}
