import { findNearest, findWithinRadius, hasCoordinates, isWithinBounds } from '@baeumgil/core';
import groupBy from 'lodash/groupBy.js';

export const MAX_PIN_COUNT = 200;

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

/**
 * Groups `institutions` (nearest first) by point. Above `MAX_PIN_COUNT`, only the nearest inside
 * `bounds` get a pin, so that zooming in reveals the rest. `bounds` is null until the map reports it.
 */
export function groupPins(institutions, bounds) {
  const visibleInstitutions =
    bounds && institutions.length > MAX_PIN_COUNT
      ? institutions.filter((institution) => isWithinBounds(institution, bounds))
      : institutions;
  return {
    isTruncated: visibleInstitutions.length > MAX_PIN_COUNT,
    pinGroups: Object.values(groupBy(visibleInstitutions.slice(0, MAX_PIN_COUNT), getMarkerId)),
  };
}

export function getMarkerId({ lat, lon }) {
  return `${lat},${lon}`;
}

/** Returns the `MapView` marker for `institutions`, which share one point. */
export function createMarker(institutions) {
  const [{ lat, lon, kind }] = institutions;
  const label = institutions.map(({ name }) => name).join(', ');
  return { id: getMarkerId({ lat, lon }), lat, lon, kind, count: institutions.length, label };
}
