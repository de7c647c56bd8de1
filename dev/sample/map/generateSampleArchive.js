import { REGIONS } from '@baeumgil/core';
import { listTileCoordinates } from '../../../scripts/map/listTileCoordinates.js';
import { createRandom } from '../createRandom.js';
import { SAMPLE_DISTRICTS } from '../sampleDistricts.js';
import { encodePmtiles } from './encodePmtiles.js';
import { generateHighways, generateStreets } from './generateRoads.js';
import { generateForests, generateRiver, generateSea } from './generateTerrain.js';
import { createIrregularRing, createPoint, createPolygon, toPlanePoint } from './geometry.js';

const SEED = 3;
/** Streets extend this far beyond the circle that holds a district's institutions. */
const STREET_MARGIN_KM = 0.8;
/** Spreads any number of points evenly over a circle. */
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

// prettier-ignore
const NEIGHBORHOOD_NAMES = [
  '가온동', '나래동', '다솜동', '라온동', '마루동', '보람동', '새솔동', '아람동', '이든동', '초롱동',
];
const LAND_USE_KINDS = ['park', 'school', 'park', 'university', 'park', 'hospital'];
const LAND_USES_PER_SQUARE_KM = 0.6;

const DISTRICTS = SAMPLE_DISTRICTS.map(({ name, center, radiusKm }) => ({
  name,
  center: toPlanePoint(center),
  radiusKm: radiusKm + STREET_MARGIN_KM,
}));

function distributePoints({ center: [x, y], radiusKm }, pointCount, random) {
  const startAngle = 2 * Math.PI * random.pickFraction();
  return Array.from({ length: pointCount }, (_value, index) => {
    const distanceKm = (radiusKm - STREET_MARGIN_KM) * Math.sqrt((index + 1) / pointCount);
    const angle = startAngle + index * GOLDEN_ANGLE;
    return [x + distanceKm * Math.cos(angle), y + distanceKm * Math.sin(angle)];
  });
}

function generateLandUses(district, random) {
  const createArea = (center, radiusKm, kind) =>
    createPolygon([createIrregularRing(center, radiusKm, random)], { kind });
  const areaCount = Math.round(Math.PI * district.radiusKm ** 2 * LAND_USES_PER_SQUARE_KM);
  return [
    createArea(district.center, district.radiusKm, 'residential'),
    ...distributePoints(district, areaCount, random).map((center) => {
      const kind = random.pickElement(LAND_USE_KINDS);
      return createArea(center, kind === 'park' ? 0.1 + 0.25 * random.pickFraction() : 0.11, kind);
    }),
  ];
}

function generateDistrictLabels(district, random) {
  return [
    createPoint(district.center, { kind_detail: 'city', name: district.name, population_rank: 10 }),
    ...distributePoints(district, NEIGHBORHOOD_NAMES.length, random).map((point, index) =>
      createPoint(point, { kind_detail: 'quarter', name: NEIGHBORHOOD_NAMES[index] }),
    ),
  ];
}

function createRegionLabel({ capital, shortName }) {
  const properties = { kind_detail: 'city', name: shortName, population_rank: 12 };
  return createPoint(toPlanePoint(capital), properties);
}

/** Returns a PMTiles archive in the Protomaps v4 schema, with a fictional town in each district. */
export function generateSampleArchive() {
  const random = createRandom(SEED);
  // A highway between every pair of adjacent 구 would cover a city's streets.
  const highwayDistricts = DISTRICTS.filter(
    ({ name }, index) => !name.endsWith('구') || index % 4 === 2,
  );
  const featuresByLayer = {
    water: [
      generateSea(),
      ...REGIONS.flatMap(({ capital }) => generateRiver(toPlanePoint(capital))),
    ],
    landuse: DISTRICTS.flatMap((district) => [
      ...generateLandUses(district, random),
      ...generateForests(district, DISTRICTS, random),
    ]),
    roads: [
      ...DISTRICTS.flatMap((district) => generateStreets(district, random)),
      ...highwayDistricts.flatMap((district) => generateHighways(district, highwayDistricts)),
    ],
    places: [
      ...REGIONS.map(createRegionLabel),
      ...DISTRICTS.flatMap((district) => generateDistrictLabels(district, random)),
    ],
  };
  return encodePmtiles({
    featuresByLayer,
    tileCoordinates: listTileCoordinates(),
    metadata: { attribution: 'Sample map', isSample: true },
  });
}
