import { getRegion, hasCoordinates } from '@baeumgil/core';
import meanBy from 'lodash/meanBy.js';

/** Returns the mean point of a district's `institutions`, or if none has one, the region's capital. */
export function findDistrictPoint(institutions, { region, district }) {
  const points = institutions.filter(
    (institution) =>
      institution.region === region &&
      institution.district === district &&
      hasCoordinates(institution),
  );
  if (points.length === 0) return getRegion(region).capital;
  return { lat: meanBy(points, 'lat'), lon: meanBy(points, 'lon') };
}
