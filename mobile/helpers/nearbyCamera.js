import { SCREEN_MARGIN } from '../constants/layout.js';

const EQUATOR_LENGTH_KM = 40075;
const TILE_SIZE_POINTS = 512;

// The approximate heights of the controls and the sheet that cover the map.
const TOP_CONTROLS_HEIGHT = 120;
const BOTTOM_PANEL_HEIGHT = 140;

export function getMapPadding(topInset) {
  return { top: topInset + TOP_CONTROLS_HEIGHT, bottom: BOTTOM_PANEL_HEIGHT };
}

/** Returns the camera at which the circle spans `mapWidth` points, less the screen margins. */
export function fitCamera({ center, radiusKm }, mapWidth) {
  const parallelLengthKm = EQUATOR_LENGTH_KM * Math.cos((center.lat * Math.PI) / 180);
  const pointsPerKm = (mapWidth / 2 - SCREEN_MARGIN) / radiusKm;
  return { center, zoom: Math.log2((pointsPerKm * parallelLengthKm) / TILE_SIZE_POINTS) };
}
