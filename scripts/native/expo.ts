import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { EXPO_CLI, OFFLINE } from '@/scripts/expo-cli';

/** Runs Expo's CLI with no network and no questions. Its output shows only if it fails. */
export function runExpo(...args: string[]): void {
    const env = { ...process.env, CI: '1', ...OFFLINE };
    execFileSync(process.execPath, [EXPO_CLI, ...args], { env, encoding: 'utf8', stdio: 'pipe' });
}

/** An empty folder that is removed when the process ends. */
export function scratchFolder(): string {
    const folder = mkdtempSync(join(tmpdir(), 'morrowpost-'));
    process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
    return folder;
}
