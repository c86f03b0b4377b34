import { DAY_MS, HOUR_MS } from '@/constants/limits';
import { swipeByFinger } from '@/test/browser/support/gestures';
import { DIARY, note, routine } from '@/test/browser/support/seeds';
import { expect, test } from '@/test/browser/support/test';

test('four cards move by swipe or by Next, the last asks for permission, and Done is remembered', async ({ app, page }) => {
    const expectCard = (headline: string) => expect(app.heading(headline)).toBeInViewport({ ratio: 1 });
    await page.goto('/');
    await expectCard('Write to your future self');
    await swipeByFinger(app.heading('Write to your future self'));
    await expectCard('Choose when it arrives');
    await app.button('Next').click();
    await expectCard('Make it a routine');
    await app.button('Next').click();
    await expectCard('Read it when you like');
    await expect(app.text('allow notifications')).toBeInViewport();
    await app.button('Done').click();
    await expect(app.heading('Inbox')).toBeVisible();

    await page.reload();
    await app.openTab('Settings');
    await expect(app.text('Notifications are on')).toBeVisible();
});

test('Done says when it could not be saved, but a refused permission never blocks it', async ({ app, phone, page }) => {
    await page.goto('/');
    await phone.setAllowed('notifications', false);
    await phone.setFailing('writes', true);
    await app.finishTutorial();
    await expect(page.getByRole('alert')).toContainText("Couldn't save");

    await phone.setFailing('writes', false);
    await app.button('Done').click();

    await app.openTab('Pending');
    await expect(app.button('Open system settings')).toBeVisible();
});

test('after Skip, permission is asked at the first Save', async ({ app, phone, page }) => {
    await page.goto('/');
    await app.button('Skip').click();
    await app.openTab('Pending');
    await expect(app.button('Allow notifications')).toBeVisible();

    await app.compose('Hello', { hours: 1 });

    await expect(app.text('Notifications are off')).toHaveCount(0);
    await phone.jump(HOUR_MS);
    expect(await phone.tray()).toMatchObject([{ body: 'Hello' }]);
});

test('a replay changes no data, whether it is finished or cut short', async ({ app, phone, page }) => {
    const replay = async () => {
        await app.openTab('Settings');
        await expect(app.control('radio', 'Dark')).toBeChecked();
        await app.button('Replay tutorial').click();
        await expect(app.heading('Write to your future self')).toBeVisible();
    };
    await app.launch({ threads: [DIARY], messages: [note('Arrived', -HOUR_MS), note('To come', DAY_MS)], routines: [routine('Rest', [7], '09:00')], settings: { theme: 'dark' } });
    const armed = await phone.scheduled();

    await replay();
    await page.reload();
    await replay();
    await app.finishTutorial();

    await expect(app.row('Arrived')).toHaveAccessibleName(/\b1 unread/);
    expect(await phone.scheduled()).toEqual(armed);
});
