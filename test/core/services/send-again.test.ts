import { deleteMessage, sendAgain } from '@/services/messageService';
import { type App, onTheWall, startApp } from '@/test/support/app';
import type { ResendDelay } from '@/types/scheduler';

const press = (app: App, delay: ResendDelay, { id, data } = app.scheduler.rung.at(-1)) => app.scheduler.emit({ kind: 'resend', id, data, delay });

test.each([
    ['hour', '2026-03-28 13:00'],
    ['tomorrow', '2026-03-29 12:00']
] as const)('sending a bubble again (%s) makes an ordinary pending note in the same thread', async (delay, expected) => {
    const app = await startApp({ zone: 'Europe/Berlin', now: '2026-03-28T08:00' });
    const { threadId } = await app.addRoutine();
    await app.scheduler.advanceTo('2026-03-28T12:00');
    const [original] = await app.delivered();
    const { result } = await sendAgain(app.core, original.id, delay);
    expect(onTheWall(result.deliverAt)).toBe(expected);
    expect(await app.pending()).toMatchObject([{ threadId, body: 'Stretch', routineId: null, notificationId: `message:${result.id}` }]);
    expect(await app.delivered()).toEqual([original]);
});

test('a notification action makes one note however often it is repeated, and opens no screen', async () => {
    const app = await startApp();
    await app.write();
    await app.scheduler.advanceTo('2026-06-01T08:10');
    await Promise.all([press(app, 'hour'), press(app, 'hour')]);
    await app.scheduler.advanceTo('2026-06-01T12:00');
    await app.reopen();
    await press(app, 'hour', app.scheduler.rung[0]);
    expect(app.ringTimes()).toEqual(['2026-06-01 08:02', '2026-06-01 09:10']);
    expect([await app.pending(), app.destinations]).toEqual([[], []]);
});

test('a repeated action does not bring back a copy that was deleted', async () => {
    const app = await startApp();
    await app.write();
    await app.scheduler.advanceTo('2026-06-01T08:10');
    await press(app, 'tomorrow');
    await deleteMessage(app.core, (await app.pending())[0].id);
    await press(app, 'tomorrow');
    expect(await app.pending()).toEqual([]);
});

test("each week's alert of a routine can be sent again, and so can the copy", async () => {
    const app = await startApp();
    await app.addRoutine({ weekdays: [1] });
    for (const moment of ['06-01T09:00', '06-01T10:00', '06-08T09:00']) {
        await app.scheduler.advanceTo(`2026-${moment}`);
        await press(app, 'hour');
    }
    await app.scheduler.advanceTo('2026-06-09T00:00');
    expect(app.ringTimes()).toEqual(['2026-06-01 09:00', '2026-06-01 10:00', '2026-06-01 11:00', '2026-06-08 09:00', '2026-06-08 10:00']);
});

test('the copy of a sealed note stays sealed only if that note has not arrived', async () => {
    const app = await startApp();
    await app.write({ sealed: true });
    await press(app, 'hour', app.scheduler.armed[0]);
    await app.scheduler.advanceTo('2026-06-01T08:10');
    await press(app, 'tomorrow');
    expect(await app.pending()).toMatchObject([{ sealed: true }, { sealed: false }]);
});

test('a deleted note is not sent again', async () => {
    const app = await startApp();
    const { id } = await app.write();
    await app.scheduler.advanceTo('2026-06-01T08:10');
    await deleteMessage(app.core, id);
    await press(app, 'hour');
    expect(await sendAgain(app.core, id, 'hour')).toMatchObject({ result: null });
    expect(await app.pending()).toEqual([]);
});
