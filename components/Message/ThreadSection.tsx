import { Picker } from '@react-native-picker/picker';
import { type ReactNode, useMemo, useState } from 'react';
import { useController } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';

import { SenderNameField } from '@/components/Thread/SenderNameField';
import { FormSection } from '@/components/ui/FormSection';
import { PickerFrame } from '@/components/ui/PickerFrame';
import { RADIUS, TOUCH_TARGET } from '@/constants/metrics';
import { FONTS } from '@/constants/typography';
import { useDevice } from '@/hooks/useDevice';
import { useLocalHabits } from '@/hooks/useLocalHabits';
import { usePalette } from '@/hooks/usePalette';
import type { MessageForm } from '@/types/entities';
import type { ThreadSummary } from '@/types/repository';
import { labelThreads } from '@/utils/thread-labels';

const NEW_THREAD = { id: 'new', label: 'New thread' };

interface ThreadSectionProps {
    threads: ThreadSummary[];
}

export function ThreadSection({ threads }: ThreadSectionProps): ReactNode {
    const palette = usePalette();
    const { clock } = useDevice();
    const habits = useLocalHabits();
    const { field } = useController<MessageForm, 'threadId'>({ name: 'threadId' });
    const [options] = useState(() => [NEW_THREAD, ...labelThreads(threads, clock.now(), habits)]);
    const items = useMemo(
        () =>
            options.map(({ id, label }) => (
                <Picker.Item
                    key={id}
                    value={id}
                    label={label}
                    fontFamily={FONTS.regular}
                />
            )),
        [options]
    );
    const selected = options.find(({ id }) => id === field.value) ?? NEW_THREAD;
    // On iOS the picker is a tall wheel, so it stays folded until it is wanted.
    const isWheel = Platform.OS === 'ios';
    const [isUnfolded, setIsUnfolded] = useState(!isWheel);

    return (
        <FormSection
            title="Thread"
            icon="message-circle"
        >
            {isWheel && (
                <PickerFrame
                    icon="user"
                    label="Thread"
                    value={selected.label}
                    onPress={() => setIsUnfolded(!isUnfolded)}
                />
            )}
            {isUnfolded && (
                <View style={[styles.frame, { backgroundColor: palette.field, borderColor: palette.outline }]}>
                    <Picker
                        accessibilityLabel="Thread"
                        selectedValue={selected.id}
                        dropdownIconColor={palette.textMuted}
                        style={[styles.picker, styles.item, { color: palette.text, backgroundColor: palette.field }]}
                        itemStyle={[styles.item, { color: palette.text }]}
                        onValueChange={(id) => field.onChange(id === NEW_THREAD.id ? null : id)}
                    >
                        {items}
                    </Picker>
                </View>
            )}
            {field.value === null && <SenderNameField />}
        </FormSection>
    );
}

const styles = StyleSheet.create({
    frame: { paddingHorizontal: Platform.OS === 'android' ? 0 : 10, borderRadius: RADIUS.input, borderWidth: 1.5, overflow: 'hidden' },
    picker: { minHeight: TOUCH_TARGET, borderWidth: 0 },
    item: { fontFamily: FONTS.regular, fontSize: 15 }
});
