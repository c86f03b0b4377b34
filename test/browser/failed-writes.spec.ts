import type { Locator } from '@playwright/test';

import { DAY_MS, HOUR_MS } from '@/constants/limits';
import { holdAndChoose } from '@/test/browser/support/gestures';
import { Phone } from '@/test/browser/support/phone';
import { DIARY, note, routine } from '@/test/browser/support/seeds';
import { expect, test } from '@/test/browser/support/test';

/** Presses the control while writes fail, expects the inline error and what must be kept, then presses it again with success. */
async function failThenRetry(control: Locator, expectKept: () => Promise<void>) {
    const phone = new Phone(control.page());
    const error = control.page().getByRole('alert').filter({ hasText: "Couldn't save" });
    const armed = await phone.scheduled();

    await phone.setFailing('writes', true);
    await control.click();
    await expect(error).toBeInViewport();
    await expectKept();
    await expect.poll(phone.scheduled).toEqual(armed);

    await phone.setFailing('writes', false);
    await control.click();
    await expect(error).toHaveCount(0);
}

test.beforeEach(({ app }) =>
    app.launch({ threads: [DIARY], messages: [note('Older', -DAY_MS), note('Arrived', -HOUR_MS), note('To come', DAY_MS)], routines: [routine('Breathe', [7], '09:00')] })
);

test('Compose keeps the typing, and asks before leaving what it could not keep as a draft', async ({ app, phone }) => {
    await phone.setFailing('writes', true);
    await app.button('New message').click();
    await app.field('Message').fill('Precious');
    await app.button('Next week').click();
    await app.button('Back').click();
    await app.confirm('Keep editing');

    await failThenRetry(app.button('Save'), () => expect(app.field('Message')).toHaveValue('Precious'));

    await expect(app.row('Precious')).toHaveText([/Mon 20 Oct/]);
});

test('Edit keeps the typing, and Pending keeps its row', async ({ app }) => {
    await app.openTab('Pending');
    await app.row('To come').click();
    await app.field('Message').fill('Reworded');
    await failThenRetry(app.button('Save'), () => expect(app.field('Message')).toHaveValue('Reworded'));

    await app.swipe(app.row('Reworded'));
    await failThenRetry(app.button('Delete'), () => expect(app.text('Reworded')).toBeVisible());
    await expect(app.text('Nothing on the way.')).toBeVisible();
});

test('the Inbox keeps its unread count and its thread', async ({ app, phone, page }) => {
    await phone.setFailing('writes', true);
    await app.button('Thread options').click();
    await app.control('menuitem', 'Mark as read').click();
    await expect(page.getByRole('alert')).toContainText("Couldn't save");
    await expect(app.row('Diary')).toHaveAccessibleName(/\b2 unread/);

    await app.swipe(app.row('Diary'));
    await failThenRetry(app.button('Delete'), () => expect(app.text('Arrived')).toBeVisible());
    await expect(app.text('No messages yet')).toBeVisible();
});

test('a thread can still be read, and keeps its bubbles and the name being typed', async ({ app, phone }) => {
    await phone.setFailing('writes', true);
    await app.row('Diary').click();
    await expect(app.row('Older')).toBeVisible();

    await app.button('More options').click();
    await app.control('menuitem', 'Rename sender').click();
    await app.field('Sender name').fill('Journal');
    await failThenRetry(app.button('Save'), () => expect(app.field('Sender name')).toHaveValue('Journal'));
    await expect(app.heading('Journal')).toBeVisible();

    await holdAndChoose(app.row('Older'), 'Send again later');
    await failThenRetry(app.button('In 1 hour'), () => expect(app.heading('Send again later')).toBeVisible());
    await expect.poll(phone.scheduled).toMatchObject([{ body: 'Older' }, { body: 'To come' }, { body: 'Breathe' }]);

    await holdAndChoose(app.row('Older'), 'Delete');
    await failThenRetry(app.button('Delete'), () => expect(app.text('Older')).toBeVisible());
    await expect(app.text('Older')).toHaveCount(0);
});

test('Routines keeps its switches, and the routine editor its typing', async ({ app, phone, page }) => {
    const toggle = app.control('switch', /^Active/);
    await app.openTab('Routines');
    await failThenRetry(app.button('Pause all'), () => expect(toggle).toBeChecked());
    await expect.poll(phone.scheduled).toMatchObject([{ body: 'To come' }]);
    await failThenRetry(toggle, () => expect(toggle).not.toBeChecked());
    await expect(toggle).toBeChecked();

    await app.row('Breathe').click();
    await app.field('Message').fill('Stand up');
    await failThenRetry(app.button('Save'), () => expect(app.field('Message')).toHaveValue('Stand up'));

    await app.row('Stand up').click();
    await app.button('Delete').click();
    await failThenRetry(page.getByRole('dialog').getByRole('button', { name: 'Delete' }), () => expect(app.field('Message')).toHaveValue('Stand up'));
    await expect(app.text('No routines yet')).toBeVisible();
});

test('Settings keeps its choices, and a failed "Delete all data" keeps the alerts', async ({ app }) => {
    const hide = app.control('switch', 'Hide pending text');
    await app.openTab('Settings');
    await failThenRetry(app.control('radio', 'Dark'), () => expect(app.control('radio', 'System')).toBeChecked());
    await expect(app.control('radio', 'Dark')).toBeChecked();
    await failThenRetry(hide, () => expect(hide).not.toBeChecked());
    await expect(hide).toBeChecked();

    await app.button('Delete all data').click();
    await failThenRetry(app.button('Delete'), () => expect(app.text('Nothing stored yet')).toHaveCount(0));
    await expect(app.button('Next')).toBeVisible();
});
