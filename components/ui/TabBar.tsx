import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { type ReactNode, useState } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Bar } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { usePalette } from '@/hooks/usePalette';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useTotals } from '@/hooks/useStored';
import type { TabParams } from '@/types/navigation';
import { ignore } from '@/utils/queue';

const ICONS: Record<keyof TabParams, IconName> = { Inbox: 'inbox', Pending: 'clock', Routines: 'repeat', Settings: 'settings' };

interface TabProps {
    name: keyof TabParams;
    selected: boolean;
    hasNews: boolean;
    onSelect: () => void;
}

function Tab({ name, selected, hasNews, onSelect }: TabProps): ReactNode {
    const palette = usePalette();
    const reducedMotion = useReducedMotion();
    const [scale] = useState(() => new Animated.Value(1));
    const ink = selected ? 'brandInk' : 'textMuted';

    const spring = (toValue: number, speed: number, bounciness: number): void => {
        if (!reducedMotion) Animated.spring(scale, { toValue, speed, bounciness, useNativeDriver: true }).start();
    };
    const handlePress = (): void => {
        if (Platform.OS === 'ios') impactAsync(ImpactFeedbackStyle.Light).catch(ignore);
        onSelect();
    };

    return (
        <Touchable
            // VoiceOver has no trait for a tab.
            role={Platform.OS === 'ios' ? 'button' : 'tab'}
            aria-selected={selected}
            accessibilityHint={hasNews ? 'Has unread notes' : undefined}
            style={styles.tab}
            onPressIn={() => spring(0.82, 50, 6)}
            onPressOut={() => spring(1, 24, 14)}
            onPress={handlePress}
        >
            <Animated.View style={{ transform: [{ scale }] }}>
                <Icon
                    name={ICONS[name]}
                    size={22}
                    color={ink}
                />
                {hasNews && <View style={[styles.dot, { backgroundColor: palette.brand, borderColor: palette.bar }]} />}
            </Animated.View>
            <Text
                variant={selected ? 'tinyStrong' : 'tiny'}
                color={ink}
                numberOfLines={1}
                adjustsFontSizeToFit
            >
                {name}
            </Text>
        </Touchable>
    );
}

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
    const hasUnread = Boolean(useTotals()?.unread);
    return (
        <Bar edge="bottom">
            <View
                role="tablist"
                style={styles.tabs}
            >
                {state.routes.map(({ key, name }, index) => (
                    <Tab
                        key={key}
                        name={name as keyof TabParams}
                        selected={index === state.index}
                        hasNews={name === 'Inbox' && hasUnread}
                        onSelect={() => navigation.navigate(name)}
                    />
                ))}
            </View>
        </Bar>
    );
}

const styles = StyleSheet.create({
    tabs: { flexDirection: 'row' },
    tab: { flexGrow: 1, flexShrink: 1, minWidth: '19%', minHeight: 56, alignItems: 'center', gap: 2, paddingTop: 4 },
    dot: { position: 'absolute', top: -3, end: -5, width: 12, height: 12, borderRadius: 6, borderWidth: 2 }
});
