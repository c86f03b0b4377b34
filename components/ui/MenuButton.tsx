import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Menu as PaperMenu } from 'react-native-paper';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { RADIUS, TOUCH_TARGET } from '@/constants/metrics';
import { useOverlay } from '@/hooks/useOverlay';
import { usePalette } from '@/hooks/usePalette';

export interface MenuItem {
    label: string;
    icon: IconName;
    destructive?: boolean;
    onPress: () => void;
}

interface MenuProps {
    anchor: { x: number; y: number };
    items: MenuItem[];
    onClose: () => void;
}

function Menu({ anchor, items, onClose }: MenuProps): ReactNode {
    const palette = usePalette();
    useOverlay(onClose);
    return (
        <PaperMenu
            visible
            anchor={anchor}
            contentStyle={[styles.menu, { borderColor: palette.pencil }]}
            onDismiss={onClose}
        >
            <View role="menu">
                {items.map(({ label, icon, destructive, onPress }) => (
                    <Touchable
                        key={label}
                        role="menuitem"
                        style={styles.item}
                        onPress={() => {
                            onClose();
                            onPress();
                        }}
                    >
                        <Icon
                            name={icon}
                            size={18}
                            color={destructive ? 'danger' : 'textSoft'}
                        />
                        <Text
                            color={destructive ? 'danger' : 'text'}
                            style={styles.label}
                        >
                            {label}
                        </Text>
                    </Touchable>
                ))}
            </View>
        </PaperMenu>
    );
}

interface MenuButtonProps extends TouchableProps {
    items: MenuItem[];
}

/** Opens its menu on a long press, and on a plain one for keyboards and screen readers. */
export function MenuButton({ items, ...rest }: MenuButtonProps): ReactNode {
    const frame = useRef<View>(null);
    // The items are fixed on opening, because a list may reuse this button for another row.
    const [opened, setOpened] = useState<Omit<MenuProps, 'onClose'> | null>(null);
    const open = (): void =>
        frame.current?.measureInWindow((x, y, width, height) =>
            setOpened({ items, anchor: { x: x + Math.min(width, TOUCH_TARGET), y: Math.max(0, y) + Math.min(height, TOUCH_TARGET) } })
        );
    return (
        <View
            ref={frame}
            collapsable={false}
        >
            <Touchable
                onPress={open}
                onLongPress={open}
                {...rest}
            />
            {opened && (
                <Menu
                    {...opened}
                    onClose={() => setOpened(null)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    menu: { width: 220, borderRadius: RADIUS.button, borderWidth: 1 },
    // Paper's own items keep to one line, which large text outgrows.
    item: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 16 },
    label: { flex: 1 }
});
