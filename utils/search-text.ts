import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { toOneLine } from '@/utils/text';

// Accents and pointing only. In Thai or Devanagari most marks are vowels, and dropping them would match other words.
const ACCENTS = /[\u0300-\u036f\u0483-\u0487\u0591-\u05bd\u05bf-\u05c2\u05c7\u064b-\u065f\u0670\u093c\u09bc\u0e48-\u0e4b\u0ec8-\u0ecb\u1ab0-\u1aff\u1dc0-\u1dff\ufe00-\ufe0f]/g;

/** What Unicode does not decompose. */
const PLAIN_FORMS: Record<string, string> = { ς: 'σ', ø: 'o', ł: 'l', đ: 'd', ħ: 'h', æ: 'ae', œ: 'oe', ß: 'ss', '’': "'", '‘': "'", '“': '"', '”': '"' };
const SPECIAL_FORMS = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

/** Drops case and accents. Each message stores the result, so a change here needs a migration that folds them again. */
export function foldForSearch(text: string): string {
    return text
        .normalize('NFKD')
        .replace(ACCENTS, '')
        .toUpperCase()
        .toLowerCase()
        .replace(SPECIAL_FORMS, (letter) => PLAIN_FORMS[letter] ?? letter)
        .replace(/\s{2,}|[^\S ]/g, ' ');
}

// A longer run is most likely a script that puts no spaces between its words.
const LONGEST_WORD_UNITS = 24;
/** Four words and their spaces, or eight characters. */
const PIECES_BEFORE_MATCH = 8;

/** Words, the spaces between them, and the characters of any run too long to be a word. */
function splitPieces(text: string): string[] {
    return toOneLine(text)
        .split(/( )/)
        .flatMap((run) => (run.length > LONGEST_WORD_UNITS ? [...splitGraphemes(run)] : [run]));
}

/** The text from just before the first match, split around the words that hold it. */
export function excerptAround(text: string, query: string): { before: string; match: string; after: string } {
    const pieces = splitPieces(text);
    let haystack = '';
    const ends = pieces.map(foldForSearch).map((folded) => {
        haystack += folded.startsWith(' ') && haystack.endsWith(' ') ? folded.slice(1) : folded;
        return haystack.length;
    });
    const needle = foldForSearch(query).trim();
    const start = haystack.indexOf(needle);
    if (start < 0 || needle === '') return { before: '', match: '', after: pieces.join('') };

    const first = ends.findIndex((end) => end > start);
    const last = ends.findIndex((end) => end >= start + needle.length);
    return {
        before: (first > PIECES_BEFORE_MATCH ? '…' : '') + pieces.slice(Math.max(0, first - PIECES_BEFORE_MATCH), first).join(''),
        match: pieces.slice(first, last + 1).join(''),
        after: pieces.slice(last + 1).join('')
    };
}
