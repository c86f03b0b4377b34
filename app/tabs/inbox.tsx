import { type ReactNode, useCallback, useDeferredValue, useState } from 'react';

import { DeleteThreadDialog, type ThreadToDelete } from '@/components/Thread/DeleteThreadDialog';
import { ThreadCard } from '@/components/Thread/ThreadCard';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Fab } from '@/components/ui/Fab';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useAppFonts } from '@/hooks/useAppFonts';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDevice } from '@/hooks/useDevice';
import { useStoredPages, useTotals } from '@/hooks/useStored';
import { useWrite } from '@/hooks/useWrite';
import { markThreadRead, markThreadUnread } from '@/services/threadService';
import { startBackup } from '@/stores/useBackupStore';
import type { ThreadSummary } from '@/types/repository';
import { formatCount } from '@/utils/text';

export default function InboxScreen(): ReactNode {
    const { core } = useDevice();
    const { navigate } = useAppNavigation();
    const threads = useStoredPages(['inbox'], (reader, page) => reader.listInbox(page));
    const totals = useTotals();
    // Until then the Inbox is hidden, and on iOS a hidden row has no native view for its swipe to attach to.
    const hasFonts = useDeferredValue(useAppFonts());
    const { write, error } = useWrite();
    const [deleting, setDeleting] = useState<ThreadToDelete | null>(null);

    const handleOpen = useCallback(({ id }: ThreadSummary) => navigate('Thread', { threadId: id }), [navigate]);
    const handleToggleRead = useCallback(({ id, unreadCount }: ThreadSummary) => write(() => (unreadCount > 0 ? markThreadRead : markThreadUnread)(core, id)), [core, write]);
    const handleDelete = useCallback(
        (thread: ThreadSummary) => write(async () => setDeleting({ thread, pending: await core.read((reader) => reader.summarizePending(thread.id)) })),
        [core, write]
    );

    return (
        <Screen>
            <TabHeader
                title="Inbox"
                summary={totals && (totals.unread > 0 ? `${formatCount(totals.unread)} unread` : 'All caught up')}
                icon="search"
                action={{ label: 'Search', onPress: () => navigate('Search') }}
                error={error}
            />
            <CardList
                list={hasFonts ? threads : { ...threads, data: undefined }}
                renderRow={(thread) => (
                    <ThreadCard
                        thread={thread}
                        onOpen={handleOpen}
                        onToggleRead={handleToggleRead}
                        onDelete={handleDelete}
                    />
                )}
                empty={
                    <EmptyState
                        icon="inbox"
                        title="No messages yet — schedule one for your future self"
                    >
                        <Button
                            label="Write a message"
                            icon="edit-3"
                            onPress={() => navigate('Compose')}
                        />
                        {totals?.threads === 0 && (
                            <Button
                                label="Import backup"
                                kind="text"
                                onPress={() => startBackup('import')}
                            />
                        )}
                    </EmptyState>
                }
            />
            <Fab
                label="New message"
                onPress={() => navigate('Compose')}
            />
            {deleting && (
                <DeleteThreadDialog
                    {...deleting}
                    onClose={() => setDeleting(null)}
                />
            )}
        </Screen>
    );
}
