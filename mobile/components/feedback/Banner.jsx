import { StyleSheet, View } from 'react-native';

import { RADII, SHADOWS, TOUCH_TARGET_SIZE } from '../../constants/layout.js';
import { MAX_BAR_FONT_SCALE } from '../../constants/typography.js';
import { useTheme } from '../../context/AppearanceProvider.jsx';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { AppText } from '../common/AppText.jsx';
import { Icon } from '../common/Icon.jsx';
import { TextButton } from '../common/TextButton.jsx';

/** An inline message that is announced when it appears. `action` is `{title, label?, onPress}`. */
export function Banner({ message, icon, tone = 'warning', action, isFloating }) {
  const { colors } = useTheme();
  useAnnouncement(message);

  return (
    <View
      style={[
        styles.banner,
        { backgroundColor: colors[`${tone}Container`] },
        isFloating && styles.floating,
      ]}
    >
      <View style={styles.message}>
        <Icon name={icon} size={20} color={tone} />
        <AppText
          variant="subtitle"
          color={tone}
          maxFontSizeMultiplier={isFloating ? MAX_BAR_FONT_SCALE : undefined}
        >
          {message}
        </AppText>
      </View>
      {action && <TextButton color={tone} isInBar={isFloating} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: 4,
    borderRadius: RADII.medium,
  },
  floating: { alignSelf: 'stretch', boxShadow: SHADOWS.floating },
  message: {
    minHeight: TOUCH_TARGET_SIZE,
    flexGrow: 1,
    flexBasis: '68%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 8,
    paddingVertical: 12,
  },
});
