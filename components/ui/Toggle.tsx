import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Switch } from 'react-native-paper';

import { OutOfReach } from '@/components/ui/OutOfReach';
import { Touchable } from '@/components/ui/Touchable';
import { usePalette } from '@/hooks/usePalette';

interface ToggleProps {
    label: string;
    hint?: string;
    value: boolean;
    /** Shown before the switch, and part of its target. */
    children?: ReactNode;
    style?: StyleProp<ViewStyle>;
    onChange: (value: boolean) => void;
}

export function Toggle({ label, hint, value, children, style, onChange }: ToggleProps): ReactNode {
    const palette = usePalette();
    return (
        <Touchable
            role="switch"
            aria-label={label}
            aria-checked={value}
            accessibilityHint={hint}
            style={[styles.toggle, style]}
            onPress={() => onChange(!value)}
        >
            {children}
            <OutOfReach
                when
                style={styles.drawing}
            >
                <Switch
                    value={value}
                    color={palette.brand}
                />
            </OutOfReach>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    toggle: { flexDirection: 'row', alignItems: 'center' },
    drawing: { pointerEvents: 'none' }
});
