import { usePrefetchQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useDevice } from '@/hooks/useDevice';
import { STORED_QUERY } from '@/hooks/useStored';
import type { Settings } from '@/types/entities';

export function useSettingsQuery(): UseQueryResult<Settings> {
    const { core } = useDevice();
    const query = { queryKey: [STORED_QUERY, 'settings'], queryFn: () => core.read((reader) => reader.getSettings()), gcTime: Infinity };
    // Every screen waits for these, so the read begins with the first render, not after it.
    usePrefetchQuery(query);
    return useQuery(query);
}

/** Never a guess. Only the Inbox and the tutorial are built before the settings are read, so they must not use this. */
export function useSettings(): Settings {
    const { data } = useSettingsQuery();
    if (!data) throw new Error('A screen was shown before the settings were read');
    return data;
}
