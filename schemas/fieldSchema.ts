import { z } from 'zod/v3';

import { DEFAULT_SENDER, EVERY_DAY } from '@/constants/defaults';
import { MAX_BODY_CHARACTERS, MAX_NAME_CHARACTERS } from '@/constants/limits';
import { countCharacters, formatCount, isBlank, isStorable } from '@/utils/text';

const textUpTo = (limit: number): z.ZodType<string> =>
    z
        .string()
        // No text has more characters than UTF-16 units, so most needs no counting.
        .refine((text) => text.length <= limit || countCharacters(text) <= limit, `Keep it to ${formatCount(limit)} characters or fewer.`)
        .refine(isStorable, 'This holds a broken character that cannot be saved.');

export const bodySchema = textUpTo(MAX_BODY_CHARACTERS).refine((body) => !isBlank(body), 'Write a message first.');

export const senderNameSchema = z
    .string()
    .transform((name) => (isBlank(name) ? DEFAULT_SENDER : name.trim()))
    .pipe(textUpTo(MAX_NAME_CHARACTERS));

export const localDateSchema = z.string().date('Pick a date.');

export const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Pick a time.');

export const weekdaysSchema = z
    .array(z.number().int().min(1).max(7))
    .min(1, 'Pick at least one day.')
    .transform((weekdays) => EVERY_DAY.filter((weekday) => weekdays.includes(weekday)));
