import { gzipSync } from 'node:zlib';
import chunk from 'lodash/chunk.js';
import { filterTile } from './filterTile.js';
import { listTileCoordinates } from './listTileCoordinates.js';
import { MapInputError } from './MapInputError.js';

/** Hides the latency of a remote archive without flooding its host. */
const CONCURRENT_READ_COUNT = 16;
const PROGRESS_STEP_COUNT = 10;

async function extractTile(archive, { z, x, y }) {
  const sourceData = await archive.readTile({ z, x, y });
  try {
    const filteredData = sourceData && filterTile(sourceData, z);
    return filteredData ? { z, x, y, data: gzipSync(filteredData) } : null;
  } catch (error) {
    throw new MapInputError(`tile ${z}/${x}/${y} is not a valid vector tile: ${error.message}`);
  }
}

/** Resolves to the archive's non-empty tiles of Korea, filtered and gzipped, by ascending zoom. */
export async function extractTiles(archive, log) {
  const coordinates = listTileCoordinates();
  const results = [];
  for (const step of chunk(coordinates, Math.ceil(coordinates.length / PROGRESS_STEP_COUNT))) {
    for (const batch of chunk(step, CONCURRENT_READ_COUNT)) {
      results.push(...(await Promise.all(batch.map((tile) => extractTile(archive, tile)))));
    }
    const percentage = Math.round((100 * results.length) / coordinates.length);
    log(`Map tiles: ${percentage}% (${results.length}/${coordinates.length})`);
  }
  return results.filter(Boolean);
}
