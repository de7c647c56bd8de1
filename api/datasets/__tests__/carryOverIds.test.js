import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildClass } from '@baeumgil/core/test';
import fc from 'fast-check';

import { carryOverIds } from '../carryOverIds.js';

const OLD_HASH = 'c-aaaaaaaaaaaa';
const NEW_HASH = 'c-bbbbbbbbbbbb';

const SCHOOL = buildClass({ id: 'c-OLD' });
const KINDERGARTEN = buildClass({ id: OLD_HASH, name: '해님유치원', category: 'kindergarten' });

const NEW_NAME = { name: '달님' };
const NEW_SITE = { address: '서울특별시 중구 새길 7', district: '중구', lat: 37.55, lon: 126.99 };
const NEW_REGION = { address: '대구광역시 종로구 배움로 12', region: '27', lat: null, lon: null };
const NEW_CONTACTS = { phone: '02-555-0901', fax: '02-555-0902', homepage: 'https://new.example' };
const NO_CONTACTS = { phone: null, fax: null, homepage: null };

function resolveIds(publishedInstitutions, institutions) {
  const dataset = {
    institutions: publishedInstitutions,
    unlistedInstitutions: [],
    sourceIds: Object.fromEntries(publishedInstitutions.map(({ id }) => [id, id])),
  };
  return carryOverIds(institutions, dataset).institutions.map(({ id }) => id);
}

for (const [description, published, changes] of [
  ['a renamed school', SCHOOL, NEW_NAME],
  ['a school that keeps only its code', SCHOOL, { ...NEW_NAME, ...NEW_SITE, ...NEW_CONTACTS }],
  ['a school with a new code', SCHOOL, { id: 'c-NEW' }],
  ['a school with a new code and region', SCHOOL, { id: 'c-NEW', ...NEW_REGION, ...NEW_CONTACTS }],
  ['a school with a new code and site', SCHOOL, { id: 'c-NEW', ...NEW_SITE }],
  ['a renamed kindergarten', KINDERGARTEN, { id: NEW_HASH, ...NEW_NAME }],
  [
    'a renamed kindergarten with no phone',
    KINDERGARTEN,
    { id: NEW_HASH, ...NEW_NAME, phone: null },
  ],
  ['a kindergarten moved to another district', KINDERGARTEN, { id: NEW_HASH, ...NEW_SITE }],
  ['a kindergarten that keeps only its hash', KINDERGARTEN, { ...NEW_SITE, ...NEW_CONTACTS }],
  [
    'a kindergarten in a renamed district',
    KINDERGARTEN,
    { id: NEW_HASH, address: '서울특별시 새구 배움로 12', ...NEW_CONTACTS },
  ],
]) {
  test(`${description} keeps its id`, () => {
    assert.deepEqual(resolveIds([published], [{ ...published, ...changes }]), [published.id]);
  });
}

for (const [description, published, changes] of [
  ['a namesake elsewhere', SCHOOL, { id: 'c-NEW', ...NEW_SITE, ...NEW_CONTACTS }],
  ['a school with another code and name on the same site', SCHOOL, { id: 'c-NEW', ...NEW_NAME }],
  ['an institution of another kind', SCHOOL, { id: 's-NEW', kind: 'school' }],
  ['an institution of another category', SCHOOL, { id: NEW_HASH, category: 'kindergarten' }],
  ['a new occupant of the address', KINDERGARTEN, { id: NEW_HASH, ...NEW_NAME, ...NEW_CONTACTS }],
  [
    'a new occupant when both have no contacts',
    { ...KINDERGARTEN, ...NO_CONTACTS },
    { id: NEW_HASH, ...NEW_NAME },
  ],
  ['a new holder of the phone number', KINDERGARTEN, { id: NEW_HASH, ...NEW_NAME, ...NEW_SITE }],
]) {
  test(`${description} does not inherit the id`, () => {
    assert.deepEqual(resolveIds([published], [{ ...published, ...changes }]), [changes.id]);
  });
}

test('neither of two equally good successors inherits the id', () => {
  const successors = [
    { ...SCHOOL, id: 'c-ONE' },
    { ...SCHOOL, id: 'c-TWO' },
  ];

  assert.deepEqual(resolveIds([SCHOOL], successors), ['c-ONE', 'c-TWO']);
});

test('a moved school keeps its id when a namesake takes its old site', () => {
  const institutions = [
    { ...SCHOOL, id: 'c-NEW' },
    { ...SCHOOL, ...NEW_SITE, ...NEW_CONTACTS },
  ];

  assert.deepEqual(resolveIds([SCHOOL], institutions), ['c-NEW', 'c-OLD']);
});

test('a new kindergarten with the former name of another gets an unused id', () => {
  const institutions = [
    { ...KINDERGARTEN, ...NEW_SITE, ...NEW_CONTACTS },
    { ...KINDERGARTEN, id: NEW_HASH, ...NEW_NAME },
  ];

  assert.deepEqual(resolveIds([KINDERGARTEN], institutions), [`${OLD_HASH}-2`, OLD_HASH]);
});

test('two kindergartens that swap names keep their own ids', () => {
  const other = { ...KINDERGARTEN, id: NEW_HASH, ...NEW_NAME, ...NEW_SITE, ...NEW_CONTACTS };
  const swapped = [
    { ...KINDERGARTEN, id: other.id, name: other.name },
    { ...other, id: KINDERGARTEN.id, name: KINDERGARTEN.name },
  ];

  assert.deepEqual(resolveIds([KINDERGARTEN, other], swapped), [OLD_HASH, NEW_HASH]);
});

const institutionListArbitrary = fc.uniqueArray(
  fc
    .tuple(
      fc.constantFrom('c-A', 'c-A-2', 'c-B', OLD_HASH, `${OLD_HASH}-2`, NEW_HASH),
      fc.subarray([NEW_NAME, NEW_SITE, NEW_CONTACTS, { kind: 'school' }]),
    )
    .map(([id, changes]) => Object.assign(buildClass({ id }), ...changes)),
  { selector: ({ id }) => id },
);

function assertForAnyLists(assertion) {
  const property = fc.property(institutionListArbitrary, institutionListArbitrary, assertion);
  fc.assert(property, { seed: 1, numRuns: 300 });
}

test('resolved ids are unique', () => {
  assertForAnyLists((published, institutions) => {
    assert.equal(new Set(resolveIds(published, institutions)).size, institutions.length);
  });
});

test('resolved ids do not depend on row order', () => {
  assertForAnyLists((published, institutions) => {
    const reversedIds = resolveIds(published.toReversed(), institutions.toReversed());

    assert.deepEqual(reversedIds.toReversed(), resolveIds(published, institutions));
  });
});
