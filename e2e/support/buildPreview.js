import path from 'node:path';

import { ensureMapAsset } from '@baeumgil/dev/sample/map/ensureMapAsset.js';
import {
  BUILD_DIRECTORY,
  DEV_DIRECTORY,
  resolveDataDirectory,
} from '@baeumgil/dev/scripts/paths.js';
import { runExpo } from '@baeumgil/dev/scripts/runExpo.js';

export const PREVIEW_DIRECTORY = path.join(BUILD_DIRECTORY, 'e2e/preview');

/** Playwright's global setup: builds the map asset and a static export of the dev entry. */
export default async function buildPreview() {
  await ensureMapAsset({ dataDirectory: resolveDataDirectory(process.env) });
  runExpo(DEV_DIRECTORY, ['export', '--output-dir', PREVIEW_DIRECTORY]);
}
