const ALLOWED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.POST_NOTIFICATIONS',
  // Granted at install time, without a prompt.
  'android.permission.INTERNET',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
];

const ALLOWED_IOS_DECLARATIONS = [
  'NSLocationWhenInUseUsageDescription',
  // A build phase of expo-dev-client deletes this key from release builds.
  'NSLocalNetworkUsageDescription',
  // Background modes of the notice task.
  'fetch',
  'processing',
];

function describeUnexpected(declaredNames, allowedNames) {
  return [...new Set(declaredNames)]
    .filter((name) => !allowedNames.includes(name))
    .map((name) => `The app declares ${name}.`);
}

function listPermissionAttributes({ manifest }) {
  const elements = [manifest['uses-permission'], manifest['uses-permission-sdk-23']];
  return elements.flatMap((group = []) => group.map((element) => element.$));
}

/** Merges the parsed manifests as Gradle does: their union, less the app's `tools:node="remove"`. */
export function findAndroidPermissionProblems({ appManifest, libraryManifests }) {
  const getName = (attributes) => attributes['android:name'];
  const removedNames = listPermissionAttributes(appManifest)
    .filter((attributes) => attributes['tools:node'] === 'remove')
    .map(getName);
  const mergedNames = [appManifest, ...libraryManifests]
    .flatMap(listPermissionAttributes)
    .map(getName)
    .filter((name) => !removedNames.includes(name));
  return describeUnexpected(mergedNames, ALLOWED_ANDROID_PERMISSIONS);
}

/** Checks the usage descriptions, background modes and entitlements of parsed property lists. */
export function findIosPermissionProblems({ infoPlist, entitlements }) {
  const declaredNames = [
    ...Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription')),
    ...(infoPlist.UIBackgroundModes ?? []),
    ...Object.keys(entitlements),
  ];
  return describeUnexpected(declaredNames, ALLOWED_IOS_DECLARATIONS);
}
