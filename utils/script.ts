const RIGHT_TO_LEFT = '\\u0590-\\u08ff\\ufb1d-\\ufdff\\ufe70-\\ufefc';
const FIRST_LETTER = new RegExp(`([${RIGHT_TO_LEFT}])|[A-Za-z\\u00c0-\\u02af\\u0370-\\u1fff\\u3040-\\ud7ff]`);
// Kanit draws Latin and Thai.
const BEYOND_KANIT = new RegExp(`[\\u0370-\\u0dff\\u0e80-\\u1cff\\u1f00-\\u1fff\\u2e80-\\ud7ff${RIGHT_TO_LEFT}]`);

/** A text runs the way its first letter does. */
export function isRightToLeft(text: string): boolean {
    return FIRST_LETTER.exec(text)?.[1] !== undefined;
}

export function needsSystemFont(text: string): boolean {
    return BEYOND_KANIT.test(text);
}
