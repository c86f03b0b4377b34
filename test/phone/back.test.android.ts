import { renderHook } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';

import { useOverlay } from '@/hooks/useOverlay';

test('Back closes a menu or a dialog, and goes no further', () => {
    const [leaveScreen, dismiss] = [jest.fn(() => true), jest.fn()];
    BackHandler.addEventListener('hardwareBackPress', leaveScreen);
    const overlay = renderHook(() => useOverlay(dismiss));

    DeviceEventEmitter.emit('hardwareBackPress');
    expect([dismiss.mock.calls.length, leaveScreen.mock.calls.length]).toEqual([1, 0]);
    overlay.unmount();
    DeviceEventEmitter.emit('hardwareBackPress');
    expect([dismiss.mock.calls.length, leaveScreen.mock.calls.length]).toEqual([1, 1]);
});
