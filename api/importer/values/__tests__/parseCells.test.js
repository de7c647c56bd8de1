import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { parseCoordinate, parseCount } from '../parseCells.js';

describe('parseCoordinate', () => {
  for (const [text, expected] of [
    ['37.5712345678', 37.57123],
    ['37,57123', 37.57123],
    ['３７.５７１２３', 37.57123],
    ['3.757123E+01', 37.57123],
    ['3.76E+01', undefined],
    ['약 37.5', undefined],
    ['', undefined],
  ]) {
    it(`reads "${text}" as ${expected}`, () => {
      assert.equal(parseCoordinate(text), expected);
    });
  }
});

describe('parseCount', () => {
  for (const [text, expected] of [
    ['0', 0],
    ['12.0', 12],
    ['１２', 12],
    ['1.5', undefined],
    ['1,000', undefined],
    ['-', undefined],
    ['', undefined],
  ]) {
    it(`reads "${text}" as ${expected}`, () => {
      assert.equal(parseCount(text), expected);
    });
  }
});
