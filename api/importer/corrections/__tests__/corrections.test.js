import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import iconv from 'iconv-lite';
import pick from 'lodash/pick.js';

import { buildSchoolRow, buildSpecialSchoolRow } from '../../test/rowBuilders.js';
import { buildFixture } from '../../test/sourceFixture.js';

const ADD_ROW = { action: 'add', kind: 'school', name: '새빛학교', address: '서울 중구 새빛로 1' };

function buildWithCorrections(...corrections) {
  return buildFixture({ schools: [buildSpecialSchoolRow({ 전화번호: '02-' })], corrections });
}

describe('a set correction', () => {
  for (const [cells, expected] of [
    [{ phone: '025550199' }, { phone: '02-555-0199', fax: '02-555-0102' }],
    [{ homepage: 'new.example' }, { homepage: 'http://new.example/' }],
    [{ fax: 'null' }, { fax: null }],
    [{ name: '늘빛학교' }, { name: '늘빛학교' }],
    [{ ownership: 'national' }, { ownership: 'national' }],
    [{ disabilityAreas: '지적장애, visual' }, { disabilityAreas: ['visual', 'intellectual'] }],
    [{ address: '경기 과천시 새빛로 1' }, { region: '41', district: '과천시' }],
    [
      { lat: '37.123456', lon: '127.5' },
      { lat: 37.12346, lon: 127.5 },
    ],
    [
      { lat: 'null', lon: 'null' },
      { lat: null, lon: null },
    ],
  ]) {
    it(`applies ${JSON.stringify(cells)}`, async () => {
      const { institutions } = await buildWithCorrections({ action: 'set', id: 's-S1', ...cells });

      const school = institutions.find(({ id }) => id === 's-S1');
      assert.deepEqual(pick(school, Object.keys(expected)), expected);
    });
  }

  it('removes the problem that it fixes from the report', async () => {
    const correction = { action: 'set', id: 's-S1', phone: '02-555-0199' };

    const { problemTypes } = await buildWithCorrections(correction);

    assert.ok(!problemTypes.includes('invalid-phone'));
  });

  for (const [description, address, expectedLat] of [
    ['drops the coordinates for an address of another building', '서울 종로구 새빛로 1', null],
    [
      'keeps the coordinates for an address of the same building',
      '서울 종로구 배움로 12, 2층',
      37.57,
    ],
  ]) {
    it(description, async () => {
      const { findByName } = await buildWithCorrections({ action: 'set', id: 's-S1', address });

      assert.equal(findByName('한빛학교').lat, expectedLat);
    });
  }

  for (const [description, location, expectedLat] of [
    ['applies coordinates entered for the current address', '서울특별시 종로구 배움로 12', 37.6],
    ['ignores coordinates entered for a former address', '서울특별시 종로구 옛길 1', 37.57],
  ]) {
    it(description, async () => {
      const correction = { location, action: 'set', id: 's-S1', lat: '37.6', lon: '127' };

      const { findByName } = await buildWithCorrections(correction);

      assert.equal(findByName('한빛학교').lat, expectedLat);
    });
  }

  it('discards and reports coordinates far from the district', async () => {
    const { findByName, problemTypes } = await buildFixture({
      corrections: [{ action: 'set', id: 's-S905', lat: '35.48', lon: '130.9' }],
    });

    assert.equal(findByName('바탕05학교').lat, null);
    assert.deepEqual(problemTypes, ['invalid-coordinates']);
  });

  it('lists a school that had no class count', async () => {
    const { findByName } = await buildFixture({
      schools: [buildSchoolRow()],
      corrections: [{ action: 'set', id: 'c-S1', specialClassCount: '3' }],
    });

    assert.equal(findByName('가온초등학교').specialClassCount, 3);
  });

  it('is reported when its id no longer exists', async () => {
    const { problems } = await buildWithCorrections({ action: 'set', id: 's-S0', fax: 'null' });

    const { lineNumber, value } = problems.find(({ type }) => type === 'unused-correction');
    assert.deepEqual([lineNumber, value], [2, 'id s-S0 does not exist']);
  });

  it('is read from a short CP949 file', async () => {
    const { findByName } = await buildFixture({
      schools: [buildSpecialSchoolRow()],
      files: { 'corrections.csv': iconv.encode('action,id,name\nset,s-S1,똠방학교\n', 'cp949') },
    });

    assert.equal(findByName('똠방학교').id, 's-S1');
  });

  it('is read from a CP949 file whose first 50 KB are ASCII', async () => {
    const text = `action,id,name\n${'set,s-S1,\n'.repeat(5000)}set,s-S1,새빛학교\n`;

    const { findByName } = await buildFixture({
      schools: [buildSpecialSchoolRow()],
      files: { 'corrections.csv': iconv.encode(text, 'cp949') },
    });

    assert.equal(findByName('새빛학교').id, 's-S1');
  });
});

