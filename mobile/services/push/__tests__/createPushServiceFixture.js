import uniqueId from 'lodash/uniqueId.js';

import { createFakeNotificationAdapter } from '../../../../dev/createFakeNotificationAdapter.js';
import { createFakeKeyValueStorage } from '../../../test/fakes/createFakeKeyValueStorage.js';
import { createPushService } from '../createPushService.js';
import { createFakeNoticeFeed } from './createFakeNoticeFeed.js';

/** Creates the real service on fakes. Pass an earlier fixture to simulate a relaunch. */
export function createPushServiceFixture({
  feed = createFakeNoticeFeed(),
  keyValueStorage = createFakeKeyValueStorage(),
} = {}) {
  const notificationAdapter = createFakeNotificationAdapter();
  const pushService = createPushService({
    apiClient: feed,
    keyValueStorage,
    notificationAdapter,
    setBackgroundPollingEnabled: jest.fn(async () => {}),
    generateInstallationId: () => uniqueId('installation-'),
  });
  return { pushService, feed, keyValueStorage, notificationAdapter };
}

/** Registers an `onMessage` callback and returns the live lists of the ids that it receives. */
export function recordMessages(pushService) {
  const received = { newIds: [], backlogIds: [], retractedIds: [] };
  pushService.onMessage(({ notices, retractedIds, isBacklog }) => {
    (isBacklog ? received.backlogIds : received.newIds).push(...notices.map(({ id }) => id));
    received.retractedIds.push(...retractedIds);
  });
  return received;
}
