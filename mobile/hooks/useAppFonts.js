import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

import boldFont from '../assets/fonts/Pretendard-Bold.otf';
import regularFont from '../assets/fonts/Pretendard-Regular.otf';
import semiBoldFont from '../assets/fonts/Pretendard-SemiBold.otf';
import { FONT_FAMILIES } from '../constants/typography.js';

/** Returns true once the bundled fonts have loaded or failed; the system font replaces a failed one. */
export function useAppFonts() {
  const [areFontsLoaded, fontError] = useFonts({
    ...Ionicons.font,
    [FONT_FAMILIES.regular]: regularFont,
    [FONT_FAMILIES.semiBold]: semiBoldFont,
    [FONT_FAMILIES.bold]: boldFont,
  });
  return areFontsLoaded || fontError !== null;
}
