import type { ReactNode } from 'react';

import { RoutineEditor } from '@/components/Routine/RoutineEditor';
import { WaitingScreen } from '@/components/ui/WaitingScreen';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useStored } from '@/hooks/useStored';
import { findRoutine } from '@/services/routineService';

export default function RoutineEditorScreen({ route }: ScreenProps<'RoutineEditor'>): ReactNode {
    const { routineId, copyOf } = route.params ?? {};
    const sourceId = routineId ?? copyOf;
    const source = useStored(['routine', sourceId], (reader) => findRoutine(reader, sourceId));
    const title = routineId ? 'Edit routine' : copyOf ? 'Another time' : 'New routine';

    if (source.data === undefined)
        return (
            <WaitingScreen
                title={title}
                on={source}
            />
        );
    return (
        <RoutineEditor
            title={title}
            source={source.data}
            isCopy={copyOf !== undefined}
        />
    );
}
