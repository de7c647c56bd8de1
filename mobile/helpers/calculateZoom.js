const EQUATOR_LENGTH_KM = 40075;
const TILE_SIZE_POINTS = 512;

/** Returns the map zoom at which a circle of `radiusKm` at `latitude` is `diameterPoints` wide. */
export function calculateZoom({ radiusKm, latitude, diameterPoints }) {
  const parallelLengthKm = EQUATOR_LENGTH_KM * Math.cos((latitude * Math.PI) / 180);
  const worldWidthPoints = (diameterPoints * parallelLengthKm) / (2 * radiusKm);
  return Math.log2(worldWidthPoints / TILE_SIZE_POINTS);
}
