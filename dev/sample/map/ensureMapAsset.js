import { existsSync, readFileSync, statSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import {
  buildMapAsset,
  hashBuildCode,
  MAP_ASSET_DIRECTORY,
} from '../../../scripts/map/buildMapAsset.js';
import { hashSourceFiles } from '../../../scripts/map/hashSourceFiles.js';
import { generateSampleArchive } from './generateSampleArchive.js';

function findArchivePath(dataDirectory) {
  const archivePath = dataDirectory && resolve(dataDirectory, 'map/korea.pmtiles');
  return archivePath && existsSync(archivePath) ? archivePath : null;
}

function getSourceVersion(archivePath) {
  if (!archivePath) {
    return `sample:${hashSourceFiles(['dev/sample'])}`;
  }
  const { size, mtimeMs } = statSync(archivePath);
  return `file:${size}:${mtimeMs}`;
}

function readManifest(outputDirectory) {
  const manifestPath = join(outputDirectory, 'manifest.json');
  return existsSync(manifestPath) ? JSON.parse(readFileSync(manifestPath, 'utf8')) : null;
}

function isUpToDate(manifest, sourceVersion) {
  // `map:build` records no sourceVersion: the operator chose that archive, so it is kept.
  const isSourceCurrent = [null, sourceVersion].includes(manifest.sourceVersion);
  return isSourceCurrent && manifest.buildCodeHash === hashBuildCode();
}

async function buildSampleAsset(buildOptions) {
  const temporaryDirectory = await mkdtemp(join(tmpdir(), 'baeumgil-map-'));
  try {
    const source = join(temporaryDirectory, 'sample.pmtiles');
    await writeFile(source, generateSampleArchive());
    return await buildMapAsset({ ...buildOptions, source });
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
}

/**
 * Builds the map asset when it is missing or stale, and resolves to its manifest. The source is
 * `map/korea.pmtiles` in `dataDirectory`, or the sample map when that is null or lacks the file.
 */
export async function ensureMapAsset({
  dataDirectory,
  outputDirectory = MAP_ASSET_DIRECTORY,
  log = console.log,
}) {
  const archivePath = findArchivePath(dataDirectory);
  const sourceVersion = getSourceVersion(archivePath);
  const manifest = readManifest(outputDirectory);
  if (manifest && isUpToDate(manifest, sourceVersion)) {
    return manifest;
  }

  log(`Building the street map from ${archivePath ?? 'generated sample data'}`);
  const buildOptions = { sourceVersion, outputDirectory, log };
  return archivePath
    ? buildMapAsset({ ...buildOptions, source: archivePath })
    : buildSampleAsset(buildOptions);
}
