import assert from 'node:assert/strict';

import { createSqlRepository } from '@/lib/sqlite/repository';
import { answerAlerts } from '@/services/alertEventService';
import { type Core, createCore } from '@/services/reconcileService';
import { checkArmed, checkNotSwallowed, checkStillMeant } from '@/test/simulation/checkAlerts';
import { checkDatabase } from '@/test/simulation/checkDatabase';
import { addIfNew, Model } from '@/test/simulation/model';
import { type Alarm, NotificationSystem, type World } from '@/test/simulation/system';
import { type TestDatabase, watchStatements } from '@/test/support/sqlite';
import { setZone } from '@/test/support/zone';
import type { AlertEvent } from '@/types/scheduler';

/** After this many SQL statements and scheduler calls: the process dies, the next one fails, or the scheduler refuses every change for the rest of the step. */
export interface Fault {
    kind: 'death' | 'error' | 'outage';
    after: number;
}

/** A device with the real app on it. Whenever the app's code has run, it is judged against the model. */
export class Phone {
    readonly world: World;
    readonly system: NotificationSystem;
    readonly model: Model;
    fault: Fault | null = null;
    inForeground = false;
    /** How far the clock is from the true time. */
    clockError = 0;
    /** Changes committed in this turn. */
    changesStored = 0;

    private readonly db: TestDatabase;
    private process: { core?: Core; handler?: (event: AlertEvent) => Promise<void>; hasScreens?: boolean } | null = null;
    private ids = 0;
    private reconciled = false;
    private faulted = false;
    /** The last reconcile met no fault. */
    private clean = true;
    /** Nothing about the device has changed since then, either. */
    private undisturbed = true;
    private readonly rung = new Set<string>();

    constructor(db: TestDatabase, { start, zone, isAndroid }: { start: number; zone: string; isAndroid: boolean }) {
        this.db = db;
        this.world = { now: start, zone, deviceZone: zone };
        this.system = new NotificationSystem(this.world, isAndroid);
        this.model = new Model(this.world);
    }

    newId = () => `id${String(++this.ids).padStart(6, '0')}`;
    isZoneStale = () => this.world.zone !== this.world.deviceZone;

    /** Starts the process if need be. */
    get core(): Core {
        return (this.process ?? this.startProcess()).core;
    }

    send(event: AlertEvent) {
        return (this.process ?? this.startProcess()).handler(event);
    }

    kill() {
        this.process = null;
        this.inForeground = false;
    }

    /** The clock, the zone or a permission has changed behind the app's back. */
    disturb() {
        this.undisturbed = false;
        this.rung.clear();
    }

    followZone() {
        setZone((this.world.zone = this.world.deviceZone));
    }

    async open() {
        if (this.isZoneStale()) this.kill();
        await this.turn(async () => {
            const [{ status }] = await Promise.allSettled([this.core.reconcile({ launched: !this.process.hasScreens })]);
            if (this.process && status === 'fulfilled') this.inForeground = this.process.hasScreens = true;
        });
    }

    /** Lets time pass, firing each alarm on the way. */
    async waitUntil(end: number) {
        const { system, world } = this;
        for (let alarm = system.nextAlarm(); alarm && alarm.dueAt + alarm.lateBy <= end; alarm = system.nextAlarm()) {
            world.now = Math.max(world.now, alarm.dueAt + alarm.lateBy);
            this.checkRing(alarm);
            system.fire(alarm);
            if (system.isAndroid || this.inForeground) await this.turn(() => this.send({ ...alarm.alert, kind: 'shown' }), { unattended: true });
        }
        world.now = Math.max(world.now, end);
    }

    /** Runs the app's code, and judges it. Work that returns true says that the app told the user all alerts were set, fault or no fault. */
    async turn(work: () => Promise<boolean | void>, { unattended = false } = {}) {
        Object.assign(this, { faulted: false, reconciled: false, changesStored: 0 });
        const vouched = await work();
        // What SQLite does with the journal of a process that died.
        if (!this.process) await this.db.execAsync('SAVEPOINT any; ROLLBACK');

        await checkDatabase(this.db, this.model);
        assert.equal(this.system.misuses.join(), '');
        for (const alarm of this.system.swallowed.splice(0)) {
            // Arming a repeat afresh, where the old one may be dead or wrong, rightly costs its late ring.
            if (!alarm.alert.repeat || (unattended && this.undisturbed)) checkNotSwallowed(this.model, this.world, alarm);
        }

        if (this.faulted && !vouched) this.clean = this.undisturbed = false;
        else if (this.reconciled) {
            checkArmed(this.model, this.world, this.system);
            this.clean = true;
            this.undisturbed = !this.isZoneStale();
        }
    }

    /** Whether each call took effect. One may fail only because of a fault. */
    async attempt<Result>(calls: Promise<Result>[]) {
        const outcomes = await Promise.allSettled(calls);
        for (const outcome of outcomes) if (outcome.status === 'rejected' && !this.faulted) throw outcome.reason;
        return outcomes;
    }

    private checkRing(alarm: Alarm) {
        const { id, data, fireAt } = alarm.alert;
        if (this.clean) checkStillMeant(this.model, alarm);
        if (!this.undisturbed || !data.messageId) return;
        assert.ok(this.world.now >= this.model.note(data.messageId).at, `${id} rang early`);
        assert.ok(addIfNew(this.rung, id + fireAt), `${id} rang twice`);
    }

    private startProcess() {
        const process: Phone['process'] = (this.process = {});
        this.followZone();

        // A dead process's code runs on, but nothing that it does reaches the database or the system.
        const gate = (call: string) => {
            if (this.process !== process) throw new Error('The process is dead');
            const { fault } = this;
            if (!fault || fault.after-- > 0 || (fault.kind === 'outage' && !/^(schedule|cancel)/.test(call))) return;
            this.faulted = true;
            if (fault.kind !== 'outage') this.fault = null;
            if (fault.kind === 'death') this.kill();
            throw new Error(`Injected ${fault.kind}`);
        };
        const core = createCore({
            openRepository: () => createSqlRepository(watchStatements(this.db, gate)),
            scheduler: this.system.connect(gate, (handler) => (process.handler = handler)),
            clock: { now: () => new Date(this.world.now), zone: () => this.world.deviceZone, isZoneStale: this.isZoneStale },
            newId: this.newId
        });

        // A job that resolves must have committed, and one that rejects must have changed nothing.
        const follow = async <Result>(job: Promise<Result>, changes: number) => {
            const result = await job.catch((error) => {
                if (!this.faulted) this.system.misuses.push(`A job failed with no fault: ${error}`);
                throw error;
            });
            this.model.deliver(!this.isZoneStale());
            this.reconciled = true;
            this.changesStored += changes;
            return result;
        };
        process.core = { ...core, reconcile: (cue) => follow(core.reconcile(cue), 0), apply: (change, needs) => follow(core.apply(change, needs), 1) };
        answerAlerts(process.core, () => {});
        return process;
    }
}
