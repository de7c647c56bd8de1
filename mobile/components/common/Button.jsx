import { ActivityIndicator, StyleSheet } from 'react-native';

import { RADII } from '../../constants/layout.js';
import { useTheme } from '../../context/AppearanceProvider.jsx';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';
import { Touchable } from './Touchable.jsx';

const VARIANT_COLORS = {
  primary: { background: 'primary', content: 'onPrimary' },
  secondary: { background: 'secondary', content: 'onPrimary' },
  tonal: { background: 'primaryContainer', content: 'primary' },
};

export function Button({ title, icon, variant = 'primary', isBusy, style, ...touchableProps }) {
  const { colors } = useTheme();
  const { background, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      label={title}
      aria-busy={isBusy}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={colors[content]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={content} />}
      <AppText weight="semiBold" color={content} style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: RADII.large,
  },
  title: { textAlign: 'center' },
});
