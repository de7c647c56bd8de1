import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { parseDisabilityAreas } from '../parseDisabilityAreas.js';

describe('parseDisabilityAreas', () => {
  for (const [text, expected] of [
    ['청각장애', ['hearing']],
    ['정신지체', ['intellectual']],
    ['정신 지체', ['intellectual']],
    ['지체부자유', ['physical']],
    ['정서ㆍ행동장애', ['emotional']],
    ['발달지체', ['developmental']],
    ['시각, 지적', ['visual', 'intellectual']],
    ['지체장애/정신지체', ['intellectual', 'physical']],
    ['자폐성, 의사소통, 학습, 건강장애', ['autism', 'communication', 'learning', 'health']],
    ['기타', []],
  ]) {
    it(`reads "${text}" as [${expected}]`, () => {
      assert.deepEqual(parseDisabilityAreas(text), expected);
    });
  }
});
