import { getRegion } from '@baeumgil/core';
import groupBy from 'lodash/groupBy.js';
import uniqBy from 'lodash/uniqBy.js';

import { findMostFrequent } from './findMostFrequent.js';
import { getDistrictKey } from './values/parseAddress.js';
import { toComparisonKey } from './values/parseCells.js';
import { removeRegionPrefixes } from './values/regionNames.js';

/**
 * 인천 redrew these districts in July 2026 and the sources mix old and new names. Each group covers
 * one area under one education office.
 */
const REDRAWN_DISTRICT_GROUPS = [
  { region: '28', districts: ['중구', '동구', '제물포구', '영종구'] },
  { region: '28', districts: ['서구', '서해구', '검단구'] },
];

function listEquivalentDistricts({ region, district }) {
  const group = REDRAWN_DISTRICT_GROUPS.find(
    (entry) => entry.region === region && entry.districts.includes(district),
  );
  return group?.districts ?? [district];
}

/** Sources write an office with its region's current name, a former name or none. */
function getOfficeKey({ region, office = '' }) {
  return `${region} ${removeRegionPrefixes(toComparisonKey(office))}`;
}

/**
 * Returns a function that lists the districts which a centre serves. A district belongs to the
 * office of most of its elementary schools; national schools and high schools have other offices.
 */
export function createServedDistrictResolver(candidates) {
  const centerOfficeKeys = new Set(
    candidates.filter(({ kind, office }) => kind === 'center' && office).map(getOfficeKey),
  );
  const schools = candidates.filter(
    (school) => school.category === 'elementary' && centerOfficeKeys.has(getOfficeKey(school)),
  );
  const assignments = Object.values(groupBy(schools, getDistrictKey)).map((districtSchools) => ({
    officeKey: findMostFrequent(districtSchools.map(getOfficeKey)),
    districts: listEquivalentDistricts(districtSchools[0]),
  }));
  const assignmentsByOffice = groupBy(assignments, 'officeKey');

  return (center) => {
    const officeAssignments = assignmentsByOffice[getOfficeKey(center)] ?? [];
    const derivedDistricts = officeAssignments.flatMap(({ districts }) => districts);
    return [...new Set(center.servedDistricts ?? derivedDistricts)].sort();
  };
}

/** Reports each district that no centre serves, and each local centre that serves no district. */
export function reportCoverageGaps(institutions, report) {
  const centers = institutions.filter(({ kind }) => kind === 'center');
  const servedDistrictKeys = new Set(
    centers.flatMap(({ region, servedDistricts }) =>
      servedDistricts.map((district) => getDistrictKey({ region, district })),
    ),
  );
  const unservedSchools = institutions.filter(
    (school) => school.kind !== 'center' && !servedDistrictKeys.has(getDistrictKey(school)),
  );

  for (const { id, region, district, ...school } of uniqBy(unservedSchools, getDistrictKey)) {
    report.add('district-without-center', school, `${getRegion(region).name} ${district}`);
  }
  for (const center of centers) {
    if (center.category === 'district' && center.servedDistricts.length === 0) {
      report.add('center-without-district', center, center.office);
    }
  }
}
