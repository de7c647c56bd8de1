import { join } from 'node:path';
import { encodeMbtiles } from './encodeMbtiles.js';
import { extractTiles } from './extractTiles.js';
import { hashSourceFiles } from './hashSourceFiles.js';
import { MapInputError } from './MapInputError.js';
import { openArchive } from './openArchive.js';
import { renderGlyphs } from './renderGlyphs.js';
import { renderPins } from './renderPins.js';
import { writeMapAsset } from './writeMapAsset.js';

export const MAP_ASSET_DIRECTORY = join(import.meta.dirname, '../../mobile/assets/map/generated');

/** Changes whenever the same archive could give a different asset. */
export function hashBuildCode() {
  return hashSourceFiles([
    'scripts/map',
    'mobile/constants/kindAppearances.js',
    'mobile/constants/palettes.js',
    'mobile/services/map/camera.js',
    'mobile/services/map/pins.js',
    'mobile/services/map/style',
  ]);
}

/**
 * Builds the map asset from the PMTiles path or URL `source` and resolves to its manifest, in which
 * a caller may record a `sourceVersion`. Rejects with MapInputError for an unusable archive, and
 * then leaves the previous asset in place.
 */
export async function buildMapAsset({
  source,
  sourceVersion = null,
  outputDirectory = MAP_ASSET_DIRECTORY,
  log = console.log,
}) {
  const archive = await openArchive(source);
  const tiles = await extractTiles(archive, log);
  if (tiles.length === 0) {
    throw new MapInputError(`${source} has no Protomaps v4 features inside Korea`);
  }

  const pins = renderPins();
  const manifest = {
    attribution: archive.attribution,
    isSample: archive.isSample,
    minZoom: tiles.at(0).z,
    maxZoom: tiles.at(-1).z,
    sourceVersion,
    buildCodeHash: hashBuildCode(),
    pinImageNames: pins.map(({ name }) => name),
  };
  const mbtiles = await encodeMbtiles(tiles, {
    name: 'Baeumgil',
    format: 'pbf',
    minzoom: manifest.minZoom,
    maxzoom: manifest.maxZoom,
    attribution: manifest.attribution,
  });
  await writeMapAsset(outputDirectory, { mbtiles, glyphs: await renderGlyphs(), pins, manifest });

  const sizeMb = (mbtiles.length / 1e6).toFixed(1);
  log(
    `Wrote ${tiles.length} tiles (${sizeMb} MB, "${manifest.attribution}") to ${outputDirectory}`,
  );
  return manifest;
}
