import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { VectorTile } from '@mapbox/vector-tile';
import express from 'express';
import mapValues from 'lodash/mapValues.js';
import times from 'lodash/times.js';
import { PbfReader } from 'pbf';
import initSqlJs from 'sql.js';
import { encodePmtiles } from '../../../dev/sample/map/encodePmtiles.js';
import { buildMapAsset } from '../buildMapAsset.js';

const { Database } = await initSqlJs();

const SEOUL = [126.978, 37.5665];
const TOKYO = [139.69, 35.69];
const SEOUL_TILE = { z: 12, x: 3492, y: 1586 };
const CITY = { kind_detail: 'city', name: '가온시' };
const TILE_TYPE_OFFSET = 99;

let directory;
let outputDirectory;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'map-build-test-'));
  outputDirectory = join(directory, 'generated');
});
afterEach(() => rmSync(directory, { recursive: true }));

function buildPoint(properties, coordinates = SEOUL) {
  return { type: 'Feature', properties, geometry: { type: 'Point', coordinates } };
}

function buildArchive(overrides) {
  return encodePmtiles({
    featuresByLayer: { places: [buildPoint(CITY)] },
    tileCoordinates: [SEOUL_TILE],
    metadata: { attribution: 'Test map' },
    ...overrides,
  });
}

function writeSource(archive) {
  const source = join(directory, 'source.pmtiles');
  writeFileSync(source, archive);
  return source;
}

function runBuild(source, log = () => {}) {
  return buildMapAsset({ source, outputDirectory, log });
}

function queryAsset(sql) {
  return new Database(readFileSync(join(outputDirectory, 'tiles.mbtiles'))).exec(sql)[0].values;
}

function readPropertiesByLayer() {
  const [[tileData]] = queryAsset('SELECT tile_data FROM tiles');
  const { layers } = new VectorTile(new PbfReader(gunzipSync(tileData)));
  return mapValues(layers, (layer) =>
    times(layer.length, (index) => ({ ...layer.feature(index).properties })),
  );
}

async function serveDirectory(context) {
  const server = express().use(express.static(directory)).listen(0, '127.0.0.1');
  context.after(() => server.close().closeAllConnections());
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}

test('keeps only the tiles of Korea up to zoom 12, with rows counted from the south', async () => {
  const archive = buildArchive({
    featuresByLayer: { places: [buildPoint(CITY), buildPoint(CITY, TOKYO)] },
    tileCoordinates: [SEOUL_TILE, { z: 13, x: 6985, y: 3172 }, { z: 12, x: 3637, y: 1612 }],
  });

  await runBuild(writeSource(archive));

  const rows = queryAsset('SELECT zoom_level, tile_column, tile_row FROM tiles');
  assert.deepEqual(rows, [[12, 3492, 2509]]);
});

for (const [name, coordinates, tile] of [
  ['백령도', [124.62, 37.96], { z: 12, x: 3465, y: 1580 }],
  ['마라도', [126.267, 33.117], { z: 12, x: 3484, y: 1648 }],
  ['독도', [131.869, 37.24], { z: 12, x: 3548, y: 1590 }],
]) {
  test(`includes ${name}`, async () => {
    const featuresByLayer = { places: [buildPoint({ ...CITY, name }, coordinates)] };

    await runBuild(writeSource(buildArchive({ featuresByLayer, tileCoordinates: [tile] })));

    assert.equal(readPropertiesByLayer().places[0].name, name);
  });
}

test('drops the layers, features and attributes that the style does not use', async () => {
  const featuresByLayer = {
    buildings: [buildPoint({ kind: 'address' })],
    pois: [
      buildPoint({ kind: 'station', name: '가온', wikidata: 'Q1' }),
      buildPoint({ kind: 'cafe', name: '가온카페' }),
    ],
  };

  await runBuild(writeSource(buildArchive({ featuresByLayer })));

  assert.deepEqual(readPropertiesByLayer(), { pois: [{ kind: 'station', name: '가온' }] });
});

test('labels a feature with its Korean name', async () => {
  const featuresByLayer = { places: [buildPoint({ ...CITY, name: 'Gaon', 'name:ko': '가온' })] };

  await runBuild(writeSource(buildArchive({ featuresByLayer })));

  assert.equal(readPropertiesByLayer().places[0].name, '가온');
});

test("converts the archive's attribution to plain text", async () => {
  const metadata = { attribution: '<a href="https://example.org">&copy; OpenStreetMap</a>' };

  const manifest = await runBuild(writeSource(buildArchive({ metadata })));

  assert.equal(manifest.attribution, '© OpenStreetMap');
});

test('writes every file that the index module requires', async () => {
  await runBuild(writeSource(buildArchive()));

  const indexModule = readFileSync(join(outputDirectory, 'index.js'), 'utf8');
  const paths = [...indexModule.matchAll(/require\('(.+)'\)/g)].map(([, path]) =>
    join(outputDirectory, path.replace('.png', '@3x.png')),
  );
  assert.deepEqual(new Set(paths.map(existsSync)), new Set([true]));
});

test('reports progress up to 100%', async () => {
  const lines = [];

  await runBuild(writeSource(buildArchive()), (line) => lines.push(line));

  assert.match(lines.join('\n'), / 10%.* 50%.* 100%/s);
});

test('reads an archive from a URL', async (context) => {
  writeSource(buildArchive());

  await runBuild(`${await serveDirectory(context)}/source.pmtiles`);

  assert.deepEqual(readPropertiesByLayer(), { places: [CITY] });
});

test('rejects a URL that is not found', async (context) => {
  const source = `${await serveDirectory(context)}/missing.pmtiles`;

  await assert.rejects(runBuild(source), { name: 'MapInputError', message: /404/ });
});

for (const [description, archive, message] of [
  ['a text file', 'name,address', /as a PMTiles archive/],
  ['an empty file', '', /as a PMTiles archive/],
  ['a truncated archive', buildArchive().subarray(0, -10), /truncated/],
  ['raster tiles', buildArchive().fill(2, TILE_TYPE_OFFSET, TILE_TYPE_OFFSET + 1), /type Png/],
  ['a missing attribution', buildArchive({ metadata: {} }), /has 0 characters/],
  ['a long attribution', buildArchive({ metadata: { attribution: 'a'.repeat(49) } }), /has 49/],
  ['another schema', buildArchive({ featuresByLayer: { place: [buildPoint(CITY)] } }), /v4/],
]) {
  test(`rejects ${description} and writes nothing`, async () => {
    await assert.rejects(runBuild(writeSource(archive)), { name: 'MapInputError', message });

    assert.deepEqual(readdirSync(directory), ['source.pmtiles']);
  });
}

test('keeps the previous asset when a build fails', async () => {
  await runBuild(writeSource(buildArchive()));

  await assert.rejects(runBuild(writeSource(buildArchive().subarray(0, -10))));

  assert.deepEqual(readPropertiesByLayer(), { places: [CITY] });
});

test('the command reports a missing file in one line and exits with 1', () => {
  const commandArguments = [join(import.meta.dirname, '../buildMap.js'), join(directory, 'none')];

  const { status, stderr } = spawnSync(process.execPath, commandArguments, { encoding: 'utf8' });

  assert.equal(status, 1);
  assert.match(stderr, /^error: cannot read .*no such file.*\n$/);
});
