import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import {
  createSearchIndex,
  findMatchGroups,
  groupHostedMatches,
  searchInstitutions,
} from '../index.js';
import { buildCenter, buildClass, buildInstitution } from '../test/builders.js';
import {
  findNamesByMatcher,
  listNames,
  SEARCH_FIXTURE,
  summarizeGroups,
} from '../test/searchFixture.js';

describe('findMatchGroups', () => {
  for (const query of ['', ' \u3000 ', undefined]) {
    it(`lists the whole kind for the blank query ${JSON.stringify(query)}`, () => {
      const institutions = [buildClass(), buildInstitution()];

      assert.deepEqual(findNamesByMatcher('school', query, institutions), {
        substring: ['한빛학교'],
      });
    });
  }

  for (const query of ['%', '_', '.*', '\\', '[', '서.농', '농|맹', '[가-힣]+', "' OR 1=1 --"]) {
    it(`gives "${query}" no special meaning`, () => {
      assert.deepEqual(findNamesByMatcher('school', query), {});
    });
  }

  it('matches a query of only punctuation literally', () => {
    assert.deepEqual(findNamesByMatcher('class', ' ( '), { substring: ['다솜중학교(분교)'] });
  });

  it('accepts a query of 100 characters', () => {
    assert.deepEqual(findNamesByMatcher('school', '농학교'.padEnd(100)), {
      substring: ['서울농학교'],
    });
  });

  it('matches nothing for a query of 101 characters', () => {
    assert.deepEqual(findNamesByMatcher('school', '농학교'.padEnd(101)), {});
  });

  it('matches nothing in an empty index', () => {
    assert.deepEqual(findNamesByMatcher('school', '서울 농학교', []), {});
  });
});

describe('searchInstitutions', () => {
  it('orders substring, composing and area matches, without repeats', () => {
    const searchIndex = createSearchIndex([
      buildInstitution({ name: '가람학교', address: '경기도 수원시 배움로 1' }),
      buildInstitution({ name: '수원학교', address: '경기도 수원시 배움로 2' }),
      buildInstitution({ name: '순우학교' }),
      buildInstitution({ name: '호수학교' }),
    ]);

    const matches = searchInstitutions(searchIndex, { kind: 'school', query: '수' });

    assert.deepEqual(listNames(matches), ['수원학교', '호수학교', '순우학교', '가람학교']);
  });

  it('searches all kinds when kind is undefined', () => {
    const searchIndex = createSearchIndex([buildClass(), buildCenter(), buildInstitution()]);

    const matches = searchInstitutions(searchIndex, { query: '학교' });

    assert.deepEqual(listNames(matches), ['가온초등학교', '한빛학교']);
  });

  it('filters by disabilityTypes', () => {
    const searchIndex = createSearchIndex([
      buildInstitution({ name: '가람학교', disabilityAreas: ['visual'] }),
      buildInstitution({ name: '나래학교', disabilityAreas: ['hearing'] }),
    ]);

    const matches = searchInstitutions(searchIndex, { disabilityTypes: ['hearing'] });

    assert.deepEqual(listNames(matches), ['나래학교']);
  });
});

describe('groupHostedMatches', () => {
  for (const request of [
    { kind: 'center', query: '부산' },
    { kind: 'school', query: '서' },
    { kind: 'school', query: '서울애하학교' },
    { kind: 'class', query: '강남 중하' },
  ]) {
    it(`restores the local groups from the reply to "${request.query}"`, () => {
      const searchIndex = createSearchIndex(SEARCH_FIXTURE);
      const reply = searchInstitutions(searchIndex, request);

      assert.deepEqual(groupHostedMatches(reply, request), findMatchGroups(searchIndex, request));
    });
  }

  it('keeps an institution that no local matcher accepts', () => {
    const reply = [buildInstitution({ name: '한빛학교' }), buildInstitution({ name: '해솔학교' })];

    const groups = groupHostedMatches(reply, { kind: 'school', query: '한빛' });

    assert.deepEqual(summarizeGroups(groups), { substring: ['한빛학교'], similar: ['해솔학교'] });
  });
});
