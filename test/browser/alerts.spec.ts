import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/limits';
import { flipSystemSwitch } from '@/test/browser/support/gestures';
import { DIARY, note, routine, upTo } from '@/test/browser/support/seeds';
import { expect, test } from '@/test/browser/support/test';
import { watchToasts } from '@/test/browser/support/watchers';

const LATE_BANNER = 'Delivery may be a few minutes late.';

test('with notifications denied a note still lands, and Pending and Settings link to system settings', async ({ app, phone, page }) => {
    await app.launch();
    await phone.setAllowed('notifications', false);
    await app.compose('Quietly', { minutes: 30 });
    await expect(app.text('Notifications are off')).toBeVisible();

    await app.openTab('Inbox');
    await page.clock.fastForward(30 * MINUTE_MS);
    await expect(app.row('Quietly')).toHaveAccessibleName(/\b1 unread/);
    expect(await phone.tray()).toEqual([]);

    for (const tab of ['Pending', 'Settings'] as const) {
        await phone.setAllowed('notifications', false);
        await app.openTab(tab);
        await app.button('Open system settings').click();
        await flipSystemSwitch(app, 'Allow notifications');
        await expect(app.text(/Notifications are off|Open system settings/)).toHaveCount(0);
    }
});

test('asks once for exact alarms, and a refusal leaves the banner until they are allowed', async ({ app, phone, page }) => {
    await app.launch();
    await phone.setAllowed('exactAlarms', false);
    await app.button('New message').click();
    await app.field('Message').fill('First');
    await app.button('Save').click();
    await expect(page.getByRole('dialog')).toContainText('may hold a note back');
    await app.confirm('Not now');
    await expect(app.text(LATE_BANNER)).toBeVisible();

    await app.compose('Second', { days: 1 });
    await expect(page.getByRole('dialog')).toHaveCount(0);
    expect(await phone.scheduled()).toHaveLength(2);

    await app.button('Allow exact alarms').click();
    await flipSystemSwitch(app, 'Exact alarms');
    await expect(app.text(LATE_BANNER)).toHaveCount(0);
});

test('a first routine asks for exact alarms too, and Allow leads to the switch', async ({ app, phone }) => {
    await app.launch();
    await phone.setAllowed('exactAlarms', false);
    await app.openTab('Routines');
    await app.button('Create routine').click();
    await app.field('Message').fill('Breathe');
    await app.button('Weekends').click();
    await app.button('Save').click();

    await app.button('Allow').click();
    await flipSystemSwitch(app, 'Exact alarms');

    await app.openTab('Pending');
    await expect(app.text(LATE_BANNER)).toHaveCount(0);
});

test('when scheduling fails the note is kept, the error takes the place of the toast, and the next reconcile arms it', async ({ app, phone, page }) => {
    await app.launch();
    const toasts = await watchToasts(page);
    await phone.setFailing('scheduling', true);
    await app.compose('Persevere', { hours: 1 });
    await expect(app.row('Persevere')).toBeVisible();
    await phone.jump(MINUTE_MS);
    expect(await phone.scheduled()).toEqual([]);

    await phone.setFailing('scheduling', false);
    await page.clock.fastForward(MINUTE_MS);

    await expect.poll(phone.scheduled).toMatchObject([{ body: 'Persevere' }]);
    expect(await toasts()).toEqual(["Couldn't set the alert; it will still appear in your Inbox."]);
});

test('the first note more than 60 days out offers the switch for unused apps, and no other does', async ({ app }) => {
    const offer = app.text('Android silences apps left unused');
    await app.launch();
    await app.compose('Just within', { days: 60 });
    await expect(offer).toHaveCount(0);

    await app.compose('Just beyond', { days: 61 });
    await expect(offer).toBeInViewport();
    await app.button('Open the switch').click();
    await flipSystemSwitch(app, 'Pause app activity if unused');

    await app.compose('Further still', { days: 90 });
    await expect(offer).toHaveCount(0);
});

test.describe('"Will my notes ring?"', () => {
    test.beforeEach(async ({ app }) => {
        await app.launch();
        await app.openTab('Settings');
        await app.row('Will my notes ring?').click();
        await expect(app.text('Yes. Everything is set')).toBeVisible();
    });

    test('names each thing in the way, with the one button that fixes it', async ({ app, phone }) => {
        for (const [setting, problem, verdict, fix, systemSwitch] of [
            ['notifications', 'Notifications are off', 'Not yet.', 'Open system settings', 'Allow notifications'],
            ['channel', 'The channel for notes is off', 'Not yet.', 'Turn the channel on', 'Notes channel'],
            ['exactAlarms', 'Exact alarms are off', 'Yes, but they may be late.', 'Allow exact alarms', 'Exact alarms'],
            ['battery', 'Battery limits apply', 'Yes.', 'Open battery settings', 'Unrestricted battery']
        ] as const) {
            await phone.setAllowed(setting, false);
            await expect(app.text(problem)).toBeVisible();
            await expect(app.text(verdict)).toBeVisible();

            await app.button(fix).click();
            await flipSystemSwitch(app, systemSwitch);

            await expect(app.text(problem).or(app.button(fix))).toHaveCount(0);
            await expect(app.text('Yes. Everything is set')).toBeVisible();
        }
    });

    test('counts the alerts that are armed and those that wait for a place', async ({ app, phone }) => {
        await expect(app.text('0 alerts armed')).toBeVisible();

        await phone.load({ threads: [DIARY], messages: upTo(63).map((day) => note('Hello', day * DAY_MS)), routines: [routine('Rest', [6, 7], '09:00')] });
        await expect(app.text(/alerts armed|waiting/)).toHaveText(['60 alerts armed', '5 waiting for a place']);

        await phone.jump(2 * DAY_MS + HOUR_MS);
        await expect(app.text(/alerts armed|waiting/)).toHaveText(['60 alerts armed', '3 waiting for a place']);
        expect(await phone.scheduled()).toHaveLength(60);
    });

    test('sends a test alert that leaves no note, or says why it cannot', async ({ app, phone, page }) => {
        const toasts = await watchToasts(page);
        await phone.setAllowed('channel', false);
        await expect(app.text('Not yet.')).toBeVisible();
        await app.button('Send a test alert').click();
        await phone.setAllowed('channel', true);
        await expect(app.text('Yes. Everything is set')).toBeVisible();
        await app.button('Send a test alert').click();
        await expect.poll(toasts).toEqual(['Turn notifications on first.', 'It will ring in a few seconds.']);

        await phone.jump(MINUTE_MS);
        const tray = await phone.tray();
        expect(tray).toHaveLength(1);
        await phone.tap(tray[0]!.id);
        await expect(app.text('No messages yet')).toBeVisible();
    });
});
