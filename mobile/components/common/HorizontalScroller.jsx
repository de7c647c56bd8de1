import { ScrollView, StyleSheet } from 'react-native';

import { SCREEN_MARGIN } from '../../constants/layout.js';

/** A row that scrolls from edge to edge inside content with screen margins. */
export function HorizontalScroller({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
  content: { gap: 8, paddingHorizontal: SCREEN_MARGIN },
});
