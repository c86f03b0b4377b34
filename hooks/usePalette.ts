import { createContext, useContext } from 'react';

import { type Palette, PALETTES } from '@/constants/palette';

export const IsDarkContext = createContext(false);

export function useIsDark(): boolean {
    return useContext(IsDarkContext);
}

export function usePalette(): Palette {
    return PALETTES[useIsDark() ? 'dark' : 'light'];
}
