import { createServer } from 'node:net';
import { setTimeout as pause } from 'node:timers/promises';

import { runExpo } from '@/scripts/expo-cli';

// The browser keeps notes by port, so the same one is used whenever it is free.
const USUAL_PORT = Number(process.env.PORT ?? 8081);
const POLL_MS = 250;

function isFree(port: number): Promise<boolean> {
    return new Promise((resolve) => {
        const server = createServer().on('error', (error: NodeJS.ErrnoException) => resolve(error.code !== 'EADDRINUSE'));
        server.listen(port, 'localhost', () => server.close(() => resolve(true)));
    });
}

async function startPreview(): Promise<void> {
    let port = USUAL_PORT;
    while (!(await isFree(port))) port++;
    const url = `http://localhost:${port}`;

    // Expo stops if it fails to open a browser, so that is done here.
    runExpo(['start', '--web', '--localhost', '--port', String(port)], { BROWSER: 'none' });
    while (!(await fetch(url, { method: 'HEAD' }).catch(() => null))) await pause(POLL_MS);

    console.log(`\nMorrowpost is running at ${url}\n`);
    if (process.env.BROWSER === 'none' || !process.stdout.isTTY) return;
    const { default: open } = await import('open');
    await open(url).catch(() => console.log('Open that address in a browser.'));
}

void startPreview();
