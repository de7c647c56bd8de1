import { createGroundLayers } from './createGroundLayers.js';
import { createLabelLayers } from './createLabelLayers.js';
import { createRoadLayers } from './createRoadLayers.js';
import { getMapColors } from './mapColors.js';

const TILE_SOURCE_ID = 'streets';

/** The layers that read Protomaps v4 tiles. `map:build` keeps only the data that they use. */
export function createTileLayers(theme) {
  return [createGroundLayers, createRoadLayers, createLabelLayers]
    .flatMap((createLayers) => createLayers(getMapColors(theme)))
    .map((layer) => ({ ...layer, source: TILE_SOURCE_ID }));
}

/** `glyphDirectoryUrl` ends with a slash. */
export function createMapStyle(theme, { tilesUrl, glyphDirectoryUrl }) {
  return {
    version: 8,
    glyphs: `${glyphDirectoryUrl}{fontstack}/{range}.pbf`,
    sources: { [TILE_SOURCE_ID]: { type: 'vector', url: tilesUrl } },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': getMapColors(theme).land } },
      ...createTileLayers(theme),
    ],
  };
}
