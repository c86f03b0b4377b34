import { type ReactNode, useEffect } from 'react';
import { useController } from 'react-hook-form';

import { SettingsCard } from '@/components/ui/SettingsCard';
import { ToggleRow } from '@/components/ui/SettingsRow';
import { hold } from '@/stores/useHoldStore';
import type { MessageForm } from '@/types/entities';

export function SealSection(): ReactNode {
    const { field } = useController<MessageForm, 'sealed'>({ name: 'sealed' });
    // A restart would bring the half-written letter back sealed.
    useEffect(() => (field.value ? hold('unsavedEditors') : undefined), [field.value]);
    return (
        <SettingsCard>
            <ToggleRow
                icon="lock"
                tone="brand"
                label="Seal this letter"
                detail="A promise to yourself: once you leave this screen, no reading or rewriting it until it arrives."
                value={field.value}
                onChange={field.onChange}
            />
        </SettingsCard>
    );
}
