import { useMemo, useState } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { calculateMapLayout, fitCamera, widenToPoint } from '../helpers/nearbyCamera.js';
import { useHasLargeText } from './useHasLargeText.js';

/**
 * Returns a `camera` that fits `area` and its `results` until `panTo` moves it. `viewport` is the
 * last reported one, and `hasUserMoved` tells of a drag or pinch. A new `area` resets all three.
 */
export function useNearbyCamera({ area, results: { isRadiusEmpty, located }, hasSelection }) {
  const screen = { frame: useSafeAreaFrame(), insets: useSafeAreaInsets() };
  const hasFullPanel = useHasLargeText() || isRadiusEmpty;
  const [lastMoves, setLastMoves] = useState(null);
  const { viewport, hasUserMoved, pannedCamera } = lastMoves?.area === area ? lastMoves : {};

  // Selecting a marker changes only the padding; it must not change the fitted zoom.
  const { diameter } = calculateMapLayout({ ...screen, hasFullPanel });
  const { padding } = calculateMapLayout({ ...screen, hasFullPanel: hasFullPanel || hasSelection });
  const outlyingPoint = isRadiusEmpty ? located.at(-1) : undefined;
  const fittedCamera = useMemo(() => {
    const circle = outlyingPoint ? widenToPoint(area, outlyingPoint) : area;
    return fitCamera({ ...circle, diameter });
  }, [area, outlyingPoint, diameter]);

  return {
    camera: pannedCamera ?? fittedCamera,
    padding,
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
