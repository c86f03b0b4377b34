import { type ReactNode, useCallback } from 'react';

import { RoutineCard } from '@/components/Routine/RoutineCard';
import { Button } from '@/components/ui/Button';
import { CardList, Spaced } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Fab } from '@/components/ui/Fab';
import { Screen } from '@/components/ui/Screen';
import { Strip } from '@/components/ui/Strip';
import { TabHeader } from '@/components/ui/TabHeader';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDevice } from '@/hooks/useDevice';
import { useStored } from '@/hooks/useStored';
import { useWrite } from '@/hooks/useWrite';
import { pauseAllRoutines, resumeRoutines, setRoutineActive } from '@/services/routineService';
import { showOutcome } from '@/stores/useToastStore';
import type { Routine } from '@/types/entities';
import { countOf } from '@/utils/text';

export default function RoutinesScreen(): ReactNode {
    const { core } = useDevice();
    const { navigate } = useAppNavigation();
    const list = useStored(['routines'], (reader) => reader.listRoutines());
    const { write, error } = useWrite();

    const routines = list.data ?? [];
    const active = routines.filter((routine) => routine.active).length;
    const onHoliday = routines.filter((routine) => routine.onHoliday).length;

    const handleOpen = useCallback(({ id }: Routine) => navigate('RoutineEditor', { routineId: id }), [navigate]);
    const handleToggle = useCallback((routine: Routine) => write(() => setRoutineActive(core, routine.id, !routine.active).then(showOutcome)), [core, write]);
    const holidayActions = [
        ...(active > 0 ? [{ label: 'Pause all', onPress: () => write(() => pauseAllRoutines(core)) }] : []),
        ...(onHoliday > 0 ? [{ label: 'Resume', onPress: () => write(() => resumeRoutines(core).then(showOutcome)) }] : [])
    ];
    const holiday = onHoliday > 0 ? ({ tone: 'warning', text: `${countOf(onHoliday, 'routine')} on holiday` } as const) : { text: 'Going on holiday?' };

    return (
        <Screen>
            <TabHeader
                title="Routines"
                summary={list.data && (routines.length > 0 ? `${active} of ${routines.length} active` : 'Notes that come round again')}
                icon="repeat"
                error={error}
            />
            <CardList
                list={list}
                header={
                    <Spaced>
                        {holidayActions.length > 0 && (
                            <Strip
                                icon="sun"
                                actions={holidayActions}
                                {...holiday}
                            />
                        )}
                    </Spaced>
                }
                renderRow={(routine) => (
                    <RoutineCard
                        routine={routine}
                        onOpen={handleOpen}
                        onToggle={handleToggle}
                    />
                )}
                empty={
                    <EmptyState
                        icon="repeat"
                        title="No routines yet"
                        hint="An affirmation or a reminder, on the weekdays you choose."
                    >
                        <Button
                            label="Create routine"
                            icon="plus"
                            onPress={() => navigate('RoutineEditor')}
                        />
                    </EmptyState>
                }
            />
            {routines.length > 0 && (
                <Fab
                    label="Create routine"
                    onPress={() => navigate('RoutineEditor')}
                />
            )}
        </Screen>
    );
}
