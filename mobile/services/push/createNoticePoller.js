import { hasFeedEntries, MAX_POLL_TIMEOUT_SECONDS } from '@baeumgil/core';
import difference from 'lodash/difference.js';

import { createSubscriptionStorage } from './createSubscriptionStorage.js';
import { createTaskQueue } from './createTaskQueue.js';
import { runPollLoop } from './runPollLoop.js';

/** The part of `PushService` that reads the notice feed. All topics share one cursor. */
export function createNoticePoller({ apiClient, keyValueStorage }) {
  const { readSubscription, writeSubscription } = createSubscriptionStorage(keyValueStorage);
  // Serializes every delivery and every access to the subscription.
  const enqueueTask = createTaskQueue();
  const messageCallbacks = new Set();
  let pollController = null;

  async function deliverPage(page, { isBacklog }) {
    if (!hasFeedEntries(page)) return;
    if (messageCallbacks.size === 0) throw new Error('No onMessage callback is registered.');
    for (const callback of messageCallbacks) {
      await callback({ notices: page.notices, retractedIds: page.retractedIds, isBacklog });
    }
  }

  /** Delivers the recent notices of `topics` and resolves to the cursor that follows them. */
  async function deliverBacklog(topics, cursor = null) {
    const page = await apiClient.getNotices({ topics, cursor });
    await deliverPage(page, { isBacklog: true });
    return hasFeedEntries(page) ? deliverBacklog(topics, page.nextCursor) : page.nextCursor;
  }

  /** Delivers the page after the stored cursor. Resolves to false at the end of the feed. */
  async function pollPage(requestOptions) {
    const subscription = await enqueueTask(readSubscription);
    if (subscription.topics.length === 0) return false;
    const page = await apiClient.getNotices({ ...subscription, ...requestOptions });

    return enqueueTask(async () => {
      // The cursor of a stale page would skip the notices of a topic added during the request.
      if ((await readSubscription()) !== subscription) return true;
      await deliverPage(page, { isBacklog: false });
      if (page.nextCursor !== subscription.cursor) {
        await writeSubscription({ ...subscription, cursor: page.nextCursor });
      }
      return hasFeedEntries(page);
    });
  }

  function stopPolling() {
    pollController?.abort();
    pollController = null;
  }

  function startPolling() {
    stopPolling();
    const controller = new AbortController();
    const { signal } = controller;
    pollController = controller;
    runPollLoop(async () => {
      // With no topics the loop ends; `subscribe` restarts it.
      if ((await getTopics()).length === 0) controller.abort();
      return !signal.aborted && pollPage({ timeoutSeconds: MAX_POLL_TIMEOUT_SECONDS, signal });
    }, signal);
  }

  function restartPollingIfStarted() {
    if (pollController) startPolling();
  }

  async function getTopics() {
    return (await enqueueTask(readSubscription)).topics;
  }

  return {
    /** Resolves to the subscribed topics, after pending changes. They persist across launches. */
    getTopics,

    /**
     * Delivers the recent notices of each new topic as backlog, then adds it to the poll. A topic
     * that is already subscribed is ignored, so notices that came meanwhile still count as new.
     */
    subscribe: (...requestedTopics) =>
      enqueueTask(async () => {
        const { topics, cursor } = await readSubscription();
        const addedTopics = difference(requestedTopics, topics);
        if (addedTopics.length === 0) return;
        const backlogCursor = await deliverBacklog(addedTopics);
        await writeSubscription({
          topics: [...topics, ...addedTopics],
          // The older cursor is kept while other topics may have unread pages after it.
          cursor: topics.length > 0 ? cursor : backlogCursor,
        });
        restartPollingIfStarted();
      }),

    /** Needs no network. */
    unsubscribe: (...removedTopics) =>
      enqueueTask(async () => {
        const { topics, cursor } = await readSubscription();
        const remainingTopics = difference(topics, removedTopics);
        if (remainingTopics.length === topics.length) return;
        await writeSubscription({ topics: remainingTopics, cursor });
        restartPollingIfStarted();
      }),

    /**
     * Registers `callback({notices, retractedIds, isBacklog})` and returns its unsubscribe function.
     * The cursor advances only after the callback resolves, so a notice may be delivered twice.
     */
    onMessage(callback) {
      messageCallbacks.add(callback);
      return () => messageCallbacks.delete(callback);
    },

    /** Delivers the recent notices of `topic` as backlog without subscribing to it. */
    async loadBacklog(topic) {
      await enqueueTask(() => deliverBacklog([topic]));
    },

    /** Delivers everything new for the subscribed topics, without a long poll. */
    async pollOnce() {
      let hasMorePages = true;
      while (hasMorePages) hasMorePages = await pollPage();
      // The server is reachable, so a running loop need not finish its backoff delay.
      restartPollingIfStarted();
    },

    /** Long-polls until `stopPolling`, retrying after every failure. */
    startPolling,
    stopPolling,
  };
}
