import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

const FRACTION_STEP_COUNT = 1_000_000;

/** Creates a pseudorandom generator whose sequence depends only on `seed`. */
export function createRandom(seed) {
  const generator = xoroshiro128plus(seed);

  /** `min` and `max` are inclusive. */
  const pickInteger = (min, max) => unsafeUniformIntDistribution(min, max, generator);

  return {
    pickInteger,
    /** Returns a number in [0, 1). */
    pickFraction: () => pickInteger(0, FRACTION_STEP_COUNT - 1) / FRACTION_STEP_COUNT,
    pickElement: (elements) => elements[pickInteger(0, elements.length - 1)],
  };
}
