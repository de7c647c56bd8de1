// Each matcher takes the key tables of one kind and the normalized words of a query, and returns
// the ascending indexes of the matching rows.

import { buildAbbreviationPattern } from './abbreviations.js';
import { buildComposingPattern } from './buildComposingPattern.js';
import { findRows } from './keyTable.js';

/** A shorter query is within one edit of too many names. */
const MIN_SIMILAR_QUERY_LENGTH = 4;

/** The name contains the query, which may be abbreviated. */
export function matchSubstring({ names }, words) {
  return findRows(names, buildAbbreviationPattern(words.join('')));
}

/** The name contains the query's initial consonants, or a completion of its last syllable. */
export function matchComposing({ names }, words) {
  return findRows(names, buildComposingPattern(words.join('')));
}

function findWordRows({ names, areas }, word) {
  // An area must start with the word: 대구 is not 해운대구, and 양주 is not 남양주.
  const areaPattern = `${word}(?<![가-힣]${word})`;
  return [...findRows(names, buildAbbreviationPattern(word)), ...findRows(areas, areaPattern)];
}

function intersectRows(rows, otherRows) {
  const rowSet = new Set(rows);
  return otherRows.filter((row) => rowSet.has(row));
}

/** Each word is in the name, the address, the region's name or a served district. */
export function matchArea(keyTables, words) {
  const rows = words.map((word) => findWordRows(keyTables, word)).reduce(intersectRows);
  return [...new Set(rows)].sort((left, right) => left - right);
}

/** The name differs from the query by one wrong, missing or extra syllable. */
export function matchSimilar({ names }, words) {
  const text = words.join('');
  if (text.length < MIN_SIMILAR_QUERY_LENGTH) {
    return [];
  }
  const tail = text.slice(1);
  const tailEdits = tail
    .split('')
    .map(
      (character, index) => `${tail.slice(0, index)}(?:.${character}?)?${tail.slice(index + 1)}`,
    );
  const editedTailPattern = `${text[0]}(?:${tailEdits.join('|')})`;
  const wholeNameRows = findRows(names, `^(?:${editedTailPattern}|.?${tail})$`);
  return wholeNameRows.length > 0 ? wholeNameRows : findRows(names, `${editedTailPattern}|${tail}`);
}
