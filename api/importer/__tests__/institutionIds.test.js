import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { buildClassCountRow, buildKindergartenRow, buildSchoolRow } from '../test/rowBuilders.js';
import { buildFixture } from '../test/sourceFixture.js';

async function buildKindergartens(...overrideList) {
  const { institutions } = await buildFixture({
    kindergartens: overrideList.map(buildKindergartenRow),
  });
  return institutions.filter(({ name }) => name.startsWith('새싹'));
}

describe('institution ids', () => {
  it('come from the school code', async () => {
    const { findByName } = await buildFixture({
      schools: [buildSchoolRow()],
      classCounts: [buildClassCountRow()],
    });

    assert.equal(findByName('가온초등학교').id, 'c-S1');
  });

  it("survive a move within the district, the region's new name and respacing", async () => {
    const [original] = await buildKindergartens({ 주소: '강원도 춘천시 새싹길 3' });

    const [changed] = await buildKindergartens({
      유치원명: '새싹 유치원',
      주소: '강원특별자치도 춘천시 배움로 9',
    });

    assert.equal(changed.id, original.id);
  });

  it('differ for namesakes in one district', async () => {
    const [first, second] = await buildKindergartens({}, { 주소: '서울 종로구 배움로 9' });

    assert.notEqual(first.id, second.id);
  });

  for (const [description, overrides] of [
    ['namesakes in one district', { 주소: '서울 종로구 배움로 9' }],
    ['conflicting duplicates', { 전화번호: '02-555-0199' }],
    ['two spellings of one address', { 주소: '서울 종로구 새싹길 3 (배움동)' }],
  ]) {
    it(`do not depend on the row order of ${description}`, async () => {
      const expected = await buildKindergartens({}, overrides);

      assert.deepEqual(await buildKindergartens(overrides, {}), expected);
    });
  }

  for (const [description, overrides] of [
    ['a repeated row', {}],
    ['another spelling of the address', { 주소: '서울 종로구 새싹길 3 (배움동)' }],
  ]) {
    it(`are not issued for ${description}`, async () => {
      const { institutions, problemTypes } = await buildFixture({
        kindergartens: [buildKindergartenRow(), buildKindergartenRow(overrides)],
      });

      assert.equal(institutions.filter(({ name }) => name === '새싹유치원').length, 1);
      assert.ok(problemTypes.includes('duplicate-row'));
    });
  }
});
