import range from 'lodash/range.js';
import times from 'lodash/times.js';
import {
  createIrregularRing,
  createLines,
  createPolygon,
  measureDistanceKm,
  toPlanePoint,
} from './geometry.js';

// A schematic outline as [lat, lon], counter-clockwise from the north-west.
// prettier-ignore
const MAINLAND_OUTLINE = [
  [42, 125.2], [38.7, 125.1], [38.1, 124.7], [37.7, 125.4], [37.95, 125.8], [37.7, 126.3],
  [37.35, 126.55], [37.05, 126.75], [37.0, 126.3], [36.75, 126.05], [36.4, 126.5], [36.0, 126.6],
  [35.6, 126.45], [35.2, 126.25], [34.75, 126.25], [34.35, 126.0], [34.25, 126.6], [34.55, 127.05],
  [34.4, 127.4], [34.7, 127.55], [34.6, 127.8], [34.85, 128.2], [34.65, 128.7], [35.02, 128.8],
  [35.02, 129.12], [35.3, 129.35], [35.7, 129.5], [36.1, 129.62], [36.12, 129.4], [36.8, 129.52],
  [37.2, 129.4], [37.75, 129.02], [38.3, 128.58], [38.9, 128.0], [39.3, 127.3], [42, 129.5],
];
// prettier-ignore
const JEJU_OUTLINE = [
  [33.5, 126.25], [33.18, 126.1], [33.2, 126.6], [33.32, 126.92], [33.6, 126.98], [33.55, 126.55],
];

const RIVER_NAME = '가람강';
const RIVER_HALF_LENGTH_KM = 28;
const RIVER_HALF_WIDTH_KM = 0.09;
const FOREST_ATTEMPTS_PER_DISTRICT = 22;

/** One pass of Chaikin's corner cutting. */
function smoothRing(ring) {
  return ring.flatMap(([x, y], index) => {
    const [nextX, nextY] = ring[(index + 1) % ring.length];
    return [0.25, 0.75].map((fraction) => [x + (nextX - x) * fraction, y + (nextY - y) * fraction]);
  });
}

function toPlaneRing(outline) {
  return outline.map(([lat, lon]) => toPlanePoint({ lat, lon }));
}

export function generateSea() {
  // prettier-ignore
  const seaOutline = [[25, 115], [25, 140], [45, 140], [45, 115]];
  const coastlines = [MAINLAND_OUTLINE, JEJU_OUTLINE].map((outline) =>
    smoothRing(smoothRing(toPlaneRing(outline))),
  );
  return createPolygon([toPlaneRing(seaOutline), ...coastlines], { kind: 'ocean' });
}

/** A meandering river that passes south of the given point and tapers at both ends. */
export function generateRiver([centerX, centerY]) {
  const offsetsKm = range(-RIVER_HALF_LENGTH_KM, RIVER_HALF_LENGTH_KM, 0.2);
  const traceRiver = (side) =>
    offsetsKm.map((offsetKm) => {
      const meanderKm = 1.5 * Math.sin(offsetKm / 3.6) + 0.3 * Math.sin(offsetKm / 0.9);
      const halfWidthKm = RIVER_HALF_WIDTH_KM * (1 - (offsetKm / RIVER_HALF_LENGTH_KM) ** 2);
      return [centerX + offsetKm, centerY - 1.1 + meanderKm + side * halfWidthKm];
    });
  return [
    createPolygon([[...traceRiver(-1), ...traceRiver(1).reverse()]], { kind: 'water' }),
    createLines([traceRiver(0)], { kind: 'river', name: RIVER_NAME }),
  ];
}

/** Forests around `district` that stay clear of the streets of all `districts`. */
export function generateForests(district, districts, random) {
  const [x, y] = district.center;
  const candidates = times(FOREST_ATTEMPTS_PER_DISTRICT, () => {
    const angle = 2 * Math.PI * random.pickFraction();
    const radiusKm = 1 + 2.5 * random.pickFraction();
    const distanceKm = district.radiusKm + radiusKm + 9 * random.pickFraction() ** 2;
    return {
      center: [x + distanceKm * Math.cos(angle), y + distanceKm * Math.sin(angle)],
      radiusKm,
    };
  });
  return candidates
    .filter(({ center, radiusKm }) =>
      districts.every(
        (other) => measureDistanceKm(center, other.center) > radiusKm + other.radiusKm,
      ),
    )
    .map(({ center, radiusKm }) =>
      createPolygon([createIrregularRing(center, radiusKm, random)], { kind: 'wood' }),
    );
}
