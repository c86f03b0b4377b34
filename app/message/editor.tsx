import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { MessageEditor } from '@/components/Message/MessageEditor';
import { WaitingScreen } from '@/components/ui/WaitingScreen';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useDevice } from '@/hooks/useDevice';
import { storeDraft } from '@/services/composeService';
import { readEditorStart } from '@/services/editorService';

export default function MessageEditorScreen({ route }: Pick<ScreenProps<'Compose' | 'EditMessage'>, 'route'>): ReactNode {
    const { core } = useDevice();
    // Read once: from then on the form is the truth.
    const start = useQuery({ queryKey: ['editor', route.key], queryFn: () => readEditorStart(core, route.params ?? {}) });

    const discardDraft = async (): Promise<void> => {
        await storeDraft(core, null);
        await start.refetch({ throwOnError: true });
    };

    if (!start.data)
        return (
            <WaitingScreen
                title={route.name === 'Compose' ? 'New message' : 'Edit message'}
                on={start}
            />
        );
    return (
        <MessageEditor
            key={start.data.kind}
            start={start.data}
            onDiscardDraft={discardDraft}
        />
    );
}
