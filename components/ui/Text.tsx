import type { ReactNode, Ref } from 'react';
import { I18nManager, StyleSheet, Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import { type ColorName, type Palette, PALETTES } from '@/constants/palette';
import { FONTS, type TextVariant, TYPE_SCALE } from '@/constants/typography';
import { useIsDark } from '@/hooks/usePalette';
import { isRightToLeft, needsSystemFont } from '@/utils/script';

// Text is most of every screen, so its styles are made once.
const inksOf = (palette: Palette): Record<string, TextStyle> => StyleSheet.create(Object.fromEntries(Object.entries(palette).map(([name, color]) => [name, { color }])));
const INKS = { light: inksOf(PALETTES.light), dark: inksOf(PALETTES.dark) };
const VARIANTS = StyleSheet.create(TYPE_SCALE);

interface TextProps extends NativeTextProps {
    ref?: Ref<NativeText>;
    variant?: TextVariant;
    color?: ColorName;
    headingLevel?: 1 | 2;
    /** What a screen reader says in place of shorthand. */
    spoken?: string;
}

export function Text({ variant = 'body', color = 'text', headingLevel, spoken, style, ...rest }: TextProps): ReactNode {
    const inks = INKS[useIsDark() ? 'dark' : 'light'];
    return (
        <NativeText
            style={[VARIANTS[variant], inks[color], style]}
            {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
            {...(spoken !== undefined && { role: 'group', 'aria-label': spoken })}
            {...rest}
        />
    );
}

/** Gives a user's text its own direction and, where Kanit lacks its script, the system font throughout. */
export function scriptStyle(text: string, variant: TextVariant = 'body'): TextStyle {
    const rightToLeft = isRightToLeft(text);
    return {
        writingDirection: rightToLeft ? 'rtl' : 'ltr',
        // A right-to-left layout swaps the two sides.
        textAlign: rightToLeft === I18nManager.getConstants().isRTL ? 'left' : 'right',
        ...(needsSystemFont(text) && { fontFamily: 'System', fontWeight: TYPE_SCALE[variant].fontFamily === FONTS.bold ? '700' : '400', letterSpacing: 0 })
    };
}

/** For anything that the user wrote. */
export function UserText({ style, ...rest }: TextProps & { children: string }): ReactNode {
    return (
        <Text
            style={[scriptStyle(rest.children, rest.variant), style]}
            {...rest}
        />
    );
}
