import { Kanit_400Regular } from '@expo-google-fonts/kanit/400Regular';
import { Kanit_700Bold } from '@expo-google-fonts/kanit/700Bold';
import Feather from '@react-native-vector-icons/feather/fonts/Feather.ttf';
import { usePrefetchQuery, useQuery } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';

import { FONTS } from '@/constants/typography';

const FONTS_QUERY = {
    queryKey: ['fonts'],
    queryFn: () => loadAsync({ [FONTS.regular]: Kanit_400Regular, [FONTS.bold]: Kanit_700Bold, Feather }).then(() => true),
    gcTime: Infinity
};

/** Whether the bundled fonts have settled. One that fails to load never keeps the app shut. */
export function useAppFonts(): boolean {
    usePrefetchQuery(FONTS_QUERY);
    return useQuery(FONTS_QUERY).isFetched;
}
