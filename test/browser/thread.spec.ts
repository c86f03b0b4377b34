import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/limits';
import { holdAndChoose, scrollTo, setAppState } from '@/test/browser/support/gestures';
import type { Phone } from '@/test/browser/support/phone';
import { COACH, DIARY, note, upTo } from '@/test/browser/support/seeds';
import { expect, test } from '@/test/browser/support/test';
import { watchToasts } from '@/test/browser/support/watchers';

test('shows delivered notes oldest first, each with its time, under separators that follow the date', async ({ app, phone, page }) => {
    // The list reuses its rows, so their order in the page says nothing.
    const topToBottom = () =>
        page
            .getByRole('heading', { level: 2 })
            .or(app.row(/\d\d:\d\d/))
            .evaluateAll((parts) => parts.sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y).map((part) => part.textContent));
    await app.launch({
        threads: [DIARY],
        messages: [note('Tea ', -HOUR_MS), note('Old ', -365 * DAY_MS), note('Unsent ', 9 * DAY_MS), note('Run ', -2 * HOUR_MS), note('Bed ', -11 * HOUR_MS)]
    });
    await app.row('Diary').click();
    await expect(app.heading('Diary')).toBeVisible();
    await expect.poll(topToBottom).toEqual(['Sun 13 Oct 2024', 'Old 10:00', 'Yesterday', 'Bed 23:00', 'Today', 'Run 08:00', 'Tea 09:00']);

    await phone.jump(DAY_MS);
    await expect.poll(topToBottom).toEqual(['Sun 13 Oct 2024', 'Old 10:00', 'Sun 12 Oct', 'Bed 23:00', 'Yesterday', 'Run 08:00', 'Tea 09:00']);
});

test('a long press copies the whole text of a bubble', async ({ app, page, context }) => {
    const body = 'Gate code 4711 🔑\n\n  <b>then</b> left';
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await app.launch({ threads: [DIARY], messages: [note(body, -DAY_MS), note('Newer', -HOUR_MS)] });
    const toasts = await watchToasts(page);
    await app.row('Diary').click();

    await holdAndChoose(app.row('Gate code'), 'Copy text');

    await expect.poll(toasts).toEqual(['Copied']);
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(body);
});

test('deleting the newest bubble moves the thread down the Inbox, and deleting the last removes it', async ({ app }) => {
    const deleteBubble = async (body: string) => {
        await app.row('Diary').click();
        await expect(app.heading('Diary')).toBeVisible();
        await holdAndChoose(app.row(body), 'Delete');
        await app.confirm('Delete');
        await expect(app.row(body)).toHaveCount(0);
    };
    await app.launch({ threads: [DIARY, COACH], messages: [note('Oldest', -3 * HOUR_MS), note('Between', -2 * HOUR_MS, { threadId: COACH.id }), note('Newest', -HOUR_MS)] });

    await deleteBubble('Newest');
    await app.button('Back').click();
    await expect(app.row(/Diary|Coach/)).toHaveText([/Coach/, /Diary.*07:00.*Oldest/]);

    await deleteBubble('Oldest');
    await expect(app.heading('Inbox')).toBeVisible();
    await expect(app.row(/Diary|Coach/)).toHaveText([/Coach/]);
});

test('renaming refuses 41 characters, trims the name, and takes a blank one for "Your Past"', async ({ app, phone, page }) => {
    const typeName = async (name: string) => {
        await app.button('More options').click();
        await app.control('menuitem', 'Rename sender').click();
        await expect(app.field('Sender name')).toBeFocused();
        await app.field('Sender name').fill(name);
    };
    await app.launch({ threads: [DIARY], messages: [note('Arrived', -HOUR_MS), note('To come', DAY_MS)] });
    await app.row('Diary').click();

    await typeName('n'.repeat(41));
    await app.button('Save').click();
    await expect(page.getByRole('alert')).toHaveText('Keep it to 40 characters or fewer.');
    await app.confirm('Cancel');
    await expect(app.heading('Diary')).toBeVisible();

    for (const [typed, title] of [
        ['  Night Owl ', 'Night Owl'],
        ['   ', 'Your Past']
    ] as const) {
        await typeName(typed);
        await app.confirm('Save');
        await expect(app.heading(title)).toBeVisible();
        expect(await phone.scheduled()).toMatchObject([{ title }]);
    }
});

