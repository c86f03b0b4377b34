import { existsSync, readdirSync } from 'node:fs';

import { runExpo } from '@/scripts/expo-cli';
import { PREVIEW_DIR } from '@/scripts/serve-site';

const present = existsSync(PREVIEW_DIR) ? readdirSync(PREVIEW_DIR) : [];
if (present.length > 0 && !present.includes('index.html'))
    throw new Error(`Exporting would erase ${PREVIEW_DIR}, which is not an earlier export. Set PREVIEW_DIR to another folder.`);

runExpo(['export', '--platform', 'web', '--output-dir', PREVIEW_DIR]);
