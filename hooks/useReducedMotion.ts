import { useQuery } from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';

import { SYSTEM_QUERY } from '@/hooks/useLocalHabits';

/** True until the system has answered, so nothing moves against the user's wish. */
export function useReducedMotion(): boolean {
    return useQuery({ queryKey: [SYSTEM_QUERY, 'reducedMotion'], queryFn: () => AccessibilityInfo.isReduceMotionEnabled(), gcTime: Infinity }).data ?? true;
}
