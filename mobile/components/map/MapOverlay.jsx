import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapAttribution } from './MapAttribution.jsx';

/**
 * Lays controls over a full-screen map: `children` at the top, then the attribution, `cornerButton`
 * and `panel` at the bottom. Touches between them reach the map.
 */
export function MapOverlay({ cornerButton, panel, onLayout, onUncoveredLayout, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View onLayout={onLayout} style={[styles.overlay, { paddingTop: insets.top }]}>
      <View style={styles.top}>{children}</View>
      <View testID="uncovered-map" onLayout={onUncoveredLayout} style={styles.uncovered}>
        <MapAttribution />
        {cornerButton}
      </View>
      {panel}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, pointerEvents: 'box-none' },
  top: {
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingTop: 8,
    pointerEvents: 'box-none',
  },
  uncovered: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: 8,
    paddingLeft: 8,
    paddingRight: 16,
    paddingBottom: 8,
    pointerEvents: 'box-none',
  },
});
