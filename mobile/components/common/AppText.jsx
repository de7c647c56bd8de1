import { Text } from 'react-native';

import { FONT_FAMILIES, TEXT_VARIANTS } from '../../constants/typography.js';
import { useTheme } from '../../context/AppearanceProvider.jsx';

/** Text in the app's typeface. `color` names a theme color; `weight` overrides the variant's. */
export function AppText({ variant = 'body', color = 'text', weight, style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color], flexShrink: 1 },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}
