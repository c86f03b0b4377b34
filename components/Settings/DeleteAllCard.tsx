import { type ReactNode, useState } from 'react';

import { ConfirmDialog } from '@/components/ui/Dialog';
import { SettingsCard } from '@/components/ui/SettingsCard';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useDevice } from '@/hooks/useDevice';
import { deleteAllData } from '@/services/settingsService';
import { startBackup } from '@/stores/useBackupStore';
import { useOfferStore } from '@/stores/useOfferStore';

export function DeleteAllCard(): ReactNode {
    const { core, files } = useDevice();
    const [isAsking, setIsAsking] = useState(false);

    const deleteAll = async (): Promise<void> => {
        await deleteAllData(core, files);
        useOfferStore.setState(useOfferStore.getInitialState());
    };

    return (
        <>
            <SettingsCard>
                <SettingsRow
                    icon="trash-2"
                    tone="danger"
                    label="Delete all data"
                    onPress={() => setIsAsking(true)}
                />
            </SettingsCard>
            {isAsking && (
                <ConfirmDialog
                    title="Delete all data?"
                    message="Every thread, pending note, routine and setting will be erased from this phone. Only a backup could bring them back."
                    actions={[
                        { label: 'Delete', kind: 'danger', onPress: deleteAll },
                        { label: 'Export backup', kind: 'tinted', onPress: () => startBackup('export') }
                    ]}
                    onClose={() => setIsAsking(false)}
                />
            )}
        </>
    );
}
