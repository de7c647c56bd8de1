import { StyleSheet, View } from 'react-native';

import { SHADOWS } from '../../constants/layout.js';
import { MAX_BAR_FONT_SCALE } from '../../constants/typography.js';
import { useThemedStyles } from '../../context/AppearanceProvider.jsx';
import { Heading } from '../common/Heading.jsx';
import { BackButton } from '../navigation/BackButton.jsx';

/** A floating pill with Back and `title`. `children` are the round buttons beside it. */
export function MapTitleBar({ title, children }) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.row}>
      <View style={styles.pill}>
        <BackButton />
        <Heading
          variant="headline"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {title}
        </Heading>
      </View>
      {children}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: 8 },
    pill: {
      flex: 1,
      minHeight: 50,
      flexDirection: 'row',
      alignItems: 'center',
      paddingRight: 12,
      borderRadius: 25,
      backgroundColor: colors.surface,
      boxShadow: SHADOWS.floating,
    },
  });
