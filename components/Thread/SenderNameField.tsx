import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { TextField } from '@/components/ui/TextField';
import { DEFAULT_SENDER } from '@/constants/defaults';

/** The `senderName` field of whichever form it is in. */
export function SenderNameField(): ReactNode {
    const { field, fieldState } = useController<{ senderName: string }>({ name: 'senderName' });
    return (
        <TextField
            label="Sender name"
            placeholder={DEFAULT_SENDER}
            autoCapitalize="words"
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
        />
    );
}
