/** Includes 백령도, 마라도 and 독도. */
export const KOREA_BOUNDS = { west: 124.5, south: 33, east: 132, north: 38.7 };

export function isWithinBounds({ lat, lon }, { west, south, east, north }) {
  return lat >= south && lat <= north && lon >= west && lon <= east;
}
