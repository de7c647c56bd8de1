import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  createSearchIndex,
  datasetSchema,
  findWithinRadius,
  getRegion,
  hasCoordinates,
  listInstitutions,
  REGIONS,
  SEOUL_REGION_CODE,
  toDialableDigits,
} from '@baeumgil/core';

import { generateSampleInstitutions } from '../generateSampleInstitutions.js';
import { SAMPLE_DISTRICTS } from '../sampleDistricts.js';

const institutions = generateSampleInstitutions();
const searchIndex = createSearchIndex(institutions);
const schools = listInstitutions(searchIndex, 'school');
const phoneNumbers = institutions.flatMap(({ phone, fax }) => [phone, fax]).filter(Boolean);

test('generates the same institutions on every call', () => {
  assert.deepEqual(generateSampleInstitutions(), institutions);
});

test('generates a valid dataset', () => {
  assert.equal(datasetSchema.safeParse({ version: 'sample', institutions }).error, undefined);
});

for (const [kind, expectedCount] of Object.entries({ school: 200, class: 9000, center: 200 })) {
  test(`the ${kind} count is within 5% of ${expectedCount}`, () => {
    const count = listInstitutions(searchIndex, kind).length;

    assert.ok(Math.abs(count - expectedCount) <= expectedCount * 0.05, `count is ${count}`);
  });
}

test('every region capital has all three kinds within 3 km', () => {
  const countKinds = ({ capital }) =>
    new Set(findWithinRadius(institutions, capital, 3000).map(({ kind }) => kind)).size;

  const incompleteRegions = REGIONS.filter((region) => countKinds(region) < 3);

  assert.deepEqual(incompleteRegions, []);
});

test('central Seoul has more than 200 classes within 10 km', () => {
  const classes = listInstitutions(searchIndex, 'class');

  assert.ok(findWithinRadius(classes, getRegion(SEOUL_REGION_CODE).capital, 10_000).length > 200);
});

test('a center serves every district', () => {
  const centers = listInstitutions(searchIndex, 'center');

  const unservedDistricts = SAMPLE_DISTRICTS.filter(
    ({ region, name }) =>
      !centers.some((center) => center.region === region && center.servedDistricts?.includes(name)),
  );

  assert.deepEqual(unservedDistricts, []);
});

test('schools use the five disability areas of the official data', () => {
  const areas = new Set(schools.flatMap(({ disabilityAreas }) => disabilityAreas));

  assert.deepEqual(areas, new Set(['visual', 'hearing', 'intellectual', 'physical', 'emotional']));
});

test('every phone number has the unassigned exchange 000', () => {
  const exchanges = new Set(phoneNumbers.map((phoneNumber) => phoneNumber.split('-')[1]));

  assert.deepEqual([...exchanges], ['000']);
});

test('the app can pass every phone number to the dialer', () => {
  const rejectedNumbers = phoneNumbers.filter((number) => toDialableDigits(number) === null);

  assert.deepEqual(rejectedNumbers, []);
});

test('every homepage is under the reserved .example domain', () => {
  assert.ok(institutions.every(({ homepage }) => homepage?.endsWith('.example') ?? true));
});

for (const [description, isMatch] of Object.entries({
  'without a phone': ({ phone }) => phone === null,
  'without coordinates': (institution) => !hasCoordinates(institution),
  'with a 24-character name': ({ name }) => name.length === 24,
})) {
  test(`includes an institution ${description}`, () => {
    assert.ok(institutions.some(isMatch));
  });
}

test('includes a school without disability areas', () => {
  assert.ok(schools.some(({ disabilityAreas }) => disabilityAreas.length === 0));
});

test('includes institutions that share one point', () => {
  const points = institutions.filter(hasCoordinates).map(({ lat, lon }) => `${lat},${lon}`);

  assert.ok(new Set(points).size < points.length);
});
