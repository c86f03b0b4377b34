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
                icon="upload"
                label="Export backup"
                detail={lastBackupAt ? `Last backup: ${formatMoment(new Date(lastBackupAt), now, habits)}` : 'No backup made on this phone yet'}
                onPress={() => startBackup('export')}
            />
            <SettingsRow
                icon="download"
                label="Import backup"
                detail="Adds to what is here"
                onPress={() => startBackup('import')}
            />
        </SettingsCard>
    );
}
