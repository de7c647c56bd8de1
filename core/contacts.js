const COUNTRY_CODE_PATTERN = /^\s*\+82[\s.-]*0?/;

const SEPARATOR = '[\\s.)-]*';
const AREA_CODE_NUMBER = `0(?:2|[35]0\\d|[13-8]\\d)${SEPARATOR}\\d{3,4}${SEPARATOR}\\d{4}`;
const NATIONWIDE_NUMBER = `1[568]\\d{2}${SEPARATOR}\\d{4}`;
const FIRST_NUMBER_PATTERN = new RegExp(`^\\D*(${AREA_CODE_NUMBER}|${NATIONWIDE_NUMBER})(?!\\d)`);

// React Native's URL class does not validate its input, so it cannot make this decision.
const WEB_URL_PATTERN = /^https?:\/\/[^\s/\\?#@:]+(?::\d+)?(?:[/?#]\S*)?$/i;

/**
 * Returns the digits of the first number in `phone`, without a range or extension after it.
 * Returns null if `phone` is null or does not start with a complete Korean number.
 */
export function toDialableDigits(phone) {
  const match = phone?.replace(COUNTRY_CODE_PATTERN, '0').match(FIRST_NUMBER_PATTERN);
  return match ? match[1].replace(/\D/g, '') : null;
}

/** Returns `text` if it is an http or https URL without credentials, otherwise null. */
export function toWebUrl(text) {
  return WEB_URL_PATTERN.test(text ?? '') ? text : null;
}
