import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_500Medium } from '@expo-google-fonts/noto-sans/500Medium';
import { NotoSans_600SemiBold } from '@expo-google-fonts/noto-sans/600SemiBold';
import { NotoSans_700Bold } from '@expo-google-fonts/noto-sans/700Bold';
import { useFonts } from 'expo-font';

import { fontFamilies } from '.';
import { RemixIcon } from './iconSet';

/**
 * Loads the text fonts, which cover Latin and Devanagari, and the icon font. Returns true when
 * loading has ended; after a load error the app renders with the system font.
 */
export function useAppFonts(): boolean {
  const [isLoaded, loadError] = useFonts({
    [fontFamilies.regular]: NotoSans_400Regular,
    [fontFamilies.medium]: NotoSans_500Medium,
    [fontFamilies.semibold]: NotoSans_600SemiBold,
    [fontFamilies.bold]: NotoSans_700Bold,
    ...RemixIcon.font,
  });
  return isLoaded || loadError !== null;
}
