import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { getRegion, isWithinBounds, KOREA_BOUNDS, REGION_CODES, REGIONS } from '../index.js';

describe('REGIONS', () => {
  it('has 17 distinct codes', () => {
    assert.equal(new Set(REGION_CODES).size, 17);
  });

  it('has no capital outside Korea', () => {
    const outsideRegions = REGIONS.filter(({ capital }) => !isWithinBounds(capital, KOREA_BOUNDS));

    assert.deepEqual(outsideRegions, []);
  });
});

describe('getRegion', () => {
  it('returns the region with the code', () => {
    assert.deepEqual(getRegion('43'), {
      code: '43',
      name: '충청북도',
      shortName: '충북',
      capital: { lat: 36.6357, lon: 127.4917 },
      areaCode: '043',
    });
  });

  it('returns undefined for a retired code', () => {
    assert.equal(getRegion('42'), undefined);
  });
});

describe('KOREA_BOUNDS', () => {
  for (const [name, lat, lon, isInside] of [
    ['백령도', 37.96, 124.63, true],
    ['마라도', 33.11, 126.27, true],
    ['독도', 37.24, 131.87, true],
    ['Tokyo', 35.68, 139.69, false],
    ['Qingdao', 36.07, 120.38, false],
    ['Naha', 26.21, 127.68, false],
    ['Harbin', 45.8, 126.53, false],
  ]) {
    it(`${isInside ? 'includes' : 'excludes'} ${name}`, () => {
      assert.equal(isWithinBounds({ lat, lon }, KOREA_BOUNDS), isInside);
    });
  }
});
