import { useMemo, useState } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '../constants/layout.js';
import { calculateZoom } from '../helpers/calculateZoom.js';

// The approximate heights of the controls and the sheet that cover the map.
const TOP_CONTROLS_HEIGHT = 120;
const BOTTOM_PANEL_HEIGHT = 140;

/** Returns the camera that fits `area`, and the `viewport` reported since `area` changed, or null. */
export function useNearbyCamera(area) {
  const { width } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const [report, setReport] = useState(null);

  const camera = useMemo(() => {
    const { center, radiusKm } = area;
    const diameterPoints = width - 2 * SCREEN_MARGIN;
    return { center, zoom: calculateZoom({ radiusKm, latitude: center.lat, diameterPoints }) };
  }, [area, width]);

  return {
    camera,
    padding: { top: insets.top + TOP_CONTROLS_HEIGHT, bottom: BOTTOM_PANEL_HEIGHT },
    viewport: report?.camera === camera ? report.viewport : null,
    recordViewport: (viewport) => setReport({ camera, viewport }),
  };
}
