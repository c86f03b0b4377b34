import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/limits';
import { editMessage } from '@/services/composeService';
import { deleteMessage } from '@/services/messageService';
import { saveRoutine, setRoutineActive } from '@/services/routineService';
import { deleteAllData } from '@/services/settingsService';
import { startPhone } from '@/test/phone/support/phone';
import { inMinutes, messageForm, routineForm } from '@/test/support/forms';

// Each change follows the last with no time between, which is when Android's database writes overtake each other.

/** After a reboot Android rings whatever rows were left, so this shows a stray row as well as a lost one. */
async function textsAfterReboot(phone) {
    await phone.leave();
    phone.system.reboot();
    await phone.wait(2 * HOUR_MS);
    return phone.rung('text');
}

test('saving notes and routines never pauses', async () => {
    const phone = await startPhone();
    const start = Date.now();
    await phone.write('One', 2);
    await phone.write('Two', 3);
    await phone.addRoutine();
    expect(Date.now()).toBe(start);
    expect(await textsAfterReboot(phone)).toEqual(['One', 'Two', 'Stretch']);
});

test('nor does a save just as another note rings', async () => {
    const phone = await startPhone();
    await phone.write('One', 2);
    const rungAt = await phone.fireNext();
    await phone.write('Two', 3);
    expect(Date.now()).toBe(rungAt);
    expect(await textsAfterReboot(phone)).toEqual(['One', 'Two']);
});

test('a routine paused as it rings, and resumed with new text, rings with that text', async () => {
    const phone = await startPhone();
    const { id } = await phone.addRoutine({ weekdays: [1] });
    await phone.wait(HOUR_MS - 1);
    const paused = setRoutineActive(phone.core, id, false);
    jest.setSystemTime(Date.now() + 1);
    phone.system.fire(phone.system.armed()[0].id);
    await phone.finish(paused);
    await phone.finish(saveRoutine(phone.core, id, routineForm({ body: 'New', weekdays: [1] })));
    await phone.leave();
    await phone.wait(8 * DAY_MS);
    expect(phone.rung('text')).toEqual(['Stretch', 'New']);
});

test('once its write has landed, an alert is listed only if the system lists it', async () => {
    const phone = await startPhone();
    await phone.write('Note', 30);
    await phone.wait(MINUTE_MS);
    await phone.system.native.cancelAllNotifications();
    await phone.wait(MINUTE_MS);
    expect(await phone.core.scheduler.listScheduled()).toEqual([]);
});

test('an edit rings with its new text, at its new time only', async () => {
    const phone = await startPhone();
    const { id, threadId } = await phone.write('Old', 60);
    await phone.finish(editMessage(phone.core, id, messageForm({ body: 'New', threadId, timing: inMinutes(3) })));
    expect(await textsAfterReboot(phone)).toEqual(['New']);
    expect(phone.rung('localTime')).toEqual(['2026-06-01 08:03']);
});

test('a deleted note is no longer listed, and never rings', async () => {
    const phone = await startPhone();
    const { id } = await phone.write('Gone', 2);
    await phone.finish(deleteMessage(phone.core, id));
    expect(await phone.core.scheduler.listScheduled()).toEqual([]);
    expect(await textsAfterReboot(phone)).toEqual([]);
});

test('a routine switched off and on again rings', async () => {
    const phone = await startPhone();
    const { id } = await phone.addRoutine();
    await phone.wait(MINUTE_MS);
    await phone.finish(setRoutineActive(phone.core, id, false));
    await phone.finish(setRoutineActive(phone.core, id, true));
    expect(await textsAfterReboot(phone)).toEqual(['Stretch']);
});

test('cancelling everything takes the alert just before it, and spares the one just after', async () => {
    const phone = await startPhone();
    const { scheduler } = phone.core;
    const soon = new Date(Date.now() + HOUR_MS);
    await scheduler.scheduleOnce('before', soon, 'Me', 'Before', {});
    await phone.finish(scheduler.cancelAll());
    await scheduler.scheduleOnce('after', soon, 'Me', 'After', {});
    expect(await textsAfterReboot(phone)).toEqual(['After']);
});

test('Delete all data empties the tray, and nothing more rings', async () => {
    const phone = await startPhone();
    await phone.write('Shown', 2);
    await phone.wait(5 * MINUTE_MS);
    await phone.addRoutine();
    await phone.finish(deleteAllData(phone.core, { removeCopies: async () => {} }));
    expect(phone.system.tray).toEqual([]);
    expect(await textsAfterReboot(phone)).toEqual(['Shown']);
});
