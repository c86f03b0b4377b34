import { getCalendars } from 'expo-localization';

import type { Clock } from '@/types/device';

const zone = (): string => getCalendars()[0]?.timeZone ?? '';

/** Call as the runtime starts. That is when Hermes reads the zone for `Date`, whereas expo-localization asks the system each time. */
export function createClock(): Clock {
    const zoneAtStart = zone();
    return { now: () => new Date(), zone, isZoneStale: () => zone() !== zoneAtStart };
}
