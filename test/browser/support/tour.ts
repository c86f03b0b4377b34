import type { Page } from '@playwright/test';

import { App } from '@/test/browser/support/app';
import { Phone } from '@/test/browser/support/phone';
import { expect, fromStart } from '@/test/browser/support/test';

const LONG_NAME = 'Wednesday Afternoon Me, Who Worries Much';

/** Walks through every screen, dialog and menu, and stops at each. */
export async function tour(page: Page, inspect: (place: string) => Promise<void>) {
    const app = new App(page);
    const phone = new Phone(page);
    const stop = async (place, landmark) => {
        await expect(landmark).toBeVisible();
        await inspect(place);
    };
    const dialog = async (title, way = 'Cancel') => {
        await stop(title, app.control('dialog', title));
        await app.confirm(way);
    };
    const choose = (name) => app.control('menuitem', name).click();

    await page.goto('/');
    for (const headline of ['Write to your future self', 'Choose when it arrives', 'Make it a routine', 'Read it when you like']) {
        await expect(app.heading(headline)).toBeInViewport();
        await inspect(headline);
        await app.button(/^(Next|Done)$/).click();
    }
    for (const [tab, words] of Object.entries({ Settings: 'Nothing stored yet', Routines: 'No routines yet', Pending: 'Nothing on the way.', Inbox: 'No messages yet' })) {
        await app.openTab(tab);
        await stop(`empty ${tab}`, app.text(words));
    }

    await phone.loadSample();
    const awkward = { threadId: 'long', body: 'Donaudampfschifffahrtsgesellschaftskapitänsmützenhalter'.repeat(2) };
    await phone.load({
        threads: [{ id: 'long', senderName: LONG_NAME }],
        messages: [-1000, 7_200_000].map((offset) => ({ ...awkward, deliverAt: fromStart(offset) })),
        routines: [{ ...awkward, weekdays: [1, 2, 3, 4, 5, 6, 7], timeOfDay: '00:30' }]
    });
    await stop('Inbox', app.row(LONG_NAME));
    await app.button('Thread options').first().click();
    await stop('thread menu', page.getByRole('menu'));
    await choose('Delete thread');
    await dialog('Delete this thread?');

    await app.row(LONG_NAME).click();
    await stop('thread', app.row('Donau'));
    await app.row('Donau').click();
    await stop('bubble menu', page.getByRole('menu'));
    await choose('Send again later');
    await dialog('Send again later');
    await app.button('More options').click();
    await choose('Rename sender');
    await dialog('Rename sender');
    await app.button('Back').click();

    await app.button('Search').click();
    await stop('empty search', app.text('Find an old note'));
    await app.field('Search').fill('you');
    await stop('search', app.row('The whole thread').first());
    await app.button('Back').click();

    await phone.setAllowed('exactAlarms', false);
    await app.button('New message').click();
    await app.field('Message').fill('Call the dentist friday 3pm');
    await stop('compose', app.button(/^Fri/));
    await app.button('Back').click();
    await app.button('New message').click();
    // The suggestion comes a moment after the draft, and moves everything below it.
    await expect(app.button(/^Fri/)).toBeVisible();
    await app.field('Thread').selectOption('New thread');
    await app.setTiming({ hours: 99 });
    await stop('draft with an error', page.getByRole('alert'));
    await app.button('In 1 year').click();
    await app.button('Save').click();
    await dialog('Ring on the minute?', 'Not now');

    await phone.setAllowed('notifications', false);
    await stop('Pending', app.text('Notifications are off'));
    await app.row('Donau').click();
    await stop('edit', app.field('Message'));
    await app.button('Delete').click();
    await dialog('Delete this message?');
    await app.field('Message').fill('Changed');
    await app.button('Back').click();
    await dialog('Discard your changes?', 'Discard');

    await app.openTab('Routines');
    await stop('Routines', app.row('Donau'));
    await app.row('Donau').click();
    await stop('routine editor', app.field('Message'));
    await app.button('Back').click();

    await app.openTab('Settings');
    await phone.setFailing('writes', true);
    await app.control('switch', 'Hide pending text').click();
    await stop('Settings with an error', page.getByRole('alert'));
    await phone.setFailing('writes', false);
    await app.button('Delete all data').click();
    await dialog('Delete all data?');
    await app.button('Export backup').click();
    await stop('export', page.getByRole('dialog'));
    const download = page.waitForEvent('download');
    await app.confirm(/^Export/);
    const chooser = page.waitForEvent('filechooser');
    await app.button('Import backup').click();
    await (await chooser).setFiles(await (await download).path());
    await stop(
        'import',
        page
            .getByRole('dialog')
            .getByText(/routines/i)
            .first()
    );
    await app.confirm(/^(Cancel|Close|OK|Done)$/);

    await phone.setAllowed('battery', false);
    await app.row('Will my notes ring?').click();
    await stop('ring check', app.button('Open battery settings'));
}
