import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { EMPTY_FILTERS, filterInstitutions } from '../index.js';
import { buildCenter, buildClass, buildInstitution } from '../test/builders.js';

const VISUAL = { disabilityTypes: ['visual'] };

describe('filterInstitutions', () => {
  for (const [description, institution, filters] of [
    ['anything when no filter is set', buildInstitution({ disabilityAreas: [] }), {}],
    [
      'a school with any chosen type',
      buildInstitution({ disabilityAreas: ['hearing', 'physical'] }),
      { disabilityTypes: ['visual', 'physical'] },
    ],
    [
      'a school with no published area on request',
      buildInstitution({ disabilityAreas: [] }),
      { ...VISUAL, shouldIncludeUnconfirmedSchools: true },
    ],
    ['a class with no published types', buildClass({ disabilityAreas: [] }), VISUAL],
    ['a center under any type', buildCenter(), VISUAL],
    ['a class of a chosen level', buildClass({ category: 'high' }), { levels: ['middle', 'high'] }],
    ['a school under any level', buildInstitution(), { levels: ['middle'] }],
    [
      'an entry of the district',
      buildClass({ region: '11', district: '중구' }),
      { region: '11', district: '중구' },
    ],
  ]) {
    it(`keeps ${description}`, () => {
      const matches = filterInstitutions([institution], { ...EMPTY_FILTERS, ...filters });

      assert.deepEqual(matches, [institution]);
    });
  }

  for (const [description, institution, filters] of [
    ['a school of another type', buildInstitution({ disabilityAreas: ['hearing'] }), VISUAL],
    ['a school with no published area', buildInstitution({ disabilityAreas: [] }), VISUAL],
    ['a class that publishes another type', buildClass({ disabilityAreas: ['hearing'] }), VISUAL],
    ['a class of another level', buildClass({ category: 'high' }), { levels: ['middle'] }],
    [
      'an entry of another district',
      buildClass({ region: '11', district: '노원구' }),
      { region: '11', district: '중구' },
    ],
    [
      'an equally named district of another region',
      buildClass({ region: '26', district: '중구' }),
      { region: '11', district: '중구' },
    ],
  ]) {
    it(`drops ${description}`, () => {
      assert.deepEqual(filterInstitutions([institution], { ...EMPTY_FILTERS, ...filters }), []);
    });
  }
});
