import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { ensureMapAsset } from '@baeumgil/dev/sample/map/ensureMapAsset.js';
import {
  BUILD_DIRECTORY,
  MOBILE_DIRECTORY,
  resolveDataDirectory,
} from '@baeumgil/dev/scripts/paths.js';
import { runExpo } from '@baeumgil/dev/scripts/runExpo.js';

const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'native');

/** The Linux build of the Hermes compiler is x86-64 only, so Arm exports JavaScript bundles. */
const IS_LINUX_ARM = process.platform === 'linux' && process.arch === 'arm64';
const EXPORT_OPTIONS = ['--source-maps', ...(IS_LINUX_ARM ? ['--no-bytecode'] : [])];

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Exports both Hermes bundles and resolves to `{platform, byteCount, sources}` for each. */
export async function exportBundles() {
  await ensureMapAsset({ dataDirectory: resolveDataDirectory(process.env) });
  runExpo(MOBILE_DIRECTORY, ['export', '--output-dir', OUTPUT_DIRECTORY, ...EXPORT_OPTIONS]);

  const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
  return ['android', 'ios'].map((platform) => {
    const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
    const { sources } = readJson(`${bundlePath}.map`);
    return { platform, byteCount: statSync(bundlePath).size, sources };
  });
}
