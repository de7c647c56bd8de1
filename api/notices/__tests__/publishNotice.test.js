import assert from 'node:assert/strict';
import { test } from 'node:test';

import { listNoticeEvents } from '../../repositories/noticeRepository.js';
import { setUpTestContext } from '../../test/createTestContext.js';
import { buildNoticeDraft } from '../../test/notices.js';
import { publishNotice } from '../publishNotice.js';
import { retractNotice } from '../retractNotice.js';

const WITHIN_A_DAY = { now: new Date('2026-05-01T23:59Z') };

async function setUpPublishedNotice(testCase) {
  const { pool } = await setUpTestContext(testCase);
  const now = new Date('2026-05-01T00:00Z');
  const { publicationId } = await publishNotice(pool, buildNoticeDraft(), { now });
  return { pool, publicationId };
}

async function describeLog(pool) {
  const events = await listNoticeEvents(pool, 0);
  return events.map(({ type, notice }) => `${type} ${notice.region}`);
}

test('a repeat to one of the regions within a day publishes nothing', async (testCase) => {
  const { pool, publicationId } = await setUpPublishedNotice(testCase);

  const repeat = publishNotice(pool, buildNoticeDraft({ regionCodes: ['26', '11'] }), WITHIN_A_DAY);

  await assert.rejects(repeat, new RegExp(`identical notice \\(${publicationId}\\).* region:11`));
  assert.deepEqual(await describeLog(pool), ['publication 11']);
});

test('a repeat after a day is accepted', async (testCase) => {
  const { pool } = await setUpPublishedNotice(testCase);

  await publishNotice(pool, buildNoticeDraft(), { now: new Date('2026-05-02T00:00Z') });

  assert.deepEqual(await describeLog(pool), ['publication 11', 'publication 11']);
});

test('the same text for another region is accepted', async (testCase) => {
  const { pool } = await setUpPublishedNotice(testCase);

  await publishNotice(pool, buildNoticeDraft({ regionCodes: ['26'] }), WITHIN_A_DAY);

  assert.deepEqual(await describeLog(pool), ['publication 11', 'publication 26']);
});

test('a retracted notice can be published again', async (testCase) => {
  const { pool, publicationId } = await setUpPublishedNotice(testCase);
  await retractNotice(pool, publicationId);

  await publishNotice(pool, buildNoticeDraft(), WITHIN_A_DAY);

  assert.deepEqual(await describeLog(pool), ['publication 11', 'retraction 11', 'publication 11']);
});

test('two concurrent identical commands publish one notice', async (testCase) => {
  const { pool } = await setUpTestContext(testCase);
  const draft = buildNoticeDraft();

  await Promise.allSettled([publishNotice(pool, draft), publishNotice(pool, draft)]);

  assert.deepEqual(await describeLog(pool), ['publication 11']);
});

test('a second retraction is refused', async (testCase) => {
  const { pool, publicationId } = await setUpPublishedNotice(testCase);
  await retractNotice(pool, publicationId);

  await assert.rejects(retractNotice(pool, publicationId), /is already retracted/);
});
