import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';

interface FormSectionProps {
    title: string;
    icon: IconName;
    /** Sits across from the title. */
    aside?: ReactNode;
    children: ReactNode;
}

export function FormSection({ title, icon, aside, children }: FormSectionProps): ReactNode {
    return (
        <Card style={styles.section}>
            <View style={styles.heading}>
                <IconTile
                    icon={icon}
                    size={30}
                />
                <Text
                    headingLevel={2}
                    variant="section"
                    color="textSoft"
                    style={styles.title}
                >
                    {title}
                </Text>
                {aside}
            </View>
            {children}
        </Card>
    );
}

const styles = StyleSheet.create({
    section: { padding: 16, gap: 10 },
    heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10, marginBottom: 2 },
    title: { flexGrow: 1 }
});
