const light = {
    page: '#f4f6f9',
    bar: '#ffffff',
    card: '#ffffff',
    field: '#f7f9fc',
    tile: '#f2f2f2',
    hairline: '#eef0f4',
    outline: '#848e9e',
    text: '#1a1a2e',
    textSoft: '#555555',
    textMuted: '#646b78',
    brand: '#2ecc71',
    onBrand: '#0d2b1a',
    brandInk: '#1a7641',
    onBrandInk: '#ffffff',
    brandTint: '#e0f7ea',
    danger: '#c0392b',
    onDanger: '#ffffff',
    dangerTint: '#fdecea',
    warning: '#b45309',
    warningTint: '#fef6e4',
    backdrop: 'rgba(17, 17, 17, 0.45)',
    pencil: '#dde3ea',
    // For illustrations.
    paper: '#ffffff',
    leaf: '#1f9d57',
    sun: '#fbbf24'
};

export type Palette = typeof light;

const dark: Palette = {
    page: '#111111',
    bar: '#141414',
    card: '#1e1e1e',
    field: '#262626',
    tile: '#262626',
    hairline: '#2a2a2a',
    outline: '#737373',
    text: '#f0f0f0',
    textSoft: '#b0b0b0',
    textMuted: '#a0a0a0',
    brand: '#2ecc71',
    onBrand: '#0d2b1a',
    brandInk: '#2ecc71',
    onBrandInk: '#0d2b1a',
    brandTint: '#20382a',
    danger: '#f87171',
    onDanger: '#3a1212',
    dangerTint: '#3a1212',
    warning: '#f39c12',
    warningTint: '#3a2a00',
    backdrop: 'rgba(0, 0, 0, 0.7)',
    paper: '#333333',
    pencil: '#555555',
    leaf: '#1f9d57',
    sun: '#fbbf24'
};

export const PALETTES = { light, dark };

export const AVATAR_COLORS = ['#c084fc', '#818cf8', '#60a5fa', '#4ade80', '#fb923c', '#f472b6'] as const;
export const AVATAR_INK = '#1a1a2e';

export const SHADOWS = {
    card: '0 2px 8px rgba(0, 0, 0, 0.05)',
    button: '0 4px 8px rgba(46, 204, 113, 0.3)',
    fab: '0 6px 10px rgba(46, 204, 113, 0.35)'
};

export type ColorName = keyof Palette;

/** An ink and the tint that it reads well on. */
export const TONES = {
    brand: { ink: 'brandInk', tint: 'brandTint' },
    neutral: { ink: 'textSoft', tint: 'tile' },
    warning: { ink: 'warning', tint: 'warningTint' },
    danger: { ink: 'danger', tint: 'dangerTint' }
} as const satisfies Record<string, { ink: ColorName; tint: ColorName }>;

export type Tone = keyof typeof TONES;
