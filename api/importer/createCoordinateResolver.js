import { calculateDistanceMeters, formatDistance } from '@baeumgil/core';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';

import { createPlausibilityCheck } from './createPlausibilityCheck.js';

/** Two surveys of one campus differ by less; a larger difference is an error worth reporting. */
const MAX_SURVEY_DIFFERENCE_METERS = 1000;

const formatPoint = ({ lat, lon }) => `${lat}, ${lon}`;

/**
 * Returns a function that gives a candidate's `{lat, lon}`: the operator's correction, or else the
 * first plausible of the location file's point, its own and that of a school at the same address.
 */
export function createCoordinateResolver(candidates, locationIndex, report) {
  const { isPlausible, isWithinDistrictRadius } = createPlausibilityCheck(candidates);
  const schoolsByBuilding = groupBy(
    candidates.filter(({ kind, buildingKey }) => kind !== 'center' && buildingKey),
    'buildingKey',
  );

  /** A correction can confirm an isolated point, but one beyond the district is a typing error. */
  function findCorrectedPoint(candidate) {
    const { lat, lon } = candidate;
    const isUsable = lat !== null && isWithinDistrictRadius({ lat, lon }, candidate);
    return isUsable ? { lat, lon } : undefined;
  }

  function findOwnPoint(candidate) {
    if (candidate.lat !== undefined) return findCorrectedPoint(candidate);

    const points = [locationIndex.findPoint(candidate), candidate.sourcePoint];
    return points.find((point) => point && isPlausible(point, candidate));
  }

  function findSameAddressPoint({ buildingKey }) {
    return sortBy(schoolsByBuilding[buildingKey], 'id').map(findOwnPoint).find(Boolean);
  }

  function reportDiscardedSourcePoint(candidate, ownPoint) {
    const sourceText = formatPoint(candidate.sourcePoint);
    if (!ownPoint) {
      report.add('invalid-coordinates', candidate, sourceText);
      return;
    }
    const meters = calculateDistanceMeters(candidate.sourcePoint, ownPoint);
    if (meters > MAX_SURVEY_DIFFERENCE_METERS) {
      report.add('replaced-coordinates', candidate, `${sourceText} (${formatDistance(meters)})`);
    }
  }

  function resolveCorrectedPoint(candidate) {
    const point = findCorrectedPoint(candidate);
    if (!point && candidate.lat !== null) {
      report.add('invalid-coordinates', candidate, formatPoint(candidate));
    }
    return point;
  }

  function resolveOfficialPoint(candidate) {
    const ownPoint = findOwnPoint(candidate);
    if (candidate.sourcePoint) reportDiscardedSourcePoint(candidate, ownPoint);

    const point = ownPoint ?? findSameAddressPoint(candidate);
    if (!point) report.add('missing-coordinates', candidate);
    return point;
  }

  return (candidate) => {
    const isCorrected = candidate.lat !== undefined;
    const point = isCorrected ? resolveCorrectedPoint(candidate) : resolveOfficialPoint(candidate);
    return point ?? { lat: null, lon: null };
  };
}
