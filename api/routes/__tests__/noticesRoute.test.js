import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildCenter } from '@baeumgil/core/test';
import times from 'lodash/times.js';

import { publishDataset } from '../../datasets/publishDataset.js';
import { publishNotice } from '../../notices/publishNotice.js';
import { retractNotice } from '../../notices/retractNotice.js';
import { setUpTestContext } from '../../test/createTestContext.js';
import { buildNoticeDraft, getTitles, publishTitles } from '../../test/notices.js';

const DAY_MS = 24 * 60 * 60 * 1000;

async function setUpServer(testCase) {
  const { pool, startServer } = await setUpTestContext(testCase);
  const server = await startServer();
  const { nextCursor } = await server.readFeed();
  return { pool, server, initialCursor: nextCursor };
}

async function publishWithAges(pool, ...dayCounts) {
  for (const dayCount of dayCounts) {
    const now = new Date(Date.now() - dayCount * DAY_MS);
    await publishNotice(pool, buildNoticeDraft({ title: `${dayCount} days` }), { now });
  }
}

test('a center notice carries its center and that center’s region', async (testCase) => {
  const { pool, server, initialCursor } = await setUpServer(testCase);
  await publishDataset(pool, [buildCenter({ id: 'e-1', region: '26' })]);
  const draft = { centerId: 'e-1', title: '<b>안내</b>', body: `'; "$1"\n\\` };
  const { publicationId } = await publishNotice(pool, draft, { now: new Date('2026-05-01') });

  const page = await server.readFeed({ topics: 'center:e-1', cursor: initialCursor });

  const sentAt = '2026-05-01T00:00:00.000Z';
  assert.deepEqual(page.notices, [
    { ...draft, id: publicationId, source: 'center', region: '26', sentAt },
  ]);
});

test('only the requested topics are returned', async (testCase) => {
  const { pool, server } = await setUpServer(testCase);
  await publishDataset(pool, [buildCenter({ id: 'e-1', region: '11' })]);
  await publishNotice(pool, { centerId: 'e-1', title: 'center in Seoul', body: '본문' });
  await publishNotice(pool, buildNoticeDraft({ regionCodes: ['26'], title: 'Busan' }));
  await publishNotice(pool, buildNoticeDraft({ regionCodes: ['11'], title: 'Seoul' }));

  assert.deepEqual(getTitles(await server.readFeed({ topics: 'region:11' })), ['Seoul']);
});

test('300 topics are accepted, unlisted centers included', async (testCase) => {
  const { pool, server } = await setUpServer(testCase);
  await publishTitles(pool, 'Seoul');
  const centerTopics = times(299, (index) => `center:e-${String(index).padStart(12, '0')}`);

  const page = await server.readFeed({ topics: [...centerTopics, 'region:11'].join() });

  assert.deepEqual(getTitles(page), ['Seoul']);
});

test('a cursor issued for one topic continues another', async (testCase) => {
  const { pool, server } = await setUpServer(testCase);
  await publishTitles(pool, 'first');
  const { nextCursor } = await server.readFeed({ topics: 'region:26' });
  await publishTitles(pool, 'second', 'third');

  const page = await server.readFeed({ topics: 'region:11', cursor: nextCursor });

  assert.deepEqual(getTitles(page), ['second', 'third']);
});

for (const cursor of [undefined, 'unknown']) {
  test(`cursor ${cursor} replays the last 30 days`, async (testCase) => {
    const { pool, server } = await setUpServer(testCase);
    await publishWithAges(pool, 31, 29);

    assert.deepEqual(getTitles(await server.readFeed({ cursor })), ['29 days']);
  });
}

test('a known cursor also returns notices older than 30 days', async (testCase) => {
  const { pool, server, initialCursor } = await setUpServer(testCase);
  await publishWithAges(pool, 31);

  assert.deepEqual(getTitles(await server.readFeed({ cursor: initialCursor })), ['31 days']);
});

test('a reply holds 50 entries and its cursor leads to the rest', async (testCase) => {
  const { pool, server } = await setUpServer(testCase);
  await publishTitles(pool, ...times(52, String));

  const firstPage = await server.readFeed();
  const secondPage = await server.readFeed({ cursor: firstPage.nextCursor });

  assert.deepEqual(getTitles(firstPage), times(50, String));
  assert.deepEqual(getTitles(secondPage), ['50', '51']);
});

test('a retracted notice is replayed as its id only', async (testCase) => {
  const { pool, server } = await setUpServer(testCase);
  const [notice] = await publishTitles(pool, 'retracted', 'kept');
  await retractNotice(pool, notice.id);

  const page = await server.readFeed();

  assert.deepEqual([getTitles(page), page.retractedIds], [['kept'], [notice.id]]);
});

test('a long poll is answered by its own topic, not by another', async (testCase) => {
  const { pool, server, initialCursor } = await setUpServer(testCase);
  const poll = await server.startLongPoll({ cursor: initialCursor });

  await publishNotice(pool, buildNoticeDraft({ regionCodes: ['26'], title: 'Busan' }));
  await server.readFeed({ topics: 'region:26' });
  await publishTitles(pool, 'Seoul');

  assert.deepEqual(getTitles(await poll.reply), ['Seoul']);
});

test('a long poll is answered by a retraction', async (testCase) => {
  const { pool, server } = await setUpServer(testCase);
  const [notice] = await publishTitles(pool, 'retracted');
  const { nextCursor } = await server.readFeed();
  const poll = await server.startLongPoll({ cursor: nextCursor });

  await retractNotice(pool, notice.id);

  assert.deepEqual((await poll.reply).retractedIds, [notice.id]);
});
