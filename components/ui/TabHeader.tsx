import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Bar } from '@/components/ui/Screen';
import { ErrorStrip } from '@/components/ui/Strip';
import { Text } from '@/components/ui/Text';
import { TOUCH_TARGET } from '@/constants/metrics';

interface TabHeaderProps {
    title: string;
    /** Its line is kept while it loads. */
    summary: string | undefined;
    icon: IconName;
    /** Makes the tile a button. */
    action?: { label: string; onPress: () => void };
    /** A failed write. It shows here, wherever the list is scrolled to. */
    error?: string | null;
}

export function TabHeader({ title, summary, icon, action, error }: TabHeaderProps): ReactNode {
    return (
        <Bar
            edge="top"
            style={styles.header}
        >
            <View style={styles.row}>
                <View style={styles.words}>
                    <Text
                        headingLevel={1}
                        variant="tabTitle"
                    >
                        {title}
                    </Text>
                    <Text
                        variant="caption"
                        color="textMuted"
                    >
                        {summary ?? ' '}
                    </Text>
                </View>
                <View style={styles.tile}>
                    {action ? (
                        <IconButton
                            icon={icon}
                            tone="brand"
                            round={false}
                            {...action}
                        />
                    ) : (
                        <IconTile
                            icon={icon}
                            size={38}
                            tone="neutral"
                        />
                    )}
                </View>
            </View>
            <ErrorStrip message={error} />
        </Bar>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    header: { gap: 10, paddingTop: 10, paddingBottom: 14, paddingStart: 20, paddingEnd: 15 },
    words: { flex: 1 },
    tile: { width: TOUCH_TARGET, alignItems: 'center' }
});
