import { useIsFocused } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BubbleList } from '@/components/Thread/BubbleList';
import { RenameDialog } from '@/components/Thread/RenameDialog';
import { SendAgainDialog } from '@/components/Thread/SendAgainDialog';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { IconTile } from '@/components/ui/IconTile';
import { MenuButton, type MenuItem } from '@/components/ui/MenuButton';
import { PushedHeader } from '@/components/ui/PushedHeader';
import { Bar, Screen } from '@/components/ui/Screen';
import { Waiting } from '@/components/ui/Waiting';
import { GUTTER } from '@/constants/metrics';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useDevice } from '@/hooks/useDevice';
import { useStored } from '@/hooks/useStored';
import { useThread } from '@/hooks/useThread';
import { deleteMessage } from '@/services/messageService';
import { markThreadUnread } from '@/services/threadService';
import { showToast } from '@/stores/useToastStore';
import type { Message } from '@/types/entities';

type Question = { kind: 'rename' } | { kind: 'resend' | 'delete'; messageId: string };

async function copyText(text: string): Promise<void> {
    const copied = await setStringAsync(text).catch(() => false);
    showToast(copied ? 'Copied' : "Couldn't copy the text.", !copied);
}

export default function ThreadScreen({ route, navigation }: ScreenProps<'Thread'>): ReactNode {
    const { threadId, found } = route.params;
    const { core } = useDevice();
    const messages = useThread(threadId, found);
    const thread = useStored(['thread', threadId], (reader) => reader.getThread(threadId)).data;
    const [question, setQuestion] = useState<Question | null>(null);
    const close = (): void => setQuestion(null);

    const isFocused = useIsFocused();
    const hasLeftInbox = thread === null || thread?.lastDeliveredAt === null;
    useEffect(() => {
        if (isFocused && hasLeftInbox) navigation.goBack();
    }, [isFocused, hasLeftInbox, navigation]);

    const leaveUnread = (): void => {
        navigation.goBack();
        markThreadUnread(core, threadId).catch(() => showToast("Couldn't mark it as unread.", true));
    };
    const threadMenu: MenuItem[] = [
        { label: 'Rename sender', icon: 'edit-2', onPress: () => setQuestion({ kind: 'rename' }) },
        { label: 'Mark as unread', icon: 'mail', onPress: leaveUnread }
    ];
    const menuFor = useCallback(
        ({ id, body }: Message): MenuItem[] => [
            { label: 'Copy text', icon: 'copy', onPress: () => copyText(body) },
            { label: 'Send again later', icon: 'rotate-cw', onPress: () => setQuestion({ kind: 'resend', messageId: id }) },
            { label: 'Delete', icon: 'trash-2', destructive: true, onPress: () => setQuestion({ kind: 'delete', messageId: id }) }
        ],
        []
    );

    return (
        <Screen>
            <PushedHeader
                title={thread?.senderName ?? ''}
                action={
                    <MenuButton
                        aria-label="More options"
                        items={threadMenu}
                        style={styles.menu}
                    >
                        <IconTile
                            round
                            icon="more-vertical"
                            size={38}
                            tone="neutral"
                        />
                    </MenuButton>
                }
            />
            <View style={styles.messages}>
                {messages.data ? (
                    <BubbleList
                        messages={messages.data}
                        foundId={found?.id}
                        menuFor={menuFor}
                        onTopReached={messages.loadOlder}
                        onBottomReached={messages.loadNewer}
                    />
                ) : (
                    <Waiting on={messages} />
                )}
            </View>
            <Bar
                edge="bottom"
                style={styles.footer}
            >
                <Button
                    label="Schedule another in this thread"
                    icon="edit-3"
                    onPress={() => navigation.navigate('Compose', { threadId })}
                />
            </Bar>
            {question?.kind === 'rename' && thread && (
                <RenameDialog
                    thread={thread}
                    onClose={close}
                />
            )}
            {question?.kind === 'resend' && (
                <SendAgainDialog
                    messageId={question.messageId}
                    onClose={close}
                />
            )}
            {question?.kind === 'delete' && (
                <ConfirmDialog
                    title="Delete this message?"
                    message="This can't be undone."
                    actions={[{ label: 'Delete', kind: 'danger', onPress: () => deleteMessage(core, question.messageId) }]}
                    onClose={close}
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    menu: { alignItems: 'center' },
    messages: { flex: 1 },
    footer: { paddingVertical: 10, paddingHorizontal: GUTTER }
});
