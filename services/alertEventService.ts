import { findMessage, sendAgainFromAlert } from '@/services/messageService';
import type { Core } from '@/services/reconcileService';
import { changeSettings } from '@/services/settingsService';
import type { Reader } from '@/types/repository';
import type { AlertData, AlertRef } from '@/types/scheduler';
import { ignore } from '@/utils/queue';

export type Destination = { screen: 'thread'; threadId: string } | { screen: 'inbox' | 'pending' | 'compose' };

// One tap can be reported twice, but a routine's id comes round again.
const SAME_TAP_WINDOW_MS = 5000;

/** Tries the message, the routine, the thread and the Inbox in turn. */
async function findDestination(reader: Reader, data: AlertData): Promise<Destination> {
    const message = data.messageId ? await findMessage(reader, data.messageId) : null;
    if (message?.status === 'pending') return { screen: 'pending' };

    const routine = (await reader.listRoutines()).find(({ id }) => id === data.routineId);
    for (const threadId of [message?.threadId, routine?.threadId, data.threadId]) {
        if (threadId && (await reader.getThread(threadId))?.lastDeliveredAt) return { screen: 'thread', threadId };
    }
    return { screen: 'inbox' };
}

/** Answers the notification system from now on, with or without screens. Call what it returns each time the screens are launched. */
export function answerAlerts(core: Core, go: (destination: Destination) => void): () => Promise<void> {
    let lastTap = { id: '', at: 0 };

    const followTap = async ({ id, data }: AlertRef): Promise<void> => {
        const at = core.clock.now().getTime();
        if (id === lastTap.id && Math.abs(at - lastTap.at) < SAME_TAP_WINDOW_MS) return;
        lastTap = { id, at };
        await core.reconcile({ shownId: id }).catch(ignore);
        go(await core.read((reader) => findDestination(reader, data)));
    };

    // A failure has no screen to go to. The next reconcile mends it, and shows it if it lasts.
    core.scheduler.listen(async (event) => {
        if (event.kind === 'tapped') await followTap(event).catch(ignore);
        else if (event.kind === 'resend') await sendAgainFromAlert(core, event, event.delay).catch(ignore);
        else await core.reconcile({ shownId: event.id }).catch(ignore);
    });

    return async () => {
        const tap = await core.scheduler.getLaunchTap();
        const { resume } = await core.read((reader) => reader.getSettings());
        // After the app's own restart, Android reports the tap that once launched it all over again.
        if (resume) {
            await changeSettings(core, { resume: null });
            go(resume.composing ? { screen: 'compose' } : await core.read((reader) => findDestination(reader, { threadId: resume.threadId ?? undefined })));
        } else if (tap) await followTap(tap);
    };
}
