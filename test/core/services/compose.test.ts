import { editMessage, scheduleMessage, storeDraft } from '@/services/composeService';
import { deleteMessage } from '@/services/messageService';
import { changeSettings } from '@/services/settingsService';
import { startApp } from '@/test/support/app';
import { exactly, inMinutes, messageForm } from '@/test/support/forms';
import { EVERYTHING } from '@/test/support/records';
import type { Message, MessageForm } from '@/types/entities';
import { exactTiming } from '@/utils/delivery-time';

const formOf = ({ body, threadId, sealed, deliverAt }: Message, changes: Partial<MessageForm>) =>
    messageForm({ body, threadId, sealed, timing: exactTiming(new Date(deliverAt)), ...changes });

describe('timing', () => {
    test('"In…" counts milliseconds from the moment of saving, also over a clock change', async () => {
        const app = await startApp({ zone: 'Europe/Berlin', now: '2026-03-28T11:00:42.123Z' });
        expect(await app.write({ timing: inMinutes(1440 + 123) })).toMatchObject({ deliverAt: '2026-03-29T13:03:42.123Z' });
    });

    test.each([
        ['has no seconds', '2026-02-01', '09:15', '2026-02-01T08:15'],
        ['that does not exist moves forward by the gap', '2026-03-29', '02:30', '2026-03-29T01:30'],
        ['that happens twice is the first', '2026-10-25', '02:30', '2026-10-25T00:30']
    ])('an exact time %s', async (_, date, time, expected) => {
        const app = await startApp({ zone: 'Europe/Berlin', now: '2026-01-01T12:00:42.123' });
        expect(await app.write({ timing: exactly(date, time) })).toMatchObject({ deliverAt: `${expected}:00.000Z` });
    });

    test.each([
        ['yesterday', '2026-05-31', '09:00'],
        ['just under a minute ahead', '2026-06-01', '08:01']
    ])('a time %s is refused, and leaves no thread or question behind', async (_, date, time) => {
        const app = await startApp({ now: '2026-06-01T08:00:00.001' });
        expect(await scheduleMessage(app.core, 'n', messageForm({ timing: exactly(date, time) }))).toMatchObject({ result: { refused: 'past' } });
        expect([await app.threads(), app.scheduler.calls]).toEqual([[], []]);
    });

    test('a time exactly a minute ahead is taken', async () => {
        const app = await startApp();
        expect(await app.write({ timing: exactly('2026-06-01', '08:01') })).toMatchObject({ status: 'pending' });
    });
});

describe('saving', () => {
    test('twice at once makes one note', async () => {
        const app = await startApp();
        const [first, second] = await Promise.all([1, 2].map(() => scheduleMessage(app.core, 'n', messageForm())));
        expect([first, second]).toMatchObject([1, 2].map(() => ({ result: { saved: { id: 'n' } } })));
        expect([await app.pending(), await app.threads(), app.scheduler.armed].map(({ length }) => length)).toEqual([1, 1, 1]);
    });

    test('stores the body as typed, and nothing of an invalid form', async () => {
        const app = await startApp();
        await expect(app.write({ body: ' ' })).rejects.toThrow('Write a message first.');
        expect(await app.threads()).toEqual([]);
        await app.write({ body: '  I <3 you\n\n' });
        expect([await app.pending(), app.scheduler.armed]).toMatchObject([1, 2].map(() => [{ body: '  I <3 you\n\n' }]));
    });

    test('remembers the thread last written to', async () => {
        const app = await startApp();
        const [{ threadId }] = await app.writeMany(2);
        await app.write({ threadId });
        expect(await app.settings()).toMatchObject({ lastThreadId: threadId });
    });

    test('to a thread that has been deleted starts a new one', async () => {
        const app = await startApp();
        await app.write({ threadId: 'gone' });
        expect(await app.pending()).toMatchObject([{ senderName: 'Your Past' }]);
    });

    test('with pending text hidden still puts the text in the alert', async () => {
        const app = await startApp();
        await changeSettings(app.core, { hidePendingText: true });
        await app.write();
        expect(app.scheduler.armed).toMatchObject([{ body: 'Drink water' }]);
    });
});

