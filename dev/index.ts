import '@/dev/screen/screen.css';

import { registerRootComponent } from 'expo';
import { lazy } from 'react';

import { createRemotePhone } from '@/dev/phone/remote';
import { startPhone } from '@/dev/phone/start';
import { applyTheme } from '@/dev/screen/theme';

// Tablets, up to 1024 wide, get the app itself.
const wideWindow = matchMedia('(min-width: 1100px)');
// The app moves between this window and the frame's, and cannot take its open database along.
wideWindow.addEventListener('change', () => location.reload());

applyTheme();

if (wideWindow.matches) {
    const { phone, connect } = createRemotePhone();
    window.phone = phone;
    registerRootComponent(lazy(async () => ({ default: await (await import('@/dev/on-demand')).startDesk(connect) })));
} else {
    const { phone, Screen } = startPhone();
    window.phone = phone;
    registerRootComponent(Screen);
}
