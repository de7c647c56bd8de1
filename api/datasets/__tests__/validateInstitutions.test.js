import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildInstitution } from '@baeumgil/core/test';

import { validateInstitutions } from '../validateInstitutions.js';

test('drops updatedAt and unknown fields', () => {
  const { updatedAt, ...expected } = buildInstitution();

  assert.deepEqual(validateInstitutions([buildInstitution({ principal: '홍길동' })]), [expected]);
});

test('accepts null coordinates and contacts', () => {
  const nullFields = { lat: null, lon: null, phone: null, fax: null, homepage: null };
  const { updatedAt, ...record } = buildInstitution(nullFields);

  assert.deepEqual(validateInstitutions([record]), [record]);
});

test('trims text and composes decomposed Hangul', () => {
  const record = buildInstitution({ name: ' 한빛학교 '.normalize('NFD') });

  assert.equal(validateInstitutions([record])[0].name, '한빛학교');
});

for (const [overrides, expectedProblem] of [
  [{ id: 'e-1,e-2' }, 'id "e-1,e-2": must be 1 to 64'],
  [{ kind: 'academy' }, 'kind "academy"'],
  [{ name: ' ' }, 'name " ": must not be blank'],
  [{ name: undefined }, 'name (missing)'],
  [{ name: '한빛\n학교' }, 'must not contain a control character'],
  [{ address: '가'.repeat(501) }, 'must have at most 500 characters'],
  [{ region: '42' }, 'region "42"'],
  [{ disabilityAreas: ['청각'] }, 'disabilityAreas.0 "청각"'],
  [{ phone: '032-555-0101~6' }, 'phone "032-555-0101~6": must be one dialable number'],
  [{ phone: '062-555-0101-3' }, 'phone "062-555-0101-3": must be one dialable number'],
  [{ phone: '555-0101' }, 'phone "555-0101": must be one dialable number'],
  [{ fax: '없음' }, 'fax "없음": must be one dialable number'],
  [{ homepage: 'javascript:alert(1)' }, 'must be an http(s) URL'],
  [{ homepage: 'www.hanbit.example' }, 'must be an http(s) URL'],
  [{ lat: 0, lon: 0 }, 'lat 0, lon 0: must be in Korea'],
  [{ lon: null }, 'lat 37.57, lon null: must be in Korea, or both null'],
]) {
  test(`rejects ${JSON.stringify(overrides).slice(0, 50)}`, () => {
    assert.throws(
      () => validateInstitutions([buildInstitution(overrides)]),
      ({ message }) => message.includes(expectedProblem),
    );
  });
}

test('rejects a repeated id and gives its index', () => {
  assert.throws(() => validateInstitutions([buildInstitution(), buildInstitution()]), {
    message: 'The dataset is invalid:\n  institutions[1] id "s-0001": must be unique',
  });
});

for (const records of [undefined, [], {}]) {
  test(`rejects ${JSON.stringify(records)} as the list of institutions`, () => {
    assert.throws(() => validateInstitutions(records), /non-empty "institutions" array/);
  });
}

test('stops after ten problems', () => {
  assert.throws(() => validateInstitutions(Array(1000).fill(null)), /institutions\[9\] .*$/);
});
