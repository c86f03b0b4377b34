import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/limits';
import { COACH, DIARY, note } from '@/test/browser/support/seeds';
import { expect, fromStart, test } from '@/test/browser/support/test';
import { watchToasts } from '@/test/browser/support/watchers';

test('previews the moment, and a double tap on Save stores one note as typed', async ({ app, phone, page }) => {
    const body = '  I <3 you &amp; a<b\n\n  second paragraph ';
    await app.launch();
    const toasts = await watchToasts(page);
    await app.button('New message').click();
    await expect(app.field('Thread').locator(':checked')).toHaveText('New thread');
    await expect(app.field('Sender name')).toHaveValue('Your Past');

    await app.field('Message').fill(body);
    await app.setTiming({ date: '2031-03-04', time: '07:30' });
    await expect(app.text('Will arrive Tue 4 Mar 2031, 07:30')).toBeVisible();
    await app.setTiming({ date: '2025-10-14', time: '09:00' });
    await expect(app.text('Will arrive Tue 14 Oct, 09:00')).toBeVisible();
    await app.button('Save').evaluate((save: HTMLElement) => [save.click(), save.click()]);

    await expect(app.heading('Pending')).toBeVisible();
    await expect.poll(toasts).toEqual(['Arrives Tue 14 Oct, 09:00']);
    expect(await phone.scheduled()).toMatchObject([{ title: 'Your Past', body, fireAt: '2025-10-14T08:00:00.000Z' }]);
    await app.row('I <3 you &amp; a<b').click();
    await expect(app.field('Message')).toHaveValue(body);
});

test('refuses a blank or overlong body, counting an emoji as one and never cutting the text', async ({ app, phone }) => {
    const family = '👨‍👩‍👧';
    await app.launch();
    await app.button('New message').click();

    for (const [body, counter, error] of [
        ['', '0 / 2,000', 'Write a message first.'],
        ['x'.repeat(2001), '2,001 / 2,000', 'Keep it to 2,000 characters or fewer.'],
        [' \u200b\n', '3 / 2,000', 'Write a message first.'],
        ['word '.repeat(6401), 'Far over 2,000', 'Keep it to 2,000 characters or fewer.']
    ] as const) {
        await app.field('Message').fill(body);
        await app.button('Save').click();
        await expect(app.text(error)).toBeInViewport();
        await expect(app.text(counter)).toBeVisible();
        await expect(app.field('Message')).toHaveValue(body);
    }
    expect(await phone.scheduled()).toEqual([]);

    await app.field('Message').fill('x'.repeat(1990) + family.repeat(10));
    await expect(app.text('2,000 / 2,000')).toBeVisible();
    await app.button('Save').click();
    await expect(app.text('1 on the way')).toBeVisible();
});

test('"In…" refuses anything but whole numbers in range, and leaves them as typed', async ({ app, phone }) => {
    await app.launch();
    await app.button('New message').click();
    await app.field('Message').fill('Stretch');
    await app.control('radio', 'In…').click();

    for (const [label, typed, error] of [
        ['Days', '3651', 'days from 0 to 3650'],
        ['Hours', '24', 'hours from 0 to 23'],
        ['Minutes', '60', 'minutes from 0 to 59'],
        ['Hours', '1.5', 'hours from 0 to 23'],
        ['Days', '1e3', 'days from 0 to 3650'],
        ['Minutes', '-5', 'minutes from 0 to 59'],
        ['Minutes', '0', 'at least 1 minute']
    ] as const) {
        await app.field(label).fill(typed);
        await app.button('Save').click();
        await expect(app.text(error)).toBeInViewport();
        await expect(app.field(label)).toHaveValue(typed);
        await app.field(label).clear();
    }
    expect(await phone.scheduled()).toEqual([]);

    await app.field('Minutes').fill('1');
    await app.button('Save').click();
    await expect(app.heading('Pending')).toBeVisible();
});

test('"In…" counts elapsed time from Save, across a clock change', async ({ app, phone }) => {
    await app.launch();
    await app.button('New message').click();
    await app.field('Message').fill('A fortnight on');
    await app.setTiming({ days: 14 });
    await expect(app.text(/Will arrive Mon 27 Oct, 09:0\d/)).toBeVisible();
    await phone.jump(2 * HOUR_MS);
    await expect(app.text(/Will arrive Mon 27 Oct, 11:0\d/)).toBeVisible();

    const beforeSave = Date.parse(await phone.now());
    await app.button('Save').click();
    await expect(app.heading('Pending')).toBeVisible();

    const countedFrom = Date.parse((await phone.scheduled())[0]!.fireAt) - 14 * DAY_MS;
    expect(countedFrom).toBeGreaterThanOrEqual(beforeSave);
    expect(countedFrom).toBeLessThanOrEqual(Date.parse(await phone.now()));
});

