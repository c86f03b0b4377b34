import type { ImportSummary } from '@/types/backup';
import { countOf } from '@/utils/text';

const counted = (count: number, noun: string, ending = ''): string[] => (count > 0 ? [countOf(count, noun) + ending] : []);

function listChanges({ delivered, pending, routines, updated }: ImportSummary): string[] {
    return [...counted(delivered.added + pending.added, 'note'), ...counted(routines.added, 'routine'), ...counted(updated, 'update')];
}

/** What an import will do beyond adding what is new. */
export function describeImportAhead(summary: ImportSummary): string {
    if (listChanges(summary).length === 0) return 'Everything in this file is already on this phone.';
    return [
        ...counted(summary.updated, 'item', ' on this phone will be brought up to date.'),
        ...counted(summary.overdue, 'overdue note', ' will arrive straight away.'),
        'Nothing will be deleted.'
    ].join(' ');
}

export function describeImported(summary: ImportSummary): string {
    return `Backup imported: ${listChanges(summary).join(', ') || 'nothing new'}`;
}
