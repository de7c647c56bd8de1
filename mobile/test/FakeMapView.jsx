import { Pressable, Text, View } from 'react-native';

/**
 * Renders each marker as a button named by its label. The other props are on the element with
 * testID "map", where a test can read them or call `fireEvent(map, 'viewportChange', viewport)`.
 */
export function FakeMapView({ markers, onMarkerPress, ...mapProps }) {
  return (
    <View testID="map" markers={markers} {...mapProps}>
      {markers.map(({ id, label, count }) => (
        <Pressable
          key={id}
          accessibilityRole="button"
          accessibilityLabel={label}
          accessibilityState={{ selected: id === mapProps.selectedMarkerId }}
          onPress={() => onMarkerPress?.(id)}
        >
          {count > 1 && <Text>{count}</Text>}
        </Pressable>
      ))}
    </View>
  );
}
