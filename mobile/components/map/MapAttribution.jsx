import { StyleSheet, View } from 'react-native';

import { RADII } from '../../constants/layout.js';
import { useThemedStyles } from '../../context/AppearanceProvider.jsx';
import { useServices } from '../../context/ServicesContext.js';
import { AppText } from '../common/AppText.jsx';

/** The map data's credit. It has a fixed size so that it never hides the map; About repeats it. */
export function MapAttribution() {
  const { mapAttribution } = useServices();
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.container}>
      <AppText color="textSecondary" maxFontSizeMultiplier={1} style={styles.text}>
        {mapAttribution}
      </AppText>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    container: {
      flexShrink: 1,
      paddingHorizontal: 6,
      borderRadius: RADII.small,
      backgroundColor: colors.surface,
      opacity: 0.9,
      pointerEvents: 'none',
    },
    text: { fontSize: 10, lineHeight: 16 },
  });
