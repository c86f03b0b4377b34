import { type ReactNode, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Icon } from '@/components/ui/Icon';
import { IsSwipingContext } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/metrics';
import { usePalette } from '@/hooks/usePalette';
import { useReducedMotion } from '@/hooks/useReducedMotion';

const SLOP = 14;
const DISTANCE_TO_ASK = 72;

interface SwipeToDeleteProps {
    children: ReactNode;
    /** Asks before deleting, so the row always springs back. */
    onSwiped: () => void;
}

export function SwipeToDelete({ children, onSwiped }: SwipeToDeleteProps): ReactNode {
    const palette = usePalette();
    const reducedMotion = useReducedMotion();
    const [offset] = useState(() => new Animated.Value(0));
    const [isMoving, setIsMoving] = useState(false);

    const pan = Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-SLOP, SLOP])
        .failOffsetY([-SLOP, SLOP])
        .onStart(() => setIsMoving(true))
        .onUpdate(({ translationX }) => offset.setValue(translationX))
        .onEnd(({ translationX }, completed) => {
            // Never instant, so the swipe outlasts the release.
            Animated.timing(offset, { toValue: 0, duration: reducedMotion ? 1 : 180, useNativeDriver: false }).start(() => setIsMoving(false));
            if (completed && Math.abs(translationX) >= DISTANCE_TO_ASK) onSwiped();
        });

    const bin = (
        <Icon
            name="trash-2"
            size={22}
            color="danger"
        />
    );
    return (
        <GestureDetector
            gesture={pan}
            touchAction="pan-y"
        >
            <View collapsable={false}>
                {isMoving && (
                    <View style={[styles.behind, { backgroundColor: palette.dangerTint }]}>
                        {bin}
                        {bin}
                    </View>
                )}
                <Animated.View style={{ transform: [{ translateX: offset }] }}>
                    <IsSwipingContext value={isMoving}>{children}</IsSwipingContext>
                </Animated.View>
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    behind: { position: 'absolute', inset: 0, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', paddingHorizontal: 24, borderRadius: RADIUS.card }
});
