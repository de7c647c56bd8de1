import { createReadStream } from 'node:fs';
import { arrayBuffer } from 'node:stream/consumers';
import { decodeHTML } from 'entities';
import { FetchSource, PMTiles, TileType } from 'pmtiles';
import { MapInputError } from './MapInputError.js';

/** One line of small text on a 320 pt screen. A credit is a licence term, so it is never cut. */
const MAX_ATTRIBUTION_LENGTH = 48;

async function readFileRange(path, offset, length) {
  const stream = createReadStream(path, { start: offset, end: offset + length - 1 });
  const data = await arrayBuffer(stream);
  // Only the first read, a fixed 16 KB for the header, may extend past the end of the file.
  const minLength = offset === 0 ? 1 : length;
  if (data.byteLength < minLength) {
    throw new Error('the file is truncated');
  }
  return { data };
}

function createByteSource(source) {
  if (/^https?:\/\//i.test(source)) {
    return new FetchSource(source);
  }
  return {
    getKey: () => source,
    getBytes: (offset, length) => readFileRange(source, offset, length),
  };
}

function parseAttribution(metadata, source) {
  const attribution = decodeHTML(String(metadata?.attribution ?? '').replace(/<[^<>]*>/g, ''))
    .replace(/\s+/g, ' ')
    .trim();
  if (attribution.length === 0 || attribution.length > MAX_ATTRIBUTION_LENGTH) {
    throw new MapInputError(
      `metadata.attribution of ${source} has ${attribution.length} characters, expected 1 to ` +
        `${MAX_ATTRIBUTION_LENGTH}; set it with "pmtiles edit --metadata"`,
    );
  }
  return attribution;
}

/**
 * Opens the PMTiles archive at a path or URL. `readTile` resolves to the uncompressed vector tile,
 * or undefined when the archive lacks it. Every read failure is a MapInputError.
 */
export async function openArchive(source) {
  const archive = new PMTiles(createByteSource(source));

  function throwReadError(error) {
    // fetch() reports the actual network error as its cause.
    const reason = error.cause?.message || error.message;
    throw new MapInputError(`cannot read ${source} as a PMTiles archive: ${reason}`);
  }

  const header = await archive.getHeader().catch(throwReadError);
  if (header.tileType !== TileType.Mvt) {
    throw new MapInputError(
      `${source} has tile type ${TileType[header.tileType]}, expected Mvt (vector tiles)`,
    );
  }
  const metadata = await archive.getMetadata().catch(throwReadError);

  return {
    attribution: parseAttribution(metadata, source),
    isSample: metadata.isSample === true,
    async readTile({ z, x, y }) {
      const response = await archive.getZxy(z, x, y).catch(throwReadError);
      return response?.data;
    },
  };
}
