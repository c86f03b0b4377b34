import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import type { Tone } from '@/constants/palette';

interface IconButtonProps {
    icon: IconName;
    label: string;
    tone?: Tone;
    round?: boolean;
    onPress: () => void;
}

export function IconButton({ icon, label, tone = 'neutral', round = true, onPress }: IconButtonProps): ReactNode {
    return (
        <Touchable
            aria-label={label}
            style={styles.button}
            onPress={onPress}
        >
            <IconTile
                icon={icon}
                size={38}
                tone={tone}
                round={round}
            />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { alignItems: 'center' }
});
