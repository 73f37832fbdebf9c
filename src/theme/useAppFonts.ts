import { Onest_400Regular } from '@expo-google-fonts/onest/400Regular';
import { Onest_500Medium } from '@expo-google-fonts/onest/500Medium';
import { Onest_600SemiBold } from '@expo-google-fonts/onest/600SemiBold';
import { Onest_700Bold } from '@expo-google-fonts/onest/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { fontFamilies } from './tokens';

/** Loads the bundled fonts. Returns true once loading has ended; after an error, text uses the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fontFamilies.regular]: Onest_400Regular,
    [fontFamilies.medium]: Onest_500Medium,
    [fontFamilies.semibold]: Onest_600SemiBold,
    [fontFamilies.bold]: Onest_700Bold,
    ...Ionicons.font,
  });
  return isLoaded || error !== null;
}
