import { DAY_MS, HOUR_MS } from '@/constants/limits';
import { tapNotification } from '@/test/browser/support/gestures';
import { COACH, DIARY, note } from '@/test/browser/support/seeds';
import { expect, fromStart, test } from '@/test/browser/support/test';

// Off the minute, as "In…" leaves it, so that a time rebuilt from the pickers would differ.
const DUE_IN = HOUR_MS + 37_500;
const AS_SAVED = [{ title: 'Diary', body: 'Water the plnats', fireAt: fromStart(DUE_IN) }];

test.beforeEach(async ({ app }) => {
    await app.launch({ threads: [DIARY, COACH], messages: [note('Water the plnats', DUE_IN), note('Well done', -DAY_MS, { threadId: COACH.id })] });
    await app.openTab('Pending');
    await app.row('Water the plnats').click();
    await app.field('Message').fill('Water the plants');
});

test('fixing a typo keeps the time to the millisecond, even in the last minute', async ({ app, phone }) => {
    await expect(app.control('radio', 'Exact')).toBeChecked();
    await expect(app.field('Date')).toHaveValue('2025-10-13');
    await expect(app.field('Time')).toHaveValue('11:00');
    await app.field('Thread').selectOption('Coach');
    expect(await phone.scheduled()).toMatchObject(AS_SAVED);

    await phone.jump(Date.parse(fromStart(DUE_IN - 59_000)) - Date.parse(await phone.now()));
    await app.button('Save').click();

    await expect(app.row('Water the plants')).toContainText('Coach');
    expect(await phone.scheduled()).toMatchObject([{ title: 'Coach', body: 'Water the plants', fireAt: fromStart(DUE_IN) }]);
    await app.row('Water the plants').click();
    await expect(app.text('Will arrive Mon 13 Oct, 11:00')).toBeVisible();
});

test('a changed time must be in the future, and Delete cancels the alert', async ({ app, phone }) => {
    await app.field('Time').fill('09:00');
    await app.button('Save').click();
    await expect(app.text('Pick a time in the future.')).toBeInViewport();
    expect(await phone.scheduled()).toMatchObject(AS_SAVED);

    await app.button('Delete').click();
    await app.confirm('Delete');

    await expect(app.text('Nothing on the way.')).toBeVisible();
    expect(await phone.scheduled()).toEqual([]);
});

test('leaving with unsaved changes asks first, and leaving without any does not', async ({ app, phone }) => {
    await app.button('Back').click();
    await app.confirm('Keep editing');
    await expect(app.field('Message')).toHaveValue('Water the plants');

    await app.button('Cancel').click();
    await app.confirm('Discard');
    await app.row('Water the plnats').click();
    await expect(app.field('Message')).toHaveValue('Water the plnats');
    await app.button('Back').click();

    await app.button('New message').click();
    await expect(app.field('Message')).toBeEmpty();
    expect(await phone.scheduled()).toMatchObject(AS_SAVED);
});

test('a note that arrives under its editor keeps the typing, which can be scheduled as new', async ({ app, phone, page }) => {
    await phone.jump(2 * HOUR_MS);

    await expect(page.getByRole('alert')).toContainText('already arrived');
    await expect(app.field('Message')).toHaveValue('Water the plants');
    await expect(app.button('Save')).toHaveCount(0);
    await app.button('Tomorrow morning').click();
    await app.button('Schedule as new').click();

    await expect(app.row('Water the plants')).toContainText('Tue 14 Oct');
    await app.openTab('Inbox');
    await expect(app.row('Water the plnats')).toHaveAccessibleName(/^Diary .*\b1 unread/);
});

test.describe('when a tapped notification opens its thread over the edit', () => {
    test.beforeEach(async ({ app, phone }) => {
        await phone.load({ messages: [note('Time for a break', HOUR_MS / 2, { threadId: COACH.id })] });
        await phone.jump(HOUR_MS / 2);
        await tapNotification(phone, 'Time for a break');
        await expect(app.heading('Coach')).toBeVisible();
    });

    test('Back finds the typing still there', async ({ app }) => {
        await app.button('Back').click();

        await expect(app.field('Message')).toHaveValue('Water the plants');
    });

    test('saving another note from that thread leads back to the typing', async ({ app, phone }) => {
        await app.button('Schedule another in this thread').click();
        await app.field('Message').fill('Back to work');
        await app.button('Save').click();

        await expect(app.field('Message')).toHaveValue('Water the plants');
        expect(await phone.scheduled()).toMatchObject([...AS_SAVED, { body: 'Back to work' }]);
    });
});
