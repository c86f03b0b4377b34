import type { Locator } from '@playwright/test';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/limits';
import { expect, fromStart, test } from '@/test/browser/support/test';

const EMPTY_INBOX = 'No messages yet — schedule one for your future self';
const EMPTY_PENDING = 'Nothing on the way.';

/** Whether the text is lighter than the nearest background behind it. */
const isLightOnDark = (text: Locator) =>
    text.evaluate((element) => {
        const brightness = (color: string) =>
            color
                .match(/\d+/g)!
                .slice(0, 3)
                .reduce((sum, channel) => sum + Number(channel), 0);
        let ground = element;
        while (getComputedStyle(ground).backgroundColor === 'rgba(0, 0, 0, 0)') ground = ground.parentElement!;
        return brightness(getComputedStyle(element).color) > brightness(getComputedStyle(ground).backgroundColor);
    });

test('1. Relative message fires while closed', async ({ app, phone, page }) => {
    await app.install();
    const beforeSave = Date.parse(await phone.now());
    await app.compose('Drink water', { days: 0, hours: 0, minutes: 2 });
    const afterSave = Date.parse(await phone.now());
    await phone.closeApp();
    await expect(app.button('Open Morrowpost')).toBeVisible();
    expect(await phone.tray()).toEqual([]);

    await page.clock.fastForward(2 * MINUTE_MS);

    await expect.poll(phone.tray).toMatchObject([{ title: 'Your Past', body: 'Drink water' }]);
    const countedFrom = Date.parse((await phone.tray())[0]!.fireAt) - 2 * MINUTE_MS;
    expect(countedFrom).toBeGreaterThanOrEqual(beforeSave);
    expect(countedFrom).toBeLessThanOrEqual(afterSave);

    await phone.notification('Drink water').click();
    await expect(app.heading('Your Past')).toBeVisible();
    await expect(app.row('Drink water')).toBeVisible();
});

test('2. Past time is refused', async ({ app, phone, page }) => {
    await app.launch();
    await app.button('New message').click();
    await app.field('Message').fill('Too late');
    await app.setTiming({ date: '2025-10-12', time: '12:00' });
    await app.button('Save').click();

    await expect(app.text('Pick a time in the future')).toBeInViewport();
    expect(await phone.scheduled()).toEqual([]);
    await page.reload();
    await expect(app.text(EMPTY_INBOX)).toBeVisible();
    await app.openTab('Pending');
    await expect(app.text(EMPTY_PENDING)).toBeVisible();
});

test('3. Edit reschedules', async ({ app, phone, page }) => {
    await app.launch();
    await app.compose('Stretch', { hours: 1 });

    await app.row('Stretch').click();
    await app.field('Time').fill('10:03');
    await app.button('Save').click();

    await expect(app.heading('Pending')).toBeVisible();
    await expect(app.row('Stretch')).toContainText('10:03');
    const atNewTime = [{ body: 'Stretch', fireAt: fromStart(3 * MINUTE_MS) }];
    expect(await phone.scheduled()).toMatchObject(atNewTime);
    await page.clock.fastForward(3 * MINUTE_MS);
    await expect.poll(phone.tray).toMatchObject(atNewTime);

    await phone.clearTray();
    await phone.jump(2 * HOUR_MS);
    expect(await phone.tray()).toEqual([]);
});

test('4. Delete cancels', async ({ app, phone }) => {
    await app.launch();
    await app.compose('Never mind', { minutes: 2 });
    expect(await phone.scheduled()).toHaveLength(1);

    await app.swipe(app.row('Never mind'));
    await app.confirm('Delete');

    await expect(app.text(EMPTY_PENDING)).toBeVisible();
    expect(await phone.scheduled()).toEqual([]);
    await phone.jump(5 * MINUTE_MS);
    expect(await phone.tray()).toEqual([]);
    await app.openTab('Inbox');
    await expect(app.text(EMPTY_INBOX)).toBeVisible();
});

test('5. Hide pending text', async ({ app, page }) => {
    await app.launch();
    await app.compose('The present is in the shed', { date: '2025-10-14', time: '09:00' });
    await expect(app.text('Arrives Tue 14 Oct, 09:00')).toBeVisible();
    await expect(app.row('The present is in the shed')).toBeVisible();

    await app.openTab('Settings');
    await app.control('switch', 'Hide pending text').click();
    await app.openTab('Pending');

    await expect(app.row('Hidden message')).toContainText('09:00');
    await expect(app.row('Hidden message')).toContainText('Tue 14 Oct');
    expect(await page.content()).not.toContain('in the shed');
});

