import { StyleSheet } from 'react-native';

import { MAX_BAR_FONT_SCALE } from '../../constants/typography.js';
import { AppText } from './AppText.jsx';
import { Touchable } from './Touchable.jsx';

export function TextButton({ title, color = 'primary', isInBar, ...touchableProps }) {
  return (
    <Touchable label={title} style={styles.button} {...touchableProps}>
      <AppText
        variant="subtitle"
        weight="bold"
        color={color}
        maxFontSizeMultiplier={isInBar ? MAX_BAR_FONT_SCALE : undefined}
      >
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 12,
  },
});
