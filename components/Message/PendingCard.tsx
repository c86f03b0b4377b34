import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SwipeToDelete } from '@/components/ui/SwipeToDelete';
import { memoRow } from '@/components/ui/memoRow';
import { Text, UserText } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLocalHabits } from '@/hooks/useLocalHabits';
import { useNow } from '@/hooks/useNow';
import { usePalette } from '@/hooks/usePalette';
import type { PendingRow } from '@/services/browseService';
import { accentOf } from '@/utils/accent';
import { snippetOf } from '@/utils/snippet';
import { formatCountdown, formatDay, formatTime } from '@/utils/time-labels';

const SCREEN_READER_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface PendingCardProps {
    row: PendingRow;
    onOpen: (row: PendingRow) => void;
    onDelete: (row: PendingRow) => void;
}

export const PendingCard = memoRow(function PendingCard({ row, onOpen, onDelete }: PendingCardProps): ReactNode {
    const palette = usePalette();
    const habits = useLocalHabits();
    const now = useNow();
    const moment = new Date(row.deliverAt);
    const countdown = formatCountdown(moment, now);
    const text = row.body === null ? (row.sealed ? 'Sealed letter' : 'Hidden message') : snippetOf(row.body);

    return (
        <SwipeToDelete onSwiped={() => onDelete(row)}>
            <Card accent={accentOf(row.threadId)}>
                <Touchable
                    accessibilityActions={SCREEN_READER_ACTIONS}
                    style={styles.row}
                    onAccessibilityAction={() => onDelete(row)}
                    onPress={() => onOpen(row)}
                >
                    <View style={[styles.when, { backgroundColor: palette.field }]}>
                        <Text
                            variant="smallStrong"
                            style={styles.centred}
                        >
                            {formatTime(moment, habits)}
                        </Text>
                        <Text
                            variant="tiny"
                            color="textMuted"
                            style={styles.centred}
                        >
                            {formatDay(moment, now)}
                        </Text>
                    </View>
                    <View style={styles.body}>
                        <View style={styles.top}>
                            <UserText
                                variant="strong"
                                numberOfLines={1}
                                style={styles.sender}
                            >
                                {row.senderName}
                            </UserText>
                            <Badge
                                icon="clock"
                                text={countdown.short}
                                spoken={countdown.spoken}
                            />
                        </View>
                        <View style={styles.preview}>
                            {row.body === null && (
                                <Icon
                                    name={row.sealed ? 'lock' : 'eye-off'}
                                    size={13}
                                    color="textMuted"
                                />
                            )}
                            <UserText
                                variant="small"
                                color={row.body === null ? 'textMuted' : 'textSoft'}
                                numberOfLines={2}
                                style={styles.text}
                            >
                                {text}
                            </UserText>
                        </View>
                    </View>
                </Touchable>
            </Card>
        </SwipeToDelete>
    );
});

const styles = StyleSheet.create({
    row: { flex: 1, minHeight: 72, flexDirection: 'row' },
    when: { width: 84, justifyContent: 'center', paddingVertical: 10, paddingHorizontal: 4 },
    centred: { textAlign: 'center' },
    body: { flex: 1, justifyContent: 'center', gap: 4, paddingVertical: 14, paddingHorizontal: 12 },
    top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', columnGap: 8, rowGap: 2 },
    sender: { maxWidth: '100%' },
    preview: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    text: { flex: 1 }
});
