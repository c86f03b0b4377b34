import { create } from 'zustand';

type BackupFlow = 'export' | 'import';

export const useBackupStore = create<{ flow: BackupFlow | null }>(() => ({ flow: null }));

export function startBackup(flow: BackupFlow): void {
    useBackupStore.setState({ flow });
}

export function endBackup(): void {
    useBackupStore.setState({ flow: null });
}
