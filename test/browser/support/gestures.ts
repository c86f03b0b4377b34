import { expect, type Locator, type Page } from '@playwright/test';

import type { App } from '@/test/browser/support/app';
import type { Phone } from '@/test/browser/support/phone';

/** Holds until the menu shows, so that the release cannot be what opens it, then chooses from it. */
export async function holdAndChoose(target: Locator, item: string) {
    const page = target.page();
    await target.hover();
    await page.mouse.down();
    await expect(page.getByRole('menu')).toBeVisible();
    await page.mouse.up();
    await page.getByRole('menuitem', { name: item, exact: true }).click();
}

/** Drags a finger across the target, from its right edge to its left. */
export async function swipeByFinger(target: Locator) {
    const page = target.page();
    const { x, y, width, height } = (await target.boundingBox())!;
    const browser = await page.context().newCDPSession(page);
    for (let tenths = 9; tenths >= 0; tenths--) {
        await browser.send('Input.dispatchTouchEvent', { type: tenths === 9 ? 'touchStart' : 'touchMove', touchPoints: [{ x: x + (width * tenths) / 10, y: y + height / 2 }] });
    }
    await browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Turns the wheel over the middle of the screen, less than a screenful at a time, until the list draws the target. */
export async function scrollTo(target: Locator, direction: 'up' | 'down') {
    const page = target.page();
    const { width, height } = page.viewportSize()!;
    await page.mouse.move(width / 2, height / 2);
    await expect(async () => {
        await page.mouse.wheel(0, height * (direction === 'up' ? -0.6 : 0.6));
        await expect(target).toBeAttached({ timeout: 100 });
        // A page that has just loaded makes the list hold its place, which can undo this.
        await target.scrollIntoViewIfNeeded({ timeout: 2000 });
        await expect(target).toBeInViewport({ timeout: 2000 });
    }).toPass({ intervals: [0], timeout: 60_000 });
}

/** In a browser, React Native's AppState follows the page's visibility. */
export function setAppState(page: Page, state: 'background' | 'active') {
    return page.evaluate(
        (value) => {
            Object.defineProperty(document, 'visibilityState', { value, configurable: true });
            document.dispatchEvent(new Event('visibilitychange'));
        },
        state === 'active' ? 'visible' : 'hidden'
    );
}

/** In the system settings that the app has just opened, and back. */
export async function flipSystemSwitch(app: App, name: string) {
    await app.control('switch', name).click();
    await app.button('Back to Morrowpost').click();
}

/** From the tray, because the banner does not wait. */
export async function tapNotification(phone: Phone, body: string) {
    const tray = await phone.tray();
    expect(tray.map((alert) => alert.body)).toContain(body);
    await phone.tap(tray.find((alert) => alert.body === body)!.id);
}
