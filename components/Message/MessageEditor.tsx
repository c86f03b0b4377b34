import { type ReactNode, useState } from 'react';
import { FormProvider } from 'react-hook-form';

import { ArrivalPreview } from '@/components/Message/ArrivalPreview';
import { DELETE_QUESTION } from '@/components/Message/deleteQuestion';
import { PrivateBody } from '@/components/Message/PrivateBody';
import { SealSection } from '@/components/Message/SealSection';
import { ThreadSection } from '@/components/Message/ThreadSection';
import { QuickTimes } from '@/components/Message/TimeChips';
import { TimingSection } from '@/components/Message/TimingSection';
import { AfterFirstFrame } from '@/components/ui/AfterFirstFrame';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { EditorFrame } from '@/components/ui/EditorFrame';
import { Strip } from '@/components/ui/Strip';
import { useMessageEditor } from '@/hooks/useMessageEditor';
import type { EditorStart } from '@/services/editorService';

const TITLES = { new: 'New message', draft: 'New message', edit: 'Edit message', copy: 'Send again' };

interface MessageEditorProps {
    start: EditorStart;
    onDiscardDraft: () => Promise<void>;
}

export function MessageEditor({ start, onDiscardDraft }: MessageEditorProps): ReactNode {
    const editor = useMessageEditor(start);
    const { form, hasArrived, isKeptAsDraft } = editor;
    const [isDiscarding, setIsDiscarding] = useState(false);

    return (
        <FormProvider {...form}>
            <EditorFrame
                editor={editor}
                title={TITLES[start.kind]}
                saveLabel={hasArrived ? 'Schedule as new' : undefined}
                deleteQuestion={start.kind === 'edit' && !hasArrived ? DELETE_QUESTION : undefined}
                hasUnsavedChanges={form.formState.isDirty && !isKeptAsDraft}
            >
                {hasArrived && (
                    <Strip
                        urgent
                        icon="mail"
                        tone="warning"
                        text="This message has already arrived. Your typing is still here: pick a time to schedule it as new."
                    />
                )}
                {start.kind === 'draft' && (
                    <Strip
                        icon="file-text"
                        text="Draft restored"
                        actions={[{ label: 'Discard', onPress: () => setIsDiscarding(true) }]}
                    />
                )}
                <PrivateBody start={start} />
                <QuickTimes />
                <ArrivalPreview scheduled={start.kind === 'edit' && !hasArrived ? start.values.timing : null} />
                <AfterFirstFrame>
                    <TimingSection />
                    <ThreadSection threads={start.threads} />
                    {!start.values.sealed && <SealSection />}
                </AfterFirstFrame>
            </EditorFrame>
            {isDiscarding && (
                <ConfirmDialog
                    title="Discard this draft?"
                    message="Its text will be gone."
                    actions={[{ label: 'Discard', kind: 'danger', onPress: onDiscardDraft }]}
                    onClose={() => setIsDiscarding(false)}
                />
            )}
        </FormProvider>
    );
}
