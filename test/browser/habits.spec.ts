import type { Locator } from '@playwright/test';

import { DAY_MS, HOUR_MS } from '@/constants/limits';
import { DIARY, note, routine } from '@/test/browser/support/seeds';
import { expect, test } from '@/test/browser/support/test';
import { watchToasts } from '@/test/browser/support/watchers';

for (const { locale, afternoon, week, weekend, threeSlashFour } of [
    { locale: 'en-GB', afternoon: '15:00', week: 'Mon Tue Wed Thu Fri Sat Sun', weekend: 'SatSun', threeSlashFour: 'Fri 3 Apr 2026' },
    { locale: 'en-US', afternoon: '3:00 PM', week: 'Sun Mon Tue Wed Thu Fri Sat', weekend: 'SunSat', threeSlashFour: 'Wed 4 Mar 2026' }
]) {
    test.describe(locale, () => {
        test.use({ locale });

        test("follows the device's clock, first weekday and order of day and month", async ({ app, page }) => {
            await app.launch({ threads: [DIARY], messages: [note('Arrived', -19 * HOUR_MS)], routines: [routine('Nap', [6, 7], '15:00')] });
            const toasts = await watchToasts(page);
            await expect(app.row('Arrived')).toContainText(afternoon);
            await app.row('Diary').click();
            await expect(app.heading('Yesterday')).toBeVisible();
            await expect(app.row('Arrived')).toContainText(afternoon);

            const moment = `${threeSlashFour}, ${afternoon}`;
            await app.button('Schedule another in this thread').click();
            await app.field('Message').fill('Dentist on 3/4 at 3pm');
            await app.button(moment).click();
            await expect(app.text(`Will arrive ${moment}`)).toBeVisible();
            await app.button('Save').click();
            await expect(app.row('Dentist')).toContainText(afternoon);
            expect(await toasts()).toEqual([`Arrives ${moment}`]);

            await app.openTab('Routines');
            await expect(app.row('Nap')).toHaveText(new RegExp(`^${afternoon}.*${weekend}.*Sat 18 Oct, ${afternoon}$`));
            await app.row('Nap').click();
            await expect(page.getByRole('checkbox')).toHaveText(week.split(' '));
        });
    });
}

test('each note runs in the direction of its own first letter', async ({ app }) => {
    const [arabic, hebrew, english] = ['1. صباح الخير, world!', '🌙 לילה טוב!', 'Say שלום!'];
    const expectRunning = async (text: Locator, direction: 'ltr' | 'rtl') => {
        await expect(text).toHaveCSS('direction', direction);
        await expect(text).toHaveCSS('text-align', direction === 'rtl' ? /right|start/ : /left|start/);
    };
    await app.launch({ threads: [DIARY], messages: [note(english, -DAY_MS), note(arabic, -HOUR_MS)] });
    await expectRunning(app.text(arabic), 'rtl');
    await app.row('Diary').click();
    await expectRunning(app.text(english), 'ltr');
    await expectRunning(app.text(arabic), 'rtl');

    await app.button('Schedule another in this thread').click();
    await expectRunning(app.field('Message'), 'ltr');
    await app.field('Message').fill(hebrew);
    await expectRunning(app.field('Message'), 'rtl');
    await app.button('Save').click();
    await expectRunning(app.row(hebrew).getByText(hebrew), 'rtl');
});
