import type { ReactNode } from 'react';

import { SettingsCard } from '@/components/ui/SettingsCard';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { startBackup } from '@/stores/useBackupStore';

export function BackupCard(): ReactNode {
    return (
        <SettingsCard heading={{ title: 'Backup', icon: 'archive' }}>
            <SettingsRow icon="upload" label="Export backup" onPress={() => startBackup('export')} />
            <SettingsRow icon="download" label="Import backup" onPress={() => startBackup('import')} />
        </SettingsCard>
    );
}
