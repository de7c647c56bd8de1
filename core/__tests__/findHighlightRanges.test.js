import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { findHighlightRanges } from '../index.js';

describe('findHighlightRanges', () => {
  it('returns offsets with an exclusive end', () => {
    assert.deepEqual(findHighlightRanges('서울농학교', '농학'), [{ start: 2, end: 4 }]);
  });

  for (const [description, text, query, expectedParts] of [
    ['ignores spaces in the query', '서울농학교', '서울 농', ['서울농']],
    ['spans spaces in the text', 'Hanbit School', 'bitsch', ['bit Sch']],
    ['spans punctuation in the text', '다솜중학교(분교)', '학교분교', ['학교(분교']],
    ['ignores case and width', '군포e비즈니스', 'Ｅ비즈', ['e비즈']],
    ['accepts a query in NFD', '서울농학교', '서울'.normalize('NFD'), ['서울']],
    ['marks every occurrence', '서울대학교부설중학교', '학교', ['학교', '학교']],
    ['marks the words of an area query', '교동초등학교', '강릉 교동초', ['교동초']],
    ['marks words in text order', '서울농학교', '학교 서울', ['서울', '학교']],
    ['prefers the longer of two words', '교동초등학원', '교 교동초', ['교동초']],
    ['marks no single word beside a whole match', '교동초등학교', '교 동', ['교동']],
    ['marks nothing for initial consonants', '서울농학교', 'ㅅㅇ', []],
    ['marks nothing for a blank query', '서울농학교', ' ', []],
    ['marks nothing for a regular expression', '서울농학교', '.*', []],
    ['marks nothing for an oversized query', '서울농학교', '서울 '.repeat(50_000), []],
  ]) {
    it(description, () => {
      const parts = findHighlightRanges(text, query).map(({ start, end }) =>
        text.slice(start, end),
      );

      assert.deepEqual(parts, expectedParts);
    });
  }
});
