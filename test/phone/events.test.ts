import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/limits';
import { setRoutineActive } from '@/services/routineService';
import { markThreadRead } from '@/services/threadService';
import { EVENT } from '@/test/phone/support/fakeSystem';
import { startPhone } from '@/test/phone/support/phone';

const APP_STATES = ['foreground', 'background', 'closed'] as const;

async function ringWhile(appState: (typeof APP_STATES)[number]) {
    const phone = await startPhone();
    const note = await phone.write('Drink water', 2);
    await phone.leave(appState);
    await phone.wait(5 * MINUTE_MS);
    return { phone, note, shown: phone.system.tray[0] };
}

describe.each(APP_STATES)('with the app %s', (appState) => {
    test('a tap opens the thread', async () => {
        const { phone, note, shown } = await ringWhile(appState);
        await phone.press(shown);
        expect(phone.system.appState).toBe('foreground');
        expect(phone.destinations).toEqual([{ screen: 'thread', threadId: note.threadId }]);
    });

    test('the tap is not followed again when the screens next mount', async () => {
        const { phone, shown } = await ringWhile(appState);
        await phone.press(shown);
        await phone.leave('background');
        await phone.wait(HOUR_MS);
        await phone.open();
        expect(phone.destinations).toHaveLength(1);
    });

    test.each([
        ['In 1 hour', '2026-06-01 09:05'],
        ['Tomorrow', '2026-06-02 08:05']
    ])('"%s" sends the note again without opening the app, once even if repeated', async (action, localTime) => {
        const { phone, note, shown } = await ringWhile(appState);
        await phone.press(shown, action);
        await phone.press(shown, action);
        expect(phone.system).toMatchObject({ appState, tray: [] });
        expect(await phone.pending()).toMatchObject([{ threadId: note.threadId, body: 'Drink water' }]);

        await phone.wait(2 * DAY_MS);
        expect(phone.rung('localTime')).toEqual(['2026-06-01 08:02', localTime]);
        await phone.open();
        expect(phone.destinations).toEqual([]);
    });
});

test('a note that rings in front of the user is delivered at once', async () => {
    const { phone } = await ringWhile('foreground');
    expect(await phone.pending()).toEqual([]);
});

test('swiping a notification away does nothing', async () => {
    const { phone, shown } = await ringWhile('foreground');
    phone.system.emit(EVENT.DISMISSED, { notification: shown.notification });
    await phone.wait(2 * DAY_MS);
    expect(phone.destinations).toEqual([]);
    expect(phone.system.rung).toHaveLength(1);
});

test("an action on a routine's alert does not end the routine", async () => {
    const phone = await startPhone();
    await phone.addRoutine({ weekdays: [1] });
    await phone.leave();
    await phone.wait(90 * MINUTE_MS);
    await phone.press(phone.system.tray[0], 'In 1 hour');
    expect(phone.system.tray).toEqual([]);
    await phone.wait(7 * DAY_MS);
    expect(phone.rung('localTime')).toEqual(['2026-06-01 09:00', '2026-06-01 10:30', '2026-06-08 09:00']);
});

test("opening a thread clears its notifications, leaves other threads', and does not end its routine", async () => {
    const phone = await startPhone();
    const { threadId } = await phone.addRoutine({ weekdays: [1] });
    await phone.write('Same thread', 5, { threadId });
    await phone.write('Other thread', 10);
    await phone.wait(2 * HOUR_MS);
    await phone.finish(markThreadRead(phone.core, threadId));
    expect(phone.system.tray).toMatchObject([{ text: 'Other thread' }]);

    await phone.leave();
    await phone.wait(7 * DAY_MS);
    expect(phone.system.rung.at(-1)).toMatchObject({ text: 'Stretch', localTime: '2026-06-08 09:00' });
});

test('pausing a routine silences it, and leaves its unread alert in the tray', async () => {
    const phone = await startPhone();
    const { id } = await phone.addRoutine();
    await phone.wait(2 * HOUR_MS);
    await phone.finish(setRoutineActive(phone.core, id, false));
    await phone.wait(8 * DAY_MS);
    expect(phone.system.tray).toMatchObject([{ localTime: '2026-06-01 09:00' }]);
});
