import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import chardet from 'chardet';
import { parse as parseCsv } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import maxBy from 'lodash/maxBy.js';
import readExcelFile from 'read-excel-file/node';
import { z } from 'zod';

import { OperatorError } from '../../OperatorError.js';

/** Fifteen times the largest official file. */
const MAX_FILE_MEGABYTES = 50;
const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Unrestricted, chardet takes a short CP949 file such as corrections.csv for Latin-1. */
const ENCODINGS = ['UTF-8', 'EUC-KR', 'UTF-16LE', 'UTF-16BE'];
/** Analysing whole files would take as long as the rest of the build. */
const ENCODING_SAMPLE_BYTES = 32 * 1024;
const MAX_ASCII_BYTE = 0x7f;
const DELIMITERS = [',', '\t', ';', '|'];
/** Long enough for the rows to outweigh the punctuation of a title. */
const DELIMITER_SAMPLE_LENGTH = 10_000;

const schoolInfoJsonSchema = z.object({
  header: z.array(z.string()),
  body: z.array(z.array(z.unknown())),
});

function decodeText(bytes) {
  // ASCII is the same in UTF-8 and CP949, so the sample surrounds the first other byte.
  const firstNonAsciiOffset = bytes.findIndex((byte) => byte > MAX_ASCII_BYTE);
  const sampleOffset = Math.max(firstNonAsciiOffset - ENCODING_SAMPLE_BYTES / 2, 0);
  const encoding = chardet
    .analyse(bytes.subarray(sampleOffset, sampleOffset + ENCODING_SAMPLE_BYTES))
    .find(({ name }) => ENCODINGS.includes(name));
  if (!encoding) throw new Error('expected xlsx, or text in UTF-8 or CP949');
  return iconv.decode(bytes, encoding.name);
}

function numberRows(rows, firstLineNumber) {
  return rows.map((cells, index) => ({ cells, lineNumber: firstLineNumber + index }));
}

function parseDelimitedText(text) {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  let nextLineNumber = 1;
  return parseCsv(text.replace(/\r+\n?/g, '\n'), {
    delimiter: maxBy(DELIMITERS, (delimiter) => sample.split(delimiter).length),
    relax_column_count: true,
    relax_quotes: true,
    on_record: (cells, { lines }) => {
      const row = { cells, lineNumber: nextLineNumber };
      nextLineNumber = lines + 1;
      return row;
    },
  });
}

function parseSchoolInfoJson(text) {
  const { data } = schoolInfoJsonSchema.safeParse(JSON.parse(text));
  if (!data) throw new Error('expected JSON of the form {"header": [...], "body": [[...], ...]}');
  // The file is a single line, so a row is numbered by its position in `body`.
  return numberRows([data.header, ...data.body], 0);
}

async function parseFile(filePath) {
  const { size } = await stat(filePath);
  if (size > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new Error(`its ${size} bytes exceed the limit of ${MAX_FILE_MEGABYTES} MB`);
  }
  const bytes = await readFile(filePath);
  switch (path.extname(filePath).toLowerCase()) {
    case '.xlsx':
      return (await readExcelFile(bytes)).map((sheet) => numberRows(sheet.data, 1));
    case '.json':
      return [parseSchoolInfoJson(decodeText(bytes))];
    default:
      return [parseDelimitedText(decodeText(bytes))];
  }
}

/**
 * Returns the tables of a CSV, xlsx or 학교알리미 JSON file, one per sheet, each an array of
 * `{cells, lineNumber}`. Throws an OperatorError for an oversized or malformed file.
 */
export async function readTables(filePath) {
  try {
    return await parseFile(filePath);
  } catch (error) {
    throw new OperatorError(`Cannot read ${path.basename(filePath)}: ${error.message}`, {
      cause: error,
    });
  }
}

/** Returns a cell of any type as trimmed NFC text without invisible characters or line breaks. */
export function toCellText(cell) {
  return String(cell ?? '')
    .normalize('NFC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}
