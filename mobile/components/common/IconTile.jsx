import { StyleSheet, View } from 'react-native';

import { RADII } from '../../constants/layout.js';
import { useTheme } from '../../context/AppearanceProvider.jsx';
import { Icon } from './Icon.jsx';

export function IconTile({ icon, tone, isLarge }) {
  const { colors } = useTheme();
  const backgroundColor = colors[`${tone}Container`];
  return (
    <View style={[styles.tile, isLarge && styles.large, { backgroundColor }]}>
      <Icon name={icon} size={isLarge ? 30 : 22} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.medium,
  },
  large: { width: 56, height: 56, borderRadius: RADII.large },
});
