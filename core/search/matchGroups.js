import {
  matchArea,
  matchComposing,
  matchSimilar,
  matchSubstring,
  matchUnspacedArea,
} from './matchers.js';
import { MAX_QUERY_LENGTH, parseQueryWords } from './normalizeText.js';
import { createSearchIndex, getKeyTables, listInstitutions } from './searchIndex.js';

/** All of these run, and a row belongs to the first that matches it. */
const MATCHERS = [
  ['substring', matchSubstring],
  ['composing', matchComposing],
  ['area', matchArea],
];

/** Each of these runs only if nothing has matched before it. */
const FALLBACK_MATCHERS = [
  ['similar', matchSimilar],
  ['area', matchUnspacedArea],
];

function runMatchers(keyTables, words) {
  const isRowMatched = new Array(keyTables.names.keys.length).fill(false);
  const groups = [];
  for (const [matcher, matchRows] of MATCHERS) {
    const rows = matchRows(keyTables, words).filter((row) => !isRowMatched[row]);
    for (const row of rows) {
      isRowMatched[row] = true;
    }
    groups.push({ matcher, rows });
  }
  for (const [matcher, matchRows] of FALLBACK_MATCHERS) {
    if (groups.every(({ rows }) => rows.length === 0)) {
      groups.push({ matcher, rows: matchRows(keyTables, words) });
    }
  }
  return groups;
}

function omitEmptyGroups(groups) {
  return groups.filter((group) => group.institutions.length > 0);
}

/**
 * Returns the non-empty groups `[{matcher, institutions}]` in matcher order, without repeats.
 * A blank `query` matches the whole kind; one over MAX_QUERY_LENGTH matches nothing.
 */
export function findMatchGroups(searchIndex, { kind, query = '' }) {
  if (query.length > MAX_QUERY_LENGTH) {
    return [];
  }
  const candidates = listInstitutions(searchIndex, kind);
  const words = parseQueryWords(query);
  if (words.length === 0) {
    // Ignoring the punctuation of a query such as `%` or `.*` would make it a wildcard.
    const punctuation = query.trim();
    const institutions =
      punctuation === '' ? candidates : candidates.filter(({ name }) => name.includes(punctuation));
    return omitEmptyGroups([{ matcher: 'substring', institutions }]);
  }
  return omitEmptyGroups(
    runMatchers(getKeyTables(searchIndex, kind), words).map(({ matcher, rows }) => ({
      matcher,
      institutions: rows.map((row) => candidates[row]),
    })),
  );
}

/**
 * Groups the flat reply of `GET /search` as `findMatchGroups` does. An institution that only the
 * server's matchers accept (a newer release) is kept in the 'similar' group.
 */
export function groupHostedMatches(institutions, { kind, query }) {
  const exactGroups = findMatchGroups(createSearchIndex(institutions), { kind, query }).filter(
    (group) => group.matcher !== 'similar',
  );
  const exactMatches = new Set(exactGroups.flatMap((group) => group.institutions));
  const otherMatches = institutions.filter((institution) => !exactMatches.has(institution));
  return omitEmptyGroups([...exactGroups, { matcher: 'similar', institutions: otherMatches }]);
}