test('6. Routine fires', async ({ app, phone, page }) => {
    await app.launch();
    await app.createRoutine('You are doing fine', ['Monday'], '10:02');
    await expect(app.row('You are doing fine')).toContainText('Mon 13 Oct, 10:02');

    await page.clock.fastForward(2 * MINUTE_MS);

    await expect.poll(phone.tray).toMatchObject([{ title: 'Your Past', body: 'You are doing fine', fireAt: fromStart(2 * MINUTE_MS) }]);
    await expect(app.row('You are doing fine')).toContainText('Mon 20 Oct, 10:02');
    await expect.poll(phone.scheduled).toMatchObject([{ fireAt: fromStart(7 * DAY_MS + 2 * MINUTE_MS) }]);
    await app.openTab('Inbox');
    await expect(app.row('You are doing fine')).toHaveAccessibleName(/\b1 unread/);
});

test('7. Routine backfill', async ({ app, phone, page }) => {
    await app.launch();
    await app.createRoutine('Take a walk', ['Monday'], '12:30');
    await phone.setAllowed('notifications', false);

    await page.goto('about:blank');
    await page.clock.fastForward(5 * HOUR_MS);
    await page.goto('/');

    await expect(app.row('Take a walk')).toHaveAccessibleName(/\b1 unread/);
    await expect(app.row('Take a walk')).toContainText('12:30');
    expect(await phone.tray()).toEqual([]);
});

test('8. Custom sender', async ({ app, phone, page }) => {
    await app.launch({
        threads: [{ id: 'thread', senderName: 'Your Past' }],
        messages: [
            { threadId: 'thread', body: 'Already here', deliverAt: fromStart(-HOUR_MS) },
            { threadId: 'thread', body: 'Still to come', deliverAt: fromStart(HOUR_MS) }
        ]
    });
    expect(await phone.scheduled()).toMatchObject([{ title: 'Your Past' }]);

    await app.row('Your Past').click();
    await app.button('More options').click();
    await app.control('menuitem', 'Rename sender').click();
    await app.field('Sender name').fill('Monday Me');
    await app.confirm('Save');

    await expect(app.heading('Monday Me')).toBeVisible();
    await app.button('Back').click();
    await expect(app.heading('Inbox')).toBeVisible();
    await expect(app.row('Already here')).toContainText('Monday Me');
    await page.clock.fastForward(HOUR_MS);
    await expect.poll(phone.tray).toMatchObject([{ title: 'Monday Me', body: 'Still to come' }]);
});

test('9. Theme', async ({ app, page }) => {
    await app.launch();
    await app.openTab('Settings');
    await expect(app.control('radio', 'System')).toBeChecked();
    expect(await isLightOnDark(app.heading('Settings'))).toBe(false);

    await app.control('radio', 'Dark').click();
    await expect.poll(() => isLightOnDark(app.heading('Settings'))).toBe(true);

    await page.reload();
    expect(await isLightOnDark(app.heading('Inbox'))).toBe(true);
    await app.openTab('Settings');
    await expect(app.control('radio', 'Dark')).toBeChecked();
});

test('10. Empty app', async ({ app }) => {
    await app.install();

    for (const [tab, emptyState, createButton] of [
        ['Inbox', EMPTY_INBOX, 'Write a message'],
        ['Pending', EMPTY_PENDING, 'Write a message'],
        ['Routines', 'No routines yet', 'Create routine'],
        ['Settings', 'Nothing stored yet', 'Write a message']
    ] as const) {
        await app.openTab(tab);
        await expect(app.text(emptyState)).toBeVisible();
        await app.button(createButton).click();
        await expect(app.field('Message')).toBeEditable();
        await app.button('Back').click();
    }
});

test('11. Delete all', async ({ app, phone }) => {
    await app.launch();
    await phone.loadSample();
    await expect(app.row('Monday Me')).toBeVisible();
    const armed = await phone.scheduled();
    expect(armed.some(({ data }) => data.messageId)).toBe(true);
    expect(armed.some(({ data }) => data.routineId)).toBe(true);

    await app.openTab('Settings');
    await app.button('Delete all data').click();
    await app.confirm('Delete');

    await expect(app.button('Next')).toBeVisible();
    expect(await phone.scheduled()).toEqual([]);
    await phone.jump(30 * DAY_MS);
    expect(await phone.tray()).toEqual([]);
    await app.finishTutorial();
    await expect(app.text(EMPTY_INBOX)).toBeVisible();
    await app.openTab('Pending');
    await expect(app.text(EMPTY_PENDING)).toBeVisible();
    await app.openTab('Routines');
    await expect(app.text('No routines yet')).toBeVisible();
});
