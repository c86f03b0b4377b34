import { type ReactNode, useState } from 'react';

import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import { DEFAULT_SENDER } from '@/constants/defaults';
import { useDevice } from '@/hooks/useDevice';
import { useWrite } from '@/hooks/useWrite';
import { senderNameSchema } from '@/schemas/fieldSchema';
import { renameSender } from '@/services/senderService';
import { showOutcome } from '@/stores/useToastStore';
import type { Thread } from '@/types/entities';

interface NameInputProps {
    initial: string;
    error: string | undefined;
    onChange: (name: string) => void;
    onSubmit: () => void;
}

/** Holds its own text: a value passed through a portal arrives a render late, and would move the cursor. */
function NameInput({ initial, error, onChange, onSubmit }: NameInputProps): ReactNode {
    const [name, setName] = useState(initial);
    const handleChange = (text: string): void => {
        setName(text);
        onChange(text);
    };
    return (
        <TextField
            autoFocus
            label="Sender name"
            placeholder={DEFAULT_SENDER}
            autoCapitalize="words"
            value={name}
            error={error}
            onChangeText={handleChange}
            onSubmitEditing={onSubmit}
        />
    );
}

interface RenameDialogProps {
    thread: Thread;
    onClose: () => void;
}

export function RenameDialog({ thread, onClose }: RenameDialogProps): ReactNode {
    const { core } = useDevice();
    const { writeOnce, error } = useWrite();
    const [name, setName] = useState(thread.senderName);
    const problem = senderNameSchema.safeParse(name).error?.issues[0]?.message;

    const save = async (): Promise<void> => {
        if (problem === undefined && (await writeOnce(async () => showOutcome(await renameSender(core, thread.id, name))))) onClose();
    };

    return (
        <Dialog
            title="Rename sender"
            actions={[
                { label: 'Cancel', kind: 'outlined', onPress: onClose },
                { label: 'Save', onPress: save }
            ]}
            onDismiss={onClose}
        >
            <NameInput
                initial={thread.senderName}
                error={problem ?? error ?? undefined}
                onChange={setName}
                onSubmit={save}
            />
        </Dialog>
    );
}
