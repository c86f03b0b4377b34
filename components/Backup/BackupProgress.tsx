import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePalette } from '@/hooks/usePalette';
import { useReducedMotion } from '@/hooks/useReducedMotion';

interface BackupProgressProps {
    label: string;
    /** From 0 to 1. Left out where the end is not known. */
    fraction?: number;
    /** Shown in place of a percentage. */
    detail?: string;
}

export function BackupProgress({ label, fraction, detail }: BackupProgressProps): ReactNode {
    const palette = usePalette();
    const reducedMotion = useReducedMotion();
    const percent = fraction === undefined ? undefined : Math.floor(fraction * 100);
    useAnnouncement(label);
    return (
        <>
            <View style={styles.bar}>
                <ProgressBar
                    aria-label={label}
                    aria-valuenow={percent}
                    indeterminate={fraction === undefined && !reducedMotion}
                    progress={fraction}
                    color={palette.brandInk}
                    style={[styles.bar, { backgroundColor: palette.brandTint }]}
                />
            </View>
            <View style={styles.words}>
                <Text
                    variant="small"
                    color="textSoft"
                    style={styles.label}
                >
                    {label}
                </Text>
                <Text variant="smallStrong">{percent === undefined ? detail : `${percent}%`}</Text>
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    bar: { height: 8, borderRadius: 4 },
    words: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
    label: { flexShrink: 1 }
});
