import { type ReactNode, type RefObject, useState } from 'react';

import { ConfirmDialog } from '@/components/ui/Dialog';
import { FormFields } from '@/components/ui/FormFields';
import { FormFooter } from '@/components/ui/FormFooter';
import { IconButton } from '@/components/ui/IconButton';
import { LeaveGuard } from '@/components/ui/LeaveGuard';
import { PushedHeader } from '@/components/ui/PushedHeader';
import { Screen } from '@/components/ui/Screen';
import { useAppNavigation } from '@/hooks/useAppNavigation';

interface EditorFrameProps {
    title: string;
    saveLabel?: string;
    /** The confirmation for Delete, where there is something to delete. */
    deleteQuestion?: { title: string; message: string };
    hasUnsavedChanges: boolean;
    editor: { isFinished: RefObject<boolean>; error: string | null; save(): void; remove(): Promise<void> };
    children: ReactNode;
}

export function EditorFrame({ title, saveLabel, deleteQuestion, hasUnsavedChanges, editor, children }: EditorFrameProps): ReactNode {
    const { isFinished, error, save, remove } = editor;
    const navigation = useAppNavigation();
    const [isDeleting, setIsDeleting] = useState(false);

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
            <FormFields>{children}</FormFields>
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
