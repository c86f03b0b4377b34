import { HOUR_MS } from '@/constants/limits';
import { holdAndChoose, tapNotification } from '@/test/browser/support/gestures';
import { COACH, DIARY, note, routine } from '@/test/browser/support/seeds';
import { expect, test } from '@/test/browser/support/test';

test.beforeEach(async ({ app, phone }) => {
    await app.launch({ threads: [DIARY, COACH], messages: [note('Lunch', HOUR_MS)], routines: [routine('Stretch', [1], '11:30', { threadId: COACH.id })] });
    await phone.closeApp();
    await phone.jump(2 * HOUR_MS);
});

test('a tap opens its thread from closed or over another thread and its dialog, and the launching tap is followed once', async ({ app, phone }) => {
    await phone.notification('Lunch').click();
    await expect(app.heading('Diary')).toBeVisible();
    await expect.poll(phone.tray).toMatchObject([{ body: 'Stretch' }]);

    await holdAndChoose(app.row('Lunch'), 'Delete');
    await tapNotification(phone, 'Stretch');
    await expect(app.heading('Coach')).toBeVisible();
    await app.button('Back').click();
    await expect(app.text('All caught up')).toBeVisible();
    expect(await phone.scheduled()).toMatchObject([{ body: 'Stretch', fireAt: '2025-10-20T10:30:00.000Z' }]);

    await phone.closeApp();
    await phone.jump(HOUR_MS);
    await app.button('Open Morrowpost').click();
    await app.openTab('Routines');
    await expect(app.row('Stretch')).toContainText('Mon 20 Oct');
});

test('a tap reaches its thread although a dialog was left open on a tab', async ({ app, phone, page }) => {
    await phone.openApp();
    await app.swipe(app.row('Stretch'));
    await expect(page.getByRole('dialog')).toBeVisible();

    await tapNotification(phone, 'Lunch');

    await expect(app.heading('Diary')).toBeVisible();
    await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a tap that names a deleted routine opens the thread that it left', async ({ app, phone }) => {
    await phone.openApp();
    await app.openTab('Routines');
    await app.row('Stretch').click();
    await app.button('Delete').click();
    await app.confirm('Delete');

    await tapNotification(phone, 'Stretch');

    await expect(app.heading('Coach')).toBeVisible();
    await expect(app.row('Stretch')).toBeVisible();
});

test('a tap that names a deleted thread opens the Inbox, and rebuilds nothing from its payload', async ({ app, phone, page }) => {
    const systemState = await page.evaluate(() => ({ ...localStorage }));
    await phone.openApp();
    await app.swipe(app.row('Lunch'));
    await app.confirm('Delete');
    expect(await phone.tray()).toMatchObject([{ body: 'Stretch' }]);

    // Puts the notification back, as if the system had failed to withdraw it.
    await page.evaluate((state) => void Object.assign(localStorage, state), systemState);
    await page.reload();
    await app.openTab('Settings');
    await tapNotification(phone, 'Lunch');

    await expect(app.heading('Inbox')).toBeVisible();
    await expect(app.row(/Lunch|Stretch/)).toHaveText([/Stretch/]);
});
