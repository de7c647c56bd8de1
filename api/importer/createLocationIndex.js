import groupBy from 'lodash/groupBy.js';
import minBy from 'lodash/minBy.js';

import { parseAddress } from './values/parseAddress.js';
import { parsePoint, toComparisonKey } from './values/parseCells.js';

/** The file lists no kindergartens, so an attached one (병설유치원) matches its host school. */
function getSchoolKey({ name, buildingKey }) {
  return `${buildingKey} ${toComparisonKey(name).replace(/병설유치원$/, '')}`;
}

/** Indexes the location file by name and address, since its ids are unrelated to school codes. */
export function createLocationIndex(records) {
  const locations = records
    .map((record) => ({
      locationId: record.locationId,
      name: record.name,
      buildingKey: parseAddress(record.address)?.buildingKey,
      point: parsePoint(record),
    }))
    .filter(({ buildingKey, point }) => buildingKey && point);
  const locationsBySchool = groupBy(locations, getSchoolKey);

  return {
    /** Returns the point of the school with this `name` and `buildingKey`, or null. */
    findPoint: (school) =>
      minBy(locationsBySchool[getSchoolKey(school)], 'locationId')?.point ?? null,
  };
}
