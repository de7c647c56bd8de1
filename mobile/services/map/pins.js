import minBy from 'lodash/minBy.js';

/** In points. `headOffset` is the distance from the tip up to the centre of the head. */
export const PIN_SIZES = {
  normal: { headRadius: 15, headOffset: 21 },
  selected: { headRadius: 22, headOffset: 31 },
};

/** Transparent border of a pin image, in points, which holds the outline and the shadow. */
export const PIN_IMAGE_MARGIN = 4;

/** Pixels per point of a pin image. */
export const PIN_IMAGE_SCALE = 3;

/** Gives each pin a 56 pt tap target. */
const TAP_RADIUS = 28;

/** Width of the world at zoom 0, in points. */
const TILE_SIZE = 512;

export function getPinImageName({ paletteName, kind, sizeName, hasIcon }) {
  return [paletteName, kind, sizeName, hasIcon ? 'icon' : 'blank'].join('_');
}

export function getPinSizeName(marker, selectedMarkerId) {
  return marker.id === selectedMarkerId ? 'selected' : 'normal';
}

/**
 * Returns the marker whose pin head is nearest to `pressedPoint`, or undefined when none is within
 * the tap target. A renderer's own hit test cannot rank overlapping pins by distance.
 */
export function findPressedMarker({ markers, selectedMarkerId, pressedPoint, zoom }) {
  const pointsPerLonDegree = (TILE_SIZE * 2 ** zoom) / 360;
  const pointsPerLatDegree = pointsPerLonDegree / Math.cos((pressedPoint.lat * Math.PI) / 180);

  function measureHeadDistance(marker) {
    const { headOffset } = PIN_SIZES[getPinSizeName(marker, selectedMarkerId)];
    return Math.hypot(
      (marker.lon - pressedPoint.lon) * pointsPerLonDegree,
      (marker.lat - pressedPoint.lat) * pointsPerLatDegree + headOffset,
    );
  }

  const candidates = markers.filter((marker) => measureHeadDistance(marker) <= TAP_RADIUS);
  return minBy(candidates, measureHeadDistance);
}
