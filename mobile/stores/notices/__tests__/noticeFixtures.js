import { createFakeServices } from '../../../test/createFakeServices.js';
import { flushPromises } from '../../../test/flushPromises.js';
import { loadStores } from '../../loadStores.js';
import { startNoticeSync } from '../startNoticeSync.js';

/** Loads the stores on fakes. Pass an earlier result to reuse its storage and push service. */
export async function loadApp({ keyValueStorage, pushService } = {}) {
  const services = createFakeServices({ keyValueStorage, pushService });
  const stores = await loadStores(services);
  return {
    ...services,
    services,
    stores,
    getNoticeIds: () => stores.notices.getState().notices.map(({ id }) => id),

    async updateSettings(changedSettings) {
      stores.settings.getState().updateSettings(changedSettings);
      await flushPromises();
    },

    async setActive(isActive) {
      services.appStateService.setActive(isActive);
      await flushPromises();
    },
  };
}

/** Like `loadApp`, and also starts the notice sync in the foreground. */
export async function launchApp(previousApp) {
  const app = await loadApp(previousApp);
  const stopSync = startNoticeSync(app.stores, app.services);
  await flushPromises();
  return { ...app, stopSync };
}
