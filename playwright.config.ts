import { defineConfig } from '@playwright/test';

import { chromiumOptions } from '@/scripts/chromium';

export default defineConfig({
    testDir: 'test/browser',
    // Runs against different exports keep their results apart.
    outputDir: process.env.PREVIEW_DIR ? `${process.env.PREVIEW_DIR}-results` : 'test-results',
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    timeout: 90_000,
    expect: { timeout: 15_000 },
    use: {
        launchOptions: chromiumOptions(),
        actionTimeout: 20_000,
        viewport: { width: 390, height: 844 },
        hasTouch: true,
        locale: 'en-GB',
        timezoneId: 'Europe/London',
        colorScheme: 'light',
        screenshot: 'only-on-failure'
    }
});
