import { z } from 'zod/v3';

import { bodySchema, senderNameSchema, timeOfDaySchema, weekdaysSchema } from '@/schemas/fieldSchema';
import type { RoutineForm } from '@/types/entities';

export const routineSchema: z.ZodType<RoutineForm> = z.object({
    body: bodySchema,
    weekdays: weekdaysSchema,
    timeOfDay: timeOfDaySchema,
    senderName: senderNameSchema,
    active: z.boolean()
});
