import { expect, type FrameLocator, type Locator, type Page } from '@playwright/test';

import type { Seed } from '@/dev/phone/types';
import { Phone } from '@/test/browser/support/phone';

type Name = string | RegExp;
type When = { days?: number; hours?: number; minutes?: number } | { date: string; time: string };

/** What a user does. Controls are found by role and by their whole accessible name. */
export class App {
    constructor(
        private readonly page: Page,
        /** The frame, in a wide window. */
        private readonly screen: Page | FrameLocator = page
    ) {}

    control = (role: Parameters<Page['getByRole']>[0], name: Name) => this.screen.getByRole(role, { name, exact: true });
    button = (name: Name) => this.control('button', name);
    heading = (name: Name) => this.control('heading', name);
    field = (label: string) => this.screen.getByLabel(label, { exact: true }).filter({ visible: true });
    /** Visible text in the app itself, so never in a notification's banner. */
    text = (text: Name) => this.screen.getByRole('main').getByText(text).filter({ visible: true });
    /** The list row or bubble that shows the text. */
    row = (text: Name) => this.screen.getByRole('main').getByRole('button').filter({ hasText: text });

    /** Starts in the Inbox, with permission granted and the seed stored. */
    async launch(seed: Seed = {}) {
        await this.page.goto('/');
        await new Phone(this.page).load({ ...seed, settings: { tutorialSeen: true, permissionAsked: true, ...seed.settings } });
        await expect(this.heading('Inbox')).toBeVisible();
    }

    /** Starts as a new user does, by way of the tutorial. */
    async install() {
        await this.page.goto('/');
        await this.finishTutorial();
        await expect(this.heading('Inbox')).toBeVisible();
    }

    async finishTutorial() {
        while ((await this.button(/^(Next|Done)$/).innerText()) === 'Next') await this.button('Next').click();
        await this.button('Done').click();
    }

    async openTab(name: 'Inbox' | 'Pending' | 'Routines' | 'Settings') {
        await this.control('tab', name).click();
        await expect(this.heading(name)).toBeVisible();
    }

    async setTiming(when: When) {
        const isExact = 'date' in when;
        const fields = isExact ? { Date: when.date, Time: when.time } : { Days: when.days, Hours: when.hours, Minutes: when.minutes };
        await this.control('radio', isExact ? 'Exact' : 'In…').click();
        for (const [label, value] of Object.entries(fields)) await this.field(label).fill(String(value ?? 0));
    }

    /** Writes and saves a note, from the Inbox or Pending. */
    async compose(body: string, when: When) {
        await this.button('New message').click();
        // First, because a time in the text adds a chip that moves these fields.
        await this.setTiming(when);
        await this.field('Message').fill(body);
        await this.button('Save').click();
        await expect(this.heading('Pending')).toBeVisible();
    }

    async createRoutine(body: string, weekdays: string[], time: string) {
        await this.openTab('Routines');
        await this.button('Create routine').click();
        await this.field('Message').fill(body);
        for (const day of await this.control('checkbox', /day$/).all()) await day.setChecked(weekdays.includes((await day.getAttribute('aria-label')) ?? ''));
        await this.field('Time').fill(time);
        await this.button('Save').click();
        await expect(this.heading('Routines')).toBeVisible();
    }

    async swipe(row: Locator) {
        await row.hover();
        const { x, y, height } = (await row.boundingBox())!;
        await this.page.mouse.down();
        await this.page.mouse.move(x, y + height / 2, { steps: 12 });
        await this.page.mouse.up();
    }

    /** Presses a button of the open dialog, and waits for the dialog to close. */
    async confirm(name: Name) {
        const dialog = this.screen.getByRole('dialog');
        await dialog.getByRole('button', { name, exact: true }).click();
        await expect(dialog).toHaveCount(0);
    }
}
