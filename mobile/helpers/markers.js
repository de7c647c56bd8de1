import { isWithinBounds } from '@baeumgil/core';
import groupBy from 'lodash/groupBy.js';

export const MAX_PIN_COUNT = 200;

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
