// A point is `{lat, lon}` in degrees.

const { asin, cos, sin, sqrt } = Math;

/** The IUGG mean radius. */
const EARTH_RADIUS_METERS = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Rounded down from 111,195, so that a band of latitudes derived from it is never too narrow. */
const MIN_METERS_PER_LATITUDE_DEGREE = 111_000;

export function hasCoordinates({ lat, lon }) {
  return lat !== null && lon !== null;
}

/** Returns the great-circle distance between two points, by the haversine formula. */
export function calculateDistanceMeters(from, to) {
  const latitudeSine = sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const longitudeSine = sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct = cos(from.lat * RADIANS_PER_DEGREE) * cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latitudeSine * latitudeSine + cosineProduct * longitudeSine * longitudeSine;
  return 2 * EARTH_RADIUS_METERS * asin(sqrt(haversine));
}

/** Returns '850 m' below 1 km and '1.0 km' from there; the unit follows the rounded value. */
export function formatDistance(meters) {
  const roundedMeters = Math.round(meters);
  return roundedMeters < 1000
    ? `${roundedMeters} m`
    : `${(Math.round(meters / 100) / 10).toFixed(1)} km`;
}

/** Returns a copy, nearest first. Ties keep their order; entries without coordinates come last. */
export function sortByDistance(institutions, origin) {
  const distances = institutions.map((institution) =>
    hasCoordinates(institution) ? calculateDistanceMeters(origin, institution) : Number.MAX_VALUE,
  );
  return institutions
    .map((_institution, index) => index)
    .sort((left, right) => distances[left] - distances[right])
    .map((index) => institutions[index]);
}

/** Returns the institutions at most `radiusMeters` from `center`, nearest first. */
export function findWithinRadius(institutions, center, radiusMeters) {
  // Comparing latitudes first spares most entries the trigonometry.
  const south = center.lat - radiusMeters / MIN_METERS_PER_LATITUDE_DEGREE;
  const north = center.lat + radiusMeters / MIN_METERS_PER_LATITUDE_DEGREE;
  const matches = institutions.filter(
    (institution) =>
      institution.lat >= south &&
      institution.lat <= north &&
      hasCoordinates(institution) &&
      calculateDistanceMeters(center, institution) <= radiusMeters,
  );
  return sortByDistance(matches, center);
}

/** Returns up to `count` institutions that have coordinates, nearest first. */
export function findNearest(institutions, center, count) {
  return sortByDistance(institutions.filter(hasCoordinates), center).slice(0, count);
}
