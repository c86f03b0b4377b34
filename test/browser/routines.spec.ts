import { EVERY_DAY } from '@/constants/defaults';
import { DAY_MS, HOUR_MS } from '@/constants/limits';
import { COACH, DIARY, routine } from '@/test/browser/support/seeds';
import { expect, test } from '@/test/browser/support/test';

test('needs a text and a weekday, picks days in one tap, and shows the routine in its row', async ({ app, phone, page }) => {
    const chosenDays = page.getByRole('checkbox', { checked: true });
    await app.launch();
    await app.openTab('Routines');
    await app.button('Create routine').click();
    await expect(app.field('Sender name')).toHaveValue('Your Past');
    await expect(app.control('switch', 'Active')).toBeChecked();
    await app.button('Save').click();
    await expect(page.getByRole('alert')).toHaveText(['Write a message first.', 'Pick at least one day.']);

    await app.button('Every day').click();
    await expect(chosenDays).toHaveCount(7);
    await app.button('Weekdays').click();
    await expect(chosenDays).toHaveText(['Mon', 'Tue', 'Wed', 'Thu', 'Fri']);
    await app.button('Weekends').click();
    await expect(chosenDays).toHaveText(['Sat', 'Sun']);
    await app.control('checkbox', 'Wednesday').click();
    await app.field('Message').fill(`Go outside. ${'And breathe. '.repeat(40)}The end.`);
    await app.field('Time').fill('07:45');
    await app.field('Sender name').fill('Coach');
    await app.button('Save').click();

    await expect(app.row('Go outside.')).toHaveText(/07:45.*Coach.*Go outside\..*WedSatSun.*Wed 15 Oct, 07:45/);
    await expect(app.row('Go outside.')).not.toContainText('The end.');
    expect(await phone.scheduled()).toMatchObject([3, 6, 7].map((weekday) => ({ title: 'Coach', repeat: { weekday, hour: 7, minute: 45 } })));
});

test('"Pause all" stops every routine, and "Resume" restarts only those, with no backfill', async ({ app, phone }) => {
    await app.launch({ threads: [DIARY, COACH], routines: [routine('Breathe', EVERY_DAY, '12:00'), routine('Run', [2], '07:00', { threadId: COACH.id, active: false })] });
    await app.openTab('Routines');
    await app.button('Pause all').click();
    await expect(app.row('Paused')).toHaveCount(2);
    await expect.poll(phone.scheduled).toEqual([]);

    await phone.jump(7 * DAY_MS);
    await app.button('Resume').click();

    await expect(app.row('Breathe')).toContainText('Mon 20 Oct, 12:00');
    await expect(app.row('Paused')).toHaveText([/Run/]);
    await expect.poll(phone.scheduled).toMatchObject(EVERY_DAY.map(() => ({ body: 'Breathe' })));
    await app.openTab('Inbox');
    await expect(app.text('No messages yet')).toBeVisible();
});

test.describe('a weekly routine', () => {
    test.beforeEach(async ({ app }) => {
        await app.launch({ threads: [DIARY], routines: [routine('Breathe', [1], '12:00')] });
        await app.openTab('Routines');
    });

    test('shows "Paused" while switched off, and owes nothing for that time', async ({ app, phone }) => {
        await app.control('switch', /^Active/).click();
        await expect(app.row('Breathe')).toContainText('Paused');
        await expect.poll(phone.scheduled).toEqual([]);

        await phone.jump(DAY_MS);
        await app.row('Breathe').click();
        await expect(app.control('switch', 'Active')).not.toBeChecked();
        await app.control('switch', 'Active').click();
        await app.button('Save').click();

        await expect(app.row('Breathe')).toContainText('Mon 20 Oct, 12:00');
        expect(await phone.scheduled()).toMatchObject([{ fireAt: '2025-10-20T11:00:00.000Z' }]);
        await app.openTab('Inbox');
        await expect(app.text('No messages yet')).toBeVisible();
    });

    test('when edited, asks before losing changes, re-arms its alerts and renames its thread', async ({ app, phone }) => {
        await phone.jump(3 * HOUR_MS);
        await phone.clearTray();
        await app.row('Breathe').click();
        await app.field('Message').fill('Stand up');
        await app.field('Time').fill('08:00');
        await app.field('Sender name').fill('Monday Me');
        await app.button('Back').click();
        await app.confirm('Keep editing');
        await app.button('Save').click();

        await expect(app.row('Stand up')).toContainText('Mon 20 Oct, 08:00');
        expect(await phone.scheduled()).toMatchObject([{ title: 'Monday Me', body: 'Stand up', fireAt: '2025-10-20T07:00:00.000Z' }]);
        await app.openTab('Inbox');
        await expect(app.row('Breathe')).toHaveAccessibleName(/^Monday Me .*\b1 unread/);
    });

    test('when deleted, stops ringing and leaves what it delivered', async ({ app, phone }) => {
        await phone.jump(8 * DAY_MS);
        await phone.clearTray();
        await app.row('Breathe').click();
        await app.button('Delete').click();
        await app.confirm('Delete');

        await expect(app.text('No routines yet')).toBeVisible();
        expect(await phone.scheduled()).toEqual([]);
        await app.openTab('Inbox');
        await expect(app.row('Breathe')).toHaveAccessibleName(/\b2 unread/);
    });

    test('shares its thread with "Add another time", but not with a new routine of the same name', async ({ app, phone }) => {
        await app.row('Breathe').click();
        await app.row('Add another time').click();
        await expect(app.heading('Another time')).toBeVisible();
        await app.field('Time').fill('18:00');
        await app.button('Save').click();
        await expect(app.row('Breathe')).toHaveText([/^12:00Diary/, /^18:00Diary/]);

        await app.button('Create routine').click();
        await app.field('Message').fill('Stretch');
        await app.button('Weekdays').click();
        await app.field('Sender name').fill('Diary');
        await app.button('Save').click();
        await app.openTab('Inbox');
        await phone.jump(DAY_MS);

        await expect(app.row('Breathe')).toHaveAccessibleName(/^Diary .*\b2 unread/);
        await expect(app.row('Stretch')).toHaveAccessibleName(/^Diary .*\b1 unread/);
    });

    test('lands in the open app at its time, though notifications are denied', async ({ app, phone, page }) => {
        await phone.setAllowed('notifications', false);
        await app.openTab('Inbox');

        // Not a jump, which would itself tell the app to look.
        await page.clock.fastForward(2 * HOUR_MS);

        await expect(app.row('Breathe')).toHaveAccessibleName(/12:00 1 unread/);
        expect(await phone.tray()).toEqual([]);
    });

    test('backfills its newest 60 occurrences after a long absence', async ({ app, phone }) => {
        await phone.closeApp();
        await phone.jump(70 * 7 * DAY_MS);
        await phone.openApp();

        await expect(app.row('Breathe')).toHaveAccessibleName(/Mon 8 Feb, 12:00 60 unread/);
    });
});
