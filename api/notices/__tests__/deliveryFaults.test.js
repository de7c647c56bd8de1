import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { buildNotice } from '@baeumgil/core/test';
import chunk from 'lodash/chunk.js';
import times from 'lodash/times.js';

import { withWriteTransaction } from '../../repositories/database.js';
import { LISTENER_APPLICATION_NAME } from '../../repositories/listenForChanges.js';
import { insertPublication } from '../../repositories/noticeRepository.js';
import { setUpTestContext } from '../../test/createTestContext.js';
import { getTitles, publishTitles } from '../../test/notices.js';
import { waitForResult } from '../../test/waitForResult.js';

function waitForBlockedWriter(pool) {
  const query = `SELECT FROM pg_stat_activity
                 WHERE datname = current_database() AND wait_event = 'advisory'`;
  return waitForResult(
    () => pool.query(query),
    ({ rowCount }) => rowCount > 0,
  );
}

/** Leaves the state of a backup taken after the first event, so later positions are reused. */
function restoreFirstEvent(pool) {
  return pool.query(`
    DELETE FROM notice_events WHERE position > 1;
    DELETE FROM notices WHERE id NOT IN (SELECT notice_id FROM notice_events);
    ALTER TABLE notice_events ALTER position RESTART WITH 2`);
}

test('a cursor does not skip a publication that commits late', async (testCase) => {
  const { pool, startServer } = await setUpTestContext(testCase);
  const server = await startServer();
  const lateNotice = buildNotice({ id: randomUUID(), title: 'late' });
  let concurrentPublication;

  const { nextCursor } = await withWriteTransaction(pool, async (client) => {
    await insertPublication(client, { publicationId: lateNotice.id, notices: [lateNotice] });
    concurrentPublication = publishTitles(pool, 'concurrent');
    await waitForBlockedWriter(pool);
    return server.readFeed();
  });
  await concurrentPublication;

  const page = await server.readFeed({ cursor: nextCursor });
  assert.deepEqual(getTitles(page), ['late', 'concurrent']);
});

test('a cursor survives a killed and restarted server', async (testCase) => {
  const { pool, spawnServer } = await setUpTestContext(testCase);
  const killedServer = await spawnServer();
  await publishTitles(pool, 'before');
  const { nextCursor } = await killedServer.readFeed();

  await killedServer.kill();
  await publishTitles(pool, 'during');
  const restartedServer = await spawnServer();

  assert.deepEqual(getTitles(await restartedServer.readFeed({ cursor: nextCursor })), ['during']);
});

test('a notice published while LISTEN is down reaches a waiting poll', async (testCase) => {
  const { database, pool, startServer } = await setUpTestContext(testCase);
  const server = await startServer();
  const poll = await server.startLongPoll();

  await waitForResult(
    () => database.terminateConnections(LISTENER_APPLICATION_NAME),
    (terminatedCount) => terminatedCount > 0,
  );
  await publishTitles(pool, 'not notified');

  assert.deepEqual(getTitles(await poll.reply), ['not notified']);
});

test('after a restore, a cursor of a lost event skips no new notice', async (testCase) => {
  const { pool, startServer } = await setUpTestContext(testCase);
  const server = await startServer();
  await publishTitles(pool, 'in backup', 'lost');
  const { nextCursor } = await server.readFeed();
  const poll = await server.startLongPoll({ cursor: nextCursor });

  await restoreFirstEvent(pool);
  await publishTitles(pool, 'at reused position');

  const firstPage = await poll.reply;
  const secondPage = await server.readFeed({ cursor: firstPage.nextCursor });
  assert.deepEqual([firstPage, secondPage].flatMap(getTitles), ['in backup', 'at reused position']);
});

test('after a restore, a cursor from the backup repeats no notice', async (testCase) => {
  const { pool, startServer } = await setUpTestContext(testCase);
  const server = await startServer();
  await publishTitles(pool, 'in backup');
  const { nextCursor } = await server.readFeed();
  await publishTitles(pool, 'lost');
  await server.readFeed();

  await restoreFirstEvent(pool);
  await publishTitles(pool, 'new');

  assert.deepEqual(getTitles(await server.readFeed({ cursor: nextCursor })), ['new']);
});

test('alternating between two instances yields concurrent notices once each', async (testCase) => {
  const { pool, startServer } = await setUpTestContext(testCase);
  const servers = [await startServer(), await startServer()];
  const titles = times(40, String);
  const receivedTitles = [];
  let cursor;

  const publications = Promise.all(chunk(titles, 10).map((batch) => publishTitles(pool, ...batch)));
  for (let pollIndex = 0; receivedTitles.length < titles.length; pollIndex += 1) {
    const page = await servers[pollIndex % 2].readFeed({ cursor, timeoutSeconds: 25 });
    assert.notEqual(page.notices.length, 0);
    receivedTitles.push(...getTitles(page));
    cursor = page.nextCursor;
  }
  await publications;

  assert.deepEqual(receivedTitles.toSorted(), titles.toSorted());
});
