import { readSavedState } from '@/dev/phone/state';
import type { PhoneReadings } from '@/dev/phone/types';

/** Read from storage, because the window around the frame hears of a change only a moment later. */
export const readings: PhoneReadings = {
    now: () => new Date(Date.now() + readSavedState().clockJump).toISOString(),
    scheduled: () => readSavedState().armed.map(({ alert, nextAt }) => ({ ...alert, fireAt: nextAt })),
    tray: () => readSavedState().tray
};
