import { PIN_IMAGE_SCALE } from '@baeumgil/mobile/services/map/pins.js';
import { addProtocol } from 'maplibre-gl';
import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

const ASSET_BASE_URL = `${window.location.origin}/map/generated/`;

async function fetchAsset(relativePath) {
  const response = await fetch(ASSET_BASE_URL + relativePath);
  if (!response.ok) {
    throw new Error(`GET ${response.url} returned status ${response.status}`);
  }
  return response;
}

async function openTileDatabase() {
  const [{ Database }, response] = await Promise.all([
    initSqlJs({ locateFile: () => sqlWasmUrl }),
    fetchAsset('tiles.mbtiles'),
  ]);
  return new Database(new Uint8Array(await response.arrayBuffer()));
}

function readTile(database, tileUrl) {
  const [result] = database.exec(
    'SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?',
    tileUrl.split('/').slice(-3).map(Number),
  );
  if (!result) {
    return new ArrayBuffer(0);
  }
  const gzipStream = new Blob(result.values[0]).stream();
  return new Response(gzipStream.pipeThrough(new DecompressionStream('gzip'))).arrayBuffer();
}

async function loadPinImage(imageName) {
  const response = await fetchAsset(`pins/${imageName}@${PIN_IMAGE_SCALE}x.png`);
  return [imageName, await createImageBitmap(await response.blob())];
}

/** Loads the files that the phone bundles and gives maplibre-gl the `mbtiles://` protocol. */
export async function loadBrowserResources({ minZoom, maxZoom, pinImageNames }) {
  const [database, pinImageEntries] = await Promise.all([
    openTileDatabase(),
    Promise.all(pinImageNames.map(loadPinImage)),
  ]);
  const tileJson = {
    tiles: ['mbtiles://tiles/{z}/{x}/{y}'],
    scheme: 'tms',
    minzoom: minZoom,
    maxzoom: maxZoom,
  };
  addProtocol('mbtiles', async ({ type, url }) => ({
    data: type === 'json' ? tileJson : await readTile(database, url),
  }));
  return {
    tilesUrl: 'mbtiles://tiles',
    glyphDirectoryUrl: `${ASSET_BASE_URL}glyphs/`,
    pinImages: Object.fromEntries(pinImageEntries),
  };
}
