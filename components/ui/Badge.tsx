import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/metrics';
import { type Tone, TONES } from '@/constants/palette';
import { usePalette } from '@/hooks/usePalette';

interface BadgeProps {
    text: string;
    spoken?: string;
    icon?: IconName;
    tone?: Tone;
}

export function Badge({ text, spoken, icon, tone = 'brand' }: BadgeProps): ReactNode {
    const palette = usePalette();
    const { ink, tint } = TONES[tone];
    return (
        <View style={[styles.badge, { backgroundColor: palette[tint] }]}>
            {icon && (
                <Icon
                    name={icon}
                    size={12}
                    color={ink}
                />
            )}
            <Text
                variant="caption"
                color={ink}
                spoken={spoken}
                style={styles.text}
            >
                {text}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: { maxWidth: '100%', alignSelf: 'flex-start', flexDirection: 'row', alignItems: 'center', gap: 5, paddingVertical: 2, paddingHorizontal: 7, borderRadius: RADIUS.badge },
    text: { flexShrink: 1 }
});
