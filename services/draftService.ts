import { storeDraft } from '@/services/composeService';
import type { Core } from '@/services/reconcileService';
import type { MessageForm } from '@/types/entities';
import { isBlank } from '@/utils/text';

export interface DraftKeeper {
    keep(form: MessageForm): void;
    /** Around a Save, which clears the draft and must have the last word. */
    pause(): void;
    resume(): void;
}

/** Writes at once, with no timer for a killed process to outrun. Changes made during a write share the next one. */
export function createDraftKeeper(core: Core, report: (isStored: boolean) => void): DraftKeeper {
    let unwritten: MessageForm | null = null;
    let isWriting = false;
    let isPaused = false;

    const flush = async (): Promise<void> => {
        if (isWriting) return;
        isWriting = true;
        while (unwritten && !isPaused) {
            const form = unwritten;
            unwritten = null;
            await storeDraft(core, isBlank(form.body) ? null : form).then(
                () => report(true),
                () => report(false)
            );
        }
        isWriting = false;
    };

    return {
        keep: (form) => {
            unwritten = form;
            void flush();
        },
        pause: () => {
            isPaused = true;
        },
        resume: () => {
            isPaused = false;
            void flush();
        }
    };
}
