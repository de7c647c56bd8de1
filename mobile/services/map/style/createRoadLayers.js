import mapValues from 'lodash/mapValues.js';
import { interpolateByZoom, matchProperty } from './expressions.js';

const CASING_WIDTH = 1.2;
const TUNNEL_OPACITY = ['case', ['to-boolean', ['get', 'is_tunnel']], 0.45, 1];
const IS_LINK = ['to-boolean', ['get', 'is_link']];

function matchThroughRoad(kindDetails) {
  return ['all', matchProperty('kind_detail', kindDetails), ['!', IS_LINK]];
}

/** Bottom layer first. */
const ROAD_CLASSES = [
  {
    id: 'side-street',
    colorName: 'minorRoad',
    minzoom: 12,
    filter: matchProperty('kind', ['minor_road']),
    widthsByZoom: { 12: 0.7, 14: 2.4, 16: 7 },
  },
  {
    id: 'link-road',
    colorName: 'majorRoad',
    minzoom: 11,
    filter: IS_LINK,
    widthsByZoom: { 11: 0.5, 14: 2.2, 16: 6 },
  },
  {
    id: 'tertiary-road',
    colorName: 'majorRoad',
    minzoom: 11,
    filter: matchThroughRoad(['tertiary']),
    widthsByZoom: { 11: 0.8, 14: 3.8, 16: 10 },
  },
  {
    id: 'secondary-road',
    colorName: 'majorRoad',
    minzoom: 9,
    filter: matchThroughRoad(['secondary']),
    widthsByZoom: { 9: 0.6, 12: 2.2, 14: 5.5, 16: 14 },
  },
  {
    id: 'primary-road',
    colorName: 'arterialRoad',
    minzoom: 8,
    filter: matchThroughRoad(['primary']),
    widthsByZoom: { 8: 0.5, 12: 2.8, 14: 6.5, 16: 16 },
  },
  {
    id: 'trunk-road',
    colorName: 'arterialRoad',
    minzoom: 8,
    filter: matchThroughRoad(['trunk']),
    widthsByZoom: { 8: 0.6, 12: 3, 14: 7, 16: 17 },
  },
  {
    id: 'highway',
    colorName: 'highway',
    minzoom: 6,
    filter: matchThroughRoad(['motorway']),
    widthsByZoom: { 6: 0.4, 12: 3.4, 14: 7.5, 16: 18 },
  },
];

function createLineLayer({ id, minzoom, filter, widthsByZoom }, color) {
  return {
    id,
    type: 'line',
    'source-layer': 'roads',
    minzoom,
    filter,
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': interpolateByZoom(widthsByZoom),
      'line-opacity': TUNNEL_OPACITY,
    },
  };
}

function createCasingLayer(roadClass, mapColors) {
  const widthsByZoom = mapValues(
    roadClass.widthsByZoom,
    (width) => width + Math.min(width, CASING_WIDTH),
  );
  return createLineLayer(
    { ...roadClass, id: `${roadClass.id}-casing`, widthsByZoom },
    mapColors[`${roadClass.colorName}Casing`],
  );
}

export function createRoadLayers(mapColors) {
  const railway = {
    id: 'railway',
    minzoom: 10,
    filter: matchProperty('kind', ['rail']),
    widthsByZoom: { 10: 0.6, 16: 2 },
  };
  return [
    createLineLayer(railway, mapColors.rail),
    ...ROAD_CLASSES.map((roadClass) => createCasingLayer(roadClass, mapColors)),
    ...ROAD_CLASSES.map((roadClass) => createLineLayer(roadClass, mapColors[roadClass.colorName])),
  ];
}
