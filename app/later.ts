// Everything that the start does without. It is one chunk, because code shared by two would be loaded with the first screen.

// A module otherwise runs when it is first used, which for these would be in the middle of a tap.
import '@shopify/flash-list';
import 'react-hook-form';
import '@/schemas/messageSchema';

export { default as MessageEditor } from '@/app/message/editor';
export { default as Tutorial } from '@/app/onboarding/replay';
export { default as RoutineEditor } from '@/app/routine/editor';
export { default as RingCheck } from '@/app/settings/ring-check';
export { default as Pending } from '@/app/tabs/pending';
export { default as Routines } from '@/app/tabs/routines';
export { default as Settings } from '@/app/tabs/settings';
export { default as Search } from '@/app/thread/search';
export { default as Thread } from '@/app/thread/view';
export { default as BackupFlow } from '@/components/Backup/BackupFlow';
