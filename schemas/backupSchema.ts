import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod/v3';

import { BACKUP_APP } from '@/constants/backup';
import { MAX_BODY_CHARACTERS, MAX_NAME_CHARACTERS } from '@/constants/limits';
import { bodySchema, localDateSchema, senderNameSchema, timeOfDaySchema, weekdaysSchema } from '@/schemas/fieldSchema';
import type { BackupThread } from '@/types/backup';
import type { Instant, Message, Routine } from '@/types/entities';
import { owedDateAfter } from '@/utils/backup-routines';
import { formatCount } from '@/utils/text';

// Each field's description finishes the sentence "… must be". Zod's own messages can quote the value, which may be a note.

const MAX_ID_LENGTH = 200;
const MAX_KEY_LENGTH = 1000;

/** As the app writes it, on a day that every month has. */
const PLAIN_INSTANT = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|1\d|2[0-8])T([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;
/** Without a zone, the moment would depend on where the phone is. */
const ZONED_INSTANT = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-][01]\d(:?\d\d)?)$/;

function toStoredInstant(text: string, context: z.RefinementCtx): Instant {
    const stored: string | null = ZONED_INSTANT.test(text) ? parseISO(text).toJSON() : null;
    // An offset can carry the year past 9999, where it gains a sign and no longer sorts as text.
    if (stored !== null && ZONED_INSTANT.test(stored)) return stored;
    context.addIssue({ code: 'custom', fatal: true });
    return z.NEVER;
}

// Zod's refinements and transforms cost many times more than its patterns, so the usual id, date or body meets only patterns.
const unbrokenUpTo = (length: number): z.ZodString => z.string().regex(new RegExp(`^[^\\0\\ud800-\\udfff]{1,${length}}$`, 'u'));
const labelUpTo = (length: number): z.ZodString => unbrokenUpTo(length).describe(`text of 1 to ${formatCount(length)} characters`);

const id = labelUpTo(MAX_ID_LENGTH);
const instant = z.union([z.string().regex(PLAIN_INSTANT), z.string().transform(toStoredInstant)]).describe('a date and time with its zone, like 2030-01-31T09:00:00Z');
const flag = z.boolean().describe('true or false');
const body = z.union([unbrokenUpTo(MAX_BODY_CHARACTERS).regex(/[!-~]/), bodySchema]).describe(`text of 1 to ${formatCount(MAX_BODY_CHARACTERS)} characters, none of them broken`);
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
    .object({
        id,
        senderName: senderNameSchema.describe(`text of up to ${MAX_NAME_CHARACTERS} characters, none of them broken`),
        createdAt: instant,
        lastDeliveredAt: instant.nullish()
    })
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
    // Spelled out, because a spread that adds keys makes objects that are several times slower to use.
    .transform(({ id, threadId, body, deliverAt, status, deliveredAt, read, routineId, createdAt, updatedAt, sealed, originKey }): Message => ({
        id,
        threadId,
        body,
        deliverAt,
        status,
        deliveredAt: status === 'delivered' ? (deliveredAt ?? deliverAt) : null,
        read,
        notificationId: null,
        routineId: routineId ?? null,
        createdAt,
        updatedAt,
        sealed: sealed ?? false,
        originKey: originKey ?? null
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
