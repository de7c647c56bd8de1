import { useState } from 'react';

const EMPTY_LAYOUT = { y: 0, width: 0, height: 0 };

/** Measures the part of a map that a `MapOverlay` with `overlayProps` leaves uncovered. */
export function useUncoveredArea() {
  const [mapHeight, setMapHeight] = useState(0);
  const [layout, setLayout] = useState(EMPTY_LAYOUT);
  return {
    size: layout,
    padding: { top: layout.y, bottom: Math.max(0, mapHeight - layout.y - layout.height) },
    overlayProps: {
      onLayout: (event) => setMapHeight(event.nativeEvent.layout.height),
      onUncoveredLayout: (event) => setLayout(event.nativeEvent.layout),
    },
  };
}
