import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';

import { buildCenter, buildClass, buildInstitution } from '@baeumgil/core/test';
import times from 'lodash/times.js';

import { publishDataset } from '../../datasets/publishDataset.js';
import { createTestContext } from '../../test/createTestContext.js';

const INSTITUTIONS = [
  buildInstitution(),
  buildInstitution({ id: 's-visual', name: '나래학교', disabilityAreas: ['visual'] }),
  buildInstitution({ id: 's-autism', name: '다솜학교', disabilityAreas: ['autism'] }),
  buildCenter({ name: '한빛특수교육지원센터' }),
  ...times(60, (index) => buildClass({ id: `c-${index}` })),
];

describe('GET /search', () => {
  let context;
  let server;

  before(async () => {
    context = await createTestContext();
    await publishDataset(context.pool, INSTITUTIONS, { now: new Date('2026-05-01') });
    server = await context.startServer();
  });
  after(() => context.dispose());

  test('returns the version, the total and whole records', async () => {
    const { body } = await server.get('/search').query({ kind: 'school', q: '한빛' });

    assert.deepEqual(body, {
      version: '2026-05-01',
      totalCount: 1,
      institutions: [buildInstitution()],
    });
  });

  for (const [description, query, expectedIds] of [
    ['ignores spaces in q', { kind: 'school', q: '나 래' }, ['s-visual']],
    ['searches every kind without kind', { q: '한빛' }, ['e-0001', 's-0001']],
    ['matches any of types', { kind: 'school', types: 'visual,autism' }, ['s-visual', 's-autism']],
    ['treats empty parameters as absent', { kind: 'center', q: '', types: '' }, ['e-0001']],
    ['pages with limit and offset', { kind: 'school', limit: 1, offset: 1 }, ['s-autism']],
    ['returns nothing past the last match', { kind: 'school', offset: 3 }, []],
    ['treats % as text', { q: '%' }, []],
    ['accepts a q of 100 characters', { q: '힣'.repeat(100) }, []],
  ]) {
    test(description, async () => {
      const { body } = await server.get('/search').query(query);

      const ids = body.institutions.map(({ id }) => id);
      assert.deepEqual(ids, expectedIds);
    });
  }

  test('returns 50 matches by default and counts them all', async () => {
    const { body } = await server.get('/search?kind=class');

    assert.deepEqual([body.institutions.length, body.totalCount], [50, 60]);
  });
});
