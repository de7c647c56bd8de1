import times from 'lodash/times.js';

// The generator works in a plane of [x, y] kilometres, scaled for the latitude of central Korea.
const KM_PER_LON_DEGREE = 89;
const KM_PER_LAT_DEGREE = 111;
const OUTLINE_VERTEX_COUNT = 48;

export function toPlanePoint({ lat, lon }) {
  return [lon * KM_PER_LON_DEGREE, lat * KM_PER_LAT_DEGREE];
}

function toPosition([x, y]) {
  return [x / KM_PER_LON_DEGREE, y / KM_PER_LAT_DEGREE];
}

export function measureDistanceKm([fromX, fromY], [toX, toY]) {
  return Math.hypot(toX - fromX, toY - fromY);
}

function createFeature(type, coordinates, properties) {
  return { type: 'Feature', geometry: { type, coordinates }, properties };
}

export function createPoint(point, properties) {
  return createFeature('Point', toPosition(point), properties);
}

export function createLines(lines, properties) {
  return createFeature(
    'MultiLineString',
    lines.map((line) => line.map(toPosition)),
    properties,
  );
}

/** `rings` are unclosed; those after the first are holes. */
export function createPolygon(rings, properties) {
  const closedRings = rings.map((ring) => [...ring, ring[0]].map(toPosition));
  return createFeature('Polygon', closedRings, properties);
}

/** Returns a ring that deviates from a circle by up to 40% of `radiusKm`. */
export function createIrregularRing([x, y], radiusKm, random) {
  const harmonics = [2, 3, 5, 8].map((frequency) => ({
    frequency,
    phase: 2 * Math.PI * random.pickFraction(),
  }));
  return times(OUTLINE_VERTEX_COUNT, (index) => {
    const angle = (2 * Math.PI * index) / OUTLINE_VERTEX_COUNT;
    const scale = harmonics.reduce(
      (sum, { frequency, phase }) => sum + (0.34 * Math.sin(frequency * angle + phase)) / frequency,
      1,
    );
    return [x + radiusKm * scale * Math.cos(angle), y + radiusKm * scale * Math.sin(angle)];
  });
}
