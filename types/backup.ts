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
