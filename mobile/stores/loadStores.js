import { createDatasetStore } from './createDatasetStore.js';
import { createFavoritesStore } from './createFavoritesStore.js';
import { createLocationStore } from './createLocationStore.js';
import { createSettingsStore } from './createSettingsStore.js';
import { createStorageStatusStore } from './createStorageStatusStore.js';
import { createAlertsStore } from './notices/createAlertsStore.js';
import { createNoticesStore } from './notices/createNoticesStore.js';

const storesByServices = new WeakMap();

async function createStores(services) {
  const storageStatus = createStorageStatusStore();
  const context = { services, storageStatus };
  const [settings, favorites, dataset, notices] = await Promise.all([
    createSettingsStore(context),
    createFavoritesStore(context),
    createDatasetStore(context),
    createNoticesStore(context),
  ]);
  const location = createLocationStore({ services, settings });
  const alerts = await createAlertsStore({ ...context, settings, favorites });
  return { settings, favorites, dataset, location, storageStatus, notices, alerts };
}

/**
 * Resolves to the hydrated stores without waiting for the dataset file or the network. The UI and
 * the background task get the same set for one `services`, so neither overwrites the other's writes.
 */
export function loadStores(services) {
  if (!storesByServices.has(services)) storesByServices.set(services, createStores(services));
  return storesByServices.get(services);
}
