import { StyleSheet } from 'react-native';

import { RADII, SHADOWS } from '../../constants/layout.js';
import { useTheme } from '../../context/AppearanceProvider.jsx';
import { Icon } from './Icon.jsx';
import { Touchable } from './Touchable.jsx';

/** With `backgroundColor` (a theme color name) the button is a floating circle. */
export function IconButton({
  icon,
  iconSize = 24,
  color = 'text',
  backgroundColor,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  return (
    <Touchable
      style={[
        styles.button,
        backgroundColor && [styles.floating, { backgroundColor: colors[backgroundColor] }],
        style,
      ]}
      {...touchableProps}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  floating: { width: 50, height: 50, borderRadius: RADII.pill, boxShadow: SHADOWS.floating },
});
