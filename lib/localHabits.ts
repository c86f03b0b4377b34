import { getCalendars, getLocales } from 'expo-localization';

import type { LocalHabits } from '@/types/device';
import { putsDayBeforeMonth } from '@/utils/date-order';

// expo-localization counts from Sunday.
const SUNDAY = 1;
const MONDAY = 2;

export function readHabits(): LocalHabits {
    const [{ uses24hourClock, firstWeekday }] = getCalendars();
    const first: number = firstWeekday ?? MONDAY;
    return { uses24HourClock: uses24hourClock ?? true, firstWeekday: first === SUNDAY ? 7 : first - 1, dayBeforeMonth: putsDayBeforeMonth(getLocales()[0].languageTag) };
}
