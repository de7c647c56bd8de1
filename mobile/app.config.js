import { readBuildSettings } from './config/readBuildSettings.js';
import { withoutRemotePush } from './config/withoutRemotePush.js';
import { PALETTES } from './constants/palettes.js';

const VERSION = '1.0.0';
/** Both stores require a higher number with each upload. */
const BUILD_NUMBER = 1;

const KOREAN_TEXTS = {
  appName: '배움길',
  locationPermission:
    '가까운 학교와 지원센터, 그곳까지의 거리를 보여 드리는 데 위치를 사용해요. 위치 정보는 휴대폰 밖으로 보내지 않아요.',
};
const ENGLISH_TEXTS = {
  appName: 'Baeumgil',
  locationPermission:
    'Your location is used to show nearby schools and support centres and how far away they are. It never leaves your phone.',
};

/** Expo's template and the libraries declare these; the app uses none of them. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

const PLUGINS = [
  // Mods run in reverse order, so this one runs after expo-notifications adds the entitlement.
  withoutRemotePush,
  '@maplibre/maplibre-react-native',
  'expo-background-task',
  ['expo-localization', { supportedLocales: ['ko', 'en'] }],
  [
    'expo-location',
    {
      locationWhenInUsePermission: ENGLISH_TEXTS.locationPermission,
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
    },
  ],
  [
    'expo-notifications',
    { icon: './assets/images/notification-icon.png', color: PALETTES.light.primary },
  ],
  [
    'expo-splash-screen',
    {
      image: './assets/images/splash-icon.png',
      imageWidth: 180,
      backgroundColor: PALETTES.light.headerBackground,
      dark: { backgroundColor: PALETTES.dark.headerBackground },
    },
  ],
];

function createNativeLocale({ appName, locationPermission }) {
  return {
    ios: { CFBundleDisplayName: appName, NSLocationWhenInUseUsageDescription: locationPermission },
    android: { app_name: appName },
  };
}

export default function createAppConfig({ projectRoot }) {
  const { isRelease, apiUrl } = readBuildSettings(process.env, projectRoot);
  // A separate id keeps a build that skipped the release checks out of the store listing.
  const applicationId = isRelease ? 'kr.baeumgil.app' : 'kr.baeumgil.app.dev';

  return {
    name: ENGLISH_TEXTS.appName,
    slug: 'baeumgil',
    version: VERSION,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/images/icon.png',
    primaryColor: PALETTES.light.primary,
    locales: { ko: createNativeLocale(KOREAN_TEXTS), en: createNativeLocale(ENGLISH_TEXTS) },
    ios: {
      bundleIdentifier: applicationId,
      buildNumber: String(BUILD_NUMBER),
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        CFBundleAllowMixedLocalizations: true,
        // linkingService calls canOpenURL to detect a device without a dialer.
        LSApplicationQueriesSchemes: ['tel'],
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: false,
          NSAllowsLocalNetworking: !isRelease,
        },
        // AsyncStorage holds the favorites and notes, and opts out of iCloud backups by default.
        RCTAsyncStorageExcludeFromBackup: false,
      },
    },
    android: {
      package: applicationId,
      versionCode: BUILD_NUMBER,
      allowBackup: true,
      // The view history is in JavaScript, so every Back event must reach BackHandler.
      predictiveBackGestureEnabled: false,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: './assets/images/adaptive-icon-foreground.png',
        monochromeImage: './assets/images/adaptive-icon-foreground.png',
        backgroundImage: './assets/images/adaptive-icon-background.png',
      },
    },
    plugins: [...PLUGINS, ['expo-dev-client', { addGeneratedScheme: !isRelease }]],
    extra: { apiUrl },
  };
}