describe('editing', () => {
    test('the time rings at the new time only', async () => {
        const app = await startApp();
        const note = await app.write({ timing: inMinutes(60) });
        await editMessage(app.core, note.id, formOf(note, { timing: inMinutes(3) }));
        await app.scheduler.advanceTo('2026-06-02T00:00');
        expect(app.ringTimes()).toEqual(['2026-06-01 08:03']);
    });

    test.each([
        ['seconds before it is due', '2026-06-01T08:00:42.123Z'],
        ['in the second pass of a repeated hour', '2026-10-25T01:20:42.123Z']
    ])('a typo keeps the moment to the millisecond, even %s', async (_, now) => {
        const app = await startApp({ zone: 'Europe/Berlin', now });
        const note = await app.write();
        app.clock.set(Date.parse(note.deliverAt) - 5000);
        await editMessage(app.core, note.id, formOf(note, { body: 'Fixed' }));
        expect(await app.pending()).toMatchObject([{ body: 'Fixed', deliverAt: note.deliverAt, createdAt: now, updatedAt: app.clock.now().toISOString() }]);
        expect(app.scheduler.armed).toMatchObject([{ body: 'Fixed', fireAt: note.deliverAt }]);
    });

    test('to a past time is refused, and changes nothing', async () => {
        const app = await startApp();
        const note = await app.write();
        const before = await app.pending();
        expect(await editMessage(app.core, note.id, formOf(note, { body: 'New', timing: exactly('2026-06-01', '08:00') }))).toMatchObject({ result: { refused: 'past' } });
        expect(await app.pending()).toEqual(before);
    });

    test('a note that fell due meanwhile is refused, and the note arrives as it was', async () => {
        const app = await startApp();
        const note = await app.write();
        app.clock.set(note.deliverAt);
        expect(await editMessage(app.core, note.id, formOf(note, { body: 'New', timing: inMinutes(5) }))).toMatchObject({ result: { refused: 'not-pending' } });
        expect(await app.delivered()).toMatchObject([{ body: 'Drink water' }]);
    });
});

describe('a sealed note', () => {
    test('can be moved, but neither reworded nor unsealed', async () => {
        const app = await startApp();
        const note = await app.write({ body: 'Secret', sealed: true });
        await editMessage(app.core, note.id, formOf(note, { body: 'Mask', sealed: false, timing: inMinutes(60) }));
        expect(await app.pending()).toMatchObject([{ body: 'Secret', sealed: true, deliverAt: '2026-06-01T09:00:00.000Z' }]);
    });

    test('can be made from an open one, and deleted', async () => {
        const app = await startApp();
        const note = await app.write();
        await editMessage(app.core, note.id, formOf(note, { body: 'Last words', sealed: true }));
        expect(await app.pending()).toMatchObject([{ body: 'Last words', sealed: true }]);
        await deleteMessage(app.core, note.id);
        expect([await app.pending(), app.scheduler.armed]).toEqual([[], []]);
    });

    test('is in no search or snippet until it arrives, and then rings with its text', async () => {
        const app = await startApp();
        const search = () => app.core.read((reader) => reader.searchDelivered('secret', EVERYTHING));
        await app.write({ body: 'Secret', sealed: true });
        expect([await search(), await app.threads()]).toMatchObject([[], [{ snippet: null }]]);
        await app.scheduler.advanceTo('2026-06-01T12:00');
        expect([await search(), app.rungBodies()]).toMatchObject([[{ body: 'Secret' }], ['Secret']]);
    });
});

describe('a draft', () => {
    const draft = messageForm({ body: 'Half a', threadId: 't', sealed: true, timing: { ...inMinutes(5), hours: '1.' } });

    test('outlives the process as typed, arms nothing, and can be discarded', async () => {
        const app = await startApp();
        await storeDraft(app.core, draft);
        const next = await startApp({ bytes: app.db.export() });
        expect([await next.draft(), await next.threads(), app.scheduler.calls]).toEqual([draft, [], []]);
        await storeDraft(next.core, null);
        expect(await next.draft()).toBeNull();
    });

    test('is cleared by a Save that comes on its heels', async () => {
        const app = await startApp();
        await Promise.all([storeDraft(app.core, draft), app.write()]);
        expect(await app.draft()).toBeNull();
    });

    test('is kept by a refused Save, and by a Save of something else', async () => {
        const app = await startApp();
        await storeDraft(app.core, draft);
        await scheduleMessage(app.core, 'past', messageForm({ timing: exactly('2020-01-01', '09:00') }));
        await scheduleMessage(app.core, 'other', messageForm(), { keepDraft: true });
        expect(await app.draft()).toEqual(draft);
    });
});
