import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { createSearchIndex, findDistrictCenters, listDistricts } from '../index.js';
import { buildCenter, buildClass } from '../test/builders.js';
import { listNames } from '../test/searchFixture.js';

describe('listDistricts', () => {
  it('lists each district of the region once, sorted', () => {
    const searchIndex = createSearchIndex([
      buildClass({ region: '11', district: '종로구' }),
      buildClass({ region: '11', district: '노원구' }),
      buildClass({ region: '11', district: '종로구' }),
      buildClass({ region: '26', district: '동래구' }),
    ]);

    assert.deepEqual(listDistricts(searchIndex, '11'), ['노원구', '종로구']);
  });

  it('lists a served district that has no institution', () => {
    const center = buildCenter({ district: '종로구', servedDistricts: ['용산구', '종로구'] });

    assert.deepEqual(listDistricts(createSearchIndex([center]), '11'), ['용산구', '종로구']);
  });

  it('lists only the districts of the given kind', () => {
    const searchIndex = createSearchIndex([
      buildClass({ district: '노원구' }),
      buildCenter({ servedDistricts: ['용산구'] }),
    ]);

    assert.deepEqual(listDistricts(searchIndex, '11', 'class'), ['노원구']);
  });

  it('skips a record without a district', () => {
    const searchIndex = createSearchIndex([buildClass({ district: undefined })]);

    assert.deepEqual(listDistricts(searchIndex, '11'), []);
  });
});

describe('findDistrictCenters', () => {
  const searchIndex = createSearchIndex(
    [
      ['경남', '48', 'provincial', undefined],
      ['마산', '48', 'district', ['창원시']],
      ['서울중부', '11', 'district', ['종로구', '중구']],
      ['세종', '36', 'provincial', undefined],
      ['인천남부', '28', 'district', ['중구', '제물포구']],
      ['진해', '48', 'district', ['창원시']],
      ['창원', '48', 'district', ['창원시']],
    ].map(([name, region, category, servedDistricts]) =>
      buildCenter({ name, region, category, servedDistricts }),
    ),
  );

  for (const [description, region, district, expectedNames] of [
    ['the center of a district whose name another region shares', '11', '중구', ['서울중부']],
    ['all centers of a district', '48', '창원시', ['마산', '진해', '창원']],
    ['a center by the former name of its district', '28', '중구', ['인천남부']],
    ['a center by the current name of its district', '28', '제물포구', ['인천남부']],
    ['the provincial center where no center serves the district', '36', '세종시', ['세종']],
    ['the provincial center for an unknown district', '48', undefined, ['경남']],
    ['nothing in a region without centers', '50', '제주시', []],
  ]) {
    it(`finds ${description}`, () => {
      const centers = findDistrictCenters(searchIndex, { region, district });

      assert.deepEqual(listNames(centers), expectedNames);
    });
  }
});
