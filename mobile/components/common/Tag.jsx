import { StyleSheet, View } from 'react-native';

import { RADII } from '../../constants/layout.js';
import { useTheme } from '../../context/AppearanceProvider.jsx';
import { AppText } from './AppText.jsx';

/** A small label, neutral unless it has a `tone`. */
export function Tag({ text, tone }) {
  const { colors } = useTheme();
  const backgroundColor = tone ? colors[`${tone}Container`] : colors.surfaceMuted;
  return (
    <View style={[styles.tag, { backgroundColor }]}>
      <AppText variant="caption" weight="semiBold" color={tone ?? 'textSecondary'}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { flexShrink: 1, paddingHorizontal: 8, paddingVertical: 3, borderRadius: RADII.small },
});
