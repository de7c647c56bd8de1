import { calculateDistanceMeters } from '@baeumgil/core';

import { MAP_TILE_SIZE, SCREEN_MARGIN } from '../constants/layout.js';

const EQUATOR_LENGTH_KM = 40075;

// With large text on a small phone, the circle runs under the controls rather than shrinking further.
const MIN_CIRCLE_DIAMETER = 140;

// Leaves room for the head and label of a pin on the circle's edge.
const PIN_CLEARANCE_FACTOR = 1.15;

// Beyond this the map no longer shows the user's own region in useful detail.
const MAX_WIDENED_RADIUS_KM = 50;

/** Returns the diameter, in points, of the circle drawn in an uncovered `width` by `height`. */
export function calculateCircleDiameter({ width, height }) {
  return Math.max(Math.min(width, height) - 2 * SCREEN_MARGIN, MIN_CIRCLE_DIAMETER);
}

/** Returns the camera at which the circle of `radiusKm` around `center` fits `uncoveredSize`. */
export function fitCamera({ center, radiusKm }, uncoveredSize) {
  const parallelLengthKm = EQUATOR_LENGTH_KM * Math.cos((center.lat * Math.PI) / 180);
  const pointsPerKm = calculateCircleDiameter(uncoveredSize) / 2 / radiusKm;
  return { center, zoom: Math.log2((pointsPerKm * parallelLengthKm) / MAP_TILE_SIZE) };
}

/** Returns the circle widened to show `point`, which lies outside it. */
export function widenToPoint({ center }, point) {
  const distanceKm = calculateDistanceMeters(center, point) / 1000;
  return { center, radiusKm: Math.min(distanceKm * PIN_CLEARANCE_FACTOR, MAX_WIDENED_RADIUS_KM) };
}
