import type { ReactNode } from 'react';
import { Text as Span } from 'react-native';

import { SenderCard } from '@/components/Thread/SenderCard';
import { memoRow } from '@/components/ui/memoRow';
import { scriptStyle, Text } from '@/components/ui/Text';
import { usePalette } from '@/hooks/usePalette';
import type { SearchHit } from '@/services/browseService';

interface SearchResultProps {
    hit: SearchHit;
    onOpen: (hit: SearchHit) => void;
}

export const SearchResult = memoRow(function SearchResult({ hit, onOpen }: SearchResultProps): ReactNode {
    const palette = usePalette();
    const { before, match, after } = hit.excerpt;

    return (
        <SenderCard
            threadId={hit.threadId}
            senderName={hit.senderName}
            at={hit.at}

            onPress={() => onOpen(hit)}
        >
            <Text
                variant="small"
                color="textSoft"
                numberOfLines={2}
                style={scriptStyle(before + match + after)}
            >
                {before}
                <Span style={{ color: palette.brandInk, backgroundColor: palette.brandTint }}>{match}</Span>
                {after}
            </Text>
        </SenderCard>
    );
});
