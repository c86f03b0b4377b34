import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useFixAlerts } from '@/hooks/useFixAlerts';
import type { RingChecks } from '@/types/device';

const WORDS: Record<keyof RingChecks, { good: string; bad: string; why: string; fix?: string }> = {
    notifications: { good: 'Notifications are allowed', bad: 'Notifications are off', why: 'Notes still reach your Inbox, but nothing rings.' },
    channel: { good: 'The channel for notes is on', bad: 'The channel for notes is off', why: 'Android shows no note while it is.', fix: 'Turn the channel on' },
    exactAlarms: { good: 'Exact alarms are allowed', bad: 'Exact alarms are off', why: 'Android may hold a note back for up to an hour.', fix: 'Allow exact alarms' },
    battery: { good: 'No battery limits', bad: 'Battery limits apply', why: 'That is usually fine. Lift them if notes ring late.', fix: 'Open battery settings' }
};

interface RingCheckRowProps {
    check: keyof RingChecks;
    passes: boolean;
}

export function RingCheckRow({ check, passes }: RingCheckRowProps): ReactNode {
    const { openSettings, allowNotifications } = useFixAlerts();
    const { good, bad, why, fix } = WORDS[check];
    if (passes)
        return (
            <SettingsRow
                icon="check"
                tone="brand"
                label={good}
            />
        );

    // Nearly every app is under battery limits, so they are no cause for alarm.
    const isOptional = check === 'battery';
    const action = fix === undefined ? allowNotifications : { label: fix, onPress: () => openSettings(check) };
    return (
        <>
            <SettingsRow
                icon={isOptional ? 'battery' : 'alert-triangle'}
                tone={isOptional ? 'neutral' : 'warning'}
                label={bad}
                detail={why}
            />
            <Button
                kind={isOptional ? 'outlined' : 'tinted'}
                style={styles.fix}
                {...action}
            />
        </>
    );
}

const styles = StyleSheet.create({
    fix: { marginBottom: 14 }
});
