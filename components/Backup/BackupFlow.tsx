import type { ReactNode } from 'react';

import { ExportDialog } from '@/components/Backup/ExportDialog';
import { ImportDialog } from '@/components/Backup/ImportDialog';
import { useBackupStore } from '@/stores/useBackupStore';

export default function BackupFlow(): ReactNode {
    const flow = useBackupStore((state) => state.flow);
    return flow && (flow === 'export' ? <ExportDialog /> : <ImportDialog />);
}
