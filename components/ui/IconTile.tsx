import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { type Tone, TONES } from '@/constants/palette';
import { usePalette } from '@/hooks/usePalette';

interface IconTileProps {
    icon: IconName;
    size?: number;
    tone?: Tone;
    round?: boolean;
}

export function IconTile({ icon, size = 34, tone = 'brand', round = false }: IconTileProps): ReactNode {
    const palette = usePalette();
    const { ink, tint } = TONES[tone];
    return (
        <View style={[styles.tile, { width: size, height: size, borderRadius: Math.round(size * (round ? 0.5 : 0.305)), backgroundColor: palette[tint] }]}>
            <Icon
                name={icon}
                size={Math.round(size * 0.47)}
                color={ink}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    tile: { alignItems: 'center', justifyContent: 'center' }
});
