import { calculateDistanceMeters } from '@baeumgil/core';
import { useMemo, useState } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { calculateMapLayout, fitCamera } from '../helpers/nearbyCamera.js';

/**
 * Returns a `camera` that fits `area` and `farthestResult` until `panTo` moves it. `viewport` is
 * the last reported one, and `hasUserMoved` tells of a drag or pinch. A new `area` resets all three.
 */
export function useNearbyCamera({ area, farthestResult, hasFullPanel }) {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const [lastMoves, setLastMoves] = useState(null);
  const { viewport, hasUserMoved, pannedCamera } = lastMoves?.area === area ? lastMoves : {};

  const farthestKm = calculateDistanceMeters(area.center, farthestResult ?? area.center) / 1000;
  const radiusKm = Math.max(area.radiusKm, farthestKm);
  // Selecting a marker changes only the padding; it must not change the fitted zoom.
  const { diameter } = calculateMapLayout({
    frame,
    insets,
    hasFullPanel: radiusKm > area.radiusKm,
  });
  const fittedCamera = useMemo(
    () => fitCamera({ ...area, radiusKm, diameter }),
    [area, radiusKm, diameter],
  );

  return {
    camera: pannedCamera ?? fittedCamera,
    padding: calculateMapLayout({ frame, insets, hasFullPanel }).padding,
    viewport,
    hasUserMoved,
    recordViewport(newViewport) {
      const isUserMove = hasUserMoved || newViewport.isUserInteraction;
      setLastMoves({ area, pannedCamera, viewport: newViewport, hasUserMoved: isUserMove });
    },
    panTo({ lat, lon }) {
      const camera = { center: { lat, lon }, zoom: (viewport ?? fittedCamera).zoom };
      setLastMoves({ area, viewport, hasUserMoved, pannedCamera: camera });
    },
  };
}
