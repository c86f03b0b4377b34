import { useQuery } from '@tanstack/react-query';

import { useDevice } from '@/hooks/useDevice';
import type { LocalHabits } from '@/types/device';

/** Queries under this key are read again on each return to the foreground, when system settings may have changed. */
export const SYSTEM_QUERY = 'system';

export function useLocalHabits(): LocalHabits {
    const { readHabits } = useDevice();
    return useQuery({ queryKey: [SYSTEM_QUERY, 'habits'], queryFn: readHabits, initialData: readHabits, gcTime: Infinity }).data;
}
