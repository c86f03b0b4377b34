import { currentZone } from '@/test/support/zone';
import type { Clock } from '@/types/device';

export type Moment = Date | string | number;

/** Stands still until it is set. */
export class FakeClock implements Clock {
    /** The zone that the device has moved to while `Date` stays in the old one. */
    unfollowedZone: string | null = null;
    private time: number;

    constructor(start: Moment) {
        this.time = new Date(start).getTime();
    }

    set(moment: Moment) {
        this.time = new Date(moment).getTime();
    }

    now = () => new Date(this.time);
    zone = () => this.unfollowedZone ?? currentZone();
    isZoneStale = () => this.unfollowedZone !== null;
}
