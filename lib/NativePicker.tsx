import DateTimePicker, { type AndroidNativeProps, DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { PickerFrame } from '@/components/ui/PickerFrame';
import { useLocalHabits } from '@/hooks/useLocalHabits';
import { useNow } from '@/hooks/useNow';
import { useIsDark, usePalette } from '@/hooks/usePalette';
import type { PickerProps } from '@/types/device';
import { atLocalTime, toLocalDate } from '@/utils/local-time';
import { formatDay, formatTimeOfDay } from '@/utils/time-labels';

/** No clock changes on this day, so every time of day exists in it. */
const PLAIN_DAY = '2025-01-15';

// The pickers deal in moments. A date is its local noon, and a time is read in UTC, where no change of offset can move it.
const MODES = {
    date: { icon: 'calendar', timeZoneName: undefined, toMoment: (date: string) => atLocalTime(date, '12:00'), toValue: toLocalDate },
    time: { icon: 'clock', timeZoneName: 'UTC', toMoment: (time: string) => new Date(`${PLAIN_DAY}T${time}:00Z`), toValue: (moment: Date) => moment.toISOString().slice(11, 16) }
} as const;

function toNativeProps({ mode, value, onChange }: PickerProps): Pick<AndroidNativeProps, 'mode' | 'value' | 'timeZoneName' | 'onValueChange'> {
    const { timeZoneName, toMoment, toValue } = MODES[mode];
    return { mode, timeZoneName, value: toMoment(value), onValueChange: (_event, moment) => onChange(toValue(moment)) };
}

function AndroidPicker(props: PickerProps): ReactNode {
    const { mode, label, value } = props;
    const habits = useLocalHabits();
    const now = useNow();
    const firstDayOfWeek = (habits.firstWeekday % 7) as AndroidNativeProps['firstDayOfWeek'];

    return (
        <PickerFrame
            icon={MODES[mode].icon}
            label={label}
            value={mode === 'date' ? formatDay(MODES.date.toMoment(value), now) : formatTimeOfDay(value, habits)}
            // As a component, the open dialog would go back to `value` whenever the form renders.
            onPress={() => DateTimePickerAndroid.open({ ...toNativeProps(props), is24Hour: habits.uses24HourClock, firstDayOfWeek })}
        />
    );
}

/** The control reads the clock style and the first weekday from the system itself. */
function IosPicker(props: PickerProps): ReactNode {
    const palette = usePalette();
    const isDark = useIsDark();

    return (
        <PickerFrame
            icon={MODES[props.mode].icon}
            label={props.label}
        >
            <DateTimePicker
                {...toNativeProps(props)}
                accessibilityLabel={props.label}
                display="compact"
                themeVariant={isDark ? 'dark' : 'light'}
                accentColor={palette.brandInk}
                style={styles.control}
            />
        </PickerFrame>
    );
}

export const NativePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({
    control: { alignSelf: 'flex-start' }
});
