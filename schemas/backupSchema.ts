import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod/v3';

import { BACKUP_APP } from '@/constants/backup';
import { MAX_BODY_CHARACTERS, MAX_NAME_CHARACTERS } from '@/constants/limits';
import { bodySchema, localDateSchema, senderNameSchema, timeOfDaySchema, weekdaysSchema } from '@/schemas/fieldSchema';
import type { BackupThread } from '@/types/backup';
import type { Message, Routine } from '@/types/entities';
import { owedDateAfter } from '@/utils/backup-routines';
import { formatCount, isBlank, isStorable } from '@/utils/text';

// Each field's description finishes the sentence "… must be". Zod's own messages can quote the value, which may be a note.

const MAX_ID_LENGTH = 200;
const MAX_KEY_LENGTH = 1000;
const STORED_INSTANT = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

function toStoredInstant(text: string, context: z.RefinementCtx): string {
    if (STORED_INSTANT.test(text)) return text;
    // An offset can carry the year past 9999, where text no longer sorts as time.
    const instant: string | null = parseISO(text).toJSON();
    if (instant !== null && STORED_INSTANT.test(instant)) return instant;
    context.addIssue({ code: 'custom', fatal: true });
    return z.NEVER;
}

const labelUpTo = (length: number): z.ZodType<string> =>
    z.custom<string>((text) => typeof text === 'string' && text.length <= length && !isBlank(text) && isStorable(text)).describe(`text of 1 to ${formatCount(length)} characters`);

const id = labelUpTo(MAX_ID_LENGTH);
const instant = z.string().datetime({ offset: true }).transform(toStoredInstant).describe('a date and time with its zone, like 2030-01-31T09:00:00Z');
const flag = z.boolean().describe('true or false');
const body = bodySchema.describe(`text of 1 to ${formatCount(MAX_BODY_CHARACTERS)} characters, none of them broken`);
// Records are checked one by one, in batches.
const list = z.custom<unknown[]>(Array.isArray).describe('a list');

/** An object's fields, and what they are turned into. */
export type RecordSchema<Output> = z.ZodEffects<z.AnyZodObject, Output, unknown>;

export const backupMarkSchema = z.object({ app: z.literal(BACKUP_APP) });

export const backupVersionSchema = z.object({ version: z.number().int().positive().describe('a whole number from 1') }).transform(({ version }) => version);

export const backupOutlineSchema = z
    .object({ exportedAt: instant, threads: list, messages: list, routines: list, settings: z.record(z.unknown()).describe('an object').nullish() })
    .transform((outline) => ({ ...outline, settings: outline.settings ?? {} }));

export const backupSettingsSchema = z
    .object({ theme: z.enum(['system', 'light', 'dark']).describe('system, light or dark').nullish(), hidePendingText: flag.nullish(), tutorialSeen: flag.nullish() })
    .transform(({ theme, hidePendingText, tutorialSeen }) => ({ theme: theme ?? undefined, hidePendingText: hidePendingText ?? false, tutorialSeen: tutorialSeen ?? false }));

export const backupThreadSchema = z
    .object({ id, senderName: senderNameSchema.describe(`text of up to ${MAX_NAME_CHARACTERS} characters`), createdAt: instant, lastDeliveredAt: instant.nullish() })
    .transform(({ lastDeliveredAt, ...thread }): BackupThread => thread);

export const backupMessageSchema = z
    .object({
        id,
        threadId: id,
        body,
        deliverAt: instant,
        status: z.enum(['pending', 'delivered']).describe('pending or delivered'),
        deliveredAt: instant.nullish(),
        read: flag,
        routineId: id.nullish(),
        createdAt: instant,
        updatedAt: instant,
        sealed: flag.nullish(),
        originKey: labelUpTo(MAX_KEY_LENGTH).nullish()
    })
    .transform((message): Message => ({
        ...message,
        deliveredAt: message.status === 'delivered' ? (message.deliveredAt ?? message.deliverAt) : null,
        routineId: message.routineId ?? null,
        sealed: message.sealed ?? false,
        originKey: message.originKey ?? null,
        notificationId: null
    }));

export const backupRoutineSchema = z
    .object({
        id,
        threadId: id,
        body,
        weekdays: weekdaysSchema.describe('a list of days, from 1 (Monday) to 7 (Sunday)'),
        timeOfDay: timeOfDaySchema.describe('a 24-hour time, like 09:00'),
        active: flag,
        lastMaterializedAt: instant,
        createdAt: instant,
        updatedAt: instant.nullish(),
        nextOwedDate: localDateSchema.describe('a date, like 2030-01-31').nullish(),
        rewoundFrom: instant.nullish(),
        onHoliday: flag.nullish()
    })
    .transform((routine): Routine => ({
        ...routine,
        updatedAt: routine.updatedAt ?? routine.createdAt,
        nextOwedDate: owedDateAfter(routine, routine.lastMaterializedAt, routine.nextOwedDate),
        rewoundFrom: routine.rewoundFrom ?? null,
        onHoliday: !routine.active && (routine.onHoliday ?? false),
        notificationIds: []
    }));
