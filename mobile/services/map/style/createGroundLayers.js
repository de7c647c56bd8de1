import { interpolateByZoom, matchProperty, matchWater } from './expressions.js';

/** Keyed by map colour, bottom layer first. */
const LAND_USES = {
  residential: { minzoom: 10, kinds: ['residential'] },
  industrial: { minzoom: 11, kinds: ['industrial', 'aerodrome'] },
  forest: { minzoom: 6, kinds: ['wood', 'forest'] },
  park: { minzoom: 10, kinds: ['park', 'garden', 'grass', 'golf_course', 'cemetery'] },
  campus: { minzoom: 11, kinds: ['school', 'college', 'university'] },
  hospital: { minzoom: 12, kinds: ['hospital'] },
};

// OpenStreetMap admin levels: country, region, and 시, 군 or 구.
const BOUNDARY_LEVELS = [
  { id: 'region-boundary', minzoom: 5, adminLevels: [2, 4], width: 1.1 },
  { id: 'district-boundary', minzoom: 10, adminLevels: [5, 6], width: 0.6 },
];

export function createGroundLayers(mapColors) {
  return [
    ...Object.entries(LAND_USES).map(([id, { minzoom, kinds }]) => ({
      id,
      type: 'fill',
      'source-layer': 'landuse',
      minzoom,
      filter: matchProperty('kind', kinds),
      paint: { 'fill-color': mapColors[id], 'fill-antialias': false },
    })),
    ...BOUNDARY_LEVELS.map(({ id, minzoom, adminLevels, width }) => ({
      id,
      type: 'line',
      'source-layer': 'boundaries',
      minzoom,
      filter: matchProperty('kind_detail', adminLevels),
      paint: { 'line-color': mapColors.boundary, 'line-width': width, 'line-dasharray': [4, 2] },
    })),
    {
      id: 'waterway',
      type: 'line',
      'source-layer': 'water',
      minzoom: 9,
      filter: matchWater('LineString'),
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: {
        'line-color': mapColors.water,
        'line-width': interpolateByZoom({ 9: 0.6, 12: 1.4, 16: 6 }),
      },
    },
    {
      id: 'water',
      type: 'fill',
      'source-layer': 'water',
      filter: matchWater('Polygon'),
      paint: { 'fill-color': mapColors.water },
    },
  ];
}
