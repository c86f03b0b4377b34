import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Bar } from '@/components/ui/Screen';
import { UserText } from '@/components/ui/Text';
import { TOUCH_TARGET } from '@/constants/metrics';
import { useAppNavigation } from '@/hooks/useAppNavigation';

interface PushedHeaderProps {
    title: string;
    action?: ReactNode;
    /** A second row. */
    children?: ReactNode;
}

export function PushedHeader({ title, action, children }: PushedHeaderProps): ReactNode {
    const navigation = useAppNavigation();
    const isTight = useWindowDimensions().width < 375 || title.length > 20;
    return (
        <Bar edge="top">
            <View style={styles.row}>
                <IconButton
                    icon="arrow-left"
                    label="Back"
                    onPress={() => navigation.goBack()}
                />
                <UserText
                    headingLevel={1}
                    variant={isTight ? 'title' : 'pushedTitle'}
                    numberOfLines={2}
                    style={styles.title}
                >
                    {title}
                </UserText>
                <View style={styles.action}>{action}</View>
            </View>
            {children}
        </Bar>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: 60, flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: 11 },
    title: { flex: 1, textAlign: 'center' },
    action: { width: TOUCH_TARGET }
});
