import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';

import { SHADOWS } from '@/constants/palette';

interface FabProps {
    label: string;
    onPress: () => void;
}

export function Fab({ label, onPress }: FabProps): ReactNode {
    return (
        <FAB
            icon="plus"
            mode="flat"
            animated={false}
            accessibilityLabel={label}
            style={styles.fab}
            onPress={() => onPress()}
        />
    );
}

const styles = StyleSheet.create({
    fab: { position: 'absolute', end: 22, bottom: 20, borderRadius: 28, boxShadow: SHADOWS.fab }
});
