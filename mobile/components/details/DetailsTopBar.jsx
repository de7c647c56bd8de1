import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHADOWS } from '../../constants/layout.js';
import { MAX_BAR_FONT_SCALE } from '../../constants/typography.js';
import { useThemedStyles } from '../../context/AppearanceProvider.jsx';
import { AppText } from '../common/AppText.jsx';
import { BackButton } from '../navigation/BackButton.jsx';

/** Back floating over the cover. Once `isSolid`, it is a bar that also shows `title`. */
export function DetailsTopBar({ title, isSolid }) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, isSolid && styles.solidBar, { paddingTop: insets.top + 8 }]}>
      <BackButton backgroundColor={isSolid ? undefined : 'surface'} />
      {isSolid && (
        <AppText
          aria-hidden
          variant="headline"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {title}
        </AppText>
      )}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    bar: {
      position: 'absolute',
      zIndex: 1,
      top: 0,
      left: 0,
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: 16,
      paddingBottom: 4,
    },
    solidBar: { right: 0, backgroundColor: colors.surface, boxShadow: SHADOWS.card },
  });
