import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { type HostInstance, Keyboard, type ScrollView, StyleSheet, View } from 'react-native';

import { CardStack } from '@/components/ui/Screen';
import { FormErrorsContext } from '@/hooks/useErrorRef';

/** Enough to show the field that the error is about. */
const ROOM_ABOVE_ERROR = 200;

/** A form's cards. After a Save that was refused, it scrolls to the first error. */
export function FormFields({ children }: { children: ReactNode }): ReactNode {
    const { submitCount } = useFormState();
    const [errors] = useState(() => new Set<HostInstance>());
    const scroller = useRef<ScrollView>(null);
    const cards = useRef<View>(null);

    useEffect(() => {
        if (submitCount === 0 || errors.size === 0 || !cards.current) return;
        Keyboard.dismiss();
        let highest = Infinity;
        for (const error of errors) {
            error.measureLayout(cards.current, (_left, top) => {
                highest = Math.min(highest, top);
                scroller.current?.scrollTo({ y: Math.max(0, highest - ROOM_ABOVE_ERROR), animated: false });
            });
        }
    }, [submitCount, errors]);

    return (
        <CardStack ref={scroller}>
            <View
                ref={cards}
                collapsable={false}
                style={styles.cards}
            >
                <FormErrorsContext value={errors}>{children}</FormErrorsContext>
            </View>
        </CardStack>
    );
}

const styles = StyleSheet.create({
    cards: { gap: 14 }
});
