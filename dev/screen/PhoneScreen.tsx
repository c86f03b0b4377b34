import { lazy, type ReactElement, type ReactNode, Suspense } from 'react';

import { useOverlays } from '@/dev/phone/overlays';
import { usePhoneState } from '@/dev/phone/state';
import { Banner } from '@/dev/screen/Banner';

const SystemScreens = lazy(async () => ({ default: (await import('@/dev/on-demand')).SystemScreens }));

interface PhoneScreenProps {
    /** The app. */
    children: ReactNode;
    onLeaveSettings: () => void;
}

export function PhoneScreen({ children, onLeaveSettings }: PhoneScreenProps): ReactElement {
    const isAppOpen = usePhoneState((state) => state.isAppOpen);
    const hasSheet = useOverlays((state) => state.sheet !== null);

    return (
        <>
            {isAppOpen && (
                <>
                    <Banner />
                    <main className="app">{children}</main>
                </>
            )}
            <Suspense>{(hasSheet || !isAppOpen) && <SystemScreens onLeaveSettings={onLeaveSettings} />}</Suspense>
        </>
    );
}
