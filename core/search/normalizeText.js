import { getChoseong } from 'es-hangul';

/** Far above the longest name; bounds the size of the patterns that are built from a query. */
export const MAX_QUERY_LENGTH = 100;

/**
 * The body of a character class: punctuation, symbols and invisible characters. It holds every
 * regular-expression metacharacter, so normalized text is safe inside a pattern.
 */
export const IGNORED_CHARACTERS = [
  '\\ufe00-\\ufe0f\\ufeff', // Variation selectors and the byte order mark
  '!-/:-@\\[-`{-\\xbf', // ASCII and Latin-1
  '\\u200b-\\u2bff', // General punctuation to miscellaneous symbols
  '\\u3001-\\u303f\\u30fb', // CJK punctuation
  // The 천지인 keyboard shows these dots until a vowel is complete; names use them as a middle dot.
  '\\u318d\\u119e\\u11a2',
].join('');

const IGNORED_PATTERN = new RegExp(`[${IGNORED_CHARACTERS}]+`, 'g');

// NFKC would merge a typed consonant (U+3131 to U+318E) into the syllable beside it.
const NORMALIZABLE_PATTERN = /[^\u3131-\u318e]+/g;

const CONJOINING_INITIAL_PATTERN = /[\u1100-\u1112]/g;

/** Folds case, width and NFD, and removes punctuation. Whitespace is kept. */
export function normalizeText(text) {
  return text
    .replace(NORMALIZABLE_PATTERN, (segment) => segment.normalize('NFKC'))
    .toLowerCase()
    .replace(IGNORED_PATTERN, '');
}

/** Returns the normalized words of `query`; none if it is blank or only punctuation. */
export function parseQueryWords(query) {
  return normalizeText(query)
    .replace(CONJOINING_INITIAL_PATTERN, (initial) => getChoseong(initial))
    .split(/\s+/)
    .filter((word) => word !== '');
}
