import { HOUR_MS } from '@/constants/limits';
import { holdAndChoose } from '@/test/browser/support/gestures';
import { COACH, DIARY, note, routine } from '@/test/browser/support/seeds';
import { expect, test } from '@/test/browser/support/test';
import { watchToasts } from '@/test/browser/support/watchers';

test("a bubble's menu sends it again in an hour, tomorrow or at a chosen time, in the same thread", async ({ app, phone, page }) => {
    await app.launch({ threads: [DIARY], messages: [note('Ring the bank', -HOUR_MS)] });
    const toasts = await watchToasts(page);
    await app.row('Diary').click();
    await expect(app.heading('Diary')).toBeVisible();

    for (const choice of ['In 1 hour', 'Tomorrow', 'Pick a time']) {
        await holdAndChoose(app.row('Ring the bank'), 'Send again later');
        await app.confirm(choice);
    }
    await expect(app.field('Message')).toHaveValue('Ring the bank');
    await app.button('Next week').click();
    await app.button('Save').click();

    await expect(app.row('Ring the bank')).toHaveText([/11:0\dMon 13 OctDiary/, /10:0\dTue 14 OctDiary/, /09:00Mon 20 OctDiary/]);
    expect(await toasts()).toEqual(['Mon 13', 'Tue 14', 'Mon 20'].map((day) => expect.stringContaining(`Arrives ${day} Oct`)));
    await app.openTab('Inbox');
    await phone.jump(HOUR_MS);
    await expect(app.row('Diary')).toHaveAccessibleName(/\b1 unread/);
    await app.row('Diary').click();
    await expect(app.row('Ring the bank')).toHaveCount(2);
});

test("a notification's actions send a note or a routine's occurrence again without opening the app", async ({ app, phone }) => {
    await app.launch({ threads: [DIARY, COACH], messages: [note('Ring the bank', HOUR_MS)], routines: [routine('Stretch', [1], '11:30', { threadId: COACH.id })] });
    await phone.closeApp();
    await phone.jump(2 * HOUR_MS);
    const [oneOff, occurrence] = await phone.tray();

    await phone.sendAgain(oneOff!.id, 'hour');
    await phone.sendAgain(occurrence!.id, 'tomorrow');

    expect((await phone.scheduled()).filter(({ repeat }) => !repeat)).toMatchObject([{ body: 'Ring the bank' }, { body: 'Stretch' }]);
    await app.button('Open Morrowpost').click();
    await app.openTab('Pending');
    await expect(app.row(/Diary|Coach/)).toHaveText([/13:0\dMon 13 OctDiary.*Ring the bank/, /12:0\dTue 14 OctCoach.*Stretch/]);
});
