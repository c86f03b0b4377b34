import { type ReactElement, useEffect } from 'react';

import { useOverlays } from '@/dev/phone/overlays';
import { usePhoneState } from '@/dev/phone/state';
import { AlertButton } from '@/dev/screen/AlertButton';

const BANNER_MS = 8000;

const hideBanner = (): void => useOverlays.setState({ banner: null });

/** The notification that just fired. Once it has gone, a handle in its place opens the tray. */
export function Banner(): ReactElement {
    const banner = useOverlays((state) => state.banner);
    const tray = usePhoneState((state) => state.tray);
    const shown = tray.find(({ id }) => id === banner?.id);

    useEffect(() => {
        if (!banner) return;
        const timer = setTimeout(hideBanner, BANNER_MS);
        return () => clearTimeout(timer);
    }, [banner]);

    return (
        <aside
            className="system banner"
            aria-label="Phone"
            aria-live="polite"
        >
            {shown && (
                <div className="alert-card">
                    <AlertButton alert={shown} />
                    <button
                        className="hide-banner"
                        aria-label="Hide banner"
                        onClick={hideBanner}
                    />
                </div>
            )}
            {!shown && tray.length > 0 && (
                <button
                    className="tray-handle"
                    aria-label="Show tray"
                    title="Show tray"
                    onClick={() => useOverlays.setState({ sheet: 'tray' })}
                />
            )}
        </aside>
    );
}
