import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/limits';
import { startPhone } from '@/test/phone/support/phone';

// The fake system rings an inexact alarm ten minutes late.

async function phoneWithAlerts(systemState = {}) {
    const phone = await startPhone(undefined, systemState);
    await phone.write('Note', 30);
    await phone.addRoutine({ weekdays: [1] });
    return phone;
}

test('without exact alarms everything still rings, a little late', async () => {
    const phone = await phoneWithAlerts({ exactAlarms: false });
    expect(await phone.core.scheduler.getExactAlarmPermission()).toBe('denied');
    await phone.leave();
    await phone.wait(8 * DAY_MS);
    expect(phone.rung('localTime')).toEqual(['2026-06-01 08:40', '2026-06-01 09:10', '2026-06-08 09:10']);
});

test('alerts become exact once that is granted', async () => {
    const phone = await phoneWithAlerts({ exactAlarms: false });
    await phone.leave('background');
    phone.system.setExactAlarms(true);
    await phone.open();
    await phone.leave();
    await phone.wait(DAY_MS);
    expect(phone.rung('localTime')).toEqual(['2026-06-01 08:30', '2026-06-01 09:00']);
});

test('alerts lost when exact alarms are revoked return at the next launch', async () => {
    const phone = await phoneWithAlerts();
    await phone.leave('background');
    phone.system.setExactAlarms(false);
    expect(phone.system.armed()).toEqual([]);
    await phone.open();
    await phone.leave();
    await phone.wait(DAY_MS);
    expect(phone.rung('localTime')).toEqual(['2026-06-01 08:40', '2026-06-01 09:10']);
});

test('opening the app does not swallow a note that is running late', async () => {
    const phone = await phoneWithAlerts({ exactAlarms: false });
    await phone.leave();
    await phone.wait(35 * MINUTE_MS);
    await phone.open();
    await phone.wait(10 * MINUTE_MS);
    expect(phone.rung('text')).toEqual(['Note']);
});

test('after a force-stop alerts are listed but dead, and the first launch brings them back', async () => {
    const phone = await phoneWithAlerts();
    await phone.leave();
    phone.system.forceStop();
    expect(await phone.system.native.getTriggerNotifications()).toHaveLength(2);
    await phone.open();
    await phone.leave();
    await phone.wait(DAY_MS);
    expect(phone.rung('localTime')).toEqual(['2026-06-01 08:30', '2026-06-01 09:00']);
});

test('a note missed during a force-stop reaches the Inbox, and no later reboot rings it', async () => {
    const phone = await phoneWithAlerts();
    await phone.leave();
    phone.system.forceStop();
    await phone.wait(5 * HOUR_MS);
    await phone.open();
    expect(await phone.pending()).toEqual([]);
    await phone.leave();
    phone.system.reboot();
    await phone.wait(7 * DAY_MS);
    expect(phone.rung('localTime')).toEqual(['2026-06-08 09:00']);
});

test('a note that fell due while the phone was off rings as it starts', async () => {
    const phone = await phoneWithAlerts();
    await phone.leave();
    await jest.advanceTimersByTimeAsync(45 * MINUTE_MS);
    phone.system.reboot();
    await phone.wait(DAY_MS);
    expect(phone.rung('localTime')).toEqual(['2026-06-01 08:45', '2026-06-01 09:00']);
});

test('the background task stays open until the routine is armed again', async () => {
    const phone = await startPhone('2026-10-19T08:00');
    await phone.addRoutine({ weekdays: [1] });
    await phone.leave();
    await phone.fireNext();
    while (phone.system.runningTasks > 0) await jest.advanceTimersByTimeAsync(50);
    expect(phone.system.armed()).toMatchObject([{ at: Date.parse('2026-10-26T09:00+01:00') }]);
});

test('after travel with the app in the background, two routines in one minute both ring', async () => {
    const phone = await startPhone();
    await phone.addRoutine({ body: 'A', weekdays: [2] });
    await phone.addRoutine({ body: 'B', weekdays: [2] });
    await phone.leave('background');
    phone.system.travelTo('Europe/Paris');
    await phone.fireNext();
    await jest.advanceTimersByTimeAsync(5000);
    await phone.wait(DAY_MS);
    expect(phone.rung('text').sort()).toEqual(['A', 'B']);
});
