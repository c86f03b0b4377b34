import { MINUTE_MS } from '@/constants/limits';
import { reconcileWhenDue } from '@/services/timerService';
import { startApp } from '@/test/support/app';
import { inMinutes } from '@/test/support/forms';

async function openWithoutPermission() {
    const app = await startApp({ now: '2026-06-01T08:58:20' });
    jest.useFakeTimers({ now: app.clock.now() });
    app.clock.now = () => new Date();
    app.scheduler.permission = 'denied';
    return Object.assign(app, { stop: reconcileWhenDue(app.core) });
}

afterEach(() => jest.useRealTimers());

test('a routine appears the moment it is due with the app open, even with permission denied', async () => {
    const app = await openWithoutPermission();
    await app.addRoutine();
    await jest.advanceTimersByTimeAsync(99_999);
    expect(await app.delivered()).toEqual([]);
    await jest.advanceTimersByTimeAsync(1);
    expect(await app.deliveryTimes()).toEqual(['2026-06-01 09:00']);
});

test('the timer wakes once a minute for a distant note, and so notices a changed clock', async () => {
    const app = await openWithoutPermission();
    await app.write({ timing: inMinutes(400 * 1440) });
    const reconcile = jest.spyOn(app.core, 'reconcile');
    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);
    expect(reconcile).toHaveBeenCalledTimes(5);

    jest.setSystemTime(new Date('2028-01-01'));
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(await app.delivered()).toHaveLength(1);
});

test('the timer outlives a failed run, and ends when stopped', async () => {
    const app = await openWithoutPermission();
    await app.write({ timing: inMinutes(1) });
    jest.spyOn(app.repository, 'transaction').mockRejectedValueOnce(new Error('disk I/O error'));
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(await app.delivered()).toHaveLength(0);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(await app.delivered()).toHaveLength(1);

    app.stop();
    await app.core.reconcile();
    expect(jest.getTimerCount()).toBe(0);
});
