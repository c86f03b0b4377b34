import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Segments } from '@/components/ui/Choice';
import { FormSection } from '@/components/ui/FormSection';
import { InlineError } from '@/components/ui/InlineError';
import { TextField } from '@/components/ui/TextField';
import { useDevice } from '@/hooks/useDevice';
import { useTiming } from '@/hooks/useTiming';
import { OFFSET_UNITS } from '@/utils/delivery-time';

const MODES = [
    { value: 'exact', label: 'Exact', icon: 'calendar' },
    { value: 'relative', label: 'In…', icon: 'fast-forward' }
] as const;

const LABELS = { date: 'Date', time: 'Time', days: 'Days', hours: 'Hours', minutes: 'Minutes' };
const PICKERS = ['date', 'time'] as const;

export function TimingSection(): ReactNode {
    const { DateTimePicker } = useDevice();
    const { timing, errors, change } = useTiming();
    return (
        <FormSection
            title="When"
            icon="clock"
        >
            <Segments
                label="When"
                options={MODES}
                value={timing.mode}
                onChange={(mode) => change({ mode })}
            />
            <View style={styles.fields}>
                {timing.mode === 'exact'
                    ? PICKERS.map((part) => (
                          <DateTimePicker
                              key={part}
                              mode={part}
                              label={LABELS[part]}
                              value={timing[part]}
                              onChange={(value) => change({ [part]: value })}
                          />
                      ))
                    : OFFSET_UNITS.map((unit) => (
                          <TextField
                              key={unit}
                              label={LABELS[unit]}
                              value={timing[unit]}
                              invalid={errors?.[unit] !== undefined}
                              placeholder="0"
                              inputMode="numeric"
                              frameStyle={styles.offset}
                              style={styles.number}
                              onChangeText={(text) => change({ [unit]: text })}
                          />
                      ))}
            </View>
            {[...PICKERS, ...OFFSET_UNITS].map((field) => (
                <InlineError
                    key={field}
                    message={errors?.[field]?.message}
                />
            ))}
        </FormSection>
    );
}

const styles = StyleSheet.create({
    fields: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
    offset: { flexGrow: 1, flexBasis: '28%' },
    number: { textAlign: 'center' }
});
