import { type ReactElement, useEffect, useState } from 'react';

import { usePhoneState } from '@/dev/phone/state';
import { clock } from '@/dev/stand-ins/clock';

const TICK_MS = 1000;

export function PhoneClock(): ReactElement {
    const [now, setNow] = useState(clock.now);

    useEffect(() => {
        const tick = (): void => setNow(clock.now());
        const timer = setInterval(tick, TICK_MS);
        const unsubscribe = usePhoneState.subscribe(tick);
        return () => {
            clearInterval(timer);
            unsubscribe();
        };
    }, []);

    return (
        <time
            className="clock"
            dateTime={now.toISOString()}
        >
            <b>{now.toLocaleTimeString(undefined, { timeStyle: 'short' })}</b> <span>{now.toLocaleDateString(undefined, { dateStyle: 'full' })}</span>
        </time>
    );
}
