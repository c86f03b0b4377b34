import type { LocalHabits } from '@/types/device';
import type { ThreadSummary } from '@/types/repository';
import { clipText, toOneLine } from '@/utils/text';
import { formatMoment } from '@/utils/time-labels';

const HINT_LENGTH = 28;

/** Threads that share a name are told apart by a delivered note or by when they began, and failing that by a number. */
export function labelThreads(threads: readonly ThreadSummary[], now: Date, habits: LocalHabits): { id: string; label: string }[] {
    const uses = new Map<string, number>();
    const countUse = (label: string): number => uses.set(label, (uses.get(label) ?? 0) + 1).get(label) ?? 0;
    const sharedNames = new Set(threads.map(({ senderName }) => senderName).filter((name) => countUse(name) > 1));

    return threads.map(({ id, senderName, snippet, createdAt }) => {
        if (!sharedNames.has(senderName)) return { id, label: senderName };
        const label = `${senderName} · ${snippet === null ? formatMoment(new Date(createdAt), now, habits) : clipText(toOneLine(snippet), HINT_LENGTH)}`;
        const use = countUse(label);
        return { id, label: use > 1 ? `${label} (${use})` : label };
    });
}
