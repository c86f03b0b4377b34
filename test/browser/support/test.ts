import { test as base, expect } from '@playwright/test';

import { serveSite, type Site } from '@/scripts/serve-site';
import { App } from '@/test/browser/support/app';
import { Phone } from '@/test/browser/support/phone';

export { expect };

/** Monday 13 October 2025, 10:00 in London. Time runs on from here at its usual speed. */
export const START = new Date('2025-10-13T10:00:00+01:00');

export const fromStart = (milliseconds: number) => new Date(START.getTime() + milliseconds).toISOString();

export const test = base.extend<{ startTime: Date; app: App; phone: Phone }, { site: Site }>({
    site: [
        // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
        async ({}, provide) => {
            const site = await serveSite();
            await provide(site);
            await site.close();
        },
        { scope: 'worker' }
    ],
    baseURL: ({ site }, provide) => provide(site.url),
    startTime: [START, { option: true }],

    context: async ({ context, site, startTime }, provide) => {
        const outsideRequests: string[] = [];
        const uncaughtErrors: string[] = [];
        const watch = (request: { url(): string }) => {
            const { protocol, origin, href } = new URL(request.url());
            if (protocol !== 'data:' && origin !== site.url) outsideRequests.push(href);
        };
        context.on('request', watch);
        context.on('page', (page) => page.on('websocket', watch));
        context.on('weberror', (failure) => uncaughtErrors.push(failure.error().stack || failure.error().message));
        await context.clock.install({ time: startTime });

        await provide(context);

        expect({ outsideRequests, uncaughtErrors }).toEqual({ outsideRequests: [], uncaughtErrors: [] });
    },
    phone: ({ page }, provide) => provide(new Phone(page)),
    app: ({ page }, provide) => provide(new App(page))
});
