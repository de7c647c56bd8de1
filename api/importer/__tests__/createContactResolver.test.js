import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import {
  buildKindergartenRow,
  buildSchoolRow,
  buildSpecialSchoolRow,
} from '../test/rowBuilders.js';
import { buildFixture } from '../test/sourceFixture.js';

describe('contacts', () => {
  for (const [address, phone, expected] of [
    ['인천광역시 부평구 새싹길 3', '629-0913', '032-629-0913'],
    ['경기도 수원시 새싹길 3', '315550101', '031-555-0101'],
  ]) {
    it(`completes ${phone} at ${address} to ${expected}`, async () => {
      const { findByName } = await buildFixture({
        kindergartens: [buildKindergartenRow({ 주소: address, 전화번호: phone })],
      });

      assert.equal(findByName('새싹유치원').phone, expected);
    });
  }

  it("prefers the district's area code to the region's", async () => {
    const address = '경기도 부천시 새싹길 3';

    const { findByName } = await buildFixture({
      schools: [buildSchoolRow({ '학교도로명 주소': address, 전화번호: '032-555-0101' })],
      kindergartens: [buildKindergartenRow({ 주소: address, 전화번호: '555-0103' })],
    });

    assert.equal(findByName('새싹유치원').phone, '032-555-0103');
  });

  it("keeps another region's area code when a second number of the district has it", async () => {
    const { findByName } = await buildFixture({
      kindergartens: [buildKindergartenRow({ 전화번호: '031-555-0103', 팩스번호: '031-555-0104' })],
    });

    assert.equal(findByName('새싹유치원').phone, '031-555-0103');
  });

  it("keeps another region's area code in a corrected number", async () => {
    const { findByName } = await buildFixture({
      schools: [buildSpecialSchoolRow()],
      corrections: [{ action: 'set', id: 's-S1', phone: '062-555-0103' }],
    });

    assert.equal(findByName('한빛학교').phone, '062-555-0103');
  });

  for (const [field, column, text] of [
    ['phone', '전화번호', '031-'],
    ['phone', '전화번호', '없음'],
    ['phone', '전화번호', '062-555-0103'],
    ['fax', '팩스번호', '8.64E+12'],
    ['homepage', '홈페이지', 'http://'],
  ]) {
    it(`discards and reports the ${field} "${text}"`, async () => {
      const { findByName, problems } = await buildFixture({
        kindergartens: [buildKindergartenRow({ [column]: text })],
      });

      assert.equal(findByName('새싹유치원')[field], null);
      assert.equal(problems.find(({ type }) => type === `invalid-${field}`).value, text);
    });
  }
});
