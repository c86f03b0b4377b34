import { DEFAULT_SENDER } from '@/constants/defaults';
import type { Backup, BackupThread, ImportSummary, Preferences, Tally } from '@/types/backup';
import type { Message, Routine } from '@/types/entities';
import type { Changes } from '@/utils/backup-messages';
import { mergeRoutine } from '@/utils/backup-routines';

/** What the phone holds, messages aside. */
interface Stored {
    threads: readonly BackupThread[];
    routines: readonly Routine[];
    settings: Preferences;
}

export interface ImportPlan {
    threads: Changes<BackupThread>;
    messages: Changes<Message>;
    routines: Changes<Routine>;
    /** Threads that a note or routine is moving out of. */
    vacatedThreadIds: Set<string>;
    settings: Preferences;
}

export function toWrite<Entity>({ added, updated }: Changes<Entity>): Entity[] {
    return added.concat(updated.map(({ after }) => after));
}

function mergeById<Entity extends { id: string }>(stored: readonly Entity[], incoming: readonly Entity[], merge: (stored: Entity, incoming: Entity) => Entity): Changes<Entity> {
    const byId = new Map(stored.map((entity) => [entity.id, entity]));
    const changes: Changes<Entity> = { added: [], updated: [] };
    for (const entity of incoming) {
        const before = byId.get(entity.id);
        const after = before ? merge(before, entity) : entity;
        if (!before) changes.added.push(after);
        else if (after !== before) changes.updated.push({ before, after });
    }
    return changes;
}

/** A rename carries no date, so the name on this phone stays unless it was never chosen. */
function mergeThread(stored: BackupThread, { senderName }: BackupThread): BackupThread {
    return stored.senderName === DEFAULT_SENDER && senderName !== DEFAULT_SENDER ? { ...stored, senderName } : stored;
}

function mergePreferences({ threads, settings }: Stored, incoming: Partial<Preferences>, bringsPending: boolean): Preferences {
    const isRestore = threads.length === 0;
    return {
        theme: (isRestore && incoming.theme) || settings.theme,
        // Notes that were hidden on the other phone must not appear in the open on this one.
        hidePendingText: settings.hidePendingText || ((isRestore || bringsPending) && incoming.hidePendingText === true),
        tutorialSeen: settings.tutorialSeen || incoming.tutorialSeen === true
    };
}

export function planImport(stored: Stored, backup: Backup, messages: Changes<Message>): ImportPlan {
    const routines = mergeById(stored.routines, backup.routines, mergeRoutine);
    const threads = mergeById(stored.threads, backup.threads, mergeThread);

    // A thread that nothing uses would sit in the picker with no way to delete it.
    const used = new Set([...toWrite(messages), ...toWrite(routines)].map(({ threadId }) => threadId));
    const moves = [...messages.updated, ...routines.updated].filter(({ before, after }) => before.threadId !== after.threadId);
    const bringsPending = toWrite(messages).some(({ status }) => status === 'pending');

    return {
        threads: { ...threads, added: threads.added.filter(({ id }) => used.has(id)) },
        messages,
        routines,
        vacatedThreadIds: new Set(moves.map(({ before }) => before.threadId)),
        settings: mergePreferences(stored, backup.settings, bringsPending)
    };
}

export function summarizePlan({ threads, messages, routines }: ImportPlan, backup: Backup, now: Date): ImportSummary {
    const tally = (status: Message['status']): Tally => {
        const count = (list: Message[]): number => list.filter((message) => message.status === status).length;
        return { inFile: count(backup.messages), added: count(messages.added) };
    };
    const editedRoutines = routines.updated.filter(({ before, after }) => before.updatedAt !== after.updatedAt);
    const due = now.toISOString();

    return {
        delivered: tally('delivered'),
        pending: tally('pending'),
        routines: { inFile: backup.routines.length, added: routines.added.length },
        threads: { inFile: backup.threads.length, added: threads.added.length },
        updated: messages.updated.length + editedRoutines.length + threads.updated.length,
        overdue: toWrite(messages).filter(({ status, deliverAt }) => status === 'pending' && deliverAt <= due).length
    };
}
