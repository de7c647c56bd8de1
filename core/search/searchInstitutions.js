import { buildResultSections } from './buildResultSections.js';
import { EMPTY_FILTERS } from './filters.js';
import { findMatchGroups } from './matchGroups.js';

/** Returns every match in display order. An undefined `kind` searches all kinds. */
export function searchInstitutions(searchIndex, { kind, query, disabilityTypes = [] }) {
  const { sections } = buildResultSections(findMatchGroups(searchIndex, { kind, query }), {
    filters: { ...EMPTY_FILTERS, disabilityTypes },
    origin: null,
  });
  return [].concat(...sections.map((section) => section.institutions));
}
