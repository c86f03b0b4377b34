import type { Message } from '@/types/entities';
import { isOccurrence, likelyKeys, momentKey, type RoutineTimes, withUniqueKeys } from '@/utils/backup-occurrences';

export interface Changes<Entity> {
    added: Entity[];
    updated: { before: Entity; after: Entity }[];
}

export interface MessageMerge {
    /** Call with every message on the phone, once each. None is kept unless it changes. */
    compareWith(stored: Message): void;
    changes(): Changes<Message>;
}

/** Delivered beats pending, and otherwise the later edit wins. With nothing to change it is `stored` itself. */
function mergeMessage(stored: Message, incoming: Message): Message {
    const incomingWins = incoming.status === stored.status ? incoming.updatedAt > stored.updatedAt : incoming.status === 'delivered';
    // A seal made on either phone holds.
    if (incomingWins) return { ...incoming, sealed: stored.sealed || incoming.sealed, originKey: stored.originKey };
    return stored.status === 'pending' && incoming.sealed && !stored.sealed ? { ...stored, sealed: true } : stored;
}

export function startMessageMerge(messages: readonly Message[], times: RoutineTimes): MessageMerge {
    const incoming = withUniqueKeys(messages, times);
    const byId = new Map<string, Message>();
    const byKey = new Map<string | null, Message>();
    const byMoment = new Map<string, Message>();
    for (const message of incoming) {
        byId.set(message.id, message);
        if (message.originKey !== null) byKey.set(message.originKey, message);
        if (isOccurrence(message)) byMoment.set(momentKey(message), message);
    }

    const alreadyHere = new Set<Message | undefined>();
    const keyIsTaken = new Set<Message | undefined>();
    const updated: Changes<Message>['updated'] = [];

    return {
        compareWith(stored) {
            keyIsTaken.add(byKey.get(stored.originKey));
            const same = byId.get(stored.id);
            if (same) {
                alreadyHere.add(same);
                const after = mergeMessage(stored, same);
                if (after !== stored) updated.push({ before: stored, after });
            } else if (isOccurrence(stored)) {
                // Each phone that delivers an occurrence gives it an id of its own.
                alreadyHere.add(byKey.get(stored.originKey ?? likelyKeys(stored, times)[0])).add(byMoment.get(momentKey(stored)));
            }
        },
        changes: () => ({
            added: incoming.filter((message) => !alreadyHere.has(message)).map((message) => (keyIsTaken.has(message) ? { ...message, originKey: null } : message)),
            updated
        })
    };
}
