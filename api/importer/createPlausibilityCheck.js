import {
  calculateDistanceMeters,
  findWithinRadius,
  isWithinBounds,
  KOREA_BOUNDS,
} from '@baeumgil/core';
import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import sortBy from 'lodash/sortBy.js';

import { getDistrictKey } from './values/parseAddress.js';

/** Fewer points do not show which of them is the outlier. */
const MIN_DISTRICT_POINT_COUNT = 3;
/** 홍천군, the widest mainland district, has a school 46 km from its median point. */
const MAX_DISTRICT_RADIUS_METERS = 60_000;
/** 백령도 is 180 km from the nearest islands of its own district, 옹진군. */
const MAX_ISLAND_DISTRICT_RADIUS_METERS = 200_000;
const REMOTE_ISLAND_DISTRICTS = ['옹진군', '신안군', '여수시', '군산시', '제주시'];
/** Only island and mountain schools have no neighbour of their own district within this range. */
const ISOLATION_METERS = 10_000;
/** Points this close share a campus or a neighbourhood, and may share one geocoding error. */
const SAME_SITE_METERS = 1500;

function calculateMedian(values) {
  return sortBy(values)[Math.floor(values.length / 2)];
}

function calculateMedianPoint(points) {
  return {
    lat: calculateMedian(points.map((point) => point.lat)),
    lon: calculateMedian(points.map((point) => point.lon)),
  };
}

function isIsolated(point, districtPoints) {
  return !districtPoints.some((otherPoint) => {
    const distanceMeters = calculateDistanceMeters(point, otherPoint);
    return distanceMeters > SAME_SITE_METERS && distanceMeters <= ISOLATION_METERS;
  });
}

/**
 * Returns predicates of `(point, {region, district})`, based on the source points of `candidates`.
 * A point is implausible outside Korea, beyond the radius of a district, or when it is isolated
 * from its own district and lies among another's institutions. An island school is isolated from
 * every district, so it passes.
 */
export function createPlausibilityCheck(candidates) {
  const points = candidates
    .filter(({ sourcePoint }) => sourcePoint && isWithinBounds(sourcePoint, KOREA_BOUNDS))
    .map((candidate) => ({ ...candidate.sourcePoint, districtKey: getDistrictKey(candidate) }));
  const pointsByDistrict = groupBy(points, 'districtKey');
  const medianPointsByDistrict = mapValues(pointsByDistrict, calculateMedianPoint);

  function isInOtherDistrict(point, districtKey) {
    const neighbors = findWithinRadius(points, point, SAME_SITE_METERS);
    return neighbors.some((neighbor) => neighbor.districtKey !== districtKey);
  }

  /** Returns 0 for a district with too few points to have a reliable median. */
  function calculateMedianDistanceMeters(point, districtKey) {
    const pointCount = pointsByDistrict[districtKey]?.length ?? 0;
    if (pointCount < MIN_DISTRICT_POINT_COUNT) return 0;
    return calculateDistanceMeters(point, medianPointsByDistrict[districtKey]);
  }

  function isWithinDistrictRadius(point, area) {
    const maxRadiusMeters = REMOTE_ISLAND_DISTRICTS.includes(area.district)
      ? MAX_ISLAND_DISTRICT_RADIUS_METERS
      : MAX_DISTRICT_RADIUS_METERS;
    return calculateMedianDistanceMeters(point, getDistrictKey(area)) <= maxRadiusMeters;
  }

  function isPlausible(point, area) {
    if (!isWithinBounds(point, KOREA_BOUNDS) || !isWithinDistrictRadius(point, area)) return false;

    const districtKey = getDistrictKey(area);
    if (calculateMedianDistanceMeters(point, districtKey) <= ISOLATION_METERS) return true;
    const districtPoints = pointsByDistrict[districtKey];
    return !(isIsolated(point, districtPoints) && isInOtherDistrict(point, districtKey));
  }

  return { isPlausible, isWithinDistrictRadius };
}
