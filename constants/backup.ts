export const BACKUP_APP = 'morrowpost';
export const BACKUP_VERSION = 1;

export const MEGABYTE = 1_000_000;
/** About 300,000 everyday notes: eighty a day for ten years. */
export const MAX_BACKUP_BYTES = 200 * MEGABYTE;

/** How many records are handled before the screen gets a turn. */
export const BACKUP_BATCH = 2000;
