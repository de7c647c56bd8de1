import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SHADOWS } from '../../constants/layout.js';
import { RADIUS_OPTIONS_KM } from '../../constants/settingOptions.js';
import { MAX_BAR_FONT_SCALE } from '../../constants/typography.js';
import { useThemedStyles } from '../../context/AppearanceProvider.jsx';
import { AppText } from '../common/AppText.jsx';
import { Touchable } from '../common/Touchable.jsx';

export function RadiusControl({ selectedRadiusKm, onSelect }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <View role="radiogroup" style={styles.control}>
      {RADIUS_OPTIONS_KM.map((radiusKm) => {
        const isSelected = radiusKm === selectedRadiusKm;
        return (
          <Touchable
            key={radiusKm}
            role="radio"
            label={t('nearby.radius', { radiusKm })}
            aria-checked={isSelected}
            onPress={() => onSelect(radiusKm)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="subtitle"
                weight="semiBold"
                color={isSelected ? 'onPrimary' : 'text'}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {`${radiusKm} km`}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    control: {
      alignSelf: 'center',
      flexDirection: 'row',
      paddingHorizontal: 4,
      borderRadius: RADII.pill,
      backgroundColor: colors.surface,
      boxShadow: SHADOWS.floating,
    },
    touchTarget: { width: 68, paddingVertical: 4 },
    segment: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
    selectedSegment: { borderRadius: RADII.pill, backgroundColor: colors.secondary },
  });
