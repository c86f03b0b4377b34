import type { ReactNode } from 'react';

import { ConfirmDialog, type DialogAction } from '@/components/ui/Dialog';
import { useDevice } from '@/hooks/useDevice';
import { useToday } from '@/hooks/useNow';
import { deleteReceived, deleteThread } from '@/services/threadService';
import type { Instant, Thread } from '@/types/entities';
import { countOf } from '@/utils/text';
import { formatDay } from '@/utils/time-labels';

export interface ThreadToDelete {
    thread: Thread;
    pending: { count: number; latest: Instant | null };
}

interface DeleteThreadDialogProps extends ThreadToDelete {
    onClose: () => void;
}

export function DeleteThreadDialog({ thread, pending: { count, latest }, onClose }: DeleteThreadDialogProps): ReactNode {
    const { core } = useDevice();
    const today = useToday();

    let message = `Every message from ${thread.senderName} will be deleted.`;
    const actions: DialogAction[] = [{ label: 'Delete', kind: 'danger', onPress: () => deleteThread(core, thread.id) }];
    if (latest !== null) {
        message += ` That includes ${countOf(count, 'pending note')}, ${count === 1 ? 'due' : 'the latest due'} ${formatDay(new Date(latest), today)}.`;
        actions.push({ label: 'Delete received only', kind: 'outlined', onPress: () => deleteReceived(core, thread.id, thread.lastDeliveredAt) });
    }
    return (
        <ConfirmDialog
            title="Delete this thread?"
            message={message}
            actions={actions}
            onClose={onClose}
        />
    );
}
