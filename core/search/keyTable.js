// A key table holds one normalized key per row, both as an array and as the lines of one string.
// Normalizing or scanning that string is one native call instead of one interpreted call per row.

import { normalizeText } from './normalizeText.js';

function normalizeLines(values) {
  return normalizeText(values.map((value) => value.replaceAll('\n', ' ')).join('\n'));
}

function createKeyTable(lines) {
  const keys = lines.split('\n');
  let offset = -1;
  const newlineOffsets = keys.map((key) => (offset += key.length + 1));
  return { keys, text: `${lines}\n`, newlineOffsets };
}

/** Creates a key table without spaces, so that a match can span words. */
export function createUnspacedKeyTable(values) {
  return createKeyTable(normalizeLines(values).replace(/[^\S\n]+/g, ''));
}

/** Creates a key table that keeps the spaces between words. */
export function createSpacedKeyTable(values) {
  return createKeyTable(normalizeLines(values));
}

/** `findOffset(fromOffset)` returns an offset inside the next match in `text`, or -1. */
function collectRows({ text, newlineOffsets }, findOffset) {
  const rows = [];
  let row = 0;
  let offset = findOffset(0);
  while (offset !== -1) {
    row = newlineOffsets.indexOf(text.indexOf('\n', offset), row);
    rows.push(row);
    offset = findOffset(newlineOffsets[row] + 1);
  }
  return rows;
}

/** Returns the ascending indexes of the rows that contain `word`. */
export function findRowsContaining(keyTable, word) {
  return collectRows(keyTable, (fromOffset) => keyTable.text.indexOf(word, fromOffset));
}

/** Returns the ascending indexes of the rows that match `pattern`, a regular-expression source. */
export function findRowsMatching(keyTable, pattern) {
  const expression = new RegExp(pattern, 'gm');
  return collectRows(keyTable, (fromOffset) => {
    expression.lastIndex = fromOffset;
    return expression.test(keyTable.text) ? expression.lastIndex - 1 : -1;
  });
}
