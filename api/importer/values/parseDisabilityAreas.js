import { DISABILITY_TYPES } from '@baeumgil/core';

/** Current and former legal terms, without the suffix 장애. */
const TERM_PATTERNS = {
  visual: /시각/,
  hearing: /청각/,
  intellectual: /지적|정신지체/,
  // In 정신지체 and 발달지체, 지체 means delay, not limbs.
  physical: /(?<!정신|발달)지체/,
  emotional: /정서|행동/,
  autism: /자폐/,
  communication: /의사소통|언어/,
  learning: /학습/,
  health: /건강/,
  developmental: /발달지체/,
};

/** Returns the codes of the disability areas that `text` names, in `DISABILITY_TYPES` order. */
export function parseDisabilityAreas(text) {
  const compactText = text.replace(/\s/g, '');
  return DISABILITY_TYPES.filter((code) => TERM_PATTERNS[code].test(compactText));
}
