export default function BackupFlow(): null {
    return null;
}
