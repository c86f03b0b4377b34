import { DAY_MS, HOUR_MS } from '@/constants/limits';
import { DIARY, note } from '@/test/browser/support/seeds';
import { expect, test } from '@/test/browser/support/test';

test('the theme follows the system as it changes, unless Light or Dark is chosen', async ({ app, page }) => {
    const title = app.heading('Settings');
    const readInk = () => title.evaluate((element) => getComputedStyle(element).color);
    await app.launch();
    await app.openTab('Settings');
    const lightInk = await readInk();
    await app.control('radio', 'Dark').click();
    await expect(title).not.toHaveCSS('color', lightInk);
    const darkInk = await readInk();

    await app.control('radio', 'System').click();
    await expect(title).toHaveCSS('color', lightInk);
    await page.emulateMedia({ colorScheme: 'dark' });
    await expect(title).toHaveCSS('color', darkInk);
    await app.control('radio', 'Light').click();
    await expect(title).toHaveCSS('color', lightInk);
    await app.control('radio', 'System').click();
    await expect(title).toHaveCSS('color', darkInk);
    await page.emulateMedia({ colorScheme: 'light' });
    await expect(title).toHaveCSS('color', lightInk);
});

test('"Delete all data" can be cancelled, and otherwise clears the tray, the draft, the settings and the open tab', async ({ app, phone }) => {
    await app.launch({ threads: [DIARY], messages: [note('In the tray', HOUR_MS), note('To come', DAY_MS)], settings: { theme: 'dark', hidePendingText: true } });
    await app.button('New message').click();
    await app.field('Message').fill('Unfinished');
    await phone.closeApp();
    await phone.jump(HOUR_MS);
    await phone.openApp();
    await app.openTab('Settings');
    await app.button('Delete all data').click();
    await app.confirm('Cancel');
    expect(await phone.tray()).toHaveLength(1);
    await expect(app.text('Nothing stored yet')).toHaveCount(0);

    await app.button('Delete all data').click();
    await app.confirm('Delete');
    await app.finishTutorial();

    await expect(app.heading('Inbox')).toBeVisible();
    expect(await phone.tray()).toEqual([]);
    await app.openTab('Settings');
    await expect(app.control('radio', 'System')).toBeChecked();
    await expect(app.control('switch', 'Hide pending text')).not.toBeChecked();
    await app.button('Write a message').click();
    await expect(app.field('Message')).toHaveValue('');
    await expect(app.field('Thread').getByRole('option')).toHaveText(['New thread']);
});
