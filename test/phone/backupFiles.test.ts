import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { MINUTE_MS } from '@/constants/limits';
import { backupFiles } from '@/lib/backupFiles';

// expo-file-system's own JavaScript runs here, over the in-memory native module that it ships for Jest.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const isIos = Platform.OS === 'ios';
const shareSheet = jest.mocked(shareAsync);
const picker = jest.spyOn(File, 'pickFileAsync');

const filesIn = (folder: Directory): File[] => folder.list().flatMap((entry) => (entry instanceof Directory ? filesIn(entry) : [entry]));
const copies = () => filesIn(Paths.cache).map((file) => file.textSync());

/** On Android this is the user's own file. On iOS it is the system's copy of it. */
function choose(content: string | Uint8Array) {
    const chosen = new File(Paths.document, 'from mail.txt');
    chosen.write(content);
    picker.mockResolvedValue({ result: new File(chosen.uri), canceled: false });
    return chosen;
}

beforeEach(() => {
    jest.useFakeTimers({ advanceTimers: 1 });
    shareSheet.mockReset();
});

afterEach(async () => {
    await backupFiles.removeCopies();
    jest.runOnlyPendingTimers();
    jest.useRealTimers();
});

test('the share sheet gets one JSON file made of the parts', async () => {
    let shared;
    shareSheet.mockImplementation(async (uri, { mimeType }) => void (shared = { name: new File(uri).name, text: new File(uri).textSync(), mimeType }));
    await backupFiles.share('backup.json', ['{"a":', '"שלום 👩‍👩‍👧"', '}']);
    expect(shared).toEqual({ name: 'backup.json', text: '{"a":"שלום 👩‍👩‍👧"}', mimeType: 'application/json' });
});

test(isIos ? 'the copy goes as the sheet closes' : 'each copy stays while the receiving app may be reading it, then goes', async () => {
    await backupFiles.share('backup.json', ['first']);
    await backupFiles.share('backup.json', ['second']);
    jest.advanceTimersByTime(9 * MINUTE_MS);
    expect(copies()).toEqual(isIos ? [] : ['first', 'second']);
    jest.advanceTimersByTime(MINUTE_MS);
    expect(copies()).toEqual([]);
});

test('a failed share is reported, and leaves no copy', async () => {
    shareSheet.mockRejectedValue(new Error('No activity'));
    await expect(backupFiles.share('backup.json', ['{}'])).rejects.toThrow('No activity');
    expect(copies()).toEqual([]);
});

test('a copy left by an app that died with the sheet open is removed, and nothing else is', async () => {
    const unrelated = new File(Paths.cache, 'font.ttf');
    unrelated.write('font');
    shareSheet.mockReturnValue(new Promise(() => {}));
    void backupFiles.share('backup.json', ['{}']);
    expect(copies()).toContain('{}');

    await backupFiles.removeCopies();
    expect(copies()).toEqual(['font']);
    unrelated.delete();
});

test('any type of file can be picked, and backing out is no error', async () => {
    picker.mockResolvedValue({ result: null, canceled: true });
    expect(await backupFiles.pick()).toBeNull();
    expect(picker).toHaveBeenLastCalledWith({ mimeTypes: ['*/*'] });
});

test(isIos ? "the picker's copy goes once it is read" : "the user's file is read and left alone", async () => {
    const chosen = choose('Café');
    const picked = await backupFiles.pick();
    expect(picked.size).toBe(5);
    expect(await picked.readText()).toBe('Café');
    expect(chosen.exists).toBe(!isIos);
    expect(copies()).toEqual([]);
});

test('a file that is never read leaves no copy either', async () => {
    const chosen = choose('Too large');
    await backupFiles.pick();
    jest.advanceTimersByTime(10 * MINUTE_MS);
    expect(chosen.exists).toBe(!isIos);
    expect(copies()).toEqual([]);
});

test('a large file comes through whole, with letters split between slices, and never whole in the Java heap', async () => {
    const text = `.${'👩'.repeat(300_000)}`;
    const chosen = choose(text);
    // The first size asked for is the picked file's.
    const size = jest.spyOn(Object.getPrototypeOf(File.prototype), 'size', 'get').mockReturnValueOnce(60_000_000);
    const readWhole = jest.spyOn(File.prototype, 'bytes');

    expect((await (await backupFiles.pick()).readText()) === text).toBe(true);
    expect(readWhole).toHaveBeenCalledTimes(isIos ? 1 : 0);
    expect(chosen.exists).toBe(!isIos);
    expect(copies()).toEqual([]);
    size.mockRestore();
    readWhole.mockRestore();
});

test('text that is not UTF-8 is refused, not changed', async () => {
    choose(Uint8Array.from(Buffer.from('Café au lait', 'latin1')));
    await expect((await backupFiles.pick()).readText()).rejects.toThrow();
    expect(copies()).toEqual([]);
});
