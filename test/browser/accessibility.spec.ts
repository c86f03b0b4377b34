import { source as axeSource } from 'axe-core';

import { findLayoutFaults } from '@/test/browser/support/layout';
import { expect, fromStart, test } from '@/test/browser/support/test';
import { tour } from '@/test/browser/support/tour';

test.describe.configure({ timeout: 240_000 });
test.use({ reducedMotion: 'reduce' });

for (const colorScheme of ['light', 'dark']) {
    test(`axe finds no violation on any screen in the ${colorScheme} theme`, async ({ page }) => {
        await page.emulateMedia({ colorScheme });
        await page.addInitScript(axeSource);
        const violations = () => page.evaluate(async () => (await window.axe.run()).violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`));
        await tour(page, (place) => expect.configure({ soft: true }).poll(violations, { message: place, timeout: 2500 }).toEqual([]));
    });
}

// As on a phone, icons and initials keep their size.
const DOUBLE_TEXT = 'html { text-size-adjust: 200% !important } [aria-hidden=true]:not([inert]) *, [style*=Feather] { text-size-adjust: 100% }';

for (const { width, height, doubled } of [
    { width: 320, height: 568 },
    { width: 390, height: 844 },
    { width: 820, height: 1180 },
    { width: 320, height: 568, doubled: true }
]) {
    test.describe(() => {
        test.use({ viewport: { width, height }, isMobile: true, locale: 'en-US' });

        test(`every screen is whole, with 48-point targets, at ${width} wide${doubled ? ' with 200% text' : ''}`, async ({ page }) => {
            if (doubled) page.on('domcontentloaded', () => page.addStyleTag({ content: DOUBLE_TEXT }));
            await tour(page, async (place) => {
                await expect
                    .configure({ soft: true })
                    .poll(() => page.evaluate(findLayoutFaults), { message: place, timeout: 1000 })
                    .toEqual([]);
            });
            await expect(page.getByText('Battery limits apply')).toHaveCSS('font-size', doubled ? '30px' : '15px');
        });
    });
}

test('the last row of each list scrolls clear of the floating button', async ({ app, phone, page }) => {
    await app.launch();
    await phone.loadSample();
    for (const [tab, lastRow, fab] of [
        ['Inbox', 'free trial', 'New message'],
        ['Pending', 'Five years on', 'New message'],
        ['Routines', 'Phone down', 'Create routine']
    ]) {
        await app.openTab(tab);
        await expect(async () => {
            await page.mouse.move(200, 400);
            await page.mouse.wheel(0, 5000);
            const row = await app.row(lastRow).boundingBox();
            expect(row.y + row.height).toBeLessThan((await app.button(fab).boundingBox()).y);
        }).toPass();
    }
});

test('a keyboard can do what a long press or a swipe does', async ({ app, page }) => {
    const notes = { First: -2000, Second: -1000, Later: 3_600_000 };
    await app.launch({ threads: [{ id: 'past' }], messages: Object.entries(notes).map(([body, offset]) => ({ threadId: 'past', body, deliverAt: fromStart(offset) })) });
    const activate = async (control) => {
        await expect(control).toBeVisible();
        for (let presses = 0; presses < 40 && !(await control.evaluate((element) => element === document.activeElement)); presses++) await page.keyboard.press('Tab');
        await expect(control).toBeFocused();
        await page.keyboard.press('Enter');
    };
    const choose = async (name) => {
        await expect(page.getByRole('menuitem').first()).toBeFocused();
        await activate(app.control('menuitem', name));
    };
    const confirm = (name) => activate(page.getByRole('dialog').getByRole('button', { name, exact: true }));

    await activate(app.row('Second'));
    await activate(app.row('First'));
    await choose('Delete');
    await confirm('Delete');
    await expect(app.text('First')).toHaveCount(0);

    await activate(app.button('Back'));
    await activate(app.button('Thread options'));
    await choose('Delete thread');
    await confirm('Delete received only');
    await expect(app.text('No messages yet')).toBeVisible();

    await activate(app.control('tab', 'Pending'));
    await activate(app.row('Later'));
    await activate(app.button('Delete'));
    await confirm('Delete');
    await expect(app.text('Nothing on the way.')).toBeVisible();
});

test('a toast is announced, and a countdown is spoken in words without interrupting', async ({ app, page }) => {
    await app.launch();
    await page.evaluate(() => {
        const region = document.querySelector('main [role=status]');
        new MutationObserver(() => (window.announced ||= region.textContent)).observe(region, { childList: true, subtree: true });
    });
    await app.compose('Stretch', { days: 3, hours: 4, minutes: 30 });

    await expect.poll(() => page.evaluate(() => window.announced)).toContain('Arrives Thu 16 Oct');
    await expect(app.row('Stretch')).toHaveAccessibleName(/in 3 days 4 hours/);
    await expect(page.locator('[aria-live], [role=status], [role=alert]').filter({ hasText: 'in 3 d 4 h' })).toHaveCount(0);
});

for (const [reducedMotion, moves] of [
    ['no-preference', true],
    ['reduce', false]
]) {
    test(`a pressed tab ${moves ? 'springs' : 'keeps still when motion is reduced'}`, async ({ app, page }) => {
        await page.emulateMedia({ reducedMotion });
        await app.launch();
        const icon = app.control('tab', 'Pending').locator('div').first();
        const { width } = await icon.boundingBox();
        await icon.hover();
        await page.mouse.down();
        await page.clock.runFor(1000);
        expect((await icon.boundingBox()).width < width).toBe(moves);
    });
}

test('a screen that fails to draw gives way to a recovery screen, and nothing is lost', async ({ app, page }) => {
    await app.launch({ threads: [{ id: 'past' }], messages: [{ threadId: 'past', body: 'Still here', deliverAt: fromStart(3_600_000) }] });
    // Every row shows its hour.
    const repair = await page.evaluateHandle(() => {
        const { getHours } = Date.prototype;
        Object.assign(Date.prototype, { getHours: null });
        return () => void Object.assign(Date.prototype, { getHours });
    });
    await app.control('tab', 'Pending').click();
    await expect(app.heading('Something went wrong')).toBeVisible();

    await repair.evaluate((run) => run());
    await app.button('Try again').click();
    await app.openTab('Pending');
    await expect(app.row('Still here')).toBeVisible();
});