describe('an exclude correction', () => {
  it('drops the institution', async () => {
    const { findByName } = await buildWithCorrections({ action: 'exclude', id: 's-S1' });

    assert.equal(findByName('한빛학교'), undefined);
  });

  it('may omit its trailing blank fields', async () => {
    const { findByName } = await buildFixture({
      schools: [buildSpecialSchoolRow()],
      files: { 'corrections.csv': 'action,id,lat,lon\nexclude,s-S1' },
    });

    assert.equal(findByName('한빛학교'), undefined);
  });
});

describe('pasted correction rows', () => {
  it('may repeat the header row', async () => {
    const { findByName } = await buildFixture({
      schools: [buildSpecialSchoolRow()],
      files: { 'corrections.csv': 'action,id\nset,s-S1\n\uFEFFaction,id\nexclude,s-S1' },
    });

    assert.equal(findByName('한빛학교'), undefined);
  });
});

describe('an add correction', () => {
  it('adds an institution with a hashed id', async () => {
    const { findByName } = await buildWithCorrections(ADD_ROW);

    assert.match(findByName('새빛학교').id, /^s-[0-9a-f]{12}$/);
  });

  it('adds a class without a class count', async () => {
    const { findByName } = await buildWithCorrections({
      ...ADD_ROW,
      kind: 'class',
      category: 'middle',
    });

    assert.equal(findByName('새빛학교').category, 'middle');
  });

  it('adds a centre that serves the given districts', async () => {
    const { problemTypes } = await buildWithCorrections({
      ...ADD_ROW,
      kind: 'center',
      category: 'district',
      servedDistricts: '중구, 종로구',
    });

    assert.ok(!problemTypes.includes('district-without-center'));
  });

  it('yields once the official files list the institution', async () => {
    const correction = { ...ADD_ROW, name: '한빛학교', address: '서울 종로구 배움로 12' };

    const { institutions } = await buildWithCorrections(correction);

    const ids = institutions.filter(({ name }) => name === '한빛학교').map(({ id }) => id);
    assert.deepEqual(ids, ['s-S1']);
  });

  it('yields to an official record with its id', async () => {
    const { findByName, problemTypes } = await buildWithCorrections({ ...ADD_ROW, id: 's-S1' });

    assert.equal(findByName('새빛학교'), undefined);
    assert.ok(problemTypes.includes('unused-correction'));
  });
});

describe('an invalid corrections file', () => {
  for (const [content, message] of [
    ['action,id\ndelete,s-S905', /line 2: action is "delete", expected set, exclude or add/],
    ['action,id,fax\n,s-S905,null', /line 2: action is ""/],
    ['action,id\nexclude,', /line 2: exclude requires id/],
    ['action,id,phone\nset,s-S905,555-0101', /line 2: phone is "555-0101", expected .* area code/],
    ['action,id,lat,lon\nset,s-S905,127,37', /line 2: lat is "127", expected decimal degrees/],
    ['action,id,lat\nset,s-S905,37.5', /line 2: lat and lon must be set together/],
    ['action,id,lat,lon\nset,s-S905,37.5,null', /line 2: lat and lon must be set together/],
    ['action,id,disabilityAreas\nset,s-S905,hearing;sight', /line 2: disabilityAreas is/],
    ['action,id,name\nset,s-S905,null', /line 2: name cannot be null/],
    ['action,id,name\nset,s-S905,가온,학교', /line 2: 4 fields for 3 columns/],
    ['action,id,category\nset,s-S905,middle', /line 2: category of a school must be/],
    ['action,kind,name\nadd,school,새빛학교', /line 2: add requires address/],
    ['action,id,phnoe\nset,s-S905,02-555-0101', /Unknown column "phnoe"/],
  ]) {
    it(`fails the build with ${message}`, async () => {
      const files = { 'corrections.csv': content };

      await assert.rejects(buildFixture({ files }), { name: 'OperatorError', message });
    });
  }
});
