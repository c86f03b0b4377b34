import { type Palette, PALETTES } from '@/constants/palette';
import { FONTS } from '@/constants/typography';
import { usePhoneState } from '@/dev/phone/state';

/** Gives the preview's style sheets the app's colours and fonts, and keeps the page in the app's theme. */
export function applyTheme(): void {
    const { style } = document.documentElement;
    for (const token of Object.keys(PALETTES.light) as (keyof Palette)[]) style.setProperty(`--${token}`, `light-dark(${PALETTES.light[token]}, ${PALETTES.dark[token]})`);
    for (const [weight, family] of Object.entries(FONTS)) style.setProperty(`--${weight}`, `${family}, system-ui, sans-serif`);
    usePhoneState.subscribe(({ colorScheme }) => style.setProperty('color-scheme', colorScheme));
}
