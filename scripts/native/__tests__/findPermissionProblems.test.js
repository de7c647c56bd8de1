import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  findAndroidPermissionProblems,
  findIosPermissionProblems,
} from '../findPermissionProblems.js';

function buildManifest(permission, attributes = {}) {
  const element = { $: { 'android:name': `android.permission.${permission}`, ...attributes } };
  return { manifest: { 'uses-permission': [element] } };
}

test('Android: accepts foreground location and notifications', () => {
  const problems = findAndroidPermissionProblems({
    appManifest: buildManifest('ACCESS_FINE_LOCATION'),
    libraryManifests: [buildManifest('POST_NOTIFICATIONS'), { manifest: {} }],
  });

  assert.deepEqual(problems, []);
});

for (const permission of [
  'ACCESS_BACKGROUND_LOCATION',
  'ACTIVITY_RECOGNITION',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
]) {
  test(`Android: rejects ${permission} from a library manifest`, () => {
    const problems = findAndroidPermissionProblems({
      appManifest: buildManifest('INTERNET'),
      libraryManifests: [buildManifest(permission)],
    });

    assert.deepEqual(problems, [`The app declares android.permission.${permission}.`]);
  });
}

test('Android: accepts a library permission that the app manifest removes', () => {
  const problems = findAndroidPermissionProblems({
    appManifest: buildManifest('READ_EXTERNAL_STORAGE', { 'tools:node': 'remove' }),
    libraryManifests: [buildManifest('READ_EXTERNAL_STORAGE')],
  });

  assert.deepEqual(problems, []);
});

test('iOS: accepts foreground location and background processing', () => {
  const infoPlist = { NSLocationWhenInUseUsageDescription: '', UIBackgroundModes: ['processing'] };

  assert.deepEqual(findIosPermissionProblems({ infoPlist, entitlements: {} }), []);
});

for (const [name, project] of [
  ['NSLocationAlwaysUsageDescription', { infoPlist: { NSLocationAlwaysUsageDescription: '' } }],
  ['NSMotionUsageDescription', { infoPlist: { NSMotionUsageDescription: '' } }],
  ['location', { infoPlist: { UIBackgroundModes: ['location'] } }],
  ['aps-environment', { entitlements: { 'aps-environment': 'development' } }],
]) {
  test(`iOS: rejects ${name}`, () => {
    const problems = findIosPermissionProblems({ infoPlist: {}, entitlements: {}, ...project });

    assert.deepEqual(problems, [`The app declares ${name}.`]);
  });
}
