import assert from 'node:assert/strict';
import { truncate } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';

import { buildCenter, buildClass, buildInstitution } from '@baeumgil/core/test';
import times from 'lodash/times.js';

import { publishDataset } from '../../datasets/publishDataset.js';
import { findCurrentDataset } from '../../repositories/datasetRepository.js';
import { setUpTestContext } from '../../test/createTestContext.js';
import { runOperator } from '../../test/runOperator.js';

/** Publishes a school and a center as version 2026-05-01, and writes `institutions` to a file. */
async function setUpDatasetFile(testCase, institutions) {
  const context = await setUpTestContext(testCase);
  const now = new Date('2026-05-01');
  await publishDataset(context.pool, [buildInstitution(), buildCenter()], { now });
  const content = `\uFEFF${JSON.stringify({ version: '2024-05-01', institutions })}`;
  const filePath = await context.writeTemporaryFile('institutions.json', content);
  const runPublish = (...flags) => context.runOperator('dataset', 'publish', filePath, ...flags);
  return { ...context, filePath, runPublish };
}

test('publish prints what is added, changed and removed', async (testCase) => {
  const institutions = [buildInstitution({ phone: null }), buildClass()];
  const { runPublish } = await setUpDatasetFile(testCase, institutions);

  const { stdout } = await runPublish('--allow-removals');

  const lines = stdout.trimEnd().split('\n');
  assert.match(lines.pop(), /^Published version \d{4}-\d\d-\d\d/);
  assert.deepEqual(lines, [
    'Added (1):',
    '  c-0001  가온초등학교 (서울 종로구)',
    'Changed (1):',
    '  s-0001  한빛학교 (서울 종로구)',
    '      phone: "02-555-0101" → null',
    'Removed (1):',
    '  e-0001  중부특수교육지원센터 (서울 종로구)',
    'school: 0 added, 1 changed, 0 removed, 0 unchanged',
    'class: 1 added, 0 changed, 0 removed, 0 unchanged',
    'center: 0 added, 0 changed, 1 removed, 0 unchanged',
  ]);
});

for (const [flags, expectedCount] of [
  [['--dry-run'], 20],
  [['--dry-run', '--verbose'], 25],
]) {
  test(`publish ${flags.join(' ')} lists ${expectedCount} of 25 additions`, async (testCase) => {
    const classes = times(25, (index) => buildClass({ id: `c-${index}` }));
    const { runPublish } = await setUpDatasetFile(testCase, classes);

    const { stdout } = await runPublish(...flags);

    assert.equal(stdout.match(/가온초등학교/g).length, expectedCount);
  });
}

test('publish --dry-run stores nothing', async (testCase) => {
  const { pool, runPublish } = await setUpDatasetFile(testCase, [buildClass()]);

  const { stdout } = await runPublish('--dry-run', '--allow-removals');

  assert.match(stdout, /Dry run: nothing was stored/);
  assert.equal((await findCurrentDataset(pool)).version, '2026-05-01');
});

test('publish lists excess removals and asks for --allow-removals', async (testCase) => {
  const { runPublish } = await setUpDatasetFile(testCase, [buildInstitution()]);

  const { exitCode, stdout, stderr } = await runPublish();

  assert.equal(exitCode, 1);
  assert.match(stdout, /Removed \(1\):\n {2}e-0001/);
  assert.match(stderr, /^error: .*--allow-removals\.\n$/);
});

test('a relative path resolves from the directory where npm was run', async (testCase) => {
  const institutions = [buildInstitution(), buildCenter()];
  const { database, filePath } = await setUpDatasetFile(testCase, institutions);

  const { stdout } = await runOperator(['dataset', 'publish', 'institutions.json'], {
    databaseUrl: database.databaseUrl,
    environment: { npm_lifecycle_event: 'operator', INIT_CWD: path.dirname(filePath) },
  });

  assert.match(stdout, /No changes; version 2026-05-01 stays current/);
});

for (const [description, content, expectedError] of [
  ['a truncated file', '{"institutions": [{"id"', /^error: .* is not valid JSON: .*\n$/],
  ['a CP949 file', Buffer.from([0xc7, 0xd1, 0xba, 0xfb]), /^error: .* is not UTF-8 text/],
  ['a file without institutions', 'null', /^error: .* non-empty "institutions" array/],
]) {
  test(`publish rejects ${description}`, async (testCase) => {
    const context = await setUpTestContext(testCase);
    const filePath = await context.writeTemporaryFile('invalid.json', content);

    const { exitCode, stderr } = await context.runOperator('dataset', 'publish', filePath);

    assert.equal(exitCode, 1);
    assert.match(stderr, expectedError);
  });
}

test('publish rejects a file over 100 MB', async (testCase) => {
  const { filePath, runPublish } = await setUpDatasetFile(testCase, []);
  await truncate(filePath, 100_000_001);

  const { stderr } = await runPublish();

  assert.match(stderr, /^error: .* is over 100,000,000 bytes/);
});

test('list shows a rollback as the current version', async (testCase) => {
  const context = await setUpDatasetFile(testCase, [buildClass()]);
  await context.runPublish('--allow-removals');

  await context.runOperator('dataset', 'rollback', '2026-05-01');

  const lines = (await context.runOperator('dataset', 'list')).stdout.split('\n');
  assert.match(lines[0], /class 0, center 1 {2}\(rollback to 2026-05-01\) {2}\(current\)$/);
  assert.equal(lines[2], '2026-05-01     2026-05-01 09:00 KST  school 1, class 0, center 1');
});

test('rollback rejects an unknown version', async (testCase) => {
  const context = await setUpTestContext(testCase);

  const { stderr } = await context.runOperator('dataset', 'rollback', '1999-01-01');

  assert.equal(stderr, 'error: No dataset has version "1999-01-01". See "dataset list".\n');
});
