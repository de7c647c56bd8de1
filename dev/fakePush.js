import { getNoticeTopic } from '@baeumgil/core';
import { createTaskQueue } from '@baeumgil/mobile/services/push/createTaskQueue.js';
import difference from 'lodash/difference.js';
import noop from 'lodash/noop.js';

import { createFakeNotificationAdapter } from './createFakeNotificationAdapter.js';

/**
 * Creates an in-memory `PushService`. Besides the service's methods it has the controls of
 * `createFakeNotificationAdapter` and those at the end of this file.
 */
export function createFakePush() {
  const { requestPermission, ...notificationMethods } = createFakeNotificationAdapter();
  const enqueueTask = createTaskQueue();
  const messageCallbacks = new Set();
  const publishedEvents = [];
  let pendingEvents = [];
  let topics = [];
  let isOnline = true;
  let isPolling = false;
  let isBackgroundPollingEnabled = false;

  function filterEvents(events, eventTopics) {
    return events.filter(({ notice }) => eventTopics.includes(getNoticeTopic(notice)));
  }

  async function deliverEvents(events, { isBacklog }) {
    if (!isOnline) throw new Error('The fake push service is offline.');
    if (events.length === 0) return;
    if (messageCallbacks.size === 0) throw new Error('The fake push service has no callback.');
    const notices = events.filter((event) => !event.isRetraction).map(({ notice }) => notice);
    const retractedIds = events
      .filter((event) => event.isRetraction)
      .map(({ notice }) => notice.id);
    for (const callback of messageCallbacks) await callback({ notices, retractedIds, isBacklog });
  }

  function deliverBacklog(backlogTopics) {
    return deliverEvents(filterEvents(publishedEvents, backlogTopics), { isBacklog: true });
  }

  async function deliverPendingEvents() {
    if (topics.length === 0) return;
    await deliverEvents(pendingEvents, { isBacklog: false });
    pendingEvents = [];
  }

  async function deliverIfPolling() {
    if (isPolling) await deliverPendingEvents().catch(noop);
  }

  function publishEvent(event) {
    publishedEvents.push(event);
    pendingEvents.push(...filterEvents([event], topics));
    return deliverIfPolling();
  }

  return {
    ...notificationMethods,
    register: async () => ((await requestPermission()) ? 'fake-installation-id' : null),
    getTopics: () => enqueueTask(() => topics),

    subscribe: (...requestedTopics) =>
      enqueueTask(async () => {
        const addedTopics = difference(requestedTopics, topics);
        if (addedTopics.length > 0) await deliverBacklog(addedTopics);
        topics = [...topics, ...addedTopics];
      }),

    unsubscribe: (...removedTopics) =>
      enqueueTask(() => {
        topics = difference(topics, removedTopics);
        pendingEvents = filterEvents(pendingEvents, topics);
      }),

    onMessage(callback) {
      messageCallbacks.add(callback);
      return () => messageCallbacks.delete(callback);
    },

    loadBacklog: (topic) => enqueueTask(() => deliverBacklog([topic])),
    pollOnce: () => enqueueTask(deliverPendingEvents),

    startPolling() {
      isPolling = true;
      enqueueTask(deliverIfPolling);
    },

    stopPolling() {
      isPolling = false;
    },

    async setBackgroundPollingEnabled(isEnabled) {
      isBackgroundPollingEnabled = isEnabled;
    },

    // Controls. Each promise resolves after a running poll has delivered the change.

    emitNotice: (notice) => enqueueTask(() => publishEvent({ notice, isRetraction: false })),

    retractNotice: (id) =>
      enqueueTask(() => {
        const { notice } = publishedEvents.find((event) => event.notice.id === id);
        return publishEvent({ notice, isRetraction: true });
      }),

    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      return enqueueTask(deliverIfPolling);
    },

    isPolling: () => isPolling,
    isBackgroundPollingEnabled: () => isBackgroundPollingEnabled,
  };
}
