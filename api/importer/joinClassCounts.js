import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';

import { getDistrictKey, parseAddress } from './values/parseAddress.js';
import { parseCount, parseFlag, toComparisonKey } from './values/parseCells.js';
import { removeRegionPrefixes } from './values/regionNames.js';

/** Ignores a region prefix: 군위초등학교 became 대구군위초등학교 when its district joined 대구. */
function getNameKey({ name, region, district }) {
  return `${getDistrictKey({ region, district })} ${removeRegionPrefixes(toComparisonKey(name))}`;
}

function getStatistics(record) {
  // An excluded school publishes no figures, and its zeros are placeholders.
  if (!record || parseFlag(record.excludedFlag)) return {};

  // The 학교 현황 export gives the special pupils in parentheses after the total: `469(6)`.
  const studentCount = record.studentCount || record.totalStudentCount.match(/\((\d+)\)/)?.[1];
  return {
    specialClassCount: parseCount(record.classCount),
    specialClassStudentCount: parseCount(studentCount ?? ''),
    statisticsYear: record.year,
  };
}

/**
 * Returns the candidates with their special class statistics. Rows join by school code; a row whose
 * code no longer exists joins the one school of that name and district that has no row.
 */
export function joinClassCounts(candidates, sources, report) {
  const knownCodes = new Set(sources.schools.map((record) => record.schoolCode));
  const [matchedRecords, unmatchedRecords] = partition(sources.classCounts, (record) =>
    knownCodes.has(record.schoolCode),
  );
  const recordsByCode = new Map(matchedRecords.map((record) => [record.schoolCode, record]));
  const schoolsByName = groupBy(
    candidates.filter(({ schoolCode }) => schoolCode && !recordsByCode.has(schoolCode)),
    getNameKey,
  );
  const unmatchedRecordsByName = groupBy(unmatchedRecords, ({ name, area }) =>
    getNameKey({ name, ...parseAddress(area) }),
  );

  for (const [nameKey, records] of Object.entries(unmatchedRecordsByName)) {
    const schools = schoolsByName[nameKey] ?? [];
    if (records.length === 1 && schools.length === 1) {
      recordsByCode.set(schools[0].schoolCode, records[0]);
      report.add('matched-by-name', schools[0], `${records[0].schoolCode} ${records[0].name}`);
    } else {
      records.forEach((record) => report.add('unmatched-row', record, record.schoolCode));
    }
  }

  return candidates.map((candidate) =>
    candidate.kind === 'class'
      ? { ...candidate, ...getStatistics(recordsByCode.get(candidate.schoolCode)) }
      : candidate,
  );
}
