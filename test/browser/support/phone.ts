import type { Page } from '@playwright/test';

import type { Phone as PagePhone } from '@/dev/phone/types';

/** `window.phone`, from the test's side. */
export class Phone {
    constructor(private readonly page: Page) {}

    private forward<Name extends keyof PagePhone>(name: Name) {
        return (...args: Parameters<PagePhone[Name]>) =>
            // As JSON, which carries a large seed many times faster than Playwright's own encoding.
            this.page.evaluate(([name, json]) => Reflect.apply(window.phone[name], null, JSON.parse(json)), [name as keyof PagePhone, JSON.stringify(args)] as const) as Promise<
                Awaited<ReturnType<PagePhone[Name]>>
            >;
    }

    now = this.forward('now');
    scheduled = this.forward('scheduled');
    tray = this.forward('tray');
    tap = this.forward('tap');
    sendAgain = this.forward('sendAgain');
    clearTray = this.forward('clearTray');
    jump = this.forward('jump');
    closeApp = this.forward('closeApp');
    openApp = this.forward('openApp');
    setAllowed = this.forward('setAllowed');
    setFailing = this.forward('setFailing');
    load = this.forward('load');
    loadSample = this.forward('loadSample');

    /** The banner, or the entry in a tray, whose title or body holds the text. */
    notification(text: string) {
        return this.page.getByRole('button', { name: /^Notification from/ }).filter({ hasText: text });
    }
}
