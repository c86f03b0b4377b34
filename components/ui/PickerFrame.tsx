import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text, UserText } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/metrics';
import { usePalette } from '@/hooks/usePalette';

interface PickerFrameProps {
    icon: IconName;
    label: string;
    value?: string;
    /** A control that shows its own value. */
    children?: ReactNode;
    onPress?: () => void;
}

/** Grows to share a wrapping row with its neighbours. */
export function PickerFrame({ icon, label, value, children, onPress }: PickerFrameProps): ReactNode {
    const palette = usePalette();
    const style = [styles.frame, { backgroundColor: palette.field, borderColor: palette.outline }];
    const face = (
        <>
            <IconTile icon={icon} />
            <View style={styles.words}>
                <Text
                    aria-hidden
                    variant="label"
                    color="textMuted"
                >
                    {label}
                </Text>
                {value !== undefined && <UserText variant="strong">{value}</UserText>}
                {children}
            </View>
        </>
    );

    if (!onPress) return <View style={style}>{face}</View>;
    return (
        <Touchable
            aria-label={label}
            accessibilityValue={{ text: value }}
            style={style}
            onPress={() => onPress()}
        >
            {face}
            <Icon
                name="chevron-down"
                size={16}
                color="textMuted"
            />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    frame: {
        flexGrow: 1,
        maxWidth: '100%',
        minHeight: 62,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        paddingVertical: 8,
        paddingHorizontal: 10,
        borderRadius: RADIUS.button,
        borderWidth: 1.5
    },
    // Growing, it would make Yoga measure a wrapping row of frames as two lines.
    words: { flexShrink: 1, marginEnd: 'auto' }
});
