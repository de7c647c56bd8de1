import { getNoticeTopic } from '@baeumgil/core';
import differenceBy from 'lodash/differenceBy.js';

import { mergeMessage } from './mergeMessage.js';
import { getAlertTopics } from './noticeTopics.js';

function buildNotification({ id, title, body, centerId }, favorites) {
  const center = favorites.find(({ institutionId }) => institutionId === centerId);
  return { id, title, subtitle: center?.name ?? null, body };
}

/** The `onMessage` callback: updates the notifications, then saves. Rejects if the save fails. */
export async function receiveMessage(stores, pushService, message) {
  const state = stores.notices.getState();
  const { favorites } = stores.favorites.getState();
  const mergedNotices = mergeMessage(state, message).notices;
  const alertTopics = message.isBacklog ? [] : getAlertTopics(stores);
  const notifications = differenceBy(mergedNotices, state.notices, 'id')
    .filter((notice) => alertTopics.includes(getNoticeTopic(notice)))
    .map((notice) => buildNotification(notice, favorites))
    // The newest notice is presented last, so that the system lists it first.
    .reverse();
  const removedNotices = differenceBy(state.notices, mergedNotices, 'id');

  // Notifications come before the save: if the process ends between the two, the redelivery only
  // replaces them, whereas a saved notice never alerts again. Their failure must not block the save.
  await Promise.allSettled([
    ...notifications.map((notification) => pushService.presentNotification(notification)),
    ...removedNotices.map(({ id }) => pushService.dismissNotification(id)),
  ]);
  await state.storeMessage(message);
}
