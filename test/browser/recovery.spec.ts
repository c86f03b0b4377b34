import type { Page } from '@playwright/test';

import { DAY_MS, HOUR_MS } from '@/constants/limits';
import { DIARY, note } from '@/test/browser/support/seeds';
import { expect, test } from '@/test/browser/support/test';

// Places in SQLite's file header.
const PAGE_SIZE_BYTE = 17;
const USER_VERSION_BYTE = 62;

/** Closes the app, inverts one byte of its database file and opens it again. Doing so twice puts the file back. */
async function flipDatabaseByte(page: Page, offset: number) {
    await page.goto('/metadata.json');
    const flip = () =>
        page.evaluate(async (offset) => {
            const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
            for await (const name of folder.keys()) {
                const file = await folder.getFileHandle(name);
                const bytes = new Uint8Array(await (await file.getFile()).arrayBuffer());
                const start = new TextDecoder('latin1').decode(bytes).indexOf('SQLite format 3');
                if (start < 0) continue;
                const writer = await file.createWritable({ keepExistingData: true });
                await writer.write({ type: 'write', position: start + offset, data: Uint8Array.of(~bytes[start + offset]!) });
                await writer.close();
            }
        }, offset);
    // The closed page's worker holds on to the file for a moment.
    await expect(flip).toPass();
    await page.goto('/');
}

for (const [trouble, offset, title] of [
    ['comes from a newer version', USER_VERSION_BYTE, 'Update Morrowpost'],
    ['will not open', PAGE_SIZE_BYTE, "Couldn't open your notes"]
] as const) {
    test(`a database that ${trouble} gets a clear screen, and keeps its notes and their alerts`, async ({ app, phone, page }) => {
        await app.launch({ threads: [DIARY], messages: [note('Still here', -HOUR_MS), note('To come', DAY_MS)] });

        await flipDatabaseByte(page, offset);
        await expect(app.heading(title)).toBeVisible();
        await app.button('Try again').click();
        await expect(app.heading(title)).toBeVisible();
        expect(await phone.scheduled()).toMatchObject([{ body: 'To come' }]);

        await flipDatabaseByte(page, offset);
        await expect(app.row('Still here')).toBeVisible();
    });
}
