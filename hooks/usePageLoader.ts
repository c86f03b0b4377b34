import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/** A list asks for more only once at each edge, and a refresh would swallow the request. So it stands until that edge moves. */
export function usePageLoader(query: UseInfiniteQueryResult<InfiniteData<unknown>>, end: 'next' | 'previous'): () => void {
    const [askedAt, setAskedAt] = useState<string | null>(null);
    const edge = JSON.stringify(query.data?.pageParams.at(end === 'next' ? -1 : 0));
    const [hasMore, fetchMore] = end === 'next' ? [query.hasNextPage, query.fetchNextPage] : [query.hasPreviousPage, query.fetchPreviousPage];
    const isDue = askedAt === edge && hasMore && !query.isFetching && !query.isError;

    useEffect(() => {
        if (isDue) void fetchMore({ cancelRefetch: false });
    });

    return () => setAskedAt(edge);
}
