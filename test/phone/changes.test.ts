import { HOUR_MS, MINUTE_MS } from '@/constants/limits';
import { editMessage } from '@/services/composeService';
import { deleteMessage } from '@/services/messageService';
import { setRoutineActive } from '@/services/routineService';
import { deleteAllData } from '@/services/settingsService';
import { startPhone } from '@/test/phone/support/phone';
import { inMinutes, messageForm } from '@/test/support/forms';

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
