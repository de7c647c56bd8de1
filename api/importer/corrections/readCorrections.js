import { OperatorError } from '../../OperatorError.js';
import { readRecords } from '../files/readRecords.js';
import { parseAddress } from '../values/parseAddress.js';
import { toComparisonKey } from '../values/parseCells.js';
import { CORRECTION_COLUMNS, CORRECTION_FIELDS, REPORT_COLUMNS } from './correctionColumns.js';

const CLEAR_KEYWORD = 'null';

const REQUIRED_COLUMNS_BY_ACTION = new Map([
  ['set', ['id']],
  ['exclude', ['id']],
  ['add', ['kind', 'name', 'address']],
]);

const CORRECTIONS_SOURCE = {
  title: 'corrections (action, id, ...)',
  columns: { action: ['action'] },
  optionalColumns: Object.fromEntries(
    [...CORRECTION_COLUMNS, 'location'].map((column) => [column, [column]]),
  ),
  // A row typed in an editor stops after its last value.
  isShortRowAllowed: true,
};

export function createCorrectionError({ fileName, lineNumber }, message) {
  return new OperatorError(`${fileName} line ${lineNumber}: ${message}.`);
}

function assertKnownHeaders(headers) {
  const knownKeys = ['', ...CORRECTION_COLUMNS, ...REPORT_COLUMNS].map(toComparisonKey);
  const unknownHeader = headers.find((header) => !knownKeys.includes(toComparisonKey(header)));
  if (unknownHeader) {
    throw new OperatorError(
      `Unknown column "${unknownHeader}" in the corrections: expected ${CORRECTION_COLUMNS.join(', ')}.`,
    );
  }
}

function parseFieldValue(record, fieldName) {
  const field = CORRECTION_FIELDS[fieldName];
  const text = record[fieldName];
  if (text.toLowerCase() === CLEAR_KEYWORD) {
    if ('emptyValue' in field) return field.emptyValue;
    throw createCorrectionError(record, `${fieldName} cannot be ${CLEAR_KEYWORD}`);
  }

  const value = field.parse(text) ?? null;
  if (value === null) {
    throw createCorrectionError(record, `${fieldName} is "${text}", expected ${field.expected}`);
  }
  return value;
}

function listFilledFields(record) {
  return Object.keys(CORRECTION_FIELDS).filter((fieldName) => record[fieldName] !== '');
}

/** A report row that the operator has not filled in asks for nothing. */
function isUnfilledRow(record) {
  const hasPassiveAction = ['', 'set'].includes(toComparisonKey(record.action));
  return hasPassiveAction && listFilledFields(record).length === 0 && !record.defect;
}

function parseCorrection(record) {
  if (record.defect) throw createCorrectionError(record, record.defect);

  const action = toComparisonKey(record.action);
  const requiredColumns = REQUIRED_COLUMNS_BY_ACTION.get(action);
  if (!requiredColumns) {
    throw createCorrectionError(record, `action is "${action}", expected set, exclude or add`);
  }
  const blankColumn = requiredColumns.find((column) => record[column] === '');
  if (blankColumn) throw createCorrectionError(record, `${action} requires ${blankColumn}`);

  const values = Object.fromEntries(
    listFilledFields(record).map((fieldName) => [fieldName, parseFieldValue(record, fieldName)]),
  );
  if (typeof values.lat !== typeof values.lon) {
    throw createCorrectionError(record, 'lat and lon must be set together');
  }
  const { id, location, fileName, lineNumber } = record;
  const reportedAddress = parseAddress(location);
  return { action, targetId: id, values, reportedAddress, fileName, lineNumber };
}

/**
 * Returns the rows of the operator's corrections as `{action, targetId, values, reportedAddress,
 * fileName, lineNumber}`. Unlike an official file, it fails the build on any invalid row.
 */
export async function readCorrections(filePath) {
  const tables = await readRecords(filePath, [CORRECTIONS_SOURCE]);
  return tables.flatMap(({ headers, records }) => {
    assertKnownHeaders(headers);
    return records.filter((record) => !isUnfilledRow(record)).map(parseCorrection);
  });
}
