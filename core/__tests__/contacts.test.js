import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import fc from 'fast-check';

import { REGIONS, toDialableDigits, toWebUrl } from '../index.js';

describe('toDialableDigits', () => {
  for (const [phone, expected] of [
    ['02-555-0101', '025550101'],
    ['025550101', '025550101'],
    ['(02) 555-0101', '025550101'],
    ['+82-2-555-0101', '025550101'],
    ['031.5555.0101', '03155550101'],
    ['070-5555-0101', '07055550101'],
    ['0505-555-0101', '05055550101'],
    ['0303-0555-0101', '030305550101'],
    ['1588-0101', '15880101'],
    ['032-467-1833~6', '0324671833'],
    ['062-370-7172-3', '0623707172'],
    ['02-555-0101, 02-555-0102', '025550101'],
    ['02-555-0101(내선 3)', '025550101'],
    ['555-0101', null],
    ['02-555-010', null],
    ['02-555-01012', null],
    ['없음', null],
    ['', null],
    [null, null],
  ]) {
    it(`returns ${expected} for ${JSON.stringify(phone)}`, () => {
      assert.equal(toDialableDigits(phone), expected);
    });
  }

  it('never appends the digits of a range or extension', () => {
    const property = fc.property(
      fc.constantFrom(...REGIONS.map((region) => region.areaCode)),
      fc.stringMatching(/^\d{3,4}$/),
      fc.stringMatching(/^\d{4}$/),
      fc.stringMatching(/^[~,/( -]\d{1,4}$/),
      (areaCode, exchange, line, suffix) => {
        const digits = toDialableDigits(`${areaCode}-${exchange}-${line}${suffix}`);

        assert.equal(digits, areaCode + exchange + line);
      },
    );

    fc.assert(property, { seed: 20260501, numRuns: 200 });
  });
});

describe('toWebUrl', () => {
  for (const text of [
    'http://hanbit.example',
    'HTTPS://hanbit.example:8443/main.do?id=1#top',
    'https://한빛학교.example/소개',
  ]) {
    it(`accepts ${text}`, () => {
      assert.equal(toWebUrl(text), text);
    });
  }

  for (const text of [
    'hanbit.example',
    'http://',
    'http://hanbit .example',
    'http://http://hanbit.example',
    'https://hanbit.example@other.example',
    'javascript:alert(1)//https://hanbit.example',
    'tel:025550101',
    '',
    null,
  ]) {
    it(`rejects ${JSON.stringify(text)}`, () => {
      assert.equal(toWebUrl(text), null);
    });
  }
});
