import isEqual from 'lodash/isEqual.js';

import { loadSilentTopic, reconcileSubscriptions } from './noticeSyncSteps.js';
import { getAlertTopics, getSilentTopic } from './noticeTopics.js';
import { receiveMessage } from './receiveMessage.js';

/** Starts alerts soon after the network returns, at four requests a minute while it is down. */
const RECONCILE_RETRY_DELAY_MS = 15_000;

/** Calls `callback` whenever a settings or favorites update changes `selectValue(stores)`. */
function watchDerivedValue(stores, selectValue, callback) {
  let previousValue = selectValue(stores);
  function compareValue() {
    const value = selectValue(stores);
    if (isEqual(value, previousValue)) return;
    previousValue = value;
    callback();
  }
  return [stores.settings.subscribe(compareValue), stores.favorites.subscribe(compareValue)];
}

/** Receives notices and notification taps while the app runs. Returns the stop function. */
export function startNoticeSync(stores, { pushService, appStateService }) {
  const { checkPermission, reportNotificationTap } = stores.alerts.getState();
  let isInForeground = false;
  let retryTimeoutId;

  async function reconcileWithRetry() {
    const isReconciled = await reconcileSubscriptions(stores, pushService);
    clearTimeout(retryTimeoutId);
    if (!isReconciled && isInForeground) {
      retryTimeoutId = setTimeout(reconcileWithRetry, RECONCILE_RETRY_DELAY_MS);
    }
  }

  function resumeSync() {
    isInForeground = true;
    checkPermission();
    reconcileWithRetry();
    loadSilentTopic(stores, pushService);
    pushService.startPolling();
  }

  function pauseSync() {
    isInForeground = false;
    clearTimeout(retryTimeoutId);
    pushService.stopPolling();
  }

  const unsubscribeFunctions = [
    pushService.onMessage((message) => receiveMessage(stores, pushService, message)),
    pushService.onNotificationTap(reportNotificationTap),
    appStateService.onChange((isActive) => (isActive ? resumeSync() : pauseSync())),
    ...watchDerivedValue(stores, getAlertTopics, reconcileWithRetry),
    ...watchDerivedValue(stores, getSilentTopic, () => loadSilentTopic(stores, pushService)),
  ];
  if (appStateService.isActive()) resumeSync();

  return function stopNoticeSync() {
    pauseSync();
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
