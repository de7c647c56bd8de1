import { buildCenter, buildClass, buildInstitution } from '@baeumgil/core/test';

import { createFakePush } from '../../dev/fakePush.js';
import { FakeMapView } from './FakeMapView.jsx';
import { createFakeAccessibilityService } from './fakes/createFakeAccessibilityService.js';
import { createFakeApiClient } from './fakes/createFakeApiClient.js';
import { createFakeAppStateService } from './fakes/createFakeAppStateService.js';
import { createFakeDatasetFileStore } from './fakes/createFakeDatasetFileStore.js';
import { createFakeKeyValueStorage } from './fakes/createFakeKeyValueStorage.js';
import { createFakeLocationService } from './fakes/createFakeLocationService.js';

/**
 * Creates the in-memory `services` of a fresh install. Calls are recorded by Jest mock functions.
 * To simulate a relaunch, pass the `keyValueStorage` and `datasetFileStore` of earlier services.
 */
export function createFakeServices({
  institutions = [buildClass(), buildCenter(), buildInstitution()],
  isOnline = true,
  languageCode = 'en',
  keyValueStorage = createFakeKeyValueStorage(),
  datasetFileStore = createFakeDatasetFileStore(),
  pushService = createFakePush(),
} = {}) {
  return {
    apiClient: createFakeApiClient({ institutions, isOnline }),
    datasetFileStore,
    keyValueStorage,
    locationService: createFakeLocationService(),
    pushService,
    appStateService: createFakeAppStateService(),
    accessibilityService: createFakeAccessibilityService(),
    linkingService: {
      openDialer: jest.fn(async () => true),
      openWebPage: jest.fn(async () => true),
      openSystemSettings: jest.fn(async () => {}),
      openLocationSettings: jest.fn(async () => {}),
    },
    appearanceService: { applyTheme: jest.fn() },
    shareService: { shareText: jest.fn(async () => {}) },
    clipboardService: { copyText: jest.fn(async () => {}) },
    hapticsService: { playLightImpact: jest.fn() },
    localeService: { getLanguageCode: jest.fn(() => languageCode) },
    splashService: { hide: jest.fn() },
    MapView: FakeMapView,
    mapAttribution: '© OpenStreetMap contributors',
  };
}
