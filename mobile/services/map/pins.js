import minBy from 'lodash/minBy.js';

import { MAP_TILE_SIZE } from '../../constants/layout.js';

/** In points. `headOffset` is the distance from the tip up to the centre of the head. */
export const PIN_SIZES = {
  normal: { headRadius: 15, headOffset: 21 },
  selected: { headRadius: 22, headOffset: 31 },
};

/** Transparent border of a pin image, in points, which holds the outline and the shadow. */
export const PIN_IMAGE_MARGIN = 4;

/** Pixels per point of a pin image. */
export const PIN_IMAGE_SCALE = 3;

/** Gives each marker a 56 pt tap target. */
const TAP_RADIUS = 28;

export function getPinImageName({ paletteName, kind, sizeName, hasIcon }) {
  return [paletteName, kind, sizeName, hasIcon ? 'icon' : 'blank'].join('_');
}

/**
 * Returns the marker nearest to `pressedPoint` among those whose dot or pin head is within the tap
 * radius, or undefined.
 */
export function findNearbyMarker(markers, pressedPoint, zoom) {
  const pointsPerLonDegree = (MAP_TILE_SIZE * 2 ** zoom) / 360;
  const pointsPerLatDegree = pointsPerLonDegree / Math.cos((pressedPoint.lat * Math.PI) / 180);

  function measureDistance(marker, upwardOffset) {
    return Math.hypot(
      (marker.lon - pressedPoint.lon) * pointsPerLonDegree,
      (marker.lat - pressedPoint.lat) * pointsPerLatDegree + upwardOffset,
    );
  }

  const candidates = markers.filter((marker) =>
    [0, PIN_SIZES.normal.headOffset].some(
      (offset) => measureDistance(marker, offset) <= TAP_RADIUS,
    ),
  );
  return minBy(candidates, (marker) => measureDistance(marker, 0));
}
