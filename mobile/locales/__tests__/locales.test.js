import {
  CENTER_CATEGORIES,
  DISABILITY_TYPES,
  OWNERSHIP_TYPES,
  REGION_CODES,
  SCHOOL_LEVELS,
} from '@baeumgil/core';

import en from '../en.json';
import ko from '../ko.json';

/** Returns `[key, sorted placeholder names]` for each string. Korean has no singular (`_one`). */
function listPlaceholdersByKey(messages, prefix = '') {
  return Object.entries(messages)
    .filter(([key]) => !key.endsWith('_one'))
    .flatMap(([key, value]) =>
      typeof value === 'string'
        ? [[prefix + key, (value.match(/(?<={{)\w+/g) ?? []).sort()]]
        : listPlaceholdersByKey(value, `${prefix}${key}.`),
    );
}

test('both locales have the same keys and placeholders', () => {
  expect(listPlaceholdersByKey(ko)).toEqual(listPlaceholdersByKey(en));
});

test.each([
  ['regions', REGION_CODES],
  ['disabilityAreas', DISABILITY_TYPES],
  ['disabilityChips', DISABILITY_TYPES],
  ['categories', [...SCHOOL_LEVELS, ...CENTER_CATEGORIES]],
  ['ownership', OWNERSHIP_TYPES],
])('%s translates every code', (groupName, codes) => {
  expect(Object.keys(ko[groupName])).toEqual(codes);
});
