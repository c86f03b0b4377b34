import type { ReactElement } from 'react';

import { AppIcon } from '@/dev/screen/AppIcon';
import { PhoneClock } from '@/dev/screen/PhoneClock';
import { Tray } from '@/dev/screen/Tray';

export function LockScreen(): ReactElement {
    return (
        <main
            className="system lock-screen"
            aria-label="Lock screen"
        >
            <h1>
                <PhoneClock />
            </h1>
            <Tray />
            <button
                className="app-icon"
                aria-label="Open Morrowpost"
                onClick={() => void window.phone.openApp()}
            >
                <AppIcon size={60} />
                Morrowpost
            </button>
        </main>
    );
}
