import difference from 'lodash/difference.js';

import { getAlertTopics, getSilentTopic } from './noticeTopics.js';

// Each step resolves to whether it succeeded and never rejects, since being offline is routine.

async function areAllFulfilled(promises) {
  const results = await Promise.allSettled(promises);
  return results.every(({ status }) => status === 'fulfilled');
}

/** Makes the subscriptions and the background task match the settings and favorites. */
export function reconcileSubscriptions(stores, pushService) {
  function applyDifferences(subscribedTopics) {
    const alertTopics = getAlertTopics(stores);
    // These start together, so a concurrent reconciliation reads the topics after both changes.
    return areAllFulfilled([
      pushService.unsubscribe(...difference(subscribedTopics, alertTopics)),
      pushService.subscribe(...alertTopics),
      pushService.setBackgroundPollingEnabled(alertTopics.length > 0),
    ]);
  }

  return pushService.getTopics().then(applyDifferences, () => false);
}

/** Reads the home region's notices without alerting, if push is off. */
export async function loadSilentTopic(stores, pushService) {
  const topic = getSilentTopic(stores);
  return topic === null || areAllFulfilled([pushService.loadBacklog(topic)]);
}

/** Reconciles the subscriptions and reads what is new for them, without a long poll. */
export async function pollAlertTopics(stores, pushService) {
  const isReconciled = await reconcileSubscriptions(stores, pushService);
  const isPolled = await areAllFulfilled([pushService.pollOnce()]);
  return isReconciled && isPolled;
}
