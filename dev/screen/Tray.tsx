import type { ReactElement } from 'react';

import { usePhoneState } from '@/dev/phone/state';
import { AlertButton } from '@/dev/screen/AlertButton';

export function Tray(): ReactElement {
    const tray = usePhoneState((state) => state.tray);
    if (tray.length === 0) return <p className="empty-tray">No notifications</p>;

    return (
        <ul
            className="tray"
            aria-label="Tray"
        >
            {[...tray].reverse().map((alert) => (
                <li
                    key={alert.id}
                    className="alert-card"
                >
                    <AlertButton alert={alert} />
                    {alert.data.threadId && (
                        <div className="alert-actions">
                            <button onClick={() => void window.phone.sendAgain(alert.id, 'hour')}>In 1 hour</button>
                            <button onClick={() => void window.phone.sendAgain(alert.id, 'tomorrow')}>Tomorrow</button>
                        </div>
                    )}
                </li>
            ))}
        </ul>
    );
}
