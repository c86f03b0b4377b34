import { z } from 'zod/v3';

import { MAX_OFFSET, MIN_LEAD_MS } from '@/constants/limits';
import { bodySchema, localDateSchema, senderNameSchema, timeOfDaySchema } from '@/schemas/fieldSchema';
import type { MessageForm } from '@/types/entities';
import { offsetMs, type OffsetUnit, readOffset } from '@/utils/delivery-time';

/** The save refuses this itself, because it reads the clock. */
export const PAST_TIME_MESSAGE = 'Pick a time in the future.';

const offsetSchema = (unit: OffsetUnit): z.ZodType<string> =>
    z.string().refine((text) => !Number.isNaN(readOffset(text, unit)), `Use a whole number of ${unit} from 0 to ${MAX_OFFSET[unit]}.`);

// The fields of the mode that is not showing may hold anything.
const timingFields = z.object({ date: z.string(), time: z.string(), days: z.string(), hours: z.string(), minutes: z.string() });

const timingSchema = z
    .discriminatedUnion('mode', [
        // A five-digit year would not sort as text.
        timingFields.extend({ mode: z.literal('exact'), date: localDateSchema.refine((date) => date < '9999', 'Pick a nearer date.'), time: timeOfDaySchema }),
        timingFields.extend({ mode: z.literal('relative'), days: offsetSchema('days'), hours: offsetSchema('hours'), minutes: offsetSchema('minutes') })
    ])
    .refine((timing) => timing.mode === 'exact' || !(offsetMs(timing) < MIN_LEAD_MS), { path: ['mode'], message: 'Make it at least 1 minute from now.' });

export const messageSchema: z.ZodType<MessageForm> = z
    .custom<MessageForm>()
    // The name field shows for a new thread only.
    .transform((form) => (form.threadId === null ? form : { ...form, senderName: '' }))
    .pipe(z.object({ body: bodySchema, threadId: z.string().nullable(), senderName: senderNameSchema, timing: timingSchema, sealed: z.boolean() }));
