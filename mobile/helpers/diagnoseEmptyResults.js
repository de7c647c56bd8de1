import { INSTITUTION_KINDS, searchInstitutions } from '@baeumgil/core';

/**
 * Returns why a search lists nothing, as `{cause}`:
 * - 'undesignatedType': no special school in the country is listed under the chosen types.
 * - 'filters': the query has matches, and the filters exclude them all.
 * - 'otherKind': only `otherKind` has matches, `matchCount` of them.
 * - 'query': nothing matches.
 */
export function diagnoseEmptyResults(searchIndex, { kind, query, filters, hasUnfilteredMatch }) {
  const countMatches = (parameters) => searchInstitutions(searchIndex, parameters).length;
  const { disabilityTypes } = filters;
  const hasSchoolTypeFilter = kind === 'school' && disabilityTypes.length > 0;

  if (hasSchoolTypeFilter && countMatches({ kind, disabilityTypes }) === 0) {
    return { cause: 'undesignatedType' };
  }
  if (hasUnfilteredMatch) return { cause: 'filters' };

  for (const otherKind of INSTITUTION_KINDS.filter((candidate) => candidate !== kind)) {
    const matchCount = countMatches({ kind: otherKind, query });
    if (matchCount > 0) return { cause: 'otherKind', otherKind, matchCount };
  }
  return { cause: 'query' };
}
