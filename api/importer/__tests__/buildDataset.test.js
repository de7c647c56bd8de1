import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import {
  buildCenterRow,
  buildDisabilityAreaRow,
  buildKindergartenRow,
  buildLocationRow,
  buildSpecialSchoolRow,
} from '../test/rowBuilders.js';
import { buildFixture } from '../test/sourceFixture.js';

describe('buildDataset', () => {
  it('builds a special school', async () => {
    const { findByName } = await buildFixture({
      schools: [buildSpecialSchoolRow({ 위도: '37.5712345678', 경도: '126.9812399' })],
      disabilityAreas: [buildDisabilityAreaRow()],
    });

    assert.deepEqual(findByName('한빛학교'), {
      id: 's-S1',
      kind: 'school',
      name: '한빛학교',
      disabilityAreas: ['hearing'],
      category: 'special school',
      address: '서울특별시 종로구 배움로 12',
      region: '11',
      district: '종로구',
      lat: 37.57123,
      lon: 126.98124,
      homepage: 'https://gaon.example/',
      phone: '02-555-0101',
      fax: '02-555-0102',
      ownership: 'public',
      statisticsYear: 2020,
    });
  });

  it('builds a kindergarten class', async () => {
    const { findByName } = await buildFixture({ kindergartens: [buildKindergartenRow()] });

    assert.deepEqual(findByName('새싹유치원'), {
      id: 'c-38e2a5230e3e',
      kind: 'class',
      name: '새싹유치원',
      disabilityAreas: [],
      category: 'kindergarten',
      address: '서울특별시 종로구 새싹길 3',
      region: '11',
      district: '종로구',
      lat: 37.58,
      lon: 126.97,
      homepage: 'http://saessak.example/',
      phone: '02-555-0103',
      fax: null,
      ownership: 'private',
      specialClassCount: 1,
      specialClassStudentCount: 4,
      statisticsYear: 2025,
    });
  });

  it('builds a centre from the official layout, which has no coordinates', async () => {
    const { findByName } = await buildFixture({ centers: [buildCenterRow()] });

    assert.deepEqual(findByName('나래지원센터'), {
      id: 'e-f174d52fd474',
      kind: 'center',
      name: '나래지원센터',
      disabilityAreas: [],
      category: 'district',
      address: '서울특별시 종로구 나래로 7',
      region: '11',
      district: '종로구',
      lat: null,
      lon: null,
      homepage: 'http://narae.example/special',
      phone: '02-555-0104',
      fax: '02-555-0105',
      servedDistricts: [],
    });
  });

  it('categorises the centre of a regional office as provincial', async () => {
    const { findByName } = await buildFixture({
      centers: [buildCenterRow({ 교육청: '서울특별시교육청' })],
    });

    assert.equal(findByName('나래지원센터').category, 'provincial');
  });

  for (const column of ['폐교여부', '휴교여부']) {
    it(`drops a school whose ${column} is Y`, async () => {
      const { findByName } = await buildFixture({
        schools: [buildSpecialSchoolRow({ [column]: 'Y' })],
      });

      assert.equal(findByName('한빛학교'), undefined);
    });
  }

  it('reports a school whose closure flag is neither Y nor N', async () => {
    const { problemTypes } = await buildFixture({
      schools: [buildSpecialSchoolRow({ 폐교여부: '폐교' })],
    });

    assert.deepEqual(problemTypes, ['malformed-row']);
  });

  it('drops a kindergarten without special classes', async () => {
    const { findByName } = await buildFixture({
      kindergartens: [buildKindergartenRow({ 특수학급수: '0' })],
    });

    assert.equal(findByName('새싹유치원'), undefined);
  });

  it('keeps no personal name', async () => {
    const { institutions, problems } = await buildFixture({
      kindergartens: [buildKindergartenRow({ 전화번호: '없음' })],
      disabilityAreas: [buildDisabilityAreaRow()],
    });

    assert.doesNotMatch(JSON.stringify([institutions, problems]), /홍길동|성춘향|이몽룡/);
  });

  it('sorts by name', async () => {
    const { institutions } = await buildFixture({
      kindergartens: ['다솜', '가람', '나무'].map((name) =>
        buildKindergartenRow({ 유치원명: name }),
      ),
    });

    assert.deepEqual(institutions.map(({ name }) => name).slice(0, 3), ['가람', '나무', '다솜']);
  });
});

describe('school addresses', () => {
  for (const [roadAddress, detail, expectedStreet] of [
    ['서울특별시 종로구 배움로 12', ', 한빛학교 (배움동,한빛학교)', '배움로 12 (배움동)'],
    ['서울특별시 종로구 배움로', ', 12 (배움동)', '배움로 12 (배움동)'],
    ['서울특별시 종로구 배움로 12', ', 03000', '배움로 12'],
    ['종로구 배움로 12', '', '배움로 12'],
    ['', '', '배움동 1-1번지'],
  ]) {
    it(`joins "${roadAddress}" and "${detail}" into ${expectedStreet}`, async () => {
      const { findByName } = await buildFixture({
        schools: [
          buildSpecialSchoolRow({ '학교도로명 주소': roadAddress, '학교도로명 상세주소': detail }),
        ],
      });

      assert.equal(findByName('한빛학교').address, `서울특별시 종로구 ${expectedStreet}`);
    });
  }

  it('restores a split side street that the location file confirms', async () => {
    const { findByName } = await buildFixture({
      schools: [buildSpecialSchoolRow({ '학교도로명 상세주소': ', 6-7' })],
      locations: [
        buildLocationRow({ 학교명: '한빛학교', 소재지도로명주소: '서울 종로구 배움로12번길 6-7' }),
      ],
    });

    assert.equal(findByName('한빛학교').address, '서울특별시 종로구 배움로12번길 6-7');
  });

  it('reports an address without a district', async () => {
    const { problemTypes } = await buildFixture({
      schools: [buildSpecialSchoolRow({ '학교도로명 주소': '배움로 12' })],
    });

    assert.deepEqual(problemTypes, ['invalid-address']);
  });
});
