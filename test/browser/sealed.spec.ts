import { DAY_MS, HOUR_MS } from '@/constants/limits';
import { DIARY, note } from '@/test/browser/support/seeds';
import { expect, fromStart, test } from '@/test/browser/support/test';

test('a sealed letter has no Reveal, can be moved, and arrives whole, saying when it was written', async ({ app, phone }) => {
    const body = 'Did you ever learn to sail?';
    await app.launch();
    await app.button('New message').click();
    await app.field('Message').fill(body);
    await app.control('switch', 'Seal this letter').click();
    await expect(app.text(/promise to yourself/i)).toBeVisible();
    await expect(app.text(/encrypt/i)).toHaveCount(0);
    await app.button('Save').click();

    await app.row('Sealed letter').click();
    await expect(app.text('Sealed until it arrives')).toBeVisible();
    await expect(app.button('Reveal').or(app.field('Message')).or(app.control('switch', 'Seal this letter'))).toHaveCount(0);
    await app.setTiming({ date: '2028-10-13', time: '12:00' });
    await app.button('Save').click();
    await expect(app.row('Sealed letter')).toContainText('Fri 13 Oct 2028');

    await phone.jump(1097 * DAY_MS);
    const tray = await phone.tray();
    expect(tray).toMatchObject([{ body, fireAt: '2028-10-13T11:00:00.000Z' }]);
    await phone.tap(tray[0]!.id);
    await expect(app.text('Written 3 years ago')).toBeVisible();
    await expect(app.row(body)).toBeVisible();
});

test('a pending note can be sealed later, and deleted unread', async ({ app, phone }) => {
    await app.launch({ threads: [DIARY], messages: [note('Second thoughts', DAY_MS)] });
    await app.openTab('Pending');
    await app.row('Second thoughts').click();
    await app.control('switch', 'Seal this letter').click();
    await app.button('Save').click();

    await app.row('Sealed letter').click();
    await app.button('Delete').click();
    await app.confirm('Delete');

    await expect(app.text('Nothing on the way.')).toBeVisible();
    expect(await phone.scheduled()).toEqual([]);
});

test('only a note written a day or more before it arrived says when it was written', async ({ app }) => {
    await app.launch({
        threads: [DIARY],
        messages: [note('A day ahead', -2 * HOUR_MS, { createdAt: fromStart(-26 * HOUR_MS) }), note('Not quite', -HOUR_MS, { createdAt: fromStart(-25 * HOUR_MS + 1) })]
    });
    await app.row('Diary').click();

    await expect(app.row(/A day ahead|Not quite/)).toHaveCount(2);
    await expect(app.text(/^Written/)).toHaveText(['Written 1 day ago']);
});
