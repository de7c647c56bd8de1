import { stringify } from 'csv-stringify/sync';

import { CORRECTION_COLUMNS, REPORT_COLUMNS } from '../corrections/correctionColumns.js';
import { PROBLEM_DESCRIPTIONS } from './createReport.js';

function createReportRow({ type, id, name, address, fileName, lineNumber, value }) {
  return {
    problem: type,
    description: PROBLEM_DESCRIPTIONS[type],
    file: fileName,
    line: lineNumber,
    institution: name,
    location: address,
    value,
    action: id && 'set',
    id,
  };
}

/** Formats the report so that each row about an institution is also a row of corrections.csv. */
export function formatReportCsv(problems) {
  return stringify(problems.map(createReportRow), {
    header: true,
    columns: [...REPORT_COLUMNS, ...CORRECTION_COLUMNS],
    // Without a byte-order mark, Korean Excel decodes the file as CP949.
    bom: true,
    record_delimiter: 'windows',
    escape_formulas: true,
  });
}
