import { DAY_MS, HOUR_MS } from '@/constants/limits';
import { scrollTo } from '@/test/browser/support/gestures';
import { DIARY, note, upTo } from '@/test/browser/support/seeds';
import { expect, test } from '@/test/browser/support/test';

test('finds delivered notes and senders as you type, ignoring case and accents, with % and _ as plain text', async ({ app, page }) => {
    const results = app.row(/Diary|Naïve/);
    const bodies = ['Meet at the Café', 'Привет из прошлого', 'Καλημέρα κόσμε', 'Give 100% today', 'Give 1000 thanks', 'Rename my_file', 'Rename my file'];
    await app.launch({
        threads: [DIARY, { id: 'named', senderName: 'Naïve Me' }],
        messages: [...bodies.map((body) => note(body, -DAY_MS)), note('Another cafe', DAY_MS), note('Be kind', -HOUR_MS, { threadId: 'named' })]
    });
    await app.button('Search').click();
    await expect(app.control('textbox', 'Search')).toBeFocused();
    await page.keyboard.type('cafe');
    await expect(results).toHaveText([/Meet at the Café/]);

    for (const [typed, found] of Object.entries({ привет: /Привет/, ΚΑΛΗΜΕΡΑ: /Καλημέρα/, '100%': /100% today/, my_file: /my_file/, ' naive ': /Naïve Me/ })) {
        await app.control('textbox', 'Search').fill(typed);
        await expect(results).toHaveText([found]);
    }
    await results.click();
    await expect(app.heading('Naïve Me')).toBeVisible();
    await app.button('Back').click();
    await expect(results).toHaveText([/Naïve/]);

    await app.control('textbox', 'Search').fill('another');
    await expect(app.text('Nothing found')).toBeVisible();
});

test.describe('in years of notes', () => {
    test.beforeEach(async ({ app }) => {
        await app.launch({ threads: [DIARY], messages: upTo(1000).map((number) => note(`Entry ${number}.`, (number - 1001) * DAY_MS)) });
        await app.button('Search').click();
    });

    test('a result opens its thread at that very bubble, from where it scrolls both ways', async ({ app }) => {
        await app.control('textbox', 'Search').fill('entry 45.');
        await app.row('Entry 45.').click();

        await expect(app.heading('Diary')).toBeVisible();
        await expect(app.row('Entry 45.')).toBeInViewport({ ratio: 1 });
        await expect(app.row('Entry 1000.')).toHaveCount(0);

        await scrollTo(app.row('Entry 1.'), 'up');
        await scrollTo(app.row('Entry 110.'), 'down');

        await app.button('Schedule another in this thread').click();
        await app.button('Cancel').click();
        await expect(app.row('Entry 110.')).toBeInViewport();
    });

    test('results come newest first, a page at a time, and a new search starts at the top', async ({ app }) => {
        await app.control('textbox', 'Search').fill('entry');

        await expect(app.row('Entry').first()).toContainText('Entry 1000.');
        await expect(app.row('Entry 935.')).toHaveCount(0);
        await scrollTo(app.row('Entry 935.'), 'down');

        await app.control('textbox', 'Search').fill('entry 7');
        await expect(app.row('Entry 799.')).toBeInViewport();
    });
});
