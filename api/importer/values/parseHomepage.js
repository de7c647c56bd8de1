import { domainToUnicode } from 'node:url';

/** Also matches the typing errors `htp://`, `http;//`, `http//`, `https:` and `http:///`. */
const WEB_SCHEME = /htt?p(s?)(?:[:;]\/*|\/+)/i;
const OTHER_SCHEME = /^(?!htt?ps?:)[a-z]+:\S/i;
const AUTHORITY_AND_PATH = /^([^/?#,()'"<>]*)([/?#][^\s'"<>]*)?/;
const DOMAIN_NAME = /^([\w가-힣-]+\.)+([a-z]{2,}|한국|xn--\w+)$/i;
/** A Korean school or government domain cut off before `.kr`: `hanbit.es` is not in Spain. */
const TRUNCATED_DOMAIN_NAME = /\.(es|ms|hs|sc|kg|go|or)$/i;
const IPV4_ADDRESS = /^\d{1,3}(\.\d{1,3}){3}$/;

/** Drops the text before the URL and any second URL. */
function splitScheme(text) {
  const [textBeforeScheme, secureSuffix, textAfterScheme] = text.split(WEB_SCHEME);
  return {
    // Many school sites have no TLS; those that have it redirect.
    scheme: secureSuffix ? 'https' : 'http',
    remainder: textAfterScheme ?? textBeforeScheme.replace(/^[^/.]*?(?=www\.)|^[^/.]*\s/i, ''),
  };
}

/** Returns the hostname and port without stray dots and spaces, or null when they are invalid. */
function parseHost(authority) {
  const [firstWord, nextWord = ''] = authority
    .trim()
    .replace(/\.[.\s]+/g, '.')
    .split(/\s+/);
  const host = firstWord.replace(/^\.|\.$/g, '');
  const hostname = host.replace(/:\d+$/, '');

  const isSplitBySpace = /^\w/.test(nextWord) && !nextWord.startsWith('www.');
  if (isSplitBySpace || TRUNCATED_DOMAIN_NAME.test(hostname)) return null;
  return DOMAIN_NAME.test(hostname) || IPV4_ADDRESS.test(hostname) ? host : null;
}

/** Returns the first http(s) URL in `text`, repaired and normalised, or null when it has none. */
export function parseHomepage(text) {
  const normalizedText = text
    .normalize('NFKC')
    .trim()
    .replace(/&(amp;)+/g, '&')
    .replace(/^https?:\/\/\s*(?=https?:)/i, '');
  if (OTHER_SCHEME.test(normalizedText)) return null;

  const { scheme, remainder } = splitScheme(normalizedText);
  const [, authority, path = ''] = remainder.match(AUTHORITY_AND_PATH);
  const host = parseHost(authority);
  const url = host && URL.parse(`${scheme}://${host}${path.replace(/,$/, '')}`);
  // A Hangul domain is shown to users, who cannot read its Punycode form.
  return url && url.href.replace(url.hostname, domainToUnicode(url.hostname));
}
