import { ScrollView, StyleSheet, View } from 'react-native';

import {
  CARD_GAP,
  SCREEN_MARGIN,
  SCROLL_CONTENT_STYLE,
  TAB_BAR_OVERLAP,
} from '../../constants/layout.js';
import { useThemedStyles } from '../../context/AppearanceProvider.jsx';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { Screen } from './Screen.jsx';
import { ScreenHeader } from './ScreenHeader.jsx';

/** Scrolling content under a fixed header. `footer` is fixed too, unless large text needs its space. */
export function ScrollScreen({ title, footer, children }) {
  const styles = useThemedStyles(createStyles);
  const hasLargeText = useHasLargeText();
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScrollView contentContainerStyle={SCROLL_CONTENT_STYLE}>
        {children}
        {hasLargeText && footer}
      </ScrollView>
      {footer && !hasLargeText && <View style={styles.footer}>{footer}</View>}
    </Screen>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    footer: {
      paddingHorizontal: SCREEN_MARGIN,
      paddingTop: CARD_GAP,
      paddingBottom: TAB_BAR_OVERLAP + CARD_GAP,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
  });
