import { keepPreviousData, useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { PAGE_SIZE } from '@/constants/metrics';
import { useDevice } from '@/hooks/useDevice';
import { usePageLoader } from '@/hooks/usePageLoader';
import type { Page, Reader, Totals } from '@/types/repository';

/** Queries under this key are read again whenever the database changes. */
export const STORED_QUERY = 'stored';

export function useStored<Data>(key: readonly unknown[], read: (reader: Reader) => Promise<Data>): UseQueryResult<Data> {
    const { core } = useDevice();
    return useQuery({ queryKey: [STORED_QUERY, ...key], queryFn: () => core.read(read) });
}

export function useTotals(): Totals | undefined {
    return useStored(['totals'], (reader) => reader.getTotals()).data;
}

export interface Loadable<Data> {
    data: Data | undefined;
    isError: boolean;
    refetch(): unknown;
}

export interface PagedList<Row> extends Loadable<Row[]> {
    loadMore?(): void;
}

export function useStoredPages<Row>(key: readonly unknown[], read: (reader: Reader, page: Page) => Promise<Row[]>): PagedList<Row> {
    const { core } = useDevice();
    const query = useInfiniteQuery({
        queryKey: [STORED_QUERY, ...key],
        queryFn: ({ pageParam }) => core.read((reader) => read(reader, { offset: pageParam, limit: PAGE_SIZE })),
        initialPageParam: 0,
        getNextPageParam: (rows, _pages, offset) => (rows.length === PAGE_SIZE ? offset + PAGE_SIZE : null),
        placeholderData: keepPreviousData
    });
    const { data, isError, refetch } = query;
    const rows = useMemo(() => data?.pages.flat(), [data]);
    // The last key's rows may stand in for a moment, but its lack of them would be a false answer.
    const isUnanswered = query.isPlaceholderData && rows?.length === 0;
    return { data: isUnanswered ? undefined : rows, isError, refetch, loadMore: usePageLoader(query, 'next') };
}
