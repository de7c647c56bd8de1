import mapValues from 'lodash/mapValues.js';
import maxBy from 'lodash/maxBy.js';

import { toComparisonKey } from '../values/parseCells.js';
import { toCellText } from './readTables.js';

/** Titles and notes above a header take a few rows; the limit keeps a wrong file quick to refuse. */
const MAX_HEADER_ROW_COUNT = 50;
/** Unrelated files share common headers such as 학교명, so half of a source's columns is too few. */
const UNRELATED_MATCH_RATIO = 0.5;

function matchHeader(headers, rowIndex, source) {
  const headerKeys = headers.map(toComparisonKey);
  const columnIndexes = mapValues({ ...source.columns, ...source.optionalColumns }, (aliases) =>
    aliases.map((alias) => headerKeys.indexOf(toComparisonKey(alias))).find((index) => index >= 0),
  );
  const requiredFields = Object.keys(source.columns);
  const missingColumns = requiredFields
    .filter((field) => columnIndexes[field] === undefined)
    .map((field) => source.columns[field][0]);
  const matchRatio = 1 - missingColumns.length / requiredFields.length;
  return { source, headers, rowIndex, columnIndexes, missingColumns, matchRatio };
}

/**
 * Finds the row of `table` that best matches the columns of one of `sources`. Returns
 * `{source, headers, rowIndex, columnIndexes, missingColumns}`, or undefined when none resembles it.
 */
export function findHeader(table, sources) {
  const matches = table.slice(0, MAX_HEADER_ROW_COUNT).flatMap(({ cells }, rowIndex) => {
    const headers = cells.map(toCellText);
    return sources.map((source) => matchHeader(headers, rowIndex, source));
  });
  return maxBy(
    matches.filter((match) => match.matchRatio > UNRELATED_MATCH_RATIO),
    (match) => match.matchRatio,
  );
}
