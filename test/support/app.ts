import { scheduleMessage } from '@/services/composeService';
import { saveRoutine } from '@/services/routineService';
import { inMinutes, messageForm, routineForm } from '@/test/support/forms';
import { createHarness } from '@/test/support/harness';
import { EVERYTHING } from '@/test/support/records';
import type { MessageForm, RoutineForm } from '@/types/entities';

/** `yyyy-MM-dd HH:mm` in the process's zone. */
export const onTheWall = (instant: string) => new Date(instant).toLocaleString('sv').slice(0, 16);

/** A harness, with shorthand for what most tests of the services do and look at. */
export async function startApp(options?: Parameters<typeof createHarness>[0]) {
    const app = await createHarness(options);

    const write = async (fields?: Partial<MessageForm>) => {
        const { result } = await scheduleMessage(app.core, app.core.newId(), messageForm(fields));
        if ('refused' in result) throw new Error(`The note was refused: ${result.refused}`);
        return result.saved;
    };
    const addRoutine = async (fields?: Partial<RoutineForm>, besideId?: string) => (await saveRoutine(app.core, app.core.newId(), routineForm(fields), besideId)).result;

    const delivered = async () => {
        const messages = await app.core.read((reader) => reader.listMessages(null, EVERYTHING.limit));
        return messages.filter(({ status }) => status === 'delivered').sort((first, second) => Date.parse(first.deliverAt) - Date.parse(second.deliverAt));
    };

    return Object.assign(app, {
        write,
        addRoutine,
        /** "Note 1" to "Note n", ten minutes apart. */
        writeMany: (count: number) => Promise.all(Array.from({ length: count }, (_, index) => write({ body: `Note ${index + 1}`, timing: inMinutes(10 * (index + 1)) }))),
        /** "Routine 1" to "Routine n", hourly from 10:05. */
        addRoutines: (count: number, fields?: Partial<RoutineForm>) =>
            Promise.all(Array.from({ length: count }, (_, index) => addRoutine({ body: `Routine ${index + 1}`, timeOfDay: `${10 + index}:05`, ...fields }))),
        /** Sets the clock, firing nothing, and reconciles. */
        reconcileAt: (moment: string) => {
            app.clock.set(moment);
            return app.core.reconcile();
        },

        /** Oldest first. */
        delivered,
        deliveryTimes: async () => (await delivered()).map(({ deliverAt }) => onTheWall(deliverAt)),
        pending: () => app.core.read((reader) => reader.listPending(EVERYTHING)),
        inbox: () => app.core.read((reader) => reader.listInbox(EVERYTHING)),
        threads: () => app.core.read((reader) => reader.listThreads()),
        routines: () => app.core.read((reader) => reader.listRoutines()),
        settings: () => app.core.read((reader) => reader.getSettings()),
        draft: () => app.core.read((reader) => reader.getDraft()),
        rungBodies: () => app.scheduler.rung.map(({ body }) => body),
        ringTimes: () => app.scheduler.rung.map(({ fireAt }) => onTheWall(fireAt))
    });
}

export type App = Awaited<ReturnType<typeof startApp>>;
