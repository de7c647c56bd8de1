import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { App } from './app/App.jsx';
import { accessibilityService } from './services/accessibilityService.js';
import { appearanceService } from './services/appearanceService.js';
import { appStateService } from './services/appStateService.js';
import { clipboardService } from './services/clipboardService.js';
import { createApiClient } from './services/createApiClient.js';
import { datasetFileStore } from './services/datasetFileStore.js';
import { hapticsService } from './services/hapticsService.js';
import { linkingService } from './services/linkingService.js';
import { localeService } from './services/localeService.js';
import { locationService } from './services/locationService.js';
import { createMapServices } from './services/map/createMapServices.js';
import { createDevicePushService } from './services/push/createDevicePushService.js';
import { defineNoticeTask } from './services/push/noticeTask.js';
import { shareService } from './services/shareService.js';
import { splashService } from './services/splashService.js';
import { loadStores } from './stores/loadStores.js';
import { runBackgroundNoticeSync } from './stores/notices/runBackgroundNoticeSync.js';

const apiClient = createApiClient({ baseUrl: Constants.expoConfig.extra.apiUrl });

const services = {
  accessibilityService,
  apiClient,
  appearanceService,
  appStateService,
  clipboardService,
  datasetFileStore,
  hapticsService,
  keyValueStorage: AsyncStorage,
  linkingService,
  localeService,
  locationService,
  pushService: createDevicePushService({ apiClient, keyValueStorage: AsyncStorage, localeService }),
  shareService,
  splashService,
  ...createMapServices(),
};

function Root() {
  return <App services={services} />;
}

// Defined at module scope because the system may run the task without mounting a screen.
defineNoticeTask(async () => runBackgroundNoticeSync(await loadStores(services), services));
splashService.preventAutoHide();
registerRootComponent(Root);
