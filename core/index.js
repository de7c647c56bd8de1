export * from './bounds.js';
export * from './contacts.js';
export * from './distance.js';
export * from './districts.js';
export * from './institutionCodes.js';
export * from './institutionSchema.js';
export * from './noticeSchema.js';
export * from './regions.js';
export * from './topics.js';

export { buildResultSections } from './search/buildResultSections.js';
export {
  EMPTY_FILTERS,
  filterInstitutions,
  hasActiveFilter,
  isUnconfirmedMatch,
} from './search/filters.js';
export { findHighlightRanges } from './search/findHighlightRanges.js';
export { findMatchGroups, groupHostedMatches } from './search/matchGroups.js';
export { MAX_QUERY_LENGTH } from './search/normalizeText.js';
export {
  createSearchIndex,
  getInstitution,
  listInstitutions,
  prepareSearchIndex,
} from './search/searchIndex.js';
export { searchInstitutions } from './search/searchInstitutions.js';
