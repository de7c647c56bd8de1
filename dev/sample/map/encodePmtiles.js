import GeoJSONVT from 'geojson-vt';
import { PbfWriter } from 'pbf';
import { Compression, TileType, zxyToTileId } from 'pmtiles';
import { fromGeojsonVt } from 'vt-pbf';

// The pmtiles package only reads. Format: github.com/protomaps/PMTiles, spec/v3/spec.md.
const SPEC_VERSION = 3;
const HEADER_LENGTH = 127;
const SECTION_TABLE_OFFSET = 8;
const FLAGS_OFFSET = 96;

function sliceTiles(featuresByLayer, tileCoordinates) {
  const layerIndexes = Object.entries(featuresByLayer).map(([layerName, features]) => [
    layerName,
    new GeoJSONVT({ type: 'FeatureCollection', features }),
  ]);
  return tileCoordinates.flatMap(({ z, x, y }) => {
    const layers = layerIndexes
      .map(([layerName, index]) => [layerName, index.getTile(z, x, y)])
      .filter(([, layer]) => layer?.features.length > 0);
    if (layers.length === 0) {
      return [];
    }
    const data = fromGeojsonVt(Object.fromEntries(layers), { version: 2 });
    return [{ tileId: zxyToTileId(z, x, y), z, data }];
  });
}

/** The entries' data is contiguous. `runLength` is 1 for tiles and 0 for leaf directories. */
function encodeDirectory(entries, runLength) {
  const writer = new PbfWriter();
  const values = [
    entries.length,
    ...entries.map(({ tileId }, index) => tileId - (entries[index - 1]?.tileId ?? 0)),
    ...entries.map(() => runLength),
    ...entries.map(({ data }) => data.length),
    // An offset is stored plus one; 0 means "directly after the previous entry".
    ...entries.map((_entry, index) => (index === 0 ? 1 : 0)),
  ];
  values.forEach((value) => writer.writeVarint(value));
  return writer.finish();
}

function encodeHeader(sections, minZoom, maxZoom) {
  const header = Buffer.alloc(HEADER_LENGTH);
  header.writeUInt8(SPEC_VERSION, header.write('PMTiles'));
  let sectionOffset = HEADER_LENGTH;
  let fieldOffset = SECTION_TABLE_OFFSET;
  for (const { length } of sections) {
    fieldOffset = header.writeBigUInt64LE(BigInt(sectionOffset), fieldOffset);
    fieldOffset = header.writeBigUInt64LE(BigInt(length), fieldOffset);
    sectionOffset += length;
  }
  const isClustered = 1;
  const flags = [isClustered, Compression.None, Compression.None, TileType.Mvt, minZoom, maxZoom];
  header.set(flags, FLAGS_OFFSET);
  return header;
}

/** Returns a PMTiles archive of the GeoJSON features, sliced at the XYZ `tileCoordinates`. */
export function encodePmtiles({ featuresByLayer, tileCoordinates, metadata }) {
  const tiles = sliceTiles(featuresByLayer, tileCoordinates).sort((a, b) => a.tileId - b.tileId);
  // The root directory is limited to 16 KB, so it points to one leaf that lists every tile.
  const leafDirectory = encodeDirectory(tiles, 1);
  const sections = [
    encodeDirectory([{ tileId: 0, data: leafDirectory }], 0),
    Buffer.from(JSON.stringify(metadata)),
    leafDirectory,
    Buffer.concat(tiles.map(({ data }) => data)),
  ];
  return Buffer.concat([encodeHeader(sections, tiles.at(0).z, tiles.at(-1).z), ...sections]);
}
