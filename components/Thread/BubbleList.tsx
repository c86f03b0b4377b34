import { FlashList } from '@shopify/flash-list';
import { isSameDay } from 'date-fns/isSameDay';
import { type ReactNode, useMemo, useState } from 'react';

import { Bubble } from '@/components/Thread/Bubble';
import type { MenuItem } from '@/components/ui/MenuButton';
import type { Message } from '@/types/entities';

interface BubbleListProps {
    messages: Message[];
    /** Opens at this message instead of the newest. */
    foundId: string | undefined;
    menuFor: (message: Message) => MenuItem[];
    onTopReached: () => void;
    onBottomReached: () => void;
}

export function BubbleList({ messages, foundId, menuFor, onTopReached, onBottomReached }: BubbleListProps): ReactNode {
    const rows = useMemo(() => messages.map((message, index) => ({ message, startsDay: !isSameDay(message.deliverAt, messages[index - 1]?.deliverAt ?? NaN) })), [messages]);
    const [opening] = useState(() => {
        const index = messages.findIndex(({ id }) => id === foundId);
        return index < 0
            ? { maintainVisibleContentPosition: { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2, animateAutoScrollToBottom: false } }
            : { initialScrollIndex: index };
    });

    return (
        <FlashList
            data={rows}
            keyExtractor={({ message }) => message.id}
            renderItem={({ item }) => (
                <Bubble
                    isFound={item.message.id === foundId}
                    menuFor={menuFor}
                    {...item}
                />
            )}
            drawDistance={250}
            onStartReachedThreshold={1}
            onEndReachedThreshold={1}
            onStartReached={onTopReached}
            onEndReached={onBottomReached}
            {...opening}
        />
    );
}
