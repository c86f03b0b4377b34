import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN, GUTTER } from '@/constants/metrics';
import { usePalette } from '@/hooks/usePalette';

interface ScreenProps {
    /** For a screen with a text field, so that its bottom bar rides above the keyboard. */
    avoidsKeyboard?: boolean;
    children: ReactNode;
}

export function Screen({ avoidsKeyboard = false, children }: ScreenProps): ReactNode {
    const palette = usePalette();
    const { left, right, bottom } = useSafeAreaInsets();
    const style = [styles.screen, { backgroundColor: palette.page, paddingLeft: left, paddingRight: right }];
    if (!avoidsKeyboard) return <View style={style}>{children}</View>;
    // Drawn edge to edge, Android no longer resizes the window either. The keyboard covers the bottom inset.
    return (
        <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-bottom}
            style={style}
        >
            {children}
        </KeyboardAvoidingView>
    );
}

interface BarProps {
    edge: 'top' | 'bottom';
    style?: StyleProp<ViewStyle>;
    children: ReactNode;
}

/** Runs under the status bar or the home bar, and keeps its content clear of it. */
export function Bar({ edge, style, children }: BarProps): ReactNode {
    const palette = usePalette();
    const insets = useSafeAreaInsets();
    const atEdge = edge === 'top' ? { paddingTop: insets.top, borderBottomWidth: 1 } : { paddingBottom: insets.bottom, borderTopWidth: 1 };
    return (
        <View style={[atEdge, { backgroundColor: palette.bar, borderColor: palette.hairline }]}>
            <View style={[COLUMN, style]}>{children}</View>
        </View>
    );
}

interface CardStackProps {
    ref?: Ref<ScrollView>;
    children: ReactNode;
}

export function CardStack({ ref, children }: CardStackProps): ReactNode {
    const { bottom } = useSafeAreaInsets();
    return (
        <ScrollView
            ref={ref}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.stack, { paddingBottom: GUTTER + bottom }]}
        >
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    stack: { ...COLUMN, flexGrow: 1, padding: GUTTER, gap: 14 }
});
