import { useMemo, useState } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { fitCamera, getMapPadding } from '../helpers/nearbyCamera.js';

/**
 * Returns a `camera` that fits `area` until `panTo` moves it, and the last reported `viewport`.
 * A new `area` resets both.
 */
export function useNearbyCamera(area) {
  const { width } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const [lastReport, setLastReport] = useState(null);
  const [lastPan, setLastPan] = useState(null);
  const fittedCamera = useMemo(() => fitCamera(area, width), [area, width]);
  const viewport = lastReport?.area === area ? lastReport.viewport : null;
  const { zoom } = viewport ?? fittedCamera;

  return {
    camera: lastPan?.area === area ? lastPan.camera : fittedCamera,
    padding: getMapPadding(insets.top),
    viewport,
    recordViewport: (changedViewport) => setLastReport({ area, viewport: changedViewport }),
    panTo: ({ lat, lon }) => setLastPan({ area, camera: { center: { lat, lon }, zoom } }),
  };
}
