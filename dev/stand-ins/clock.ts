import { usePhoneState } from '@/dev/phone/state';
import type { Clock } from '@/types/device';

export const clock: Clock = {
    now: () => new Date(Date.now() + usePhoneState.getState().clockJump),
    zone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    // A browser's Date follows the system's zone.
    isZoneStale: () => false
};
