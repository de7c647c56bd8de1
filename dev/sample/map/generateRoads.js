import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import { createLines, measureDistanceKm } from './geometry.js';

const BLOCK_SIZE_KM = 0.25;
const BLOCKS_PER_MAIN_STREET = 4;
const BLOCKS_PER_ARTERIAL = 12;
const SIDE_STREET_PROBABILITY = 0.7;
const HIGHWAYS_PER_DISTRICT = 2;
/** Keeps highways from crossing the sea to 제주. */
const MAX_HIGHWAY_LENGTH_KM = 50;

const STREET_DIRECTIONS = [
  {
    toGridPoint: (lineIndex, blockIndex) => [blockIndex, lineIndex],
    names: ['한빛로', '새봄로', '누리로', '미리내로', '솔바람로'],
  },
  {
    toGridPoint: (lineIndex, blockIndex) => [lineIndex, blockIndex],
    names: ['중앙로', '배움로', '해오름로', '은하수로', '다솜로'],
  },
];

/** All districts share one gently warped grid, so the streets of neighbours join. */
function warpGridPoint([column, row]) {
  const [x, y] = [column * BLOCK_SIZE_KM, row * BLOCK_SIZE_KM];
  return [
    x + 0.35 * Math.sin(y / 1.9 + x / 5) + 0.06 * Math.sin(y / 0.6 + x),
    y + 0.35 * Math.sin(x / 2.3 - y / 4) + 0.06 * Math.sin(x / 0.7 - y),
  ];
}

function getStreetProperties(lineIndex, names) {
  if (lineIndex % BLOCKS_PER_MAIN_STREET !== 0) {
    return lineIndex % 2 === 0
      ? { kind: 'major_road', kind_detail: 'tertiary' }
      : { kind: 'minor_road' };
  }
  return {
    kind: 'major_road',
    kind_detail: lineIndex % BLOCKS_PER_ARTERIAL === 0 ? 'primary' : 'secondary',
    name: names[lineIndex % names.length],
  };
}

/** Lists the grid indexes, in steps of `step`, within `radiusKm` of `centerKm` on one axis. */
function listGridIndexes(centerKm, radiusKm, step) {
  const toIndex = (km) => Math.round(km / BLOCK_SIZE_KM / step) * step;
  return range(toIndex(centerKm - radiusKm), toIndex(centerKm + radiusKm), step);
}

/** A street is a series of segments between main streets; an unnamed one omits some at random. */
export function generateStreets({ center, radiusKm }, random) {
  return STREET_DIRECTIONS.flatMap(({ toGridPoint, names }) => {
    const [lineCenterKm, blockCenterKm] = toGridPoint(...center);
    return listGridIndexes(lineCenterKm, radiusKm, 1).map((lineIndex) => {
      const properties = getStreetProperties(lineIndex, names);
      const offsetKm = lineIndex * BLOCK_SIZE_KM - lineCenterKm;
      const halfChordKm = Math.sqrt(Math.max(0, radiusKm ** 2 - offsetKm ** 2));
      const segments = listGridIndexes(blockCenterKm, halfChordKm, BLOCKS_PER_MAIN_STREET)
        .filter(() => properties.name || random.pickFraction() < SIDE_STREET_PROBABILITY)
        .map((startIndex) =>
          range(startIndex, startIndex + BLOCKS_PER_MAIN_STREET + 1).map((blockIndex) =>
            warpGridPoint(toGridPoint(lineIndex, blockIndex)),
          ),
        );
      return createLines(segments, properties);
    });
  });
}

function createHighway([fromX, fromY], [toX, toY]) {
  const [deltaX, deltaY] = [toX - fromX, toY - fromY];
  const points = [...range(0, 1, 1 / 32), 1].map((fraction) => {
    const bend = 0.05 * Math.sin(2 * Math.PI * fraction);
    return [fromX + deltaX * fraction - deltaY * bend, fromY + deltaY * fraction + deltaX * bend];
  });
  return createLines([points], { kind: 'highway', kind_detail: 'motorway' });
}

/** Joins `district` to the nearest of `districts` to its south, so that no pair repeats. */
export function generateHighways({ center }, districts) {
  const destinations = districts
    .map((other) => other.center)
    .filter((other) => other[1] < center[1])
    .filter((other) => measureDistanceKm(center, other) < MAX_HIGHWAY_LENGTH_KM);
  return sortBy(destinations, (other) => measureDistanceKm(center, other))
    .slice(0, HIGHWAYS_PER_DISTRICT)
    .map((other) => createHighway(center, other));
}
