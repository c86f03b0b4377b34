import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Thread/Avatar';
import { Card } from '@/components/ui/Card';
import { Text, UserText } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { TOUCH_TARGET } from '@/constants/metrics';
import { useLocalHabits } from '@/hooks/useLocalHabits';
import { useToday } from '@/hooks/useNow';
import { usePalette } from '@/hooks/usePalette';
import type { Instant } from '@/types/entities';
import { accentOf } from '@/utils/accent';
import { formatCount } from '@/utils/text';
import { formatRecentMoment } from '@/utils/time-labels';

interface SenderCardProps {
    threadId: string;
    senderName: string;
    at: Instant;
    unreadCount?: number;

    children: ReactNode;
    /** A button for the top corner. */
    corner?: ReactNode;
    onPress: () => void;
}

/** A few words from a thread, under who sent them and when. */
export function SenderCard({ threadId, senderName, at, unreadCount = 0, children, corner, onPress }: SenderCardProps): ReactNode {
    const palette = usePalette();
    const when = formatRecentMoment(new Date(at), useToday(), useLocalHabits());
    return (
        <Card accent={accentOf(threadId)}>
            <Touchable
                style={styles.body}
                onPress={onPress}
            >
                <View style={[styles.top, corner !== undefined && styles.besideCorner]}>
                    <Avatar
                        threadId={threadId}
                        senderName={senderName}
                    />
                    <View style={styles.who}>
                        <UserText
                            variant="strong"
                            numberOfLines={1}
                            style={styles.name}
                        >
                            {senderName}
                        </UserText>
                        <Text
                            variant="caption"
                            color="textMuted"
                        >
                            {when}
                        </Text>
                    </View>
                    {unreadCount > 0 && (
                        <View style={[styles.pill, { backgroundColor: palette.brand }]}>
                            <Text
                                variant="tinyStrong"
                                color="onBrand"
                                spoken={`${unreadCount} unread`}
                            >
                                {formatCount(unreadCount)}
                            </Text>
                        </View>
                    )}
                </View>
                {children}
            </Touchable>
            {corner !== undefined && <View style={styles.corner}>{corner}</View>}
        </Card>
    );
}

const styles = StyleSheet.create({
    body: { flex: 1, padding: 14, gap: 8 },
    top: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    besideCorner: { paddingEnd: TOUCH_TARGET - 16 },
    who: { flex: 1, alignItems: 'flex-start' },
    name: { maxWidth: '100%' },
    pill: { minWidth: 22, alignItems: 'center', paddingVertical: 3, paddingHorizontal: 7, borderRadius: 20 },
    corner: { position: 'absolute', top: 10, end: 0 }
});
