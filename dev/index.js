import { App } from '@baeumgil/mobile/app/App.jsx';
import { createApiClient } from '@baeumgil/mobile/services/createApiClient.js';
import { createPushService } from '@baeumgil/mobile/services/push/createPushService.js';
import { registerRootComponent } from 'expo';
import noop from 'lodash/noop.js';
import { enableScreens } from 'react-native-screens';

import { browserAppStateService } from './browser/browserAppStateService.js';
import { browserDatasetFileStore } from './browser/browserDatasetFileStore.js';
import { browserKeyValueStorage } from './browser/browserKeyValueStorage.js';
import { browserLinkingService } from './browser/browserLinkingService.js';
import { browserLocationService } from './browser/browserLocationService.js';
import { browserShareService } from './browser/browserShareService.js';
import { createBrowserAccessibilityService } from './browser/createBrowserAccessibilityService.js';
import { createBrowserNotificationAdapters } from './browser/createBrowserNotificationAdapters.js';
import { createBrowserMapServices } from './browser/map/createBrowserMapServices.js';
import './browser/preview.css';

// The preview server proxies this path to the API, which sends no CORS headers.
const apiClient = createApiClient({ baseUrl: '/api' });

const services = {
  accessibilityService: createBrowserAccessibilityService(),
  apiClient,
  appearanceService: { applyTheme: noop },
  appStateService: browserAppStateService,
  clipboardService: { copyText: (text) => navigator.clipboard.writeText(text) },
  datasetFileStore: browserDatasetFileStore,
  hapticsService: { playLightImpact: noop },
  keyValueStorage: browserKeyValueStorage,
  linkingService: browserLinkingService,
  localeService: { getLanguageCode: () => new Intl.Locale(navigator.language).language },
  locationService: browserLocationService,
  pushService: createPushService({
    apiClient,
    keyValueStorage: browserKeyValueStorage,
    ...createBrowserNotificationAdapters(),
  }),
  shareService: browserShareService,
  splashService: { hide: noop },
  ...createBrowserMapServices(),
};

function Root() {
  return <App services={services} />;
}

// The default on phones but not in a browser, where inactive tabs would otherwise stay displayed.
enableScreens();
registerRootComponent(Root);
