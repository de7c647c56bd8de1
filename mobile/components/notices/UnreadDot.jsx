import { StyleSheet, View } from 'react-native';

import { RADII } from '../../constants/layout.js';
import { useThemedStyles } from '../../context/AppearanceProvider.jsx';

export function UnreadDot() {
  const styles = useThemedStyles(createStyles);
  return <View style={styles.dot} />;
}

const createStyles = (colors) =>
  StyleSheet.create({
    dot: { width: 8, height: 8, borderRadius: RADII.pill, backgroundColor: colors.primary },
  });
