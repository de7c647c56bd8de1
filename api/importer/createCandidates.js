// A candidate is an open school, kindergarten or centre, whether or not it ends up listed. It has
// the fields of an institution, except that `phone`, `fax` and `homepage` are still source text
// and `sourcePoint` is unverified. `lat`, `lon` and `servedDistricts` exist only when corrected;
// `correctedFields` names the fields that corrections have set.

import { SPECIAL_SCHOOL_CATEGORY } from '@baeumgil/core';

import { getSchoolLevel } from './files/sources.js';
import { assignHashedIds, createSchoolCodeId } from './institutionIds.js';
import { resolveSchoolAddress } from './resolveSchoolAddress.js';
import { parseAddress } from './values/parseAddress.js';
import {
  parseCount,
  parseFlag,
  parseOwnership,
  parsePoint,
  toComparisonKey,
} from './values/parseCells.js';
import { removeRegionPrefixes } from './values/regionNames.js';

/** Returns a candidate for each record whose `getAddress` is non-null and reports the others. */
function mapToCandidates(records, { getAddress, getFields }, report) {
  return records.flatMap((record) => {
    const address = getAddress(record);
    if (!address) {
      report.add('invalid-address', record, record.roadAddress ?? record.address);
      return [];
    }
    const { name, office, phone, fax, homepage, fileName, lineNumber } = record;
    const sourcePoint = parsePoint(record);
    return {
      name,
      office,
      phone,
      fax,
      homepage,
      sourcePoint,
      fileName,
      lineNumber,
      ...address,
      ...getFields(record),
    };
  });
}

function selectOpenSchools(records, report) {
  return records.filter((record) => {
    const { closedFlag, suspendedFlag, levelCode } = record;
    const flags = [closedFlag, suspendedFlag].map(parseFlag);
    if (flags.includes(true)) return false;

    const isReadable = !flags.includes(undefined) && getSchoolLevel(record) !== undefined;
    if (!isReadable) {
      const values = `학교급코드 "${levelCode}", 폐교여부 "${closedFlag}", 휴교여부 "${suspendedFlag}"`;
      report.add('malformed-row', record, values);
    }
    return isReadable;
  });
}

function getSchoolFields(record) {
  const level = getSchoolLevel(record);
  const kind = level === 'special' ? 'school' : 'class';
  return {
    id: createSchoolCodeId(kind, record.schoolCode),
    kind,
    category: kind === 'school' ? SPECIAL_SCHOOL_CATEGORY : level,
    schoolCode: record.schoolCode,
    ownership: parseOwnership(record.ownership),
  };
}

function getKindergartenFields(record) {
  return {
    kind: 'class',
    category: 'kindergarten',
    ownership: parseOwnership(record.ownership),
    specialClassCount: parseCount(record.classCount),
    specialClassStudentCount: parseCount(record.studentCount),
    statisticsYear: record.year,
  };
}

function getCenterFields({ office }) {
  const isRegionalOffice = removeRegionPrefixes(toComparisonKey(office)).startsWith('교육청');
  return { kind: 'center', category: isRegionalOffice ? 'provincial' : 'district' };
}

/** Returns the candidates of the school, kindergarten and centre records, each with its id. */
export function createCandidates(sources, locationIndex, report) {
  const schools = mapToCandidates(
    selectOpenSchools(sources.schools, report),
    {
      getAddress: (record) => resolveSchoolAddress(record, locationIndex),
      getFields: getSchoolFields,
    },
    report,
  );
  const kindergartens = mapToCandidates(
    sources.kindergartens,
    {
      getAddress: (record) => parseAddress(record.address, record.regionalOffice),
      getFields: getKindergartenFields,
    },
    report,
  );
  const centers = mapToCandidates(
    sources.centers,
    {
      getAddress: (record) => parseAddress(record.address, record.regionName),
      getFields: getCenterFields,
    },
    report,
  );
  return [...schools, ...assignHashedIds([...kindergartens, ...centers], report)];
}

/** Tells whether a candidate belongs in the dataset; the operator's additions need no count. */
export function isListed({ kind, specialClassCount, isAdded = false }) {
  return kind !== 'class' || specialClassCount > 0 || isAdded;
}
