import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Illustration } from '@/components/Onboarding/Illustration';
import type { Lesson } from '@/components/Onboarding/lessons';
import { OutOfReach } from '@/components/ui/OutOfReach';
import { SettingsCard } from '@/components/ui/SettingsCard';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Text } from '@/components/ui/Text';

export const TUTORIAL_COLUMN = { width: '100%', maxWidth: 480, alignSelf: 'center', paddingHorizontal: 24 } as const;

/** What the words and the controls around them need of the window's height. */
const ROOM_FOR_THE_REST = 450;

interface LessonCardProps {
    lesson: Lesson;
    isCurrent: boolean;
}

export function LessonCard({ lesson, isCurrent }: LessonCardProps): ReactNode {
    const { width, height } = useWindowDimensions();
    return (
        <OutOfReach
            when={!isCurrent}
            style={styles.card}
        >
            <ScrollView
                tabIndex={0}
                contentContainerStyle={styles.content}
            >
                <Illustration
                    shapes={lesson.scene}
                    height={Math.max(110, Math.min(height - ROOM_FOR_THE_REST, width * 0.7, 340))}
                />
                <Text
                    headingLevel={1}
                    variant="headline"
                >
                    {lesson.headline}
                </Text>
                <SettingsCard>
                    {lesson.points.map((point) => (
                        <SettingsRow
                            key={point.label}
                            tone="brand"
                            {...point}
                        />
                    ))}
                </SettingsCard>
            </ScrollView>
        </OutOfReach>
    );
}

const styles = StyleSheet.create({
    card: { flex: 1, width: '100%' },
    content: { ...TUTORIAL_COLUMN, flexGrow: 1, justifyContent: 'center', gap: 16, paddingVertical: 8 }
});
