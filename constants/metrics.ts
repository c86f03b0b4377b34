export const RADIUS = { badge: 8, input: 12, button: 14, card: 16, panel: 18, chip: 20 } as const;

export const GUTTER = 16;
export const TOUCH_TARGET = 48;
export const PRESSED_OPACITY = 0.7;

/** On a tablet, content keeps to a readable column. */
export const COLUMN = { width: '100%', maxWidth: 680, alignSelf: 'center' } as const;

export const PAGE_SIZE = 30;
