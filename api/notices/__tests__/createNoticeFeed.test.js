import assert from 'node:assert/strict';
import { test } from 'node:test';

import times from 'lodash/times.js';

import { setUpTestContext } from '../../test/createTestContext.js';
import { getTitles, publishTitles } from '../../test/notices.js';
import { createNoticeFeed } from '../createNoticeFeed.js';

const TOPICS = new Set(['region:11']);

async function pollFeed(feed, parameters) {
  const poll = { topics: TOPICS, timeoutSeconds: 25, ...parameters };
  await feed.prepareForPoll(poll);
  return new Promise((resolve) => feed.startPoll(poll, resolve));
}

/** No listener is attached, so the feed lags behind the database until it refreshes. */
async function setUpFeed(testCase) {
  const { pool } = await setUpTestContext(testCase);
  await publishTitles(pool, 'first');
  const feed = createNoticeFeed({ pool, isListening: () => true });
  const { nextCursor } = await pollFeed(feed);
  return { pool, feed, cursor: nextCursor };
}

test('1,000 long polls and their notice cost one query', async (testCase) => {
  const { pool, feed, cursor } = await setUpFeed(testCase);
  const querySpy = testCase.mock.method(pool, 'query');
  const replies = times(1000, () => pollFeed(feed, { cursor }));
  await publishTitles(pool, 'second');

  await feed.refresh();

  assert.deepEqual((await Promise.all(replies)).flatMap(getTitles), Array(1000).fill('second'));
  assert.equal(querySpy.mock.callCount(), 1);
});

test('a long poll is answered with an empty page at its timeout', async (testCase) => {
  const { feed, cursor } = await setUpFeed(testCase);
  const pages = [];
  testCase.mock.timers.enable({ apis: ['setTimeout'] });
  feed.startPoll({ topics: TOPICS, cursor, timeoutSeconds: 25 }, (page) => pages.push(page));

  testCase.mock.timers.tick(24_999);
  const earlyPageCount = pages.length;
  testCase.mock.timers.tick(1);
  testCase.mock.timers.reset();

  assert.equal(earlyPageCount, 0);
  assert.deepEqual(pages, [{ notices: [], retractedIds: [], nextCursor: cursor }]);
});

test('a cancelled poll is never answered', async (testCase) => {
  const { pool, feed, cursor } = await setUpFeed(testCase);
  const onPage = testCase.mock.fn();
  const cancelPoll = feed.startPoll({ topics: TOPICS, cursor, timeoutSeconds: 25 }, onPage);

  cancelPoll();
  await publishTitles(pool, 'second');
  await feed.refresh();

  assert.equal(onPage.mock.callCount(), 0);
});

test('a lagging instance continues from the cursor of one that is ahead', async (testCase) => {
  const { pool, feed: laggingFeed } = await setUpFeed(testCase);
  await publishTitles(pool, 'second');
  const { nextCursor } = await pollFeed(createNoticeFeed({ pool, isListening: () => true }));
  await publishTitles(pool, 'third');

  const page = await pollFeed(laggingFeed, { cursor: nextCursor });

  assert.deepEqual(getTitles(page), ['third']);
});
