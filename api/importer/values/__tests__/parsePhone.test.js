import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { REGIONS } from '@baeumgil/core';
import fc from 'fast-check';

import { parsePhone } from '../parsePhone.js';

const CASES_BY_BEHAVIOR = {
  'keeps the first number alone': [
    ['032-467-1833~6', '032-467-1833'],
    ['051-512-0710∼1', '051-512-0710'],
    ['062-370-7172-3', '062-370-7172'],
    ['031-487-3647,8', '031-487-3647'],
    ['02-555-0101 (내선 212)', '02-555-0101'],
    ['031-555-0101 031-555-0102', '031-555-0101'],
    ['(교)555-0101/(행)555-0102', '031-555-0101'],
  ],
  'converts to national form': [
    ['82-31-957-8724', '031-957-8724'],
    ['+82 (0)2 555 0101', '02-555-0101'],
    ['(053)232-8046', '053-232-8046'],
    ['051-7908-700', '051-790-8700'],
    ['0508-4262-6829', '0508-4262-6829'],
    ['0303-0555-0101', '0303-0555-0101'],
    ['1670-1005', '1670-1005'],
    ['07055550101', '070-5555-0101'],
    ['０２－５５５－０１０１', '02-555-0101'],
    ['02–555–0101', '02-555-0101'],
  ],
  'restores a lost prefix': [
    ['629-0913', '031-629-0913'],
    ['820-0101', '031-820-0101'],
    ['315550101', '031-555-0101'],
    ['255550101', '02-5555-0101'],
    ['7055550101', '070-5555-0101'],
  ],
  'rejects what is not one certain number': [
    ['031-', null],
    ['043-000-0000', null],
    ['032-111-1111', null],
    ['031-114', null],
    ['8.64E+12', null],
    ['3.155501E+08', null],
    ['043-555-01010', null],
    ['25550101', null],
    ['255-555-0101', null],
    ['86-10-5555-0101', null],
    ['2026-03-01', null],
    ['없음', null],
    ['', null],
  ],
};

describe('parsePhone', () => {
  for (const [behavior, cases] of Object.entries(CASES_BY_BEHAVIOR)) {
    for (const [text, expected] of cases) {
      it(`${behavior}: "${text}"`, () => {
        assert.equal(parsePhone(text, '031'), expected);
      });
    }
  }
});

describe('parsePhone properties', () => {
  const options = { seed: 1, numRuns: 500 };
  const numberGroups = fc.tuple(
    fc.constantFrom(...REGIONS.map((region) => region.areaCode)),
    fc.stringMatching(/^[2-9]\d{2,3}$/),
    fc.stringMatching(/^\d{4}$/),
  );
  const separators = fc.constantFrom('-', ' ', '.', ')', ' - ', '');
  const suffixes = fc.stringMatching(/^(~|∼|-|,|, |\/|\.| | 내선 )\d{1,4}$/);

  it('reads the same number under any separator and suffix', () => {
    fc.assert(
      fc.property(numberGroups, separators, suffixes, (groups, separator, suffix) => {
        assert.equal(parsePhone(groups.join(separator) + suffix, '064'), groups.join('-'));
      }),
      options,
    );
  });

  it('never invents a subscriber number', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^0?(\d{2,5}[-~, )]?){2,5}$/), (text) => {
        const subscriberDigits = parsePhone(text, '031')?.split('-').slice(-2).join('') ?? '';

        assert.ok(text.replace(/\D/g, '').includes(subscriberDigits));
      }),
      options,
    );
  });

  it('returns null or a number that it parses unchanged', () => {
    const texts = fc.oneof(fc.string({ unit: 'grapheme' }), fc.stringMatching(/^0?[\d-]{7,13}$/));
    fc.assert(
      fc.property(texts, (text) => {
        const phone = parsePhone(text, '031');

        assert.equal(phone && parsePhone(phone, '02'), phone);
      }),
      options,
    );
  });
});
