import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildInstitution } from '@baeumgil/core/test';

import { sortInstitutions } from '../sortInstitutions.js';

test('sorts names in Korean order, Hangul before Latin', () => {
  const institutions = ['하늘', 'ABC', '까치', '가온'].map((name) => buildInstitution({ name }));

  const names = sortInstitutions(institutions).map(({ name }) => name);

  assert.deepEqual(names, ['가온', '까치', '하늘', 'ABC']);
});

test('orders equal names by address, then by id', () => {
  const institutions = [
    buildInstitution({ id: 's-2', address: '서울특별시' }),
    buildInstitution({ id: 's-1', address: '서울특별시' }),
    buildInstitution({ id: 's-3', address: '부산광역시' }),
  ];

  const ids = sortInstitutions(institutions).map(({ id }) => id);

  assert.deepEqual(ids, ['s-3', 's-1', 's-2']);
});