test('the passing time leaves a picker alone, and an exact time under a minute away is refused', async ({ app, phone, page }) => {
    await app.launch();
    await app.button('New message').click();
    await app.field('Message').fill('Slow typist');
    await app.field('Time').fill('10:30');

    await phone.jump(Date.parse(fromStart(29 * MINUTE_MS + 1000)) - Date.parse(await phone.now()));
    await expect(app.text('10:30 is too early')).toBeVisible();
    await expect(app.field('Time')).toBeFocused();
    await expect(app.field('Time')).toHaveValue('10:30');
    await app.button('Save').click();
    await expect(page.getByRole('alert')).toHaveText('Pick a time in the future.');
    expect(await phone.scheduled()).toEqual([]);

    await app.field('Date').clear();
    await app.button('Save').click();
    await expect(page.getByRole('alert')).toHaveText('Pick a date.');
    await app.field('Date').fill('2025-10-14');
    await expect(page.getByRole('alert')).toHaveCount(0);
});

test('an exact time that the clocks skip moves forward, and one that they repeat comes the first time', async ({ app, phone }) => {
    await app.launch();
    await app.compose('Repeated', { date: '2025-10-26', time: '01:30' });
    await app.compose('Skipped', { date: '2026-03-29', time: '01:30' });

    await expect(app.row('Skipped')).toContainText('02:30');
    expect(await phone.scheduled()).toMatchObject([{ fireAt: '2025-10-26T00:30:00.000Z' }, { fireAt: '2026-03-29T01:30:00.000Z' }]);
});

test('a sender name is trimmed, then defaulted, then measured, and only a valid Save makes its thread', async ({ app, phone }) => {
    const longest = 'n'.repeat(40);
    await app.launch();
    await app.button('New message').click();
    await app.field('Message').fill('First');
    await app.field('Sender name').fill(`${longest}n`);
    await app.button('Save').click();
    await expect(app.text('Keep it to 40 characters or fewer.')).toBeInViewport();
    await app.field('Sender name').fill(`  ${longest}  `);
    await app.button('Save').click();

    await app.button('New message').click();
    await expect(app.field('Thread').getByRole('option')).toHaveText(['New thread', longest]);
    await app.field('Message').fill('Second');
    await app.field('Thread').selectOption('New thread');
    await app.field('Sender name').fill('   ');
    await app.button('Next week').click();
    await app.button('Save').click();

    await expect(app.row('Second')).toContainText('Your Past');
    expect(await phone.scheduled()).toMatchObject([{ title: longest }, { title: 'Your Past' }]);
});

test('offers the thread last written to, until nothing uses that thread', async ({ app }) => {
    const chosen = app.field('Thread').locator(':checked');
    await app.launch({ threads: [DIARY, COACH], messages: [note('Arrived', -HOUR_MS), note('Warm up', DAY_MS, { threadId: COACH.id })] });
    await app.button('New message').click();
    await expect(chosen).toHaveText('New thread');
    await app.field('Thread').selectOption('Coach');
    await expect(app.field('Sender name')).toHaveCount(0);
    await app.field('Message').fill('Cool down');
    await app.button('Save').click();
    await expect(app.row('Cool down')).toContainText('Coach');

    await app.button('New message').click();
    await expect(chosen).toHaveText('Coach');
    await app.button('Back').click();
    for (const body of ['Cool down', 'Warm up']) {
        await app.swipe(app.row(body));
        await app.confirm('Delete');
        await expect(app.row(body)).toHaveCount(0);
    }

    await app.button('New message').click();
    await expect(chosen).toHaveText('New thread');
    await expect(app.field('Thread').getByRole('option')).toHaveText(['New thread', 'Diary']);
});

test('threads that share a name are told apart by a delivered note or a date, never by pending text', async ({ app }) => {
    await app.launch({
        threads: [{ id: 'read' }, { id: 'waiting', createdAt: fromStart(-3 * DAY_MS) }],
        messages: [note('Buy stamps', -HOUR_MS, { threadId: 'read' }), note('A surprise', DAY_MS, { threadId: 'waiting' })]
    });
    await app.button('New message').click();

    const options = app.field('Thread').getByRole('option');
    await expect(options).toHaveCount(3);
    expect((await options.allTextContents()).sort()).toEqual(['New thread', 'Your Past · Buy stamps', 'Your Past · Fri 10 Oct, 10:00']);
});
