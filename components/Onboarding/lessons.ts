import type { Shape } from '@/components/Onboarding/Illustration';
import { CALENDAR, CHAT, CLOCK, LETTER } from '@/components/Onboarding/scenes';
import type { IconName } from '@/components/ui/Icon';

export interface Lesson {
    headline: string;
    scene: Shape[];
    points: { icon: IconName; label: string; detail: string }[];
}

export const LESSONS: Lesson[] = [
    {
        headline: 'Write to your future self',
        scene: LETTER,
        points: [
            { icon: 'edit-3', label: 'A nudge or a letter', detail: 'For ten minutes from now, or ten years.' },
            { icon: 'shield', label: 'Yours alone', detail: 'No account and no server.' }
        ]
    },
    {
        headline: 'Choose when it arrives',
        scene: CLOCK,
        points: [
            { icon: 'calendar', label: 'On a date, or after a while', detail: 'It rings even when the app is closed.' },
            { icon: 'zap', label: 'Or just say it', detail: 'Write “Friday 3pm” and tap the suggestion.' }
        ]
    },
    {
        headline: 'Make it a routine',
        scene: CALENDAR,
        points: [
            { icon: 'repeat', label: 'On the weekdays you pick', detail: 'For affirmations, reminders and habits.' },
            { icon: 'pause', label: 'Take a break', detail: 'Pause one, or all of them for a holiday.' }
        ]
    },
    {
        headline: 'Read it when you like',
        scene: CHAT,
        points: [
            { icon: 'inbox', label: 'Nothing slips away', detail: 'Notes wait in Pending, then stay in your Inbox.' },
            { icon: 'bell', label: 'Let your notes ring', detail: 'Allow notifications when your phone asks.' }
        ]
    }
];
