import type { Instant, Message, Routine, Settings, Thread } from '@/types/entities';

export interface PickedFile {
    /** In bytes, known without reading the file. */
    size: number;
    readText(): Promise<string>;
}

export interface BackupFiles {
    /** Hands the parts, as one file, to the system's share sheet. */
    share(fileName: string, parts: readonly string[]): Promise<void>;
    /** Null when the user backs out. */
    pick(): Promise<PickedFile | null>;
    /** Deletes any copy of a backup that the app still holds. */
    removeCopies(): Promise<void>;
}

/** The settings that belong to the person. The rest belong to the phone. */
export type Preferences = Pick<Settings, 'theme' | 'hidePendingText' | 'tutorialSeen'>;

export type BackupThread = Omit<Thread, 'lastDeliveredAt'>;

/** A file that has passed every check: ids are unique, and each thread that a record names is there. */
export interface Backup {
    exportedAt: Instant;
    threads: BackupThread[];
    messages: Message[];
    routines: Routine[];
    settings: Partial<Preferences>;
}

export interface Tally {
    inFile: number;
    added: number;
}

export interface ImportSummary {
    delivered: Tally;
    pending: Tally;
    routines: Tally;
    threads: Tally;
    /** Notes, routines and thread names on this phone that the file brings up to date. */
    updated: number;
    /** Pending notes from the file whose time has passed, so they arrive at once. */
    overdue: number;
}

export type BackupProblem = 'too-large' | 'unreadable' | 'empty' | 'cut-off' | 'damaged' | 'foreign' | 'newer-version' | 'bad-record';

/** Why a file is refused. The message is for the user, and never quotes a note. */
export class BackupError extends Error {
    readonly problem: BackupProblem;

    constructor(problem: BackupProblem, message: string) {
        super(message);
        this.problem = problem;
    }
}
