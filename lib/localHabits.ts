import { getCalendars, getLocales } from 'expo-localization';

import type { LocalHabits } from '@/types/device';

// expo-localization counts from Sunday.
const SUNDAY = 1;
const MONDAY = 2;

export function readHabits(): LocalHabits {
    const [{ uses24hourClock, firstWeekday }] = getCalendars();
    // The region setting, not the language, orders dates.
    const [{ languageTag, languageCode, regionCode }] = getLocales();
    const first: number = firstWeekday ?? MONDAY;
    return { uses24HourClock: uses24hourClock ?? true, firstWeekday: first === SUNDAY ? 7 : first - 1, locale: regionCode ? `${languageCode ?? 'en'}-${regionCode}` : languageTag };
}
