import { type ReactNode, useEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dialog as PaperDialog, Portal } from 'react-native-paper';

import { Button, type ButtonKind } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/InlineError';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/metrics';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useOverlay } from '@/hooks/useOverlay';
import { useWrite } from '@/hooks/useWrite';

export interface DialogAction {
    label: string;
    kind?: ButtonKind;
    onPress: () => unknown;
}

interface DialogProps {
    title: string;
    message?: string;
    children?: ReactNode;
    /** The way out first, the main action last. */
    actions: DialogAction[];
    /** Back, or a tap outside. Without it the dialog cannot be dismissed. */
    onDismiss?: () => void;
}

/** Shows for as long as it is mounted. */
export function Dialog({ title, message, children, actions, onDismiss }: DialogProps): ReactNode {
    // In points: on iOS Paper shares a style between two nested views, and a percentage would apply twice.
    const { width } = useWindowDimensions();
    const size = { width: Math.min(420, width * 0.9) };
    useOverlay(onDismiss);
    useAnnouncement(title);
    return (
        <Portal>
            <KeyboardAvoidingView
                role="dialog"
                aria-modal
                aria-label={title}
                behavior="padding"
                style={StyleSheet.absoluteFill}
            >
                <View style={styles.aboveKeyboard}>
                    <PaperDialog
                        visible
                        dismissable={onDismiss !== undefined}
                        style={[styles.dialog, size]}
                        onDismiss={onDismiss}
                    >
                        <ScrollView
                            keyboardShouldPersistTaps="handled"
                            style={styles.scroller}
                            contentContainerStyle={styles.content}
                        >
                            <Text
                                headingLevel={1}
                                variant="title"
                            >
                                {title}
                            </Text>
                            {message !== undefined && <Text color="textSoft">{message}</Text>}
                            {children}
                            {actions.length > 0 && (
                                <View style={[styles.actions, actions.length > 2 ? styles.stacked : styles.sideBySide]}>
                                    {actions.map(({ label, kind, onPress }) => (
                                        <Button
                                            key={label}
                                            label={label}
                                            kind={kind}
                                            style={styles.action}
                                            onPress={onPress}
                                        />
                                    ))}
                                </View>
                            )}
                        </ScrollView>
                    </PaperDialog>
                </View>
            </KeyboardAvoidingView>
        </Portal>
    );
}

interface ConfirmDialogProps extends Omit<DialogProps, 'onDismiss'> {
    cancelLabel?: string;
    onClose: () => void;
}

/** Adds Cancel. It closes once the chosen action has worked, and otherwise says that it failed. */
export function ConfirmDialog({ actions, cancelLabel = 'Cancel', children, onClose, ...rest }: ConfirmDialogProps): ReactNode {
    const { writeOnce, error } = useWrite();
    useEffect(() => Keyboard.dismiss(), []);
    const closing = actions.map((action) => ({ ...action, onPress: async () => (await writeOnce(action.onPress)) && onClose() }));
    return (
        <Dialog
            actions={[{ label: cancelLabel, kind: 'outlined', onPress: onClose }, ...closing]}
            onDismiss={onClose}
            {...rest}
        >
            {children}
            <InlineError message={error} />
        </Dialog>
    );
}

const styles = StyleSheet.create({
    aboveKeyboard: { flex: 1 },
    dialog: { borderRadius: RADIUS.panel, maxHeight: '100%', alignSelf: 'center', marginHorizontal: 0, marginVertical: 16 },
    scroller: { flexGrow: 0 },
    content: { paddingHorizontal: 20, paddingBottom: 20, gap: 10 },
    actions: { gap: 10, marginTop: 8 },
    sideBySide: { flexDirection: 'row', flexWrap: 'wrap' },
    stacked: { flexDirection: 'column-reverse' },
    action: { flexGrow: 1 }
});
