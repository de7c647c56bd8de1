import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { parseHomepage } from '../parseHomepage.js';

describe('parseHomepage', () => {
  for (const [text, expected] of [
    ['https://gaon.example/main.do?id=1', 'https://gaon.example/main.do?id=1'],
    ['gaon.example', 'http://gaon.example/'],
    ['gaon.example:451/home', 'http://gaon.example:451/home'],
    ['홈페이지https://gaon.example', 'https://gaon.example/'],
    ['홈페이지www.gaon.example', 'http://www.gaon.example/'],
    ['홈페이지: gaon.example', 'http://gaon.example/'],
    ['？？http://gaon.example/', 'http://gaon.example/'],
    ['http://https://gaon.example', 'https://gaon.example/'],
    ['htp://gaon.example', 'http://gaon.example/'],
    ['http;//gaon.example', 'http://gaon.example/'],
    ['https:gaon.example', 'https://gaon.example/'],
    ['http:// www. gaon..example.', 'http://www.gaon.example/'],
    ['https://gaon.example/ahttps://gaon.example/a', 'https://gaon.example/a'],
    ['http://gaon.example/a, http://blog.example', 'http://gaon.example/a'],
    ['http://gaon.example (초등학교 누리집)', 'http://gaon.example/'],
    ["<a href='https://gaon.example/a'>가온</a>", 'https://gaon.example/a'],
    ['http://gaon.example/?a=1&amp;amp;b=2', 'http://gaon.example/?a=1&b=2'],
    ['www.가온유치원.example', 'http://www.가온유치원.example/'],
  ]) {
    it(`reads "${text}" as ${expected}`, () => {
      assert.equal(parseHomepage(text), expected);
    });
  }

  for (const text of [
    '',
    'http://',
    '없음',
    '서울특별시 종로구 배움로 12',
    '서울특별시 강북구 4.19로 8',
    'javascript:alert(document.cookie)',
    'javascript:location="http://gaon.example"',
    'ftp://gaon.example',
    'office@gaon.example',
    'http://gaon.es.k',
    'http://gaon.es.',
    'http://www.ga on.example',
    'http://gaon.example:99999',
  ]) {
    it(`rejects "${text}"`, () => {
      assert.equal(parseHomepage(text), null);
    });
  }
});
