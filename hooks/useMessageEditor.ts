import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { type RefObject, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useAfterSave } from '@/hooks/useAfterSave';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDevice } from '@/hooks/useDevice';
import { useDraft } from '@/hooks/useDraft';
import { useStored } from '@/hooks/useStored';
import { useWrite } from '@/hooks/useWrite';
import { messageSchema, PAST_TIME_MESSAGE } from '@/schemas/messageSchema';
import { editMessage, scheduleMessage } from '@/services/composeService';
import type { EditorStart } from '@/services/editorService';
import { deleteMessage, findMessage } from '@/services/messageService';
import type { MessageForm } from '@/types/entities';

interface MessageEditor {
    form: UseFormReturn<MessageForm>;
    /** The note being edited was delivered meanwhile, so Save makes a new one. */
    hasArrived: boolean;
    isKeptAsDraft: boolean;
    isFinished: RefObject<boolean>;
    error: string | null;
    save(): void;
    remove(): Promise<void>;
}

export function useMessageEditor({ kind, messageId, values }: EditorStart): MessageEditor {
    const { core } = useDevice();
    const navigation = useAppNavigation();
    const afterSave = useAfterSave();
    const { writeOnce, error } = useWrite();
    const [newId] = useState(core.newId);
    const isFinished = useRef(false);

    const form = useForm({ defaultValues: values, resolver: standardSchemaResolver(messageSchema) });
    const usesDraft = kind === 'new' || kind === 'draft';
    const draft = useDraft(form, usesDraft);

    const editedId = kind === 'edit' ? messageId : null;
    const hasLeftPending = useStored(['leftPending', editedId], async (reader) => editedId !== null && (await findMessage(reader, editedId))?.status !== 'pending').data ?? false;

    const [isRemoving, setIsRemoving] = useState(false);
    const hasArrived = hasLeftPending && !isRemoving;

    const finish = (): void => {
        isFinished.current = true;
        navigation.popTo('Tabs', { screen: 'Pending' });
    };

    const submit = async (typed: MessageForm): Promise<void> => {
        const outcome = editedId !== null && !hasArrived ? await editMessage(core, editedId, typed) : await scheduleMessage(core, newId, typed, { keepDraft: !usesDraft });
        if ('saved' in outcome.result) {
            afterSave(outcome, new Date(outcome.result.saved.deliverAt));
            return finish();
        }
        if (outcome.result.refused === 'past') form.setError('timing.mode', { message: PAST_TIME_MESSAGE });
    };

    const save = async (): Promise<void> => {
        if (isFinished.current) return;
        draft.pause();
        try {
            await form.handleSubmit(submit)();
        } finally {
            if (!isFinished.current) draft.resume();
        }
    };

    const remove = async (): Promise<void> => {
        setIsRemoving(true);
        try {
            if (editedId !== null) await deleteMessage(core, editedId);
            finish();
        } finally {
            setIsRemoving(isFinished.current);
        }
    };

    return { form, hasArrived, isKeptAsDraft: draft.isSafe, isFinished, error, save: () => writeOnce(save), remove };
}
