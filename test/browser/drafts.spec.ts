import { HOUR_MS } from '@/constants/limits';
import type { App } from '@/test/browser/support/app';
import { tapNotification } from '@/test/browser/support/gestures';
import { COACH, DIARY, note } from '@/test/browser/support/seeds';
import { expect, test } from '@/test/browser/support/test';

const BODY = 'Half a thought,\nand the rest ';

async function expectRestored(app: App) {
    await app.button('New message').click();
    await expect(app.text('Draft restored')).toBeVisible();
    await expect(app.field('Message')).toHaveValue(BODY);
    await expect(app.field('Thread').locator(':checked')).toHaveText('Coach');
    await expect(app.field('Days')).toHaveValue('3');
}

async function expectBlank(app: App) {
    await expect(app.field('Message')).toHaveValue('');
    await expect(app.control('radio', 'Exact')).toBeChecked();
    await expect(app.button('Discard')).toHaveCount(0);
}

test.beforeEach(async ({ app }) => {
    await app.launch({ threads: [DIARY, COACH], messages: [note('Lunch', HOUR_MS), note('Well done', -HOUR_MS, { threadId: COACH.id })] });
    await app.button('New message').click();
    await app.field('Message').fill(BODY);
    await app.field('Thread').selectOption('Coach');
    await app.setTiming({ days: 3 });
});

test('text, thread and time survive Back, a tapped notification and a killed process, until Save', async ({ app, phone, page }) => {
    await app.button('Back').click();
    await expectRestored(app);

    await phone.jump(HOUR_MS);
    await tapNotification(phone, 'Lunch');
    await expect(app.heading('Diary')).toBeVisible();
    await app.button('Back').click();
    await expectRestored(app);

    await page.reload();
    await expectRestored(app);

    await app.button('Save').click();
    await expect(app.row('Half a thought')).toContainText('Thu 16 Oct');
    await page.reload();
    await app.button('New message').click();
    await expectBlank(app);
});

test('typing carries on from the end of a restored draft, and Discard clears it for good', async ({ app, page }) => {
    await app.button('Cancel').click();
    await expectRestored(app);
    await expect(app.field('Message')).toBeFocused();
    await page.keyboard.type('of it');
    await expect(app.field('Message')).toHaveValue(`${BODY}of it`);

    await app.button('Discard').click();
    await app.confirm('Discard');
    await expectBlank(app);

    await page.reload();
    await app.button('New message').click();
    await expectBlank(app);
});

test('a draft outlives the thread that it was meant for', async ({ app }) => {
    await app.button('Back').click();
    await app.swipe(app.row('Well done'));
    await app.confirm('Delete');

    await app.button('New message').click();
    await expect(app.field('Thread').locator(':checked')).toHaveText('New thread');
    await app.button('Save').click();

    await expect(app.row('Half a thought')).toContainText('Your Past');
});
