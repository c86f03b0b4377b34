import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { MenuButton, type MenuItem } from '@/components/ui/MenuButton';
import { memoRow } from '@/components/ui/memoRow';
import { Text, UserText } from '@/components/ui/Text';
import { COLUMN, GUTTER, RADIUS } from '@/constants/metrics';
import { SHADOWS } from '@/constants/palette';
import { useLocalHabits } from '@/hooks/useLocalHabits';
import { useToday } from '@/hooks/useNow';
import { usePalette } from '@/hooks/usePalette';
import type { Message } from '@/types/entities';
import { formatDaySeparator, formatTime, formatWrittenAgo } from '@/utils/time-labels';

interface BubbleProps {
    message: Message;
    startsDay: boolean;
    isFound: boolean;
    menuFor: (message: Message) => MenuItem[];
}

export const Bubble = memoRow(function Bubble({ message, startsDay, isFound, menuFor }: BubbleProps): ReactNode {
    const palette = usePalette();
    const habits = useLocalHabits();
    const today = useToday();
    const moment = new Date(message.deliverAt);
    const writtenAgo = formatWrittenAgo(message, today);
    const colors = isFound ? { backgroundColor: palette.brandTint, borderColor: palette.brandInk } : { backgroundColor: palette.card, borderColor: palette.hairline };

    return (
        <View style={styles.row}>
            {startsDay && (
                <Text
                    headingLevel={2}
                    variant="label"
                    color="textMuted"
                    style={styles.day}
                >
                    {formatDaySeparator(moment, today)}
                </Text>
            )}
            <View style={styles.side}>
                <MenuButton
                    accessibilityHint="Opens the options for this note"
                    items={menuFor(message)}
                    style={[styles.bubble, colors]}
                >
                    <UserText>{message.body}</UserText>
                    <Text
                        variant="caption"
                        color="textMuted"
                        style={styles.time}
                    >
                        {formatTime(moment, habits)}
                    </Text>
                </MenuButton>
            </View>
            {writtenAgo !== null && (
                <View style={styles.written}>
                    <Icon
                        name={message.sealed ? 'unlock' : 'feather'}
                        size={12}
                        color="textMuted"
                    />
                    <Text
                        variant="caption"
                        color="textMuted"
                    >
                        {writtenAgo}
                    </Text>
                </View>
            )}
        </View>
    );
});

const styles = StyleSheet.create({
    row: { ...COLUMN, paddingHorizontal: GUTTER, paddingBottom: 10 },
    day: { textAlign: 'center', paddingTop: 14, paddingBottom: 12 },
    side: { maxWidth: '85%', alignSelf: 'flex-start' },
    bubble: { gap: 2, paddingTop: 12, paddingBottom: 8, paddingHorizontal: 14, borderRadius: RADIUS.card, borderBottomStartRadius: 4, borderWidth: 1, boxShadow: SHADOWS.card },
    time: { alignSelf: 'flex-end' },
    written: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingTop: 4, paddingHorizontal: 4 }
});
