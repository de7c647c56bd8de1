import { IGNORED_CHARACTERS, MAX_QUERY_LENGTH, parseQueryWords } from './normalizeText.js';

const SEPARATOR_PATTERN = `[\\s${IGNORED_CHARACTERS}]*`;

function findRanges(text, words) {
  const pattern = words.map((word) => [...word].join(SEPARATOR_PATTERN)).join('|');
  return Array.from(text.matchAll(new RegExp(pattern, 'gi')), (match) => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
}

/**
 * Returns the sorted, disjoint `[{start, end}]` of `text` that spell the whole `query` or, failing
 * that, its words. `end` is exclusive. Case, spacing and punctuation are ignored.
 */
export function findHighlightRanges(text, query) {
  const words = parseQueryWords(query);
  if (words.length === 0 || query.length > MAX_QUERY_LENGTH) {
    return [];
  }
  const wholeQueryRanges = findRanges(text, [words.join('')]);
  if (wholeQueryRanges.length > 0) {
    return wholeQueryRanges;
  }
  const longestFirstWords = words.sort((left, right) => right.length - left.length);
  return findRanges(text, longestFirstWords);
}
