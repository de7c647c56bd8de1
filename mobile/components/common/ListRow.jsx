import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET_SIZE } from '../../constants/layout.js';
import { joinSpokenParts } from '../../helpers/joinParts.js';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { AppText } from './AppText.jsx';
import { Touchable } from './Touchable.jsx';

/**
 * A title, a subtitle and one-line `remarks` between optional `leading` and `trailing` elements.
 * With `onPress` it is a button.
 */
export function ListRow({
  title,
  titleVariant = 'headline',
  subtitle,
  subtitleColor = 'textSecondary',
  subtitleLineCount,
  remarks = [],
  label = joinSpokenParts([title, subtitle, ...remarks]),
  leading,
  trailing,
  onPress,
  isFlush,
  style,
  ...accessibilityProps
}) {
  const hasLargeText = useHasLargeText();
  const rowStyle = [styles.row, isFlush && styles.flush, style];
  const content = (
    <>
      {!hasLargeText && leading}
      <View style={styles.text}>
        <AppText variant={titleVariant}>{title}</AppText>
        {Boolean(subtitle) && (
          <AppText variant="subtitle" color={subtitleColor} numberOfLines={subtitleLineCount}>
            {subtitle}
          </AppText>
        )}
        {remarks.map((remark) => (
          <AppText key={remark} variant="subtitle" color="secondary" numberOfLines={1}>
            {remark}
          </AppText>
        ))}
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
  flush: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: 0, paddingVertical: 6 },
  text: { flex: 1, gap: 2 },
});
