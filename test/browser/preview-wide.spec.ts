import type { Locator } from '@playwright/test';

import { App } from '@/test/browser/support/app';
import { test as base, expect } from '@/test/browser/support/test';

const test = base.extend<{ panel: Locator }>({
    viewport: { width: 1280, height: 800 },
    app: ({ page }, provide) => provide(new App(page, page.frameLocator('iframe'))),
    panel: ({ page }, provide) => provide(page.getByRole('complementary', { name: 'Preview controls' }))
});

test('the app has a phone-sized frame from 1100 px up, and fills a narrower window', async ({ app, page, panel }) => {
    await app.launch();
    await app.compose('Same note at every size', { days: 1 });

    for (const width of [1024, 390]) {
        await page.setViewportSize({ width, height: 800 });
        const unframed = new App(page);
        await unframed.openTab('Pending');
        await expect(unframed.row('Same note at every size')).toBeVisible();
        expect(await page.getByRole('main').boundingBox()).toEqual({ x: 0, y: 0, width, height: 800 });
        await expect(panel).toBeHidden();
    }

    await page.setViewportSize({ width: 1100, height: 800 });
    await app.openTab('Pending');
    await expect(app.row('Same note at every size')).toBeVisible();
    expect(await page.frameLocator('iframe').getByRole('main').boundingBox()).toMatchObject({ width: 390 });
    await expect(panel).toBeInViewport({ ratio: 1 });
});

test('alerts fire while the app is closed, and the tray reopens it', async ({ app, phone, panel }) => {
    await app.install();
    await app.compose('Drink water', { minutes: 2 });
    expect(await phone.scheduled()).toMatchObject([{ body: 'Drink water' }]);

    await panel.getByRole('button', { name: 'Close the app' }).click();
    await expect(app.control('main', 'Lock screen')).toBeVisible();
    await panel.getByRole('button', { name: 'Jump to the next alert' }).click();

    await expect(app.control('main', 'Lock screen')).toContainText('Drink water');
    await panel.getByRole('button', { name: 'Drink water' }).click();
    await expect(app.heading('Your Past')).toBeVisible();
    await expect(panel).toContainText('No notifications');
});

test("a notification's action works without opening the app", async ({ app, phone, panel }) => {
    await app.launch();
    await app.compose('Drink water', { minutes: 2 });
    await panel.getByRole('button', { name: 'Close the app' }).click();
    await panel.getByRole('button', { name: '+10 min' }).click();

    await panel.getByRole('button', { name: 'Tomorrow' }).click();

    await expect.poll(phone.scheduled).toMatchObject([{ body: 'Drink water', fireAt: expect.stringContaining('2025-10-14') }]);
    await panel.getByRole('button', { name: 'Reopen the app' }).click();
    await app.openTab('Pending');
    await expect(app.row('Drink water')).toBeVisible();
});

test('the clock jumps, and comes back', async ({ app, panel }) => {
    await app.launch();
    await app.compose('Later', { days: 10, hours: 5 });

    await panel.getByRole('button', { name: '+1 week' }).click();
    await expect(panel).toContainText('20 October 2025');
    await expect(app.row('Later')).toContainText('in 3 d');

    await panel.getByRole('button', { name: 'Back to real time' }).click();
    await expect(panel).toContainText('13 October 2025');
    await expect(app.row('Later')).toContainText('in 10 d');
});

test('permissions can be refused', async ({ app, page, panel }) => {
    await page.goto('/');
    await panel.getByRole('switch', { name: 'Allow notifications' }).click();
    await app.finishTutorial();
    await app.openTab('Pending');
    await expect(app.text('Notifications are off')).toBeVisible();

    await panel.getByRole('switch', { name: 'Allow notifications' }).click();
    await expect(app.text('Notifications are off')).toBeHidden();
    await panel.getByRole('switch', { name: 'Exact alarms' }).click();
    await expect(app.text('Delivery may be a few minutes late.')).toBeVisible();
});

test('scheduling can be made to fail', async ({ app, phone, panel }) => {
    await app.launch();
    await panel.getByRole('switch', { name: 'Make scheduling fail' }).click();

    await app.compose('Unarmed', { hours: 1 });
    await expect(app.text("Couldn't set the alert; it will still appear in your Inbox.")).toBeVisible();
    expect(await phone.scheduled()).toEqual([]);

    await panel.getByRole('switch', { name: 'Make scheduling fail' }).click();
    await panel.getByRole('button', { name: '+1 min' }).click();
    await expect(panel).toContainText('1 alert armed');
});

test('writes can be made to fail', async ({ app, panel }) => {
    await app.launch();
    await panel.getByRole('switch', { name: 'Make writes fail' }).click();
    await panel.getByRole('button', { name: 'Load sample data' }).click();

    await expect(panel.getByRole('alert')).toBeVisible();
    await expect(app.text('No messages yet')).toBeVisible();
});

test('sample data fills every tab, and loading it again adds nothing', async ({ app, phone, page, panel }) => {
    await page.goto('/');
    await panel.getByRole('button', { name: 'Load sample data' }).click();
    await expect(app.text('3 unread')).toBeVisible();

    await phone.loadSample();

    await app.openTab('Pending');
    await expect(app.text('6 on the way')).toBeVisible();
    await expect(app.row('Sealed letter')).toBeVisible();
    await app.openTab('Routines');
    await expect(app.text('3 of 4 active')).toBeVisible();
});
