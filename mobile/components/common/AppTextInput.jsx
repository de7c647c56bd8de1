import { useState } from 'react';
import { TextInput, useWindowDimensions } from 'react-native';

import { TEXT_VARIANTS } from '../../constants/typography.js';
import { useTheme } from '../../context/AppearanceProvider.jsx';

/** Uncontrolled, because a `value` or `maxLength` prop can break Hangul composition on iOS. */
function UncontrolledInput({ initialText, ...inputProps }) {
  const [defaultValue] = useState(initialText);
  return <TextInput defaultValue={defaultValue} {...inputProps} />;
}

/**
 * A themed text input. `text` must be the latest text that `onChangeText` reported: the native
 * input reverts to its `defaultValue` when its color or size changes, so it remounts with `text`.
 */
export function AppTextInput({ text, style, ...inputProps }) {
  const { colors, isDark, paletteName } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { fontFamily, fontSize } = TEXT_VARIANTS.body;
  return (
    <UncontrolledInput
      key={`${paletteName}-${fontScale}`}
      initialText={text}
      placeholderTextColor={colors.textSecondary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      style={[{ fontFamily, fontSize, color: colors.text }, style]}
      {...inputProps}
    />
  );
}
