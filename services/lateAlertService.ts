import { LATE_ALERT_GRACE_MS } from '@/constants/limits';
import { findAlertedNote } from '@/services/messageService';
import type { Routine, WithSender } from '@/types/entities';
import type { Reader } from '@/types/repository';
import type { Alert } from '@/types/scheduler';
import { isJustDue, unchangedRepeats } from '@/utils/alert-plan';

async function announcesUnreadNote(reader: Reader, { data, fireAt, repeat }: Alert, now: Date): Promise<boolean> {
    const note = await findAlertedNote(reader, data, now);
    if (!note || note.read) return false;
    return repeat ? now.getTime() - Date.parse(note.deliverAt) < LATE_ALERT_GRACE_MS : note.deliverAt === fireAt;
}

/** The alerts that are due but may not have been shown yet. Cancelling or replacing one would swallow it. */
export async function findUnshown(reader: Reader, candidates: Alert[], routines: WithSender<Routine>[], now: Date, isZoneStale: boolean): Promise<Alert[]> {
    const due = candidates.filter((alert) => isJustDue(alert, now));
    const repeats = due.filter((alert) => alert.repeat);
    const unshown: Alert[] = [];
    for (const alert of [...due.filter((alert) => !alert.repeat), ...unchangedRepeats(repeats, routines, now)]) {
        // In a stale zone a routine's note waits for the restart, so there is none to look at.
        if ((isZoneStale && alert.repeat) || (await announcesUnreadNote(reader, alert, now))) unshown.push(alert);
    }
    return unshown;
}
