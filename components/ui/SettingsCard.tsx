import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { GUTTER } from '@/constants/metrics';
import { usePalette } from '@/hooks/usePalette';

interface SettingsCardProps {
    heading?: { title: string; icon: IconName; detail?: string };
    /** Rows. Dividers go between them. */
    children: ReactNode;
}

export function SettingsCard({ heading, children }: SettingsCardProps): ReactNode {
    const palette = usePalette();
    return (
        <Card style={styles.card}>
            {heading && (
                <View style={styles.heading}>
                    <IconTile icon={heading.icon} />
                    <View style={styles.title}>
                        <Text
                            headingLevel={2}
                            variant="strong"
                        >
                            {heading.title}
                        </Text>
                        {heading.detail !== undefined && (
                            <Text
                                variant="caption"
                                color="textMuted"
                            >
                                {heading.detail}
                            </Text>
                        )}
                    </View>
                </View>
            )}
            {Children.map(children, (row, index) => row && <View style={(heading || index > 0) && [styles.divided, { borderColor: palette.hairline }]}>{row}</View>)}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingHorizontal: GUTTER },
    heading: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
    title: { flex: 1 },
    divided: { borderTopWidth: 1 }
});
