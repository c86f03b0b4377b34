import type { ReactNode } from 'react';

import { SettingsCard } from '@/components/ui/SettingsCard';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useLocalHabits } from '@/hooks/useLocalHabits';
import { useToday } from '@/hooks/useNow';
import { useSettings } from '@/hooks/useSettings';
import { startBackup } from '@/stores/useBackupStore';
import { formatMoment } from '@/utils/time-labels';

export function BackupCard(): ReactNode {
    const { lastBackupAt } = useSettings();
    const now = useToday();
    const habits = useLocalHabits();
    const detail = lastBackupAt ? `Last backup: ${formatMoment(new Date(lastBackupAt), now, habits)}` : 'None made on this phone yet';
    return (
        <SettingsCard heading={{ title: 'Backup', icon: 'archive', detail }}>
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
