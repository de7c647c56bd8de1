import differenceBy from 'lodash/differenceBy.js';
import orderBy from 'lodash/orderBy.js';
import union from 'lodash/union.js';
import uniqBy from 'lodash/uniqBy.js';

/** 200 notices of the maximum length take 1.3 MB of Android's 2 MB limit for one stored value. */
const MAX_NOTICE_COUNT = 200;

/** Far more notices than a feed replays for one phone in its 30 days; takes 39 KB. */
const MAX_REMOVED_ID_COUNT = 1000;

/**
 * Returns the notices state after a push message. A stored notice keeps its `read` flag.
 * `removedIds` lists retracted and dropped notices, so that a replay does not restore them.
 */
export function mergeMessage(state, message) {
  const removedIds = union(message.retractedIds, state.removedIds);
  const removedIdSet = new Set(removedIds);
  // The feed is oldest first; reversing it makes the later notice win a tie on `sentAt`.
  const addedNotices = differenceBy(uniqBy(message.notices, 'id'), state.notices, 'id')
    .map((notice) => ({ ...notice, read: false }))
    .reverse();
  const notices = orderBy(
    [...addedNotices, ...state.notices].filter(({ id }) => !removedIdSet.has(id)),
    ({ sentAt }) => Date.parse(sentAt),
    'desc',
  );
  const droppedIds = notices.slice(MAX_NOTICE_COUNT).map(({ id }) => id);

  return {
    notices: notices.slice(0, MAX_NOTICE_COUNT),
    removedIds: [...droppedIds, ...removedIds].slice(0, MAX_REMOVED_ID_COUNT),
  };
}
