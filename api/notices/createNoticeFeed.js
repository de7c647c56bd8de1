import { hasFeedEntries } from '@baeumgil/core';
import memoize from 'lodash/memoize.js';

import { coalesceCalls } from '../coalesceCalls.js';
import { listNoticeEvents } from '../repositories/noticeRepository.js';
import { createNoticeLog } from './createNoticeLog.js';

/**
 * Answers polls from an in-memory log, so that a waiting poll holds no database connection and a
 * publication costs one read. `isListening()` tells whether changes currently trigger `refresh`.
 */
export function createNoticeFeed({ pool, isListening }) {
  const waitingPolls = new Set();
  let log = createNoticeLog();
  let isClosed = false;

  function cancelPoll(poll) {
    clearTimeout(poll.timer);
    waitingPolls.delete(poll);
  }

  function answerPoll(poll, page = log.readPage(poll)) {
    cancelPoll(poll);
    poll.onPage(page);
  }

  async function reloadLog() {
    const events = await listNoticeEvents(pool, 0);
    log = createNoticeLog();
    events.forEach(log.appendEvent);
  }

  /** Returns whether the log changed. */
  async function synchronizeLog() {
    const lastEvent = log.getLastEvent();
    const [storedEvent, ...newEvents] = lastEvent
      ? await listNoticeEvents(pool, lastEvent.position)
      : [];
    if (storedEvent && storedEvent.cursor === lastEvent.cursor) {
      newEvents.forEach(log.appendEvent);
    } else {
      // The log is empty, or a restore from a backup removed its last event from the database.
      await reloadLog();
    }
    return log.getLastEvent() !== lastEvent;
  }

  const refresh = coalesceCalls(async () => {
    const hasChanged = await synchronizeLog();
    if (!hasChanged) return;
    const readSharedPage = memoize(log.readPage, ({ cursor, topics }) =>
      [cursor, ...topics].join(),
    );
    for (const poll of waitingPolls) {
      const page = readSharedPage(poll);
      if (hasFeedEntries(page)) answerPoll(poll, page);
      else poll.cursor = page.nextCursor;
    }
  });

  return {
    refresh,

    /**
     * Reads the database, except for a long poll that a notification is certain to reach. An
     * unknown cursor can come from an instance that is ahead of this one, so it needs a read too.
     */
    async prepareForPoll({ cursor, timeoutSeconds }) {
      const canAwaitNotification = timeoutSeconds > 0 && isListening() && log.hasCursor(cursor);
      if (!canAwaitNotification) await refresh();
    },

    /** Calls `onPage` once, when entries exist or at the timeout. Returns a cancel function. */
    startPoll({ topics, cursor, timeoutSeconds }, onPage) {
      const page = log.readPage({ topics, cursor });
      const poll = { topics, cursor: page.nextCursor, onPage, timer: undefined };
      if (hasFeedEntries(page) || timeoutSeconds === 0 || isClosed) {
        answerPoll(poll, page);
      } else {
        poll.timer = setTimeout(() => answerPoll(poll), timeoutSeconds * 1000);
        waitingPolls.add(poll);
      }
      return () => cancelPoll(poll);
    },

    /** Answers the waiting polls now, and later ones without a wait. */
    close() {
      isClosed = true;
      for (const poll of waitingPolls) answerPoll(poll);
    },
  };
}
