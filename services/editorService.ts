import { DEFAULT_SENDER } from '@/constants/defaults';
import { findMessage } from '@/services/messageService';
import type { Core } from '@/services/reconcileService';
import type { MessageForm } from '@/types/entities';
import type { ThreadSummary } from '@/types/repository';
import { exactTiming } from '@/utils/delivery-time';
import { defaultTiming } from '@/utils/quick-times';

/** What the message editor opens with. */
export interface EditorStart {
    /** A `draft` is a `new` note taken up again. A `copy` is a delivered note to send again. */
    kind: 'new' | 'draft' | 'edit' | 'copy';
    messageId: string | null;
    values: MessageForm;
    threads: ThreadSummary[];
}

export interface EditorRequest {
    threadId?: string;
    messageId?: string;
}

/** Queued, so that it sees a draft that is still being written. */
export function readEditorStart(core: Core, request: EditorRequest): Promise<EditorStart> {
    return core.enqueue((repository) =>
        repository.read(async (reader) => {
            const threads = await reader.listThreads();
            const existing = (threadId: string | null): string | null => threads.find(({ id }) => id === threadId)?.id ?? null;
            const threadId = existing(request.threadId ?? (await reader.getSettings()).lastThreadId);
            const blank = { body: '', threadId, senderName: DEFAULT_SENDER, timing: defaultTiming(core.clock.now()), sealed: false };

            const message = request.messageId === undefined ? null : await findMessage(reader, request.messageId);
            const start = { messageId: message?.id ?? null, threads };
            if (message) {
                const copy = { ...blank, body: message.body, threadId: message.threadId };
                if (message.status === 'delivered') return { ...start, kind: 'copy', values: copy };
                return { ...start, kind: 'edit', values: { ...copy, sealed: message.sealed, timing: exactTiming(new Date(message.deliverAt)) } };
            }

            const draft = await reader.getDraft();
            return draft ? { ...start, kind: 'draft', values: { ...draft, threadId: existing(request.threadId ?? draft.threadId) } } : { ...start, kind: 'new', values: blank };
        })
    );
}
