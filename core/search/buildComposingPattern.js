import {
  canBeChoseong,
  combineCharacter,
  disassemble,
  disassembleCompleteCharacter,
} from 'es-hangul';

import { getExpansionPattern } from './abbreviations.js';

// Unicode orders syllables by initial, vowel and final, and puts compounds directly after their
// first component. The syllables that a partial syllable can become are therefore one range.
const LAST_COMPOUND_VOWELS = { ㅗ: 'ㅗㅣ', ㅜ: 'ㅜㅣ', ㅡ: 'ㅡㅣ' };
const LAST_COMPOUND_FINALS = { ㄱ: 'ㄱㅅ', ㄴ: 'ㄴㅎ', ㄹ: 'ㄹㅎ', ㅂ: 'ㅂㅅ' };

const CONSONANTS_PATTERN = /[ㄱ-ㅎ]+/g;

/** ㅁ matches 마 to 밓. */
function buildInitialPattern(initial) {
  return `[${combineCharacter(initial, 'ㅏ')}-${combineCharacter(initial, 'ㅣ', 'ㅎ')}]`;
}

/** Further keystrokes can turn 고 into 공 or 광, and 달 into 닭. */
function buildCompletionPattern({ choseong, jungseong, jongseong }) {
  const lastSyllable = jongseong
    ? combineCharacter(choseong, jungseong, LAST_COMPOUND_FINALS[jongseong] ?? jongseong)
    : combineCharacter(choseong, LAST_COMPOUND_VOWELS[jungseong] ?? jungseong, 'ㅎ');
  return `[${combineCharacter(choseong, jungseong, jongseong)}-${lastSyllable}]`;
}

/** The last consonant of 욺 can be the initial of the next syllable, as in 울맹. */
function buildSplitFinalPattern({ choseong, jungseong, jongseong }) {
  const syllable = combineCharacter(choseong, jungseong, jongseong.slice(0, -1));
  return getExpansionPattern(syllable) + buildInitialPattern(jongseong.slice(-1));
}

function buildCharacterPattern(character, nextCharacter) {
  if (canBeChoseong(character)) {
    return buildInitialPattern(character);
  }
  const isLast = nextCharacter === undefined;
  const isComposing = isLast || canBeChoseong(nextCharacter);
  const jamo = isComposing ? disassembleCompleteCharacter(character) : undefined;
  if (!jamo) {
    return getExpansionPattern(character);
  }
  const pattern = isLast ? buildCompletionPattern(jamo) : getExpansionPattern(character);
  return jamo.jongseong ? `(?:${pattern}|${buildSplitFinalPattern(jamo)})` : pattern;
}

/** Builds the pattern of normalized `text` that holds initial consonants or is still being typed. */
export function buildComposingPattern(text) {
  // The keyboard merges the initials ㅂ and ㅅ into ㅄ.
  const characters = [...text.replace(CONSONANTS_PATTERN, (consonants) => disassemble(consonants))];
  return characters
    .map((character, index) => buildCharacterPattern(character, characters[index + 1]))
    .join('');
}
