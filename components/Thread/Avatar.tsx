import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { UserText } from '@/components/ui/Text';
import { AVATAR_INK } from '@/constants/palette';
import { accentOf } from '@/utils/accent';
import { initialsOf } from '@/utils/text';

interface AvatarProps {
    threadId: string;
    senderName: string;
}

export function Avatar({ threadId, senderName }: AvatarProps): ReactNode {
    return (
        <View
            aria-hidden
            style={[styles.avatar, { backgroundColor: accentOf(threadId) }]}
        >
            <UserText
                variant="smallStrong"
                allowFontScaling={false}
                style={styles.initials}
            >
                {initialsOf(senderName)}
            </UserText>
        </View>
    );
}

const styles = StyleSheet.create({
    avatar: { width: 36, height: 36, borderRadius: 18, alignItems: 'center', justifyContent: 'center' },
    initials: { color: AVATAR_INK }
});
