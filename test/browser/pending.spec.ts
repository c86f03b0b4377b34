import { EVERY_DAY } from '@/constants/defaults';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/limits';
import { scrollTo, swipeByFinger } from '@/test/browser/support/gestures';
import { COACH, DIARY, note, routine, upTo } from '@/test/browser/support/seeds';
import { expect, test } from '@/test/browser/support/test';

test('lists one-off notes soonest first, with a countdown that runs until each leaves', async ({ app, phone }) => {
    const rows = app.row(/Diary|Coach/);
    await app.launch({
        threads: [DIARY, COACH],
        messages: [note('Far', 400.5 * DAY_MS), note('Near', 45 * MINUTE_MS), note('Midway', 3 * DAY_MS + 4.5 * HOUR_MS, { threadId: COACH.id }), note('Arrived', -HOUR_MS)],
        routines: [routine('Breathe', EVERY_DAY, '20:00')]
    });
    await app.openTab('Pending');
    await expect(rows).toHaveText([/10:45.*Mon 13 Oct.*Diary.*in 4\d m.*Near/, /14:30.*Thu 16 Oct.*Coach.*in 3 d 4 h.*Midway/, /Tue 17 Nov 2026.*in 400 d.*Far/]);
    await expect(app.row('Midway')).toHaveAccessibleName(/in 3 days 4 hours/);

    await phone.jump(HOUR_MS);

    await expect(rows).toHaveText([/in 3 d 3 h.*Midway/, /Far/]);
    await expect(app.text('2 on the way')).toBeVisible();
});

test('a swipe by mouse or finger asks first and opens nothing, and deletes only its own row', async ({ app, phone }) => {
    await app.launch({ threads: [DIARY], messages: [note('Keep', HOUR_MS), note('Drop', DAY_MS)] });
    await app.openTab('Pending');
    await app.swipe(app.row('Keep'));
    await app.confirm('Cancel');
    await expect(app.heading('Pending')).toBeVisible();
    await expect(app.row('Keep')).toBeInViewport({ ratio: 1 });

    await swipeByFinger(app.row('Drop'));
    await app.confirm('Delete');

    await expect(app.row('Diary')).toHaveText([/Keep/]);
    expect(await phone.scheduled()).toMatchObject([{ body: 'Keep' }]);
    await app.row('Keep').click();
    await expect(app.heading('Edit message')).toBeVisible();
});

test('a long list pages to its last note, and keeps its place after a delete and a visit to another tab', async ({ app }) => {
    await app.launch({ threads: [DIARY], messages: upTo(70).map((number) => note(`Plan ${number}.`, number * HOUR_MS)) });
    await app.openTab('Pending');
    await expect(app.row('Plan 1.')).toBeInViewport();
    await expect(app.row('Plan 70.')).toHaveCount(0);

    await scrollTo(app.row('Plan 70.'), 'down');
    await app.swipe(app.row('Plan 68.'));
    await app.confirm('Delete');

    await expect(app.text('69 on the way')).toBeVisible();
    await expect(app.row('Plan 68.')).toHaveCount(0);
    await expect(app.row('Plan 69.')).toBeInViewport();
    await app.openTab('Routines');
    await expect(app.text('No routines yet')).toBeVisible();
    await app.openTab('Pending');
    await expect(app.row('Plan 69.')).toBeInViewport();
});
