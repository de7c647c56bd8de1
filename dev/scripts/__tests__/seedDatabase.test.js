import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';

import { publishDataset } from '@baeumgil/api/datasets/publishDataset.js';
import { publishNotice } from '@baeumgil/api/notices/publishNotice.js';
import { openDatabase } from '@baeumgil/api/repositories/database.js';
import { listDatasets } from '@baeumgil/api/repositories/datasetRepository.js';
import { listPublications } from '@baeumgil/api/repositories/noticeRepository.js';
import { createTestDatabase } from '@baeumgil/api/test/createTestDatabase.js';
import { buildCenter } from '@baeumgil/core/test';
import noop from 'lodash/noop.js';

import { seedDatabase } from '../seedDatabase.js';

const SEED_OPTIONS = { dataDirectory: null, log: noop };

let database;
let pool;

beforeEach(async () => {
  database = await createTestDatabase();
  pool = await openDatabase(database.databaseUrl);
});

afterEach(async () => {
  await pool.end();
  await database.drop();
});

async function listDatasetCounts() {
  return (await listDatasets(pool)).map(({ countsByKind }) => countsByKind);
}

test('publishes the sample when the data directory has no institutions', async () => {
  await seedDatabase(pool, { ...SEED_OPTIONS, dataDirectory: import.meta.dirname });

  assert.deepEqual(await listDatasetCounts(), [{ school: 197, class: 9070, center: 199 }]);
});

test('keeps a dataset that is already published', async () => {
  await publishDataset(pool, [buildCenter()]);

  await seedDatabase(pool, SEED_OPTIONS);

  assert.deepEqual(await listDatasetCounts(), [{ center: 1 }]);
});

test('publishes no sample notices beside a dataset that is already published', async () => {
  await publishDataset(pool, [buildCenter()]);

  await seedDatabase(pool, SEED_OPTIONS);

  assert.deepEqual(await listPublications(pool, 100), []);
});

test('publishes no sample notices beside a notice that is already published', async () => {
  await publishNotice(pool, { regionCodes: ['11'], title: '설명회', body: '본문' });

  await seedDatabase(pool, SEED_OPTIONS);

  assert.equal((await listPublications(pool, 100)).length, 1);
});

test('publishes the sample notices only once', async () => {
  await seedDatabase(pool, SEED_OPTIONS);
  await seedDatabase(pool, SEED_OPTIONS);

  assert.equal((await listPublications(pool, 100)).length, 4);
});
