import { usePrefetchQuery, useQuery } from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';

import { SYSTEM_QUERY } from '@/hooks/useLocalHabits';

const QUERY = { queryKey: [SYSTEM_QUERY, 'reducedMotion'], queryFn: () => AccessibilityInfo.isReduceMotionEnabled(), gcTime: Infinity };

/** True until the system has answered, so nothing moves against the user's wish. */
export function useReducedMotion(): boolean {
    usePrefetchQuery(QUERY);
    return useQuery(QUERY).data ?? true;
}
