import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildInstitution } from '@baeumgil/core/test';

import { publishDataset } from '../datasets/publishDataset.js';
import { setUpTestContext } from '../test/createTestContext.js';
import { getTitles, publishTitles } from '../test/notices.js';

async function setUpOutage(testCase) {
  const { database, pool, startServer } = await setUpTestContext(testCase);
  await publishDataset(pool, [buildInstitution()], { now: new Date('2026-05-01') });
  const server = await startServer();
  await database.startOutage();
  return { database, pool, server };
}

for (const path of ['/data/version', '/data/institutions.json', '/search']) {
  test(`${path} is served from memory during an outage`, async (testCase) => {
    const { server } = await setUpOutage(testCase);

    const response = await server.get(path);

    assert.deepEqual([response.status, response.body.version], [200, '2026-05-01']);
  });
}

for (const path of [
  '/health',
  '/notices?topics=region:11',
  '/notices?topics=region:11&cursor=start&timeoutSeconds=25',
]) {
  test(`${path} answers 503 during an outage`, async (testCase) => {
    const { server } = await setUpOutage(testCase);

    const response = await server.get(path);

    assert.deepEqual([response.status, response.body.error.code], [503, 'database_unavailable']);
  });
}

test('/health answers 200 after an outage', async (testCase) => {
  const { database, server } = await setUpOutage(testCase);

  await database.setConnectionsAllowed(true);

  await server.get('/health').expect(200, { status: 'ok' });
});

test('a dataset published after an outage is served without a restart', async (testCase) => {
  const { database, pool, server } = await setUpOutage(testCase);
  await database.setConnectionsAllowed(true);

  const { version } = await publishDataset(pool, [buildInstitution({ name: '새빛학교' })]);

  const { body } = await server.waitForResponse('/search', ({ body }) => body.version === version);
  assert.equal(body.institutions[0].name, '새빛학교');
});

test('a notice published after an outage reaches a waiting poll', async (testCase) => {
  const { database, pool, server } = await setUpOutage(testCase);
  await database.setConnectionsAllowed(true);
  const poll = await server.startLongPoll();

  await publishTitles(pool, 'after outage');

  assert.deepEqual(getTitles(await poll.reply), ['after outage']);
});
