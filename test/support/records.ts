import type { Message, Routine } from '@/types/entities';
import { newMessage } from '@/utils/new-message';

export const EVERYTHING = { offset: 0, limit: 1_000_000 };

/** Midnight UTC on a day of June 2026. */
export const june = (day: number) => new Date(Date.UTC(2026, 5, day)).toISOString();

export const aThread = (id: string, senderName = `Sender ${id}`, createdAt = june(1)) => ({ id, senderName, createdAt });

export function aPending(id: string, day: number, fields: Partial<Message> = {}): Message {
    return newMessage({ id, threadId: 'a', body: `Note ${id}`, deliverAt: june(day), createdAt: june(1), ...fields });
}

export function aDelivered(id: string, day: number, fields: Partial<Message> = {}): Message {
    return aPending(id, day, { status: 'delivered', deliveredAt: june(day), ...fields });
}

export function aRoutine(id: string, fields: Partial<Routine> = {}): Routine {
    const progress = { lastMaterializedAt: june(1), nextOwedDate: '2026-06-01', rewoundFrom: null };
    const rule = { weekdays: [1, 3], timeOfDay: '09:00', active: true, onHoliday: false };
    return { id, threadId: 'a', body: `Routine ${id}`, notificationIds: [], createdAt: june(1), updatedAt: june(1), ...rule, ...progress, ...fields };
}
