import { routineSchema } from '@/schemas/routineSchema';
import type { Job } from '@/services/deliveryService';
import type { Core, Outcome } from '@/services/reconcileService';
import { setSenderName } from '@/services/senderService';
import { askAfterFirstSave } from '@/services/settingsService';
import { startThread } from '@/services/threadService';
import type { Routine, RoutineForm, WithSender } from '@/types/entities';
import type { Reader } from '@/types/repository';
import { progressFrom, reviseRoutine } from '@/utils/routine-progress';

export async function findRoutine(reader: Reader, id: string | undefined): Promise<WithSender<Routine> | null> {
    return (await reader.listRoutines()).find((routine) => routine.id === id) ?? null;
}

function changeRoutines<Result>(core: Core, change: (job: Job) => Promise<Result>): Promise<Outcome<Result>> {
    return core.apply(change, { settledRoutines: true });
}

/** Edits the routine with this id, or creates it: in the thread of the routine `besideId`, else in its own. */
export async function saveRoutine(core: Core, id: string, typed: RoutineForm, besideId?: string): Promise<Outcome<Routine>> {
    const { senderName, ...fields } = routineSchema.parse(typed);
    const outcome = await changeRoutines(core, async (job) => {
        const { store, now } = job;
        const stored = await findRoutine(store, id);
        const threadId = (stored ?? (await findRoutine(store, besideId)))?.threadId ?? (await startThread(job, senderName));
        await setSenderName(store, threadId, senderName);

        const createdAt = now.toISOString();
        const routine: Routine = stored
            ? reviseRoutine(stored, fields, now)
            : { ...fields, ...progressFrom(fields, now), id, threadId, notificationIds: [], createdAt, updatedAt: createdAt, rewoundFrom: null, onHoliday: false };
        await store.putRoutines([routine]);
        return routine;
    });
    return askAfterFirstSave(core, outcome);
}

function reviseWhere(core: Core, matches: (routine: Routine) => boolean, changes: Partial<Routine>): Promise<Outcome> {
    return changeRoutines(core, async ({ store, now }) => {
        const routines = (await store.listRoutines()).filter(matches);
        await store.putRoutines(routines.map((routine) => reviseRoutine(routine, changes, now)));
    });
}

export function setRoutineActive(core: Core, id: string, active: boolean): Promise<Outcome> {
    return reviseWhere(core, (routine) => routine.id === id, { active });
}

export function pauseAllRoutines(core: Core): Promise<Outcome> {
    return reviseWhere(core, (routine) => routine.active, { active: false, onHoliday: true });
}

/** Only those that "Pause all" paused. */
export function resumeRoutines(core: Core): Promise<Outcome> {
    return reviseWhere(core, (routine) => routine.onHoliday, { active: true });
}

export function deleteRoutine(core: Core, id: string): Promise<Outcome> {
    return changeRoutines(core, async ({ store }) => {
        const routine = await findRoutine(store, id);
        if (!routine) return;
        await store.deleteRoutine(id);
        await store.deleteThreadIfUnused(routine.threadId);
    });
}
