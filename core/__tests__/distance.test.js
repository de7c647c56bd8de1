import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import fc from 'fast-check';

import {
  calculateDistanceMeters,
  findNearest,
  findWithinRadius,
  formatDistance,
  sortByDistance,
} from '../index.js';

const ORIGIN = { lat: 37.5, lon: 127 };
const NEAR = { lat: 37.505, lon: 127 };
const MIDDLE = { lat: 37.5, lon: 127.02 };
const FAR = { lat: 35.2, lon: 129 };
const UNLOCATED = { lat: null, lon: null };

describe('calculateDistanceMeters', () => {
  for (const [description, from, to, expectedMeters] of [
    ['equal points', ORIGIN, ORIGIN, 0],
    ['one degree of latitude', { lat: 37, lon: 127 }, { lat: 38, lon: 127 }, 111_195],
    ['one degree of longitude at 60° north', { lat: 60, lon: 0 }, { lat: 60, lon: 1 }, 55_597],
    ['a quarter of a great circle', { lat: 0, lon: 0 }, { lat: 45, lon: 90 }, 10_007_557],
  ]) {
    it(`returns ${expectedMeters} m for ${description}`, () => {
      assert.equal(Math.round(calculateDistanceMeters(from, to)), expectedMeters);
    });
  }
});

describe('formatDistance', () => {
  for (const [meters, expected] of [
    [0, '0 m'],
    [849.5, '850 m'],
    [999.4, '999 m'],
    [999.6, '1.0 km'],
    [1000, '1.0 km'],
    [1150, '1.2 km'],
    [325_040, '325.0 km'],
  ]) {
    it(`formats ${meters} as "${expected}"`, () => {
      assert.equal(formatDistance(meters), expected);
    });
  }
});

describe('sortByDistance', () => {
  it('sorts nearest first and entries without coordinates last', () => {
    const sorted = sortByDistance([UNLOCATED, FAR, NEAR, MIDDLE], ORIGIN);

    assert.deepEqual(sorted, [NEAR, MIDDLE, FAR, UNLOCATED]);
  });

  it('keeps the order of entries at one point', () => {
    const first = { ...NEAR, name: '가온초등학교' };
    const second = { ...NEAR, name: '가온초등학교병설유치원' };

    assert.deepEqual(sortByDistance([first, FAR, second], ORIGIN), [first, second, FAR]);
  });

  it('does not change its input', () => {
    const institutions = [FAR, NEAR];

    sortByDistance(institutions, ORIGIN);

    assert.deepEqual(institutions, [FAR, NEAR]);
  });
});

describe('findWithinRadius', () => {
  it('returns the entries inside the radius, nearest first', () => {
    assert.deepEqual(findWithinRadius([MIDDLE, UNLOCATED, FAR, NEAR], ORIGIN, 3000), [
      NEAR,
      MIDDLE,
    ]);
  });

  it('includes an entry due north at exactly the radius', () => {
    const radiusMeters = calculateDistanceMeters(ORIGIN, NEAR);

    assert.deepEqual(findWithinRadius([NEAR], ORIGIN, radiusMeters), [NEAR]);
  });

  it('equals a brute-force query', () => {
    const createDegreesArbitrary = (min, max) =>
      fc.integer({ min: min * 1e5, max: max * 1e5 }).map((value) => value / 1e5);
    const offsetArbitrary = createDegreesArbitrary(-0.125, 0.125);
    const property = fc.property(
      fc.record({ lat: createDegreesArbitrary(33, 39), lon: createDegreesArbitrary(124, 132) }),
      fc.array(fc.tuple(offsetArbitrary, offsetArbitrary), { minLength: 100, maxLength: 100 }),
      fc.constantFrom(1000, 3000, 5000, 10_000),
      (center, offsets, radiusMeters) => {
        const points = offsets.map(([north, east]) => ({
          lat: center.lat + north,
          lon: center.lon + east,
        }));
        const getDistance = (point) => calculateDistanceMeters(center, point);
        const expected = points
          .filter((point) => getDistance(point) <= radiusMeters)
          .sort((left, right) => getDistance(left) - getDistance(right));

        assert.deepEqual(findWithinRadius(points, center, radiusMeters), expected);
      },
    );

    fc.assert(property, { seed: 20260501, numRuns: 200 });
  });
});

describe('findNearest', () => {
  it('returns the nearest entries up to the count', () => {
    assert.deepEqual(findNearest([FAR, MIDDLE, NEAR], ORIGIN, 2), [NEAR, MIDDLE]);
  });

  it('omits entries without coordinates', () => {
    assert.deepEqual(findNearest([UNLOCATED, FAR], ORIGIN, 3), [FAR]);
  });
});
