import assert from 'node:assert/strict';
import { describe, it, mock } from 'node:test';

import {
  createSearchIndex,
  getInstitution,
  listInstitutions,
  prepareSearchIndex,
  searchInstitutions,
} from '../index.js';
import { buildClass, buildInstitution } from '../test/builders.js';

/** Creates an index whose one class counts the reads of its name. */
function createObservedIndex() {
  const getName = mock.fn(() => '가온초등학교');
  const observedClass = Object.defineProperty(buildClass(), 'name', { get: getName });
  return {
    searchIndex: createSearchIndex([observedClass, buildInstitution()]),
    getNameReadCount: () => getName.mock.callCount(),
  };
}

describe('getInstitution', () => {
  const searchIndex = createSearchIndex([buildClass(), buildInstitution()]);

  it('returns the institution with the id', () => {
    assert.equal(getInstitution(searchIndex, 's-0001').name, '한빛학교');
  });

  it('returns undefined for an unknown id', () => {
    assert.equal(getInstitution(searchIndex, 'constructor'), undefined);
  });
});

describe('listInstitutions', () => {
  const searchIndex = createSearchIndex([buildClass(), buildInstitution()]);

  it('lists one kind', () => {
    assert.deepEqual(listInstitutions(searchIndex, 'class'), [buildClass()]);
  });

  it('returns the same array on every call', () => {
    assert.equal(listInstitutions(searchIndex, 'class'), listInstitutions(searchIndex, 'class'));
  });
});

describe('search keys', () => {
  it('are not built for a blank query', () => {
    const { searchIndex, getNameReadCount } = createObservedIndex();

    searchInstitutions(searchIndex, { kind: 'class', query: '' });

    assert.equal(getNameReadCount(), 0);
  });

  it('are not built for a query of another kind', () => {
    const { searchIndex, getNameReadCount } = createObservedIndex();

    searchInstitutions(searchIndex, { kind: 'school', query: '한빛' });

    assert.equal(getNameReadCount(), 0);
  });

  it('are built by prepareSearchIndex', () => {
    const { searchIndex, getNameReadCount } = createObservedIndex();

    prepareSearchIndex(searchIndex, 'class');

    assert.equal(getNameReadCount(), 1);
  });

  it('are built once for successive queries', () => {
    const { searchIndex, getNameReadCount } = createObservedIndex();

    searchInstitutions(searchIndex, { kind: 'class', query: '가' });
    searchInstitutions(searchIndex, { kind: 'class', query: '가온' });

    assert.equal(getNameReadCount(), 1);
  });
});
