import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Waiting } from '@/components/ui/Waiting';
import { COLUMN, GUTTER } from '@/constants/metrics';
import type { PagedList } from '@/hooks/useStored';

/** A typical row, with its share of the bars. */
const WINDOW_PER_ROW = 145;

interface CardListProps<Row> {
    list: PagedList<Row>;
    /** When this changes, the list is a new one and starts from its top. */
    subject?: string;
    header?: ReactNode;
    empty: ReactElement | null;
    renderRow: (row: Row) => ReactElement;
}

export function CardList<Row extends { id: string }>({ list, subject, header, empty, renderRow }: CardListProps<Row>): ReactNode {
    const scroller = useRef<FlatList<Row>>(null);
    const shownSubject = useRef(subject);
    useEffect(() => {
        if (subject !== shownSubject.current) scroller.current?.scrollToOffset({ offset: 0, animated: false });
        shownSubject.current = subject;
    }, [subject]);

    return (
        <FlatList
            ref={scroller}
            data={list.data}
            renderItem={({ item }) => <Spaced>{renderRow(item)}</Spaced>}
            ListHeaderComponent={<>{header}</>}
            ListEmptyComponent={list.data ? empty : <Waiting on={list} />}
            contentContainerStyle={styles.content}
            initialNumToRender={Math.ceil(useWindowDimensions().height / WINDOW_PER_ROW)}
            maxToRenderPerBatch={4}
            windowSize={4}
            keyboardShouldPersistTaps="handled"
            onEndReached={list.loadMore}
        />
    );
}

/** Keeps the list's rhythm, for its rows and for what its header holds. */
export function Spaced({ children }: { children: ReactNode }): ReactNode {
    return children ? <View style={styles.spaced}>{children}</View> : null;
}

const styles = StyleSheet.create({
    // The last row scrolls clear of the floating button.
    content: { ...COLUMN, flexGrow: 1, padding: GUTTER, paddingBottom: 98 },
    spaced: { marginBottom: 12 }
});
