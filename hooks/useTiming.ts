import { type FieldErrors, useFormContext, useFormState, useWatch } from 'react-hook-form';

import type { MessageForm, Timing } from '@/types/entities';

interface TimingField {
    timing: Timing;
    errors: FieldErrors<MessageForm>['timing'];
    change(changes: Partial<Timing>): void;
}

/** The timing fields of the message form that it is in. They are checked as they change. */
export function useTiming(): TimingField {
    const { control, getValues, setValue, clearErrors, trigger } = useFormContext<MessageForm>();
    return {
        timing: useWatch({ control, name: 'timing' }),
        errors: useFormState({ control, name: 'timing' }).errors.timing,
        change: (changes) => {
            setValue('timing', { ...getValues('timing'), ...changes }, { shouldDirty: true });
            clearErrors('timing');
            // A mode that was only just chosen has not been filled in yet.
            if (!changes.mode) void trigger('timing');
        }
    };
}
