import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { configureFonts, DefaultTheme, type MD3Theme, PaperProvider, ThemeProvider } from 'react-native-paper';

import { Glyph } from '@/components/ui/Icon';
import { type Palette, PALETTES } from '@/constants/palette';
import { FONTS } from '@/constants/typography';
import { useDevice } from '@/hooks/useDevice';
import { IsDarkContext } from '@/hooks/usePalette';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import type { ThemeChoice } from '@/types/entities';
import { ignore } from '@/utils/queue';

const PAPER_SETTINGS = { icon: Glyph };

function toPaperColors(palette: Palette): Partial<MD3Theme['colors']> {
    const { card } = palette;
    return {
        primary: palette.brandInk,
        onPrimary: palette.onBrandInk,
        primaryContainer: palette.brand,
        onPrimaryContainer: palette.onBrand,
        secondaryContainer: palette.brandTint,
        onSecondaryContainer: palette.brandInk,
        background: palette.page,
        surface: card,
        onSurface: palette.text,
        surfaceVariant: palette.tile,
        onSurfaceVariant: palette.textSoft,
        inverseSurface: palette.brand,
        inverseOnSurface: palette.onBrand,
        inversePrimary: palette.onBrand,
        outline: palette.outline,
        error: palette.danger,
        backdrop: palette.backdrop,
        elevation: { level0: 'transparent', level1: card, level2: card, level3: card, level4: card, level5: card }
    };
}

interface ThemedProps {
    /** Undefined until the settings have been read. */
    choice: ThemeChoice | undefined;
    children: ReactNode;
}

export function Themed({ choice, children }: ThemedProps): ReactNode {
    const { setSystemTheme } = useDevice();
    const system = useColorScheme();
    const reducedMotion = useReducedMotion();
    const isDark = (choice === 'system' ? system : (choice ?? system)) === 'dark';
    const palette = PALETTES[isDark ? 'dark' : 'light'];

    const theme = useMemo((): MD3Theme => {
        // Paper's Babel plugin does not know its other themes, and would bundle all of Paper for them.
        return {
            ...DefaultTheme,
            dark: isDark,
            colors: { ...DefaultTheme.colors, ...toPaperColors(palette) },
            fonts: configureFonts({ config: { fontFamily: FONTS.regular, fontWeight: '400', letterSpacing: 0 } })
        };
    }, [isDark, palette]);
    // PaperProvider overwrites the animation scale of a theme that it is given.
    const themeWithMotion = useMemo(() => ({ ...theme, animation: { scale: reducedMotion ? 0 : 1 } }), [theme, reducedMotion]);

    useEffect(() => {
        if (!choice) return;
        setSystemTheme(choice);
        setBackgroundColorAsync(palette.page).catch(ignore);
    }, [setSystemTheme, choice, palette]);

    return (
        <IsDarkContext value={isDark}>
            <StatusBar style={isDark ? 'light' : 'dark'} />
            <PaperProvider
                theme={theme}
                settings={PAPER_SETTINGS}
            >
                <ThemeProvider theme={themeWithMotion}>{children}</ThemeProvider>
            </PaperProvider>
        </IsDarkContext>
    );
}
