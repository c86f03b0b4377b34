import type { MessageCursor } from '@/types/repository';

export type TabParams = {
    Inbox: undefined;
    Pending: undefined;
    Routines: undefined;
    Settings: undefined;
};

export type StackParams = {
    Tabs: { screen: keyof TabParams } | undefined;
    Thread: { threadId: string; found?: MessageCursor };
    Search: undefined;
    Compose: { threadId: string } | undefined;
    /** A delivered message opens as a copy to send again. */
    EditMessage: { messageId: string };
    /** Edits `routineId`, copies `copyOf` into its thread, or with neither starts a new routine. */
    RoutineEditor: { routineId?: string; copyOf?: string } | undefined;
    RingCheck: undefined;
    Tutorial: undefined;
};
