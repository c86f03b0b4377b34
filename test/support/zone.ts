import { runInThisContext } from 'node:vm';

// Jest hands each test a copy of `process`, and only the real one tells `Date` that TZ has changed.
const { env } = runInThisContext('process');

/** Moves the whole process to an IANA zone. It outlasts the test file, so a test that depends on the zone sets its own. */
export function setZone(zone: string): void {
    if (env.TZ !== zone) env.TZ = zone;
}

export function currentZone(): string {
    return env.TZ ?? Intl.DateTimeFormat().resolvedOptions().timeZone;
}
