import { useCallback, useEffect, useState } from 'react';

import { useDevice } from '@/hooks/useDevice';
import { readBackup } from '@/services/backupReadService';
import { importBackup, previewImport } from '@/services/importService';
import { endBackup } from '@/stores/useBackupStore';
import { showOutcome } from '@/stores/useToastStore';
import { type Backup, BackupError, type ImportSummary } from '@/types/backup';
import { describeImported } from '@/utils/backup-labels';

type ImportStep =
    | { name: 'choosing' }
    | { name: 'reading' }
    | { name: 'refused'; reason: string }
    | { name: 'asking' | 'failed'; backup: Backup; summary: ImportSummary }
    | { name: 'writing'; fraction: number };

interface BackupImport {
    step: ImportStep;
    chooseFile(): Promise<void>;
    importNow(): Promise<void>;
}

/** Opens the file chooser as it mounts. */
export function useBackupImport(): BackupImport {
    const { core, files } = useDevice();
    const [step, setStep] = useState<ImportStep>({ name: 'choosing' });

    const chooseFile = useCallback(
        () =>
            files
                .pick()
                .then(async (file) => {
                    if (!file) return endBackup();
                    setStep({ name: 'reading' });
                    const backup = await readBackup(file);
                    setStep({ name: 'asking', backup, summary: await previewImport(core, backup) });
                })
                .catch((error: unknown) => {
                    setStep({
                        name: 'refused',
                        reason: error instanceof BackupError ? error.message : "Couldn't open this file. Check that your phone has free space, then try again."
                    });
                }),
        [core, files]
    );
    useEffect(() => void chooseFile(), [chooseFile]);

    const importNow = async (): Promise<void> => {
        if (!('backup' in step)) return;
        const showProgress = (fraction: number): void => setStep({ name: 'writing', fraction });
        showProgress(0);
        try {
            const outcome = await importBackup(core, step.backup, showProgress);
            endBackup();
            showOutcome(outcome, describeImported(outcome.result));
        } catch {
            setStep({ ...step, name: 'failed' });
        }
    };

    return { step, chooseFile, importNow };
}
