import type { Page } from '@playwright/test';
import { source as axeSource } from 'axe-core';
import { readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { MAX_BACKUP_BYTES } from '@/constants/backup';
import { HOUR_MS, MINUTE_MS } from '@/constants/limits';
import { findLayoutFaults } from '@/test/browser/support/layout';
import { expect, fromStart, test } from '@/test/browser/support/test';
import { watchSecrets, watchToasts } from '@/test/browser/support/watchers';

const VERSION_1_FILE = readFileSync(join(__dirname, '../fixtures/backup-v1.json'), 'utf8');
const ONE_NOTE = { threads: [{ id: 't' }], messages: [{ threadId: 't', body: 'I <3 you שלום 👩‍👩‍👧', deliverAt: fromStart(HOUR_MS) }] };

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const fileOf = (text: string | Buffer) => ({ name: 'from-mail.txt', mimeType: 'text/plain', buffer: Buffer.from(text) });

async function choose(page: Page, file, opener = 'Import backup') {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, opener).click()]);
    await chooser.setFiles(file);
}

/** Goes on from the warning, which every way of exporting must show first. */
async function download(page: Page) {
    await expect(page.getByRole('dialog', { name: 'Export a backup?' })).toContainText('holds hidden and sealed text');
    const [file] = await Promise.all([page.waitForEvent('download'), button(page, 'Export').click()]);
    await expect(page.getByRole('dialog')).toHaveCount(0);
    expect(file.suggestedFilename()).toBe('morrowpost-backup-2025-10-13.json');
    return readFileSync(await file.path(), 'utf8');
}

test('export, Delete all data, import, and the notes arrive on time', async ({ app, page, phone }) => {
    await app.launch({ ...ONE_NOTE, routines: [{ threadId: 't', body: 'Stretch', weekdays: [1], timeOfDay: '12:00' }] });
    await app.openTab('Settings');
    await expect(app.text('None made on this phone yet')).toBeVisible();
    await app.button('Export backup').click();
    const file = await download(page);
    await expect(app.text(/^Last backup: Mon 13 Oct, 10:0\d$/)).toBeVisible();

    await app.button('Delete all data').click();
    await app.confirm('Delete');
    await app.finishTutorial();
    expect(await phone.scheduled()).toEqual([]);

    await choose(page, fileOf(file));
    await app.confirm('Import');
    const alerts = [
        { body: ONE_NOTE.messages[0].body, fireAt: fromStart(HOUR_MS) },
        { body: 'Stretch', fireAt: fromStart(2 * HOUR_MS) }
    ];
    expect(await phone.scheduled()).toMatchObject(alerts);

    await phone.jump(55 * MINUTE_MS);
    expect(await phone.tray()).toEqual([]);
    await phone.jump(65 * MINUTE_MS);
    await expect.poll(phone.tray).toMatchObject(alerts);
    await phone.clearTray();
    await app.row('Stretch').click();
    await expect(app.text(alerts[0].body)).toBeVisible();
});

test('the Delete all dialog offers a backup, and taking it deletes nothing', async ({ app, page, phone }) => {
    await app.launch(ONE_NOTE);
    await app.openTab('Settings');
    await app.button('Delete all data').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Export backup' }).click();
    expect(JSON.parse(await download(page)).messages).toMatchObject(ONE_NOTE.messages);
    expect(await phone.scheduled()).toHaveLength(1);
});

test('saving a note a year ahead offers a backup, without blocking', async ({ app, page }) => {
    await app.launch();
    await app.compose('Next month', { days: 30 });
    await expect(app.button('Export backup')).toHaveCount(0);
    await app.compose('Next year', { days: 365 });
    await expect(page.getByRole('dialog')).toHaveCount(0);

    await app.button('Export backup').click();
    expect(await download(page)).toContain('Next year');
    await expect(app.button('Export backup')).toHaveCount(0);
});

