import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';

import { PROJECT_ROOT } from '@/scripts/expo-cli';

/** Where the preview is exported to, and served from. */
export const PREVIEW_DIR = path.resolve(PROJECT_ROOT, process.env.PREVIEW_DIR || 'dev/dist');

export interface Site {
    url: string;
    close(): Promise<void>;
}

/** Serves an exported site on a free loopback port. */
export async function serveSite(folder: string = PREVIEW_DIR): Promise<Site> {
    if (!existsSync(path.join(folder, 'index.html'))) throw new Error(`${folder} holds no exported site. "npm run export:dev" exports the preview.`);

    const server = createServer(sirv(folder, { etag: true })).listen(0, '127.0.0.1');
    await once(server, 'listening');
    return {
        url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
        close: async () => {
            server.close().closeAllConnections();
            await once(server, 'close');
        }
    };
}
