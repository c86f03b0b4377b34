import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SearchResult } from '@/components/Thread/SearchResult';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { PushedHeader } from '@/components/ui/PushedHeader';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { GUTTER } from '@/constants/metrics';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useStoredPages } from '@/hooks/useStored';
import { search, type SearchHit } from '@/services/browseService';

const PROMPT = { title: 'Find an old note', hint: 'Look through every note that has arrived, and who sent it.' };
const NO_MATCH = { title: 'Nothing found', hint: 'Try fewer words. Notes still on the way are left out.' };

export default function SearchScreen(): ReactNode {
    const { navigate } = useAppNavigation();
    const [typed, setTyped] = useState('');
    const text = typed.trim();
    const hits = useStoredPages(['search', text], (reader, page) => search(reader, text, page));

    const handleOpen = useCallback(({ threadId, found }: SearchHit) => navigate('Thread', { threadId, found }), [navigate]);

    return (
        <Screen avoidsKeyboard>
            <PushedHeader title="Search">
                <TextField
                    label="Search"
                    labelHidden
                    autoFocus
                    autoCapitalize="none"
                    autoCorrect={false}
                    enterKeyHint="search"
                    placeholder="Notes and senders"
                    value={typed}
                    frameStyle={styles.field}
                    onChangeText={setTyped}
                />
            </PushedHeader>
            <CardList
                list={hits}
                subject={text}
                renderRow={(hit) => (
                    <SearchResult
                        hit={hit}
                        onOpen={handleOpen}
                    />
                )}
                empty={
                    <EmptyState
                        icon="search"
                        {...(text === '' ? PROMPT : NO_MATCH)}
                    />
                }
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    field: { paddingHorizontal: GUTTER, paddingBottom: 12 }
});
