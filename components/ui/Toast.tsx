import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { COLUMN, RADIUS } from '@/constants/metrics';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePalette } from '@/hooks/usePalette';
import { hideToast, useToastStore } from '@/stores/useToastStore';

/** Mounted at the root, so that it outlives the screen that raised it. Taps pass through it. */
export function Toast(): ReactNode {
    const palette = usePalette();
    const { top } = useSafeAreaInsets();
    const toast = useToastStore((state) => state.toast);
    useAnnouncement(toast?.text);

    const ink = toast?.isProblem ? 'onDanger' : 'onBrand';
    return (
        <View
            role="status"
            style={[styles.place, { top: top + 4 }]}
        >
            {toast && (
                <Snackbar
                    key={toast.id}
                    visible
                    duration={toast.isProblem ? Snackbar.DURATION_MEDIUM : Snackbar.DURATION_SHORT}
                    accessibilityLiveRegion="none"
                    pointerEvents="none"
                    wrapperStyle={styles.wrapper}
                    style={[styles.toast, { backgroundColor: toast.isProblem ? palette.danger : palette.brand }]}
                    onDismiss={hideToast}
                >
                    <View style={styles.row}>
                        <Icon
                            name={toast.isProblem ? 'alert-circle' : 'check-circle'}
                            size={18}
                            color={ink}
                        />
                        <Text
                            color={ink}
                            style={styles.text}
                        >
                            {toast.text}
                        </Text>
                    </View>
                </Snackbar>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    place: { position: 'absolute', start: 8, end: 8, alignItems: 'center', pointerEvents: 'none' },
    wrapper: { position: 'relative', maxWidth: COLUMN.maxWidth },
    toast: { borderRadius: RADIUS.input },
    row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    text: { flex: 1 }
});
