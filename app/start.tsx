import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType, ReactNode } from 'react';

import { App } from '@/app/root';
import { AfterFirstFrame } from '@/components/ui/AfterFirstFrame';
import type { Device } from '@/hooks/useDevice';
import { answerAlerts } from '@/services/alertEventService';
import { type Core, createCore } from '@/services/reconcileService';
import { useTapStore } from '@/stores/useTapStore';
import { ignore } from '@/utils/queue';

/** Everything that must work with no screen starts here. `Root` may be mounted later, more than once, or never. */
export function startApp(device: Device): { core: Core; Root: ComponentType } {
    const core = createCore(device);
    const running = { ...device, core };
    const followLaunch = answerAlerts(core, (destination) => useTapStore.setState({ destination }));
    // The database opens while the screens' code loads.
    core.read(async () => {}).catch(ignore);
    preventAutoHideAsync().catch(ignore);

    function Root(): ReactNode {
        return (
            <AfterFirstFrame>
                <App
                    device={running}
                    onLaunch={followLaunch}
                />
            </AfterFirstFrame>
        );
    }
    return { core, Root };
}
