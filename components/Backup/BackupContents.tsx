import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import type { ImportSummary } from '@/types/backup';
import { countOf, formatCount } from '@/utils/text';

const ROWS = [
    { kind: 'delivered', noun: 'received note', icon: 'inbox' },
    { kind: 'pending', noun: 'pending note', icon: 'clock' },
    { kind: 'routines', noun: 'routine', icon: 'repeat' },
    { kind: 'threads', noun: 'thread', icon: 'message-circle' }
] as const;

interface BackupContentsProps {
    summary: ImportSummary;
}

/** Counts only, since the file holds hidden and sealed text. */
export function BackupContents({ summary }: BackupContentsProps): ReactNode {
    return ROWS.map(({ kind, noun, icon }) => {
        const { inFile, added } = summary[kind];
        return (
            <View
                key={kind}
                accessible
                style={styles.row}
            >
                <IconTile
                    icon={icon}
                    size={30}
                    tone="neutral"
                />
                <View style={styles.counts}>
                    <Text style={styles.total}>{countOf(inFile, noun)}</Text>
                    {inFile > 0 && (
                        <Badge
                            text={`${formatCount(added)} new`}
                            tone={added > 0 ? 'brand' : 'neutral'}
                        />
                    )}
                </View>
            </View>
        );
    });
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    counts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
    total: { flexShrink: 1 }
});
