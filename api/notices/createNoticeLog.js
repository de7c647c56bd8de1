import { getNoticeTopic } from '@baeumgil/core';

/** The position before the first event, which is the same in every database. */
const START_CURSOR = 'start';

const REPLAY_PERIOD_MS = 30 * 24 * 60 * 60 * 1000;

/** 50 notices of maximum length are 320 KB, which a throttled phone receives within its timeout. */
const MAX_PAGE_ENTRY_COUNT = 50;

/** An in-memory copy of the `notice_events` table. */
export function createNoticeLog() {
  const events = [];
  const nextIndexByCursor = new Map([[START_CURSOR, 0]]);
  const retractedNoticeIds = new Set();

  function appendEvent(event) {
    events.push({ ...event, topic: getNoticeTopic(event.notice) });
    nextIndexByCursor.set(event.cursor, events.length);
    if (event.type === 'retraction') retractedNoticeIds.add(event.notice.id);
  }

  function findReplayIndex() {
    const startTime = Date.now() - REPLAY_PERIOD_MS;
    const index = events.findIndex((event) => event.createdAt.getTime() >= startTime);
    return index === -1 ? events.length : index;
  }

  /** Returns the entries after `cursor` for the Set `topics`, oldest first. */
  function readPage({ topics, cursor }) {
    const notices = [];
    const retractedIds = [];
    let index = nextIndexByCursor.get(cursor) ?? findReplayIndex();
    while (index < events.length && notices.length + retractedIds.length < MAX_PAGE_ENTRY_COUNT) {
      const { topic, type, notice } = events[index];
      index += 1;
      if (!topics.has(topic)) continue;
      if (type === 'retraction') retractedIds.push(notice.id);
      else if (!retractedNoticeIds.has(notice.id)) notices.push(notice);
    }
    return { notices, retractedIds, nextCursor: events[index - 1]?.cursor ?? START_CURSOR };
  }

  return {
    appendEvent,
    readPage,
    getLastEvent: () => events.at(-1),
    hasCursor: (cursor) => nextIndexByCursor.has(cursor),
  };
}
