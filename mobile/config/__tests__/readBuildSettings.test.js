import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readBuildSettings } from '../readBuildSettings.js';

const RELEASE_ENVIRONMENT = { APP_VARIANT: 'release', API_URL: 'https://api.example' };

let projectRoot;

beforeEach(() => {
  projectRoot = mkdtempSync(path.join(tmpdir(), 'baeumgil-config-'));
});

afterEach(() => rmSync(projectRoot, { recursive: true }));

function writeMapManifest(manifest) {
  const mapDirectory = path.join(projectRoot, 'assets/map/generated');
  mkdirSync(mapDirectory, { recursive: true });
  writeFileSync(path.join(mapDirectory, 'manifest.json'), JSON.stringify(manifest));
}

test('defaults to a development build with the local API', () => {
  expect(readBuildSettings({}, projectRoot)).toEqual({
    isRelease: false,
    apiUrl: 'http://localhost:4000',
  });
});

test('a development build accepts a plain http API_URL', () => {
  const settings = readBuildSettings({ API_URL: 'http://192.0.2.7:4000' }, projectRoot);

  expect(settings.apiUrl).toBe('http://192.0.2.7:4000');
});

test('rejects an unknown APP_VARIANT', () => {
  expect(() => readBuildSettings({ APP_VARIANT: 'production' }, projectRoot)).toThrow(
    'APP_VARIANT must be development or release; received "production".',
  );
});

test('a release accepts an https API_URL and a real map', () => {
  writeMapManifest({ isSample: false });

  expect(readBuildSettings(RELEASE_ENVIRONMENT, projectRoot)).toEqual({
    isRelease: true,
    apiUrl: 'https://api.example',
  });
});

test.each([undefined, '', 'http://api.example', 'api.example', 'https://'])(
  'a release rejects the API_URL %p',
  (apiUrl) => {
    writeMapManifest({ isSample: false });

    expect(() =>
      readBuildSettings({ ...RELEASE_ENVIRONMENT, API_URL: apiUrl }, projectRoot),
    ).toThrow('APP_VARIANT=release requires an https API_URL');
  },
);

test('a release rejects the sample map', () => {
  writeMapManifest({ isSample: true });

  expect(() => readBuildSettings(RELEASE_ENVIRONMENT, projectRoot)).toThrow(
    'APP_VARIANT=release does not accept the sample map.',
  );
});

test('a release rejects a missing map', () => {
  expect(() => readBuildSettings(RELEASE_ENVIRONMENT, projectRoot)).toThrow(
    'APP_VARIANT=release requires the map asset.',
  );
});
