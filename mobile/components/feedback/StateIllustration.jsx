import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, Path } from 'react-native-svg';

import { RADII, SHADOWS } from '../../constants/layout.js';
import { useTheme, useThemedStyles } from '../../context/AppearanceProvider.jsx';
import { Icon } from '../common/Icon.jsx';

const WIDTH = 200;
const HEIGHT = 136;

export function StateIllustration({ icon, badgeIcon }) {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Ellipse cx={100} cy={68} rx={78} ry={68} fill={colors.primaryContainer} />
        <Path
          d="M6 120C30 98 52 126 84 122S132 96 194 108"
          fill="none"
          stroke={colors.primary}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray="2 8"
        />
      </Svg>
      <View style={styles.tile}>
        <Icon name={icon} size={42} color="primary" />
      </View>
      <View style={styles.badge}>
        <Icon name={badgeIcon} size={20} color="onPrimary" />
      </View>
    </View>
  );
}

const CENTERED_OVERLAY = { position: 'absolute', alignItems: 'center', justifyContent: 'center' };

const createStyles = (colors) =>
  StyleSheet.create({
    tile: {
      ...CENTERED_OVERLAY,
      top: 22,
      left: 62,
      width: 76,
      height: 76,
      borderRadius: RADII.extraLarge,
      backgroundColor: colors.surface,
      boxShadow: SHADOWS.card,
      transform: [{ rotate: '-6deg' }],
    },
    badge: {
      ...CENTERED_OVERLAY,
      top: 8,
      left: 124,
      width: 36,
      height: 36,
      borderRadius: RADII.pill,
      backgroundColor: colors.secondary,
    },
  });
