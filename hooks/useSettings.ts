import type { UseQueryResult } from '@tanstack/react-query';

import { useStored } from '@/hooks/useStored';
import type { Settings } from '@/types/entities';

export function useSettingsQuery(): UseQueryResult<Settings> {
    return useStored(['settings'], (reader) => reader.getSettings());
}

/** The root shows no screen before the settings are read, so no first frame is drawn on a guess. */
export function useSettings(): Settings {
    const { data } = useSettingsQuery();
    if (!data) throw new Error('A screen was shown before the settings were read');
    return data;
}
