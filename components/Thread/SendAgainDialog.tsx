import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/Dialog';
import { useAfterSave } from '@/hooks/useAfterSave';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDevice } from '@/hooks/useDevice';
import { sendAgain } from '@/services/messageService';
import type { ResendDelay } from '@/types/scheduler';

interface SendAgainDialogProps {
    messageId: string;
    onClose: () => void;
}

export function SendAgainDialog({ messageId, onClose }: SendAgainDialogProps): ReactNode {
    const { core } = useDevice();
    const navigation = useAppNavigation();
    const afterSave = useAfterSave();

    const send = async (delay: ResendDelay): Promise<void> => {
        const outcome = await sendAgain(core, messageId, delay);
        if (outcome.result) afterSave(outcome, new Date(outcome.result.deliverAt));
    };

    return (
        <ConfirmDialog
            title="Send again later"
            message="A copy will arrive in this thread."
            actions={[
                { label: 'Pick a time', kind: 'outlined', onPress: () => navigation.navigate('EditMessage', { messageId }) },
                { label: 'Tomorrow', kind: 'tinted', onPress: () => send('tomorrow') },
                { label: 'In 1 hour', kind: 'tinted', onPress: () => send('hour') }
            ]}
            onClose={onClose}
        />
    );
}
