export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Characters are what a person sees: one emoji is one. */
export const MAX_BODY_CHARACTERS = 2000;
export const MAX_NAME_CHARACTERS = 40;
/** Longer text is refused without being counted. */
export const MAX_TEXT_UNITS = 32_000;
/** More than two lines hold on a tablet. */
export const SNIPPET_LENGTH = 260;

export const MAX_OFFSET = { days: 3650, hours: 23, minutes: 59 } as const;
export const MIN_LEAD_MS = 1 * MINUTE_MS;

export const MAX_BACKFILL = 60;

/** iOS holds 64. */
export const MAX_ARMED_ALERTS = 60;
/** Above this many weekly slots, each seven-day routine becomes one daily repeat. */
export const MAX_UNFOLDED_SLOTS = 40;
/** Some Android versions cut a notification's text at 1,024 UTF-16 units. */
export const MAX_ALERT_UNITS = 1000;
/** An inexact alarm can be an hour late, so a due alert is left alone for a little longer than that. */
export const LATE_ALERT_GRACE_MS = 75 * MINUTE_MS;

export const UNUSED_APP_OFFER_DAYS = 60;
