import { fromStart } from '@/test/browser/support/test';
import type { Message, Routine } from '@/types/entities';

/** The thread that seeded notes and routines go in, unless they name another. */
export const DIARY = { id: 'diary', senderName: 'Diary' };
export const COACH = { id: 'coach', senderName: 'Coach' };

/** Due this long after the start, so a negative time makes a delivered note. */
export const note = (body: string, dueIn: number, fields: Partial<Message> = {}) => ({ threadId: DIARY.id, body, deliverAt: fromStart(dueIn), ...fields });

export const routine = (body: string, weekdays: number[], timeOfDay: string, fields: Partial<Routine> = {}) => ({ threadId: DIARY.id, body, weekdays, timeOfDay, ...fields });

/** 1, 2, … up to the count. */
export const upTo = (count: number) => Array.from({ length: count }, (_, index) => index + 1);
