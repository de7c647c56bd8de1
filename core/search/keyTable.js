import { normalizeText } from './normalizeText.js';

/**
 * A key table holds one normalized key per row as the lines of a single string. Normalizing or
 * scanning it is one native call, where an array of keys needs one interpreted call per row.
 */
function createKeyTable(text) {
  const rowEndOffsets = [];
  for (let offset = text.indexOf('\n'); offset !== -1; offset = text.indexOf('\n', offset + 1)) {
    rowEndOffsets.push(offset);
  }
  rowEndOffsets.push(text.length);
  return { text, rowEndOffsets };
}

function normalizeRows(values) {
  return normalizeText(values.map((value) => value.replaceAll('\n', ' ')).join('\n'));
}

/** Creates a key table without spaces, so that a match can span words. */
export function createUnspacedKeyTable(values) {
  return createKeyTable(normalizeRows(values).replace(/[^\S\n]+/g, ''));
}

/** Creates a key table that keeps the spaces between words. */
export function createSpacedKeyTable(values) {
  return createKeyTable(normalizeRows(values));
}

/** Returns the ascending indexes of the rows that match `pattern`, a regular-expression source. */
export function findRows({ text, rowEndOffsets }, pattern) {
  // Consuming the rest of the line leaves `lastIndex` at the end offset of the matching row.
  const expression = new RegExp(`(?:${pattern}).*`, 'gm');
  const rows = [];
  let row = 0;
  while (expression.test(text)) {
    row = rowEndOffsets.indexOf(expression.lastIndex, row);
    rows.push(row);
  }
  return rows;
}
