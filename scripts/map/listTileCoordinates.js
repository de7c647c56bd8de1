import { KOREA_BOUNDS } from '@baeumgil/core';
import { ZOOM_LIMITS } from '@baeumgil/mobile/services/map/camera.js';

/** Deeper zooms magnify these tiles; each further level would about double the asset. */
const MAX_TILE_ZOOM = 12;

function toTileColumn(lon, zoom) {
  return Math.floor(((lon + 180) / 360) * 2 ** zoom);
}

function toTileRow(lat, zoom) {
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return Math.floor(((1 - mercatorY / Math.PI) / 2) * 2 ** zoom);
}

/** Lists the XYZ tiles that cover Korea at the zooms that the app can show, by ascending zoom. */
export function listTileCoordinates() {
  const { west, south, east, north } = KOREA_BOUNDS;
  const coordinates = [];
  for (let z = ZOOM_LIMITS.minZoom; z <= MAX_TILE_ZOOM; z++) {
    for (let x = toTileColumn(west, z); x <= toTileColumn(east, z); x++) {
      for (let y = toTileRow(north, z); y <= toTileRow(south, z); y++) {
        coordinates.push({ z, x, y });
      }
    }
  }
  return coordinates;
}
