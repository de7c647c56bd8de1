import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import pick from 'lodash/pick.js';

import { buildClassCountRow, buildSchoolRow } from '../test/rowBuilders.js';
import { buildFixture, formatCsv } from '../test/sourceFixture.js';

function getStatistics({ specialClassCount, specialClassStudentCount, statisticsYear }) {
  return [specialClassCount, specialClassStudentCount, statisticsYear];
}

describe('class counts', () => {
  it('joins the counts and the year of the file name by school code', async () => {
    const { findByName } = await buildFixture({
      schools: [buildSchoolRow()],
      classCounts: [buildClassCountRow({ 학교명: '옛이름초등학교' })],
    });

    assert.deepEqual(getStatistics(findByName('가온초등학교')), [2, 9, 2022]);
  });

  it('reads the 학교 현황 export', async () => {
    const identity = pick(
      buildClassCountRow(),
      '지역',
      '정보공시 학교코드',
      '학교명',
      '학교급코드',
    );
    const row = { ...identity, 특수학급: '1', '학급수(계)': '25(1)', '학생수(계)': '469(6)' };

    const { findByName } = await buildFixture({
      schools: [buildSchoolRow()],
      files: { '2025년도_학교현황_20260301.csv': formatCsv([row]) },
    });

    assert.deepEqual(getStatistics(findByName('가온초등학교')), [1, 6, 2025]);
  });

  for (const [levelCode, category] of [
    ['02', 'elementary'],
    ['3', 'middle'],
    ['04', 'high'],
  ]) {
    it(`reads level code ${levelCode} as ${category}`, async () => {
      const { findByName } = await buildFixture({
        schools: [buildSchoolRow({ 학교급코드: levelCode })],
        classCounts: [buildClassCountRow()],
      });

      assert.equal(findByName('가온초등학교').category, category);
    });
  }

  it('drops a school with no special class', async () => {
    const { findByName, problemTypes } = await buildFixture({
      schools: [buildSchoolRow()],
      classCounts: [buildClassCountRow({ '특수학급 학급수': '0' })],
    });

    assert.equal(findByName('가온초등학교'), undefined);
    assert.deepEqual(problemTypes, []);
  });

  for (const [description, classCounts] of [
    ['has no row', []],
    ['has an unreadable count', [buildClassCountRow({ '특수학급 학급수': '#N/A' })]],
    ['is excluded from the statistics', [buildClassCountRow({ 제외여부: 'Y' })]],
  ]) {
    it(`reports a school that ${description}`, async () => {
      const { problemTypes } = await buildFixture({ schools: [buildSchoolRow()], classCounts });

      assert.deepEqual(problemTypes, ['missing-class-count']);
    });
  }

  it('joins by district and name when the school code has changed', async () => {
    const { findByName, problemTypes } = await buildFixture({
      schools: [
        buildSchoolRow({ 학교명: '대구가온초등학교', '학교도로명 주소': '대구 군위군 배움로 1' }),
      ],
      classCounts: [buildClassCountRow({ '정보공시 학교코드': 'S0', 지역: '경상북도 군위군' })],
    });

    assert.equal(findByName('대구가온초등학교').specialClassCount, 2);
    assert.ok(problemTypes.includes('matched-by-name'));
  });

  it('does not join a namesake in another district', async () => {
    const { problemTypes } = await buildFixture({
      schools: [buildSchoolRow()],
      classCounts: [buildClassCountRow({ '정보공시 학교코드': 'S0', 지역: '서울특별시 중구' })],
    });

    assert.deepEqual(problemTypes, ['unmatched-row', 'missing-class-count']);
  });

  it('reports a file name without a year', async () => {
    const { findByName, problemTypes } = await buildFixture({
      schools: [buildSchoolRow()],
      files: { 'classes.csv': formatCsv([buildClassCountRow()]) },
    });

    assert.equal(findByName('가온초등학교').statisticsYear, undefined);
    assert.ok(problemTypes.includes('missing-year'));
  });
});
