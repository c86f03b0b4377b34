import { senderNameSchema } from '@/schemas/fieldSchema';
import type { Core, Outcome } from '@/services/reconcileService';
import type { Writer } from '@/types/repository';

export async function setSenderName(store: Writer, threadId: string, senderName: string): Promise<void> {
    const thread = await store.getThread(threadId);
    if (thread && thread.senderName !== senderName) await store.putThreads([{ ...thread, senderName }]);
}

export async function renameSender(core: Core, threadId: string, typedName: string): Promise<Outcome> {
    const senderName = senderNameSchema.parse(typedName);
    return core.apply(({ store }) => setSenderName(store, threadId, senderName));
}
