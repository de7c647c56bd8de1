import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SCREEN_MARGIN, TAB_BAR_OVERLAP } from '../../constants/layout.js';
import { SheetPanel } from '../common/SheetPanel.jsx';

const MAX_HEIGHT_RATIO = 0.42;

/** The non-modal sheet at the bottom of a map. Its content scrolls rather than hiding the map. */
export function MapPanel({ header, onClose, children }) {
  const { height } = useWindowDimensions();
  return (
    <SheetPanel
      header={<View style={styles.header}>{header}</View>}
      onClose={onClose}
      style={{ maxHeight: height * MAX_HEIGHT_RATIO }}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </SheetPanel>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 8,
  },
  content: { gap: 4, paddingHorizontal: SCREEN_MARGIN, paddingBottom: TAB_BAR_OVERLAP + 16 },
});
