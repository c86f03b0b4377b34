import { AVATAR_COLORS } from '@/constants/palette';

/** A thread keeps its colour on every screen, and through a rename. */
export function accentOf(threadId: string): string {
    let sum = 0;
    for (let index = 0; index < threadId.length; index++) sum += threadId.charCodeAt(index);
    return AVATAR_COLORS[sum % AVATAR_COLORS.length] ?? AVATAR_COLORS[0];
}
