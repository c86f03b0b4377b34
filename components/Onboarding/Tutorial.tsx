import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import Swiper from 'react-native-onboarding-swiper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LessonCard, TUTORIAL_COLUMN } from '@/components/Onboarding/LessonCard';
import { LESSONS } from '@/components/Onboarding/lessons';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { InlineError } from '@/components/ui/InlineError';
import { Text } from '@/components/ui/Text';
import { TOUCH_TARGET } from '@/constants/metrics';
import { usePalette } from '@/hooks/usePalette';
import { useReducedMotion } from '@/hooks/useReducedMotion';

interface TutorialProps {
    error?: string | null;
    onSkip: () => void;
    onDone: () => void;
}

export function Tutorial({ error, onSkip, onDone }: TutorialProps): ReactNode {
    const palette = usePalette();
    const { top, bottom } = useSafeAreaInsets();
    const reducedMotion = useReducedMotion();
    const swiper = useRef<Swiper>(null);
    const [current, setCurrent] = useState(0);
    // The swiper makes each card as tall as the window, whatever else shares it.
    const [cardHeight, setCardHeight] = useState<number>();
    const isLast = current === LESSONS.length - 1;

    const [rise] = useState(() => new Animated.Value(reducedMotion ? 0 : 24));
    useEffect(() => Animated.timing(rise, { toValue: 0, duration: 500, useNativeDriver: true }).start(), [rise]);

    // Quick taps run ahead of the scrolling, and the cards that it passes on the way must not pull them back.
    const headingFor = useRef<number | null>(null);
    const handleNext = (): void => {
        headingFor.current = current + 1;
        setCurrent(current + 1);
        swiper.current?.goToPage(current + 1, !reducedMotion);
    };
    const handleCardShown = (index: number): void => {
        if (headingFor.current === null) setCurrent(index);
        else if (headingFor.current === index) headingFor.current = null;
    };

    return (
        <View style={[styles.fill, { backgroundColor: palette.page, paddingTop: top + 8, paddingBottom: bottom + 16 }]}>
            <View style={styles.masthead}>
                <View style={[styles.logo, { backgroundColor: palette.brand }]}>
                    <Icon
                        name="mail"
                        size={15}
                        color="onBrand"
                    />
                </View>
                <Text
                    variant="title"
                    style={styles.wordmark}
                >
                    Morrowpost
                </Text>
                {!isLast && (
                    <Button
                        label="Skip"
                        kind="text"
                        style={styles.skip}
                        onPress={onSkip}
                    />
                )}
            </View>
            <Animated.View
                style={[styles.fill, { transform: [{ translateY: rise }] }]}
                onTouchStart={() => (headingFor.current = null)}
                onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
            >
                {cardHeight !== undefined && (
                    <Swiper
                        ref={swiper}
                        pages={LESSONS.map((lesson, index) => ({
                            image: (
                                <LessonCard
                                    lesson={lesson}
                                    isCurrent={index === current}
                                />
                            ),
                            title: <></>,
                            subtitle: <></>
                        }))}
                        showPagination={false}
                        controlStatusBar={false}
                        transitionAnimationDuration={0}
                        containerStyles={styles.page}
                        imageContainerStyles={{ minHeight: cardHeight, maxHeight: cardHeight, paddingBottom: 0 }}
                        pageIndexCallback={handleCardShown}
                    />
                )}
            </Animated.View>
            <View style={styles.controls}>
                <View
                    accessible
                    role="img"
                    aria-label={`Step ${current + 1} of ${LESSONS.length}`}
                    style={styles.dots}
                >
                    {LESSONS.map(({ headline }, index) => (
                        <View
                            key={headline}
                            style={[styles.dot, index === current ? { width: 22, backgroundColor: palette.brand } : { backgroundColor: palette.outline }]}
                        />
                    ))}
                </View>
                <InlineError message={error} />
                <Button
                    label={isLast ? 'Done' : 'Next'}
                    onPress={isLast ? onDone : handleNext}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    masthead: {
        ...TUTORIAL_COLUMN,
        minHeight: TOUCH_TARGET,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignContent: 'center',
        justifyContent: 'flex-end',
        alignItems: 'center',
        columnGap: 10
    },
    logo: { width: 28, height: 28, borderRadius: 9, alignItems: 'center', justifyContent: 'center' },
    wordmark: { flexGrow: 1 },
    skip: { marginEnd: -18 },
    page: { justifyContent: 'flex-start', paddingTop: 0 },
    controls: { ...TUTORIAL_COLUMN, gap: 14, paddingTop: 10 },
    dots: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
    dot: { width: 7, height: 7, borderRadius: 4 }
});
