import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

import { MAX_TEXT_UNITS } from '@/constants/limits';

/** Characters as a person sees them. Text too long to be worth counting is Infinity. */
export function countCharacters(text: string): number {
    return text.length > MAX_TEXT_UNITS ? Infinity : countGraphemes(text);
}

/** Only spaces and characters that draw nothing. */
export function isBlank(text: string): boolean {
    return !/[^\s\u00ad\u034f\u061c\u115f\u1160\u180e\u200b-\u200f\u202a-\u202e\u2060-\u206f\u3164\uffa0\ufe00-\ufe0f]/.test(text);
}

/** SQLite holds UTF-8 that ends at a NUL, so neither a NUL nor half a surrogate pair would come back as typed. */
export function isStorable(text: string): boolean {
    return !/[\0\ud800-\udfff]/.test(text.replace(/[\ud800-\udbff][\udc00-\udfff]/g, ''));
}

/** At most `maxUnits` UTF-16 units, cut between characters and ending in an ellipsis. */
export function clipText(text: string, maxUnits: number): string {
    if (text.length <= maxUnits) return text;
    let end = 0;
    for (const character of splitGraphemes(text)) {
        if (end + character.length >= maxUnits) break;
        end += character.length;
    }
    return `${text.slice(0, end)}…`;
}

export function initialsOf(name: string): string {
    const words = name.trim().split(/\s+/).slice(0, 2);
    return words.map((word) => splitGraphemes(word).next().value?.toUpperCase()).join('');
}

export function toOneLine(text: string): string {
    return text.replace(/\s+/g, ' ').trim();
}

export function formatCount(count: number): string {
    return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function countOf(count: number, noun: string): string {
    return `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
}
