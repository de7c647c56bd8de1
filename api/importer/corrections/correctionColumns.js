import {
  CENTER_CATEGORIES,
  DISABILITY_TYPES,
  INSTITUTION_KINDS,
  KOREA_BOUNDS,
  OWNERSHIP_TYPES,
  REGION_CODES,
  SCHOOL_LEVELS,
  SPECIAL_SCHOOL_CATEGORY,
} from '@baeumgil/core';

import { parseAddress } from '../values/parseAddress.js';
import { parseCoordinate, parseCount } from '../values/parseCells.js';
import { parseDisabilityAreas } from '../values/parseDisabilityAreas.js';
import { parseHomepage } from '../values/parseHomepage.js';
import { parsePhone } from '../values/parsePhone.js';

function splitList(text) {
  return text.split(/\s*[,;]\s*/).filter(Boolean);
}

function parseDisabilityAreaList(text) {
  const codeLists = splitList(text).map((item) =>
    DISABILITY_TYPES.includes(item) ? [item] : parseDisabilityAreas(item),
  );
  if (codeLists.some((codes) => codes.length === 0)) return undefined;
  return DISABILITY_TYPES.filter((code) => codeLists.flat().includes(code));
}

function createCodeField(codes) {
  return {
    parse: (text) => codes.find((code) => code === text.toLowerCase()),
    expected: `one of ${codes.join(', ')}`,
  };
}

function createCoordinateField(min, max) {
  function parse(text) {
    const degrees = parseCoordinate(text);
    return degrees >= min && degrees <= max ? degrees : undefined;
  }
  return { parse, expected: `decimal degrees from ${min} to ${max}`, emptyValue: null };
}

const TEXT_FIELD = { parse: (text) => text };
const COUNT_FIELD = { parse: parseCount, expected: 'an integer', emptyValue: undefined };
const PHONE_FIELD = {
  parse: (text) => parsePhone(text, ''),
  expected: 'a phone number with its area code',
  emptyValue: '',
};

/**
 * The fields that a correction can set. `parse` returns null or undefined for text that is not the
 * `expected` form. A field with an `emptyValue` can be cleared.
 */
export const CORRECTION_FIELDS = {
  lat: createCoordinateField(KOREA_BOUNDS.south, KOREA_BOUNDS.north),
  lon: createCoordinateField(KOREA_BOUNDS.west, KOREA_BOUNDS.east),
  phone: PHONE_FIELD,
  fax: PHONE_FIELD,
  homepage: { parse: parseHomepage, expected: 'an http(s) URL', emptyValue: '' },
  disabilityAreas: {
    parse: parseDisabilityAreaList,
    expected: `a list of ${DISABILITY_TYPES.join(', ')} or their Korean names`,
    emptyValue: [],
  },
  specialClassCount: COUNT_FIELD,
  specialClassStudentCount: COUNT_FIELD,
  statisticsYear: COUNT_FIELD,
  servedDistricts: { parse: splitList, emptyValue: [] },
  kind: createCodeField(INSTITUTION_KINDS),
  category: createCodeField([...SCHOOL_LEVELS, ...CENTER_CATEGORIES, SPECIAL_SCHOOL_CATEGORY]),
  name: TEXT_FIELD,
  address: {
    parse: (text) => parseAddress(text)?.address,
    expected: 'an address that starts with its region and district',
  },
  region: createCodeField(REGION_CODES),
  district: TEXT_FIELD,
  ownership: { ...createCodeField(OWNERSHIP_TYPES), emptyValue: undefined },
};

export const CORRECTION_COLUMNS = ['action', 'id', ...Object.keys(CORRECTION_FIELDS), 'note'];

/** These describe a problem in the report; corrections.csv may keep them, and they set no field. */
export const REPORT_COLUMNS = [
  'problem',
  'description',
  'file',
  'line',
  'institution',
  'location',
  'value',
];
