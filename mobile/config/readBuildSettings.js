import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { URL } from 'node:url';

const APP_VARIANTS = ['development', 'release'];
const DEVELOPMENT_API_URL = 'http://localhost:4000';
const MAP_MANIFEST_PATH = 'assets/map/generated/manifest.json';
const MAP_BUILD_HINT = 'Run `npm run map:build -- <PMTiles path or URL>`.';

function assertHttpsUrl(apiUrl = '') {
  if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
    throw new Error(`APP_VARIANT=release requires an https API_URL; received "${apiUrl}".`);
  }
}

function assertRealMap(projectRoot) {
  const manifestPath = path.join(projectRoot, MAP_MANIFEST_PATH);
  if (!existsSync(manifestPath)) {
    throw new Error(`APP_VARIANT=release requires the map asset. ${MAP_BUILD_HINT}`);
  }
  if (JSON.parse(readFileSync(manifestPath, 'utf8')).isSample) {
    throw new Error(`APP_VARIANT=release does not accept the sample map. ${MAP_BUILD_HINT}`);
  }
}

/**
 * Reads APP_VARIANT and API_URL from `environment`.
 * Throws for an unknown variant, and for a release without an https API or a real map.
 */
export function readBuildSettings(environment, projectRoot) {
  const { APP_VARIANT: variant = 'development', API_URL: apiUrl } = environment;
  if (!APP_VARIANTS.includes(variant)) {
    throw new Error(`APP_VARIANT must be ${APP_VARIANTS.join(' or ')}; received "${variant}".`);
  }
  const isRelease = variant === 'release';
  if (isRelease) {
    assertHttpsUrl(apiUrl);
    assertRealMap(projectRoot);
  }
  return { isRelease, apiUrl: apiUrl || DEVELOPMENT_API_URL };
}
