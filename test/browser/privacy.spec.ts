import type { Locator } from '@playwright/test';

import { DAY_MS, HOUR_MS } from '@/constants/limits';
import { setAppState } from '@/test/browser/support/gestures';
import { DIARY, note, routine } from '@/test/browser/support/seeds';
import { expect, test } from '@/test/browser/support/test';
import { watchSecrets } from '@/test/browser/support/watchers';

const HIDDEN = 'marzipan';
const SEALED = 'periwinkle';
const HIDDEN_DRAFT = 'kumquat';
const SEALED_DRAFT = 'tamarind';

test('no screen, dialog or draft shows a hidden or a sealed body, not even for a frame', async ({ app, phone, page }) => {
    test.slow();
    const takeSightings = await watchSecrets(page, [HIDDEN, SEALED, HIDDEN_DRAFT, SEALED_DRAFT]);
    let noLongerSecret = '';
    const sweep = async (landmark: Locator) => {
        await expect(landmark).toBeVisible();
        const leaks = (await takeSightings()).filter((secret) => secret !== noLongerSecret);
        expect(leaks, `on the way to ${landmark}`).toEqual([]);
    };
    /** Presses each control in turn, sweeping the screen that it is on. */
    const walk = async (...controls: (string | Locator)[]) => {
        for (const name of controls) {
            const control = typeof name === 'string' ? app.button(name).or(app.control('tab', name)).or(app.control('menuitem', name)) : name;
            await sweep(control);
            await control.click();
        }
    };
    /** The writer sees their own typing, which also shows that the watcher works. */
    const leaveDraft = async (body: string, isSealed: boolean) => {
        await app.field('Message').fill(`${body} on friday 3pm`);
        await app.control('switch', 'Seal this letter').setChecked(isSealed);
        await app.button('Back').click();
        await expect(app.field('Message')).toHaveCount(0);
        expect(await takeSightings()).toEqual([body]);
    };

    await app.launch({
        // A shared name makes the thread picker look for text to tell them apart by.
        threads: [DIARY, { ...DIARY, id: 'unheard' }],
        messages: [
            note('Arrived', -HOUR_MS),
            note(HIDDEN, DAY_MS),
            note(SEALED, 2 * DAY_MS, { sealed: true }),
            note(HIDDEN, 3 * DAY_MS, { threadId: 'unheard' }),
            note(SEALED, 4 * DAY_MS, { threadId: 'unheard', sealed: true })
        ],
        routines: [routine('Breathe', [7], '09:00')],
        settings: { hidePendingText: true }
    });
    const [hiddenRow, sealedRow] = [app.row('Hidden message').first(), app.row('Sealed letter').first()];
    const inDialog = (name: string) => page.getByRole('dialog').getByRole('button', { name });
    const bubble = app.row(/^Arrived/);

    await test.step('the Inbox, a thread and search', async () => {
        await walk('Thread options', 'Delete thread', 'Cancel', app.row('Arrived'), 'More options', 'Rename sender', 'Cancel');
        await walk(bubble, 'Delete', 'Cancel', bubble, 'Send again later', 'Pick a time', app.field('Message'), 'Back');
        await walk('Schedule another in this thread', 'Cancel', 'More options', 'Mark as unread', 'Search');
        for (const secret of [HIDDEN, SEALED]) {
            await app.control('textbox', 'Search').fill('diary');
            await sweep(app.row('Diary'));
            await app.control('textbox', 'Search').fill(secret.slice(0, -1));
            await sweep(app.text('Nothing found'));
        }
        await walk('Back');
    });

    await test.step('Pending and its editors', async () => {
        await walk('Pending');
        for (const row of [hiddenRow, sealedRow]) {
            await app.swipe(row);
            await walk('Cancel', row, 'Delete', inDialog('Cancel'), 'Next week', 'Back', 'Keep editing', 'Save');
        }
    });

    await test.step('Routines and Settings', async () => {
        await walk('Routines', app.row('Breathe'), 'Delete', inDialog('Cancel'), 'Back');
        await walk('Settings', app.row('Will my notes ring?'), app.text('alerts armed'), 'Back', 'Delete all data', 'Cancel', app.row('Export backup'), 'Cancel');
        await walk('Replay tutorial', 'Next', 'Next', 'Next', 'Done');
    });

    await test.step('a hidden draft, before and after a restart', async () => {
        await walk('New message');
        await leaveDraft(HIDDEN_DRAFT, false);
        await walk('New message', app.text('Hidden message'));
        await page.reload();
        await walk('Pending');
        await sweep(hiddenRow);
        await walk('New message', app.text('Draft restored'), 'Discard', inDialog('Discard'));
    });

    await test.step('a sealed draft and a sealed note, with nothing else hidden', async () => {
        await leaveDraft(SEALED_DRAFT, true);
        noLongerSecret = HIDDEN;
        await walk('Settings', app.control('switch', 'Hide pending text'), 'Inbox', 'New message', app.text('Sealed until it arrives'));
        await page.reload();
        await walk('New message', 'Save');
        await sweep(app.row(HIDDEN).first());
        await walk(sealedRow, app.text('Sealed until it arrives'));
    });

    const armedBodies = (await phone.scheduled()).map(({ body }) => body).sort();
    expect(armedBodies, 'no mask was saved as a body').toEqual(['Breathe', HIDDEN, HIDDEN, SEALED, SEALED, `${SEALED_DRAFT} on friday 3pm`]);
});

test('hiding leaves the time, countdown and sender, and Reveal lasts until the editor or the app is left', async ({ app, phone, page }) => {
    const reveal = async (body: string) => {
        await expect(app.button('Reveal')).toBeVisible();
        await expect(app.field('Message')).toHaveCount(0);
        await app.button('Reveal').click();
        await expect(app.field('Message')).toHaveValue(body);
    };
    await app.launch({ threads: [DIARY], messages: [note('Buy the ring', DAY_MS + 2.5 * HOUR_MS)], settings: { hidePendingText: true } });
    await app.openTab('Pending');
    await expect(app.row('Hidden message')).toHaveText(/12:30.*Tue 14 Oct.*Diary.*in 1 d 2 h/);

    await app.row('Hidden message').click();
    await reveal('Buy the ring');
    await app.button('Back').click();
    await app.row('Hidden message').click();
    await reveal('Buy the ring');

    await app.field('Message').fill('Collect the ring');
    await setAppState(page, 'background');
    await setAppState(page, 'active');
    await reveal('Collect the ring');
    await app.button('Save').click();
    await expect(app.row('Hidden message')).toBeVisible();

    await phone.jump(2 * DAY_MS);
    expect(await phone.tray()).toMatchObject([{ body: 'Collect the ring' }]);
    await app.openTab('Inbox');
    await expect(app.row('Collect the ring')).toBeVisible();
});
