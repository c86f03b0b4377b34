import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface InlineErrorProps {
    message: string | null | undefined;
}

export function InlineError({ message }: InlineErrorProps): ReactNode {
    useAnnouncement(message);
    if (!message) return null;
    return (
        <Text
            role="alert"
            variant="caption"
            color="danger"
        >
            {message}
        </Text>
    );
}
