import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/metrics';
import { type Tone, TONES } from '@/constants/palette';
import { useErrorRef } from '@/hooks/useErrorRef';
import { usePalette } from '@/hooks/usePalette';

interface StripProps {
    icon: IconName;
    text: string;
    tone?: Tone;
    /** Spoken when it appears. */
    urgent?: boolean;
    actions?: { label: string; onPress: () => void }[];
}

/** A tinted line of news, with what can be done about it. */
export function Strip({ icon, text, tone = 'brand', urgent = false, actions }: StripProps): ReactNode {
    const palette = usePalette();
    const { ink, tint } = TONES[tone];
    const ref = useErrorRef(urgent ? text : null);
    return (
        <View style={[styles.strip, { backgroundColor: palette[tint] }]}>
            <View style={styles.news}>
                <Icon
                    name={icon}
                    size={16}
                    color={ink}
                />
                <Text
                    key={tone}
                    ref={ref}
                    role={urgent ? 'alert' : undefined}
                    variant="small"
                    style={styles.text}
                >
                    {text}
                </Text>
            </View>
            {actions && (
                <View style={styles.actions}>
                    {actions.map(({ label, onPress }) => (
                        <Touchable
                            key={label}
                            style={styles.action}
                            onPress={() => onPress()}
                        >
                            <Text
                                variant="smallStrong"
                                color={ink}
                            >
                                {label}
                            </Text>
                        </Touchable>
                    ))}
                </View>
            )}
        </View>
    );
}

export function ErrorStrip({ message }: { message: string | null | undefined }): ReactNode {
    return message ? (
        <Strip
            urgent
            icon="alert-circle"
            tone="danger"
            text={message}
        />
    ) : null;
}

const styles = StyleSheet.create({
    strip: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', borderRadius: RADIUS.button, padding: 8 },
    news: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 6, paddingHorizontal: 8 },
    text: { flexShrink: 1 },
    // The touch targets reach into the padding, which keeps the strip slim.
    actions: { marginVertical: -8, maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
    action: { maxWidth: '100%', paddingHorizontal: 10 }
});
