import { BackupError } from '@/types/backup';

export const foreignFile = (): BackupError => new BackupError('foreign', 'This is not a Morrowpost backup. Look for a file whose name starts with “morrowpost-backup”.');

export const unreadableFile = (): BackupError =>
    new BackupError(
        'unreadable',
        'This file could not be read as a Morrowpost backup, which is UTF-8 text. If it is on a cloud drive, download it first. If you edited it, save it as UTF-8.'
    );

/** Whether the text stops with a bracket still open. */
function isCutOff(json: string): boolean {
    let depth = 0;
    let inString = false;
    for (let index = 0; index < json.length; index++) {
        const character = json[index];
        if (character === '"') inString = !inString;
        // A string never spans lines, so a quote was lost or the lines were wrapped.
        else if (inString && character === '\n') return false;
        else if (inString) index += character === '\\' ? 1 : 0;
        else if (character === '{' || character === '[') depth++;
        else if (character === '}' || character === ']') depth--;
    }
    return depth > 0;
}

/** The parser's own message is never passed on, because it quotes the text. */
export function parseBackupJson(text: string): unknown {
    // Trimming takes a byte-order mark too.
    const json = text.trim();
    if (json === '') throw new BackupError('empty', 'This file is empty. Download or export it again.');
    if (!json.startsWith('{')) throw foreignFile();
    try {
        return JSON.parse(json);
    } catch {
        throw isCutOff(json)
            ? new BackupError('cut-off', 'This file is cut off before its end. Download or export it again.')
            : new BackupError('damaged', 'This file is damaged: it is not valid JSON. Use a copy that has not been edited.');
    }
}
