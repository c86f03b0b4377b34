import { readings } from '@/dev/phone/readings';
import type { Phone } from '@/dev/phone/types';

/** `window.phone` for the window around the frame. Controls wait until the framed phone is connected. */
export function createRemotePhone(): { phone: Phone; connect: (framed: Phone) => void } {
    let announce: (framed: Phone) => void;
    let connected = new Promise<Phone>((resolve) => (announce = resolve));

    return {
        // Called again each time the frame reloads.
        connect: (framed) => {
            announce(framed);
            connected = Promise.resolve(framed);
        },
        phone: {
            ...readings,
            tap: async (id) => (await connected).tap(id),
            sendAgain: async (id, delay) => (await connected).sendAgain(id, delay),
            clearTray: async () => (await connected).clearTray(),
            jump: async (milliseconds) => (await connected).jump(milliseconds),
            closeApp: async () => (await connected).closeApp(),
            openApp: async () => (await connected).openApp(),
            setAllowed: async (setting, allowed) => (await connected).setAllowed(setting, allowed),
            setFailing: async (fault, failing) => (await connected).setFailing(fault, failing),
            load: async (seed) => (await connected).load(seed),
            loadSample: async () => (await connected).loadSample()
        }
    };
}
