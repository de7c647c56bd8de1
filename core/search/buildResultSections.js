import { sortByDistance } from '../distance.js';
import { filterInstitutions, isUnconfirmedMatch } from './filters.js';

const MATCH_TYPES = { substring: 'name', composing: 'name', area: 'area', similar: 'similar' };

function partitionByConfirmation(institutions, filters) {
  if (filters.disabilityTypes.length === 0) {
    return { confirmed: institutions, unconfirmed: [] };
  }
  return {
    confirmed: institutions.filter((institution) => !isUnconfirmedMatch(institution, filters)),
    unconfirmed: institutions.filter((institution) => isUnconfirmedMatch(institution, filters)),
  };
}

/** Appends a non-empty `section`, merging it into the last one if their match types are equal. */
function appendSection(sections, section) {
  const lastSection = sections.at(-1);
  if (lastSection?.matchType === section.matchType) {
    lastSection.institutions = lastSection.institutions.concat(section.institutions);
  } else if (section.institutions.length > 0) {
    sections.push(section);
  }
}

/**
 * Filters and sorts match groups into `sections` of `{matchType, isUnconfirmed, institutions}`,
 * confirmed sections first. Each group is sorted by distance unless `origin` is null.
 * `hiddenUnconfirmedCount` counts the schools that `shouldIncludeUnconfirmedSchools` would add.
 */
export function buildResultSections(matchGroups, { filters, origin }) {
  const sortGroup = (institutions) =>
    origin ? sortByDistance(institutions, origin) : institutions;
  const inclusiveFilters = { ...filters, shouldIncludeUnconfirmedSchools: true };
  const confirmedSections = [];
  const unconfirmedSections = [];
  let totalCount = 0;
  let hiddenUnconfirmedCount = 0;

  for (const { matcher, institutions } of matchGroups) {
    const matchType = MATCH_TYPES[matcher];
    const matches = filterInstitutions(institutions, inclusiveFilters);
    const { confirmed, unconfirmed } = partitionByConfirmation(matches, filters);
    const visibleUnconfirmed = filterInstitutions(unconfirmed, filters);
    appendSection(confirmedSections, {
      matchType,
      isUnconfirmed: false,
      institutions: sortGroup(confirmed),
    });
    appendSection(unconfirmedSections, {
      matchType,
      isUnconfirmed: true,
      institutions: sortGroup(visibleUnconfirmed),
    });
    totalCount += confirmed.length + visibleUnconfirmed.length;
    hiddenUnconfirmedCount += unconfirmed.length - visibleUnconfirmed.length;
  }

  const sections = [...confirmedSections, ...unconfirmedSections];
  return { sections, totalCount, hiddenUnconfirmedCount };
}
