import { startNoticeSync } from './notices/startNoticeSync.js';

/**
 * Loads the cached dataset, then refreshes the dataset, position and notices now and on each
 * return to the foreground. Returns the function that stops it.
 */
export function startSync(stores, services) {
  const { loadCachedDataset, refreshDatasetIfDue } = stores.dataset.getState();
  const { refreshPosition } = stores.location.getState();

  function refreshIfActive(isActive) {
    if (!isActive) return;
    refreshDatasetIfDue();
    refreshPosition();
  }

  loadCachedDataset();
  // iOS also mounts the app when it launches the process for the background task.
  refreshIfActive(services.appStateService.isActive());
  const unsubscribeFromAppState = services.appStateService.onChange(refreshIfActive);
  const stopNoticeSync = startNoticeSync(stores, services);

  return function stopSync() {
    unsubscribeFromAppState();
    stopNoticeSync();
  };
}
