/** Weight is chosen by family. */
export const FONTS = { regular: 'Kanit-Regular', bold: 'Kanit-Bold' } as const;

export const TYPE_SCALE = {
    headline: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 38, letterSpacing: -0.3 },
    tabTitle: { fontFamily: FONTS.bold, fontSize: 26, lineHeight: 36, letterSpacing: -0.3 },
    pushedTitle: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 32, letterSpacing: 0.3 },
    title: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 26 },
    strong: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 22 },
    body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
    smallStrong: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 20 },
    small: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 20 },
    captionStrong: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 18 },
    caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 18 },
    section: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 18, letterSpacing: 0.8, textTransform: 'uppercase' },
    label: { fontFamily: FONTS.bold, fontSize: 11, lineHeight: 16, letterSpacing: 0.6, textTransform: 'uppercase' },
    tinyStrong: { fontFamily: FONTS.bold, fontSize: 11, lineHeight: 16 },
    tiny: { fontFamily: FONTS.regular, fontSize: 11, lineHeight: 16 }
} as const;

export type TextVariant = keyof typeof TYPE_SCALE;
