// Generates the native projects and checks the permissions that they and their libraries declare.
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { BUILD_DIRECTORY, MOBILE_DIRECTORY } from '@baeumgil/dev/scripts/paths.js';
import { runExpo } from '@baeumgil/dev/scripts/runExpo.js';
import configPlugins from 'expo/config-plugins.js';
import plist from 'plist';

import {
  findAndroidPermissionProblems,
  findIosPermissionProblems,
} from './findPermissionProblems.js';
import { reportCheck } from './reportCheck.js';

const { readAndroidManifestAsync } = configPlugins.AndroidConfig.Manifest;

/** Prebuild runs on a copy, so that a developer's own native projects are left untouched. */
const PROJECT_COPY_DIRECTORY = path.join(BUILD_DIRECTORY, 'prebuild');
const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

function copyProject() {
  const nativeDirectories = ['android', 'ios'].map((name) => path.join(MOBILE_DIRECTORY, name));
  cpSync(MOBILE_DIRECTORY, PROJECT_COPY_DIRECTORY, {
    recursive: true,
    filter: (source) => !nativeDirectories.includes(source),
  });
}

function runAutolinking(command) {
  const args = ['expo-modules-autolinking', command, '--platform', 'android', '--json'];
  return JSON.parse(execFileSync('npx', args, { cwd: MOBILE_DIRECTORY }));
}

/** Lists the manifests that Gradle merges from npm packages. Maven artifacts are not included. */
function listLibraryManifestPaths() {
  const expoProjects = runAutolinking('resolve').modules.flatMap(({ projects }) => projects);
  const { dependencies } = runAutolinking('react-native-config');
  const reactNativeProjects = Object.values(dependencies).map(({ platforms }) => platforms.android);
  return [...expoProjects, ...reactNativeProjects]
    .map(({ sourceDir }) => path.join(sourceDir, MANIFEST_PATH))
    .filter(existsSync);
}

async function checkAndroidProject() {
  const appManifestPath = path.join(PROJECT_COPY_DIRECTORY, 'android/app', MANIFEST_PATH);
  const [appManifest, ...libraryManifests] = await Promise.all(
    [appManifestPath, ...listLibraryManifestPaths()].map((file) => readAndroidManifestAsync(file)),
  );
  reportCheck(
    `android permissions, with ${libraryManifests.length} library manifests`,
    findAndroidPermissionProblems({ appManifest, libraryManifests }),
  );
}

function checkIosProject() {
  const [infoPlist, entitlements] = ['Info.plist', 'Baeumgil.entitlements'].map((fileName) =>
    plist.parse(readFileSync(path.join(PROJECT_COPY_DIRECTORY, 'ios/Baeumgil', fileName), 'utf8')),
  );
  reportCheck('ios permissions', findIosPermissionProblems({ infoPlist, entitlements }));
}

try {
  copyProject();
  runExpo(PROJECT_COPY_DIRECTORY, ['prebuild', '--no-install']);
  await checkAndroidProject();
  checkIosProject();
} finally {
  rmSync(PROJECT_COPY_DIRECTORY, { recursive: true, force: true });
}
