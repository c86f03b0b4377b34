import type { LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome.exe'];
const MAC_APPS = ['Chromium', 'Google Chrome'];
const WINDOWS_PROGRAMS = ['Chromium/Application/chrome.exe', 'Google/Chrome/Application/chrome.exe', 'Microsoft/Edge/Application/msedge.exe'];

const QUIET_FLAGS = ['--disable-gpu', '--disable-quic', '--no-first-run', '--disable-background-networking', '--disable-component-update', '--disable-sync'];

const within = (folders: (string | undefined)[], files: string[]): string[] => files.flatMap((file) => folders.flatMap((folder) => (folder ? [path.join(folder, file)] : [])));

function findChromium(): string {
    const usualPlaces = [
        ...within((process.env.PATH ?? '').split(path.delimiter), COMMANDS),
        ...MAC_APPS.map((name) => `/Applications/${name}.app/Contents/MacOS/${name}`),
        ...within([process.env.LOCALAPPDATA, process.env.PROGRAMFILES, process.env['PROGRAMFILES(X86)']], WINDOWS_PROGRAMS)
    ];
    const found = process.env.CHROMIUM_PATH || usualPlaces.find((place) => existsSync(place));
    if (!found) throw new Error('Chromium was not found. Install Chromium or Chrome, or set CHROMIUM_PATH to its executable.');
    return found;
}

/** For Playwright: the installed Chromium, with its own network traffic turned off. */
export function chromiumOptions(): LaunchOptions {
    return { executablePath: findChromium(), args: QUIET_FLAGS };
}
