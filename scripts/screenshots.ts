import path from 'node:path';

import { type Browser, chromium, type Page } from '@playwright/test';

import { PALETTES } from '@/constants/palette';
import { chromiumOptions } from '@/scripts/chromium';
import { PROJECT_ROOT } from '@/scripts/expo-cli';
import { serveSite } from '@/scripts/serve-site';

const PHONE = { width: 390, height: 800 };
const SETTLE_MS = 800;

interface Shot {
    colorScheme: 'light' | 'dark';
    reach(page: Page): Promise<void>;
}

const SHOTS: Shot[] = [
    {
        colorScheme: 'light',
        reach: async (page) => {
            await page.getByRole('button', { name: 'New message' }).click();
            await page.getByRole('textbox', { name: 'Message' }).fill('Call the dentist friday 3pm. It will take two minutes.');
            await page.getByRole('button', { name: /^Fri/ }).click();
        }
    },
    { colorScheme: 'dark', reach: (page) => page.getByRole('tab', { name: 'Pending' }).click() },
    { colorScheme: 'light', reach: (page) => page.getByText('Your Past').waitFor() },
    { colorScheme: 'dark', reach: (page) => page.getByText('Your Past').click() },
    { colorScheme: 'light', reach: (page) => page.getByRole('tab', { name: 'Routines' }).click() }
];

async function shoot(browser: Browser, url: string, { colorScheme, reach }: Shot): Promise<string> {
    const page = await browser.newPage({ viewport: PHONE, colorScheme, locale: 'en-US', timezoneId: 'UTC', deviceScaleFactor: 2 });
    await page.clock.install({ time: '2027-03-09T10:20:00Z' });
    await page.goto(url);
    await page.getByRole('button', { name: 'Skip' }).click();
    await page.evaluate(() => window.phone.loadSample());
    await reach(page);
    await page.waitForTimeout(SETTLE_MS);
    return `<img src="data:image/png;base64,${(await page.screenshot()).toString('base64')}" style="width: ${PHONE.width}px; border-radius: 28px">`;
}

/** Remakes the README's picture from the exported preview. */
async function remakeScreenshots(): Promise<void> {
    const site = await serveSite();
    const browser = await chromium.launch(chromiumOptions());
    try {
        const pictures: string[] = [];
        for (const shot of SHOTS) pictures.push(await shoot(browser, site.url, shot));

        const sheet = await browser.newPage();
        await sheet.setContent(
            `<main style="display: inline-flex; gap: 24px; padding: 32px; border-radius: 44px; background: ${PALETTES.light.brand}">${pictures.join('')}</main>`
        );
        await sheet.locator('main').screenshot({ path: path.join(PROJECT_ROOT, 'docs/screens.png'), omitBackground: true });
    } finally {
        await browser.close();
        await site.close();
    }
}

void remakeScreenshots();
