import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { memoRow } from '@/components/ui/memoRow';
import { Text, UserText } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { Touchable } from '@/components/ui/Touchable';
import { useLocalHabits } from '@/hooks/useLocalHabits';
import { useNow } from '@/hooks/useNow';
import { usePalette } from '@/hooks/usePalette';
import type { Routine, WithSender } from '@/types/entities';
import { accentOf } from '@/utils/accent';
import { nextOccurrence } from '@/utils/routine-occurrences';
import { snippetOf } from '@/utils/snippet';
import { formatMoment, formatTimeOfDay } from '@/utils/time-labels';
import { weekdayName, weekFrom } from '@/utils/weekdays';

interface RoutineCardProps {
    routine: WithSender<Routine>;
    onOpen: (routine: Routine) => void;
    onToggle: (routine: Routine) => void;
}

export const RoutineCard = memoRow(function RoutineCard({ routine, onOpen, onToggle }: RoutineCardProps): ReactNode {
    const palette = usePalette();
    const habits = useLocalHabits();
    const now = useNow();
    const { senderName, weekdays, active } = routine;
    const time = formatTimeOfDay(routine.timeOfDay, habits);
    const text = snippetOf(routine.body);
    const next = active ? `Next: ${formatMoment(nextOccurrence(routine, now, routine.nextOwedDate), now, habits)}` : 'Paused';

    return (
        <Card accent={active ? accentOf(routine.threadId) : palette.outline}>
            <Touchable
                style={styles.body}
                onPress={() => onOpen(routine)}
            >
                <View style={styles.top}>
                    <Text
                        variant="title"
                        color={active ? 'text' : 'textMuted'}
                    >
                        {time}
                    </Text>
                    <UserText
                        variant="small"
                        color="textMuted"
                        numberOfLines={1}
                        style={styles.sender}
                    >
                        {senderName}
                    </UserText>
                </View>
                <UserText
                    variant="small"
                    color="textSoft"
                    numberOfLines={2}
                >
                    {text}
                </UserText>
                <View style={styles.days}>
                    {weekFrom(habits.firstWeekday).map(
                        (weekday) =>
                            weekdays.includes(weekday) && (
                                <Badge
                                    key={weekday}
                                    text={weekdayName(weekday).slice(0, 3)}
                                    spoken={weekdayName(weekday)}
                                    tone={active ? 'brand' : 'neutral'}
                                />
                            )
                    )}
                </View>
                <View style={[styles.footer, { borderColor: palette.hairline }]}>
                    <Icon
                        name={active ? 'send' : 'pause'}
                        size={12}
                        color="textMuted"
                    />
                    <Text
                        variant="caption"
                        color="textMuted"
                        style={styles.next}
                    >
                        {next}
                    </Text>
                </View>
            </Touchable>
            <Toggle
                label={`Active at ${time}`}
                hint={text}
                value={active}
                style={styles.toggle}
                onChange={() => onToggle(routine)}
            />
        </Card>
    );
});

const styles = StyleSheet.create({
    body: { flex: 1, padding: 14, paddingBottom: 10, gap: 6 },
    top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 10, paddingEnd: 68 },
    sender: { maxWidth: '100%' },
    days: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
    footer: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: 4, paddingTop: 8, borderTopWidth: 1 },
    next: { flex: 1 },
    toggle: { position: 'absolute', top: 3, end: 0, paddingHorizontal: 14 }
});
