import { matchArea, matchComposing, matchSimilar, matchSubstring } from './matchers.js';
import { MAX_QUERY_LENGTH, parseQueryWords } from './normalizeText.js';
import { createSearchIndex, getKeyTables, listInstitutions } from './searchIndex.js';

const EXACT_MATCHERS = [
  ['substring', matchSubstring],
  ['composing', matchComposing],
  ['area', matchArea],
];

function runMatchers(keyTables, words) {
  const matchedRows = new Set();
  const groups = EXACT_MATCHERS.map(([matcher, matchRows]) => {
    const rows = matchRows(keyTables, words).filter((row) => !matchedRows.has(row));
    rows.forEach((row) => matchedRows.add(row));
    return { matcher, rows };
  });
  return matchedRows.size > 0
    ? groups
    : [{ matcher: 'similar', rows: matchSimilar(keyTables, words) }];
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
