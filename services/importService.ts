import { BACKUP_BATCH } from '@/constants/backup';
import { forEachMessagePage } from '@/services/backupPageService';
import { deliverEverythingDue } from '@/services/deliveryService';
import type { Core, Outcome } from '@/services/reconcileService';
import { askAfterFirstSave } from '@/services/settingsService';
import type { Backup, ImportSummary } from '@/types/backup';
import type { Message } from '@/types/entities';
import type { Reader, Writer } from '@/types/repository';
import { startMessageMerge } from '@/utils/backup-messages';
import { type ImportPlan, planImport, summarizePlan, toWrite } from '@/utils/backup-plan';
import { ignore } from '@/utils/queue';

const byDeliveryTime = (first: Message, second: Message): number => (first.deliverAt < second.deliverAt ? -1 : Number(first.deliverAt > second.deliverAt));

async function compare(reader: Reader, backup: Backup): Promise<ImportPlan> {
    const stored = { threads: await reader.listThreads(), routines: await reader.listRoutines(), settings: await reader.getSettings() };
    const times = new Map([...stored.routines, ...backup.routines].map(({ id, timeOfDay }) => [id, timeOfDay]));
    const merge = startMessageMerge(backup.messages, times);
    await forEachMessagePage(reader, (page) => page.forEach(merge.compareWith));
    return planImport(stored, backup, merge.changes());
}

async function write(store: Writer, plan: ImportPlan, onProgress: (fraction: number) => void): Promise<void> {
    await store.putThreads(toWrite(plan.threads));
    await store.putRoutines(toWrite(plan.routines));
    // In time order each index grows at its end. In id order every batch would rewrite pages all over the database.
    const messages = toWrite(plan.messages).sort(byDeliveryTime);
    for (let start = 0; start < messages.length; start += BACKUP_BATCH) {
        await store.putMessages(messages.slice(start, start + BACKUP_BATCH));
        onProgress(Math.min(1, (start + BACKUP_BATCH) / messages.length));
    }
    for (const threadId of plan.vacatedThreadIds) await store.deleteThreadIfUnused(threadId);
    await store.updateSettings(plan.settings);
}

/** What importing would do. Changes nothing. */
export async function previewImport(core: Core, backup: Backup): Promise<ImportSummary> {
    return summarizePlan(await core.read((reader) => compare(reader, backup)), backup, core.clock.now());
}

/** All or nothing. It compares afresh, since notes can arrive while the preview is showing. */
export async function importBackup(core: Core, backup: Backup, onProgress: (fraction: number) => void = ignore): Promise<Outcome<ImportSummary>> {
    const { result } = await core.apply(async (job) => {
        const plan = await compare(job.store, backup);
        await write(job.store, plan, onProgress);
        // Alerts are armed next, so what is overdue lands first, along with whatever fell due during a long import.
        const now = core.clock.now();
        await deliverEverythingDue({ ...job, now }, true);
        return summarizePlan(plan, backup, now);
    });
    // Those alerts were planned from the moment the import began.
    const { alertFailed } = await core.reconcile().catch(() => ({ alertFailed: true }));
    const willRing = result.pending.added + result.routines.added > 0;
    return willRing ? askAfterFirstSave(core, { result, alertFailed }) : { result, alertFailed };
}
