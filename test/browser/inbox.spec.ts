import { EVERY_DAY } from '@/constants/defaults';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/limits';
import { scrollTo, tapNotification } from '@/test/browser/support/gestures';
import { COACH, DIARY, note, routine, upTo } from '@/test/browser/support/seeds';
import { expect, test } from '@/test/browser/support/test';

const WITH_PENDING = { threads: [DIARY], messages: [note('Arrived', -HOUR_MS), note('Soon', DAY_MS), note('Much later', 400 * DAY_MS)] };

test('lists the threads that have a delivery, newest first, with the latest note, its time and the unread count', async ({ app, phone }) => {
    const rows = app.row(/Diary|Coach|Unheard/);
    await app.launch({
        threads: [DIARY, COACH, { id: 'unheard', senderName: 'Unheard' }],
        messages: [
            note('Seen before', -3 * DAY_MS, { read: true }),
            note('Older', -2 * DAY_MS),
            note('Latest', -DAY_MS),
            note('Next', HOUR_MS),
            note('Keep going', -HOUR_MS, { threadId: COACH.id, read: true }),
            note('Not yet', DAY_MS, { threadId: 'unheard' })
        ]
    });
    await expect(rows).toHaveText([/Coach.*09:00.*Keep going/, /Diary.*Sun 12 Oct, 10:00.*2.*Latest/]);
    await expect(app.row('Coach')).not.toHaveAccessibleName(/unread/);
    await expect(app.row('Diary')).toHaveAccessibleName(/\b2 unread/);

    await phone.jump(HOUR_MS);
    await expect(rows).toHaveText([/Diary.*11:00.*3.*Next/, /Coach/]);
    await expect(app.text('3 unread')).toBeVisible();

    await app.row('Diary').click();
    await expect(app.row('Seen before')).toBeVisible();
    await expect.poll(phone.tray).toEqual([]);
    await app.button('Back').click();
    await expect(app.text('All caught up')).toBeVisible();
    await expect(app.row('Diary')).not.toHaveAccessibleName(/unread/);
});

test('a thread can be marked unread from its row or from inside, and stays so', async ({ app, page }) => {
    await app.launch({ threads: [DIARY], messages: [note('One', -DAY_MS, { read: true }), note('Two', -HOUR_MS, { read: true })] });
    await app.button('Thread options').click();
    await app.control('menuitem', 'Mark as unread').click();
    await expect(app.row('Diary')).toHaveAccessibleName(/\b1 unread/);
    await app.button('Thread options').click();
    await app.control('menuitem', 'Mark as read').click();
    await expect(app.text('All caught up')).toBeVisible();

    await app.row('Diary').click();
    await app.button('More options').click();
    await app.control('menuitem', 'Mark as unread').click();
    await expect(app.row('Diary')).toHaveAccessibleName(/\b1 unread/);
    await page.reload();
    await expect(app.row('Diary')).toHaveAccessibleName(/\b1 unread/);
});

test('a swipe asks, naming how many notes are pending and the last date, then deletes them all', async ({ app, phone, page }) => {
    await app.launch(WITH_PENDING);
    await app.swipe(app.row('Diary'));
    await expect(page.getByRole('dialog')).toContainText(/2 pending notes.*17 Nov 2026/);
    await expect(page.getByRole('dialog')).not.toContainText(/Soon|Much later/);
    await app.confirm('Cancel');
    await expect(app.row('Diary')).toHaveAccessibleName(/\b1 unread/);
    expect(await phone.scheduled()).toHaveLength(2);

    await app.swipe(app.row('Diary'));
    await app.confirm('Delete');

    await expect(app.text('No messages yet')).toBeVisible();
    expect(await phone.scheduled()).toEqual([]);
    await app.openTab('Pending');
    await expect(app.text('Nothing on the way.')).toBeVisible();
});

test('"Delete received only" keeps the pending notes, which bring the thread back', async ({ app, phone }) => {
    await app.launch(WITH_PENDING);
    await app.button('Thread options').click();
    await app.control('menuitem', 'Delete thread').click();
    await app.confirm('Delete received only');
    await expect(app.text('No messages yet')).toBeVisible();
    expect(await phone.scheduled()).toMatchObject([{ body: 'Soon' }, { body: 'Much later' }]);

    await phone.jump(DAY_MS);
    await app.row('Diary').click();
    await expect(app.heading('Diary')).toBeVisible();
    await expect(app.row(/Arrived|Soon/)).toHaveText([/Soon/]);
});

test("deleting a routine's thread gives it a fresh one with the same name from its next delivery", async ({ app, phone, page }) => {
    await app.launch({ threads: [DIARY], messages: [note('Old news', -DAY_MS)], routines: [routine('Breathe', EVERY_DAY, '12:00')] });
    await app.swipe(app.row('Diary'));
    await expect(page.getByRole('dialog')).not.toContainText(/pending|received only/);
    await app.confirm('Delete');
    await expect(app.text('No messages yet')).toBeVisible();

    await phone.jump(2 * HOUR_MS);
    await expect(app.row('Breathe')).toHaveAccessibleName(/^Diary .*\b1 unread/);
    await tapNotification(phone, 'Breathe');
    await expect(app.heading('Diary')).toBeVisible();
    await expect(app.row(/Old news|Breathe/)).toHaveText([/Breathe/]);
});

test('a long Inbox draws only what is near, and scrolls to its oldest thread', async ({ app }) => {
    const threads = upTo(70).map((number) => ({ id: `thread ${number}`, senderName: `Sender ${number}.` }));
    await app.launch({ threads, messages: threads.map(({ id }, index) => note('Hello', -(index + 1) * MINUTE_MS, { threadId: id })) });
    await expect(app.row('Sender 1.')).toBeInViewport();
    await expect(app.row('Sender 70.')).toHaveCount(0);

    await scrollTo(app.row('Sender 70.'), 'down');
    await app.row('Sender 70.').click();
    await expect(app.heading('Today')).toBeVisible();
    await app.button('Back').click();

    await expect(app.text('69 unread')).toBeVisible();
    await expect(app.row('Sender 70.')).toBeInViewport();
});
