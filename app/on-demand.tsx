import { type ComponentType, type ReactNode, useEffect, useState } from 'react';

import { ignore } from '@/utils/queue';

type Later = typeof import('@/app/later');

const PRELOAD_DELAY_MS = 400;

let loaded: Later | undefined;
const load = async (): Promise<Later> => (loaded ??= await import('@/app/later'));

/** Like `React.lazy`, without the 300 ms for which React holds a Suspense fallback on screen. */
export function onDemand<Name extends keyof Later>(name: Name): Later[Name] {
    return function Deferred(props: object): ReactNode {
        const [later, setLater] = useState(loaded);
        useEffect(() => {
            if (later) return;
            // Thrown from an update, a failure reaches the error boundary.
            load().then(setLater, (error: unknown) =>
                setLater(() => {
                    throw error;
                })
            );
        }, [later]);
        const Loaded = later?.[name] as ComponentType | undefined;
        return Loaded && <Loaded {...props} />;
    } as Later[Name];
}

/** Once the Inbox is up, so that no tap waits for code. */
export function usePreload(): void {
    useEffect(() => {
        const timer = setTimeout(() => load().catch(ignore), PRELOAD_DELAY_MS);
        return () => clearTimeout(timer);
    }, []);
}
