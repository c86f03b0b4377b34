import { PAGE_SIZE } from '@/constants/metrics';
import { openingRange, readThreadPage, search } from '@/services/browseService';
import { createHarness } from '@/test/support/harness';
import { newMessage } from '@/utils/new-message';

const AT = '2026-01-01T00:00:00.000Z';

/** All at one instant, so that only the id tells their order. */
async function storeThread(length) {
    const { repository } = await createHarness();
    const messages = Array.from({ length }, (_, index) =>
        newMessage({ id: String(1000 + index), threadId: 't', body: 'Tea', status: 'delivered', deliverAt: AT, deliveredAt: AT, createdAt: AT })
    );
    await repository.transaction(async (store) => {
        await store.putThreads([{ id: 't', senderName: 'Teacher', createdAt: AT }]);
        await store.putMessages(messages);
    });
    return { repository, messages };
}

test.each([undefined, 0, PAGE_SIZE - 1, PAGE_SIZE, 3 * PAGE_SIZE - 1])('paging both ways from message %s gives each message once, in order', async (index) => {
    const { repository, messages } = await storeThread(3 * PAGE_SIZE);
    const read = (range) => repository.read((reader) => readThreadPage(reader, 't', range));

    let page = await read(openingRange(messages[index]));
    expect(page.messages).toContainEqual(messages.at(index ?? -1));
    while (page.newer) page = await read(page.newer);
    // A refresh starts from the newest page that is loaded, and works back.
    const seen = [...page.messages];
    while (page.older) seen.unshift(...(page = await read(page.older)).messages);
    expect(seen).toEqual(messages);
});

test('search pages through the matching senders and then the notes, without a gap or a repeat', async () => {
    const { repository } = await storeThread(4);
    const pages = await Promise.all([0, 2, 4].map((offset) => repository.read((reader) => search(reader, 'tea', { offset, limit: 2 }))));
    const [first, ...rest] = pages.flat().map(({ found }) => found?.id);
    expect([first, rest.sort()]).toEqual([undefined, ['1000', '1001', '1002', '1003']]);
});
