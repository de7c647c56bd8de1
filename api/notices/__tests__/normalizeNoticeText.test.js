import assert from 'node:assert/strict';
import { test } from 'node:test';

import { normalizeNoticeText } from '../normalizeNoticeText.js';

test('trims, composes Hangul and converts line ends', () => {
  const text = normalizeNoticeText({ title: ' 안내 '.normalize('NFD'), body: '첫째\r\n둘째\r\n' });

  assert.deepEqual(text, { title: '안내', body: '첫째\n둘째' });
});

test('accepts 80 and 2,000 characters, counted as code points', () => {
  const draft = { title: '📢'.repeat(80), body: '가'.repeat(2000) };

  assert.deepEqual(normalizeNoticeText(draft), draft);
});

for (const [overrides, message] of [
  [{ title: '가'.repeat(81) }, 'The title has 81 characters; the limit is 80.'],
  [{ body: '가'.repeat(2001) }, 'The body has 2001 characters; the limit is 2000.'],
  [{ title: ' ' }, 'The title is empty.'],
  [{ body: '\n' }, 'The body is empty.'],
  [{ title: '첫째\n둘째' }, 'The title must be a single line.'],
  [{ body: '본\0문' }, 'The body contains a control character.'],
  [{ title: '\uFFFDȳ\uFFFD' }, 'The title is not UTF-8 text.'],
]) {
  test(`rejects with "${message}"`, () => {
    const draft = { title: '안내', body: '본문', ...overrides };

    assert.throws(() => normalizeNoticeText(draft), { name: 'OperatorError', message });
  });
}
