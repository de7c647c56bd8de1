import { ScrollView, StyleSheet, View } from 'react-native';

import {
  CARD_GAP,
  SCREEN_MARGIN,
  SCROLL_CONTENT_STYLE,
  TAB_BAR_OVERLAP,
} from '../../constants/layout.js';
import { Screen } from './Screen.jsx';
import { ScreenHeader } from './ScreenHeader.jsx';

/** A screen with scrolling content between a fixed header and an optional fixed `footer`. */
export function ScrollScreen({ title, footer, children }) {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScrollView contentContainerStyle={SCROLL_CONTENT_STYLE}>{children}</ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 8,
    paddingBottom: TAB_BAR_OVERLAP + CARD_GAP,
  },
});
