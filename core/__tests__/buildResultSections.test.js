import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { buildResultSections, EMPTY_FILTERS } from '../index.js';
import { buildClass, buildInstitution } from '../test/builders.js';

const ORIGIN = { lat: 37.5, lon: 127 };
const NEAR = buildInstitution({ id: 'near', lat: 37.51, lon: 127 });
const MIDDLE = buildInstitution({ id: 'middle', lat: 37.6, lon: 127 });
const FAR = buildInstitution({ id: 'far', lat: 38, lon: 127 });

const HEARING = buildInstitution({ id: 'hearing', disabilityAreas: ['hearing'] });
const VISUAL = buildInstitution({ id: 'visual', disabilityAreas: ['visual'] });
const UNCONFIRMED = buildInstitution({ id: 'unconfirmed', region: '11', disabilityAreas: [] });

function buildResult(institutionsByMatcher, { origin = null, ...filters } = {}) {
  const groups = Object.entries(institutionsByMatcher).map(([matcher, institutions]) => ({
    matcher,
    institutions,
  }));
  return buildResultSections(groups, { filters: { ...EMPTY_FILTERS, ...filters }, origin });
}

describe('buildResultSections', () => {
  it('joins substring and composing matches, and keeps area matches apart', () => {
    const { sections } = buildResult({ substring: [FAR], composing: [MIDDLE], area: [NEAR] });

    assert.deepEqual(sections, [
      { matchType: 'name', isUnconfirmed: false, institutions: [FAR, MIDDLE] },
      { matchType: 'area', isUnconfirmed: false, institutions: [NEAR] },
    ]);
  });

  it('keeps the order of a group without an origin', () => {
    const { sections } = buildResult({ similar: [FAR, NEAR] });

    assert.deepEqual(sections, [
      { matchType: 'similar', isUnconfirmed: false, institutions: [FAR, NEAR] },
    ]);
  });

  it('sorts each group by distance on its own', () => {
    const { sections } = buildResult(
      { substring: [FAR, MIDDLE], composing: [NEAR] },
      { origin: ORIGIN },
    );

    assert.deepEqual(sections[0].institutions, [MIDDLE, FAR, NEAR]);
  });

  it('omits a section that the filters empty', () => {
    const { sections } = buildResult(
      { substring: [VISUAL], area: [HEARING] },
      { disabilityTypes: ['hearing'] },
    );

    assert.deepEqual(sections, [
      { matchType: 'area', isUnconfirmed: false, institutions: [HEARING] },
    ]);
  });

  it('lists unconfirmed classes after every confirmed section', () => {
    const unconfirmed = buildClass({ disabilityAreas: [] });
    const confirmed = buildClass({ disabilityAreas: ['hearing'] });

    const { sections } = buildResult(
      { substring: [unconfirmed], area: [confirmed] },
      { disabilityTypes: ['hearing'] },
    );

    assert.deepEqual(sections, [
      { matchType: 'area', isUnconfirmed: false, institutions: [confirmed] },
      { matchType: 'name', isUnconfirmed: true, institutions: [unconfirmed] },
    ]);
  });

  it('counts unconfirmed schools instead of listing them', () => {
    const result = buildResult(
      { substring: [UNCONFIRMED, HEARING, VISUAL] },
      { disabilityTypes: ['hearing'] },
    );

    assert.deepEqual(result, {
      sections: [{ matchType: 'name', isUnconfirmed: false, institutions: [HEARING] }],
      totalCount: 1,
      hiddenUnconfirmedCount: 1,
    });
  });

  it('lists unconfirmed schools on request', () => {
    const result = buildResult(
      { substring: [UNCONFIRMED, HEARING] },
      { disabilityTypes: ['hearing'], shouldIncludeUnconfirmedSchools: true },
    );

    assert.deepEqual(result, {
      sections: [
        { matchType: 'name', isUnconfirmed: false, institutions: [HEARING] },
        { matchType: 'name', isUnconfirmed: true, institutions: [UNCONFIRMED] },
      ],
      totalCount: 2,
      hiddenUnconfirmedCount: 0,
    });
  });

  it('does not count an unconfirmed school that another filter drops', () => {
    const result = buildResult(
      { substring: [UNCONFIRMED] },
      { disabilityTypes: ['hearing'], region: '26' },
    );

    assert.equal(result.hiddenUnconfirmedCount, 0);
  });
});
