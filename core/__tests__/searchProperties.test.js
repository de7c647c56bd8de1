import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import fc from 'fast-check';

import { createSearchIndex, findHighlightRanges, searchInstitutions } from '../index.js';
import { buildInstitution } from '../test/builders.js';
import { listKeystrokeStates } from '../test/listKeystrokeStates.js';
import { findNamesByMatcher, SEARCH_FIXTURE } from '../test/searchFixture.js';

const PROPERTY_OPTIONS = { seed: 20260501, numRuns: 200 };

function createCharacterArbitrary(min, max) {
  return fc.integer({ min, max }).map((code) => String.fromCharCode(code));
}

const syllableArbitrary = createCharacterArbitrary(0xac00, 0xd7a3);
const nameArbitrary = fc.string({ unit: syllableArbitrary, minLength: 5, maxLength: 8 });
const queryArbitrary = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...'서울 맹학교'),
    fc.constantFrom(...'\\^$.*+?()[]{}|-%_＼（［＊\n'),
    createCharacterArbitrary(0x1100, 0x11ff),
    createCharacterArbitrary(0x3131, 0x318e),
    createCharacterArbitrary(0, 0xffff),
  ),
});

/** Returns the keystroke states of `name` at which neither name matcher finds it. */
function listUnmatchedStates(name) {
  const schools = [buildInstitution({ name })];
  return listKeystrokeStates(name).filter((query) => {
    const { substring, composing } = findNamesByMatcher('school', query, schools);
    return !substring && !composing;
  });
}

describe('typing a name on a 두벌식 keyboard', () => {
  it('is simulated with consonants that move to the next syllable', () => {
    assert.deepEqual(listKeystrokeStates('서울맹'), [
      'ㅅ',
      '서',
      '성',
      '서우',
      '서울',
      '서욺',
      '서울매',
      '서울맹',
    ]);
  });

  it('matches each fixture name at every keystroke', () => {
    assert.deepEqual(
      SEARCH_FIXTURE.flatMap(({ name }) => listUnmatchedStates(name)),
      [],
    );
  });

  it('matches any name at every keystroke', () => {
    const property = fc.property(nameArbitrary, (name) => {
      assert.deepEqual(listUnmatchedStates(name), []);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('a name with one edit', () => {
  it('still finds the institution', () => {
    const editArbitrary = fc.record({
      index: fc.nat(8),
      deleteCount: fc.nat(1),
      insertion: fc.string({ unit: syllableArbitrary, maxLength: 1 }),
    });
    const property = fc.property(nameArbitrary, editArbitrary, (name, edit) => {
      const query = [...name].toSpliced(edit.index, edit.deleteCount, edit.insertion).join('');
      const schools = [buildInstitution({ name })];

      assert.deepEqual(searchInstitutions(createSearchIndex(schools), { query }), schools);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('an arbitrary query', () => {
  it('lists no institution twice', () => {
    const searchIndex = createSearchIndex(SEARCH_FIXTURE);
    const property = fc.property(queryArbitrary, (query) => {
      const ids = searchInstitutions(searchIndex, { query }).map((match) => match.id);

      assert.deepEqual(ids, [...new Set(ids)]);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('has sorted and disjoint highlight ranges inside the text', () => {
    const property = fc.property(queryArbitrary, queryArbitrary, (prefix, query) => {
      const text = prefix + query + query;

      const ranges = findHighlightRanges(text, query);

      const offsets = [0, ...ranges.flatMap(({ start, end }) => [start, end]), text.length];
      assert.deepEqual(
        offsets,
        offsets.toSorted((left, right) => left - right),
      );
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
