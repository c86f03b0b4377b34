import { type ChildProcess, spawn } from 'node:child_process';
import path from 'node:path';

export const PROJECT_ROOT = path.dirname(__dirname);
export const EXPO_CLI = require.resolve('expo/bin/cli');

// Without the last, `expo start` tries to download its DevTools.
export const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Runs Expo's command line on the preview, with no need of a network. This process stops with it, and takes its exit code. */
export function runExpo(args: string[], env: Record<string, string> = {}): ChildProcess {
    const expo = spawn(process.execPath, [EXPO_CLI, ...args], {
        cwd: path.join(PROJECT_ROOT, 'dev'),
        stdio: 'inherit',
        env: { ...OFFLINE, ...process.env, ...env }
    });
    for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
    return expo.on('exit', (code) => process.exit(code ?? 1));
}
