import { StyleSheet, View } from 'react-native';

import { useAccessibilityPreferences } from '../../context/AccessibilityProvider.jsx';
import { useTheme } from '../../context/AppearanceProvider.jsx';
import { useServices } from '../../context/ServicesContext.js';

/** The entry point's `MapView`, filling its parent, with the app's theme and motion preference. */
export function ThemedMap(mapViewProps) {
  const { MapView } = useServices();
  const theme = useTheme();
  const { isReduceMotionEnabled } = useAccessibilityPreferences();
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: theme.colors.surfaceMuted }]}>
      <MapView theme={theme} shouldAnimate={!isReduceMotionEnabled} {...mapViewProps} />
    </View>
  );
}
