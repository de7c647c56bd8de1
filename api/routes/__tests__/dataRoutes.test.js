import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildInstitution } from '@baeumgil/core/test';

import { publishDataset, rollBackDataset } from '../../datasets/publishDataset.js';
import { setUpTestContext } from '../../test/createTestContext.js';

const DATASET_PATH = '/data/institutions.json';
const PUBLISH_OPTIONS = { now: new Date('2026-05-01') };
const RENAMED_INSTITUTIONS = [buildInstitution({ name: '새빛학교' })];

async function setUpPublishedServer(testCase) {
  const { pool, startServer } = await setUpTestContext(testCase);
  await publishDataset(pool, [buildInstitution()], PUBLISH_OPTIONS);
  const server = await startServer();
  const { etag } = (await server.get(DATASET_PATH)).headers;
  return { pool, server, etag };
}

function waitForVersion(server, version) {
  return server.waitForResponse(DATASET_PATH, ({ body }) => body.version === version);
}

test('the data routes answer 503 before the first publication', async (testCase) => {
  const { startServer } = await setUpTestContext(testCase);
  const server = await startServer();

  for (const path of ['/data/version', DATASET_PATH, '/search']) {
    await server.get(path).expect(503, {
      error: { code: 'dataset_unavailable', message: 'No dataset is published.' },
    });
  }
});

test('/data/version returns the current version', async (testCase) => {
  const { server } = await setUpPublishedServer(testCase);

  await server.get('/data/version').expect(200, { version: '2026-05-01' });
});

for (const [acceptEncoding, expectedEncoding] of [
  ['gzip', 'gzip'],
  ['gzip, deflate, br', 'br'],
  ['gzip, br;q=0', 'gzip'],
  ['identity', undefined],
]) {
  test(`the dataset is sent for Accept-Encoding "${acceptEncoding}"`, async (testCase) => {
    const { server } = await setUpPublishedServer(testCase);

    const response = await server.get(DATASET_PATH).set('Accept-Encoding', acceptEncoding);

    assert.equal(response.get('Content-Encoding'), expectedEncoding);
    assert.deepEqual(response.body, { version: '2026-05-01', institutions: [buildInstitution()] });
  });
}

test('the current ETag gets a 304', async (testCase) => {
  const { server, etag } = await setUpPublishedServer(testCase);

  await server.get(DATASET_PATH).set('If-None-Match', etag).expect(304);
});

test('a publication reaches a running instance with a new ETag', async (testCase) => {
  const { pool, server, etag } = await setUpPublishedServer(testCase);

  await publishDataset(pool, RENAMED_INSTITUTIONS, PUBLISH_OPTIONS);

  const { body, headers } = await waitForVersion(server, '2026-05-01.2');
  assert.equal(body.institutions[0].name, '새빛학교');
  assert.notEqual(headers.etag, etag);
});

test('a rollback reaches a running instance as a new version', async (testCase) => {
  const { pool, server } = await setUpPublishedServer(testCase);
  await publishDataset(pool, RENAMED_INSTITUTIONS, PUBLISH_OPTIONS);

  await rollBackDataset(pool, '2026-05-01', PUBLISH_OPTIONS);

  const { body } = await waitForVersion(server, '2026-05-01.3');
  assert.equal(body.institutions[0].name, '한빛학교');
});
