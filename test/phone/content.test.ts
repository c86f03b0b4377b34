import { MINUTE_MS } from '@/constants/limits';
import { isAndroid, startPhone } from '@/test/phone/support/phone';

async function ring(body: string, fields = {}) {
    const phone = await startPhone();
    const note = await phone.write(body, 2, fields);
    await phone.leave();
    await phone.wait(3 * MINUTE_MS);
    expect(phone.system.rung).toHaveLength(1);
    return { note, shown: phone.system.rung[0] };
}

test.each(['I <3 you', 'a<b and more', '<3', '<me@x.org>', '&amp;', '&copy=2', 'a < b, R&D', '<br>', '100%', 'one\n\nthree', ' set  in\n   further', 'שלום 👩‍👩‍👧'])(
    '%j shows as typed',
    async (body) => {
        expect((await ring(body)).shown).toMatchObject({ text: body, expandedText: body });
    }
);

test('the sender shows as typed', async () => {
    expect((await ring('Hello', { senderName: '<Me> &amp; I' })).shown.title).toBe('<Me> &amp; I');
});

test('a long note expands', async () => {
    expect((await ring('word '.repeat(400))).shown.expandedText).toMatch(/^(word ){199}word…$/);
});

test('an alert makes a sound', async () => {
    expect((await ring('Hello')).shown.audible).toBe(true);
});

if (isAndroid) {
    test("no bracket of the user's reaches the HTML parser", async () => {
        expect((await ring('<b>')).shown.notification.body).toBe('&lt;b&gt;');
    });

    test('an alert has our icon and its time, and rings on Android 7, which has no channels', async () => {
        expect((await ring('Hello')).shown.notification.android).toMatchObject({ smallIcon: 'notification_icon', showTimestamp: true, importance: 4, sound: 'default' });
    });
} else {
    test('alerts are grouped by thread', async () => {
        const { note, shown } = await ring('Hello');
        expect(shown.group).toBe(note.threadId);
    });
}

test('the test alert rings, and offers no actions', async () => {
    const phone = await startPhone();
    await phone.finish(phone.core.reconcile({ sendTest: true }));
    await phone.wait(MINUTE_MS);
    expect(phone.system.rung).toMatchObject([{ title: 'Morrowpost', audible: true, actions: [] }]);
});

test('each alert is listed exactly as it was asked for', async () => {
    const phone = await startPhone();
    const { scheduler } = phone.core;
    const fireAt = '2026-06-02T07:00:00.000Z';
    await scheduler.scheduleOnce('once', new Date('2026-06-02T07:00:00.123Z'), 'A & B', 'I <3\n  you', { threadId: 't', messageId: 'm', routineId: undefined });
    await scheduler.scheduleWeekly('weekly', 2, 9, 0, 'Me', 'Run', { threadId: 't', routineId: 'r' }, new Date(fireAt));
    await scheduler.scheduleDaily('daily', 9, 0, 'Me', 'Walk', {}, new Date(fireAt));
    await phone.wait(MINUTE_MS);

    expect((await scheduler.listScheduled()).sort((a, b) => a.id.localeCompare(b.id))).toEqual([
        { id: 'daily', title: 'Me', body: 'Walk', data: {}, fireAt, repeat: { weekday: null, hour: 9, minute: 0 } },
        { id: 'once', title: 'A & B', body: 'I <3\n  you', data: { threadId: 't', messageId: 'm' }, fireAt: '2026-06-02T07:00:00.123Z', repeat: null },
        { id: 'weekly', title: 'Me', body: 'Run', data: { threadId: 't', routineId: 'r' }, fireAt, repeat: { weekday: 2, hour: 9, minute: 0 } }
    ]);
});

test('a reconcile with nothing due arms nothing again', async () => {
    const phone = await startPhone('2026-06-01T08:00:00.400');
    await phone.write('I <3 you', 30);
    await phone.addRoutine();
    await phone.wait(MINUTE_MS);
    const create = jest.spyOn(phone.system.native, 'createTriggerNotification');
    await phone.finish(phone.core.reconcile());
    expect(create).not.toHaveBeenCalled();
    expect(phone.system.armed()).toHaveLength(8);
});

test('a trigger that cannot be read is cancelled, and stops nothing else', async () => {
    const phone = await startPhone();
    await phone.system.native.createTriggerNotification({ id: 'stray' }, { timestamp: Date.now() + 60 * MINUTE_MS });
    await phone.wait(MINUTE_MS);
    const note = await phone.write('Hello', 2);
    expect(phone.system.armed()).toMatchObject([{ id: `message:${note.id}` }]);
});