test.describe('the version 1 file', () => {
    test.use({ startTime: new Date('2026-06-01T08:00:00Z') });

    test('is summed up first, back from an editor or not, and adds nothing the second time', async ({ app, page }) => {
        const secretsShown = await watchSecrets(page, ['learn to sail']);
        await app.launch();
        const toasts = await watchToasts(page);
        const dialog = page.getByRole('dialog');

        await choose(page, fileOf(`\ufeff${VERSION_1_FILE.replaceAll('\n', '\r\n').replaceAll('.000Z', '+00:00')}`));
        await expect(dialog).toContainText(/Made Sat 30 May, 09:00.*3 received notes3 new.*2 pending notes2 new.*2 routines2 new.*4 threads4 new.*1 overdue note will arrive/);
        await app.confirm('Import');
        await expect(app.row('Return the library books')).toBeVisible();
        await app.openTab('Pending');
        await expect(app.row('Me at 30')).toBeVisible();

        await app.openTab('Settings');
        await choose(page, fileOf(VERSION_1_FILE));
        await expect(dialog).toContainText('Everything in this file is already on this phone.');
        await app.confirm('Import');
        await expect.poll(toasts).toEqual(['Backup imported: 5 notes, 2 routines', 'Backup imported: nothing new']);
        expect(await secretsShown()).toEqual([]);
    });

    test('is left alone by backing out of the chooser or the summary', async ({ app, page, phone }) => {
        await app.launch();
        await choose(page, []);
        await choose(page, fileOf(VERSION_1_FILE));
        await app.confirm('Cancel');
        await expect(app.text(/^No messages yet/)).toBeVisible();
        expect(await phone.scheduled()).toEqual([]);
    });

    test('changes nothing when the write fails, and can be tried again', async ({ app, page, phone }) => {
        await app.launch();
        await choose(page, fileOf(VERSION_1_FILE));
        await phone.setFailing('writes', true);
        await app.button('Import').click();
        await expect(page.getByRole('dialog').getByRole('alert')).toContainText("Couldn't import it, so nothing has changed.");
        expect(await phone.scheduled()).toEqual([]);

        await phone.setFailing('writes', false);
        await app.confirm('Import');
        expect(await phone.scheduled()).toHaveLength(4);
    });
});

test('a file that cannot be imported says why, and changes nothing', async ({ app, page }, testInfo) => {
    const hugeFile = testInfo.outputPath('huge.json');
    writeFileSync(hugeFile, '');
    truncateSync(hugeFile, MAX_BACKUP_BYTES + 1);
    const reason = page.getByRole('dialog').getByRole('alert');

    await app.launch();
    await app.openTab('Settings');
    await choose(page, hugeFile);
    await expect(reason).toHaveText('This file is too large: it is 201 MB, and the limit is 200 MB.');
    truncateSync(hugeFile);

    for (const [text, words] of [
        ['', 'This file is empty.'],
        [VERSION_1_FILE.slice(0, 2000), 'This file is cut off'],
        [VERSION_1_FILE.replace('"version": 1,', '"version": 1'), 'This file is damaged'],
        [Buffer.from(VERSION_1_FILE, 'latin1'), 'save it as UTF-8'],
        ['{"contacts": []}', 'This is not a Morrowpost backup.'],
        [VERSION_1_FILE.replace('"version": 1', '"version": 2'), 'made by a newer version'],
        [VERSION_1_FILE.replace('"delivered"', '"sent"'), 'Message 1 (id 331f69ab-3b0d-45f1-9a46-3b375389ed34): “status” must be pending or delivered.']
    ]) {
        await choose(page, fileOf(text), 'Choose file');
        await expect(reason).toContainText(words);
    }
    await app.confirm('Cancel');
    await expect(app.text('Nothing stored yet')).toBeVisible();
});

test('a large import shows its progress', async ({ app, page }) => {
    const file = JSON.parse(VERSION_1_FILE);
    const messages = Array.from({ length: 2500 }, (_, index) => ({ ...file.messages[0], id: `m${index}` }));
    await app.launch();
    await choose(page, fileOf(JSON.stringify({ ...file, messages })));
    const percentages = await page.evaluateHandle(() => {
        const seen = new Set();
        const look = () => document.querySelectorAll('[role=progressbar][aria-valuenow]').forEach((bar) => seen.add(bar.ariaValueNow));
        new MutationObserver(look).observe(document, { subtree: true, childList: true, attributes: true });
        return seen;
    });
    await app.confirm('Import');
    expect(await percentages.evaluate((seen) => [...seen])).toEqual(['0', '80', '100']);
});

for (const colorScheme of ['light', 'dark'] as const) {
    test(`a refusal and the summary fit the narrowest phone and pass axe in the ${colorScheme} theme`, async ({ app, page }) => {
        await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
        await page.setViewportSize({ width: 320, height: 568 });
        await page.addInitScript(axeSource);
        const faults = async () => [...(await page.evaluate(findLayoutFaults)), ...(await page.evaluate(async () => (await window.axe.run()).violations.map(({ id }) => id)))];

        await app.launch();
        await choose(page, fileOf(VERSION_1_FILE.replace('"delivered"', '"sent"')));
        await expect(app.heading("Can't import this file")).toBeVisible();
        await expect.poll(faults).toEqual([]);
        await choose(page, fileOf(VERSION_1_FILE), 'Choose file');
        await expect(app.heading('Import this backup?')).toBeVisible();
        await expect.poll(faults).toEqual([]);
    });
}
