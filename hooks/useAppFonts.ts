import { Kanit_400Regular } from '@expo-google-fonts/kanit/400Regular';
import { Kanit_700Bold } from '@expo-google-fonts/kanit/700Bold';
import Feather from '@react-native-vector-icons/feather/fonts/Feather.ttf';
import { useFonts } from 'expo-font';

import { FONTS } from '@/constants/typography';

/** Whether the bundled fonts have settled. One that fails to load never keeps the app shut. */
export function useAppFonts(): boolean {
    const [loaded, error] = useFonts({ [FONTS.regular]: Kanit_400Regular, [FONTS.bold]: Kanit_700Bold, Feather });
    return loaded || error !== null;
}
