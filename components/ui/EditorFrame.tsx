import { type ReactNode, type Ref, type RefObject, useImperativeHandle, useRef, useState } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

import { ConfirmDialog } from '@/components/ui/Dialog';
import { FormFooter } from '@/components/ui/FormFooter';
import { IconButton } from '@/components/ui/IconButton';
import { LeaveGuard } from '@/components/ui/LeaveGuard';
import { PushedHeader } from '@/components/ui/PushedHeader';
import { CardStack, Screen } from '@/components/ui/Screen';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export interface EditorFrameHandle {
    showErrors(): void;
}

interface EditorFrameProps {
    ref: Ref<EditorFrameHandle>;
    title: string;
    saveLabel?: string;
    /** The confirmation for Delete, where there is something to delete. */
    deleteQuestion?: { title: string; message: string };
    hasUnsavedChanges: boolean;
    editor: { isFinished: RefObject<boolean>; error: string | null; save(): void; remove(): Promise<void> };
    children: ReactNode;
}

export function EditorFrame({ ref, title, saveLabel, deleteQuestion, hasUnsavedChanges, editor, children }: EditorFrameProps): ReactNode {
    const { isFinished, error, save, remove } = editor;
    const navigation = useAppNavigation();
    const fields = useRef<ScrollView>(null);
    const [isDeleting, setIsDeleting] = useState(false);

    useImperativeHandle(ref, () => ({
        showErrors: () => {
            Keyboard.dismiss();
            fields.current?.scrollTo({ y: 0, animated: false });
        }
    }));

    return (
        <Screen avoidsKeyboard>
            <PushedHeader
                title={title}
                action={
                    deleteQuestion && (
                        <IconButton
                            icon="trash-2"
                            label="Delete"
                            tone="danger"
                            onPress={() => setIsDeleting(true)}
                        />
                    )
                }
            />
            <CardStack ref={fields}>{children}</CardStack>
            <FormFooter
                saveLabel={saveLabel}
                error={error}
                onCancel={() => navigation.goBack()}
                onSave={save}
            />
            <LeaveGuard
                hasUnsavedChanges={hasUnsavedChanges}
                isFinished={isFinished}
            />
            {isDeleting && deleteQuestion && (
                <ConfirmDialog
                    actions={[{ label: 'Delete', kind: 'danger', onPress: remove }]}
                    onClose={() => setIsDeleting(false)}
                    {...deleteQuestion}
                />
            )}
        </Screen>
    );
}
