import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Button as PaperButton, TouchableRipple } from 'react-native-paper';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RADIUS, TOUCH_TARGET } from '@/constants/metrics';
import { type ColorName, SHADOWS } from '@/constants/palette';
import { TYPE_SCALE } from '@/constants/typography';
import { usePalette } from '@/hooks/usePalette';

export type ButtonKind = 'primary' | 'outlined' | 'text' | 'tinted' | 'danger';

const LOOKS: Record<ButtonKind, { ink: ColorName; fill?: ColorName; border?: ColorName; shadow?: string }> = {
    primary: { ink: 'onBrand', fill: 'brand', shadow: SHADOWS.button },
    outlined: { ink: 'text', border: 'outline' },
    text: { ink: 'brandInk' },
    danger: { ink: 'onDanger', fill: 'danger' },
    tinted: { ink: 'brandInk', fill: 'brandTint' }
};

/** Paper's Button keeps to one line. This many characters still fit it at 200% text on the narrowest phone. */
const ONE_LINE_LABEL = 11;

interface ButtonProps {
    label: string;
    kind?: ButtonKind;
    icon?: IconName;
    style?: StyleProp<ViewStyle>;
    onPress: () => void;
}

export function Button({ label, kind = 'primary', icon, style, onPress }: ButtonProps): ReactNode {
    const palette = usePalette();
    const { ink, fill, border, shadow } = LOOKS[kind];
    const shell = [styles.shell, fill && { backgroundColor: palette[fill], boxShadow: shadow }, border && { borderWidth: 1.5, borderColor: palette[border] }, style];
    const glyph = icon && (
        <Icon
            name={icon}
            size={18}
            color={ink}
        />
    );

    if (label.length <= ONE_LINE_LABEL) {
        return (
            <PaperButton
                compact
                icon={glyph && (() => glyph)}
                textColor={palette[ink]}
                style={shell}
                contentStyle={styles.content}
                labelStyle={styles.label}
                onPress={() => onPress()}
            >
                {label}
            </PaperButton>
        );
    }
    return (
        <TouchableRipple
            borderless
            role="button"
            style={shell}
            onPress={() => onPress()}
        >
            <View style={[styles.content, styles.wrapping]}>
                {glyph}
                <Text
                    color={ink}
                    style={[styles.label, styles.wrappingLabel]}
                >
                    {label}
                </Text>
            </View>
        </TouchableRipple>
    );
}

const styles = StyleSheet.create({
    shell: { borderRadius: RADIUS.button, maxWidth: '100%', justifyContent: 'center' },
    content: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, paddingHorizontal: 10 },
    label: { ...TYPE_SCALE.strong, marginHorizontal: 8 },
    wrapping: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', paddingVertical: 8, paddingHorizontal: 14 },
    wrappingLabel: { flexShrink: 1, textAlign: 'center' }
});
