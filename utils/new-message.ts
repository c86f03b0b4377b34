import type { Message } from '@/types/entities';

type Essentials = Pick<Message, 'id' | 'threadId' | 'body' | 'deliverAt' | 'createdAt'>;

/** An ordinary pending message, unless the fields say otherwise. */
export function newMessage(fields: Essentials & Partial<Message>): Message {
    return { status: 'pending', deliveredAt: null, read: false, notificationId: null, routineId: null, updatedAt: fields.createdAt, sealed: false, originKey: null, ...fields };
}
