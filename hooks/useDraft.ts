import { useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { useDevice } from '@/hooks/useDevice';
import { createDraftKeeper, type DraftKeeper } from '@/services/draftService';
import type { MessageForm } from '@/types/entities';

interface Draft extends DraftKeeper {
    /** Whether the typing would outlive the screen. */
    isSafe: boolean;
}

/** Stores the form as it changes. */
export function useDraft(form: UseFormReturn<MessageForm>, enabled: boolean): Draft {
    const { core } = useDevice();
    const [isStored, setIsStored] = useState(true);
    const [keeper] = useState(() => createDraftKeeper(core, setIsStored));

    useEffect(() => {
        if (enabled) return form.subscribe({ formState: { values: true }, callback: () => keeper.keep(form.getValues()) });
    }, [enabled, form, keeper]);

    return { ...keeper, isSafe: enabled && isStored };
}
