import type { ReactNode } from 'react';

import { BackupContents } from '@/components/Backup/BackupContents';
import { BackupProgress } from '@/components/Backup/BackupProgress';
import { Dialog, type DialogAction } from '@/components/ui/Dialog';
import { ErrorStrip } from '@/components/ui/Strip';
import { Text } from '@/components/ui/Text';
import { useBackupImport } from '@/hooks/useBackupImport';
import { useLocalHabits } from '@/hooks/useLocalHabits';
import { useNow } from '@/hooks/useNow';
import { endBackup } from '@/stores/useBackupStore';
import { describeImportAhead } from '@/utils/backup-labels';
import { formatMoment } from '@/utils/time-labels';

const CANCEL: DialogAction = { label: 'Cancel', kind: 'outlined', onPress: endBackup };

export function ImportDialog(): ReactNode {
    const { step, chooseFile, importNow } = useBackupImport();
    const now = useNow();
    const habits = useLocalHabits();

    switch (step.name) {
        case 'choosing':
            return null;
        case 'reading':
            return (
                <Dialog
                    title="Reading the file…"
                    actions={[]}
                >
                    <BackupProgress label="Checking every note" />
                </Dialog>
            );
        case 'refused':
            return (
                <Dialog
                    title="Can't import this file"
                    actions={[CANCEL, { label: 'Choose file', onPress: chooseFile }]}
                    onDismiss={endBackup}
                >
                    <ErrorStrip message={step.reason} />
                    <Text
                        variant="small"
                        color="textSoft"
                    >
                        Nothing on this phone has changed.
                    </Text>
                </Dialog>
            );
        case 'asking':
        case 'failed':
            return (
                <Dialog
                    title="Import this backup?"
                    message={`Made ${formatMoment(new Date(step.backup.exportedAt), now, habits)}`}
                    actions={[CANCEL, { label: 'Import', onPress: importNow }]}
                    onDismiss={endBackup}
                >
                    <BackupContents summary={step.summary} />
                    <Text
                        variant="small"
                        color="textSoft"
                    >
                        {describeImportAhead(step.summary)}
                    </Text>
                    <ErrorStrip message={step.name === 'failed' ? "Couldn't import it, so nothing has changed. Check that your phone has free space, then try again." : null} />
                </Dialog>
            );
        case 'writing':
            return (
                <Dialog
                    title="Importing…"
                    actions={[]}
                >
                    <BackupProgress
                        label="Bringing your notes in"
                        fraction={step.fraction}
                    />
                </Dialog>
            );
    }
}
