import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildInstitution } from '@baeumgil/core/test';

import { publishDataset } from '../datasets/publishDataset.js';
import { withDatabase } from '../repositories/database.js';
import { listDatasets } from '../repositories/datasetRepository.js';
import { setUpTestContext } from '../test/createTestContext.js';
import { createTestDatabase } from '../test/createTestDatabase.js';

test('concurrent starts on an empty database both find it migrated', async (testCase) => {
  const { databaseUrl, drop } = await createTestDatabase();
  testCase.after(drop);

  const results = await Promise.all([
    withDatabase(databaseUrl, listDatasets),
    withDatabase(databaseUrl, listDatasets),
  ]);

  assert.deepEqual(results, [[], []]);
});

test('SIGTERM answers a waiting poll and exits with code 0', async (testCase) => {
  const { spawnServer } = await setUpTestContext(testCase);
  const server = await spawnServer();
  const poll = await server.startLongPoll();

  const exit = await server.stop();

  assert.deepEqual(await poll.reply, { notices: [], retractedIds: [], nextCursor: 'start' });
  assert.deepEqual(exit, { exitCode: 0, stderr: '' });
});

test('a start without the database fails with one line', async (testCase) => {
  const { database, spawnServer } = await setUpTestContext(testCase);
  await database.setConnectionsAllowed(false);

  await assert.rejects(spawnServer(), {
    message: /code 1: error: Cannot connect to PostgreSQL \(.+\)\. Check DATABASE_URL\.\n$/,
  });
});

test('an unparsable DATABASE_URL is reported without its password', async () => {
  await assert.rejects(withDatabase('postgres://user:pass#word@localhost/baeumgil', listDatasets), {
    name: 'OperatorError',
    message: 'Cannot connect to PostgreSQL (Invalid URL). Check DATABASE_URL.',
  });
});

test('a start on a port in use fails with one line', async (testCase) => {
  const { startServer, spawnServer } = await setUpTestContext(testCase);
  const { port } = await startServer();

  await assert.rejects(spawnServer({ port }), {
    message: /code 1: error: Cannot listen on PORT \d+ \(EADDRINUSE\)\.\n$/,
  });
});

test('logs hold no client address that a proxy forwards with a port', async (testCase) => {
  const { spawnServer } = await setUpTestContext(testCase);
  const server = await spawnServer();

  await server.get('/data/version').set('X-Forwarded-For', '203.0.113.7:5123');

  assert.equal((await server.stop()).stderr, '');
});

test('logs hold no query, token or client address', async (testCase) => {
  const { database, pool, spawnServer } = await setUpTestContext(testCase);
  await publishDataset(pool, [buildInstitution()]);
  const logLines = [];
  const server = await spawnServer({ onLogLine: (line) => logLines.push(line) });
  const headers = { Authorization: 'Bearer sensitive', 'X-Forwarded-For': '203.0.113.7' };

  await server.get('/search?q=sensitive&types=autism').set(headers);
  await server.get('/search?types=sensitive').set(headers);
  await server.get('/sensitive').set(headers);
  await database.startOutage();
  await server.get('/notices?topics=center:sensitive&cursor=sensitive').set(headers);
  const { stderr } = await server.stop();

  const loggedResponses = logLines.map((line) => JSON.parse(line).res).filter(Boolean);
  assert.deepEqual(loggedResponses, [
    { statusCode: 200, route: '/search' },
    { statusCode: 400, route: '/search' },
    { statusCode: 404 },
    { statusCode: 503, route: '/notices' },
  ]);
  assert.doesNotMatch(logLines.join() + stderr, /sensitive|autism|203\.0\.113\.7|127\.0\.0\.1/);
});
