import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/metrics';
import { usePalette } from '@/hooks/usePalette';

interface ChipProps {
    label: string;
    /** The accessible name, where the label is short for it. */
    name?: string;
    icon?: IconName;
    role?: 'button' | 'checkbox' | 'radio';
    selected: boolean;
    style?: StyleProp<ViewStyle>;
    faceStyle?: StyleProp<ViewStyle>;
    onPress: () => void;
}

export function Chip({ label, name, icon, role = 'button', selected, style, faceStyle, onPress }: ChipProps): ReactNode {
    const palette = usePalette();
    const ink = selected ? 'brandInk' : 'textSoft';
    const colors = selected ? { borderColor: palette.brandInk, backgroundColor: palette.brandTint } : { borderColor: palette.outline, backgroundColor: palette.card };
    const state = role === 'button' ? { accessibilityState: { selected }, 'aria-pressed': selected } : { 'aria-checked': selected };
    return (
        <Touchable
            role={role}
            aria-label={name}
            style={style}
            onPress={onPress}
            {...state}
        >
            <View style={[styles.face, colors, faceStyle]}>
                {icon && (
                    <Icon
                        name={icon}
                        size={14}
                        color={ink}
                    />
                )}
                <Text
                    variant={selected ? 'captionStrong' : 'caption'}
                    color={ink}
                    style={styles.label}
                >
                    {label}
                </Text>
            </View>
        </Touchable>
    );
}

interface SegmentsProps<Value> {
    label: string;
    options: readonly { value: Value; label: string; icon: IconName }[];
    value: Value;
    onChange: (value: Value) => void;
}

export function Segments<Value extends string>({ label, options, value, onChange }: SegmentsProps<Value>): ReactNode {
    return (
        <View
            role="radiogroup"
            aria-label={label}
            style={styles.segments}
        >
            {options.map((option) => (
                <Chip
                    key={option.value}
                    role="radio"
                    label={option.label}
                    icon={option.icon}
                    selected={option.value === value}
                    style={[styles.segment, { minWidth: `${88 / options.length}%` }]}
                    faceStyle={styles.segmentFace}
                    onPress={() => onChange(option.value)}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    face: {
        marginVertical: 2,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        paddingVertical: 8,
        paddingHorizontal: 11,
        borderRadius: RADIUS.chip,
        borderWidth: 1.5
    },
    label: { flexShrink: 1 },
    segments: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
    segment: { flexGrow: 1 },
    segmentFace: { borderRadius: RADIUS.input, paddingVertical: 11, paddingHorizontal: 6 }
});
