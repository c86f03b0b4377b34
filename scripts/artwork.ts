import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { PALETTES } from '@/constants/palette';
import { chromiumOptions } from '@/scripts/chromium';

interface Picture {
    size: number;
    /** The mark's share of the width. */
    scale: number;
    style?: string;
}

const EMERALD = `background: ${PALETTES.light.brand};`;
const ALL_WHITE = '--envelope: #fff;';

// Android crops launcher layers and the splash to a circle about three fifths as wide as the picture.
const PICTURES: Record<string, Picture> = {
    icon: { size: 1024, scale: 0.68, style: EMERALD },
    'adaptive-icon': { size: 1024, scale: 0.44 },
    'monochrome-icon': { size: 1024, scale: 0.44, style: ALL_WHITE },
    splash: { size: 1024, scale: 0.66 },
    'notification-icon': { size: 96, scale: 0.96, style: ALL_WHITE },
    favicon: { size: 96, scale: 0.76, style: `${EMERALD} border-radius: 22%;` }
};

async function renderArtwork(): Promise<void> {
    const mark = readFileSync('assets/mark.svg', 'utf8');
    const browser = await chromium.launch(chromiumOptions());
    try {
        const page = await browser.newPage();
        for (const [name, { size, scale, style = '' }] of Object.entries(PICTURES)) {
            await page.setViewportSize({ width: size, height: size });
            await page.setContent(
                `<style>main { position: fixed; inset: 0; display: grid; place-items: center; ${style} } svg { width: ${scale * 100}%; }</style><main>${mark}</main>`
            );
            await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
        }
    } finally {
        await browser.close();
    }
}

void renderArtwork();
