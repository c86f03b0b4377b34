import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SenderCard } from '@/components/Thread/SenderCard';
import { Icon } from '@/components/ui/Icon';
import { MenuButton, type MenuItem } from '@/components/ui/MenuButton';
import { SwipeToDelete } from '@/components/ui/SwipeToDelete';
import { memoRow } from '@/components/ui/memoRow';
import { UserText } from '@/components/ui/Text';
import type { ThreadSummary } from '@/types/repository';
import { toOneLine } from '@/utils/text';

interface ThreadCardProps {
    thread: ThreadSummary;
    onOpen: (thread: ThreadSummary) => void;
    onToggleRead: (thread: ThreadSummary) => void;
    onDelete: (thread: ThreadSummary) => void;
}

export const ThreadCard = memoRow(function ThreadCard({ thread, onOpen, onToggleRead, onDelete }: ThreadCardProps): ReactNode {
    const { id, senderName, unreadCount } = thread;
    const snippet = toOneLine(thread.snippet ?? '');
    const items: MenuItem[] = [
        { label: unreadCount > 0 ? 'Mark as read' : 'Mark as unread', icon: unreadCount > 0 ? 'check' : 'mail', onPress: () => onToggleRead(thread) },
        { label: 'Delete thread', icon: 'trash-2', destructive: true, onPress: () => onDelete(thread) }
    ];
    const menu = (
        <MenuButton
            aria-label="Thread options"
            accessibilityHint={senderName}
            items={items}
            style={styles.menu}
        >
            <Icon
                name="more-vertical"
                size={18}
                color="textMuted"
            />
        </MenuButton>
    );

    return (
        <SwipeToDelete onSwiped={() => onDelete(thread)}>
            <SenderCard
                threadId={id}
                senderName={senderName}
                at={thread.lastDeliveredAt ?? thread.createdAt}
                unreadCount={unreadCount}

                corner={menu}
                onPress={() => onOpen(thread)}
            >
                <UserText
                    variant="small"
                    color={unreadCount > 0 ? 'text' : 'textSoft'}
                    numberOfLines={2}
                >
                    {snippet}
                </UserText>
            </SenderCard>
        </SwipeToDelete>
    );
});

const styles = StyleSheet.create({
    menu: { alignItems: 'center' }
});
