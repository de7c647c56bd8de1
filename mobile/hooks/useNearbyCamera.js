import { useMemo, useState } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { fitCamera, getMapPadding } from '../helpers/nearbyCamera.js';

/** Returns the camera that fits `area`, and the `viewport` reported since `area` changed, or null. */
export function useNearbyCamera(area) {
  const { width } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const [report, setReport] = useState(null);
  const camera = useMemo(() => fitCamera(area, width), [area, width]);

  return {
    camera,
    padding: getMapPadding(insets.top),
    viewport: report?.camera === camera ? report.viewport : null,
    recordViewport: (viewport) => setReport({ camera, viewport }),
  };
}
