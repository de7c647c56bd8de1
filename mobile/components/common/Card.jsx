import { StyleSheet, View } from 'react-native';

import { RADII, SHADOWS } from '../../constants/layout.js';
import { useThemedStyles } from '../../context/AppearanceProvider.jsx';

export function Card({ isMuted, style, ...viewProps }) {
  const styles = useThemedStyles(createStyles);
  return <View style={[styles.card, isMuted && styles.muted, style]} {...viewProps} />;
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: {
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderWidth: 1,
      borderRadius: RADII.large,
      boxShadow: SHADOWS.card,
    },
    muted: { backgroundColor: colors.surfaceMuted },
  });
