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

const WORDS_BEFORE_MATCH = 4;

/** The text from just before the first match, split around the words that hold it. */
export function excerptAround(text: string, query: string): { before: string; match: string; after: string } {
    const words = text.trim().split(/\s+/);
    const folded = words.map(foldForSearch);
    const needle = foldForSearch(query);
    const haystack = folded.join(' ');
    const start = haystack.indexOf(needle);
    if (start < 0) return { before: '', match: '', after: words.join(' ') };

    const wordAt = (offset: number): number => haystack.slice(0, offset).split(' ').length - 1;
    const first = wordAt(start);
    const end = wordAt(start + needle.length) + 1;
    const lead = words.slice(Math.max(0, first - WORDS_BEFORE_MATCH), first);
    return {
        before: (first > WORDS_BEFORE_MATCH ? '…' : '') + [...lead, ''].join(' '),
        match: words.slice(first, end).join(' '),
        after: ['', ...words.slice(end)].join(' ')
    };
}
