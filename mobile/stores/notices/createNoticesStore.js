import { noticeFeedSchema } from '@baeumgil/core';
import { z } from 'zod';

import { createPersistedStore } from '../createPersistedStore.js';
import { mergeMessage } from './mergeMessage.js';

const storedNoticeSchema = noticeFeedSchema.shape.notices.element.extend({ read: z.boolean() });

const noticesStateSchema = z.object({
  notices: z.array(storedNoticeSchema).default([]),
  removedIds: z.array(z.string()).default([]),
});

function createActions(set, get, pushService) {
  function markMatchingNoticesRead(isMatch) {
    const { notices } = get();
    const matches = notices.filter((notice) => !notice.read && isMatch(notice));
    if (matches.length === 0) return;
    set({
      notices: notices.map((notice) =>
        matches.includes(notice) ? { ...notice, read: true } : notice,
      ),
    });
    // A notification that could not be dismissed is harmless.
    Promise.allSettled(matches.map(({ id }) => pushService.dismissNotification(id)));
  }

  return {
    markNoticeRead: (id) => markMatchingNoticesRead((notice) => notice.id === id),
    markAllNoticesRead: () => markMatchingNoticesRead(() => true),

    /**
     * Resolves once the message is saved and rejects if the write fails. It writes even when the
     * message adds nothing, because a redelivery may follow a failed write.
     */
    storeMessage: (message) => set(mergeMessage(get(), message)),
  };
}

/** `notices` is ordered newest first. Marking a notice read also dismisses its notification. */
export function createNoticesStore(context) {
  return createPersistedStore(context, {
    key: 'notices',
    schema: noticesStateSchema,
    createActions: (set, get) => createActions(set, get, context.services.pushService),
  });
}
