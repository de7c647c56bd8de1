import { calculateDistanceMeters } from '@baeumgil/core';

import { SCREEN_MARGIN } from '../constants/layout.js';

const EQUATOR_LENGTH_KM = 40075;
const TILE_SIZE_POINTS = 512;

// Leaves room for the head and label of a pin on the circle's edge.
const PIN_CLEARANCE_FACTOR = 1.15;

// Beyond this the map no longer shows the user's own region in useful detail.
const MAX_WIDENED_RADIUS_KM = 50;

// The approximate heights of what covers the map or lies below it.
const TOP_CONTROLS_HEIGHT = 140;
const SUMMARY_PANEL_HEIGHT = 120;
const FULL_PANEL_HEIGHT_RATIO = 0.38;
const TAB_BAR_HEIGHT = 48;

/** Returns the map's `padding`, and the `diameter` of the largest circle that stays uncovered. */
export function calculateMapLayout({ frame, insets, hasFullPanel }) {
  const top = insets.top + TOP_CONTROLS_HEIGHT;
  const bottom = hasFullPanel ? frame.height * FULL_PANEL_HEIGHT_RATIO : SUMMARY_PANEL_HEIGHT;
  const uncoveredHeight = frame.height - insets.bottom - TAB_BAR_HEIGHT - top - bottom;
  const diameter = Math.min(
    frame.width - 2 * SCREEN_MARGIN,
    Math.max(uncoveredHeight, frame.width / 3),
  );
  return { padding: { top, bottom }, diameter };
}

/** Returns the camera at which the circle of `radiusKm` around `center` is `diameter` points wide. */
export function fitCamera({ center, radiusKm, diameter }) {
  const parallelLengthKm = EQUATOR_LENGTH_KM * Math.cos((center.lat * Math.PI) / 180);
  const pointsPerKm = diameter / 2 / radiusKm;
  return { center, zoom: Math.log2((pointsPerKm * parallelLengthKm) / TILE_SIZE_POINTS) };
}

/** Returns `area` widened to show `point`, which lies outside it. */
export function widenToPoint({ center }, point) {
  const distanceKm = calculateDistanceMeters(center, point) / 1000;
  return { center, radiusKm: Math.min(distanceKm * PIN_CLEARANCE_FACTOR, MAX_WIDENED_RADIUS_KM) };
}
