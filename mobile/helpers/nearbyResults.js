import { findNearest, findWithinRadius, hasCoordinates } from '@baeumgil/core';

const NEAREST_FALLBACK_COUNT = 3;

function belongsToDistrictOf(institution, { region, district }) {
  if (institution.region !== region) return false;
  // An institution without a district is known only to be somewhere in its region.
  if (!institution.district) return true;
  return institution.district === district || institution.servedDistricts?.includes(district);
}

/**
 * Returns the `candidates` without coordinates whose district the circle touches. The dataset has
 * no district borders, so the districts are those of `allInstitutions` in or nearest the circle.
 */
function findUnlocated({ candidates, allInstitutions, center, radiusMeters }) {
  const unlocated = candidates.filter((institution) => !hasCoordinates(institution));
  if (unlocated.length === 0) return unlocated;
  const inRadius = findWithinRadius(allInstitutions, center, radiusMeters);
  const neighbors = inRadius.length > 0 ? inRadius : findNearest(allInstitutions, center, 1);
  return unlocated.filter((institution) =>
    neighbors.some((neighbor) => belongsToDistrictOf(institution, neighbor)),
  );
}

/**
 * Returns the `candidates` within the radius as `located`, nearest first. If there are none,
 * `isRadiusEmpty` is true and `located` holds the nearest three.
 */
export function findNearbyResults({ candidates, allInstitutions, center, radiusKm }) {
  const radiusMeters = radiusKm * 1000;
  const inRadius = findWithinRadius(candidates, center, radiusMeters);
  const isRadiusEmpty = inRadius.length === 0;
  return {
    isRadiusEmpty,
    located: isRadiusEmpty ? findNearest(candidates, center, NEAREST_FALLBACK_COUNT) : inRadius,
    unlocated: findUnlocated({ candidates, allInstitutions, center, radiusMeters }),
  };
}
