import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SHADOWS } from '../../constants/layout.js';
import { MAX_BAR_FONT_SCALE } from '../../constants/typography.js';
import { useThemedStyles } from '../../context/AppearanceProvider.jsx';
import { AppText } from '../common/AppText.jsx';
import { Icon } from '../common/Icon.jsx';
import { Touchable } from '../common/Touchable.jsx';

export function SearchAreaButton({ onPress }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable label={t('nearby.searchArea')} onPress={onPress}>
      <View style={styles.pill}>
        <Icon name="refresh" size={16} color="secondary" />
        <AppText
          variant="subtitle"
          weight="semiBold"
          color="secondary"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {t('nearby.searchArea')}
        </AppText>
      </View>
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    pill: {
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
