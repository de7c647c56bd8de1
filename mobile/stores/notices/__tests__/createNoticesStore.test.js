import { buildNotice } from '@baeumgil/core/test';
import range from 'lodash/range.js';

import { loadApp } from './noticeFixtures.js';

let app;

const getState = () => app.stores.notices.getState();
const getReadFlags = () => getState().notices.map(({ read }) => read);
const storeMessage = (notices, retractedIds = []) =>
  getState().storeMessage({ notices, retractedIds });

/** A higher `index` is newer. */
function buildIndexedNotice(index) {
  const sentAt = new Date(Date.UTC(2026, 4, 1, 0, index)).toISOString();
  return buildNotice({ id: `n${index}`, sentAt });
}

beforeEach(async () => {
  app = await loadApp();
});

test('stores a notice as unread', async () => {
  await storeMessage([buildNotice()]);

  expect(getState().notices).toEqual([buildNotice({ read: false })]);
});

test('orders notices by instant, newest first', async () => {
  await storeMessage([
    buildNotice({ id: 'newer', sentAt: '2026-05-01T01:00:00Z' }),
    buildNotice({ id: 'older', sentAt: '2026-05-01T09:00:00+09:00' }),
  ]);

  expect(app.getNoticeIds()).toEqual(['newer', 'older']);
});

test('lists the later received notice first on equal times', async () => {
  await storeMessage([buildNotice({ id: 'a' })]);

  await storeMessage([buildNotice({ id: 'b' }), buildNotice({ id: 'c' })]);

  expect(app.getNoticeIds()).toEqual(['c', 'b', 'a']);
});

test('stores one row for a notice that a message repeats', async () => {
  await storeMessage([buildNotice(), buildNotice()]);

  expect(app.getNoticeIds()).toEqual(['notice-1']);
});

test('keeps the read flag of a redelivered notice', async () => {
  await storeMessage([buildNotice()]);
  getState().markNoticeRead('notice-1');

  await storeMessage([buildNotice()]);

  expect(getReadFlags()).toEqual([true]);
});

test('marks only the given notice read', async () => {
  await storeMessage(range(2).map(buildIndexedNotice));

  getState().markNoticeRead('n0');

  expect(getReadFlags()).toEqual([false, true]);
});

test('marks all notices read', async () => {
  await storeMessage(range(2).map(buildIndexedNotice));

  getState().markAllNoticesRead();

  expect(getReadFlags()).toEqual([true, true]);
});

test('drops the oldest notices beyond 200', async () => {
  await storeMessage(range(202).map(buildIndexedNotice));

  expect(app.getNoticeIds()).toHaveLength(200);
  expect(app.getNoticeIds().at(-1)).toBe('n2');
});

test('does not restore a dropped notice when a replay finds room for it', async () => {
  await storeMessage(range(201).map(buildIndexedNotice));
  await storeMessage([], ['n200']);

  await storeMessage([buildIndexedNotice(0)]);

  expect(app.getNoticeIds()).not.toContain('n0');
});

test('does not restore a retracted notice from a replay', async () => {
  await storeMessage([buildNotice()]);
  await storeMessage([], ['notice-1']);

  await storeMessage([buildNotice()]);

  expect(app.getNoticeIds()).toEqual([]);
});

test('keeps notices and read flags across a relaunch', async () => {
  await storeMessage([buildNotice()]);
  getState().markNoticeRead('notice-1');

  app = await loadApp(app);

  expect(getState().notices).toEqual([buildNotice({ read: true })]);
});

test('rejects when the message cannot be saved', async () => {
  app.keyValueStorage.setItem.mockRejectedValue(new Error('Disk full'));

  await expect(storeMessage([buildNotice()])).rejects.toThrow('Disk full');
});
