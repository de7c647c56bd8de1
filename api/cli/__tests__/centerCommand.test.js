import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildCenter, buildInstitution } from '@baeumgil/core/test';

import { publishDataset } from '../../datasets/publishDataset.js';
import { setUpTestContext } from '../../test/createTestContext.js';

test('list prints the matching centers with their regions', async (testCase) => {
  const { pool, runOperator } = await setUpTestContext(testCase);
  await publishDataset(pool, [
    buildCenter({ id: 'e-1', name: '남부특수교육지원센터' }),
    buildCenter({ id: 'e-2', name: '남부특수교육지원센터', region: '26', district: '남구' }),
    buildCenter({ id: 'e-3' }),
    buildInstitution({ name: '남부학교' }),
  ]);

  const { stdout } = await runOperator('center', 'list', '남부');

  assert.deepEqual(stdout.trimEnd().split('\n'), [
    'e-1  남부특수교육지원센터 (서울 종로구)',
    'e-2  남부특수교육지원센터 (부산 남구)',
  ]);
});

test('list accepts a query of several words', async (testCase) => {
  const { pool, runOperator } = await setUpTestContext(testCase);
  await publishDataset(pool, [buildCenter()]);

  const { stdout } = await runOperator('center', 'list', '서울', '중부');

  assert.equal(stdout, 'e-0001  중부특수교육지원센터 (서울 종로구)\n');
});

test('list says what to do before the first publication', async (testCase) => {
  const { runOperator } = await setUpTestContext(testCase);

  const { stderr } = await runOperator('center', 'list');

  assert.equal(stderr, 'error: No center is published. Run "dataset publish" first.\n');
});
