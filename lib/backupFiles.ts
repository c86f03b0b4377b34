import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { MINUTE_MS } from '@/constants/limits';
import type { BackupFiles, PickedFile } from '@/types/backup';
import { yieldToScreen } from '@/utils/sleep';

const COPY_LIFETIME_MS = 10 * MINUTE_MS;
const SLICE_BYTES = 500_000;
/** Android reads a file whole by holding it two or three times over in the Java heap, which can be under 200 MB. */
const WHOLE_READ_BYTES = 30_000_000;

const copiesFolder = (): Directory => new Directory(Paths.cache, 'backups');

let copiesMade = 0;

/** Each copy has a folder to itself, so a second export never writes over one that is still being sent. */
function placeForCopy(fileName: string): File {
    const folder = new Directory(copiesFolder(), `${Date.now()}-${copiesMade++}`);
    folder.create({ intermediates: true });
    return new File(folder, fileName);
}

function discard(copy: File): void {
    try {
        copy.parentDirectory.delete();
    } catch {
        // Either it has gone already, or the next launch removes it.
    }
}

function discardLater(copy: File): void {
    setTimeout(() => discard(copy), COPY_LIFETIME_MS);
}

/** Throws on anything but UTF-8, where `File.text()` would quietly change the letters. */
async function decode(bytes: Uint8Array): Promise<string> {
    const decoder = new TextDecoder('utf-8', { fatal: true });
    const slices: string[] = [];
    for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
        if (start > 0) await yieldToScreen();
        slices.push(decoder.decode(bytes.subarray(start, start + SLICE_BYTES), { stream: true }));
    }
    return slices.join('');
}

function readInSlices(file: File): Uint8Array {
    const bytes = new Uint8Array(file.size);
    const handle = file.open(FileMode.ReadOnly);
    try {
        for (let start = 0; start < bytes.length; start += SLICE_BYTES) bytes.set(handle.readBytes(SLICE_BYTES), start);
        return bytes;
    } finally {
        handle.close();
    }
}

/** Android hands over the user's own file, which must never be moved or deleted. */
function fromOriginal(original: File): PickedFile {
    const { size } = original;
    const readText = async (): Promise<string> => {
        if (size <= WHOLE_READ_BYTES) return decode(await original.bytes());
        // A handle on another app's file lets go of its descriptor, which can then close in the middle of a read.
        const copy = placeForCopy('picked');
        try {
            await original.copy(copy);
            return await decode(readInSlices(copy));
        } finally {
            discard(copy);
        }
    };
    return { size, readText };
}

/** iOS hands over a copy in a temporary folder, and leaves it there. */
async function fromSystemCopy(picked: File): Promise<PickedFile> {
    const copy = placeForCopy('picked');
    await picked.move(copy);
    // One that is too large is never read.
    discardLater(copy);
    return { size: copy.size, readText: async () => decode(await copy.bytes().finally(() => discard(copy))) };
}

export const backupFiles: BackupFiles = {
    async share(fileName, parts) {
        const copy = placeForCopy(fileName);
        try {
            copy.create();
            // As bytes through a handle, because on iOS an appending `write` crashes on a full disk.
            const handle = copy.open(FileMode.WriteOnly);
            try {
                for (const part of parts) handle.writeBytes(new TextEncoder().encode(part));
            } finally {
                handle.close();
            }
            await shareAsync(copy.uri, { mimeType: 'application/json', dialogTitle: 'Keep your backup' });
        } catch (error) {
            discard(copy);
            throw error;
        }
        // iOS answers once the receiving app has finished. Android can answer before it has begun to read.
        if (Platform.OS === 'ios') discard(copy);
        else discardLater(copy);
    },

    async pick() {
        // Any type, since mail and cloud drives rename and relabel files.
        const { result } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
        if (!result) return null;
        return Platform.OS === 'ios' ? fromSystemCopy(result) : fromOriginal(result);
    },

    async removeCopies() {
        const folder = copiesFolder();
        if (folder.exists) folder.delete();
    }
};