test.describe('a note that lands in the open thread', () => {
    // A jump ends in a reconcile, which queues behind whatever the screen has set off.
    const finishWrites = (phone: Phone) => phone.jump(0);

    test.beforeEach(async ({ app, phone }) => {
        await app.launch({
            threads: [DIARY, COACH],
            messages: [note('Earlier', -HOUR_MS, { read: true }), note('Just in', HOUR_MS), note('Elsewhere', DAY_MS, { threadId: COACH.id })],
            settings: { lastThreadId: COACH.id }
        });
        await app.row('Diary').click();
        await expect(app.heading('Today')).toBeVisible();
        await finishWrites(phone);
    });

    test('is read while the user is looking', async ({ app, phone }) => {
        await phone.jump(HOUR_MS);

        await expect(app.row('Just in')).toBeInViewport();
        await expect.poll(phone.tray).toEqual([]);
        await app.button('Back').click();
        await expect(app.text('All caught up')).toBeVisible();
    });

    test('stays unread under "Schedule another in this thread", which preselects that thread', async ({ app, phone }) => {
        await app.button('Schedule another in this thread').click();
        await app.field('Message').fill('A reply');
        await phone.jump(HOUR_MS);
        await app.button('Next week').click();
        await app.button('Save').click();

        await expect(app.row('A reply')).toContainText('Diary');
        await app.openTab('Inbox');
        await expect(app.row('Just in')).toHaveAccessibleName(/\b1 unread/);
        expect(await phone.tray()).toMatchObject([{ body: 'Just in' }]);
    });

    test('stays unread while the app is in the background', async ({ app, phone, page }) => {
        await setAppState(page, 'background');
        await phone.jump(HOUR_MS);
        await expect(app.row('Just in')).toBeVisible();
        await finishWrites(phone);

        await page.reload();
        await expect(app.row('Just in')).toHaveAccessibleName(/\b1 unread/);
        expect(await phone.tray()).toMatchObject([{ body: 'Just in' }]);
    });

    test('is read once the app comes back to the front', async ({ app, phone, page }) => {
        await setAppState(page, 'background');
        await phone.jump(HOUR_MS);
        await setAppState(page, 'active');

        await expect.poll(phone.tray).toEqual([]);
        await app.button('Back').click();
        await expect(app.row('Just in')).not.toHaveAccessibleName(/unread/);
    });
});

test('a long thread opens at its newest note, pages back to its first, and holds still when another lands', async ({ app, phone }) => {
    const messages = upTo(130).map((number) => note(`Entry ${number}.`, (number - 131) * MINUTE_MS));
    await app.launch({ threads: [DIARY], messages: [...messages, note('Seen landing', HOUR_MS), note('Just in', 2 * HOUR_MS)] });
    await app.row('Diary').click();
    await expect(app.row('Entry 129.')).toBeInViewport();
    await expect(app.row('Entry 130.')).toBeInViewport({ ratio: 1 });
    await expect(app.row('Entry 1.')).toHaveCount(0);
    await phone.jump(HOUR_MS);
    await expect(app.row('Seen landing')).toBeInViewport({ ratio: 1 });

    await scrollTo(app.row('Entry 1.'), 'up');
    await phone.jump(HOUR_MS);
    await expect.poll(phone.tray).toEqual([]);
    await expect(app.row('Entry 1.')).toBeInViewport();

    await app.button('Back').click();
    await expect(app.text('All caught up')).toBeVisible();
});
