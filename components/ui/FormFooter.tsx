import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/InlineError';
import { Bar } from '@/components/ui/Screen';
import { GUTTER } from '@/constants/metrics';

interface FormFooterProps {
    saveLabel?: string;
    error: string | null;
    onCancel: () => void;
    onSave: () => void;
}

export function FormFooter({ saveLabel = 'Save', error, onCancel, onSave }: FormFooterProps): ReactNode {
    return (
        <Bar
            edge="bottom"
            style={styles.footer}
        >
            <InlineError message={error} />
            <View style={styles.buttons}>
                <Button
                    label="Cancel"
                    kind="outlined"
                    style={styles.cancel}
                    onPress={onCancel}
                />
                <Button
                    label={saveLabel}
                    icon="check"
                    style={styles.save}
                    onPress={onSave}
                />
            </View>
        </Bar>
    );
}

const styles = StyleSheet.create({
    footer: { paddingVertical: 10, paddingHorizontal: GUTTER, gap: 8 },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
    cancel: { flexGrow: 1 },
    save: { flexGrow: 4 }
});
