import { getNoticeTopic } from '@baeumgil/core';

/** Small, so that tests cross page boundaries. */
const PAGE_SIZE = 2;

/** An in-memory `GET /notices` behind `apiClient.getNotices`. A cursor is an event position. */
export function createFakeNoticeFeed() {
  const events = [];
  const waitingPolls = new Set();
  let isOnline = true;

  function wakePolls() {
    waitingPolls.forEach((wakePoll) => wakePoll());
  }

  function appendEvent(event) {
    events.push({ ...event, position: events.length + 1 });
    wakePolls();
  }

  function waitForChange({ timeoutSeconds, signal }) {
    return new Promise((resolve) => {
      const timeoutId = setTimeout(wakePoll, timeoutSeconds * 1000);
      function wakePoll() {
        clearTimeout(timeoutId);
        waitingPolls.delete(wakePoll);
        resolve();
      }
      waitingPolls.add(wakePoll);
      signal.addEventListener('abort', wakePoll);
    });
  }

  function readEvents({ topics, cursor, signal }) {
    if (!isOnline || signal?.aborted) throw new Error('The request failed.');
    return events
      .slice(Number(cursor))
      .filter(({ notice }) => topics.includes(getNoticeTopic(notice)))
      .slice(0, PAGE_SIZE);
  }

  return {
    getNotices: jest.fn(async (request) => {
      if (request.timeoutSeconds && readEvents(request).length === 0) await waitForChange(request);
      const page = readEvents(request);
      return {
        notices: page.filter((event) => !event.isRetraction).map(({ notice }) => notice),
        retractedIds: page.filter((event) => event.isRetraction).map(({ notice }) => notice.id),
        nextCursor: String(page.at(-1)?.position ?? events.length),
      };
    }),

    emitNotice: (notice) => appendEvent({ notice }),

    retractNotice(id) {
      appendEvent({ ...events.find(({ notice }) => notice.id === id), isRetraction: true });
    },

    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      wakePolls();
    },

    countWaitingPolls: () => waitingPolls.size,
  };
}
