// Each matcher takes the key tables of one kind and the normalized words of a query, and returns
// the ascending indexes of the matching rows.

import { buildAbbreviationPattern } from './abbreviations.js';
import { buildComposingPattern } from './buildComposingPattern.js';
import { findRowsContaining, findRowsMatching } from './keyTable.js';

/** A shorter query is within one edit of too many names. */
const MIN_SIMILAR_QUERY_LENGTH = 4;

/** 해운대구, 강릉시 and 강릉. */
const AREA_NAME_LENGTHS = [4, 3, 2];

/** The offset before a kind word that is typed without its space: 부산특수학교. */
const KIND_SUFFIX_PATTERN = /(?=특수(?:학교|학급|반)$)/;

/** The name contains the query, which may be abbreviated. */
export function matchSubstring({ names }, words) {
  return findRowsMatching(names, buildAbbreviationPattern(words.join('')));
}

/** The name contains the query's initial consonants, or a completion of its last syllable. */
export function matchComposing({ names }, words) {
  return findRowsMatching(names, buildComposingPattern(words.join('')));
}

function createWordPredicate({ names, areas }, word, buildNamePattern) {
  const nameExpression = new RegExp(buildNamePattern(word));
  // An area must start with the word: 대구 is not 해운대구, and 양주 is not 남양주.
  const areaExpression = new RegExp(`${word}(?<![가-힣]${word})`);
  return (row) => nameExpression.test(names.keys[row]) || areaExpression.test(areas.keys[row]);
}

/** Each word is in the name, address, region name or a served district, or names the kind. */
export function matchArea(keyTables, queryWords) {
  const words = queryWords.flatMap((word) => word.split(KIND_SUFFIX_PATTERN));
  const leadingWords = words.slice(0, -1);
  // The names that contain a single word are already matches of `matchSubstring`.
  const nameRows = leadingWords.length > 0 ? matchSubstring(keyTables, [words[0]]) : [];
  let rows = nameRows.concat(findRowsContaining(keyTables.areas, words[0]));
  for (const word of new Set(leadingWords)) {
    rows = rows.filter(createWordPredicate(keyTables, word, buildAbbreviationPattern));
  }

  const filterByLastWord = (buildNamePattern) =>
    rows.filter(createWordPredicate(keyTables, words.at(-1), buildNamePattern));
  const literalRows = filterByLastWord(buildAbbreviationPattern);
  const matchedRows =
    literalRows.length > 0 ? literalRows : filterByLastWord(buildComposingPattern);
  return [...new Set(matchedRows)].sort((left, right) => left - right);
}

/** The query is an area followed by a name, without the space between them: 강릉교동초. */
export function matchUnspacedArea(keyTables, words) {
  const text = words.join('');
  return (
    AREA_NAME_LENGTHS.filter((length) => length + 1 < text.length)
      .map((length) => matchArea(keyTables, [text.slice(0, length), text.slice(length)]))
      .find((rows) => rows.length > 0) ?? []
  );
}

/** The character at `index` is extra, is wrong, or lacks one character before it. */
function buildEditPattern(text, index) {
  return `${text.slice(0, index)}(?:|.|.${text[index]})${text.slice(index + 1)}`;
}

/** A whole name or, failing that, a part of one is one wrong, missing or extra syllable away. */
export function matchSimilar({ names }, words) {
  const text = words.join('');
  if (text.length < MIN_SIMILAR_QUERY_LENGTH) {
    return [];
  }
  // With the first character factored out, most offsets fail on two alternatives, not one per edit.
  const tail = text.slice(1);
  const tailEdits = tail.split('').map((_character, index) => buildEditPattern(tail, index));
  const editedTailPattern = `${text[0]}(?:${tailEdits.join('|')})`;
  const rows = findRowsMatching(names, `${editedTailPattern}|${tail}`);
  const wholeNameExpression = new RegExp(`^(?:${editedTailPattern}|.?${tail})$`);
  const wholeNameRows = rows.filter((row) => wholeNameExpression.test(names.keys[row]));
  return wholeNameRows.length > 0 ? wholeNameRows : rows;
}
