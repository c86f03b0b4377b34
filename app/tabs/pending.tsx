import { type ReactNode, useCallback, useState } from 'react';

import { DELETE_QUESTION } from '@/components/Message/deleteQuestion';
import { PendingCard } from '@/components/Message/PendingCard';
import { PendingNotices } from '@/components/Message/PendingNotices';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { Fab } from '@/components/ui/Fab';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDevice } from '@/hooks/useDevice';
import { useStoredPages, useTotals } from '@/hooks/useStored';
import { listPendingRows, type PendingRow } from '@/services/browseService';
import { deleteMessage } from '@/services/messageService';
import { formatCount } from '@/utils/text';

export default function PendingScreen(): ReactNode {
    const { core } = useDevice();
    const { navigate } = useAppNavigation();
    const rows = useStoredPages(['pending'], listPendingRows);
    const totals = useTotals();
    const [deleting, setDeleting] = useState<PendingRow | null>(null);

    const handleOpen = useCallback(({ id }: PendingRow) => navigate('EditMessage', { messageId: id }), [navigate]);

    return (
        <Screen>
            <TabHeader
                title="Pending"
                summary={totals && (totals.pending > 0 ? `${formatCount(totals.pending)} on the way` : 'Notes yet to arrive')}
                icon="clock"
            />
            <CardList
                list={rows}
                header={<PendingNotices />}
                renderRow={(row) => (
                    <PendingCard
                        row={row}
                        onOpen={handleOpen}
                        onDelete={setDeleting}
                    />
                )}
                empty={
                    <EmptyState
                        icon="send"
                        title="Nothing on the way."
                        hint="A note waits here until its time comes."
                    >
                        <Button
                            label="Write a message"
                            icon="edit-3"
                            onPress={() => navigate('Compose')}
                        />
                    </EmptyState>
                }
            />
            <Fab
                label="New message"
                onPress={() => navigate('Compose')}
            />
            {deleting && (
                <ConfirmDialog
                    {...DELETE_QUESTION}
                    actions={[{ label: 'Delete', kind: 'danger', onPress: () => deleteMessage(core, deleting.id) }]}
                    onClose={() => setDeleting(null)}
                />
            )}
        </Screen>
    );
}
