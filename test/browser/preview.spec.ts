import { readFile } from 'node:fs/promises';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/limits';
import { App } from '@/test/browser/support/app';
import { expect, fromStart, START, test } from '@/test/browser/support/test';

const threads = [{ id: 'thread', senderName: 'Monday Me' }];
const NOTE_IN_AN_HOUR = { threads, messages: [{ threadId: 'thread', body: 'Drink water', deliverAt: fromStart(HOUR_MS) }] };

test('lists armed and shown notifications, a repeat by its next firing', async ({ app, phone }) => {
    await app.launch({ ...NOTE_IN_AN_HOUR, routines: [{ threadId: 'thread', body: 'Plan the week', weekdays: [1], timeOfDay: '09:00' }] });
    const note = { id: expect.any(String), title: 'Monday Me', body: 'Drink water', fireAt: '2025-10-13T10:00:00.000Z' };
    const routine = { id: expect.any(String), title: 'Monday Me', body: 'Plan the week', fireAt: '2025-10-20T08:00:00.000Z' };
    expect(await phone.scheduled()).toMatchObject([note, routine]);

    await phone.jump(7 * DAY_MS);

    expect(await phone.tray()).toMatchObject([note, routine]);
    // Still 09:00 in London, where the clocks go back on the 26th.
    expect(await phone.scheduled()).toMatchObject([{ ...routine, fireAt: '2025-10-27T09:00:00.000Z' }]);
});

test("Date and Time are the browser's own inputs, large enough for a thumb", async ({ app }) => {
    await app.launch();
    await app.button('New message').click();
    await app.control('radio', 'Exact').click();

    for (const label of ['Date', 'Time']) {
        await expect(app.field(label)).toHaveAttribute('type', label.toLowerCase());
        expect((await app.field(label).boundingBox())?.height).toBeGreaterThanOrEqual(48);
    }
});

test('a fired notification is a banner that opens its thread', async ({ app, phone, page }) => {
    await app.launch(NOTE_IN_AN_HOUR);
    // Paused, so that the banner waits for the tap.
    await page.clock.pauseAt(fromStart(HOUR_MS));

    await app.button(/Monday Me: Drink water/).click();
    await page.clock.resume();

    await expect(app.heading('Monday Me')).toBeVisible();
    expect(await phone.tray()).toEqual([]);
});

test('the banner leaves by itself, and the notification stays in the tray', async ({ app, phone, page }) => {
    await app.launch(NOTE_IN_AN_HOUR);
    await page.clock.pauseAt(fromStart(HOUR_MS));
    await expect(phone.notification('Drink water')).toBeVisible();

    await page.clock.fastForward(MINUTE_MS);
    await expect(phone.notification('Drink water')).toBeHidden();

    await page.clock.resume();
    await app.button('Show tray').click();
    await phone.notification('Drink water').click();
    await expect(app.heading('Monday Me')).toBeVisible();
});

test('notes, alerts and the jumped clock survive a reload', async ({ app, phone, page }) => {
    await app.install();
    await app.compose('Still here', { days: 3 });
    await phone.jump(DAY_MS);
    const armed = await phone.scheduled();

    await page.reload();

    await app.openTab('Pending');
    await expect(app.row('Still here')).toBeVisible();
    expect(await phone.scheduled()).toEqual(armed);
    expect(Math.round((Date.parse(await phone.now()) - START.getTime()) / HOUR_MS)).toBe(24);
});

test('an alert missed while the page was closed fires on the next load', async ({ app, phone, page }) => {
    await app.launch(NOTE_IN_AN_HOUR);
    await page.goto('about:blank');
    await page.clock.fastForward(DAY_MS);
    await page.goto('/');

    await expect.poll(phone.tray).toMatchObject([{ body: 'Drink water', fireAt: fromStart(HOUR_MS) }]);
    await expect(app.row('Drink water')).toHaveAccessibleName(/\b1 unread/);
});

for (const setting of ['notifications', 'channel'] as const) {
    test(`with ${setting} refused nothing rings, until system settings allow it`, async ({ app, phone, page }) => {
        await app.launch(NOTE_IN_AN_HOUR);
        await phone.setAllowed(setting, false);
        await phone.jump(HOUR_MS);
        await expect(app.row('Drink water')).toBeVisible();
        expect(await phone.tray()).toEqual([]);

        await app.openTab('Pending');
        await expect(app.text('Notifications are off')).toBeVisible();
        await app.button('Open system settings').click();
        await page.getByRole('switch', { name: setting, checked: false }).click();
        await app.confirm('Back to Morrowpost');

        await expect(app.text('Notifications are off')).toBeHidden();
    });
}

test('a download and the file chooser carry a backup out and back in', async ({ app, page }) => {
    await app.launch(NOTE_IN_AN_HOUR);
    await app.openTab('Settings');
    await app.button(/^Export backup/).click();
    const [download] = await Promise.all([page.waitForEvent('download'), page.getByRole('dialog').getByRole('button', { name: 'Export' }).click()]);
    expect(JSON.parse(await readFile(await download.path(), 'utf8'))).toMatchObject({ messages: [{ body: 'Drink water' }] });

    await app.openTab('Pending');
    await app.swipe(app.row('Drink water'));
    await app.confirm('Delete');
    await app.openTab('Inbox');
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.button('Import backup').click()]);
    await chooser.setFiles(await download.path());
    await app.confirm('Import');

    await app.openTab('Pending');
    await expect(app.row('Drink water')).toBeVisible();
});

test('a second tab is told why it cannot start, and takes over once the first has closed', async ({ app, page, context }) => {
    await app.launch(NOTE_IN_AN_HOUR);
    const secondTab = await context.newPage();
    const second = new App(secondTab);

    await secondTab.goto('/');
    await expect(second.text('open in another tab')).toBeVisible();

    await page.close();
    await second.button('Try again').click();
    await second.openTab('Pending');
    await expect(second.row('Drink water')).toBeVisible();
});

test('a reload is never taken for a second tab', async ({ app, page }) => {
    await app.launch();
    for (let round = 0; round < 4; round++) {
        // The second interrupts the opening of the database.
        await page.reload();
        await page.reload();
        await expect(app.heading('Inbox')).toBeVisible();
    }
});

test('a page waits for files that the last one has not let go of yet', async ({ app, page, context }) => {
    // With no lock, this page is like a worker that has outlived its own.
    await page.addInitScript('navigator.locks.request = (name, options, granted) => granted({ name })');
    await app.launch();
    const nextPage = await context.newPage();

    await nextPage.goto('/');
    await nextPage.waitForFunction(() => sessionStorage.length > 0);
    await page.close();

    await expect(new App(nextPage).heading('Inbox')).toBeVisible();
});

test('the page is dark before the app has loaded, if Dark was chosen', async ({ app, page }) => {
    await app.launch({ settings: { theme: 'dark' } });
    await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
    await page.route('**/*.js', (route) => route.fulfill({ contentType: 'text/javascript', body: '' }));

    await page.reload();

    await expect(page.locator('#root')).toBeEmpty();
    await expect(page.locator('html')).toHaveCSS('background-color', 'rgb(17, 17, 17)');
});
