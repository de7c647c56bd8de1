import { randomUUID } from 'node:crypto';

import { createFakeNotificationAdapter } from '../../../dev/createFakeNotificationAdapter.js';
import { createPushService } from '../../../mobile/services/push/createPushService.js';
import { loadStores } from '../../../mobile/stores/loadStores.js';
import { startNoticeSync } from '../../../mobile/stores/notices/startNoticeSync.js';
import { createFakeAppStateService } from '../../../mobile/test/fakes/createFakeAppStateService.js';

function createServices(apiClient, storedItems) {
  const keyValueStorage = {
    getItem: async (key) => storedItems.get(key) ?? null,
    setItem: async (key, text) => storedItems.set(key, text),
  };
  const notificationAdapter = createFakeNotificationAdapter();
  const pushService = createPushService({
    apiClient,
    keyValueStorage,
    notificationAdapter,
    setBackgroundPollingEnabled: async () => {},
    generateInstallationId: randomUUID,
  });
  const appStateService = createFakeAppStateService();
  return { apiClient, keyValueStorage, notificationAdapter, pushService, appStateService };
}

/**
 * Runs the app's stores and polling code with push on for `homeRegion`, and resolves once it has
 * subscribed. To simulate a relaunch, pass the `storedItems` of a stopped client.
 */
export async function startClient({ apiClient, homeRegion, storedItems = new Map() }) {
  const services = createServices(apiClient, storedItems);
  const stores = await loadStores(services);
  const { setPushNoticesEnabled, refreshNotices } = stores.alerts.getState();
  const getNotices = () => stores.notices.getState().notices;

  stores.settings.getState().updateSettings({ homeRegion });
  await setPushNoticesEnabled(true);
  const stop = startNoticeSync(stores, services);
  if (!(await refreshNotices())) {
    stop();
    throw new Error(`The client could not subscribe to region ${homeRegion}.`);
  }

  /** Resolves once `isSatisfied(notices)` holds for the stored notices. */
  function waitForNotices(isSatisfied) {
    return new Promise((resolve) => {
      const unsubscribe = stores.notices.subscribe(checkNotices);
      function checkNotices() {
        if (!isSatisfied(getNotices())) return;
        unsubscribe();
        resolve();
      }
      checkNotices();
    });
  }

  return {
    storedItems,
    stop,
    getNotices,
    getPresentedIds: services.notificationAdapter.getPresentedIds,
    refreshNotices,
    waitForNotices,
    waitForNotice: (id) => waitForNotices((notices) => notices.some((notice) => notice.id === id)),
  };
}
