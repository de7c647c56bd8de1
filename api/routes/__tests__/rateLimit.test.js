import assert from 'node:assert/strict';
import { test } from 'node:test';

import { setUpTestContext } from '../../test/createTestContext.js';

const FEED_PATH = '/notices?topics=region:11';

async function setUpExhaustedLimit(testCase, config) {
  const { startServer } = await setUpTestContext(testCase);
  const server = await startServer({ rateLimitPerMinute: 1, ...config });
  await server.get(FEED_PATH).set('X-Forwarded-For', '203.0.113.1').expect(200);
  return server;
}

test('a client over the limit gets a 429 with Retry-After', async (testCase) => {
  const server = await setUpExhaustedLimit(testCase);

  const response = await server.get(FEED_PATH).set('X-Forwarded-For', '203.0.113.1');

  assert.deepEqual([response.status, response.body.error.code], [429, 'rate_limited']);
  assert.match(response.get('Retry-After'), /^\d+$/);
});

test('clients behind a trusted proxy have separate limits', async (testCase) => {
  const server = await setUpExhaustedLimit(testCase);

  await server.get(FEED_PATH).set('X-Forwarded-For', '203.0.113.2').expect(200);
});

test('X-Forwarded-For from an untrusted address is ignored', async (testCase) => {
  const server = await setUpExhaustedLimit(testCase, { trustProxy: ['192.0.2.1'] });

  await server.get(FEED_PATH).set('X-Forwarded-For', '203.0.113.2').expect(429);
});

test('/health has no limit', async (testCase) => {
  const server = await setUpExhaustedLimit(testCase);

  await server.get('/health').set('X-Forwarded-For', '203.0.113.1').expect(200);
});
