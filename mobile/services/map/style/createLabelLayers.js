import { interpolateByZoom, matchProperty, matchWater } from './expressions.js';
import { MAP_FONTS } from './mapText.js';

const LINE_LAYOUT = { 'symbol-placement': 'line', 'symbol-spacing': 320, 'text-max-angle': 30 };

// Larger cities first. The largest are named, because some archives rank all cities equally.
// prettier-ignore
const CITY_SORT_KEY = [
  'match', ['get', 'name'],
  '서울', -100,
  ['부산', '대구', '인천', '광주', '대전', '울산'], -50,
  ['-', 0, ['number', ['get', 'population_rank'], 0]],
];

/** Lowest priority first: a later label hides an earlier one that it overlaps. */
const LABEL_CLASSES = [
  {
    id: 'river-label',
    'source-layer': 'water',
    minzoom: 11,
    filter: matchWater('LineString'),
    colorName: 'waterLabel',
    layout: { ...LINE_LAYOUT, 'text-letter-spacing': 0.15 },
  },
  {
    id: 'road-label',
    'source-layer': 'roads',
    minzoom: 12.5,
    filter: matchProperty('kind', ['highway', 'major_road']),
    colorName: 'roadLabel',
    layout: LINE_LAYOUT,
  },
  {
    id: 'nature-label',
    'source-layer': 'pois',
    minzoom: 11.5,
    filter: matchProperty('kind', ['peak', 'park']),
    colorName: 'natureLabel',
    layout: { 'text-padding': 12 },
  },
  {
    id: 'neighborhood-label',
    'source-layer': 'places',
    minzoom: 11,
    filter: matchProperty('kind_detail', ['village', 'suburb', 'quarter', 'neighbourhood']),
    colorName: 'neighborhoodLabel',
    layout: { 'text-size': interpolateByZoom({ 11: 11, 16: 14 }), 'text-padding': 12 },
  },
  {
    id: 'station-label',
    'source-layer': 'pois',
    minzoom: 11.5,
    filter: matchProperty('kind', ['station']),
    colorName: 'stationLabel',
    layout: { 'text-font': [MAP_FONTS.bold], 'text-padding': 8 },
  },
  {
    id: 'town-label',
    'source-layer': 'places',
    minzoom: 8,
    filter: matchProperty('kind_detail', ['town']),
    colorName: 'cityLabel',
    layout: { 'text-size': interpolateByZoom({ 9: 11, 13: 14 }), 'text-padding': 12 },
  },
  {
    id: 'city-label',
    'source-layer': 'places',
    maxzoom: 13,
    filter: matchProperty('kind_detail', ['city']),
    colorName: 'cityLabel',
    layout: {
      'text-font': [MAP_FONTS.bold],
      'text-size': interpolateByZoom({ 6: 12, 11: 15 }),
      'text-padding': 8,
      'symbol-sort-key': CITY_SORT_KEY,
    },
  },
];

export function createLabelLayers(mapColors) {
  return LABEL_CLASSES.map(({ colorName, filter, layout, ...layer }) => ({
    ...layer,
    type: 'symbol',
    filter: ['all', ['has', 'name'], filter],
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [MAP_FONTS.regular],
      'text-size': interpolateByZoom({ 12: 11, 16: 13 }),
      ...layout,
    },
    paint: {
      'text-color': mapColors[colorName],
      'text-halo-color': mapColors.labelHalo,
      'text-halo-width': 1.2,
    },
  }));
}
