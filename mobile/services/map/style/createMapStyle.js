import { KOREA_BOUNDS } from '@baeumgil/core';
import { createGroundLayers } from './createGroundLayers.js';
import { createLabelLayers } from './createLabelLayers.js';
import { createRoadLayers } from './createRoadLayers.js';
import { getMapColors } from './mapColors.js';

const TILE_SOURCE_ID = 'streets';
const OPEN_SEA_MARGIN_DEGREES = 10;

/** Covers the west, south and east of the tiles, where the background would show as land. */
function createOpenSeaPolygon() {
  const { west, south, east, north } = KOREA_BOUNDS;
  const outerWest = west - OPEN_SEA_MARGIN_DEGREES;
  const outerSouth = south - OPEN_SEA_MARGIN_DEGREES;
  const outerEast = east + OPEN_SEA_MARGIN_DEGREES;
  // prettier-ignore
  const ring = [
    [outerWest, north], [outerWest, outerSouth], [outerEast, outerSouth], [outerEast, north],
    [east, north], [east, south], [west, south], [west, north], [outerWest, north],
  ];
  return { type: 'Polygon', coordinates: [ring] };
}

/** The layers that read Protomaps v4 tiles. `map:build` keeps only the data that they use. */
export function createTileLayers(theme) {
  return [createGroundLayers, createRoadLayers, createLabelLayers]
    .flatMap((createLayers) => createLayers(getMapColors(theme)))
    .map((layer) => ({ ...layer, source: TILE_SOURCE_ID }));
}

/** `glyphDirectoryUrl` ends with a slash. */
export function createMapStyle(theme, { tilesUrl, glyphDirectoryUrl }) {
  const { land, water } = getMapColors(theme);
  return {
    version: 8,
    glyphs: `${glyphDirectoryUrl}{fontstack}/{range}.pbf`,
    sources: {
      [TILE_SOURCE_ID]: { type: 'vector', url: tilesUrl },
      'open-sea': { type: 'geojson', data: createOpenSeaPolygon() },
    },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': land } },
      { id: 'open-sea', type: 'fill', source: 'open-sea', paint: { 'fill-color': water } },
      ...createTileLayers(theme),
    ],
  };
}
