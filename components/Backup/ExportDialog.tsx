import type { ReactNode } from 'react';

import { BackupProgress } from '@/components/Backup/BackupProgress';
import { Dialog } from '@/components/ui/Dialog';
import { ErrorStrip, Strip } from '@/components/ui/Strip';
import { MAX_BACKUP_BYTES, MEGABYTE } from '@/constants/backup';
import { useBackupExport } from '@/hooks/useBackupExport';
import { endBackup } from '@/stores/useBackupStore';
import { countOf } from '@/utils/text';

export function ExportDialog(): ReactNode {
    const { step, exportNow } = useBackupExport();

    if (step.name === 'writing') {
        return (
            <Dialog
                title="Exporting…"
                actions={[]}
            >
                <BackupProgress
                    label="Writing the backup"
                    detail={step.notes > 0 ? countOf(step.notes, 'note') : undefined}
                />
            </Dialog>
        );
    }
    if (step.name === 'too-large') {
        return (
            <Dialog
                title="Exported, but too large to import"
                message={`The file holds everything, but it is over the ${MAX_BACKUP_BYTES / MEGABYTE} MB that Morrowpost can read. Keep it, delete some old threads, then export again.`}
                actions={[{ label: 'Close', kind: 'outlined', onPress: endBackup }]}
                onDismiss={endBackup}
            />
        );
    }
    return (
        <Dialog
            title="Export a backup?"
            message="One file will hold every note and routine. Keep it somewhere other than this phone."
            actions={[
                { label: 'Cancel', kind: 'outlined', onPress: endBackup },
                { label: 'Export', onPress: exportNow }
            ]}
            onDismiss={endBackup}
        >
            <Strip
                icon="eye"
                tone="warning"
                text="The file holds hidden and sealed text too, and anyone who opens it can read it."
            />
            <ErrorStrip message={step.name === 'failed' ? "Couldn't make the backup. Check that your phone has free space, then try again." : null} />
        </Dialog>
    );
}
