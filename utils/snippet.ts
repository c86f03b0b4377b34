import { SNIPPET_LENGTH } from '@/constants/limits';
import { clipText, toOneLine } from '@/utils/text';

/** The start of a note, for a row in a list. */
export function snippetOf(body: string): string {
    return clipText(toOneLine(body), SNIPPET_LENGTH);
}
