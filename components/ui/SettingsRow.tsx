import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { Touchable } from '@/components/ui/Touchable';
import type { Tone } from '@/constants/palette';

interface RowFaceProps {
    icon: IconName;
    label: string;
    detail?: string;
    tone?: Tone;
}

function RowFace({ icon, label, detail, tone = 'neutral' }: RowFaceProps): ReactNode {
    return (
        <>
            <IconTile
                icon={icon}
                tone={tone}
            />
            <View style={styles.words}>
                <Text color={tone === 'danger' ? 'danger' : 'text'}>{label}</Text>
                {detail !== undefined && (
                    <Text
                        variant="caption"
                        color="textMuted"
                    >
                        {detail}
                    </Text>
                )}
            </View>
        </>
    );
}

interface SettingsRowProps extends RowFaceProps {
    /** Without it the row only informs. */
    onPress?: () => void;
}

export function SettingsRow({ onPress, ...face }: SettingsRowProps): ReactNode {
    if (!onPress) {
        return (
            <View
                accessible
                style={styles.row}
            >
                <RowFace {...face} />
            </View>
        );
    }
    return (
        <Touchable
            style={styles.row}
            onPress={() => onPress()}
        >
            <RowFace {...face} />
            <Icon
                name="chevron-right"
                size={20}
                color="textMuted"
            />
        </Touchable>
    );
}

interface ToggleRowProps extends RowFaceProps {
    value: boolean;
    onChange: (value: boolean) => void;
}

export function ToggleRow({ value, onChange, ...face }: ToggleRowProps): ReactNode {
    return (
        <Toggle
            label={face.label}
            hint={face.detail}
            value={value}
            style={styles.row}
            onChange={onChange}
        >
            <RowFace {...face} />
        </Toggle>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
    words: { flex: 1 }
});
