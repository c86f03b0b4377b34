import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Choice';
import type { IconName } from '@/components/ui/Icon';
import { GUTTER } from '@/constants/metrics';
import { useLocalHabits } from '@/hooks/useLocalHabits';
import { useNow } from '@/hooks/useNow';
import { useTimeInText } from '@/hooks/useTimeInText';
import { useTiming } from '@/hooks/useTiming';
import type { Timing } from '@/types/entities';
import { isFarEnoughAhead, isSameTiming, resolveTiming } from '@/utils/delivery-time';
import { quickTimes } from '@/utils/quick-times';
import { formatMoment } from '@/utils/time-labels';

interface TimeChipProps {
    label: string;
    icon?: IconName;
    timing: Timing;
}

function TimeChip({ timing, ...face }: TimeChipProps): ReactNode {
    const chosen = useTiming();
    return (
        <Chip
            faceStyle={styles.face}
            selected={isSameTiming(chosen.timing, timing)}
            onPress={() => chosen.change(timing)}
            {...face}
        />
    );
}

export function QuickTimes(): ReactNode {
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.row}
            contentContainerStyle={styles.chips}
        >
            {quickTimes(useNow()).map((chip) => (
                <TimeChip
                    key={chip.label}
                    {...chip}
                />
            ))}
        </ScrollView>
    );
}

export function TimeInTextChip({ text }: { text: string }): ReactNode {
    const now = useNow();
    const habits = useLocalHabits();
    const timing = useTimeInText(text);
    const moment = timing && resolveTiming(timing, now);
    if (!moment || !isFarEnoughAhead(moment, now)) return null;
    return (
        <View style={styles.alone}>
            <TimeChip
                icon="zap"
                label={formatMoment(moment, now, habits)}
                timing={timing}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER, marginVertical: -6 },
    chips: { paddingHorizontal: GUTTER, gap: 5 },
    // Slim enough that the next chip shows at the edge of a phone, as a hint to scroll.
    face: { paddingHorizontal: 8 },
    alone: { alignItems: 'flex-start', marginVertical: -5 }
});
