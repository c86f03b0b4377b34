import { createContext, type ReactNode, useContext } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { PRESSED_OPACITY, TOUCH_TARGET } from '@/constants/metrics';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
    style?: StyleProp<ViewStyle>;
}

/** Letting go of a swipe is not a tap on what was swiped. */
export const IsSwipingContext = createContext(false);

/** A button that is large enough for a thumb, and shows that it was pressed. */
export function Touchable({ style, onPress, ...rest }: TouchableProps): ReactNode {
    const isSwiping = useContext(IsSwipingContext);
    return (
        <Pressable
            role="button"
            style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
            onPress={isSwiping ? undefined : onPress}
            {...rest}
        />
    );
}

const styles = StyleSheet.create({
    target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center' },
    pressed: { opacity: PRESSED_OPACITY }
});
