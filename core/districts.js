import { listInstitutions } from './search/searchIndex.js';

/**
 * Returns the sorted names of the region's districts that an institution of `kind` lies in or
 * serves. An undefined `kind` means all kinds.
 */
export function listDistricts(searchIndex, regionCode, kind) {
  const districts = listInstitutions(searchIndex, kind)
    .filter((institution) => institution.region === regionCode)
    .flatMap(({ district, servedDistricts = [] }) => [district, ...servedDistricts])
    .filter((district) => district !== undefined);
  // Code-point order is dictionary order for Hangul syllables.
  return [...new Set(districts)].sort();
}

/** Returns the centers that serve `district` or, if none does, the provincial ones of `region`. */
export function findDistrictCenters(searchIndex, { region, district }) {
  const regionCenters = listInstitutions(searchIndex, 'center').filter(
    (center) => center.region === region,
  );
  const districtCenters = regionCenters.filter((center) =>
    center.servedDistricts?.includes(district),
  );
  return districtCenters.length > 0
    ? districtCenters
    : regionCenters.filter((center) => center.category === 'provincial');
}
