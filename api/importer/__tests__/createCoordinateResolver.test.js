import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import {
  buildCenterRow,
  buildClassCountRow,
  buildKindergartenRow,
  buildLocationRow,
  buildSchoolRow,
} from '../test/rowBuilders.js';
import { buildFixture } from '../test/sourceFixture.js';

const getPoint = ({ lat, lon }) => [lat, lon];

function buildKindergartenAt(area, [lat, lon]) {
  return buildKindergartenRow({ 주소: `${area} 새싹길 3`, 위도: lat, 경도: lon });
}

/** Builds enough kindergartens at one point to fix where `area` is. */
function buildDistrictRows(area, point) {
  return [1, 2, 3].map((index) => ({
    ...buildKindergartenAt(area, point),
    유치원명: `이웃${index}유치원`,
    주소: `${area} 이웃길 ${index}`,
  }));
}

describe('coordinates from the location file', () => {
  it('replace a distant source point when name and address match', async () => {
    const { findByName, problemTypes } = await buildFixture({
      schools: [buildSchoolRow({ 위도: '35.3', 경도: '126.92' })],
      classCounts: [buildClassCountRow()],
      locations: [buildLocationRow()],
    });

    assert.deepEqual(getPoint(findByName('가온초등학교')), [37.571, 126.981]);
    assert.ok(problemTypes.includes('replaced-coordinates'));
  });

  it('are not used for a school that has moved', async () => {
    const { findByName } = await buildFixture({
      schools: [buildSchoolRow()],
      classCounts: [buildClassCountRow()],
      locations: [buildLocationRow({ 소재지도로명주소: '서울특별시 종로구 옛터길 5' })],
    });

    assert.deepEqual(getPoint(findByName('가온초등학교')), [37.57, 126.98]);
  });

  it('apply to the attached kindergarten of a school', async () => {
    const name = '가온초등학교병설유치원';

    const { findByName } = await buildFixture({
      kindergartens: [buildKindergartenRow({ 유치원명: name, 주소: '서울 종로구 배움로 12' })],
      locations: [buildLocationRow()],
    });

    assert.deepEqual(getPoint(findByName(name)), [37.571, 126.981]);
  });
});

describe('implausible coordinates', () => {
  for (const [description, point] of [
    ['at zero', [0, 0]],
    ['with swapped axes', [126.97, 37.58]],
    ['250 km from the rest of the district', [35.3, 126.97]],
    ['among the institutions of another district 17 km away', [37.6, 127.16]],
  ]) {
    it(`are discarded and reported: ${description}`, async () => {
      const { findByName, problemTypes } = await buildFixture({
        kindergartens: [
          buildKindergartenAt('서울 종로구', point),
          ...buildDistrictRows('서울 종로구', [37.58, 126.97]),
          ...buildDistrictRows('경기 구리시', [37.6, 127.15]),
        ],
      });

      assert.deepEqual(getPoint(findByName('새싹유치원')), [null, null]);
      assert.ok(problemTypes.includes('invalid-coordinates'));
    });
  }

  for (const [description, area, districtPoint, point] of [
    ['an island 170 km away', '인천 옹진군', [37.25, 126.48], [37.97, 124.71]],
    ['a mountain village 45 km away', '강원 홍천군', [37.69, 127.89], [37.8, 128.39]],
  ]) {
    it(`do not include ${description}`, async () => {
      const { findByName } = await buildFixture({
        kindergartens: [
          buildKindergartenAt(area, point),
          ...buildDistrictRows(area, districtPoint),
        ],
      });

      assert.deepEqual(getPoint(findByName('새싹유치원')), point);
    });
  }
});

describe('centre coordinates', () => {
  const hostedCenterRow = buildCenterRow({ 기관주소: '서울 종로구 배움로 12 , 별관 1층 (배움동)' });

  it('come from a school at the same address', async () => {
    const { findByName } = await buildFixture({
      schools: [buildSchoolRow()],
      centers: [hostedCenterRow],
    });

    assert.deepEqual(getPoint(findByName('나래지원센터')), [37.57, 126.98]);
  });

  it("do not inherit that school's implausible point", async () => {
    const { findByName } = await buildFixture({
      schools: [buildSchoolRow({ 위도: '0', 경도: '0' })],
      centers: [hostedCenterRow],
    });

    assert.deepEqual(getPoint(findByName('나래지원센터')), [null, null]);
  });

  it('come from the centre file when it has them', async () => {
    const { findByName } = await buildFixture({
      centers: [buildCenterRow({ 위도: '37.59', 경도: '126.99' })],
    });

    assert.deepEqual(getPoint(findByName('나래지원센터')), [37.59, 126.99]);
  });

  it('are reported as missing when only the building number differs from a school', async () => {
    const { problems } = await buildFixture({
      schools: [buildSchoolRow()],
      centers: [buildCenterRow({ 기관주소: '서울특별시 종로구 배움로 12-1' })],
    });

    assert.equal(problems.find(({ type }) => type === 'missing-coordinates').name, '나래지원센터');
  });
});
