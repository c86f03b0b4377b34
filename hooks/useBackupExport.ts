import { useState } from 'react';

import { useDevice } from '@/hooks/useDevice';
import { exportBackup } from '@/services/exportService';
import { endBackup } from '@/stores/useBackupStore';
import { setOffer } from '@/stores/useOfferStore';
import { showToast } from '@/stores/useToastStore';

type ExportStep = { name: 'asking' | 'failed' | 'too-large' } | { name: 'writing'; notes: number };

export function useBackupExport(): { step: ExportStep; exportNow(): Promise<void> } {
    const { core, files } = useDevice();
    const [step, setStep] = useState<ExportStep>({ name: 'asking' });

    const exportNow = async (): Promise<void> => {
        const showProgress = (notes: number): void => setStep({ name: 'writing', notes });
        showProgress(0);
        try {
            const { tooLargeToImport } = await exportBackup(core, files, showProgress);
            setOffer('backup', false);
            if (tooLargeToImport) return setStep({ name: 'too-large' });
            endBackup();
            // Neither system says whether its share sheet was used or dismissed.
            showToast('Backup exported. Check that it arrived where you sent it.');
        } catch {
            setStep({ name: 'failed' });
        }
    };

    return { step, exportNow };
}
