import { useWindowDimensions } from 'react-native';

const LARGE_TEXT_FONT_SCALE = 1.3;

/** Returns whether the system text is so large that rows must give it their whole width. */
export function useHasLargeText() {
  return useWindowDimensions().fontScale > LARGE_TEXT_FONT_SCALE;
}
