import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { buildDisabilityAreaRow, buildSpecialSchoolRow } from '../test/rowBuilders.js';
import { buildFixture } from '../test/sourceFixture.js';

describe('disability areas', () => {
  it('merges the rows of one school', async () => {
    const { findByName } = await buildFixture({
      schools: [buildSpecialSchoolRow()],
      disabilityAreas: [buildDisabilityAreaRow({ 장애영역: '정신지체' }), buildDisabilityAreaRow()],
    });

    assert.deepEqual(findByName('한빛학교').disabilityAreas, ['hearing', 'intellectual']);
  });

  it('joins a renamed school by its address', async () => {
    const { findByName } = await buildFixture({
      schools: [buildSpecialSchoolRow()],
      disabilityAreas: [buildDisabilityAreaRow({ 기관명: '옛빛학교' })],
    });

    assert.deepEqual(findByName('한빛학교').disabilityAreas, ['hearing']);
  });

  it('joins a 광주 school that is listed under the merged region', async () => {
    const { findByName } = await buildFixture({
      schools: [buildSpecialSchoolRow({ '학교도로명 주소': '광주광역시 북구 배움로 1' })],
      disabilityAreas: [buildDisabilityAreaRow({ 시도: '전남광주통합특별시', 주소: '' })],
    });

    assert.deepEqual(findByName('한빛학교').disabilityAreas, ['hearing']);
  });

  it('does not join a namesake in another region', async () => {
    const { findByName, problemTypes } = await buildFixture({
      schools: [buildSpecialSchoolRow()],
      disabilityAreas: [buildDisabilityAreaRow({ 시도: '경기', 주소: '' })],
    });

    assert.deepEqual(findByName('한빛학교').disabilityAreas, []);
    assert.ok(problemTypes.includes('unmatched-row'));
  });

  it('reports a school whose row names no known area', async () => {
    const { problemTypes } = await buildFixture({
      schools: [buildSpecialSchoolRow()],
      disabilityAreas: [buildDisabilityAreaRow({ 장애영역: '기타' })],
    });

    assert.ok(problemTypes.includes('missing-disability-area'));
  });
});
