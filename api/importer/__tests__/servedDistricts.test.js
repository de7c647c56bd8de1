import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { buildCenterRow, buildKindergartenRow, buildSchoolRow } from '../test/rowBuilders.js';
import { buildFixture } from '../test/sourceFixture.js';

/** Takes `[area, office]` pairs and returns each centre's `servedDistricts`, in the given order. */
async function deriveServedDistricts({ schools, centers }) {
  const { findByName } = await buildFixture({
    schools: schools.map(([area, office, levelCode = '02'], index) =>
      buildSchoolRow({
        '정보공시 학교코드': `S${index}`,
        '학교도로명 주소': `${area} 배움로 1`,
        교육지원청: office,
        학교급코드: levelCode,
      }),
    ),
    centers: centers.map(([area, office], index) =>
      buildCenterRow({ 센터명: `센터${index}`, 기관주소: `${area} 나래로 1`, 교육청: office }),
    ),
  });
  return centers.map((_center, index) => findByName(`센터${index}`).servedDistricts);
}

describe('servedDistricts', () => {
  it("lists the districts of the office's elementary schools", async () => {
    const servedDistricts = await deriveServedDistricts({
      schools: [
        ['서울 중구', '서울특별시중부교육지원청'],
        ['서울 종로구', '서울특별시중부교육지원청'],
        ['서울 서초구', '교육부'],
      ],
      centers: [['서울 중구', '서울특별시중부교육지원청']],
    });

    assert.deepEqual(servedDistricts, [['종로구', '중구']]);
  });

  it("ignores the district of the centre's own address", async () => {
    const servedDistricts = await deriveServedDistricts({
      schools: [['전남 신안군', '전라남도신안교육지원청']],
      centers: [['전남 목포시', '전라남도신안교육지원청']],
    });

    assert.deepEqual(servedDistricts, [['신안군']]);
  });

  it('gives a provincial centre no district through its high schools', async () => {
    const servedDistricts = await deriveServedDistricts({
      schools: [['서울 중구', '서울특별시교육청', '04']],
      centers: [['서울 중구', '서울특별시교육청']],
    });

    assert.deepEqual(servedDistricts, [[]]);
  });

  it('assigns a district to the office of most of its schools', async () => {
    const centralOffice = ['서울 중구', '서울특별시중부교육지원청'];
    const easternOffice = ['서울 중구', '서울특별시동부교육지원청'];

    const servedDistricts = await deriveServedDistricts({
      schools: [easternOffice, centralOffice, centralOffice],
      centers: [centralOffice, easternOffice],
    });

    assert.deepEqual(servedDistricts, [['중구'], []]);
  });

  it('assigns 세종 to its provincial centre', async () => {
    const servedDistricts = await deriveServedDistricts({
      schools: [['세종특별자치시 조치원읍', '세종특별자치시교육청']],
      centers: [['세종특별자치시', '세종특별자치시교육청']],
    });

    assert.deepEqual(servedDistricts, [['세종시']]);
  });

  it('assigns 창원 to all three centres of its office', async () => {
    const servedDistricts = await deriveServedDistricts({
      schools: [['경남 창원시 의창구', '경상남도창원교육지원청']],
      centers: [
        ['경남 창원시 성산구', '창원교육지원청'],
        ['경남 창원시 진해구', '창원교육지원청'],
        ['경남 창원시 마산회원구', '창원교육지원청'],
      ],
    });

    assert.deepEqual(servedDistricts, [['창원시'], ['창원시'], ['창원시']]);
  });

  it("lists 인천's districts under their names from before and after July 2026", async () => {
    const offices = [
      ['인천 중구', '인천광역시남부교육지원청'],
      ['인천 검단구', '인천광역시서부교육지원청'],
    ];

    const servedDistricts = await deriveServedDistricts({ schools: offices, centers: offices });

    assert.deepEqual(servedDistricts, [
      ['동구', '영종구', '제물포구', '중구'],
      ['검단구', '서구', '서해구'],
    ]);
  });

  it('matches an office across the merger of 광주 and 전남', async () => {
    const servedDistricts = await deriveServedDistricts({
      schools: [['전남광주통합특별시 서구', '전남광주통합특별시광주서부교육지원청']],
      centers: [
        ['광주광역시 서구', '광주광역시서부교육지원청'],
        ['대전광역시 서구', '대전광역시서부교육지원청'],
      ],
    });

    assert.deepEqual(servedDistricts, [['서구'], []]);
  });

  it('reports once a district that no centre serves', async () => {
    const { problems } = await buildFixture({
      kindergartens: [buildKindergartenRow(), buildKindergartenRow({ 유치원명: '이웃유치원' })],
    });

    assert.deepEqual(
      problems.map(({ type, value }) => [type, value]),
      [['district-without-center', '서울특별시 종로구']],
    );
  });

  it('reports a local centre whose office has no school', async () => {
    const { problemTypes } = await buildFixture({ centers: [buildCenterRow()] });

    assert.ok(problemTypes.includes('center-without-district'));
  });
});
