import type { ReactElement } from 'react';

import { AppIcon } from '@/dev/screen/AppIcon';
import type { Alert } from '@/types/scheduler';

interface AlertButtonProps {
    alert: Alert;
}

export function AlertButton({ alert: { id, title, body } }: AlertButtonProps): ReactElement {
    return (
        <button
            className="alert-button"
            aria-label={`Notification from ${title}: ${body}`}
            onClick={() => void window.phone.tap(id)}
        >
            <AppIcon size={34} />
            <b dir="auto">{title}</b>
            <span dir="auto">{body}</span>
        </button>
    );
}
