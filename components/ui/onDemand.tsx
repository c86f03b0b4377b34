import { type ComponentType, type FunctionComponent, type ReactNode, useEffect, useState } from 'react';

type OnDemand<Props> = FunctionComponent<Props> & { preload(): Promise<unknown> };

/** Like `React.lazy`, without the 300 ms for which React holds a Suspense fallback on screen. */
export function onDemand<Props extends object>(load: () => Promise<{ default: ComponentType<Props> }>): OnDemand<Props> {
    let loaded: { default: ComponentType<Props> } | undefined;
    const preload = async (): Promise<typeof loaded> => (loaded ??= await load());

    function Deferred(props: Props): ReactNode {
        const [module, setModule] = useState(loaded);
        useEffect(() => {
            if (module) return;
            // Thrown from an update, a failure reaches the error boundary.
            preload().then(setModule, (error: unknown) =>
                setModule(() => {
                    throw error;
                })
            );
        }, [module]);
        return module && <module.default {...props} />;
    }
    return Object.assign(Deferred, { preload });
}
