import path from 'node:path';

import mapValues from 'lodash/mapValues.js';

import { OperatorError } from '../../OperatorError.js';
import { findMostFrequent } from '../findMostFrequent.js';
import { findHeader } from './findHeader.js';
import { readTables, toCellText } from './readTables.js';

/** The longest real value has 240 characters; an unbalanced quote swallows whole rows. */
const MAX_VALUE_LENGTH = 1000;
const REPLACEMENT_CHARACTER = '\uFFFD';

const isBlankCell = (cell) => toCellText(cell) === '';

/** A table that is pasted below another brings its header row along. */
function isRepeatedHeader(cells, headers) {
  return headers.every((text, index) => toCellText(cells[index]) === text);
}

function findValueDefect(value) {
  if (value.length > MAX_VALUE_LENGTH) return `a value exceeds ${MAX_VALUE_LENGTH} characters`;
  return value.includes(REPLACEMENT_CHARACTER) ? 'a value has undecodable bytes' : null;
}

function parseYear(fileName) {
  const year = fileName.match(/(?<!\d)20\d\d/)?.[0];
  return year && Number(year);
}

function createRecords(table, header, fileName) {
  const rows = table
    .slice(header.rowIndex + 1)
    .filter(({ cells }) => !cells.every(isBlankCell) && !isRepeatedHeader(cells, header.headers));
  const namedColumnCount = header.headers.findLastIndex((text) => text !== '') + 1;
  // Some exports end every row, but not the header, with a delimiter.
  const usualCellCount = findMostFrequent(rows.map(({ cells }) => cells.length));
  const maxCellCount = Math.max(header.headers.length, usualCellCount);
  const minCellCount = header.source.isShortRowAllowed ? 0 : namedColumnCount;
  const year = parseYear(fileName);

  function findDefect(cells, values) {
    const hasValidLength = cells.length >= minCellCount && cells.length <= maxCellCount;
    // Excel pads all rows to the longest one, which leaves extra fields under blank headers.
    if (!hasValidLength || !cells.slice(namedColumnCount).every(isBlankCell)) {
      return `${cells.length} fields for ${namedColumnCount} columns`;
    }
    return Object.values(values).map(findValueDefect).find(Boolean) ?? null;
  }

  return rows.map(({ cells, lineNumber }) => {
    const values = mapValues(header.columnIndexes, (index) => toCellText(cells[index]));
    return { ...values, fileName, lineNumber, year, defect: findDefect(cells, values) };
  });
}

/**
 * Returns `{source, headers, records}` for each table of the file that matches one of `sources`.
 * A record has the source's fields as text ('' when absent), `fileName`, `lineNumber`, the `year`
 * of the file name, and a `defect` that is non-null when its fields cannot be trusted.
 * Throws an OperatorError when no table matches or a required column is missing.
 */
export async function readRecords(filePath, sources) {
  const fileName = path.basename(filePath).normalize('NFC');
  const matches = (await readTables(filePath))
    .map((table) => ({ table, header: findHeader(table, sources) }))
    .filter(({ header }) => header);
  if (matches.length === 0) {
    const titles = sources.map((source) => source.title).join(', ');
    throw new OperatorError(`Unrecognised file ${fileName}: no row has the headers of ${titles}.`);
  }

  return matches.map(({ table, header }) => {
    const { source, headers, missingColumns } = header;
    if (missingColumns.length > 0) {
      throw new OperatorError(
        `Missing column in ${fileName} (${source.title}): ${missingColumns.join(', ')}.`,
      );
    }
    return { source, headers, records: createRecords(table, header, fileName) };
  });
}
