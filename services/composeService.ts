import { messageSchema } from '@/schemas/messageSchema';
import type { Job } from '@/services/deliveryService';
import { findMessage } from '@/services/messageService';
import type { Core, Outcome } from '@/services/reconcileService';
import { askAfterFirstSave } from '@/services/settingsService';
import { startThread } from '@/services/threadService';
import type { Message, MessageForm } from '@/types/entities';
import { exactTiming, isFarEnoughAhead, isSameTiming, resolveTiming } from '@/utils/delivery-time';
import { newMessage } from '@/utils/new-message';

/** A refusal is a result, since throwing would roll back the deliveries made in the same transaction. */
export type SaveResult = { saved: Message } | { refused: 'past' | 'not-pending' };

async function chooseThread(job: Job, { threadId, senderName }: MessageForm): Promise<string> {
    const existing = threadId === null ? null : await job.store.getThread(threadId);
    const lastThreadId = existing?.id ?? (await startThread(job, senderName));
    await job.store.updateSettings({ lastThreadId });
    return lastThreadId;
}

/** The caller chooses the id, so saving the same form twice makes one note. */
export async function scheduleMessage(core: Core, id: string, typed: MessageForm, { keepDraft = false } = {}): Promise<Outcome<SaveResult>> {
    const form = messageSchema.parse(typed);
    const outcome = await core.apply(async (job): Promise<SaveResult> => {
        const { store, now } = job;
        const alreadySaved = await findMessage(store, id);
        if (alreadySaved) return { saved: alreadySaved };

        const deliverAt = resolveTiming(form.timing, now);
        if (!isFarEnoughAhead(deliverAt, now)) return { refused: 'past' };

        const threadId = await chooseThread(job, form);
        const saved = newMessage({ id, threadId, body: form.body, sealed: form.sealed, deliverAt: deliverAt.toISOString(), createdAt: now.toISOString() });
        await store.putMessages([saved]);
        if (!keepDraft) await store.setDraft(null);
        return { saved };
    });
    return 'saved' in outcome.result ? askAfterFirstSave(core, outcome) : outcome;
}

export async function editMessage(core: Core, id: string, typed: MessageForm): Promise<Outcome<SaveResult>> {
    const form = messageSchema.parse(typed);
    return core.apply(async (job): Promise<SaveResult> => {
        const { store, now } = job;
        const stored = await findMessage(store, id);
        if (stored?.status !== 'pending') return { refused: 'not-pending' };

        const retimed = !isSameTiming(form.timing, exactTiming(new Date(stored.deliverAt)));
        const deliverAt = retimed ? resolveTiming(form.timing, now) : new Date(stored.deliverAt);
        if (retimed && !isFarEnoughAhead(deliverAt, now)) return { refused: 'past' };

        const { body, sealed } = stored.sealed ? stored : form;
        const saved = { ...stored, body, sealed, threadId: await chooseThread(job, form), deliverAt: deliverAt.toISOString(), updatedAt: now.toISOString() };
        await store.putMessages([saved]);
        await store.deleteThreadIfUnused(stored.threadId);
        return { saved };
    });
}

/** Queued, so it cannot land after the Save or the wipe that clears it. Nothing falls due because of a draft. */
export function storeDraft(core: Core, draft: MessageForm | null): Promise<void> {
    return core.enqueue((repository) => repository.transaction((store) => store.setDraft(draft)));
}
