import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { REGIONS } from '@baeumgil/core';
import fc from 'fast-check';

import { parseAddress } from '../parseAddress.js';

describe('parseAddress', () => {
  for (const [text, region, district] of [
    ['강원도 홍천군 배움로 1', '51', '홍천군'],
    ['전라북도 전주시 완산구 배움로 1', '52', '전주시'],
    ['경기 안성시 배움로 1', '41', '안성시'],
    ['(본교) 서울특별시 도봉구 배움로 1', '11', '도봉구'],
    ['전남광주통합특별시 북구 배움로 1', '29', '북구'],
    ['전남광주통합특별시 순천시 배움로 1', '46', '순천시'],
    ['경기도 광주시 배움로 1', '41', '광주시'],
    ['세종특별자치시  조치원읍 배움로 1', '36', '세종시'],
    ['경기도 여주군 배움로 1', '41', '여주시'],
    ['경상북도 군위군 배움로 1', '27', '군위군'],
    ['인천광역시 제물포구 배움로 1', '28', '제물포구'],
  ]) {
    it(`locates "${text}" in ${region} ${district}`, () => {
      const address = parseAddress(text);

      assert.deepEqual([address.region, address.district], [region, district]);
    });
  }

  for (const [text, expected] of [
    ['강원도 홍천군  배움로 1 , 별관', '강원특별자치도 홍천군 배움로 1, 별관'],
    ['전남광주통합특별시 북구 배움로 1', '전남광주통합특별시 북구 배움로 1'],
  ]) {
    it(`displays "${text}" as "${expected}"`, () => {
      assert.equal(parseAddress(text).address, expected);
    });
  }

  for (const [street, expected] of [
    ['배움로 12 (배움동, 가온초등학교)', '11 구로구 배움로12'],
    ['배움로 12-3 2층', '11 구로구 배움로12-3'],
    ['배움로 12번길 3', '11 구로구 배움로12번길3'],
    ['배움로 12번길', null],
    ['구로3동 12', null],
  ]) {
    it(`gives "${street}" the building key ${expected}`, () => {
      assert.equal(parseAddress(`서울 구로구 ${street}`).buildingKey, expected);
    });
  }

  it('takes an omitted region from the hint', () => {
    const { address } = parseAddress('광주시 배움로 1', '경기도교육청');

    assert.equal(address, '경기도 광주시 배움로 1');
  });

  for (const text of [
    '',
    '경기도',
    '경기도 배움로 1',
    '평택시 배움로 1',
    '1 Main Road Singapore',
  ]) {
    it(`rejects "${text}"`, () => {
      assert.equal(parseAddress(text), null);
    });
  }
});

describe('parseAddress properties', () => {
  const options = { seed: 1, numRuns: 500 };
  const regions = fc.constantFrom(...REGIONS);
  const districts = fc.stringMatching(/^[가나다라]{1,3}[시군구]$/);
  const streets = fc.stringMatching(/^[가나다]{2,4}(로|길|로[1-9]\d?번길) [1-9]\d{0,2}(-[1-9])?$/);

  it('gives every spelling of an address the same building key', () => {
    const spellings = fc.record({
      prefix: fc.constantFrom('', ' ', '(본교) ', '03000 '),
      space: fc.constantFrom(' ', '  ', '\t', '\u3000'),
      suffix: fc.constantFrom('', '(가나동)', ' , 2층', ' 가온초등학교'),
    });
    fc.assert(
      fc.property(regions, districts, streets, spellings, (region, district, street, spelling) => {
        const { prefix, space, suffix } = spelling;
        const text = prefix + [region.shortName, district, '가나읍', street].join(space) + suffix;

        const { buildingKey } = parseAddress(text);

        assert.equal(buildingKey, parseAddress(`${region.name} ${district} ${street}`).buildingKey);
      }),
      options,
    );
  });

  it('keeps the whole road and building number in the key', () => {
    fc.assert(
      fc.property(regions, districts, streets, (region, district, street) => {
        const { buildingKey } = parseAddress(`${region.name} ${district} ${street}`);

        assert.equal(buildingKey.split(' ').at(-1), street.replace(' ', ''));
      }),
      options,
    );
  });

  it('finds the region whatever follows the district', () => {
    fc.assert(
      fc.property(regions, districts, fc.string({ unit: 'grapheme' }), (region, district, text) => {
        assert.equal(parseAddress(`${region.name} ${district} ${text}`).region, region.code);
      }),
      options,
    );
  });
});
