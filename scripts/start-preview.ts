import { createServer } from 'node:net';
import { setTimeout as pause } from 'node:timers/promises';

import { runExpo } from '@/scripts/expo-cli';
import { ignore } from '@/utils/queue';

// The browser keeps notes by port, so the same one is used whenever it is free.
const USUAL_PORT = Number(process.env.PORT || 8081);
const POLL_MS = 250;

function isFree(port: number): Promise<boolean> {
    return new Promise((resolve) => {
        const server = createServer().on('error', (error: NodeJS.ErrnoException) => resolve(error.code !== 'EADDRINUSE'));
        server.listen(port, 'localhost', () => server.close(() => resolve(true)));
    });
}

async function waitForPage(url: string): Promise<string> {
    for (;;) {
        const response = await fetch(url).catch(ignore);
        if (response?.ok) return response.text();
        await pause(POLL_MS);
    }
}

/** Metro compiles a screen when it is first opened, and that tap seems to do nothing. Turning that off breaks SQLite's worker, so fill its cache instead. */
async function compileEveryScreen(url: string, page: string): Promise<void> {
    const source = /<script src="([^"]+)"/.exec(page)?.[1];
    if (!source) return;
    const bundle = new URL(source, url);
    bundle.searchParams.set('lazy', 'false');
    await (await fetch(bundle)).arrayBuffer();
}

async function startPreview(): Promise<void> {
    let port = USUAL_PORT;
    while (!(await isFree(port))) port++;
    const url = `http://localhost:${port}`;

    // Expo stops if it fails to open a browser, so that is done here.
    runExpo(['start', '--web', '--localhost', '--port', String(port)], { BROWSER: 'none' });
    const page = await waitForPage(url);
    console.log('Building. The first time can take a minute.');
    // Metro reports a failure itself, here and in the page.
    await compileEveryScreen(url, page).catch(ignore);

    console.log(`\nMorrowpost is running at ${url}\n`);
    if (process.env.BROWSER === 'none' || !process.stdout.isTTY) return;
    const { default: open } = await import('open');
    await open(url).catch(() => console.log('Open that address in a browser.'));
}

void startPreview();
