import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/limits';
import type { LocalDate, Message, TimeOfDay } from '@/types/entities';
import { splitTimeOfDay, toLocalDate, toTimeOfDay } from '@/utils/local-time';
import { occurrenceKey } from '@/utils/routine-progress';

/** Each routine's time of day, by id. */
export type RoutineTimes = ReadonlyMap<string, TimeOfDay>;

type RoutineMessage = Message & { routineId: string };

const UTC_OFFSETS = { least: -12 * HOUR_MS, most: 14 * HOUR_MS, step: 15 * MINUTE_MS };

export const isOccurrence = (message: Message): message is RoutineMessage => message.routineId !== null && message.status === 'delivered';

/** Names an occurrence by its instant, which is the same on two phones in one zone. */
export const momentKey = ({ routineId, deliverAt }: RoutineMessage): string => deliverAt + routineId;

/** The date in the zone whose clocks showed `time` at that moment. Near the date line two zones do, and the one nearer this phone's is taken. */
function dateWhereClocksShowed(time: TimeOfDay, moment: Date): LocalDate | null {
    const { hour, minute } = splitTimeOfDay(time);
    const ahead = (hour - moment.getUTCHours()) * HOUR_MS + (minute - moment.getUTCMinutes()) * MINUTE_MS;
    const distance = (offset: number): number => Math.abs(offset + moment.getTimezoneOffset() * MINUTE_MS);
    const [offset] = [ahead - DAY_MS, ahead, ahead + DAY_MS]
        .filter((offset) => offset >= UTC_OFFSETS.least && offset <= UTC_OFFSETS.most && offset % UTC_OFFSETS.step === 0)
        .sort((first, second) => distance(first) - distance(second));
    return offset === undefined ? null : new Date(moment.getTime() + offset).toISOString().slice(0, 10);
}

/** The keys that an occurrence without one may have had, likeliest first: the routine's time in any zone, or an earlier time in this one. */
export function likelyKeys({ routineId, deliverAt }: RoutineMessage, times: RoutineTimes): [string, ...string[]] {
    const moment = new Date(deliverAt);
    const here = occurrenceKey(routineId, toLocalDate(moment), toTimeOfDay(moment));
    const time = times.get(routineId);
    const date = time && time !== toTimeOfDay(moment) ? dateWhereClocksShowed(time, moment) : null;
    return time && date ? [occurrenceKey(routineId, date, time), here] : [here];
}

/** Gives keys to occurrences that lack them, so that no two messages share one. A word-for-word repeat of an occurrence is dropped. */
export function withUniqueKeys(messages: readonly Message[], times: RoutineTimes): Message[] {
    // Stated keys are served first, then those of occurrences on time in this zone, then guesses.
    const stated: [Message, string[]][] = [];
    const onTime: typeof stated = [];
    const guessed: typeof stated = [];
    const result: Message[] = [];
    for (const message of messages) {
        if (message.originKey !== null) stated.push([message, [message.originKey]]);
        else if (isOccurrence(message)) {
            const keys = likelyKeys(message, times);
            (keys.length === 1 ? onTime : guessed).push([message, keys]);
        } else result.push(message);
    }

    const bodyByKey = new Map<string, string>();
    const bodyByMoment = new Map<string, string>();
    for (const [message, keys] of stated.concat(onTime, guessed)) {
        if (isOccurrence(message)) {
            const earlierBody = message.originKey === null ? bodyByMoment.get(momentKey(message)) : bodyByKey.get(message.originKey);
            if (earlierBody === message.body) continue;
            bodyByMoment.set(momentKey(message), message.body);
        }
        const originKey = keys.find((key) => !bodyByKey.has(key)) ?? null;
        if (originKey !== null) bodyByKey.set(originKey, message.body);
        result.push(originKey === message.originKey ? message : { ...message, originKey });
    }
    return result;
}
