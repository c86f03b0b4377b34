import type { BackupFiles } from '@/types/backup';

let downloadUrl = '';

async function removeCopies(): Promise<void> {
    URL.revokeObjectURL(downloadUrl);
}

/** A download stands in for the share sheet. */
export const files: BackupFiles = {
    share: async (fileName, parts) => {
        await removeCopies();
        downloadUrl = URL.createObjectURL(new Blob([...parts], { type: 'application/json' }));
        Object.assign(document.createElement('a'), { href: downloadUrl, download: fileName }).click();
    },
    pick: async () => {
        const chooser = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
        // A detached input can be collected while its dialog is open.
        document.body.append(chooser);
        await new Promise((resolve) => {
            chooser.addEventListener('change', resolve);
            chooser.addEventListener('cancel', resolve);
            chooser.click();
        });
        chooser.remove();
        const file = chooser.files?.[0];
        return file ? { size: file.size, readText: async () => new TextDecoder('utf-8', { fatal: true }).decode(await file.arrayBuffer(), { stream: true }) } : null;
    },
    removeCopies
};
