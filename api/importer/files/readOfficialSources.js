import path from 'node:path';

import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';

import { OperatorError } from '../../OperatorError.js';
import { readRecords } from './readRecords.js';
import { getSchoolLevel, OFFICIAL_SOURCES } from './sources.js';

function findDefect(source, record) {
  const blankField = ['name', ...source.keyFields].find((field) => record[field] === '');
  return record.defect ?? (blankField && `${source.columns[blankField][0]} is blank`);
}

function selectUsableRecords({ source, records }, fileName, report) {
  const [malformedRecords, usableRecords] = partition(records, (record) =>
    findDefect(source, record),
  );
  if (usableRecords.length === 0) {
    const cause = records.length === 0 ? 'only a header' : findDefect(source, records[0]);
    throw new OperatorError(`No usable row in ${fileName} (${source.title}): ${cause}.`);
  }

  for (const record of malformedRecords) {
    // The other cells of a shifted row are left out, since they may hold personal names.
    const { name, lineNumber } = record;
    report.add('malformed-row', { name, fileName, lineNumber }, findDefect(source, record));
  }
  if (source.hasStatisticsYear && !usableRecords[0].year) report.add('missing-year', { fileName });
  return usableRecords;
}

function assertSourceIsComplete(source, records) {
  if (records.length === 0) throw new OperatorError(`Missing source: ${source.title}.`);

  const levels = new Set(records.map(getSchoolLevel));
  const missingLevels = source.requiredLevels?.filter((level) => !levels.has(level)) ?? [];
  if (missingLevels.length > 0) {
    throw new OperatorError(
      `Missing source: ${source.title} for ${missingLevels.join(', ')} schools.`,
    );
  }
}

/** A source may be split into files by level or region, but no two of them may share a row. */
function selectOneRecord(source, sameKeyRecords, report) {
  const [firstRecord] = sameKeyRecords;
  if (sameKeyRecords.length === 1) return firstRecord;

  const otherRelease = sameKeyRecords.find(({ fileName }) => fileName !== firstRecord.fileName);
  if (otherRelease) {
    throw new OperatorError(
      `Two releases of ${source.title}: ${firstRecord.fileName} and ${otherRelease.fileName} ` +
        `both list ${firstRecord.name}. Remove one of the files.`,
    );
  }

  // Chosen by content, so that the result does not depend on row order.
  const [selectedRecord, ...duplicates] = sortBy(sameKeyRecords, ({ lineNumber, ...values }) =>
    JSON.stringify(values),
  );
  for (const duplicate of duplicates) {
    report.add('duplicate-row', duplicate, `line ${selectedRecord.lineNumber} is used`);
  }
  return selectedRecord;
}

/**
 * Returns the records of each official source, keyed by the source's name. Throws an OperatorError
 * for an unusable file, a missing source or two releases of one source.
 */
export async function readOfficialSources(filePaths, report) {
  const tables = [];
  for (const filePath of filePaths) {
    for (const table of await readRecords(filePath, OFFICIAL_SOURCES)) {
      const records = selectUsableRecords(table, path.basename(filePath), report);
      tables.push({ source: table.source, records });
    }
  }

  const recordsBySource = {};
  for (const source of OFFICIAL_SOURCES) {
    const records = tables.flatMap((table) => (table.source === source ? table.records : []));
    assertSourceIsComplete(source, records);
    const getKey = (record) => source.keyFields.map((field) => record[field]).join('\n');
    recordsBySource[source.name] = Object.values(groupBy(records, getKey)).map((sameKeyRecords) =>
      selectOneRecord(source, sameKeyRecords, report),
    );
  }
  return recordsBySource;
}
