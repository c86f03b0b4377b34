import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { type RefObject, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { DEFAULT_SENDER, MORNING } from '@/constants/defaults';
import { useAfterSave } from '@/hooks/useAfterSave';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDevice } from '@/hooks/useDevice';
import { useWrite } from '@/hooks/useWrite';
import { routineSchema } from '@/schemas/routineSchema';
import { deleteRoutine, saveRoutine } from '@/services/routineService';
import type { Routine, RoutineForm, WithSender } from '@/types/entities';
import { nextOccurrence } from '@/utils/routine-occurrences';

interface RoutineEditor {
    form: UseFormReturn<RoutineForm>;
    isFinished: RefObject<boolean>;
    error: string | null;
    save(): void;
    remove(): Promise<void>;
}

function toForm(source: WithSender<Routine> | null): RoutineForm {
    if (!source) return { body: '', weekdays: [], timeOfDay: MORNING, senderName: DEFAULT_SENDER, active: true };
    return { body: source.body, weekdays: [...source.weekdays], timeOfDay: source.timeOfDay, senderName: source.senderName, active: source.active };
}

/** Edits the source, or with `isCopy` starts from it a second routine in its thread. */
export function useRoutineEditor(source: WithSender<Routine> | null, isCopy: boolean): RoutineEditor {
    const { core, clock } = useDevice();
    const navigation = useAppNavigation();
    const afterSave = useAfterSave();
    const { writeOnce, error } = useWrite();
    const [id] = useState(() => (source && !isCopy ? source.id : core.newId()));
    const isFinished = useRef(false);
    const form = useForm({ defaultValues: toForm(source), resolver: standardSchemaResolver(routineSchema) });

    const finish = (): void => {
        isFinished.current = true;
        navigation.popTo('Tabs', { screen: 'Routines' });
    };

    const submit = async (typed: RoutineForm): Promise<void> => {
        const outcome = await saveRoutine(core, id, typed, source?.id);
        const routine = outcome.result;
        afterSave(outcome, routine.active ? nextOccurrence(routine, clock.now(), routine.nextOwedDate) : null);
        finish();
    };

    return { form, isFinished, error, save: () => writeOnce(form.handleSubmit(submit)), remove: () => deleteRoutine(core, id).then(finish) };
}
