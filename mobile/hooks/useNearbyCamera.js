import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import { fitCamera, widenToPoint } from '../helpers/nearbyCamera.js';

/**
 * Returns a `camera` that fits `area` and its `results` into `uncoveredSize`, until the user moves
 * the map (`hasUserMoved`) or selects a point. `viewport` is the last reported one. A new `area`
 * resets all three.
 */
export function useNearbyCamera({ area, results, selectedPoint, uncoveredSize }) {
  const [lastMoves, setLastMoves] = useState(null);
  const moves = lastMoves?.area === area ? lastMoves : { area };
  const { viewport, hasUserMoved } = moves;

  const outlyingPoint = results.isRadiusEmpty ? results.located.at(-1) : undefined;
  const fittedCamera = useMemo(
    () => fitCamera(outlyingPoint ? widenToPoint(area, outlyingPoint) : area, uncoveredSize),
    [area, outlyingPoint, uncoveredSize],
  );
  const camera = moves.lockedCamera ?? fittedCamera;

  const panTo = useEffectEvent(({ lat, lon }) => {
    const { zoom } = viewport ?? camera;
    setLastMoves({ ...moves, lockedCamera: { center: { lat, lon }, zoom } });
  });

  // Runs again once the point's sheet has been measured, so that the sheet never covers the point.
  useEffect(() => {
    if (selectedPoint) panTo(selectedPoint);
  }, [selectedPoint, uncoveredSize]);

  function recordViewport(newViewport) {
    const userMove = newViewport.isUserInteraction && { hasUserMoved: true, lockedCamera: camera };
    setLastMoves({ ...moves, ...userMove, viewport: newViewport });
  }

  return { camera, viewport, hasUserMoved, recordViewport };
}
