import type { MessageForm, RoutineForm, Timing } from '@/types/entities';

const NO_TIMING = { date: '', time: '', days: '', hours: '', minutes: '' };

export function inMinutes(total: number): Timing {
    return { ...NO_TIMING, mode: 'relative', days: String(Math.floor(total / 1440)), hours: String(Math.floor(total / 60) % 24), minutes: String(total % 60) };
}

export function exactly(date: string, time: string): Timing {
    return { ...NO_TIMING, mode: 'exact', date, time };
}

export function messageForm(fields: Partial<MessageForm> = {}): MessageForm {
    return { body: 'Drink water', threadId: null, senderName: '', timing: inMinutes(2), sealed: false, ...fields };
}

export function routineForm(fields: Partial<RoutineForm> = {}): RoutineForm {
    return { body: 'Stretch', weekdays: [1, 2, 3, 4, 5, 6, 7], timeOfDay: '09:00', senderName: '', active: true, ...fields };
}
