import { StyleSheet, View } from 'react-native';

import { RADII, SHADOWS } from '../../constants/layout.js';
import { MAX_BAR_FONT_SCALE } from '../../constants/typography.js';
import { useThemedStyles } from '../../context/AppearanceProvider.jsx';
import { AppText } from '../common/AppText.jsx';
import { Icon } from '../common/Icon.jsx';

export function FloatingPill({ icon, text, color }) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.pill}>
      <Icon name={icon} size={16} color={color} />
      <AppText
        variant="subtitle"
        weight="semiBold"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {text}
      </AppText>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    pill: {
      maxWidth: '100%',
      alignSelf: 'center',
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: 14,
      paddingVertical: 8,
      borderRadius: RADII.pill,
      backgroundColor: colors.surface,
      boxShadow: SHADOWS.floating,
    },
  });
