import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip } from '@/components/ui/Choice';
import { FormSection } from '@/components/ui/FormSection';
import { InlineError } from '@/components/ui/InlineError';
import { useDevice } from '@/hooks/useDevice';
import { useLocalHabits } from '@/hooks/useLocalHabits';
import { usePalette } from '@/hooks/usePalette';
import type { RoutineForm } from '@/types/entities';
import { toggleWeekday, WEEKDAY_PRESETS, weekdayName, weekFrom } from '@/utils/weekdays';

const ONE_ROW_WIDTH = 388;

export function ScheduleSection(): ReactNode {
    const palette = usePalette();
    const { DateTimePicker } = useDevice();
    const fitsOneRow = useWindowDimensions().width >= ONE_ROW_WIDTH;
    const { firstWeekday } = useLocalHabits();
    const { field: days, fieldState: daysState } = useController<RoutineForm, 'weekdays'>({ name: 'weekdays' });
    const { field: time, fieldState: timeState } = useController<RoutineForm, 'timeOfDay'>({ name: 'timeOfDay' });

    return (
        <FormSection
            title="When"
            icon="repeat"
        >
            <View style={[styles.chips, styles.presets, { borderColor: palette.hairline }]}>
                {WEEKDAY_PRESETS.map(({ label, weekdays }) => (
                    <Chip
                        key={label}
                        label={label}
                        selected={weekdays.join() === days.value.join()}
                        style={styles.preset}
                        onPress={() => days.onChange(weekdays)}
                    />
                ))}
            </View>
            <View style={[styles.chips, fitsOneRow && styles.week]}>
                {weekFrom(firstWeekday).map((weekday) => (
                    <Chip
                        key={weekday}
                        role="checkbox"
                        label={weekdayName(weekday).slice(0, 3)}
                        name={weekdayName(weekday)}
                        selected={days.value.includes(weekday)}
                        style={fitsOneRow ? styles.roundDay : styles.day}
                        faceStyle={fitsOneRow && styles.roundFace}
                        onPress={() => days.onChange(toggleWeekday(days.value, weekday))}
                    />
                ))}
            </View>
            <InlineError message={daysState.error?.message} />
            <DateTimePicker
                mode="time"
                label="Time"
                value={time.value}
                onChange={time.onChange}
            />
            <InlineError message={timeState.error?.message} />
        </FormSection>
    );
}

const styles = StyleSheet.create({
    chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
    presets: { paddingBottom: 8, borderBottomWidth: 1 },
    preset: { flexGrow: 1 },
    day: { minWidth: '23%' },
    // Seven full touch targets need a little of the card's padding.
    week: { columnGap: 0, marginHorizontal: -7, justifyContent: 'space-between' },
    roundDay: { alignItems: 'center' },
    roundFace: { minWidth: 42, minHeight: 42, paddingHorizontal: 4, borderRadius: 21 }
});
