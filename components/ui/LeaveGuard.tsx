import { type NavigationAction, StackActions, usePreventRemove, useRoute } from '@react-navigation/native';
import { type ReactNode, type RefObject, useEffect, useState } from 'react';

import { ConfirmDialog } from '@/components/ui/Dialog';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { hold } from '@/stores/useHoldStore';

interface LeaveGuardProps {
    hasUnsavedChanges: boolean;
    /** Set by a save or a delete just before it leaves, which is sooner than a render could tell. */
    isFinished: RefObject<boolean>;
}

/** Asks before the screen is left, whichever way, with typing that would be lost. */
export function LeaveGuard({ hasUnsavedChanges, isFinished }: LeaveGuardProps): ReactNode {
    const navigation = useAppNavigation();
    const [leaving, setLeaving] = useState<NavigationAction | null>(null);
    const { key } = useRoute();
    usePreventRemove(hasUnsavedChanges, ({ data }) => {
        const { index, routes } = navigation.getState();
        const screensAbove = index - routes.findIndex((route) => route.key === key);
        if (isFinished.current) navigation.dispatch(data.action);
        // Nobody can answer for typing that is out of sight, so the way back stops here.
        else if (screensAbove > 0) navigation.dispatch(StackActions.pop(screensAbove));
        else setLeaving(data.action);
    });
    useEffect(() => (hasUnsavedChanges ? hold('unsavedEditors') : undefined), [hasUnsavedChanges]);

    if (!leaving) return null;
    return (
        <ConfirmDialog
            title="Discard your changes?"
            message="They haven't been saved."
            cancelLabel="Keep editing"
            actions={[{ label: 'Discard', kind: 'danger', onPress: () => navigation.dispatch(leaving) }]}
            onClose={() => setLeaving(null)}
        />
    );
}
