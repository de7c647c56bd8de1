import { REGIONS } from '@baeumgil/core';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

const AREA_CODES = REGIONS.map((region) => region.areaCode);
const COUNTRY_CODE = '82';
const INTERNET_PHONE_PREFIX = '070';

const SCIENTIFIC_NOTATION = /\de[+-]?\d/i;
/** Ends at the first character that cannot be part of a number, such as `~`, `,` or a letter. */
const FIRST_DIGIT_RUN = /\d[\d\s().\p{Dash}]*/u;
/** libphonenumber-js rejects 0303 fax numbers and groups 050x numbers as `050-xxxxx-xxxx`. */
const FORWARDING_NUMBER = /^(0303|050\d)(\d{3,4})(\d{4})$/;
const NATIONWIDE_NUMBER = /^1\d{7}$/;
/** No exchange starts with 0 or 1, which rules out `031-114` and `02-1234-5678`. */
const SUBSCRIBER_NUMBER = /^[2-9]\d{6,7}$/;
/** Either a subscriber number or a Seoul number without its leading zero. */
const AMBIGUOUS_NUMBER = /^2\d{7}$/;
/** A last group of this length is a typing error: `043-211-62450` is not 043-2116-2450. */
const OVERLONG_LAST_GROUP = /^\d{5,6}$/;

/** Returns the geographic area code that `phone` starts with, or undefined. */
export function findAreaCode(phone) {
  return AREA_CODES.find((areaCode) => phone.startsWith(areaCode));
}

function formatNationalNumber(digits) {
  if (FORWARDING_NUMBER.test(digits)) return digits.replace(FORWARDING_NUMBER, '$1-$2-$3');

  const areaCode = findAreaCode(digits);
  if (areaCode && !SUBSCRIBER_NUMBER.test(digits.slice(areaCode.length))) return null;

  const phoneNumber = parsePhoneNumberFromString(digits, 'KR');
  const formattedNumber = phoneNumber?.isValid() ? phoneNumber.formatNational() : '';
  // The library drops carrier and international prefixes, which would yield another number.
  return formattedNumber.replaceAll('-', '') === digits ? formattedNumber : null;
}

/** Restores the leading zero or the area code; returns null when `groups` has no one reading. */
function toNationalDigits(groups, areaCode) {
  const digits = groups.join('');
  const isSingleGroup = groups.length === 1;

  if (OVERLONG_LAST_GROUP.test(groups.at(-1))) return null;
  if (digits.startsWith('0') || NATIONWIDE_NUMBER.test(digits)) return digits;
  if (isSingleGroup && AMBIGUOUS_NUMBER.test(digits)) return null;
  if (SUBSCRIBER_NUMBER.test(digits)) return groups.length <= 2 ? areaCode + digits : null;
  if (digits.startsWith(COUNTRY_CODE)) return digits.slice(COUNTRY_CODE.length).replace(/^0?/, '0');

  // Excel drops the leading zero of a cell that it takes for a number.
  const restoredDigits = `0${digits}`;
  const expectedPrefixes = isSingleGroup ? [...AREA_CODES, INTERNET_PHONE_PREFIX] : [areaCode];
  return expectedPrefixes.some((prefix) => restoredDigits.startsWith(prefix))
    ? restoredDigits
    : null;
}

/**
 * Returns the first number in `text` in hyphenated national form, or null when it is not dialable.
 * `areaCode` completes a number that is written without one.
 */
export function parsePhone(text, areaCode) {
  const normalizedText = text.normalize('NFKC');
  if (SCIENTIFIC_NOTATION.test(normalizedText)) return null;

  const groups = normalizedText.match(FIRST_DIGIT_RUN)?.[0].match(/\d+/g) ?? [];
  // The shortest valid prefix wins, because `062-370-7172-3` is a range, not 062-3707-1723.
  for (let groupCount = 1; groupCount <= groups.length; groupCount += 1) {
    const digits = toNationalDigits(groups.slice(0, groupCount), areaCode);
    const phone = digits && formatNationalNumber(digits);
    if (phone) return phone;
  }
  return null;
}
