// Exports the iOS and Android Hermes bundles, then checks their size and contents.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { ensureMapAsset } from '@baeumgil/dev/sample/map/ensureMapAsset.js';
import {
  BUILD_DIRECTORY,
  MOBILE_DIRECTORY,
  resolveDataDirectory,
} from '@baeumgil/dev/scripts/paths.js';
import { runExpo } from '@baeumgil/dev/scripts/runExpo.js';

import { findBundleProblems } from './findBundleProblems.js';
import { reportCheck } from './reportCheck.js';

const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'native');

/** The Linux build of the Hermes compiler is x86-64 only, so Arm checks the JavaScript bundles. */
const IS_LINUX_ARM = process.platform === 'linux' && process.arch === 'arm64';
const EXPORT_OPTIONS = ['--source-maps', ...(IS_LINUX_ARM ? ['--no-bytecode'] : [])];

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

await ensureMapAsset({ dataDirectory: resolveDataDirectory(process.env) });
runExpo(MOBILE_DIRECTORY, ['export', '--output-dir', OUTPUT_DIRECTORY, ...EXPORT_OPTIONS]);

const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
for (const platform of ['android', 'ios']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const byteCount = statSync(bundlePath).size;
  const { sources } = readJson(`${bundlePath}.map`);
  reportCheck(
    `${platform} bundle: ${(byteCount / 1e6).toFixed(2)} MB, ${sources.length} modules`,
    findBundleProblems({ byteCount, sources }),
  );
}
