import { StyleSheet } from 'react-native';

import { AppText } from './AppText.jsx';
import { Touchable } from './Touchable.jsx';

export function TextButton({ title, color = 'primary', ...touchableProps }) {
  return (
    <Touchable label={title} style={styles.button} {...touchableProps}>
      <AppText variant="subtitle" weight="bold" color={color}>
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
