import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { runExpo, scratchFolder } from '@/scripts/native/expo';

const MAX_BYTECODE_BYTES = 4_000_000;
const FONTS = ['Feather', 'Kanit_400Regular', 'Kanit_700Bold'];
const PLATFORMS = ['android', 'ios'] as const;

interface Metadata {
    fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string; assets: { path: string; ext: string }[] }>;
}

const output = scratchFolder();
runExpo('export', ...PLATFORMS.flatMap((platform) => ['--platform', platform]), '--source-maps', '--dump-assetmap', '--output-dir', output);

const readJson = <Shape>(path: string): Shape => JSON.parse(readFileSync(join(output, path), 'utf8')) as Shape;

const { fileMetadata } = readJson<Metadata>('metadata.json');
const assetMap = Object.values(readJson<Record<string, { name: string; fileHashes: string[] }>>('assetmap.json'));

for (const platform of PLATFORMS) {
    const { bundle, assets } = fileMetadata[platform];

    test(`the ${platform} bundle holds the real adapters, and no tooling`, () => {
        const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
        assert.ok(sources.includes('/lib/notifee/adapter.ts'));
        const tooling = sources.filter((source) => /^\/(dev|test|bench|scripts)\//.test(source));
        assert.deepEqual(tooling, []);
    });

    test(`the ${platform} bundle holds only the fonts that are drawn`, () => {
        const fonts = assets.filter(({ ext }) => /^(ttf|otf|woff2?)$/.test(ext));
        assert.deepEqual(fonts.map(({ path }) => assetMap.find(({ fileHashes }) => fileHashes.some((hash) => path.endsWith(hash)))?.name).sort(), FONTS);
    });

    const { size } = statSync(join(output, bundle));
    test(`the ${platform} bundle is ${(size / 1e6).toFixed(2)} MB of Hermes bytecode, and may be ${(MAX_BYTECODE_BYTES / 1e6).toFixed(2)}`, () => {
        assert.match(bundle, /\.hbc$/);
        assert.ok(size <= MAX_BYTECODE_BYTES, `${size - MAX_BYTECODE_BYTES} bytes over`);
    });
}
