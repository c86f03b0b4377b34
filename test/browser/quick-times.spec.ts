import { HOUR_MS } from '@/constants/limits';
import { expect, test } from '@/test/browser/support/test';

const ANY_MOMENT = /^\w{3} \d+ \w{3}.*, \d\d:\d\d$/;

for (const { goal, body, chip, fireAt } of [
    { goal: 'tomorrow 09:00', body: 'Buy stamps', chip: 'Tomorrow morning', fireAt: '2025-10-14T08:00:00.000Z' },
    { goal: 'a time typed in the text', body: 'Call the dentist friday 3pm', chip: 'Fri 17 Oct, 15:00', fireAt: '2025-10-17T14:00:00.000Z' }
]) {
    test(`three taps lead from the Inbox to a note for ${goal}`, async ({ app, phone, page }) => {
        await app.launch();
        const effort = await page.evaluateHandle(() => {
            const effort = { taps: 0, scrolls: 0 };
            addEventListener('pointerdown', () => effort.taps++, true);
            addEventListener('scroll', () => effort.scrolls++, true);
            return effort;
        });

        await app.button('New message').tap();
        await expect(app.field('Message')).toBeFocused();
        await page.keyboard.type(body);
        await expect(app.button(chip)).toBeInViewport({ ratio: 0.5 });
        await app.button(chip).tap();
        await app.button('Save').tap();

        await expect(app.row(body)).toBeVisible();
        expect(await phone.scheduled()).toMatchObject([{ body, fireAt }]);
        expect(await effort.jsonValue()).toEqual({ taps: 3, scrolls: 0 });
    });
}

test('each chip fills the timing fields, and one that is past is left out', async ({ app, phone }) => {
    await app.launch();
    await app.button('New message').click();
    await app.setTiming({ days: 5, hours: 5, minutes: 5 });

    for (const [chip, fields] of Object.entries({
        'In 10 min': { Days: /^0?$/, Hours: /^0?$/, Minutes: '10' },
        'In 1 hour': { Days: /^0?$/, Hours: '1', Minutes: /^0?$/ },
        'This evening': { Date: '2025-10-13', Time: '18:00' },
        'Tomorrow morning': { Date: '2025-10-14', Time: '09:00' },
        'Next week': { Date: '2025-10-20', Time: '09:00' },
        'In 1 year': { Date: '2026-10-13', Time: /^10:0\d$/ }
    })) {
        await app.button(chip).click();
        await expect(app.button(chip)).toHaveAttribute('aria-pressed', 'true');
        for (const [label, value] of Object.entries(fields)) await expect(app.field(label)).toHaveValue(value);
    }

    await phone.jump(8 * HOUR_MS);
    await expect(app.button('This evening')).toHaveCount(0);
    await expect(app.button('Tomorrow morning')).toBeVisible();
});

test('a time in the text is only offered: it follows the typing, changes nothing and is never past', async ({ app }) => {
    await app.launch();
    await app.button('New message').click();
    await app.button('Next week').click();

    for (const [body, offers] of Object.entries({
        'Call the dentist friday 3pm': [/Fri 17 Oct, 15:00/],
        'We met yesterday at 5pm': [],
        'Alarm at 8am': [/Tue 14 Oct, 08:00/],
        'Since 3 March 2020': [],
        'Renew it on 3 March 2030': [/Sun 3 Mar 2030, 09:00/],
        'Buy 2 apples': []
    })) {
        await app.field('Message').fill(body);
        await expect(app.button(ANY_MOMENT)).toHaveText(offers);
        await expect(app.field('Message')).toHaveValue(body);
        await expect(app.text('Will arrive Mon 20 Oct, 09:00')).toBeVisible();
    }
});
