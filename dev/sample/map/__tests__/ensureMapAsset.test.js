import assert from 'node:assert/strict';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, mock, test } from 'node:test';
import { buildMapAsset } from '../../../../scripts/map/buildMapAsset.js';
import { encodePmtiles } from '../encodePmtiles.js';
import { ensureMapAsset } from '../ensureMapAsset.js';
import { createPoint, toPlanePoint } from '../geometry.js';

let options;

beforeEach(() => {
  const dataDirectory = mkdtempSync(join(tmpdir(), 'map-asset-test-'));
  mkdirSync(join(dataDirectory, 'map'));
  options = { dataDirectory, outputDirectory: join(dataDirectory, 'generated'), log: () => {} };
});
afterEach(() => rmSync(options.dataDirectory, { recursive: true }));

function writeArchive(attribution, fileName = 'korea.pmtiles') {
  const seoul = toPlanePoint({ lat: 37.5665, lon: 126.978 });
  const archive = encodePmtiles({
    featuresByLayer: { places: [createPoint(seoul, { kind_detail: 'city', name: '가온시' })] },
    tileCoordinates: [{ z: 12, x: 3492, y: 1586 }],
    metadata: { attribution },
  });
  const archivePath = join(options.dataDirectory, 'map', fileName);
  writeFileSync(archivePath, archive);
  return archivePath;
}

test("builds a missing asset from the data directory's archive", async () => {
  writeArchive('Operator map');

  const { attribution, isSample } = await ensureMapAsset(options);

  assert.deepEqual({ attribution, isSample }, { attribution: 'Operator map', isSample: false });
});

test('builds the sample map without a data directory', async () => {
  const { attribution, isSample } = await ensureMapAsset({ ...options, dataDirectory: null });

  assert.deepEqual({ attribution, isSample }, { attribution: 'Sample map', isSample: true });
});

test('does not rebuild an up-to-date asset', async () => {
  writeArchive('Operator map');
  await ensureMapAsset(options);
  const log = mock.fn();

  await ensureMapAsset({ ...options, log });

  assert.equal(log.mock.callCount(), 0);
});

test('rebuilds after the archive changes', async () => {
  writeArchive('Operator map');
  await ensureMapAsset(options);
  writeArchive('Updated operator map');

  const manifest = await ensureMapAsset(options);

  assert.equal(manifest.attribution, 'Updated operator map');
});

test('rebuilds after the build code changes', async () => {
  writeArchive('Operator map');
  const expectedManifest = await ensureMapAsset(options);
  const staleManifest = { ...expectedManifest, buildCodeHash: 'previous' };
  writeFileSync(join(options.outputDirectory, 'manifest.json'), JSON.stringify(staleManifest));

  const manifest = await ensureMapAsset(options);

  assert.deepEqual(manifest, expectedManifest);
});

test('keeps an asset that map:build made from another archive', async () => {
  await buildMapAsset({ ...options, source: writeArchive('Release map', 'release.pmtiles') });

  const manifest = await ensureMapAsset(options);

  assert.equal(manifest.attribution, 'Release map');
});
