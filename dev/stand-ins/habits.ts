import type { LocalHabits } from '@/types/device';

type LocaleWithWeek = Intl.Locale & { getWeekInfo?(): { firstDay: number } };

/** A browser cannot see the system's clock and calendar settings, so its locale stands in for them. */
export function readHabits(): LocalHabits {
    const { locale, hour12 } = new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' }).resolvedOptions();
    const firstWeekday = (new Intl.Locale(navigator.language) as LocaleWithWeek).getWeekInfo?.().firstDay ?? 1;
    return { uses24HourClock: !hour12, firstWeekday, locale };
}
