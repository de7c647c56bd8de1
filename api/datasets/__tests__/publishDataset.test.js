import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildCenter, buildClass, buildInstitution } from '@baeumgil/core/test';
import times from 'lodash/times.js';

import { findCurrentDataset, listDatasets } from '../../repositories/datasetRepository.js';
import { setUpTestContext } from '../../test/createTestContext.js';
import { publishDataset, rollBackDataset } from '../publishDataset.js';

const MAY_1 = { now: new Date('2026-05-01') };
const MAY_2 = { now: new Date('2026-05-02') };

const CLASSES = times(100, (index) => buildClass({ id: `c-${index}` }));
const CENTER = buildCenter({ id: 'e-aaaaaaaaaaaa' });
const RENAMED_CENTER = buildCenter({ id: 'e-bbbbbbbbbbbb', name: '종로특수교육지원센터' });
const OTHER_SITE = { address: '서울특별시 중구 새길 7', lat: 37.55, phone: '02-555-0901' };

/** Publishes each list of `institutionLists` in order, and returns the pool. */
async function setUpPublications(testCase, ...institutionLists) {
  const { pool } = await setUpTestContext(testCase);
  for (const institutions of institutionLists) {
    await publishDataset(pool, institutions, { ...MAY_1, shouldAllowRemovals: true });
  }
  return pool;
}

async function listVersions(pool) {
  return (await listDatasets(pool)).map(({ version }) => version);
}

async function listCurrentValues(pool, field) {
  const { institutions } = await findCurrentDataset(pool);
  return institutions.map((institution) => institution[field]);
}

test('the version is the date in Korea', async (testCase) => {
  const pool = await setUpPublications(testCase);

  const result = await publishDataset(pool, [CENTER], { now: new Date('2026-04-30T15:00Z') });

  assert.deepEqual(result, { status: 'published', version: '2026-05-01' });
});

test('concurrent publications on one day get consecutive versions', async (testCase) => {
  const pool = await setUpPublications(testCase);

  await Promise.all(
    ['가', '나', '다'].map((name) => publishDataset(pool, [buildClass({ name })], MAY_1)),
  );

  assert.deepEqual(await listVersions(pool), ['2026-05-01.3', '2026-05-01.2', '2026-05-01']);
});

test('institutions are stored in name order', async (testCase) => {
  const pool = await setUpPublications(testCase, [buildInstitution(), buildClass()]);

  assert.deepEqual(await listCurrentValues(pool, 'name'), ['가온초등학교', '한빛학교']);
});

test('unchanged data in another order makes no version', async (testCase) => {
  const pool = await setUpPublications(testCase, CLASSES);

  const result = await publishDataset(pool, CLASSES.toReversed(), MAY_2);

  assert.deepEqual(result, { status: 'unchanged', version: '2026-05-01' });
  assert.deepEqual(await listVersions(pool), ['2026-05-01']);
});

test('updatedAt changes only on changed records', async (testCase) => {
  const pool = await setUpPublications(testCase, [buildClass(), buildInstitution()]);

  await publishDataset(pool, [buildClass(), buildInstitution({ fax: null })], MAY_2);

  assert.deepEqual(await listCurrentValues(pool, 'updatedAt'), [
    '2026-05-01T00:00:00.000Z',
    '2026-05-02T00:00:00.000Z',
  ]);
});

test('one invalid record stores nothing', async (testCase) => {
  const pool = await setUpPublications(testCase);

  await assert.rejects(publishDataset(pool, [...CLASSES, buildCenter({ phone: '031-' })]), /phone/);

  assert.deepEqual(await listVersions(pool), []);
});

test('removing 5% of a kind is accepted', async (testCase) => {
  const pool = await setUpPublications(testCase, CLASSES);

  const { status } = await publishDataset(pool, CLASSES.slice(5));

  assert.equal(status, 'published');
});

for (const [institutions, expectedMessage] of [
  [[...CLASSES.slice(6), CENTER], /6 of 100 of kind "class"/],
  [CLASSES, /1 of 1 of kind "center"/],
]) {
  test(`removing ${expectedMessage.source} stores nothing`, async (testCase) => {
    const pool = await setUpPublications(testCase, [...CLASSES, CENTER]);

    await assert.rejects(publishDataset(pool, institutions), expectedMessage);

    assert.deepEqual(await listVersions(pool), ['2026-05-01']);
  });
}

test('a file whose ids were carried over is unchanged when published again', async (testCase) => {
  const institutions = [RENAMED_CENTER, { ...CENTER, ...OTHER_SITE }];
  const pool = await setUpPublications(testCase, [CENTER], institutions);

  const { status } = await publishDataset(pool, institutions);

  assert.equal(status, 'unchanged');
});

test('a new school code is remembered although it makes no version', async (testCase) => {
  const pool = await setUpPublications(
    testCase,
    [buildClass({ id: 'c-OLD' })],
    [buildClass({ id: 'c-NEW' })],
  );

  await publishDataset(pool, [buildClass({ id: 'c-NEW', name: '새길초등학교', ...OTHER_SITE })]);

  assert.deepEqual(await listCurrentValues(pool, 'id'), ['c-OLD']);
});

test('an institution that returns after an absence recovers its id', async (testCase) => {
  const pool = await setUpPublications(testCase, [CENTER], [buildInstitution()], [buildClass()]);

  await publishDataset(pool, [buildClass(), RENAMED_CENTER]);

  assert.deepEqual(await listCurrentValues(pool, 'id'), ['c-0001', 'e-aaaaaaaaaaaa']);
});

test('the id of a removed institution is not given to another', async (testCase) => {
  const pool = await setUpPublications(testCase, [CENTER], [RENAMED_CENTER], [buildClass()]);

  await publishDataset(pool, [buildClass(), { ...CENTER, ...OTHER_SITE }]);

  assert.deepEqual(await listCurrentValues(pool, 'id'), ['c-0001', 'e-aaaaaaaaaaaa-2']);
});

test('a rollback restores the records whatever it removes', async (testCase) => {
  const pool = await setUpPublications(testCase, [CENTER], [RENAMED_CENTER, ...CLASSES]);

  const result = await rollBackDataset(pool, '2026-05-01', MAY_2);

  const { institutions } = await findCurrentDataset(pool);
  assert.deepEqual(result, { status: 'published', version: '2026-05-02' });
  assert.deepEqual(institutions, [{ ...CENTER, updatedAt: '2026-05-02T00:00:00.000Z' }]);
});

test('a rollback to the current data makes no version', async (testCase) => {
  const pool = await setUpPublications(testCase, [CENTER]);

  const result = await rollBackDataset(pool, '2026-05-01', MAY_2);

  assert.deepEqual(result, { status: 'unchanged', version: '2026-05-01' });
});
