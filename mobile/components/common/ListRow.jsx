import { StyleSheet, View } from 'react-native';

import { joinSpokenParts } from '../../helpers/joinParts.js';
import { AppText } from './AppText.jsx';
import { Touchable } from './Touchable.jsx';

/** A title and subtitle between optional `leading` and `trailing` elements; a button with `onPress`. */
export function ListRow({
  title,
  titleVariant = 'headline',
  subtitle,
  subtitleLineCount,
  label = joinSpokenParts([title, subtitle]),
  leading,
  trailing,
  onPress,
  isFlush,
  style,
  ...accessibilityProps
}) {
  const rowStyle = [styles.row, isFlush && styles.flush, style];
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant={titleVariant}>{title}</AppText>
        {Boolean(subtitle) && (
          <AppText variant="subtitle" color="textSecondary" numberOfLines={subtitleLineCount}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );

  return onPress ? (
    <Touchable label={label} onPress={onPress} style={rowStyle} {...accessibilityProps}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={rowStyle} {...accessibilityProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  flush: { paddingHorizontal: 0, paddingVertical: 6 },
  text: { flex: 1, gap: 2 },
});
