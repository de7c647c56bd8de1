import groupBy from 'lodash/groupBy.js';
import max from 'lodash/max.js';

import { parseAddress } from './values/parseAddress.js';
import { toComparisonKey } from './values/parseCells.js';
import { parseDisabilityAreas } from './values/parseDisabilityAreas.js';
import { isNameOfRegion } from './values/regionNames.js';

/** Returns a function that finds a record's school by name or, after a rename, by address. */
function createSchoolFinder(schools) {
  const schoolsByName = new Map(
    Object.entries(groupBy(schools, (school) => toComparisonKey(school.name))),
  );
  const schoolsByBuilding = groupBy(schools, 'buildingKey');

  return ({ name, regionName, address }) => {
    const nameMatches = (schoolsByName.get(toComparisonKey(name)) ?? []).filter((school) =>
      isNameOfRegion(regionName, school.region),
    );
    if (nameMatches.length === 1) return nameMatches[0];

    const buildingKey = parseAddress(address, regionName)?.buildingKey;
    const addressMatches = buildingKey ? schoolsByBuilding[buildingKey] : undefined;
    return addressMatches?.length === 1 ? addressMatches[0] : undefined;
  };
}

/** Returns the candidates with the disability areas of each special school and their year. */
export function joinDisabilityAreas(candidates, records, report) {
  const findSchool = createSchoolFinder(candidates.filter(({ kind }) => kind === 'school'));
  const recordsBySchool = new Map();
  for (const record of records) {
    const school = findSchool(record);
    if (school) recordsBySchool.set(school, [...(recordsBySchool.get(school) ?? []), record]);
    else report.add('unmatched-row', record, record.disabilityAreas);
  }

  return candidates.map((candidate) => {
    const schoolRecords = recordsBySchool.get(candidate);
    if (!schoolRecords) return candidate;
    return {
      ...candidate,
      disabilityAreas: parseDisabilityAreas(
        schoolRecords.map((record) => record.disabilityAreas).join(),
      ),
      statisticsYear: max(schoolRecords.map((record) => record.year)),
    };
  });
}
