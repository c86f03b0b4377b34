import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RADIUS } from '@/constants/metrics';
import { SHADOWS } from '@/constants/palette';
import { usePalette } from '@/hooks/usePalette';

interface CardProps {
    /** Makes it a list card: a row, behind a bar of this colour. */
    accent?: string;
    style?: StyleProp<ViewStyle>;
    children: ReactNode;
}

export function Card({ accent, style, children }: CardProps): ReactNode {
    const palette = usePalette();
    return (
        <View style={[styles.card, accent !== undefined && styles.listCard, { backgroundColor: palette.card, borderColor: palette.hairline }, style]}>
            {accent !== undefined && <View style={[styles.bar, { backgroundColor: accent }]} />}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    card: { borderRadius: RADIUS.panel, borderWidth: 1, overflow: 'hidden', boxShadow: SHADOWS.card },
    listCard: { borderRadius: RADIUS.card, flexDirection: 'row' },
    bar: { width: 4 }
});
