import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { useErrorRef } from '@/hooks/useErrorRef';

interface InlineErrorProps {
    message: string | null | undefined;
}

export function InlineError({ message }: InlineErrorProps): ReactNode {
    const ref = useErrorRef(message);
    if (!message) return null;
    return (
        <Text
            ref={ref}
            role="alert"
            variant="caption"
            color="danger"
        >
            {message}
        </Text>
    );
}
