export const EMPTY_FILTERS = {
  disabilityTypes: [],
  levels: [],
  region: null,
  district: null,
  shouldIncludeUnconfirmedSchools: false,
};

export function hasActiveFilter({ disabilityTypes, levels, region, district }) {
  return disabilityTypes.length > 0 || levels.length > 0 || Boolean(region || district);
}

/** True if a disability type is chosen and the school or class publishes none. */
export function isUnconfirmedMatch({ kind, disabilityAreas }, { disabilityTypes }) {
  return disabilityTypes.length > 0 && kind !== 'center' && disabilityAreas.length === 0;
}

function matchesDisabilityTypes(institution, filters) {
  if (filters.disabilityTypes.length === 0 || institution.kind === 'center') {
    return true;
  }
  if (isUnconfirmedMatch(institution, filters)) {
    // No official file gives disability types for classes, so unknown does not mean unserved.
    return institution.kind === 'class' || filters.shouldIncludeUnconfirmedSchools;
  }
  return institution.disabilityAreas.some((area) => filters.disabilityTypes.includes(area));
}

/** Returns the institutions that pass every filter, in order. `levels` applies to classes only. */
export function filterInstitutions(institutions, filters) {
  if (!hasActiveFilter(filters)) {
    return institutions;
  }
  const { levels, region, district } = filters;
  return institutions.filter(
    (institution) =>
      (!region || institution.region === region) &&
      (!district || institution.district === district) &&
      (levels.length === 0 ||
        institution.kind !== 'class' ||
        levels.includes(institution.category)) &&
      matchesDisabilityTypes(institution, filters),
  );
}
