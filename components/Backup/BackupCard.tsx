import type { ReactNode } from 'react';

import { SettingsCard } from '@/components/ui/SettingsCard';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useLocalHabits } from '@/hooks/useLocalHabits';
import { useNow } from '@/hooks/useNow';
import { useSettings } from '@/hooks/useSettings';
import { startBackup } from '@/stores/useBackupStore';
import { formatMoment } from '@/utils/time-labels';

export function BackupCard(): ReactNode {
    const { lastBackupAt } = useSettings();
    const now = useNow();
    const habits = useLocalHabits();
    return (
        <SettingsCard heading={{ title: 'Backup', icon: 'archive' }}>
            <SettingsRow
                icon="clock"
                label="Last backup"
                detail={lastBackupAt ? formatMoment(new Date(lastBackupAt), now, habits) : 'None made on this phone yet'}
            />
            <SettingsRow
                icon="upload"
                label="Export backup"
                onPress={() => startBackup('export')}
            />
            <SettingsRow
                icon="download"
                label="Import backup"
                onPress={() => startBackup('import')}
            />
        </SettingsCard>
    );
}
