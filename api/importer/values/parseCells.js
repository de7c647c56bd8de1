import round from 'lodash/round.js';

/** About one metre. */
const COORDINATE_DECIMAL_COUNT = 5;
const DECIMAL_NUMBER = /^\d+(\.\d+)?$/;
/** Excel's default `3.76E+01` has lost kilometres of precision, so it does not match. */
const PRECISE_SCIENTIFIC_NUMBER = /^\d\.\d{5,}e\+?\d+$/i;

const OWNERSHIP_BY_PREFIX = { 국립: 'national', 공립: 'public', 사립: 'private' };
const FLAG_VALUES = new Map([
  ['Y', true],
  ['N', false],
  ['', false],
]);

/** Returns the non-negative integer in `text`, or undefined. */
export function parseCount(text) {
  const number = text.normalize('NFKC');
  return /^\d{1,6}([.,]00?)?$/.test(number) ? Number.parseInt(number, 10) : undefined;
}

/** Returns decimal degrees rounded to five decimals, or undefined. */
export function parseCoordinate(text) {
  const number = text.normalize('NFKC').replace(',', '.');
  const isValid = DECIMAL_NUMBER.test(number) || PRECISE_SCIENTIFIC_NUMBER.test(number);
  return isValid ? round(Number(number), COORDINATE_DECIMAL_COUNT) : undefined;
}

/** Returns `{lat, lon}` as numbers, or null unless both cells hold one. */
export function parsePoint(cells) {
  const lat = parseCoordinate(cells.lat);
  const lon = parseCoordinate(cells.lon);
  return lat === undefined || lon === undefined ? null : { lat, lon };
}

/** Returns the ownership code of a value such as '공립(병설)', or undefined. */
export function parseOwnership(text) {
  return OWNERSHIP_BY_PREFIX[text.slice(0, 2)];
}

/** Returns a key that ignores the spacing, width and case of a name or a column header. */
export function toComparisonKey(text) {
  return text.normalize('NFKC').replace(/\s/g, '').toLowerCase();
}

/** Returns true for 'Y', false for 'N' or a blank, and undefined for anything else. */
export function parseFlag(text) {
  return FLAG_VALUES.get(text.normalize('NFKC').toUpperCase());
}
