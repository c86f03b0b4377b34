import { firstAfter, instantAt, MINUTE, type Rule, wallAt, weekdayOf } from '@/test/simulation/wallClock';

/** Where the app chooses an id, the model learns it from the first row that matches in every other way. */
export interface Thread {
    id?: string;
    name: string;
}

export interface Note {
    id?: string;
    thread: Thread;
    body: string;
    at: number;
    writtenAt: number;
    delivered?: boolean;
    read?: boolean;
    everRead?: boolean;
    sealed?: boolean;
    routineId?: string;
    actionsAnswered?: Set<string>;
}

export interface Routine extends Rule {
    id: string;
    thread: Thread;
    body: string;
    active: boolean;
    onHoliday?: boolean;
    owedFromDay: number;
    settledAt: number;
    /** How far the routine had got before the clock went back. */
    highWater?: number;
}

const chronologically = (first: Note, second: Note) => first.at - second.at || first.writtenAt - second.writtenAt || ((first.id ?? '~') < (second.id ?? '~') ? -1 : 1);

export const addIfNew = (set: Set<string>, key: string) => set.size < set.add(key).size;

/** What the database should hold. It imports nothing from the app. */
export class Model {
    notes: Note[] = [];
    routines: Routine[] = [];
    draft: string | null = null;
    /** Occurrences that have had their one note, deleted since or not. */
    private written = new Set<string>();
    private readonly world: { now: number; zone: string };

    constructor(world: { now: number; zone: string }) {
        this.world = world;
    }

    /** A thread lasts as long as something is in it. */
    get threads(): Thread[] {
        return [...new Set([...this.notes, ...this.routines].map(({ thread }) => thread))];
    }

    get pending() {
        return this.notes.filter((note) => !note.delivered);
    }

    get delivered() {
        return this.notes.filter((note) => note.delivered);
    }

    note = (id: string) => this.notes.find((note) => note.id === id);
    routine = (id?: string) => this.routines.find((routine) => routine.id === id);

    deliver(withRoutines: boolean) {
        for (const note of this.notes) note.delivered ||= note.at <= this.world.now;
        if (withRoutines) for (const routine of this.routines) this.settle(routine);
    }

    compose(id: string, thread: Thread | undefined, at: number, body: string, sealed: boolean) {
        if (at < this.world.now + MINUTE || this.note(id)) return;
        this.notes.push({ id, thread: this.orNew(thread), at, body, sealed, writtenAt: this.world.now });
        this.draft = null;
    }

    edit(id: string, thread: Thread | undefined, { at, wall }: { at: number; wall?: object }, body: string, sealed: boolean) {
        const note = this.note(id);
        if (!note || note.delivered) return;
        const retimed = JSON.stringify(wall) !== JSON.stringify(wallAt(this.world.zone, note.at));
        if (retimed && at < this.world.now + MINUTE) return;
        Object.assign(note, { thread: this.orNew(thread), at: retimed ? at : note.at }, note.sealed ? {} : { body, sealed });
    }

    deleteNotes(matches: (note: Note) => boolean) {
        this.notes = this.notes.filter((note) => !matches(note));
    }

    deleteThread(thread: Thread) {
        const fresh = { name: thread.name };
        this.deleteNotes((note) => note.thread === thread);
        for (const routine of this.routines) if (routine.thread === thread) routine.thread = fresh;
    }

    deleteAll() {
        Object.assign(this, { notes: [], routines: [], draft: null, written: new Set() });
    }

    markRead(thread: Thread) {
        for (const note of this.deliveredIn(thread)) note.read = note.everRead = true;
    }

    markUnread(thread: Thread) {
        for (const note of this.deliveredIn(thread).slice(-1)) note.read = false;
    }

    sendAgain(source: Note | undefined, delay: string) {
        if (!source) return;
        const { now, zone } = this.world;
        const { day, minute } = wallAt(zone, now);
        const at = delay === 'hour' ? now + 60 * MINUTE : instantAt(zone, day + 1, minute);
        this.notes.push({ thread: source.thread, body: source.body, sealed: source.sealed && !source.delivered, at, writtenAt: now });
    }

    /** A routine's alert stands for its latest occurrence, which is written now even if the zone is stale. */
    sendAgainFromAlert(alertId: string, { messageId, routineId, threadId }: Record<string, string>, delay: string) {
        if (routineId) this.deliver(true);
        const thread = this.threads.find(({ id }) => id === threadId);
        const source = messageId ? this.note(messageId) : this.deliveredIn(thread).findLast((note) => note.routineId === routineId && note.at <= this.world.now);
        if (source && addIfNew((source.actionsAnswered ??= new Set()), alertId + delay)) this.sendAgain(source, delay);
    }

    saveRoutine(id: string, fields: Rule & { body: string; active: boolean }, name: string, besideId?: string) {
        if (this.routine(id)) this.revise(this.routine(id), fields);
        else this.routines.push({ id, thread: this.routine(besideId)?.thread ?? { name }, ...fields, ...this.owingNothing(fields) });
        this.routine(id).thread.name = name;
    }

    revise(routine: Routine, changes: Partial<Routine>) {
        const { active, minute, weekdays } = routine;
        Object.assign(routine, changes);
        routine.onHoliday &&= !routine.active;
        if ((routine.active && !active) || `${routine.minute} ${routine.weekdays}` !== `${minute} ${weekdays}`) Object.assign(routine, this.owingNothing(routine));
    }

    deleteRoutine(id: string) {
        this.routines = this.routines.filter((routine) => routine.id !== id);
    }

    pauseAll() {
        for (const routine of this.routines) if (routine.active) this.revise(routine, { active: false, onHoliday: true });
    }

    resume() {
        for (const routine of this.routines) if (routine.onHoliday) this.revise(routine, { active: true });
    }

    private deliveredIn(thread: Thread | undefined) {
        return this.notes.filter((note) => note.delivered && note.thread === thread).sort(chronologically);
    }

    private orNew(thread: Thread | undefined): Thread {
        return this.threads.includes(thread) ? thread : { name: 'Your Past' };
    }

    private owingNothing(rule: Rule) {
        return { settledAt: this.world.now, owedFromDay: firstAfter(this.world.zone, rule, this.world.now).day };
    }

    private settle(routine: Routine) {
        const { now, zone } = this.world;
        if (now < routine.settledAt) Object.assign(routine, { highWater: Math.max(routine.settledAt, routine.highWater ?? 0) }, this.owingNothing(routine));
        if (now >= routine.highWater) {
            routine.owedFromDay = firstAfter(zone, routine, routine.highWater, routine.owedFromDay).day;
            routine.settledAt = routine.highWater;
            routine.highWater = undefined;
        }

        const { id, thread, body, weekdays, minute } = routine;
        const owed = [];
        for (let day = routine.owedFromDay, last = wallAt(zone, now).day + 1; routine.active && day <= last; day++) {
            if (weekdays.includes(weekdayOf(day)) && instantAt(zone, day, minute) <= now) owed.push(day);
        }
        for (const day of owed.slice(-60)) {
            const at = instantAt(zone, day, minute);
            if (addIfNew(this.written, `${id} ${day} ${minute}`)) this.notes.push({ thread, body, at, writtenAt: at, delivered: true, routineId: id });
        }
        if (owed.length > 0) Object.assign(routine, this.owingNothing(routine));
    }
}
