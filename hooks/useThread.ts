import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';

import { useDevice } from '@/hooks/useDevice';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { usePageLoader } from '@/hooks/usePageLoader';
import { type Loadable, STORED_QUERY } from '@/hooks/useStored';
import { openingRange, readThreadPage } from '@/services/browseService';
import { markThreadRead } from '@/services/threadService';
import type { Message } from '@/types/entities';
import type { MessageCursor } from '@/types/repository';
import { ignore } from '@/utils/queue';

export interface ThreadMessages extends Loadable<Message[]> {
    loadOlder(): void;
    loadNewer(): void;
}

/** A thread's delivered messages, oldest first, a page at a time. They count as read while the user is looking. */
export function useThread(threadId: string, found: MessageCursor | undefined): ThreadMessages {
    const { core } = useDevice();
    const query = useInfiniteQuery({
        queryKey: [STORED_QUERY, 'messages', threadId, found],
        queryFn: ({ pageParam }) => core.read((reader) => readThreadPage(reader, threadId, pageParam)),
        initialPageParam: openingRange(found),
        getNextPageParam: (page) => page.older,
        getPreviousPageParam: (page) => page.newer
    });
    const { data, isError, refetch } = query;
    const messages = useMemo(() => data && [...data.pages].reverse().flatMap((page) => page.messages), [data]);

    const isFocused = useIsFocused();
    const isLooking = useIsAppActive() && isFocused && messages !== undefined;
    const newestUnreadId = messages?.findLast((message) => !message.read)?.id;
    const wasLooking = useRef(false);
    useEffect(() => {
        if (isLooking && (newestUnreadId !== undefined || !wasLooking.current)) markThreadRead(core, threadId).catch(ignore);
        wasLooking.current = isLooking;
    }, [core, threadId, isLooking, newestUnreadId]);

    return {
        data: messages,
        isError,
        refetch,
        loadOlder: usePageLoader(query, 'next'),
        loadNewer: usePageLoader(query, 'previous')
    };
}
