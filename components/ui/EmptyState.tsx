import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/palette';

interface EmptyStateProps {
    icon: IconName;
    title: string;
    hint?: string;
    tone?: Tone;
    headingLevel?: 1 | 2;
    /** Buttons for what to do next. */
    children?: ReactNode;
}

export function EmptyState({ icon, title, hint, tone, headingLevel = 2, children }: EmptyStateProps): ReactNode {
    return (
        <View style={styles.state}>
            <IconTile
                icon={icon}
                size={72}
                tone={tone}
            />
            <Text
                headingLevel={headingLevel}
                variant="title"
                style={styles.words}
            >
                {title}
            </Text>
            {hint !== undefined && (
                <Text
                    variant="small"
                    color="textMuted"
                    style={styles.words}
                >
                    {hint}
                </Text>
            )}
            <View style={styles.actions}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 10, paddingVertical: 24 },
    words: { width: '100%', maxWidth: 360, paddingHorizontal: 24, textAlign: 'center' },
    actions: { maxWidth: '100%', gap: 6, marginTop: 8 }
});
