import { startEntry } from '@/test/phone/support/entry';
import { isAndroid } from '@/test/phone/support/phone';

let app: Awaited<ReturnType<typeof startEntry>>;

beforeEach(async () => {
    app = await startEntry();
    await app.press('Skip');
});

afterEach(() => app.screen.unmount());

/** Answers as the native picker does, and gives back what the picker was opened with. */
async function pick(label: 'Date' | 'Time', moment: string) {
    const timestamp = Date.parse(moment);
    if (!isAndroid) {
        const control = app.screen.getByLabelText(label);
        const { props } = control;
        await app.fire(control, 'change', { nativeEvent: { timestamp } });
        return props;
    }
    const { open } = app.dialogs[label];
    open.mockResolvedValue({ action: `${label.toLowerCase()}SetAction`, timestamp });
    await app.press(label);
    expect(open).toHaveBeenCalledTimes(1);
    return open.mock.calls[0][0];
}

test('a note written through the screens and the native pickers rings, and its tap opens the thread', async () => {
    const { system, screen } = app;
    system.allowed = false;
    await app.press('New message');
    await app.fire(screen.getByLabelText('Message'), 'changeText', 'I <3 you');
    await app.press('Exact', 'radio');
    const datePicker = await pick('Date', '2026-06-03T12:00-04:00');
    const timePicker = await pick('Time', '2025-01-15T19:45Z');

    expect(timePicker).toMatchObject({ timeZoneName: 'UTC', ...(isAndroid ? { is24Hour: false } : { mode: 'time' }) });
    expect(datePicker).toMatchObject(isAndroid ? { firstDayOfWeek: 0 } : { mode: 'date', displayIOS: 'compact', themeVariant: 'light' });
    if (isAndroid) expect(['Date', 'Time'].map((label) => screen.getByLabelText(label).props.accessibilityValue.text)).toEqual(['Wed 3 Jun', '7:45 PM']);

    await app.press('Save');
    system.permissionDialogs.pop()(true);
    await app.settle();
    expect(screen.getByText('Arrives Wed 3 Jun, 7:45 PM')).toBeTruthy();
    expect(system.armed()).toMatchObject([{ at: Date.parse('2026-06-03T19:45-04:00') }]);

    const [{ id, at }] = system.armed();
    jest.setSystemTime(at);
    system.fire(id);
    await app.settle();
    expect(system.tray).toMatchObject([{ title: 'Your Past', text: 'I <3 you' }]);

    system.press(system.tray[0]);
    await app.settle();
    expect(screen.getByRole('button', { name: 'Schedule another in this thread' })).toBeTruthy();
    expect(screen.getByText('I <3 you')).toBeTruthy();
});

test('the system is told which theme was chosen', async () => {
    await app.press(/Settings/, isAndroid ? 'tab' : 'button');
    await app.press('Dark', 'radio');
    expect(app.setColorScheme).toHaveBeenLastCalledWith('dark');
    await app.press('System', 'radio');
    expect(app.setColorScheme).toHaveBeenLastCalledWith('unspecified');
});

test('after travel the app restarts its own JavaScript, once', async () => {
    expect(app.expo.reloadAppAsync).not.toHaveBeenCalled();
    app.system.travelTo('Asia/Tokyo');
    await app.settle(3 * 60_000);
    expect(app.expo.reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('the restart after travel waits for a letter being sealed, and then comes back to what was being written', async () => {
    await app.press('New message');
    await app.fire(app.screen.getByLabelText('Message'), 'changeText', 'Half a thought');
    await app.press('Seal this letter', 'switch');
    app.system.travelTo('Asia/Tokyo');
    await app.settle(3 * 60_000);
    expect(app.expo.reloadAppAsync).not.toHaveBeenCalled();

    await app.press('Seal this letter', 'switch');
    expect(app.expo.reloadAppAsync).toHaveBeenCalledTimes(1);
    app.screen.unmount();
    app = await startEntry(app.database);
    await app.settle();
    expect(app.screen.getByLabelText('Message').props.value).toBe('Half a thought');
});

test('the other tabs and their screens open', async () => {
    const openTab = (name) => app.press(name, isAndroid ? 'tab' : 'button');
    await openTab(/Routines/);
    await app.press('Create routine');
    await app.fire(app.screen.getByLabelText('Message'), 'changeText', 'Stretch');
    await app.press('Weekends');
    await app.press('Save');
    app.system.permissionDialogs.pop()(true);
    await app.settle();
    expect(app.screen.getByText('Next: Sat 6 Jun, 9:00 AM')).toBeTruthy();

    await openTab(/Settings/);
    await app.press(/Will my notes ring/);
    expect(app.screen.getByText('2 alerts armed')).toBeTruthy();
    expect(app.screen.queryAllByText('Exact alarms are allowed')).toHaveLength(isAndroid ? 1 : 0);
});
